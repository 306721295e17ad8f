import { joinConditions, type SqlParameters } from './parameters.js';

const TRIGRAM_PATTERN = /[\p{L}\d]{3}/u;

/**
 * Returns an SQL condition that holds if every word of a search matches.
 *
 * @param patterns A value of searchPatternsSchema.
 * @param buildMatch Returns the condition for one word, given an expression for its LIKE pattern.
 */
export function buildSearchCondition(
  patterns: string[] | undefined,
  bind: SqlParameters['bind'],
  buildMatch = (pattern: string) => `search_text LIKE ${pattern}`,
): string {
  const conditions = (patterns ?? []).map(pattern => {
    const match = buildMatch(`lower(to_search_text(${bind(pattern)}))`);
    // IS TRUE stops the planner from expecting a trigram index to narrow by a short word.
    return TRIGRAM_PATTERN.test(pattern) ? `(${match})` : `(${match}) IS TRUE`;
  });
  return joinConditions(conditions);
}
