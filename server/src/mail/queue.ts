import type { Database } from '../db/query.js';
import { type BackgroundJob, enqueueBackgroundJob } from '../worker/backgroundJob.js';
import { type MailMessage, mailMessageSchema } from './message.js';

export const sendMailJob: BackgroundJob = {
  name: 'send_mail',
  run: ({ mailer }, payload) => mailer.sendMail(mailMessageSchema.parse(payload)),
};

/** Sends `message` once the transaction of `db` commits, and retries while SMTP is down. */
export async function enqueueMail(db: Database, message: MailMessage): Promise<void> {
  await enqueueBackgroundJob(db, sendMailJob, message);
}
