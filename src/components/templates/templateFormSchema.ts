import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { CheckItem } from '../../api/generatedApi';
import { t } from '../../i18n';
import { parseNumber } from '../../utils/numbers';
import { createRequiredTextSchema, createTextSchema, getNumberError } from '../../utils/validation';

// The server's limits.
export const MAX_ITEM_COUNT = 100;
export const MAX_DUE_TIME_COUNT = 24;
const MAX_LABEL_LENGTH = 200;
export const MAX_UNIT_LENGTH = 20;
const MAX_GUIDANCE_LENGTH = 500;
const MAX_RECURRENCE_INTERVAL = 99;

export const ITEM_KINDS = ['bool', 'number', 'text', 'photo'] as const;
export const RECURRENCES = [
  'daily',
  'weekly',
  'monthly',
  'quarterly',
  'yearly',
  'on_demand',
] as const;

/** Returns undefined unless `text` is a whole number from 1 to MAX_RECURRENCE_INTERVAL. */
export function parseInterval(text: string): number | undefined {
  return z.int().min(1).max(MAX_RECURRENCE_INTERVAL).safeParse(parseNumber(text)).data;
}

const itemFieldsSchema = z.object({
  // Not named `id`, which useFieldArray reserves for its own keys.
  itemId: z.string(),
  label: createRequiredTextSchema(t('templates.validation.itemLabel'), MAX_LABEL_LENGTH),
  kind: z.enum(ITEM_KINDS),
  min: z.string().trim(),
  max: z.string().trim(),
  unit: createTextSchema(MAX_UNIT_LENGTH),
  guidance: createTextSchema(MAX_GUIDANCE_LENGTH),
  allowNotApplicable: z.boolean(),
  expectedValue: z.boolean(),
});

export type ItemValues = z.input<typeof itemFieldsSchema>;

export function toCheckItem(values: ItemValues): CheckItem {
  const { itemId, min, max, unit, expectedValue, ...commonFields } = values;
  return {
    id: itemId,
    ...commonFields,
    ...(values.kind === 'bool' && { expectedValue }),
    ...(values.kind === 'number' && { min: parseNumber(min), max: parseNumber(max), unit }),
  };
}

function validateLimits(values: ItemValues, context: z.RefinementCtx): void {
  if (values.kind !== 'number') {
    return;
  }
  const item = toCheckItem(values);
  for (const name of ['min', 'max'] as const) {
    if (values[name] !== '' && item[name] === undefined) {
      context.addIssue({ code: 'custom', path: [name], message: getNumberError(values[name]) });
    }
  }
  if ((item.min ?? -Infinity) > (item.max ?? Infinity)) {
    context.addIssue({
      code: 'custom',
      path: ['max'],
      message: t('templates.validation.limitOrder'),
    });
  }
}

export const templateFormSchema = z
  .object({
    title: createRequiredTextSchema(t('templates.validation.title')),
    items: z.array(itemFieldsSchema.superRefine(validateLimits)),
    recurrence: z.enum(RECURRENCES),
    recurrenceInterval: z.string(),
    dueTime: z.string(),
    otherDueTimes: z.array(z.string()),
    assetIds: z.array(z.string()),
    startsOn: z.string(),
    defaultAssigneeId: z.string().nullable(),
    runsDuringClosedPeriod: z.boolean(),
  })
  .refine(values => values.recurrence === 'on_demand' || parseInterval(values.recurrenceInterval), {
    path: ['recurrenceInterval'],
    message: t('templates.validation.interval', { max: MAX_RECURRENCE_INTERVAL }),
  })
  .transform(({ dueTime, otherDueTimes, ...values }) => ({
    ...values,
    items: values.items.map(toCheckItem),
    recurrenceInterval: parseInterval(values.recurrenceInterval) ?? 1,
    dueTimes: values.recurrence === 'on_demand' ? [] : [dueTime, ...otherDueTimes],
  }));

export type TemplateValues = z.input<typeof templateFormSchema>;
type TemplateSettings = z.output<typeof templateFormSchema>;
export type TemplateControl = Control<TemplateValues, unknown, TemplateSettings>;
