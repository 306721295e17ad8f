import { z } from 'zod';
import { t } from '../../i18n';
import { createTextSchema } from '../../utils/validation';

export const closedPeriodSchema = z
  .object({
    startsOn: z.string().min(1, t('closedPeriods.validation.startsOn')),
    endsOn: z.string().min(1, t('closedPeriods.validation.endsOn')),
    note: createTextSchema(),
  })
  .refine(period => period.endsOn >= period.startsOn, {
    path: ['endsOn'],
    message: t('closedPeriods.validation.order'),
  });
