import { createFieldError } from '../../http/errors.js';
import type { ActorContext } from '../auth/actor.js';
import { listPerAssetTemplates } from '../checkTemplates/queries.js';
import { saveTemplateChanges } from '../checkTemplates/service.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import type { Asset } from './schemas.js';

/**
 * Adds `assetIds` to each of `templateIds`, removes them from the module's other templates, and
 * reconciles the tasks. The caller authorises this.
 */
export async function setAssetTemplates(
  context: ActorContext,
  scope: Pick<Asset, 'parkId' | 'moduleKey'>,
  assetIds: string[],
  templateIds: string[],
): Promise<void> {
  const { db, now } = context;
  await lockParkSchedule(db, scope.parkId);
  const templates = await listPerAssetTemplates(db, scope, now);
  const availableIds = templates.map(template => template.id);
  if (!templateIds.every(id => availableIds.includes(id))) {
    throw createFieldError(
      'templateIds',
      'A check you chose has been deleted or isn’t for this module’s assets.',
    );
  }
  for (const template of templates) {
    const nextAssetIds = templateIds.includes(template.id)
      ? [...template.assetIds, ...assetIds]
      : template.assetIds.filter(id => !assetIds.includes(id));
    // An empty list would turn the template into a check of the whole park.
    if (nextAssetIds.length === 0) {
      throw createFieldError(
        'templateIds',
        `“${template.title}” has no other asset. Pause or delete it from the schedule instead.`,
      );
    }
    await saveTemplateChanges(context, template, { assetIds: nextAssetIds });
  }
  await reconcileTasks(db, scope.parkId, now, availableIds);
}
