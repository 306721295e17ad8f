import { createFieldError } from '../../http/errors.js';
import { getParkDate } from '../../utils/time.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireManager, requirePark, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { MODULE_NAMES } from '../modules/moduleKeys.js';
import { getPark } from '../parks/queries.js';
import { lockParkSchedule, updateCarriedOverOn } from '../scheduling/queries.js';
import { reconcileTasks } from '../scheduling/service.js';
import { applyDefaultAssignee } from '../scheduling/taskQueries.js';
import {
  findCheckTemplate,
  insertCheckTemplate,
  insertNextVersion,
  markCheckTemplateDeleted,
} from './queries.js';
import type {
  CheckTemplate,
  CreateCheckTemplateBody,
  TemplateSettings,
  UpdateCheckTemplateBody,
} from './schemas.js';
import { getDefaultSettings, isTaskMovedIntoPast, resolveSettings } from './settings.js';

const SETTING_LABELS: Record<Exclude<keyof TemplateSettings, 'active'>, string> = {
  title: 'title',
  items: 'checklist',
  assetIds: 'assets',
  recurrence: 'frequency',
  recurrenceInterval: 'interval',
  dueTimes: 'due times',
  startsOn: 'start date',
  defaultAssigneeId: 'assignee',
  runsDuringClosedPeriod: 'closed-period setting',
};

/** Returns an empty string if nothing changed. */
function describeEdit(before: TemplateSettings, after: TemplateSettings): string {
  const activeDetail = after.active ? 'Resumed the check.' : 'Paused the check.';
  return [
    before.active !== after.active && activeDetail,
    describeChanges(before, after, SETTING_LABELS),
  ]
    .filter(Boolean)
    .join(' ');
}

function recordTemplateEvent(
  context: ActorContext,
  action: AuditEventInput['action'],
  template: Pick<CheckTemplate, 'id' | 'parkId' | 'title'>,
  detail?: string,
) {
  return recordAuditEvent(context, {
    action,
    entityType: 'check_template',
    entityId: template.id,
    entityLabel: template.title,
    parkId: template.parkId,
    detail,
  });
}

export async function getCheckTemplate({ db, actor, now }: ActorContext, id: string) {
  return requireVisible(actor, await findCheckTemplate(db, id, now), 'check');
}

/** Authorises a change, then returns the template as it is once the schedule lock is held. */
async function lockCheckTemplate(context: ActorContext, id: string): Promise<CheckTemplate> {
  const { parkId } = await getCheckTemplate(context, id);
  requireManager(context.actor);
  await lockParkSchedule(context.db, parkId);
  return getCheckTemplate(context, id);
}

/** Stores a template and returns its id. The caller authorises this and reconciles the tasks. */
export async function saveNewTemplate(context: ActorContext, body: CreateCheckTemplateBody) {
  const { db, now } = context;
  const { parkId, moduleKey, starterKey = null } = body;
  const settings = await resolveSettings(db, parkId, getDefaultSettings(body, now), body);
  const id = await insertCheckTemplate(db, { ...settings, parkId, moduleKey, starterKey }, now);
  await recordTemplateEvent(context, 'created', { id, parkId, title: settings.title });
  return id;
}

/** Stores a new version if anything differs. The caller authorises this and reconciles the tasks. */
export async function saveTemplateChanges(
  context: ActorContext,
  template: CheckTemplate,
  changes: UpdateCheckTemplateBody,
): Promise<void> {
  const { db, now } = context;
  const settings = await resolveSettings(db, template.parkId, template, changes);
  const detail = describeEdit(template, settings);
  if (!detail) {
    return;
  }
  await insertNextVersion(db, template.id, settings, now);
  if (isTaskMovedIntoPast(template, settings, now)) {
    await updateCarriedOverOn(db, [template.id], getParkDate(now));
  }
  if (settings.defaultAssigneeId !== template.defaultAssigneeId) {
    await applyDefaultAssignee(db, template.id, template.defaultAssigneeId, now);
  }
  await recordTemplateEvent(context, 'updated', { ...template, ...settings }, detail);
}

export async function createCheckTemplate(context: ActorContext, body: CreateCheckTemplateBody) {
  const { db, actor, now } = context;
  requirePark(actor, body.parkId);
  requireManager(actor);
  await lockParkSchedule(db, body.parkId);
  const park = await getPark(db, body.parkId);
  if (!park.enabledModules.includes(body.moduleKey)) {
    throw createFieldError(
      'moduleKey',
      `${MODULE_NAMES[body.moduleKey]} is switched off at ${park.name}. An admin can switch it on.`,
    );
  }
  const id = await saveNewTemplate(context, body);
  await reconcileTasks(db, park.id, now, [id]);
  return getCheckTemplate(context, id);
}

export async function updateCheckTemplate(
  context: ActorContext,
  id: string,
  body: UpdateCheckTemplateBody,
): Promise<CheckTemplate> {
  const template = await lockCheckTemplate(context, id);
  await saveTemplateChanges(context, template, body);
  await reconcileTasks(context.db, template.parkId, context.now, [id]);
  return getCheckTemplate(context, id);
}

export async function deleteCheckTemplate(context: ActorContext, id: string): Promise<void> {
  const { db, now } = context;
  const template = await lockCheckTemplate(context, id);
  await markCheckTemplateDeleted(db, id, now);
  await reconcileTasks(db, template.parkId, now, [id]);
  await recordTemplateEvent(context, 'deleted', template);
}
