import { type Database, queryRow, queryRows } from '../../db/query.js';
import type { Park } from './schemas.js';

const PARK_COLUMNS = 'id, org_id, name, postcode, enabled_modules, created_at';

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

export function insertPark(db: Database, park: Omit<Park, 'id'>) {
  return queryRow<Park>(
    db,
    `INSERT INTO parks (org_id, name, postcode, enabled_modules, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${PARK_COLUMNS}`,
    [park.orgId, park.name, park.postcode, park.enabledModules, park.createdAt],
  );
}
