import type { Credentials } from '../src/services/Services';
import { listMessages, waitForMessage } from './inboxClient';

async function postJson(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Requests a code, reads it from the mail inbox and verifies it. `origin` is the preview server's. */
export async function signInByEmail(origin: string, email: string): Promise<Credentials> {
  const previousIds = (await listMessages(origin, email)).map(message => message.id);
  await postJson(`${origin}/api/auth/code`, { email });
  const { signInCode } = await waitForMessage(
    origin,
    email,
    message => message.signInCode !== null && !previousIds.includes(message.id),
  );
  const response = await postJson(`${origin}/api/auth/verify`, { email, code: signInCode });
  const { token, userId }: Credentials = await response.json();
  return { token, userId };
}
