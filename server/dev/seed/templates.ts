import type { Actor } from '../../src/features/auth/actor.js';
import type { CreateCheckTemplateBody } from '../../src/features/checkTemplates/schemas.js';
import { saveNewTemplate } from '../../src/features/checkTemplates/service.js';
import { createClosedPeriod } from '../../src/features/closedPeriods/service.js';
import { reconcileTasks } from '../../src/features/scheduling/service.js';
import {
  buildStarterCopy,
  getStarterTemplate,
} from '../../src/features/starterLibrary/starterCopies.js';
import { addCalendarDays, getParkDate, getStartOfParkDate } from '../../src/utils/time.js';
import { listSeededAssets } from './assets.js';
import type { SeedContext } from './context.js';

const SCHEDULE_AGE_DAYS = 60;

const SHARED_STARTER_KEYS = `park-walk storm-walk tree-inspection fire-escape-routes fire-alarm-test
  fire-points emergency-lighting-test extinguisher-round extinguisher-service hot-tub-chlorine-test
  hot-tub-laboratory-samples play-area-visual play-area-operational outlet-flushing
  sentinel-temperatures gas-safety-check lpg-storage hook-up-inspection site-eicr chemical-store
  first-aid-kits defibrillator-check vehicle-pre-use emergency-contacts risk-assessment-review
  staff-induction training-review`;

const BIRCH_STARTER_KEYS = `pool-water-test pool-balance-and-backwash pool-laboratory-sample
  kitchen-opening probe-accuracy hire-unit-changeover grounds-machinery cylinder-temperatures
  gas-appliance-service cctv-and-lighting powered-barrier waterside-inspection ladder-inspection
  accessible-toilet-alarm open-incident-review contractor-induction hot-work-permit`;

const GULL_STARTER_KEYS = `pool-water-test pool-opening pool-closing pool-balance-and-backwash
  hot-tub-drain-and-refill inflatable-set-up hire-unit-changeover decking-inspection
  rescue-equipment waterside-inspection waste-areas lock-up-round weather-warnings
  lifeguard-training`;

const HEATHER_STARTER_KEYS = `hot-tub-drain-and-refill cold-tank-inspection sewage-plant waste-areas
  rescue-equipment private-supply-sample weather-warnings lock-up-round lone-shift-start
  lone-worker-alarm-test accessible-routes`;

/** `overridesByKey` holds the settings that differ from the starter library's. */
async function seedParkSchedule(
  context: SeedContext,
  parkId: string,
  actor: Actor,
  starterKeys: string,
  overridesByKey: Record<string, Partial<CreateCheckTemplateBody>> = {},
) {
  const { db, now } = context;
  const startsOn = addCalendarDays(getParkDate(now), -SCHEDULE_AGE_DAYS);
  const createdAt = getStartOfParkDate(startsOn);
  const assets = await listSeededAssets(context, parkId);

  for (const key of `${SHARED_STARTER_KEYS} ${starterKeys}`.split(/\s+/)) {
    const starter = getStarterTemplate(key);
    const assetIds = assets.filter(asset => asset.type === starter.assetType).map(({ id }) => id);
    await saveNewTemplate(
      { db, actor, now: createdAt },
      { ...buildStarterCopy(starter, parkId, assetIds, startsOn), ...overridesByKey[key] },
    );
  }
  // Generation creates no task in the past, so it is replayed at intervals of its 30-day horizon.
  for (const generatedAt of [createdAt, getStartOfParkDate(addCalendarDays(startsOn, 30)), now]) {
    await reconcileTasks(db, parkId, generatedAt);
  }
}

/** Leaves every task of the last 60 days open, for `seedChecks` to complete. */
export async function seedTemplates(context: SeedContext): Promise<void> {
  const { db, now, parks, actors } = context;
  const today = getParkDate(now);
  await createClosedPeriod(
    { db, actor: actors.manager, now: parks.birch.createdAt },
    {
      parkId: parks.birch.id,
      startsOn: addCalendarDays(today, 45),
      endsOn: addCalendarDays(today, 58),
      note: 'Road resurfacing',
    },
  );
  await seedParkSchedule(context, parks.birch.id, actors.manager, BIRCH_STARTER_KEYS, {
    'pool-water-test': { defaultAssigneeId: actors.staff.memberId },
    'park-walk': { defaultAssigneeId: actors.birchMaintenance.memberId },
    'grounds-machinery': { defaultAssigneeId: actors.birchMaintenance.memberId },
  });
  await seedParkSchedule(context, parks.gull.id, actors.manager, GULL_STARTER_KEYS, {
    'pool-opening': { defaultAssigneeId: actors.gullLifeguard.memberId },
    'lock-up-round': { defaultAssigneeId: actors.gullWarden.memberId },
    'decking-inspection': { active: false },
  });
  await seedParkSchedule(context, parks.heather.id, actors.heatherManager, HEATHER_STARTER_KEYS);
}
