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
  const { table, parkIds, parkCount, condition, order, rowCount } = options;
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

/**
 * Like buildParkPageSql, for a `condition` that searches `searchedTable`, which has the ids of
 * `table`. A search can sort every match, which is quicker with ids than with whole rows, so the
 * caller must order the result.
 */
export function buildSearchPageSql(
  options: ParkPageOptions,
  searchedTable = options.table,
): string {
  const { table, parkIds, condition, order, rowCount } = options;
  return `SELECT * FROM ${table} WHERE id = ANY (ARRAY(
    SELECT id FROM ${searchedTable} WHERE park_id = ANY (${parkIds}) AND ${condition}
    ORDER BY ${order} LIMIT ${rowCount}))`;
}
