import { z } from 'zod';
import { t } from '../../i18n';
import { parseNumber } from '../../utils/numbers';
import { createRequiredTextSchema, createTextSchema } from '../../utils/validation';

// The server's limits.
const MAX_BATCH_SIZE = 500;
const MAX_ASSET_NUMBER = 9999;
const MAX_NAME_PREFIX_LENGTH = 100;
const MAX_LOCATION_NOTE_LENGTH = 300;

const NUMBER_MESSAGE = t('assets.batch.numberInvalid', { maxNumber: MAX_ASSET_NUMBER });

const sharedFields = {
  type: createRequiredTextSchema(t('assets.form.typeRequired')),
  locationNote: createTextSchema(MAX_LOCATION_NOTE_LENGTH),
  templateIds: z.array(z.string()).nullable(),
};

export const assetSchema = z.object({
  name: createRequiredTextSchema(t('assets.form.nameRequired')),
  ...sharedFields,
  photoIds: z.array(z.string()),
  active: z.boolean(),
});

const assetNumberSchema = z
  .string()
  .transform(parseNumber)
  .pipe(z.int(NUMBER_MESSAGE).min(1, NUMBER_MESSAGE).max(MAX_ASSET_NUMBER, NUMBER_MESSAGE));

export function getRangeSize(range: { firstNumber: number; lastNumber: number }): number {
  return range.lastNumber - range.firstNumber + 1;
}

/** The fields that decide the names of a batch. */
export const nameRangeSchema = z
  .object({
    namePrefix: createRequiredTextSchema(t('assets.form.nameRequired'), MAX_NAME_PREFIX_LENGTH),
    firstNumber: assetNumberSchema,
    lastNumber: assetNumberSchema,
  })
  .refine(range => getRangeSize(range) > 0, {
    path: ['lastNumber'],
    error: t('assets.batch.rangeReversed'),
  })
  .refine(range => getRangeSize(range) <= MAX_BATCH_SIZE, {
    path: ['lastNumber'],
    error: t('assets.batch.rangeTooLarge', { maxCount: MAX_BATCH_SIZE }),
  });

export const assetBatchSchema = nameRangeSchema.safeExtend(sharedFields);
