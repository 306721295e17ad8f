import { z } from 'zod';
import { t } from '../../i18n';
import { createRequiredTextSchema, MAX_LONG_TEXT_LENGTH } from '../../utils/validation';

export const ticketSchema = z.object({
  subject: createRequiredTextSchema(t('support.form.subjectRequired')),
  message: createRequiredTextSchema(t('support.form.messageRequired'), MAX_LONG_TEXT_LENGTH),
});

export type TicketValues = z.output<typeof ticketSchema>;
