import { z } from 'zod';
import { t } from '../../i18n';
import { createRequiredTextSchema, parkSchema } from '../../utils/validation';

export const organisationSchema = z.object({
  displayName: createRequiredTextSchema(t('auth.organisation.displayNameRequired')),
  name: createRequiredTextSchema(t('auth.organisation.nameRequired')),
  park: parkSchema,
});
