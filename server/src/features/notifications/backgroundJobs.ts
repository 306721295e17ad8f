import { runInTransaction } from '../../db/transaction.js';
import type { BackgroundJob } from '../../worker/backgroundJob.js';
import { sendExpiryReminders } from './expiryReminders.js';
import { enqueueSummaryMails } from './summaryMail.js';
import { sendTaskAlertBatch } from './taskAlerts.js';

export const sendTaskAlertsJob: BackgroundJob = {
  name: 'send_task_alerts',
  schedule: '* * * * *',
  async run({ pool, clock }) {
    for (const kind of ['overdue', 'due'] as const) {
      let hasSentBatch;
      do {
        hasSentBatch = await runInTransaction(pool, db =>
          sendTaskAlertBatch(db, kind, clock.getNow()),
        );
      } while (hasSentBatch);
    }
  },
};

// The next two run hourly because schedules are in UTC, and their rules are in park time.

export const sendExpiryRemindersJob: BackgroundJob = {
  name: 'send_expiry_reminders',
  schedule: '0 * * * *',
  run: ({ pool, clock }) => sendExpiryReminders({ db: pool, now: clock.getNow() }),
};

export const sendSummaryMailsJob: BackgroundJob = {
  name: 'send_summary_mails',
  schedule: '1 * * * *',
  run: ({ pool, clock }) => runInTransaction(pool, db => enqueueSummaryMails(db, clock.getNow())),
};

export const notificationBackgroundJobs = [
  sendTaskAlertsJob,
  sendExpiryRemindersJob,
  sendSummaryMailsJob,
];
