export const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

// `toLocaleString` builds a new formatter on every call.
const COUNT_FORMAT = new Intl.NumberFormat('en-GB');

/** 1562 gives "1,562". */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** Joins the non-empty `parts` with a middle dot: "Indoor pool · Weekly". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lets `email` wrap before its "@" instead of inside a word. Not for text that can be copied. */
export function formatWrappableEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

/** "Lena Górska" gives "LG". */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
