import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { enqueueBackgroundJob } from '../../worker/backgroundJob.js';
import { refreshSearchCopiesJob } from '../../worker/searchCopies.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import type { ActorContext } from '../auth/actor.js';
import { addMemberPark, removeParkFromMembers } from '../members/queries.js';
import { MODULE_KEYS, MODULE_NAMES } from '../modules/moduleKeys.js';
import { lockOrganisation } from '../organisations/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import {
  findParkByClientId,
  insertPark,
  lockUndeletedPark,
  markParkDeleted,
  updatePark,
} from './queries.js';
import type { CreateParkBody, Park, UpdateParkBody } from './schemas.js';

/** Ignores case, accents, spaces and punctuation, which phone keyboards change while typing. */
const nameCollator = new Intl.Collator('en-GB', { sensitivity: 'base', ignorePunctuation: true });

function recordParkEvent(
  context: ActorContext,
  action: AuditEventInput['action'],
  park: Park,
  detail?: string,
) {
  return recordAuditEvent(context, {
    action,
    entityType: 'park',
    entityId: park.id,
    entityLabel: park.name,
    parkId: park.id,
    detail,
  });
}

async function requireLockedPark({ db }: ActorContext, parkId: string): Promise<Park> {
  const park = await lockUndeletedPark(db, parkId);
  if (!park) {
    throw createNotFoundError('park');
  }
  return park;
}

export async function createPark(context: ActorContext, body: CreateParkBody): Promise<Park> {
  const { db, actor, now } = context;
  const park = await insertPark(db, {
    ...body,
    orgId: actor.orgId,
    enabledModules: MODULE_KEYS,
    createdAt: now,
  });
  // An admin can access every park; `parkIds` decides whose reminders they receive.
  await addMemberPark(db, actor.memberId, park.id);
  await recordParkEvent(context, 'created', park);
  return park;
}

/** A repeated `clientId` returns the existing park. */
export async function createParkOnce(context: ActorContext, body: CreateParkBody) {
  const { db, actor } = context;
  await lockOrganisation(db, actor.orgId);
  const existingPark = await findParkByClientId(db, actor.orgId, body.clientId);
  return { park: existingPark ?? (await createPark(context, body)), isCreated: !existingPark };
}

/** Returns the names of the modules that are enabled in `park` and not in `otherPark`. */
function formatExtraModules(park: Park, otherPark: Park): string {
  return park.enabledModules
    .filter(moduleKey => !otherPark.enabledModules.includes(moduleKey))
    .map(moduleKey => MODULE_NAMES[moduleKey])
    .join(', ');
}

function describeParkChanges(before: Park, after: Park): string {
  const enabledNames = formatExtraModules(after, before);
  const disabledNames = formatExtraModules(before, after);
  return [
    describeChanges(before, after, { name: 'name', postcode: 'postcode' }),
    enabledNames && `Switched on ${enabledNames}.`,
    disabledNames && `Switched off ${disabledNames}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export async function editPark(context: ActorContext, parkId: string, body: UpdateParkBody) {
  const before = await requireLockedPark(context, parkId);
  const after = { ...before, ...body };
  const detail = describeParkChanges(before, after);
  if (detail) {
    await updatePark(context.db, after);
    await recordParkEvent(context, 'updated', after, detail);
  }
  if (after.name !== before.name) {
    await enqueueBackgroundJob(context.db, refreshSearchCopiesJob, { parkId });
  }
  if (body.enabledModules) {
    await reconcileTasks(context.db, parkId, context.now);
  }
  return after;
}

/** Hides the park and removes its future tasks. Its records are kept. */
export async function deactivatePark({ db, now }: ActorContext, parkId: string) {
  await markParkDeleted(db, parkId, now);
  await reconcileTasks(db, parkId, now);
}

export async function deletePark(context: ActorContext, parkId: string, typedName: string) {
  const { db, actor } = context;
  await lockOrganisation(db, actor.orgId);
  const park = await requireLockedPark(context, parkId);
  if (nameCollator.compare(typedName, park.name) !== 0) {
    throw createFieldError('name', 'That doesn’t match the park’s name.');
  }
  await deactivatePark(context, parkId);
  await removeParkFromMembers(db, actor.orgId, parkId);
  await recordParkEvent(context, 'deleted', park);
}
