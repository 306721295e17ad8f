import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  photoIdsSchema,
  storedIdSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { checkItemSchema, MAX_ITEM_COUNT } from '../checkTemplates/itemSchemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';

const MAX_READING_MAGNITUDE = 1e9;
const MAX_PERIOD_DAYS = 366;

const answerSchema = z
  .object({
    itemId: z.string(),
    /** Null if not applicable. For a photo item, the first of `photoIds`. */
    value: z.union([z.string(), z.number(), z.boolean(), z.null()]),
    failed: z.boolean(),
    notApplicable: z.boolean().optional(),
    actionNote: z.string().optional(),
    photoIds: z.array(storedIdSchema).optional(),
  })
  .meta({ id: 'CheckAnswer' });

const answerInputSchema = z
  .object({
    itemId: createRequiredTextSchema('item'),
    value: z
      .union([
        createTextSchema('answer', MAX_LONG_TEXT_LENGTH),
        z.number().min(-MAX_READING_MAGNITUDE).max(MAX_READING_MAGNITUDE),
        z.boolean(),
        z.null(),
      ])
      .optional(),
    notApplicable: z.boolean().optional(),
    actionNote: createTextSchema('action taken', MAX_LONG_TEXT_LENGTH).optional(),
    photoIds: photoIdsSchema.optional(),
  })
  .meta({ id: 'CheckAnswerInput' });

export const checkRecordSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    moduleKey: moduleKeySchema,
    /** Null for an on-demand or extra record, as is `dueAt`. */
    taskId: storedIdSchema.nullable(),
    dueAt: timestampSchema.nullable(),
    isExtra: z.boolean(),
    templateId: storedIdSchema.nullable(),
    templateVersion: z.int().nullable(),
    assetId: storedIdSchema.nullable(),
    assetName: z.string().nullable(),
    title: z.string(),
    answers: z.array(answerSchema),
    note: z.string(),
    /** Every photo of the record, including those of its answers. */
    photoIds: z.array(storedIdSchema),
    failedCount: z.int(),
    hasJob: z.boolean(),
    completedBy: storedIdSchema,
    completedByName: z.string(),
    completedAt: timestampSchema,
    receivedAt: timestampSchema,
    clientId: storedIdSchema,
  })
  .meta({ id: 'CheckRecord' });

export const checkRecordDetailSchema = checkRecordSchema
  .extend({ items: z.array(checkItemSchema) })
  .meta({ id: 'CheckRecordDetail' });

export const createCheckRecordBodySchema = z.object({
  clientId: idSchema,
  taskId: idSchema.optional(),
  /** With `assetId`, identifies an on-demand check. Both are ignored if `taskId` is given. */
  templateId: idSchema.optional(),
  assetId: idSchema.optional(),
  /** The version answered. Defaults to the task's, or to the template's latest. */
  templateVersion: z.int32().positive().optional(),
  /** Saves the answers without completing `taskId`. */
  isExtra: z.boolean().optional(),
  answers: z.array(answerInputSchema).max(MAX_ITEM_COUNT).default([]),
  note: createTextSchema('note', MAX_LONG_TEXT_LENGTH).default(''),
  photoIds: photoIdsSchema.default([]),
  completedAt: timestampInputSchema.optional(),
});

/** The number of park days to cover, ending today. */
const dayCountSchema = z.coerce.number().int().min(1).max(MAX_PERIOD_DAYS);

export const listCheckRecordsQuerySchema = createPageQuerySchema(timestampInputSchema).extend({
  parkId: idSchema.optional(),
  moduleKey: moduleKeySchema.optional(),
  assetId: idSchema.optional(),
  isFailedOnly: booleanQuerySchema.optional(),
  dayCount: dayCountSchema.optional(),
});

export const listReadingsQuerySchema = z.object({
  parkId: idSchema,
  moduleKey: moduleKeySchema.optional(),
  /** If omitted, the readings are those of the checks that cover no asset. */
  assetId: idSchema.optional(),
  dayCount: dayCountSchema.optional(),
});

export const readingSeriesSchema = z
  .object({
    id: z.string(),
    checkTitle: z.string(),
    /** The item as of the latest reading. */
    item: checkItemSchema,
    /** Oldest first. `failed` is judged by the limits of that day. */
    readings: z.array(
      z.object({ completedAt: timestampSchema, value: z.number(), failed: z.boolean() }),
    ),
  })
  .meta({ id: 'ReadingSeries' });

export type CheckAnswer = z.input<typeof answerSchema>;
export type CheckAnswerInput = z.output<typeof answerInputSchema>;
export type CheckRecord = z.input<typeof checkRecordSchema>;
export type CreateCheckRecordBody = z.output<typeof createCheckRecordBodySchema>;
export type ListCheckRecordsQuery = z.output<typeof listCheckRecordsQuerySchema>;
export type ListReadingsQuery = z.output<typeof listReadingsQuerySchema>;
export type ReadingSeries = z.input<typeof readingSeriesSchema>;
