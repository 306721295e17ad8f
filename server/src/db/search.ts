import { joinConditions, type Bind } from './parameters.js';

const MAX_SHORT_WORD_LENGTH = 2;
const LETTER_AND_DIGIT_PATTERN = /\p{L}\d|\d\p{L}/u;
/** Matches two words that could be the halves of one, such as "hook up". */
const SPLIT_WORD_PATTERN = /\p{L} \p{L}|\d \d/u;

const isShortWord = (word: string) => word.length <= MAX_SHORT_WORD_LENGTH;

function buildWordFragments(word: string, bind: Bind): string[] {
  const text = `normalize_search_text(${bind(word)})`;
  const tokens = `split_search_tokens(${text})`;
  if (isShortWord(word)) {
    return [tokens];
  }
  // By its tokens, "tub17" also matches "tub 17".
  return LETTER_AND_DIGIT_PATTERN.test(word) ? [text, tokens] : [text];
}

/**
 * Returns, for each of `words`, SQL expressions for the fragments of stored text that match it.
 * A long word matches anywhere. A short one matches the start of a word or number, or joined to
 * the word before it.
 */
export function buildFragments(words: string[], bind: Bind): string[][] {
  return words.map((word, index) => {
    const previousWord = words[index - 1] ?? '';
    const fragments = buildWordFragments(word, bind);
    if (isShortWord(word) && SPLIT_WORD_PATTERN.test(`${previousWord} ${word}`)) {
      fragments.push(...buildWordFragments(previousWord + word, bind));
    }
    return fragments;
  });
}

/** Returns the condition that `buildMatch` holds for a fragment of every word. */
export function joinFragments(
  fragmentsByWord: string[][],
  buildMatch: (fragment: string) => string,
): string {
  return joinConditions(
    fragmentsByWord.map(fragments => `(${fragments.map(buildMatch).join(' OR ')})`),
  );
}

/**
 * Returns an SQL condition that holds if every one of `words` matches, for a list that is small
 * enough to read whole. The planner can estimate a LIKE from the column's statistics.
 *
 * @param buildMatch Returns the condition for one word, given an expression for a LIKE pattern.
 */
export function buildSearchCondition(
  words: string[] = [],
  bind: Bind,
  buildMatch = (pattern: string) => `search_text LIKE ${pattern}`,
): string {
  return joinFragments(buildFragments(words, bind), fragment =>
    buildMatch(`to_like_pattern(${fragment})`),
  );
}
