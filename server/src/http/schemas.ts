import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 20;

const YEAR_RANGE_MESSAGE = 'Choose a date between 1950 and 2099.';
const isInYearRange = (isoText: string) => isoText >= '1950' && isoText < '2100';

/** Unicode's stream-safe format allows 30 in a row. Normalisation is quadratic in a longer run. */
const EXCESS_COMBINING_MARKS_PATTERN = /(?<!\p{M})\p{M}{31}/u;

export const idSchema = z.guid().toLowerCase();

/** An id in a response. It comes from the database, so matching its format would only cost time. */
export const storedIdSchema = z.string().meta({ format: 'uuid' });

export const idParamsSchema = z.object({ id: idSchema });

export const photoIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTO_COUNT, `Add up to ${MAX_PHOTO_COUNT} photos.`);

/** A calendar date, "YYYY-MM-DD", in a request or a response. */
export const dateSchema = z.iso.date().refine(isInYearRange, YEAR_RANGE_MESSAGE);

/** An instant in a response. JSON.stringify takes twice as long to format a Date itself. */
export const timestampSchema = z.date().transform(instant => instant.toISOString());

/** An ISO 8601 instant in a request, parsed to a Date. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isInYearRange, YEAR_RANGE_MESSAGE)
  .transform(isoText => new Date(isoText));

export const booleanQuerySchema = z.stringbool().meta({ type: 'boolean' });

/** False for NUL or an unpaired surrogate, which PostgreSQL cannot store, and for excess marks. */
function isValidText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed() && !EXCESS_COMBINING_MARKS_PATTERN.test(text);
}

/** Trimmed text that may be empty. `label` is the user's word for the field, such as "title". */
export function createTextSchema(label: string, maxLength = MAX_NAME_LENGTH) {
  return z
    .string(`Enter the ${label}.`)
    .trim()
    .overwrite(text => (isValidText(text) ? text.normalize() : text))
    .max(maxLength, `Keep the ${label} to ${maxLength.toLocaleString('en-GB')} characters.`)
    .refine(isValidText, `The ${label} contains a character that can’t be saved.`);
}

export function createRequiredTextSchema(label: string, maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(label, maxLength).min(1, `Enter the ${label}.`);
}

/** A search query, parsed to its words, or to undefined if it has none. */
export const searchWordsSchema = createTextSchema('search')
  .transform(text => text.match(/[^\s–-]+/g) ?? undefined)
  .optional();
