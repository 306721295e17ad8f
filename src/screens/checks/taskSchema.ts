import { z } from 'zod';
import { t } from '../../i18n';
import { MODULE_KEYS } from '../../utils/modules';
import { createRequiredTextSchema } from '../../utils/validation';

export const taskSchema = z.object({
  parkId: z.string(t('common.validation.park')),
  title: createRequiredTextSchema(t('tasks.edit.titleMissing')),
  moduleKey: z.enum(MODULE_KEYS),
  dueAt: z.string(),
  assetId: z.string().nullable(),
  assigneeId: z.string().nullable(),
});
