import { createParameters } from '../../db/parameters.js';
import { type Database, prepareStatement, queryRows } from '../../db/query.js';
import { MODULE_KEYS, type ModuleKey } from '../modules/moduleKeys.js';
import { buildExpiryCounts, type ExpiryCounts } from './expiry.js';
import { buildFilterCondition, type ListRequest } from './listFilter.js';

export type ModuleCounts = ExpiryCounts & { moduleKey: ModuleKey };

// In this file's SQL, $1 is the park ids and $2 today's date.

const selectFromDocuments = (condition: string) => `
  SELECT module_key, ${buildExpiryCounts('*', '$2')}
  FROM current_documents WHERE park_id = ANY ($1) AND ${condition}
  GROUP BY module_key`;

/** Reads only the totals and the dates that need renewal, which are a small part of the rollup. */
const selectFromRollup = (condition: string) => `
  SELECT module_key, expired, expiring, total - expired - expiring AS valid
  FROM (
    SELECT module_key, sum(row_count) FILTER (WHERE status = 'total') AS total,
      coalesce(sum(row_count) FILTER (WHERE status = 'expired'), 0) AS expired,
      coalesce(sum(row_count) FILTER (WHERE status = 'expiring'), 0) AS expiring
    FROM (
      SELECT module_key, weight * document_count AS row_count,
        CASE expires_on WHEN '-infinity' THEN 'total' ELSE get_expiry_status(expires_on, $2) END
          AS status
      FROM list_count_scopes($1) AS scopes JOIN document_counts ON scope_id = scopes.id
      WHERE expires_on <= get_expiry_horizon($2) AND ${condition}
    ) AS counts
    GROUP BY module_key
  ) AS modules
  WHERE total > 0`;

function getUrgency({ expired, expiring }: ModuleCounts): number {
  return expired > 0 ? 2 : Math.sign(expiring);
}

/** Modules with an expired document come first, then those with one expiring. */
export async function listModuleCounts(db: Database, request: ListRequest) {
  const { values, bind } = createParameters(request.parkIds, request.today);
  const condition = buildFilterCondition(request, bind);
  const statement = request.assetId
    ? selectFromDocuments(condition)
    : prepareStatement(selectFromRollup(condition));
  const rows = await queryRows<ModuleCounts>(db, statement, values);
  return rows.sort(
    (first, second) =>
      getUrgency(second) - getUrgency(first) ||
      MODULE_KEYS.indexOf(first.moduleKey) - MODULE_KEYS.indexOf(second.moduleKey),
  );
}
