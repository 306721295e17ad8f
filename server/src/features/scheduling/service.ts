import { min } from 'date-fns';
import type { Database } from '../../db/query.js';
import { addCalendarDays, getParkDate, getStartOfParkDate } from '../../utils/time.js';
import {
  getFirstDueAtAfter,
  hasDeferredCheck,
  listOccurrences,
  type Schedule,
} from './occurrences.js';
import {
  listTemplateSchedules,
  lockParkSchedule,
  type TemplateSchedule,
  updateCarriedOverOn,
  updateDueAfterHorizon,
} from './queries.js';
import { computeTaskChanges } from './taskChanges.js';
import { applyTaskChanges, listExistingTasks } from './taskQueries.js';

const TASK_HORIZON_DAYS = 30;

/** Returns null for a template that currently generates no tasks. */
function getActiveSchedule(template: TemplateSchedule): Schedule | null {
  const { recurrence, taskAssetIds } = template;
  return recurrence === 'on_demand' || taskAssetIds.length === 0
    ? null
    : { ...template, recurrence };
}

function planTasks(template: TemplateSchedule, now: Date, horizonDate: string) {
  const { id: templateId, version: templateVersion, taskAssetIds } = template;
  const dueTimeCount = template.dueTimes.length;
  const schedule = getActiveSchedule(template);
  const occurrences = schedule ? listOccurrences(schedule, now, horizonDate) : [];
  const replacedDates = occurrences.flatMap(occurrence => occurrence.replacedDate ?? []);
  return {
    templateId,
    tasks: occurrences.flatMap(occurrence =>
      taskAssetIds.map(assetId => ({
        templateId,
        templateVersion,
        assetId,
        dueTimeCount,
        ...occurrence,
      })),
    ),
    minDueAt: min([getParkDate(now), ...replacedDates].map(getStartOfParkDate)),
    dueAfterHorizonAt: schedule && getFirstDueAtAfter(schedule, horizonDate),
  };
}

/**
 * Makes a park's future open tasks match its templates, assets, modules and closed periods.
 * Call it in the transaction that changed any of them. It is idempotent. `templateIds` limits it
 * to the templates that changed.
 */
export async function reconcileTasks(
  db: Database,
  parkId: string,
  now: Date,
  templateIds?: string[],
): Promise<void> {
  await lockParkSchedule(db, parkId);
  const templates = await listTemplateSchedules(db, parkId, templateIds);
  if (templates.length === 0) {
    return;
  }
  const horizonDate = addCalendarDays(getParkDate(now), TASK_HORIZON_DAYS);
  const plans = templates.map(template => planTasks(template, now, horizonDate));
  await updateDueAfterHorizon(db, plans);
  const plannedTasks = plans.flatMap(plan => plan.tasks);
  const existingTasks = await listExistingTasks(db, plans);
  await applyTaskChanges(db, computeTaskChanges(plannedTasks, existingTasks, now));
}

/**
 * Call before changing a closed period, with the park's schedule locked. A deferred check whose
 * own date has passed would otherwise be lost when the period is shortened or deleted.
 */
export async function carryOverDeferredChecks(db: Database, parkId: string, now: Date) {
  const today = getParkDate(now);
  const templates = await listTemplateSchedules(db, parkId);
  const deferredIds = templates.flatMap(template => {
    const schedule = getActiveSchedule(template);
    return schedule && hasDeferredCheck(schedule, today) ? template.id : [];
  });
  await updateCarriedOverOn(db, deferredIds, today);
}
