import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  storedIdSchema,
} from '../../http/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';

export const MAX_ASSET_BATCH_SIZE = 500;
const MAX_ASSET_NUMBER = 9999;
const MAX_NAME_PREFIX_LENGTH = 100;
const MAX_LOCATION_NOTE_LENGTH = 300;
const MAX_TEMPLATE_COUNT = 100;

const NUMBER_MESSAGE = `Enter a whole number from 1 to ${MAX_ASSET_NUMBER}.`;

export const assetSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    moduleKey: moduleKeySchema,
    name: z.string(),
    type: z.string(),
    locationNote: z.string(),
    photoId: storedIdSchema.nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'Asset' });

export const assetListQuerySchema = createPageQuerySchema(createTextSchema('name')).extend({
  parkId: idSchema.optional(),
  moduleKey: moduleKeySchema.optional(),
  active: booleanQuerySchema.optional(),
});

const editableFields = {
  name: createRequiredTextSchema('name'),
  type: createRequiredTextSchema('type'),
  locationNote: createTextSchema('location note', MAX_LOCATION_NOTE_LENGTH),
  photoId: idSchema.nullable(),
  active: z.boolean(),
  templateIds: z
    .array(idSchema)
    .max(MAX_TEMPLATE_COUNT, `Choose up to ${MAX_TEMPLATE_COUNT} checks.`)
    .describe('The check templates of its module that should list the asset in `assetIds`.'),
};

export const updateAssetBodySchema = z.object(editableFields).partial();

export const createAssetBodySchema = z
  .object({ parkId: idSchema, moduleKey: moduleKeySchema, ...editableFields })
  .partial({ locationNote: true, photoId: true, active: true, templateIds: true });

const assetNumberSchema = z
  .int(NUMBER_MESSAGE)
  .min(1, NUMBER_MESSAGE)
  .max(MAX_ASSET_NUMBER, NUMBER_MESSAGE);

export const assetBatchBodySchema = createAssetBodySchema
  .pick({ parkId: true, moduleKey: true, type: true, locationNote: true, templateIds: true })
  .extend({
    namePrefix: createRequiredTextSchema('name', MAX_NAME_PREFIX_LENGTH),
    firstNumber: assetNumberSchema,
    lastNumber: assetNumberSchema,
  })
  .refine(batch => batch.lastNumber >= batch.firstNumber, {
    path: ['lastNumber'],
    error: 'The last number can’t be lower than the first.',
  })
  .refine(batch => batch.lastNumber - batch.firstNumber < MAX_ASSET_BATCH_SIZE, {
    path: ['lastNumber'],
    error: `Add up to ${MAX_ASSET_BATCH_SIZE} at a time.`,
  });

export const assetBatchSchema = z.object({
  items: z.array(assetSchema).meta({ description: 'Every asset in the range, new or existing.' }),
  createdCount: z.int(),
});

export type Asset = z.output<typeof assetSchema>;
export type AssetListQuery = z.output<typeof assetListQuerySchema>;
export type CreateAssetBody = z.output<typeof createAssetBodySchema>;
export type UpdateAssetBody = z.output<typeof updateAssetBodySchema>;
export type AssetBatchBody = z.output<typeof assetBatchBodySchema>;
export type AssetBatch = z.output<typeof assetBatchSchema>;
