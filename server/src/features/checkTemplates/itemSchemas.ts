import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../../http/schemas.js';

export const MAX_ITEM_COUNT = 100;
const MAX_ITEM_ID_LENGTH = 64;
const MAX_LABEL_LENGTH = 200;
const MAX_UNIT_LENGTH = 20;
const MAX_GUIDANCE_LENGTH = 500;
const MAX_LIMIT_MAGNITUDE = 1_000_000_000;

const itemKindSchema = z.enum(['bool', 'number', 'text', 'photo']).meta({ id: 'CheckItemKind' });

export const checkItemSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    kind: itemKindSchema,
    min: z.number().optional(),
    max: z.number().optional(),
    unit: z.string().optional(),
    guidance: z.string().optional(),
    allowNotApplicable: z.boolean().optional(),
    expectedValue: z
      .boolean()
      .optional()
      .describe('The passing answer of a `bool` item. Defaults to true.'),
  })
  .meta({ id: 'CheckItem' });

export type CheckItem = z.output<typeof checkItemSchema>;

const limitSchema = z.number().min(-MAX_LIMIT_MAGNITUDE).max(MAX_LIMIT_MAGNITUDE).nullish();

/** Outputs an item with an id and only the fields that apply to its kind. */
const itemInputSchema = z
  .object({
    id: createRequiredTextSchema('item id', MAX_ITEM_ID_LENGTH).optional(),
    label: createRequiredTextSchema('item label', MAX_LABEL_LENGTH),
    kind: itemKindSchema,
    min: limitSchema,
    max: limitSchema,
    unit: createTextSchema('unit', MAX_UNIT_LENGTH).nullish(),
    guidance: createTextSchema('guidance', MAX_GUIDANCE_LENGTH).nullish(),
    allowNotApplicable: z.boolean().optional(),
    expectedValue: z.boolean().optional(),
  })
  .refine(item => (item.min ?? -Infinity) <= (item.max ?? Infinity), {
    path: ['max'],
    message: 'The maximum can’t be below the minimum.',
  })
  .transform((item): CheckItem => ({
    id: item.id ?? randomUUID(),
    label: item.label,
    kind: item.kind,
    ...(item.kind === 'bool' && { expectedValue: item.expectedValue ?? true }),
    ...(item.kind === 'number' && {
      ...(typeof item.min === 'number' && { min: item.min }),
      ...(typeof item.max === 'number' && { max: item.max }),
      ...(item.unit && { unit: item.unit }),
    }),
    ...(item.guidance && { guidance: item.guidance }),
    allowNotApplicable: item.allowNotApplicable ?? false,
  }));

export const itemsInputSchema = z
  .array(itemInputSchema, 'Add at least one checklist item.')
  .min(1, 'Add at least one checklist item.')
  .max(MAX_ITEM_COUNT, `Keep the checklist to ${MAX_ITEM_COUNT} items.`)
  .refine(
    items => new Set(items.map(item => item.id)).size === items.length,
    'The same item appears twice in this checklist.',
  );
