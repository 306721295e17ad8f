// `toLocaleString` builds a new formatter on every call.
const COUNT_FORMAT = new Intl.NumberFormat('en-GB');

/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd' };

/** 1562 gives "1,562". */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** Joins the non-empty `parts` with a middle dot: "Indoor pool · Weekly". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Puts one space before each word and number: "Tŷ B-07" gives " ty b 7". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[łøđ]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/[\u0300-\u036f'‘’"“”]/g, '')
    .replace(/[\s–-]*(?:0*(\d+)|([a-z]+))/g, ' $1$2');
}

/**
 * True if `text` has each word of `searchText`, ignoring case, accents, apostrophes and spaces.
 * As on the server, a word of one or two characters matches only the start of a word or number.
 */
export function matchesSearch(text: string, searchText: string): boolean {
  const spacedText = normalizeSearchText(text);
  const unspacedText = spacedText.replace(/\s/g, '');
  return searchText.split(/[\s–-]+/).every(word => {
    const spacedWord = normalizeSearchText(word);
    const unspacedWord = spacedWord.replace(/\s/g, '');
    return unspacedWord.length <= 2
      ? spacedText.includes(spacedWord)
      : unspacedText.includes(unspacedWord);
  });
}

/** "Lena Górska" gives "LG". */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}
