import { randomUUID } from 'node:crypto';
import { createFieldError } from '../../http/errors.js';
import { addCalendarDays, formatCalendarDate } from '../../utils/time.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireManager, requirePark, requireVisible } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { lockParkSchedule } from '../scheduling/queries.js';
import { carryOverDeferredChecks, reconcileTasks } from '../scheduling/service.js';
import { findClosedPeriod, markClosedPeriodDeleted, upsertClosedPeriod } from './queries.js';
import type { ClosedPeriod, CreateClosedPeriodBody, UpdateClosedPeriodBody } from './schemas.js';

const MAX_PERIOD_DAYS = 366;

const FIELD_LABELS = { startsOn: 'first closed day', endsOn: 'last closed day', note: 'note' };

function requireValidDates({ startsOn, endsOn }: ClosedPeriod): void {
  if (endsOn < startsOn) {
    throw createFieldError('endsOn', 'The last closed day can’t be before the first.');
  }
  if (endsOn >= addCalendarDays(startsOn, MAX_PERIOD_DAYS)) {
    throw createFieldError('endsOn', 'A closed period can last up to a year.');
  }
}

async function getClosedPeriod({ db, actor }: ActorContext, id: string): Promise<ClosedPeriod> {
  return requireVisible(actor, await findClosedPeriod(db, id), 'closed period');
}

async function beginPeriodChange({ db, actor, now }: ActorContext, parkId: string) {
  requireManager(actor);
  await lockParkSchedule(db, parkId);
  await carryOverDeferredChecks(db, parkId, now);
}

async function finishPeriodChange(
  context: ActorContext,
  action: AuditEventInput['action'],
  period: ClosedPeriod,
  detail = period.note || undefined,
) {
  await reconcileTasks(context.db, period.parkId, context.now);
  await recordAuditEvent(context, {
    action,
    entityType: 'closed_period',
    entityId: period.id,
    entityLabel: `${formatCalendarDate(period.startsOn)} to ${formatCalendarDate(period.endsOn)}`,
    parkId: period.parkId,
    detail,
  });
}

/** Authorises a change, then returns the period as it is once the schedule lock is held. */
async function lockClosedPeriod(context: ActorContext, id: string): Promise<ClosedPeriod> {
  const { parkId } = await getClosedPeriod(context, id);
  await beginPeriodChange(context, parkId);
  return getClosedPeriod(context, id);
}

export async function createClosedPeriod(context: ActorContext, body: CreateClosedPeriodBody) {
  requirePark(context.actor, body.parkId);
  await beginPeriodChange(context, body.parkId);
  const period = { id: randomUUID(), note: '', ...body };
  requireValidDates(period);
  await upsertClosedPeriod(context.db, period, context.now);
  await finishPeriodChange(context, 'created', period);
  return period;
}

export async function updateClosedPeriod(
  context: ActorContext,
  id: string,
  changes: UpdateClosedPeriodBody,
): Promise<ClosedPeriod> {
  const before = await lockClosedPeriod(context, id);
  const period = { ...before, ...changes };
  requireValidDates(period);
  const detail = describeChanges(before, period, FIELD_LABELS);
  if (detail) {
    await upsertClosedPeriod(context.db, period, context.now);
    await finishPeriodChange(context, 'updated', period, detail);
  }
  return period;
}

export async function deleteClosedPeriod(context: ActorContext, id: string): Promise<void> {
  const period = await lockClosedPeriod(context, id);
  await markClosedPeriodDeleted(context.db, id, context.now);
  await finishPeriodChange(context, 'deleted', period);
}
