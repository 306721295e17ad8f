import { randomUUID } from 'node:crypto';
import { enqueueBackgroundJob } from '../../worker/backgroundJob.js';
import { refreshSearchCopiesJob } from '../../worker/searchCopies.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireManager, requirePark, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { attachFiles } from '../files/attachments.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import {
  insertAsset,
  insertMissingAssets,
  lockAsset,
  markAssetDeleted,
  saveAsset,
} from './queries.js';
import type {
  Asset,
  AssetBatch,
  AssetBatchBody,
  CreateAssetBody,
  UpdateAssetBody,
} from './schemas.js';
import { setAssetTemplates } from './templateLinks.js';

const FIELD_LABELS = {
  name: 'name',
  type: 'type',
  locationNote: 'location note',
  photoId: 'photo',
};

function recordAssetEvent(
  context: ActorContext,
  asset: Asset,
  event: Pick<AuditEventInput, 'action' | 'detail'> & { entityLabel?: string },
) {
  return recordAuditEvent(context, {
    entityType: 'asset',
    entityId: asset.id,
    entityLabel: asset.name,
    parkId: asset.parkId,
    ...event,
  });
}

function attachPhoto(context: ActorContext, { id, parkId, photoId }: Asset) {
  return attachFiles(context, { type: 'asset', id, parkId }, photoId ? [photoId] : []);
}

/** Returns an empty string if nothing differs. */
function describeAssetChanges(before: Asset, after: Asset): string {
  const serviceChange = after.active ? 'Put back in service.' : 'Taken out of service.';
  return [
    before.active !== after.active && serviceChange,
    describeChanges(before, after, FIELD_LABELS),
  ]
    .filter(Boolean)
    .join(' ');
}

async function lockEditableAsset({ db, actor }: ActorContext, assetId: string): Promise<Asset> {
  const asset = requireVisible(actor, await lockAsset(db, assetId), 'asset');
  requireManager(actor);
  return asset;
}

export async function createAsset(
  context: ActorContext,
  { templateIds, ...body }: CreateAssetBody,
): Promise<Asset> {
  requirePark(context.actor, body.parkId);
  requireManager(context.actor);
  const asset = { id: randomUUID(), locationNote: '', photoId: null, active: true, ...body };
  await attachPhoto(context, asset);
  await insertAsset(context.db, asset, context.now);
  await recordAssetEvent(context, asset, { action: 'created' });
  if (templateIds) {
    await setAssetTemplates(context, asset, [asset.id], templateIds);
  }
  return asset;
}

/** Creates "`namePrefix` N" for each number in the range. Existing names are reused, not repeated. */
export async function createAssetBatch(
  context: ActorContext,
  body: AssetBatchBody,
): Promise<AssetBatch> {
  requirePark(context.actor, body.parkId);
  requireManager(context.actor);
  // Without the lock, two concurrent requests would both find a name missing.
  await lockParkSchedule(context.db, body.parkId);
  const items = await insertMissingAssets(context.db, body, context.now);
  const newAssets = items.filter(asset => asset.isNew);
  const [firstAsset, ...otherAssets] = newAssets;
  if (!firstAsset) {
    return { items, createdCount: 0 };
  }
  const lastAsset = otherAssets.at(-1);
  await recordAssetEvent(context, firstAsset, {
    action: 'created',
    entityLabel: lastAsset ? `${firstAsset.name} to ${lastAsset.name}` : firstAsset.name,
  });
  if (body.templateIds) {
    const newAssetIds = newAssets.map(asset => asset.id);
    await setAssetTemplates(context, body, newAssetIds, body.templateIds);
  }
  return { items, createdCount: newAssets.length };
}

export async function updateAsset(
  context: ActorContext,
  assetId: string,
  { templateIds, ...changes }: UpdateAssetBody,
): Promise<Asset> {
  const before = await lockEditableAsset(context, assetId);
  const asset = { ...before, ...changes };
  const detail = describeAssetChanges(before, asset);
  if (detail) {
    await attachPhoto(context, asset);
    await saveAsset(context.db, asset);
    await recordAssetEvent(context, asset, { action: 'updated', detail });
  }
  if (templateIds) {
    await setAssetTemplates(context, asset, [asset.id], templateIds);
  }
  if (asset.name !== before.name) {
    await enqueueBackgroundJob(context.db, refreshSearchCopiesJob, { parkId: asset.parkId });
  }
  if (asset.active !== before.active) {
    await reconcileTasks(context.db, asset.parkId, context.now);
  }
  return asset;
}

export async function deleteAsset(context: ActorContext, assetId: string): Promise<void> {
  const asset = await lockEditableAsset(context, assetId);
  await markAssetDeleted(context.db, asset.id, context.now);
  await recordAssetEvent(context, asset, { action: 'deleted' });
  await reconcileTasks(context.db, asset.parkId, context.now);
}
