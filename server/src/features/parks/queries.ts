import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { CreateParkBody, Park } from './schemas.js';

// pg parses JSON several times faster than an array.
const PARK_COLUMNS = `id, org_id, name, postcode, to_json(enabled_modules) AS enabled_modules,
  created_at`;

export function listParks(db: Database, parkIds: string[]) {
  return queryRows<Park>(
    db,
    `SELECT ${PARK_COLUMNS} FROM parks WHERE id = ANY ($1) ORDER BY lower(name), id`,
    [parkIds],
  );
}

/** Also returns a deleted park. The caller has already checked access to `parkId`. */
export function getPark(db: Database, parkId: string) {
  return queryRow<Park>(db, `SELECT ${PARK_COLUMNS} FROM parks WHERE id = $1`, [parkId]);
}

/** Also returns a deleted park, so that a replay restores nothing. */
export function findParkByClientId(db: Database, orgId: string, clientId: string | undefined) {
  return queryOptionalRow<Park>(
    db,
    `SELECT ${PARK_COLUMNS} FROM parks WHERE org_id = $1 AND client_id = $2`,
    [orgId, clientId],
  );
}

export function insertPark(db: Database, park: Omit<Park, 'id'> & CreateParkBody) {
  return queryRow<Park>(
    db,
    `INSERT INTO parks (org_id, name, postcode, enabled_modules, created_at, client_id)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${PARK_COLUMNS}`,
    [park.orgId, park.name, park.postcode, park.enabledModules, park.createdAt, park.clientId],
  );
}

export function lockUndeletedPark(db: Database, parkId: string) {
  return queryOptionalRow<Park>(
    db,
    `SELECT ${PARK_COLUMNS} FROM parks WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
    [parkId],
  );
}

export async function updatePark(db: Database, park: Park) {
  await db.query('UPDATE parks SET name = $2, postcode = $3, enabled_modules = $4 WHERE id = $1', [
    park.id,
    park.name,
    park.postcode,
    park.enabledModules,
  ]);
}

export async function markParkDeleted(db: Database, parkId: string, now: Date) {
  await db.query('UPDATE parks SET deleted_at = $2 WHERE id = $1', [parkId, now]);
}
