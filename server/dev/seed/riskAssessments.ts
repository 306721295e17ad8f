import { subDays } from 'date-fns';
import type { Hazard } from '../../src/features/riskAssessments/hazards.js';
import {
  createRiskAssessment,
  editRiskAssessment,
} from '../../src/features/riskAssessments/service.js';
import { addCalendarDays, getParkDate } from '../../src/utils/time.js';
import type { SeedContext } from './context.js';
import {
  BARBECUE_HAZARDS,
  CHARGING_CABLE_HAZARD,
  CLIFF_HAZARDS,
  GROUNDS_HAZARDS,
  HOT_TUB_HAZARDS,
  PLAY_AREA_HAZARDS,
  POOL_HAZARDS,
  TRAFFIC_HAZARDS,
  WINTER_HAZARDS,
} from './riskHazards.js';

const APPROVAL_AGE_DAYS = 55;

/** Includes an overdue review, one due soon, a new draft and a draft over an approved version. */
export async function seedRiskAssessments({ db, now, parks, actors }: SeedContext): Promise<void> {
  const { birch, gull, heather } = parks;

  function addApproved(parkId: string, title: string, hazards: Hazard[], daysUntilReview: number) {
    const actor = parkId === heather.id ? actors.heatherManager : actors.manager;
    const reviewOn = addCalendarDays(getParkDate(now), daysUntilReview);
    return createRiskAssessment(
      { db, actor, now: subDays(now, APPROVAL_AGE_DAYS) },
      { parkId, title, hazards, reviewOn, status: 'approved' },
    );
  }

  await addApproved(birch.id, 'Indoor pool', POOL_HAZARDS, 128);
  await addApproved(birch.id, 'Lodge hot tubs', HOT_TUB_HAZARDS, 18);
  await addApproved(birch.id, 'Play area', PLAY_AREA_HAZARDS, 310);
  await addApproved(birch.id, 'Mowing and grounds work', GROUNDS_HAZARDS, 245);
  await addApproved(gull.id, 'Cliff path and beach access', CLIFF_HAZARDS, -9);
  await addApproved(gull.id, 'Outdoor pool', POOL_HAZARDS, 96);
  await addApproved(heather.id, 'Winter working', WINTER_HAZARDS, 280);
  await addApproved(heather.id, 'Campfires and barbecues', BARBECUE_HAZARDS, 190);
  const traffic = await addApproved(birch.id, 'Vehicles on the park', TRAFFIC_HAZARDS, 64);

  const draftContext = { db, actor: actors.manager, now: subDays(now, 3) };
  await editRiskAssessment(draftContext, traffic.assessment.id, {
    hazards: [...TRAFFIC_HAZARDS, CHARGING_CABLE_HAZARD],
  });
  await createRiskAssessment(draftContext, {
    parkId: gull.id,
    title: 'Barbecues on the camping field',
    hazards: BARBECUE_HAZARDS,
  });
}
