import { joinConditions } from './parameters.js';

/** A park's sample is this many times its even share of the page. */
const SAMPLE_FACTOR = 3;

interface ParkPageOptions {
  /** A table with a `park_id` column, and an index that returns a park's rows in `order`. */
  table: string;
  /** An SQL expression for the array of park ids. */
  parkIds: string;
  /** The approximate length of `parkIds`. It affects only the speed. */
  parkCount: number;
  condition: string;
  /** A further condition, separate so that buildSearchPageSql can take the same options. */
  filter?: string;
  /** True if the indexes that suit `condition` span all parks. It affects only the speed. */
  isIndexedAcrossParks?: boolean;
  /** An ORDER BY list that is unique across parks. */
  order: string;
  rowCount: number;
}

/**
 * Returns a SELECT of the first `rowCount` rows of several parks, whose cost ignores history.
 *
 * Reading a whole page from each of many parks is slow, so it first builds the page from a small
 * sample of each. Only a park whose whole sample reached that page can have more rows on it.
 */
export function buildParkPageSql(options: ParkPageOptions): string {
  const { table, parkIds, parkCount, order, rowCount } = options;
  const condition = joinConditions([options.condition, options.filter]);
  const orderAndLimit = `ORDER BY ${order} LIMIT ${rowCount}`;
  const selectRows = (parkId: string) =>
    `SELECT * FROM ${table} WHERE park_id = ${parkId} AND ${condition} ${orderAndLimit}`;
  if (options.isIndexedAcrossParks && parkCount > 1) {
    return selectRows(`ANY (${parkIds}::uuid[])`);
  }

  // The subquery hides the array's length, so that a prepared statement settles on one plan.
  const parks = `unnest((SELECT ${parkIds}::uuid[])) AS listed_park_id`;
  const selectPage = (parkSource: string, parkLimit: string | number) => `
    SELECT park_rows.* FROM ${parkSource}, LATERAL (
      SELECT * FROM (${selectRows('listed_park_id')}) AS ordered_rows LIMIT ${parkLimit}
    ) AS park_rows
    ${orderAndLimit}`;
  const sampleSize = SAMPLE_FACTOR * Math.ceil(rowCount / parkCount);
  if (sampleSize >= rowCount) {
    return selectPage(parks, rowCount);
  }
  return selectPage(
    `(SELECT park_id AS listed_park_id, count(*) AS row_count
      FROM (${selectPage(parks, sampleSize)}) AS sample GROUP BY park_id) AS shares`,
    // A park whose whole sample reached the page gets LIMIT NULL, which is no limit.
    `nullif(shares.row_count, ${sampleSize})`,
  );
}
