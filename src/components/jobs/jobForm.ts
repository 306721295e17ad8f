import { z } from 'zod';
import { t } from '../../i18n';
import { MODULE_KEYS } from '../../utils/modules';
import {
  createRequiredTextSchema,
  createTextSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from '../../utils/validation';

const PRIORITIES = ['low', 'normal', 'urgent'] as const;

export const PRIORITY_OPTIONS = PRIORITIES.map(priority => ({
  value: priority,
  label: t(`jobs.priorities.${priority}`),
  tone: priority === 'urgent' ? ('danger' as const) : undefined,
}));

export const jobSchema = z.object({
  parkId: z.string().min(1, t('jobs.validation.park')),
  title: createRequiredTextSchema(t('jobs.validation.title')),
  description: createTextSchema(MAX_LONG_TEXT_LENGTH),
  priority: z.enum(PRIORITIES),
  photoIds: z.array(z.string()),
  moduleKey: z.enum(MODULE_KEYS),
  assetId: z.string().nullable(),
  assigneeId: z.string().nullable(),
  dueAt: z.string().nullable(),
  sourceIncidentId: z.string().nullable(),
  sourceRecordId: z.string().nullable(),
  sourceRecordClientId: z.string().optional(),
});

export type JobValues = z.output<typeof jobSchema>;
export type JobPrefill = Pick<JobValues, 'parkId'> & Partial<JobValues>;

/** Never leaves half of a surrogate pair, which the server refuses. */
function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
    : text;
}

export function createJobValues(prefill: JobPrefill): JobValues {
  return {
    ...prefill,
    title: truncateText(prefill.title ?? '', MAX_NAME_LENGTH),
    description: truncateText(prefill.description ?? '', MAX_LONG_TEXT_LENGTH),
    priority: prefill.priority ?? 'normal',
    photoIds: prefill.photoIds ?? [],
    moduleKey: prefill.moduleKey ?? 'maintenance',
    assetId: prefill.assetId ?? null,
    assigneeId: prefill.assigneeId ?? null,
    dueAt: prefill.dueAt ?? null,
    sourceIncidentId: prefill.sourceIncidentId ?? null,
    sourceRecordId: prefill.sourceRecordId ?? null,
  };
}
