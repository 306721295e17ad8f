export const NO_BREAK_SPACE = '\u00A0';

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

/** "Lena Górska" gives "LG". */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}
