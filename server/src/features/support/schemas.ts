import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  storedIdSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';

const ticketStatusSchema = z.enum(['open', 'closed']);

export const messageTextSchema = createRequiredTextSchema('message', MAX_LONG_TEXT_LENGTH);

const deviceSchema = z
  .object({
    model: createTextSchema('device model'),
    operatingSystem: createTextSchema('operating system'),
    appVersion: createTextSchema('app version'),
    buildNumber: createTextSchema('build number'),
  })
  .meta({ id: 'SupportDevice' });

const messageSchema = z
  .object({
    id: storedIdSchema,
    author: z.enum(['user', 'support']),
    body: z.string(),
    at: z.iso.datetime(),
  })
  .meta({ id: 'SupportMessage' });

export const ticketSchema = z
  .object({
    id: storedIdSchema,
    ticketNumber: z.int(),
    orgId: storedIdSchema.nullable(),
    userId: storedIdSchema,
    subject: z.string(),
    status: ticketStatusSchema,
    messages: z.array(messageSchema).describe('Oldest first.'),
    device: deviceSchema.or(z.null()),
    hasUnreadReply: z.boolean(),
    createdAt: timestampSchema,
    lastMessageAt: timestampSchema,
  })
  .meta({ id: 'SupportTicket' });

export const createTicketBodySchema = z.object({
  subject: createRequiredTextSchema('subject'),
  message: messageTextSchema,
  device: deviceSchema.optional(),
  clientId: idSchema.optional(),
});

export const updateTicketBodySchema = z.object({ status: ticketStatusSchema });

export const createMessageBodySchema = z.object({
  body: messageTextSchema,
  clientId: idSchema.optional(),
});

export const listTicketsQuerySchema = createPageQuerySchema(timestampInputSchema);

export const linkParamsSchema = z.object({ token: z.string() });

export const replyFormSchema = z.object({
  // Validated by the handler, so that a refusal is a page that still holds the text.
  body: z.string().default(''),
  action: z.enum(['reply', 'close']).default('reply'),
  formId: idSchema.optional(),
});

export type SupportTicket = z.input<typeof ticketSchema>;
export type SupportMessage = z.input<typeof messageSchema>;
export type CreateTicketBody = z.output<typeof createTicketBodySchema>;
export type CreateMessageBody = z.output<typeof createMessageBodySchema>;
export type ListTicketsQuery = z.output<typeof listTicketsQuerySchema>;
export type ReplyForm = z.output<typeof replyFormSchema>;
