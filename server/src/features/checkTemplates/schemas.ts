import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  storedIdSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';
import { checkItemSchema, itemsInputSchema } from './itemSchemas.js';

export { type CheckItem, checkItemSchema } from './itemSchemas.js';

const MAX_ASSET_COUNT = 1000;
const MAX_DUE_TIME_COUNT = 24;
const MAX_RECURRENCE_INTERVAL = 99;
const INTERVAL_MESSAGE = `Enter an interval from 1 to ${MAX_RECURRENCE_INTERVAL}.`;
const DUE_TIME_MESSAGE = 'Enter a due time like 09:30.';

const recurrenceSchema = z
  .enum(['daily', 'weekly', 'monthly', 'quarterly', 'yearly', 'on_demand'])
  .meta({ id: 'Recurrence' });

export const checkTemplateSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    moduleKey: moduleKeySchema,
    version: z.int(),
    title: z.string(),
    items: z.array(checkItemSchema),
    assetIds: z.array(z.string()).describe('Empty for a check of the whole park.'),
    activeAssetCount: z.int().describe('How many of `assetIds` are in service.'),
    recurrence: recurrenceSchema,
    recurrenceInterval: z.int(),
    dueTimes: z.array(z.string()),
    startsOn: dateSchema,
    defaultAssigneeId: storedIdSchema.nullable(),
    runsDuringClosedPeriod: z.boolean(),
    active: z.boolean(),
    starterKey: z.string().nullable(),
    nextDueAt: timestampSchema.nullable().describe('Null while the template generates no tasks.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CheckTemplate' });

const dueTimeSchema = z
  .string(DUE_TIME_MESSAGE)
  .trim()
  .overwrite(time => time.replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, DUE_TIME_MESSAGE);

const settingsSchema = z.object({
  title: createRequiredTextSchema('title'),
  items: itemsInputSchema,
  recurrence: recurrenceSchema,
  recurrenceInterval: z
    .int(INTERVAL_MESSAGE)
    .min(1, INTERVAL_MESSAGE)
    .max(MAX_RECURRENCE_INTERVAL, INTERVAL_MESSAGE)
    .optional(),
  dueTimes: z
    .array(dueTimeSchema)
    .max(MAX_DUE_TIME_COUNT, `Choose up to ${MAX_DUE_TIME_COUNT} due times.`)
    .optional(),
  dueTime: dueTimeSchema.optional().describe('Shorthand for `dueTimes` with one entry.'),
  assetIds: z
    .array(idSchema)
    .max(MAX_ASSET_COUNT, `Choose up to ${MAX_ASSET_COUNT.toLocaleString('en-GB')} assets.`)
    .optional(),
  assetId: idSchema.nullish().describe('Shorthand for `assetIds` with at most one entry.'),
  startsOn: dateSchema.optional(),
  defaultAssigneeId: idSchema.nullish(),
  runsDuringClosedPeriod: z.boolean().optional(),
  active: z.boolean().optional(),
});

export const createCheckTemplateBodySchema = settingsSchema.extend({
  parkId: idSchema,
  moduleKey: moduleKeySchema,
  starterKey: createRequiredTextSchema('starter key').nullish(),
});

export const updateCheckTemplateBodySchema = settingsSchema.partial();

export const listCheckTemplatesQuerySchema = createPageQuerySchema(
  createTextSchema('title'),
).extend({
  parkId: idSchema.optional(),
  moduleKey: moduleKeySchema.optional(),
});

export type Recurrence = z.input<typeof recurrenceSchema>;
export type CheckTemplate = z.input<typeof checkTemplateSchema>;
export type CreateCheckTemplateBody = z.output<typeof createCheckTemplateBodySchema>;
export type UpdateCheckTemplateBody = z.output<typeof updateCheckTemplateBodySchema>;
export type ListCheckTemplatesQuery = z.output<typeof listCheckTemplatesQuerySchema>;

/** The fields of a template that a manager can edit. */
export type TemplateSettings = Pick<
  CheckTemplate,
  keyof CheckTemplate & keyof UpdateCheckTemplateBody
>;
