import { joinConditions, type SqlParameters } from './parameters.js';

/** One or two characters, after any leading zeros. */
const SHORT_WORD_PATTERN = /^0*.{1,2}$/;

/** Returns an SQL expression for a LIKE pattern in which `word` is literal. */
function buildLikePattern(word: string, bind: SqlParameters['bind']): string {
  const text = `lower(to_search_text(${bind(word.replace(/[\\%_]/g, '\\$&'))}))`;
  // to_search_text puts a space before each word, so keeping it matches only the start of one.
  return `'%' || ${SHORT_WORD_PATTERN.test(word) ? text : `ltrim(${text})`} || '%'`;
}

/**
 * Returns an SQL condition that holds if every one of `words` matches: a short word at the start
 * of a word or number, and a longer one anywhere.
 *
 * @param buildMatch Returns the condition for one word, given an expression for its LIKE pattern.
 */
export function buildSearchCondition(
  words: string[] | undefined,
  bind: SqlParameters['bind'],
  buildMatch = (pattern: string) => `search_text LIKE ${pattern}`,
): string {
  return joinConditions((words ?? []).map(word => `(${buildMatch(buildLikePattern(word, bind))})`));
}
