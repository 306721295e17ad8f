import { parseInput } from '../../http/validation.js';
import { addCalendarDays } from '../../utils/time.js';
import {
  type CreateCheckTemplateBody,
  createCheckTemplateBodySchema,
} from '../checkTemplates/schemas.js';
import { getMaxStepDays } from '../scheduling/recurrence.js';
import { STARTER_TEMPLATES } from './templates/index.js';
import type { StarterTemplate } from './types.js';

const MAX_START_OFFSET_DAYS = 90;

/** Coprime with each range of offsets, so that consecutive library entries get different ones. */
const START_OFFSET_STRIDE = 11;

export function getStarterTemplate(key: string): StarterTemplate {
  const starter = STARTER_TEMPLATES.find(template => template.key === key);
  if (!starter) {
    throw new Error(`Unknown starter template key: ${key}`);
  }
  return starter;
}

/**
 * Returns the number of days between set-up and the first task of `starter`. Weekly and rarer
 * checks are spread over their first interval, so that they do not all fall due on one day.
 */
export function getStartOffsetDays(starter: StarterTemplate): number {
  const { recurrence, recurrenceInterval } = starter;
  if (recurrence === 'daily' || recurrence === 'on_demand') {
    return 0;
  }
  const stepDays = getMaxStepDays({ recurrence, recurrenceInterval });
  const offsetCount = Math.min(stepDays - 1, MAX_START_OFFSET_DAYS);
  return 1 + ((STARTER_TEMPLATES.indexOf(starter) * START_OFFSET_STRIDE) % offsetCount);
}

/** Returns a park's copy of `starter`, in a schedule that begins on `scheduleStartsOn`. */
export function buildStarterCopy(
  starter: StarterTemplate,
  parkId: string,
  assetIds: string[],
  scheduleStartsOn: string,
): CreateCheckTemplateBody {
  return parseInput(createCheckTemplateBodySchema, {
    ...starter,
    parkId,
    assetIds,
    starterKey: starter.key,
    startsOn: addCalendarDays(scheduleStartsOn, getStartOffsetDays(starter)),
  });
}
