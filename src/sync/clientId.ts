import { v4 } from 'uuid';

/** Returns a new idempotency key. The server stores one record per user and `clientId`. */
export function createClientId(): string {
  return v4();
}
