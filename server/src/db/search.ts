import { joinConditions, type SqlParameters } from './parameters.js';

const MAX_SHORT_WORD_LENGTH = 2;
const LETTER_AND_DIGIT_PATTERN = /\p{L}\d|\d\p{L}/u;
/** Matches two words that could be the halves of one, such as "hook up". */
const SPLIT_WORD_PATTERN = /\p{L} \p{L}|\d \d/u;

const isShortWord = (word: string) => word.length <= MAX_SHORT_WORD_LENGTH;

/** Returns SQL expressions for the LIKE patterns of `word`, in which % and _ are literal. */
function buildPatterns(word: string, bind: SqlParameters['bind']): string[] {
  const text = `normalize_search_text(${bind(word.replace(/[\\%_]/g, '\\$&'))})`;
  const substringPattern = `'%' || ${text} || '%'`;
  const tokenPattern = `'%' || split_search_tokens(${text}) || '%'`;
  if (isShortWord(word)) {
    return [tokenPattern];
  }
  // By its tokens, "tub17" also matches "tub 17".
  return LETTER_AND_DIGIT_PATTERN.test(word)
    ? [substringPattern, tokenPattern]
    : [substringPattern];
}

/**
 * Returns an SQL condition that holds if every one of `words` matches. A long word matches
 * anywhere. A short one matches the start of a word or number, or joined to the word before it.
 *
 * @param buildMatch Returns the condition for one word, given an expression for a LIKE pattern.
 */
export function buildSearchCondition(
  words: string[] = [],
  bind: SqlParameters['bind'],
  buildMatch = (pattern: string) => `search_text LIKE ${pattern}`,
): string {
  const conditions = words.map((word, index) => {
    const previousWord = words[index - 1] ?? '';
    const patterns = buildPatterns(word, bind);
    if (isShortWord(word) && SPLIT_WORD_PATTERN.test(`${previousWord} ${word}`)) {
      patterns.push(...buildPatterns(previousWord + word, bind));
    }
    return `(${patterns.map(pattern => buildMatch(pattern)).join(' OR ')})`;
  });
  return joinConditions(conditions);
}
