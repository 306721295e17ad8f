import type { Database } from '../../db/query.js';
import { createFieldError } from '../../http/errors.js';
import { getParkDate } from '../../utils/time.js';
import { requireAssets } from '../assets/requireAssets.js';
import { requireAssignee } from '../members/assignees.js';
import { getDueAt } from '../scheduling/recurrence.js';
import type {
  CheckTemplate,
  CreateCheckTemplateBody,
  TemplateSettings,
  UpdateCheckTemplateBody,
} from './schemas.js';

const MAX_TASKS_PER_DAY = 2000;
const DATE_SETTING_NAMES = ['recurrence', 'recurrenceInterval', 'startsOn'] as const;

export function getDefaultSettings(body: CreateCheckTemplateBody, now: Date): TemplateSettings {
  return {
    title: body.title,
    items: body.items,
    recurrence: body.recurrence,
    recurrenceInterval: 1,
    dueTimes: [],
    assetIds: [],
    startsOn: getParkDate(now),
    defaultAssigneeId: null,
    runsDuringClosedPeriod: false,
    active: true,
  };
}

function mergeSettings(
  current: TemplateSettings,
  { dueTime, assetId, ...changes }: UpdateCheckTemplateBody,
): TemplateSettings {
  const settings = {
    ...current,
    ...(dueTime !== undefined && { dueTimes: [dueTime] }),
    ...(assetId !== undefined && { assetIds: assetId === null ? [] : [assetId] }),
    ...changes,
  };
  return {
    ...settings,
    assetIds: [...new Set(settings.assetIds)],
    dueTimes: settings.recurrence === 'on_demand' ? [] : [...new Set(settings.dueTimes)].sort(),
  };
}

/** True if `settings` keep the date of a task still open today but leave it no future due time. */
export function isTaskMovedIntoPast(
  template: CheckTemplate,
  settings: TemplateSettings,
  now: Date,
): boolean {
  const today = getParkDate(now);
  return (
    template.nextDueAt !== null &&
    getParkDate(template.nextDueAt) === today &&
    DATE_SETTING_NAMES.every(name => settings[name] === template[name]) &&
    settings.dueTimes.every(time => getDueAt(today, time) <= now)
  );
}

/** Returns `current` with `changes` applied, or throws a 422 if the result is not valid. */
export async function resolveSettings(
  db: Database,
  parkId: string,
  current: TemplateSettings,
  changes: UpdateCheckTemplateBody,
): Promise<TemplateSettings> {
  const settings = mergeSettings(current, changes);
  const { recurrence, dueTimes, assetIds, defaultAssigneeId } = settings;
  if (recurrence !== 'on_demand' && dueTimes.length === 0) {
    throw createFieldError('dueTimes', 'Choose a due time.');
  }
  if (assetIds.length * dueTimes.length > MAX_TASKS_PER_DAY) {
    throw createFieldError(
      'assetIds',
      `One check can make up to ${MAX_TASKS_PER_DAY.toLocaleString('en-GB')} tasks a day. Choose fewer assets or due times.`,
    );
  }
  // Only new references are checked, so an asset deleted since the last edit does not block this one.
  const addedAssetIds = assetIds.filter(id => !current.assetIds.includes(id));
  await requireAssets(db, parkId, addedAssetIds, 'assetIds');
  if (defaultAssigneeId && defaultAssigneeId !== current.defaultAssigneeId) {
    await requireAssignee(db, parkId, defaultAssigneeId, 'defaultAssigneeId');
  }
  return settings;
}
