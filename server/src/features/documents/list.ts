import { createParameters, joinConditions } from '../../db/parameters.js';
import { buildParkPageSql } from '../../db/parkPage.js';
import { type Database, queryRows } from '../../db/query.js';
import { prepareListStatement, toPage } from '../../http/pagination.js';
import { sumField } from '../../utils/collections.js';
import type { ModuleKey } from '../modules/moduleKeys.js';
import { listModuleCounts } from './counts.js';
import { buildExpiryCondition } from './expiry.js';
import { buildCursorKey, buildFilterCondition, type ListRequest, SORT_KEY } from './listFilter.js';
import { selectDocuments } from './queries.js';
import type { Document } from './schemas.js';

/** Sorting this many documents is quicker than probing an index for each module. */
const MAX_SORTED_ROW_COUNT = 200;

// In this file's SQL, $1 is the module keys in list order and $2 the park ids.

function selectAllMatches(condition: string): string {
  return `SELECT *, array_position($1::text[], module_key) AS module_index FROM current_documents
    WHERE park_id = ANY ($2) AND module_key = ANY ($1) AND ${condition}`;
}

function selectModulePages(condition: string, { parkIds, limit }: ListRequest): string {
  const modulePageSql = buildParkPageSql({
    table: 'current_documents',
    parkIds: '$2',
    parkCount: parkIds.length,
    condition: `module_key = listed_module_key AND ${condition}`,
    isIndexedAcrossParks: true,
    order: `${SORT_KEY}, id`,
    rowCount: limit + 1,
  });
  return `SELECT module_documents.*, module_index
    FROM unnest((SELECT $1::text[])) WITH ORDINALITY AS modules (listed_module_key, module_index),
      LATERAL (${modulePageSql}) AS module_documents`;
}

/** Reads `moduleKeys` in order. The cursor, if any, lies in the first of them. */
function listPageRows(
  db: Database,
  request: ListRequest,
  moduleKeys: ModuleKey[],
  totalCount: number,
) {
  const { parkIds, today, expiryStatus, cursor, limit } = request;
  const { values, bind } = createParameters(moduleKeys, parkIds);
  const condition = joinConditions([
    buildFilterCondition(request, bind),
    expiryStatus && buildExpiryCondition(expiryStatus, bind(today)),
    cursor &&
      `(module_key <> ($1::text[])[1] OR (${SORT_KEY}, id) > (${buildCursorKey(cursor, bind)}))`,
  ]);
  const candidatesSql =
    totalCount <= MAX_SORTED_ROW_COUNT
      ? selectAllMatches(condition)
      : selectModulePages(condition, request);
  const sql = `
    WITH page AS (${candidatesSql} ORDER BY module_index, ${SORT_KEY}, id LIMIT ${limit + 1})
    ${selectDocuments('page')}
    ORDER BY module_index, ${SORT_KEY}, document.id`;
  return queryRows<Document>(db, prepareListStatement(sql, request), values);
}

/** Returns current documents grouped by module, then by expiry date and title. */
export async function listDocuments(db: Database, request: ListRequest) {
  const { expiryStatus, cursor, limit } = request;
  const modules = await listModuleCounts(db, request);
  const counts = {
    expired: sumField(modules, 'expired'),
    expiring: sumField(modules, 'expiring'),
    valid: sumField(modules, 'valid'),
  };
  const totalCount = counts.expired + counts.expiring + counts.valid;
  const moduleKeys =
    cursor?.sortKey.moduleKeys ??
    modules
      .filter(moduleCounts => !expiryStatus || moduleCounts[expiryStatus] > 0)
      .map(moduleCounts => moduleCounts.moduleKey);

  const rows = await listPageRows(db, request, moduleKeys, totalCount);
  const getSortKey = ({ moduleKey, expiresOn, title }: Document) => ({
    moduleKeys: moduleKeys.slice(moduleKeys.indexOf(moduleKey)),
    expiresOn,
    title,
  });
  return { counts, ...toPage(rows, limit, getSortKey) };
}
