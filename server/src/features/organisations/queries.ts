import { type Database, queryRow } from '../../db/query.js';
import type { Organisation } from './schemas.js';

export function insertOrganisation(db: Database, name: string, now: Date) {
  return queryRow<Organisation>(
    db,
    'INSERT INTO organisations (name, created_at) VALUES ($1, $2) RETURNING id, name, created_at',
    [name, now],
  );
}

export function getOrganisation(db: Database, orgId: string) {
  return queryRow<Organisation>(
    db,
    'SELECT id, name, created_at FROM organisations WHERE id = $1',
    [orgId],
  );
}
