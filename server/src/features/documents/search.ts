import { createParameters, joinConditions } from '../../db/parameters.js';
import { type Database, queryRows } from '../../db/query.js';
import { buildSearchPageSql } from '../../db/searchPage.js';
import { prepareListOrSearchStatement, toPage } from '../../http/pagination.js';
import { buildExpiryCondition } from './expiry.js';
import { buildCursorKey, buildFilterCondition, type ListRequest, SORT_KEY } from './listFilter.js';
import { selectDocuments } from './queries.js';
import type { Document } from './schemas.js';

/** Returns the current documents that match `words`, by expiry date and title. */
export async function searchDocuments(db: Database, request: ListRequest, words: string[]) {
  const { parkIds, today, expiryStatus, cursor, limit } = request;
  const { values, bind } = createParameters();
  const condition = joinConditions([
    expiryStatus && buildExpiryCondition(expiryStatus, bind(today)),
    cursor && `(${SORT_KEY}, id) > (${buildCursorKey(cursor, bind)})`,
  ]);
  const pageSql = buildSearchPageSql(words, bind, {
    table: 'current_documents',
    sourceTable: 'documents',
    parkIds: bind(parkIds),
    parkCount: parkIds.length,
    condition,
    filter: buildFilterCondition(request, bind),
    order: 'expiry_key, sort_title, id',
    rowCount: limit + 1,
  });
  const sql = `
    WITH page AS (${pageSql})
    ${selectDocuments('page')}
    ORDER BY ${SORT_KEY}, document.id`;
  const rows = await queryRows<Document>(db, prepareListOrSearchStatement(sql, request), values);
  return toPage(rows, limit, ({ expiresOn, title }) => ({ moduleKeys: [], expiresOn, title }));
}
