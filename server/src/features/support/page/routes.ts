import express from 'express';
import { runInTransaction } from '../../../db/transaction.js';
import { defineRoute } from '../../../http/route.js';
import { deleteExpiredLink, findLinkedTicket, getLinkUrl } from '../links.js';
import { enqueueMailToSupport } from '../mail.js';
import { getRequester } from '../queries.js';
import {
  linkParamsSchema,
  messageTextSchema,
  type ReplyForm,
  replyFormSchema,
} from '../schemas.js';
import { answerTicket } from '../service.js';
import { sendPage } from './layout.js';
import { buildExpiredLinkPage, RENEWAL_PAGE } from './linkPages.js';
import { buildThreadPage } from './threadPage.js';

const FORM_FORMAT = {
  mediaType: 'application/x-www-form-urlencoded',
  parser: express.urlencoded({ limit: '1mb' }),
};

/** A ticket can be closed without a message. Browsers submit each line break as CRLF. */
function parseReplyText({ action, body }: ReplyForm): { text: string; errorMessage?: string } {
  if (action === 'close' && body.trim() === '') {
    return { text: '' };
  }
  const { data, error } = messageTextSchema.safeParse(body.replaceAll('\r\n', '\n'));
  return { text: data ?? body, errorMessage: error?.issues[0]?.message };
}

// These handlers write their own responses, so each commits its own transaction first.
export const supportPageRoutes = [
  defineRoute({
    method: 'get',
    path: '/support/:token',
    operationId: 'getSupportPage',
    summary: 'Show support the request that an e-mailed link refers to',
    tags: ['Support'],
    access: 'public',
    params: linkParamsSchema,
    produces: ['text/html'],
    async handler({ db, now, params: { token }, response }) {
      const ticket = await findLinkedTicket(db, token, now);
      const page = ticket
        ? buildThreadPage(ticket, await getRequester(db, ticket.userId))
        : buildExpiredLinkPage(token);
      sendPage(response, page);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/support/:token',
    operationId: 'submitSupportReply',
    summary: 'Reply to or close a request as support, then redirect to its page',
    tags: ['Support'],
    access: 'public',
    params: linkParamsSchema,
    body: replyFormSchema,
    bodyFormat: FORM_FORMAT,
    produces: ['text/html'],
    statuses: [303],
    isTransactional: false,
    async handler({ now, dependencies, params: { token }, body: form, response }) {
      const { pool, config } = dependencies;
      const { text, errorMessage } = parseReplyText(form);
      const ticket = await findLinkedTicket(pool, token, now);
      if (!ticket) {
        sendPage(response, buildExpiredLinkPage(token, text));
      } else if (errorMessage) {
        const requester = await getRequester(pool, ticket.userId);
        sendPage(response, buildThreadPage(ticket, requester, { text, errorMessage }));
      } else {
        await runInTransaction(pool, db =>
          answerTicket({ db, now, dependencies }, ticket, { ...form, body: text }),
        );
        response.redirect(303, `${getLinkUrl(config, token)}#saved`);
      }
    },
  }),

  defineRoute({
    method: 'post',
    path: '/support/:token/renewal',
    operationId: 'renewSupportLink',
    summary: 'E-mail the support mailbox one replacement for an expired link',
    tags: ['Support'],
    access: 'public',
    params: linkParamsSchema,
    produces: ['text/html'],
    isTransactional: false,
    async handler({ now, dependencies, params: { token }, response }) {
      await runInTransaction(dependencies.pool, async db => {
        const ticket = await deleteExpiredLink(db, token, now);
        if (ticket) {
          await enqueueMailToSupport({ db, now, dependencies }, ticket);
        }
      });
      sendPage(response, RENEWAL_PAGE);
    },
  }),
];
