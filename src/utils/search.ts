const MAX_SHORT_WORD_LENGTH = 2;

/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd' };

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[łøđ]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/[\u0300-\u036f'‘’"“”]/g, '');
}

function removeSeparators(text: string): string {
  return text.replace(/[\s–-]/g, '');
}

function matchesWord(text: string, word: string): boolean {
  if (!removeSeparators(text).includes(word)) {
    return false;
  }
  if (word.length > MAX_SHORT_WORD_LENGTH && text.replace(/[–-]/g, '').includes(word)) {
    return true;
  }
  // A token is a run of letters, a number, its leading zeros, or any other character.
  const tokens = [...text.matchAll(/[a-z]+|0+|\d+|\S/g)];
  return tokens.some(({ index }) => removeSeparators(text.slice(index)).startsWith(word));
}

/**
 * True if `text` has each word of `searchText`, ignoring case, accents, apostrophes and spaces.
 * A short word matches only the start of a word or number, or joined to the word before it.
 */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  const words = normalizeText(searchText).match(/[^\s–-]+/g) ?? [];
  return words.every(
    (word, index) =>
      matchesWord(normalizedText, word) ||
      (index > 0 && matchesWord(normalizedText, words[index - 1] + word)),
  );
}
