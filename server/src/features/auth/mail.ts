import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

/** Bypasses the job queue, which would store `code` in the database. */
export async function sendCodeMail({ mailer, logger }: Dependencies, email: string, code: string) {
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Pitchwarden code`,
      heading: 'Your sign-in code',
      blocks: [
        { kind: 'code', text: code },
        {
          kind: 'paragraph',
          text: `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for a code, you can ignore this e-mail.`,
        },
      ],
    });
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    throw new ApiError('mail_unavailable', 'We couldn’t send your code. Please try again shortly.');
  }
}
