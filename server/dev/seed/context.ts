import type { Database } from '../../src/db/query.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { seedOrganisation } from './organisation.js';

export interface SeedContext extends Awaited<ReturnType<typeof seedOrganisation>> {
  /** The transaction that holds the whole seed. */
  db: Database;
  now: Date;
  dependencies: Dependencies;
}
