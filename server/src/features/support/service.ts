import { createHash, randomUUID } from 'node:crypto';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { insertNotifications } from '../notifications/queries.js';
import type { RequesterContext, SupportContext } from './context.js';
import { SUPPORT_NAME } from './descriptions.js';
import { enqueueMailToSupport, enqueueReplyMail } from './mail.js';
import {
  findTicket,
  getRequester,
  insertMessage,
  updateTicketStatus,
  upsertTicket,
} from './queries.js';
import type { CreateMessageBody, CreateTicketBody, ReplyForm, SupportTicket } from './schemas.js';

const MAX_MESSAGE_COUNT = 200;
const UUID_HEX_LENGTH = 32;

/** A ticket is visible to its own user only, whatever their role. */
export async function getOwnTicket({ db, session }: RequesterContext, ticketId: string) {
  const ticket = await findTicket(db, session.userId, ticketId);
  if (!ticket) {
    throw createNotFoundError('support request');
  }
  return ticket;
}

async function sendUserMessage(
  context: RequesterContext,
  ticketId: string,
  message: CreateMessageBody,
) {
  const { db, now } = context;
  const isCreated = await insertMessage(db, ticketId, { ...message, author: 'user' }, now);
  const ticket = await getOwnTicket(context, ticketId);
  if (isCreated) {
    await enqueueMailToSupport(context, ticket);
  }
  return { ticket, isCreated };
}

export async function createTicket(context: RequesterContext, body: CreateTicketBody) {
  const { db, session, now } = context;
  const clientId = body.clientId ?? randomUUID();
  const ticketId = await upsertTicket(db, session, { ...body, clientId }, now);
  return sendUserMessage(context, ticketId, { body: body.message, clientId });
}

export async function addFollowUp(
  context: RequesterContext,
  ticketId: string,
  message: CreateMessageBody,
) {
  const { messages } = await getOwnTicket(context, ticketId);
  if (messages.length >= MAX_MESSAGE_COUNT) {
    throw new ApiError('conflict', 'This conversation is full. Please start a new request.');
  }
  return sendUserMessage(context, ticketId, message);
}

export async function changeTicketStatus(
  context: RequesterContext,
  ticketId: string,
  status: SupportTicket['status'],
): Promise<SupportTicket> {
  const ticket = await getOwnTicket(context, ticketId);
  await updateTicketStatus(context.db, ticketId, status);
  return { ...ticket, status };
}

async function notifyRequester(context: SupportContext, ticket: SupportTicket, replyText: string) {
  const { db, now } = context;
  const { email } = await getRequester(db, ticket.userId);
  if (!email) {
    return;
  }
  await insertNotifications(
    db,
    [ticket.userId],
    {
      kind: 'support_reply',
      targetType: 'support_ticket',
      targetId: ticket.id,
      parkId: null,
      moduleKey: null,
      title: `${SUPPORT_NAME} ${replyText ? 'replied' : 'closed your request'}`,
      body: ticket.subject,
      deduplicationKey: `support_reply:${randomUUID()}`,
    },
    now,
  );
  if (replyText) {
    await enqueueReplyMail(context, ticket, email, replyText);
  }
}

/** Depends on `body`, because the back button restores a form that can then be given new text. */
function deriveClientId({ formId = randomUUID(), body }: ReplyForm): string {
  return createHash('sha256').update(`${formId}:${body}`).digest('hex').slice(0, UUID_HEX_LENGTH);
}

/** Saves support's reply, closes the ticket, or both. A repeated form changes nothing. */
export async function answerTicket(
  context: SupportContext,
  ticket: SupportTicket,
  form: ReplyForm,
): Promise<void> {
  const { db, now } = context;
  const { action, body } = form;
  const clientId = deriveClientId(form);
  const hasChange = body
    ? await insertMessage(db, ticket.id, { author: 'support', body, clientId }, now)
    : ticket.status === 'open';
  if (!hasChange) {
    return;
  }
  if (action === 'close') {
    await updateTicketStatus(db, ticket.id, 'closed');
  }
  await notifyRequester(context, ticket, body);
}
