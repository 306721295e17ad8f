import { waitForMessage } from '../../dev/inboxClient';
import type { InboxMessage } from '../../server/dev/InboxMessage';

/** Reads the mail that the server has sent by SMTP. */
export class Inbox {
  constructor(private readonly origin: string) {}

  waitForMessage(recipient: string, subjectPattern: RegExp): Promise<InboxMessage> {
    return waitForMessage(this.origin, recipient, ({ subject }) => subjectPattern.test(subject));
  }

  async waitForSignInCode(recipient: string): Promise<string> {
    const hasCode = (message: InboxMessage) => message.signInCode !== null;
    return (await waitForMessage(this.origin, recipient, hasCode)).signInCode ?? '';
  }
}
