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

/** Serialises changes to the organisation and its team until the transaction ends. */
export function lockOrganisation(db: Database, orgId: string) {
  return queryRow<Organisation>(
    db,
    'SELECT id, name, created_at FROM organisations WHERE id = $1 FOR NO KEY UPDATE',
    [orgId],
  );
}

export async function updateOrganisationName(db: Database, orgId: string, name: string) {
  await db.query('UPDATE organisations SET name = $2 WHERE id = $1', [orgId, name]);
}

export async function markOrganisationClosed(db: Database, orgId: string, now: Date) {
  await db.query('UPDATE organisations SET closed_at = $2 WHERE id = $1', [orgId, now]);
}
