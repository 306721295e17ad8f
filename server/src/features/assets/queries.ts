import { createParameters, joinConditions } from '../../db/parameters.js';
import { type Database, prepareStatement, queryOptionalRow, queryRows } from '../../db/query.js';
import type { Asset, AssetBatchBody, AssetListQuery } from './schemas.js';

const ASSET_COLUMNS = 'id, park_id, module_key, name, type, location_note, photo_id, active';

/** Returns up to `limit + 1` assets in natural name order. */
export function listAssets(db: Database, parkIds: string[], query: AssetListQuery) {
  const { cursor } = query;
  const { values, bind } = createParameters(parkIds, query.limit + 1);
  const condition = joinConditions([
    query.moduleKey && `module_key = ${bind(query.moduleKey)}`,
    query.active !== undefined && `active = ${bind(query.active)}`,
    cursor &&
      `(sort_name, id) > (to_natural_sort_key(${bind(cursor.sortKey)}), ${bind(cursor.id)})`,
  ]);
  const sql = `
    SELECT ${ASSET_COLUMNS}
    FROM unnest($1::uuid[]) AS listed_park_id, LATERAL (
      SELECT * FROM assets WHERE park_id = listed_park_id AND deleted_at IS NULL AND ${condition}
      ORDER BY sort_name, id LIMIT $2
    ) AS park_assets
    ORDER BY sort_name, id LIMIT $2`;
  return queryRows<Asset>(db, prepareStatement(sql), values);
}

/** Returns every undeleted asset of `parkId`, in or out of service. */
export function listParkAssets(db: Database, parkId: string) {
  return queryRows<Asset>(
    db,
    `SELECT ${ASSET_COLUMNS} FROM assets WHERE park_id = $1 AND deleted_at IS NULL
     ORDER BY sort_name, id`,
    [parkId],
  );
}

export function listAssetsById(db: Database, parkId: string, assetIds: string[]) {
  return queryRows<Asset>(
    db,
    `SELECT ${ASSET_COLUMNS} FROM assets
     WHERE park_id = $1 AND id = ANY ($2) AND deleted_at IS NULL
     ORDER BY sort_name, id`,
    [parkId, assetIds],
  );
}

const ASSET_BY_ID = `SELECT ${ASSET_COLUMNS} FROM assets WHERE id = $1 AND deleted_at IS NULL`;

export function findAsset(db: Database, assetId: string) {
  return queryOptionalRow<Asset>(db, ASSET_BY_ID, [assetId]);
}

export function lockAsset(db: Database, assetId: string) {
  return queryOptionalRow<Asset>(db, `${ASSET_BY_ID} FOR NO KEY UPDATE`, [assetId]);
}

export async function insertAsset(db: Database, asset: Asset, createdAt: Date) {
  const { id, parkId, moduleKey, name, type, locationNote, photoId, active } = asset;
  await db.query(
    `INSERT INTO assets (${ASSET_COLUMNS}, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [id, parkId, moduleKey, name, type, locationNote, photoId, active, createdAt],
  );
}

/** Inserts the names of `batch` that its module lacks, and returns the whole range in order. */
export function insertMissingAssets(db: Database, batch: AssetBatchBody, createdAt: Date) {
  return queryRows<Asset & { isNew: boolean }>(
    db,
    `WITH names AS (
       SELECT $3 || ' ' || number AS name FROM generate_series($4::int, $5::int) AS number
     ), existing AS (
       SELECT * FROM assets
       WHERE park_id = $1 AND module_key = $2 AND deleted_at IS NULL
         AND sort_name IN (SELECT to_natural_sort_key(name) FROM names)
     ), inserted AS (
       INSERT INTO assets (park_id, module_key, name, type, location_note, created_at)
       SELECT $1, $2, name, $6, $7, $8 FROM names
       WHERE to_natural_sort_key(name) NOT IN (SELECT sort_name FROM existing)
       RETURNING *
     )
     SELECT ${ASSET_COLUMNS}, is_new
     FROM (SELECT *, true AS is_new FROM inserted UNION ALL SELECT *, false FROM existing) AS batch
     ORDER BY sort_name, id`,
    [
      batch.parkId,
      batch.moduleKey,
      batch.namePrefix,
      batch.firstNumber,
      batch.lastNumber,
      batch.type,
      batch.locationNote ?? '',
      createdAt,
    ],
  );
}

export async function saveAsset(db: Database, asset: Asset) {
  await db.query(
    `UPDATE assets SET name = $2, type = $3, location_note = $4, photo_id = $5, active = $6
     WHERE id = $1`,
    [asset.id, asset.name, asset.type, asset.locationNote, asset.photoId, asset.active],
  );
}

export async function markAssetDeleted(db: Database, assetId: string, deletedAt: Date) {
  await db.query('UPDATE assets SET deleted_at = $2 WHERE id = $1', [assetId, deletedAt]);
}
