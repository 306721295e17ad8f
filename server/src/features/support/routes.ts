import type { Response } from 'express';
import { runInTransaction } from '../../db/transaction.js';
import { createPageSchema, toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { consumeRateLimit } from '../auth/rateLimits.js';
import type { RequesterContext } from './context.js';
import { supportPageRoutes } from './page/routes.js';
import { listTickets } from './queries.js';
import {
  createMessageBodySchema,
  createTicketBodySchema,
  listTicketsQuerySchema,
  type SupportTicket,
  ticketSchema,
  updateTicketBodySchema,
} from './schemas.js';
import { addFollowUp, changeTicketStatus, createTicket, getOwnTicket } from './service.js';

const MESSAGES_PER_USER_PER_HOUR = 60;

/** The rate limiter takes a connection of its own, so it runs before the transaction opens. */
async function handleMessageRequest(
  context: RequesterContext & { response: Response },
  saveMessage: (
    context: RequesterContext,
  ) => Promise<{ ticket: SupportTicket; isCreated: boolean }>,
) {
  const { dependencies, session, response } = context;
  await consumeRateLimit(dependencies, `support:${session.userId}`, MESSAGES_PER_USER_PER_HOUR);
  const { ticket, isCreated } = await runInTransaction(dependencies.pool, db =>
    saveMessage({ ...context, db }),
  );
  response.status(isCreated ? 201 : 200);
  return ticket;
}

export const supportRoutes = [
  defineRoute({
    method: 'get',
    path: '/support-tickets',
    operationId: 'listSupportTickets',
    summary: 'List your support requests, latest message first',
    tags: ['Support', 'Notifications'],
    access: 'user',
    query: listTicketsQuerySchema,
    response: createPageSchema(ticketSchema),
    async handler({ db, session, query }) {
      const tickets = await listTickets(db, session.userId, query);
      return toPage(tickets, query.limit, ticket => ticket.lastMessageAt);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/support-tickets',
    operationId: 'createSupportTicket',
    summary: 'Open a support request and e-mail it to support',
    tags: ['Support'],
    access: 'user',
    body: createTicketBodySchema,
    response: ticketSchema,
    statuses: [201, 200],
    isTransactional: false,
    handler: ({ body, ...requestContext }) =>
      handleMessageRequest(requestContext, context => createTicket(context, body)),
  }),

  defineRoute({
    method: 'get',
    path: '/support-tickets/:id',
    operationId: 'getSupportTicket',
    summary: 'Read one of your support requests',
    tags: ['Support', 'Notifications'],
    access: 'user',
    params: idParamsSchema,
    response: ticketSchema,
    handler: context => getOwnTicket(context, context.params.id),
  }),

  defineRoute({
    method: 'patch',
    path: '/support-tickets/:id',
    operationId: 'updateSupportTicket',
    summary: 'Close or reopen one of your support requests',
    tags: ['Support'],
    access: 'user',
    params: idParamsSchema,
    body: updateTicketBodySchema,
    response: ticketSchema,
    handler: context => changeTicketStatus(context, context.params.id, context.body.status),
  }),

  defineRoute({
    method: 'post',
    path: '/support-tickets/:id/messages',
    operationId: 'createSupportMessage',
    summary: 'Add a message to a support request, reopening it if it is closed',
    tags: ['Support'],
    access: 'user',
    params: idParamsSchema,
    body: createMessageBodySchema,
    response: ticketSchema,
    statuses: [201, 200],
    isTransactional: false,
    handler: ({ params, body, ...requestContext }) =>
      handleMessageRequest(requestContext, context => addFollowUp(context, params.id, body)),
  }),

  ...supportPageRoutes,
];
