/** The largest magnitude that the server accepts for a reading or a limit. */
const MAX_MAGNITUDE = 1e9;

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

function normalizeSign(text: string): string {
  return text.trim().replace(/^[-−–—]\s*/, '-');
}

/** Returns both readings of a comma that could group thousands or start decimals, as in "1,200". */
export function getAmbiguousReadings(text: string) {
  const signedText = normalizeSign(text);
  return AMBIGUOUS_COMMA_PATTERN.test(signedText)
    ? { whole: signedText.replace(',', ''), decimal: signedText.replace(',', '.') }
    : undefined;
}

/**
 * Parses a number as typed, or returns undefined if it is invalid or ambiguous. A comma separates
 * decimals ("7,9") or groups thousands ("1,200.5"). Any dash is a minus sign.
 */
export function parseNumber(text: string): number | undefined {
  const signedText = normalizeSign(text);
  const ungroupedText = THOUSANDS_PATTERN.test(signedText)
    ? signedText.replace(/,/g, '')
    : signedText;
  if (getAmbiguousReadings(text) || !DECIMAL_PATTERN.test(ungroupedText)) {
    return undefined;
  }
  // Adding zero turns -0 into 0.
  const value = Number(ungroupedText.replace(',', '.')) + 0;
  return Math.abs(value) <= MAX_MAGNITUDE ? value : undefined;
}

/** Adds or removes the leading minus sign, which the decimal keypad lacks. */
export function toggleSign(text: string): string {
  const unsignedText = text.trim().replace(/^[+\-−–—]\s*/, '');
  return /^\s*[-−–—]/.test(text) ? unsignedText : `-${unsignedText}`;
}

export function countDecimals(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}

/** Formats `value` with a true minus sign and at least `minDecimalCount` decimals. Never rounds. */
export function formatNumber(value: number, minDecimalCount = 0): string {
  const text = countDecimals(value) < minDecimalCount ? value.toFixed(minDecimalCount) : `${value}`;
  return text.replace(/^-/, '−');
}
