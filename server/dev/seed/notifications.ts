import { subDays } from 'date-fns';
import { queryRows } from '../../src/db/query.js';
import {
  FIRST_REMINDER_DAYS,
  sendExpiryReminders,
} from '../../src/features/notifications/expiryReminders.js';
import { claimSummaryRun } from '../../src/features/notifications/summaryQueries.js';
import { sendTaskAlertBatch } from '../../src/features/notifications/taskAlerts.js';
import { sendMailJob } from '../../src/mail/queue.js';
import { addCalendarDays, getParkDate, getStartOfParkDate } from '../../src/utils/time.js';
import type { SeedContext } from './context.js';

const TASK_ALERT_HISTORY_DAYS = 2;
const HISTORY_DAYS = 7;
const UNREAD_COUNT_PER_USER = 3;

/** Dates each expiry reminder on the day that its record reached the threshold. */
async function replayExpiryReminders({ db, now }: SeedContext): Promise<void> {
  await db.query("DELETE FROM notifications WHERE kind = 'expiry'");
  for (let dayOffset = -FIRST_REMINDER_DAYS; dayOffset <= 0; dayOffset++) {
    const date = addCalendarDays(getParkDate(now), dayOffset);
    await sendExpiryReminders({ db, now: getStartOfParkDate(date) });
  }
}

/** Runs the task alerts at each recent time at which the worker would have sent one. */
async function replayTaskAlerts({ db, now }: SeedContext): Promise<void> {
  const historyStart = subDays(now, TASK_ALERT_HISTORY_DAYS);
  await db.query(
    "UPDATE tasks SET is_overdue_alert_sent = true WHERE status = 'open' AND due_at < $1",
    [historyStart],
  );
  const runs = await queryRows<{ runAt: Date }>(
    db,
    `SELECT DISTINCT run_at
     FROM tasks, unnest(ARRAY[due_at - interval '1 hour', due_at + interval '1 second']) AS run_at
     WHERE status = 'open' AND run_at BETWEEN $1 AND $2
     ORDER BY run_at`,
    [historyStart, now],
  );
  for (const { runAt } of runs) {
    await sendTaskAlertBatch(db, 'overdue', runAt);
    await sendTaskAlertBatch(db, 'due', runAt);
  }
}

/** Keeps a record's latest expiry reminder, whose row stops the worker from sending it again. */
async function trimHistory({ db, now }: SeedContext): Promise<void> {
  await db.query(
    `DELETE FROM notifications
     WHERE created_at < $1 AND (target_id, created_at) NOT IN (
       SELECT target_id, max(created_at) FROM notifications WHERE kind = 'expiry' GROUP BY target_id)`,
    [subDays(now, HISTORY_DAYS)],
  );
  await db.query(
    `UPDATE notifications SET read = ranked.row_number > $1
     FROM (
       SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY created_at DESC, id DESC)
       FROM notifications
     ) AS ranked
     WHERE ranked.id = notifications.id`,
    [UNREAD_COUNT_PER_USER],
  );
}

/** Treats the e-mails of the seeded history, and today's summary, as already delivered. */
async function discardPendingMail({ db, now }: SeedContext): Promise<void> {
  await claimSummaryRun(db, getParkDate(now));
  await db.query(
    `SELECT graphile_worker.complete_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1))`,
    [sendMailJob.name],
  );
}

/** Leaves the database as if the worker had been running throughout the seeded history. */
export async function seedNotifications(context: SeedContext): Promise<void> {
  await replayExpiryReminders(context);
  await replayTaskAlerts(context);
  await trimHistory(context);
  await discardPendingMail(context);
}
