import { type Database, queryRows } from './query.js';

interface SearchIndexOptions {
  /** A value of searchPatternSchema. */
  search: string | undefined;
  /** An SQL expression that has a trigram index. */
  indexedText: string;
  /** A table whose `name` the search also matches, such as the parks of the listed rows. */
  relatedTable: string;
  /** A condition on `relatedTable`, with `relatedValue` as $1. */
  relatedCondition: string;
  relatedValue: unknown;
  /** The number of parameters that the list's statement already has. */
  parameterCount: number;
}

/**
 * Returns "AND … LIKE …" for each word of `search` that is in no related name, and so must be in
 * `indexedText`. The list's own LIKE ALL condition implies these, but cannot use a trigram index.
 * A word that has no trigram is omitted, because it would read the whole index for each park.
 */
export async function buildSearchIndexFilter(db: Database, options: SearchIndexOptions) {
  const { search, indexedText, relatedTable, relatedCondition, parameterCount } = options;
  if (!search) {
    return { sql: '', values: [] };
  }
  const rows = await queryRows<{ pattern: string }>(
    db,
    // OFFSET 0 keeps the subquery correlated, so it stops at the first name that matches.
    `SELECT DISTINCT pattern FROM unnest(to_search_patterns($2)) AS pattern
     WHERE pattern ~ '[a-z0-9]{3}' AND NOT EXISTS (
       SELECT FROM ${relatedTable}
       WHERE ${relatedCondition} AND lower(to_search_text(name)) LIKE pattern OFFSET 0)`,
    [options.relatedValue, search],
  );
  return {
    sql: rows
      .map((_row, index) => `AND ${indexedText} LIKE $${parameterCount + index + 1}`)
      .join(' '),
    values: rows.map(row => row.pattern),
  };
}
