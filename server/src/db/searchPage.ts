import { subWeeks } from 'date-fns';
import { joinConditions, type Bind } from './parameters.js';
import { buildFragments, joinFragments } from './search.js';

// Each "(SELECT value)" in this file hides the value, so that a prepared statement settles on one
// plan, and evaluates it once rather than for each row. The constants affect only the speed.

/** Up to this many parks, it is quicker to read each park's index entries than to filter rows. */
const MAX_SEPARATE_PARK_COUNT = 10;
/** A scan of one park continues while at least one row in this many matches. */
const PARK_ROWS_PER_MATCH = 9;
/** A scan starts as if it had already found this many matches. */
const INITIAL_MATCH_COUNT = 3;
/** A scan is never abandoned if more rows of `textTable` than this match for each park. */
const MAX_PARK_TEXT_COUNT = 10;
/** With `recent`, a search of several parks tries up to this much history before all of it. */
const RECENT_WEEK_COUNT = 6;

interface SearchPageOptions {
  /** Has a GIN index on `ARRAY[park_id]` and `to_search_terms(park_org_id, indexedText)`. */
  table: string;
  /** The table to return rows from, if `table` is a view or a copy of it. */
  sourceTable?: string;
  /** Defaults to `search_text`. It must include all text that `buildMatch` reads. */
  indexedText?: string;
  /** A table of the distinct texts of `table` by `text_key`, which has the GIN index instead. */
  textTable?: string;
  /** Returns the condition that a row contains `fragment`. The default reads `search_text`. */
  buildMatch?(fragment: string): string;
  /** An SQL expression for the array of park ids, all of one organisation. */
  parkIds: string;
  /** The approximate length of `parkIds`. It affects only the speed. */
  parkCount: number;
  /** To be fast, it holds for most rows in a range of `order`, or has an index that finds few. */
  condition: string;
  /** Further conditions. To be fast, each is an equality on a column of the text index. */
  filter?: string;
  /** For a long history. `week` is a column of the text index that never increases along `order`. */
  recent?: { week: string; now: Date };
  /** An ORDER BY list of columns, not expressions, that ends with `id`. */
  order: string;
  rowCount: number;
}

/** Selects `expression`, in which `org_id` is the organisation of `parkIds`. */
function selectForOrganisation(expression: string, parkIds: string): string {
  return `(SELECT ${expression} FROM parks WHERE id = (SELECT (${parkIds}::uuid[])[1]))`;
}

/** Unlike `= ANY`, this hashes the ids, and no index that starts with `park_id` can serve it. */
function buildParkFilter(parkIds: string): string {
  return `(park_id IN (SELECT unnest((SELECT ${parkIds}::uuid[])))) IS TRUE`;
}

/**
 * Selects the page by reading the list in order. Once matches are too sparse, it fills the page
 * with the next rows, whether or not they match, and sets `is_abandoned` on them.
 */
function selectFromListScan(options: SearchPageOptions, isMatch: string, indexCondition: string) {
  const { table, textTable, parkIds, parkCount, condition, filter, order, rowCount } = options;
  const sortColumns = order.replace(/ (ASC|DESC)/g, '');
  // Rows that share a text can be frequent, yet absent from the start of the list.
  const hasFewTexts = textTable
    ? `NOT EXISTS (SELECT FROM ${textTable} WHERE ${indexCondition}
         OFFSET ${MAX_PARK_TEXT_COUNT * parkCount})`
    : 'true';

  function selectMatches(parkCondition: string, rowsPerMatch: number): string {
    // A null LIMIT is no limit. Hidden, it makes the planner expect the scan to stop early.
    return `
      SELECT * FROM (
        SELECT *,
          sum(CASE WHEN is_match THEN -${rowsPerMatch} ELSE 1 END)
            OVER (ORDER BY ${order} ROWS UNBOUNDED PRECEDING)
            > ${INITIAL_MATCH_COUNT * rowsPerMatch} AND ${hasFewTexts} AS is_abandoned
        FROM (
          SELECT ${sortColumns}, ${joinConditions([filter, isMatch])} AS is_match FROM ${table}
          WHERE ${parkCondition} AND ${condition}
          ORDER BY ${order} LIMIT (SELECT NULL::int)
        ) AS listed_rows
      ) AS scanned_rows
      WHERE is_match OR is_abandoned ORDER BY ${order} LIMIT ${rowCount}`;
  }

  const orgId = selectForOrganisation('org_id', parkIds);
  // A shorter scan leaves more matches to the text index, which `recent` makes cheaper to read. The
  // square root balances the two costs.
  const orgRowsPerMatch = Math.ceil(
    (PARK_ROWS_PER_MATCH * Math.sqrt(parkCount)) / (options.recent ? 2 : 1),
  );
  return parkCount > MAX_SEPARATE_PARK_COUNT
    ? selectMatches(`park_org_id = ${orgId} AND ${buildParkFilter(parkIds)}`, orgRowsPerMatch)
    : `SELECT matches.* FROM unnest((SELECT ${parkIds}::uuid[])) AS listed_park_id,
         LATERAL (${selectMatches('park_id = listed_park_id', PARK_ROWS_PER_MATCH)}) AS matches
       ORDER BY ${order} LIMIT ${rowCount}`;
}

/** Returns a tsquery that every match passes, and so can other rows. It reads `org_id`. */
function buildTermQuery(fragmentsByWord: string[][]): string {
  const toQuery = (fragment: string) => `to_search_query(org_id, ${fragment})`;
  return fragmentsByWord.map(fragments => `(${fragments.map(toQuery).join(' || ')})`).join(' && ');
}

function buildIndexCondition(options: SearchPageOptions): string {
  const { indexedText = 'search_text', parkIds, parkCount, filter } = options;
  return joinConditions([
    `to_search_terms(park_org_id, ${indexedText}) @@ (SELECT terms FROM term_query)`,
    parkCount <= MAX_SEPARATE_PARK_COUNT && `ARRAY[park_id] && (SELECT ${parkIds}::uuid[])`,
    filter,
  ]);
}

/** Selects an array of the ids of the page, from the rows that pass `indexCondition`. */
function selectFromTextIndex(options: SearchPageOptions, isMatch: string, indexCondition: string) {
  const { table, textTable, parkIds, condition, order, rowCount } = options;
  // OFFSET 0 keeps the other conditions out of the subquery, so that it reads no other index.
  const candidatesSql = textTable
    ? `SELECT * FROM ${table}
       WHERE text_key = ANY (ARRAY(SELECT text_key FROM ${textTable} WHERE ${indexCondition}))`
    : `SELECT * FROM ${table} WHERE ${indexCondition} OFFSET 0`;
  return `ARRAY(
    SELECT id FROM (${candidatesSql}) AS ${table}
    WHERE ${buildParkFilter(parkIds)} AND ${condition} AND ${isMatch}
    ORDER BY ${order} LIMIT ${rowCount})`;
}

/** Like selectFromTextIndex, but reads older matches only if the recent ones leave the page short. */
function selectRecentFirst(
  options: SearchPageOptions,
  isMatch: string,
  indexCondition: string,
  bind: Bind,
) {
  const { recent, parkCount, rowCount } = options;
  const allIds = selectFromTextIndex(options, isMatch, indexCondition);
  if (!recent || parkCount === 1) {
    return allIds;
  }
  const recentStartTime = bind(subWeeks(recent.now, RECENT_WEEK_COUNT));
  const isRecent = `${recent.week} >= (SELECT ${recentStartTime}::timestamptz)`;
  const recentIds = selectFromTextIndex(options, isMatch, `${indexCondition} AND ${isRecent}`);
  return `(
    SELECT CASE WHEN cardinality(ids) = ${rowCount} THEN ids ELSE ${allIds} END
    FROM (SELECT ${recentIds} AS ids OFFSET 0) AS recent_page)`;
}

/**
 * Returns a SELECT of the first `rowCount` rows that match `words`. The caller must order them.
 *
 * Frequent matches are quickest to find in the list's order, and rare ones in the text index, and
 * the planner cannot tell which a search has. So the query scans the list, and reads the text
 * index only if it abandons the scan.
 */
export function buildSearchPageSql(
  words: string[],
  bind: Bind,
  options: SearchPageOptions,
): string {
  const { buildMatch = (fragment: string) => `strpos(search_text, ${fragment}) > 0` } = options;
  const fragmentsByWord = buildFragments(words, bind);
  const isMatch = joinFragments(fragmentsByWord, fragment => buildMatch(`(SELECT ${fragment})`));
  const termQuerySql = selectForOrganisation(buildTermQuery(fragmentsByWord), options.parkIds);
  const indexCondition = buildIndexCondition(options);
  const indexedIds = selectRecentFirst(options, isMatch, indexCondition, bind);
  return `
    WITH term_query (terms) AS MATERIALIZED ${termQuerySql}
    SELECT * FROM ${options.sourceTable ?? options.table} WHERE id = ANY ((
      SELECT CASE WHEN bool_or(is_abandoned) THEN ${indexedIds} ELSE array_agg(id) END
      FROM (${selectFromListScan(options, isMatch, indexCondition)}) AS page)::uuid[])`;
}
