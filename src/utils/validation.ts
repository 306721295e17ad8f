import { z } from 'zod';
import { t } from '../i18n';
import { getAmbiguousReadings } from './numbers';

// The server's limits.
export const MAX_NAME_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 20;

export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return z.string().trim().max(maxLength, t('common.validation.tooLong', { maxLength }));
}

export function createRequiredTextSchema(requiredMessage: string, maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength).min(1, requiredMessage);
}

/** Returns the message for `text` that `parseNumber` rejects. */
export function getNumberError(text: string): string {
  const readings = getAmbiguousReadings(text);
  return readings
    ? t('common.validation.ambiguousNumber', readings)
    : t('common.validation.number');
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(t('common.validation.email')));

/** Accepts any case and spacing; the server stores the standard form. */
const postcodeSchema = z
  .string()
  .refine(
    text => /^[A-Z]{1,2}\d[A-Z\d]?\d[A-Z]{2}$/i.test(text.replace(/\s/g, '')),
    t('common.validation.postcode'),
  );

export const parkSchema = z.object({
  name: createRequiredTextSchema(t('common.validation.parkName')),
  postcode: postcodeSchema,
});
