import { createParameters, joinConditions } from '../../db/parameters.js';
import { type Database, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { toPage } from '../../http/pagination.js';
import { buildExpiryCondition } from './expiry.js';
import { buildCursorKey, buildFilterCondition, type ListRequest, SORT_KEY } from './listFilter.js';
import { selectDocuments } from './queries.js';
import type { Document } from './schemas.js';

/** Returns the current documents that match `request.search`, by expiry date and title. */
export async function searchDocuments(db: Database, request: ListRequest) {
  const { parkIds, today, search, expiryStatus, cursor, limit } = request;
  const { values, bind } = createParameters();
  const condition = joinConditions([
    `park_id = ANY (${bind(parkIds)})`,
    buildFilterCondition(request, bind),
    buildSearchCondition(search, bind),
    expiryStatus && buildExpiryCondition(expiryStatus, bind(today)),
    cursor && `(${SORT_KEY}, id) > (${buildCursorKey(cursor, bind)})`,
  ]);
  const sql = `
    WITH page AS (
      SELECT * FROM current_documents WHERE ${condition}
      ORDER BY ${SORT_KEY}, id LIMIT ${limit + 1}
    )
    ${selectDocuments('page')}
    ORDER BY ${SORT_KEY}, document.id`;
  const rows = await queryRows<Document>(db, sql, values);
  return toPage(rows, limit, ({ expiresOn, title }) => ({ moduleKeys: [], expiresOn, title }));
}
