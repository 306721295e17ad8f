import type { Database } from '../../db/query.js';
import { formatCalendarDate, getParkDate } from '../../utils/time.js';
import { type ExpiringRecord, listExpiringRecords } from './expiryQueries.js';
import { type AddressedNotification, insertNotificationBatch } from './queries.js';

export const FIRST_REMINDER_DAYS = 30;
const THRESHOLD_DAYS = [0, 7, FIRST_REMINDER_DAYS];
/** Must be shorter than the retention of notifications, whose rows prevent a repeat. */
const MAX_LATE_REMINDER_DAYS = 60;

function describeRemainingDays(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** "Expires in 25 days: Gas record" */
export function describeExpiry({ targetType, title, remainingDayCount }: ExpiringRecord): string {
  const isReview = targetType === 'risk_assessment';
  if (remainingDayCount < 0) {
    return `${isReview ? 'Review overdue' : 'Expired'}: ${title}`;
  }
  const state = isReview ? 'Review due' : 'Expires';
  return `${state} ${describeRemainingDays(remainingDayCount)}: ${title}`;
}

function describeRecordType({ targetType, holderName }: ExpiringRecord): string {
  return {
    document: 'Document',
    risk_assessment: 'Risk assessment',
    training_record: `Training for ${holderName}`,
  }[targetType];
}

function buildReminder(record: ExpiringRecord, userId: string): AddressedNotification {
  const { id, targetType, expiresOn, remainingDayCount } = record;
  const threshold = THRESHOLD_DAYS.find(dayCount => remainingDayCount <= dayCount);
  const isOwnTraining = targetType === 'training_record' && userId === record.ownerUserId;
  const recordType = isOwnTraining ? 'Your training' : describeRecordType(record);
  return {
    userId,
    kind: 'expiry',
    targetType,
    targetId: id,
    parkId: isOwnTraining ? null : record.parkId,
    moduleKey: record.moduleKey,
    title: describeExpiry(record),
    body: `${recordType} · ${formatCalendarDate(expiresOn)}`,
    deduplicationKey: `expiry:${id}:${expiresOn}:${threshold}`,
  };
}

/**
 * Sends each record's reminder for the latest threshold that it has reached, unless already sent.
 * After a save, pass the ids of the documents, training records or risk assessments as `recordIds`.
 */
export async function sendExpiryReminders(
  { db, now }: { db: Database; now: Date },
  recordIds?: string[],
): Promise<void> {
  const records = await listExpiringRecords(db, {
    today: getParkDate(now),
    minDayCount: -MAX_LATE_REMINDER_DAYS,
    maxDayCount: FIRST_REMINDER_DAYS,
    recordIds,
  });
  const reminders = records.flatMap(record =>
    [record.ownerUserId ?? [], record.managerUserIds]
      .flat()
      .map(userId => buildReminder(record, userId)),
  );
  await insertNotificationBatch(db, reminders, now);
}
