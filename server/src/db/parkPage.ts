/** A park's sample is this many times its even share of the page. */
const SAMPLE_FACTOR = 3;

interface ParkPageOptions {
  /** A FROM item named `parks`, with an `id` column. */
  parks: string;
  /** The approximate number of rows in `parks`. It affects only the speed. */
  parkCount: number;
  /** A SELECT of the rows of `parks.id`, which an index returns in `order`. */
  parkRows: string;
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
  const { parks, parkCount, parkRows, order, rowCount } = options;
  const orderAndLimit = `ORDER BY ${order} LIMIT ${rowCount}`;
  const selectPage = (parkSource: string, parkLimit: string | number) => `
    SELECT park_rows.* FROM ${parkSource}, LATERAL (
      SELECT * FROM (${parkRows} ${orderAndLimit}) AS ordered_rows LIMIT ${parkLimit}
    ) AS park_rows
    ${orderAndLimit}`;

  const sampleSize = SAMPLE_FACTOR * Math.ceil(rowCount / parkCount);
  if (sampleSize >= rowCount) {
    return selectPage(parks, rowCount);
  }
  return selectPage(
    `${parks} JOIN (
       SELECT park_id, count(*) AS row_count FROM (${selectPage(parks, sampleSize)}) AS sample
       GROUP BY park_id
     ) AS shares ON shares.park_id = parks.id`,
    `nullif(shares.row_count, ${sampleSize})`,
  );
}
