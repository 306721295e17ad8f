import type { InboxMessage } from '../server/dev/InboxMessage';
import { pollUntil } from './pollUntil';

const DELIVERY_TIMEOUT_MS = 15_000;

/** Returns the newest messages first. `origin` is the preview server's. */
export async function listMessages(origin: string, recipient?: string): Promise<InboxMessage[]> {
  const query = new URLSearchParams(recipient ? { recipient } : {});
  const response = await fetch(`${origin}/inbox/messages?${query}`);
  return response.json();
}

export function waitForMessage(
  origin: string,
  recipient: string,
  isMatch: (message: InboxMessage) => boolean,
): Promise<InboxMessage> {
  return pollUntil(async () => (await listMessages(origin, recipient)).find(isMatch), {
    description: `an e-mail to ${recipient}`,
    timeoutMs: DELIVERY_TIMEOUT_MS,
  });
}
