import { z } from 'zod';
import { t } from '../../i18n';
import { createTextSchema, MAX_LONG_TEXT_LENGTH } from '../../utils/validation';
import { SEVERITY_OPTIONS, TYPE_OPTIONS } from './incidentOptions';

const MIN_DESCRIPTION_LENGTH = 10;

/**
 * `defaultOccurredAt` is never refused: if a clock correction has moved it into the future since
 * the form opened, it becomes the current time.
 */
export function createIncidentSchema(getNow: () => Date, defaultOccurredAt: string) {
  const isFuture = (instant: string) => new Date(instant) > getNow();
  return z.object({
    parkId: z.string().min(1, t('incidents.validation.park')),
    type: z.enum(
      TYPE_OPTIONS.map(option => option.value),
      t('incidents.validation.type'),
    ),
    occurredAt: z
      .string()
      .refine(
        instant => instant === defaultOccurredAt || !isFuture(instant),
        t('incidents.validation.future'),
      )
      .transform(instant => (isFuture(instant) ? getNow().toISOString() : instant)),
    location: createTextSchema(),
    description: createTextSchema(MAX_LONG_TEXT_LENGTH).min(
      MIN_DESCRIPTION_LENGTH,
      t('incidents.validation.description', { minLength: MIN_DESCRIPTION_LENGTH }),
    ),
    severity: z.enum(SEVERITY_OPTIONS.map(option => option.value)),
    riddor: z.boolean(),
    people: createTextSchema(MAX_LONG_TEXT_LENGTH),
    actions: createTextSchema(MAX_LONG_TEXT_LENGTH),
    photoIds: z.array(z.string()),
  });
}

export type IncidentValues = z.input<ReturnType<typeof createIncidentSchema>>;

export const BLANK_INCIDENT_VALUES = {
  location: '',
  description: '',
  severity: 'low',
  riddor: false,
  people: '',
  actions: '',
  photoIds: [],
} satisfies Partial<IncidentValues>;
