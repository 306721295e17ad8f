import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { Session } from '../auth/actor.js';

export interface SupportContext {
  db: Database;
  now: Date;
  dependencies: Dependencies;
}

/** The context of a signed-in user, who may have no organisation. */
export interface RequesterContext extends SupportContext {
  session: Pick<Session, 'userId' | 'actor'>;
}
