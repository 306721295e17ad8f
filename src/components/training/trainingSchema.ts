import { z } from 'zod';
import { t } from '../../i18n';
import { createRequiredTextSchema } from '../../utils/validation';
import { optionalFileSchema } from '../documents/documentSchemas';

export type TrainingValues = z.output<ReturnType<typeof createTrainingSchema>>;

export function createTrainingSchema(today: string, needsExpiry: boolean) {
  return z
    .object({
      memberIds: z.array(z.string()).min(1, t('training.form.peopleRequired')),
      course: createRequiredTextSchema(t('training.form.courseRequired')),
      completedOn: z.string().refine(date => date <= today, t('training.form.completedInFuture')),
      expiresOn: z
        .string()
        .nullable()
        .refine(date => date !== null || !needsExpiry, t('documents.form.expiryRequired')),
      file: optionalFileSchema,
    })
    .refine(({ completedOn, expiresOn }) => expiresOn === null || expiresOn >= completedOn, {
      path: ['expiresOn'],
      error: t('training.form.expiryTooEarly'),
    })
    .refine(({ memberIds, file }) => !file || memberIds.length <= 1, {
      path: ['file'],
      error: t('training.form.certificateForOne'),
    });
}
