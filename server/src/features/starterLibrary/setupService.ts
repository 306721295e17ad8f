import { createFieldError } from '../../http/errors.js';
import { addCalendarDays, getParkDate } from '../../utils/time.js';
import { createAssetBatch } from '../assets/service.js';
import { requireManager, requirePark } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { saveNewTemplate, saveTemplateChanges } from '../checkTemplates/service.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import type { ApplyParkSetupBody, ParkSetupResult } from './schemas.js';
import { listParkFacilities, type ParkFacility, parseAssetNumber } from './setupOptions.js';
import { buildStarterCopy } from './starterCopies.js';

const MAX_START_DELAY_DAYS = 366;

/** A date that has passed, such as "today" on a form left open overnight, resolves to today. */
function resolveStartDate(startsOn: string | undefined, now: Date): string {
  const today = getParkDate(now);
  if (startsOn && startsOn > addCalendarDays(today, MAX_START_DELAY_DAYS)) {
    throw createFieldError('startsOn', 'Choose a start date within the next year.');
  }
  return startsOn && startsOn > today ? startsOn : today;
}

function resolveSelections(facilities: ParkFacility[], body: ApplyParkSetupBody) {
  const assetCountsByKey = new Map(body.facilities.map(({ key, assetCount }) => [key, assetCount]));
  return [...assetCountsByKey].map(([key, assetCount]) => {
    const facility = facilities.find(candidate => candidate.key === key);
    if (!facility) {
      throw createFieldError('facilities', 'Something you ticked isn’t available at this park.');
    }
    return { facility, assetCount };
  });
}

/** Adds numbered assets until the facility has `assetCount`, and returns the new ids. */
async function createMissingAssets(
  context: ActorContext,
  parkId: string,
  { asset, existingAssets }: ParkFacility,
  assetCount: number | undefined,
): Promise<string[]> {
  if (!asset) {
    return [];
  }
  const existingCount = existingAssets.length;
  const missingCount = (assetCount ?? (existingCount || asset.defaultCount)) - existingCount;
  if (missingCount <= 0) {
    return [];
  }
  const usedNumbers = existingAssets.map(({ name }) => parseAssetNumber(name, asset.namePrefix));
  const highestNumber = Math.max(existingCount, ...usedNumbers);
  const { items } = await createAssetBatch(context, {
    ...asset,
    parkId,
    firstNumber: highestNumber + 1,
    lastNumber: highestNumber + missingCount,
  });
  return items.map(item => item.id);
}

/**
 * Creates the assets and templates that the park lacks for the selected facilities. A template
 * that it already has is only extended to the new assets, so repeating a request changes nothing.
 */
export async function applyParkSetup(
  context: ActorContext,
  parkId: string,
  body: ApplyParkSetupBody,
): Promise<ParkSetupResult> {
  const { db, actor, now } = context;
  requirePark(actor, parkId);
  requireManager(actor);
  const startsOn = resolveStartDate(body.startsOn, now);
  await lockParkSchedule(db, parkId);
  const selections = resolveSelections(await listParkFacilities(context, parkId), body);
  const result = { createdTemplateCount: 0, updatedTemplateCount: 0, createdAssetCount: 0 };

  for (const { facility, assetCount } of selections) {
    const newAssetIds = await createMissingAssets(context, parkId, facility, assetCount);
    const allAssetIds = [...facility.existingAssets.map(asset => asset.id), ...newAssetIds];
    result.createdAssetCount += newAssetIds.length;

    for (const { starter, existingCopy } of facility.starters) {
      if (body.excludedStarterKeys?.includes(starter.key)) {
        continue;
      }
      if (!existingCopy) {
        const assetIds = starter.assetType ? allAssetIds : [];
        await saveNewTemplate(context, buildStarterCopy(starter, parkId, assetIds, startsOn));
        result.createdTemplateCount += 1;
      } else if (starter.assetType && newAssetIds.length > 0) {
        const assetIds = [...existingCopy.assetIds, ...newAssetIds];
        await saveTemplateChanges(context, existingCopy, { assetIds });
        result.updatedTemplateCount += 1;
      }
    }
  }
  await reconcileTasks(db, parkId, now);
  return result;
}
