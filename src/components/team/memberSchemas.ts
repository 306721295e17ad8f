import { z } from 'zod';
import { t } from '../../i18n';
import { createTextSchema, emailSchema } from '../../utils/validation';
import { ROLES } from './roles';

export const memberAccessSchema = z
  .object({ role: z.enum(ROLES), parkIds: z.array(z.string()) })
  .refine(({ role, parkIds }) => role === 'admin' || parkIds.length > 0, {
    path: ['parkIds'],
    error: t('team.fields.parksRequired'),
  });

export const invitationSchema = memberAccessSchema.safeExtend({
  email: emailSchema,
  displayName: createTextSchema(),
});
