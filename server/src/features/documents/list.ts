import { buildParkPageSql } from '../../db/parkPage.js';
import { queryRows } from '../../db/query.js';
import { toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import { resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { MODULE_KEYS, type ModuleKey } from '../modules/moduleKeys.js';
import { expiryStatusSchema, type StatusCount, toExpiryCounts } from './expiry.js';
import { selectDocuments } from './queries.js';
import type { Document, DocumentListQuery } from './schemas.js';

type ModuleCount = StatusCount & { moduleKey: ModuleKey };

const MATCHES_FILTERS = `
  ($3::uuid IS NULL OR asset_id = $3)
  AND ($4::text IS NULL OR category = $4)
  AND ($5::text IS NULL OR matches_search(
    title || ' ' || coalesce((SELECT name FROM assets WHERE assets.id = asset_id), ''), $5))`;

const SELECT_COUNTS = `
  SELECT module_key, get_expiry_status(expires_on, $2) AS status, count(*)
  FROM current_documents
  WHERE park_id = ANY ($1) AND ${MATCHES_FILTERS} AND ($6::text IS NULL OR module_key = $6)
  GROUP BY module_key, status`;

const SORT_KEY = `coalesce(expires_on, 'infinity'), sort_title`;

/** Reads the modules $6 in order. The cursor ($8 to $10) lies in the first of them. */
function buildPageSql(parkCount: number, rowCount: number): string {
  const modulePageSql = buildParkPageSql({
    parks: 'unnest($1::uuid[]) AS parks (id)',
    parkCount,
    parkRows: `
      SELECT * FROM current_documents
      WHERE park_id = parks.id AND module_key = listed_module_key AND ${MATCHES_FILTERS}
        AND ($7::text IS NULL OR get_expiry_status(expires_on, $2) = $7)
        AND ($10::uuid IS NULL OR module_index > 1
          OR (${SORT_KEY}, id) > (coalesce($8::date, 'infinity'), to_natural_sort_key($9), $10))`,
    order: `${SORT_KEY}, id`,
    rowCount,
  });
  return `
    WITH page AS (
      SELECT module_documents.*, module_index
      FROM unnest($6::text[]) WITH ORDINALITY AS modules (listed_module_key, module_index),
        LATERAL (${modulePageSql}) AS module_documents
      ORDER BY module_index, ${SORT_KEY}, id LIMIT ${rowCount}
    ) ${selectDocuments('page')}
    ORDER BY module_index, ${SORT_KEY}, document.id`;
}

/** Modules with an expired document come first, then those with one expiring. */
function orderModules(counts: ModuleCount[]): ModuleKey[] {
  const moduleKeys = expiryStatusSchema.options.flatMap(status =>
    MODULE_KEYS.filter(key => counts.some(row => row.moduleKey === key && row.status === status)),
  );
  return [...new Set(moduleKeys)];
}

/** Returns current documents grouped by module, then by expiry date and title. */
export async function listDocuments({ db, actor, now }: ActorContext, query: DocumentListQuery) {
  const { cursor, limit } = query;
  const parkIds = resolveParkIds(actor, query.parkId);
  const filterValues = [parkIds, getParkDate(now), query.assetId, query.category, query.search];
  const counts = await queryRows<ModuleCount>(db, SELECT_COUNTS, [
    ...filterValues,
    query.moduleKey,
  ]);

  let moduleKeys = orderModules(counts);
  if (cursor) {
    const { moduleKey } = cursor.sortKey;
    moduleKeys = [moduleKey, ...moduleKeys.slice(moduleKeys.indexOf(moduleKey) + 1)];
  }
  const rows = await queryRows<Document>(db, buildPageSql(parkIds.length, limit + 1), [
    ...filterValues,
    moduleKeys,
    query.expiryStatus,
    cursor?.sortKey.expiresOn,
    cursor?.sortKey.title,
    cursor?.id,
  ]);
  return {
    ...toPage(rows, limit, ({ moduleKey, expiresOn, title }) => ({ moduleKey, expiresOn, title })),
    counts: toExpiryCounts(counts),
  };
}
