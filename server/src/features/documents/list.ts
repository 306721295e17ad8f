import { createParameters, joinConditions, type SqlParameters } from '../../db/parameters.js';
import { buildParkPageSql } from '../../db/parkPage.js';
import { type Database, prepareStatement, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { prepareListStatement, toPage } from '../../http/pagination.js';
import { sumField } from '../../utils/collections.js';
import { getParkDate } from '../../utils/time.js';
import { resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { MODULE_KEYS, type ModuleKey } from '../modules/moduleKeys.js';
import {
  buildExpiryCondition,
  buildExpiryCounts,
  EXPIRY_KEY,
  type ExpiryCounts,
} from './expiry.js';
import { selectDocuments } from './queries.js';
import type { Document, DocumentListQuery } from './schemas.js';

type ModuleCounts = ExpiryCounts & { moduleKey: ModuleKey };
type ListRequest = DocumentListQuery & { parkIds: string[]; today: string };

const SORT_KEY = `${EXPIRY_KEY}, sort_title`;

function buildCondition(request: ListRequest, bind: SqlParameters['bind']): string {
  return joinConditions([
    request.moduleKey && `module_key = ${bind(request.moduleKey)}`,
    request.category && `category = ${bind(request.category)}`,
    request.assetId && `asset_id = ${bind(request.assetId)}`,
    buildSearchCondition(request.search, bind),
  ]);
}

/** Modules with an expired document come first, then those with one expiring. */
async function listModuleCounts(db: Database, request: ListRequest) {
  const { values, bind } = createParameters(request.parkIds, request.today);
  const source =
    request.search || request.assetId
      ? 'SELECT *, 1 AS row_count FROM current_documents WHERE park_id = ANY ($1)'
      : `SELECT *, weight * document_count AS row_count
         FROM list_count_scopes($1) AS scopes JOIN document_counts ON scope_id = scopes.id`;
  const sql = `
    SELECT module_key, ${buildExpiryCounts('sum(row_count)', '$2')}
    FROM (${source}) AS counts WHERE ${buildCondition(request, bind)}
    GROUP BY module_key HAVING sum(row_count) > 0`;
  const rows = await queryRows<ModuleCounts>(
    db,
    request.search ? sql : prepareStatement(sql),
    values,
  );
  const getUrgency = ({ expired, expiring }: ModuleCounts) =>
    expired > 0 ? 2 : Math.sign(expiring);
  return rows.sort(
    (first, second) =>
      getUrgency(second) - getUrgency(first) ||
      MODULE_KEYS.indexOf(first.moduleKey) - MODULE_KEYS.indexOf(second.moduleKey),
  );
}

/** Reads `moduleKeys` in order. The cursor, if any, lies in the first of them. */
function listPageRows(db: Database, moduleKeys: ModuleKey[], request: ListRequest) {
  const { parkIds, today, expiryStatus, cursor, limit } = request;
  const { values, bind } = createParameters(moduleKeys);
  const modulePageSql = buildParkPageSql({
    table: 'current_documents',
    parkIds: bind(parkIds),
    parkCount: parkIds.length,
    condition: joinConditions([
      'module_key = listed_module_key',
      buildCondition(request, bind),
      expiryStatus && buildExpiryCondition(expiryStatus, bind(today)),
      cursor &&
        `(module_index > 1 OR (${SORT_KEY}, id) > (${bind(cursor.sortKey.expiresOn ?? 'infinity')},
          to_natural_sort_key(${bind(cursor.sortKey.title)}), ${bind(cursor.id)}))`,
    ]),
    isIndexedAcrossParks: request.search !== undefined,
    order: `${SORT_KEY}, id`,
    rowCount: limit + 1,
  });
  const sql = `
    WITH page AS (
      SELECT module_documents.*, module_index
      FROM unnest((SELECT $1::text[])) WITH ORDINALITY AS modules (listed_module_key, module_index),
        LATERAL (${modulePageSql}) AS module_documents
      ORDER BY module_index, ${SORT_KEY}, id LIMIT ${limit + 1}
    ) ${selectDocuments('page')}
    ORDER BY module_index, ${SORT_KEY}, document.id`;
  return queryRows<Document>(db, prepareListStatement(sql, request), values);
}

/** Returns current documents grouped by module, then by expiry date and title. */
export async function listDocuments({ db, actor, now }: ActorContext, query: DocumentListQuery) {
  const request = {
    parkIds: resolveParkIds(actor, query.parkId),
    today: getParkDate(now),
    ...query,
  };
  const modules = await listModuleCounts(db, request);
  const moduleKeys =
    query.cursor?.sortKey.moduleKeys ??
    modules
      .filter(moduleCounts => !query.expiryStatus || moduleCounts[query.expiryStatus] > 0)
      .map(moduleCounts => moduleCounts.moduleKey);
  const rows = await listPageRows(db, moduleKeys, request);
  const getSortKey = ({ moduleKey, expiresOn, title }: Document) => ({
    moduleKeys: moduleKeys.slice(moduleKeys.indexOf(moduleKey)),
    expiresOn,
    title,
  });
  const counts = {
    expired: sumField(modules, 'expired'),
    expiring: sumField(modules, 'expiring'),
    valid: sumField(modules, 'valid'),
  };
  return { counts, ...toPage(rows, query.limit, getSortKey) };
}
