import type { Credentials, Services } from '../services/Services';

export type SessionEndReason = 'signedOut' | 'expired';

export interface Session extends Credentials {
  /** Forgets the token and the user's cached data. The outbox and drafts are kept. */
  end(reason: SessionEndReason): Promise<void>;
}

/** The extra argument of every thunk and query. */
export interface StoreContext {
  services: Services;
  session: Session | null;
  /** Aborted when the store is replaced. Timers, subscriptions and writes must stop then. */
  signal: AbortSignal;
}
