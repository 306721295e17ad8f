import { enqueueMail } from '../../mail/queue.js';
import type { SupportContext } from './context.js';
import { getRequesterName, listTicketDetails, SUPPORT_NAME } from './descriptions.js';
import { createLink, getLinkUrl, LINK_LIFETIME_DAYS } from './links.js';
import { getRequester } from './queries.js';
import type { SupportTicket } from './schemas.js';

/** Constant for a ticket, so that mail clients group its e-mails. */
function getMailSubject({ ticketNumber, subject }: SupportTicket): string {
  return `Support request ${ticketNumber}: ${subject}`;
}

/** Sends the user's latest message to the support mailbox, with a new link to the ticket. */
export async function enqueueMailToSupport(
  { db, now, dependencies: { config } }: SupportContext,
  ticket: SupportTicket,
) {
  const requester = await getRequester(db, ticket.userId);
  const message = ticket.messages.findLast(({ author }) => author === 'user');
  const token = await createLink(db, ticket.id, now);
  await enqueueMail(db, {
    to: config.SUPPORT_EMAIL,
    subject: getMailSubject(ticket),
    heading: ticket.subject,
    blocks: [
      { kind: 'paragraph', text: `${getRequesterName(requester)} wrote:` },
      { kind: 'quote', text: message?.body ?? '' },
      { kind: 'button', text: 'Read and reply', url: getLinkUrl(config, token) },
      {
        kind: 'list',
        title: 'About the sender',
        items: listTicketDetails(ticket, requester).map(detail => detail.join(': ')),
      },
      {
        kind: 'note',
        text: `Anyone with this link can read and answer the request for ${LINK_LIFETIME_DAYS} days, so don’t forward it. Replies to this e-mail don’t reach the sender.`,
      },
    ],
  });
}

export async function enqueueReplyMail(
  { db }: SupportContext,
  ticket: SupportTicket,
  email: string,
  replyText: string,
) {
  await enqueueMail(db, {
    to: email,
    subject: `Re: ${getMailSubject(ticket)}`,
    heading: ticket.subject,
    blocks: [
      { kind: 'paragraph', text: `${SUPPORT_NAME} replied:` },
      { kind: 'quote', text: replyText },
      { kind: 'paragraph', text: 'To answer, open Support in the Pitchwarden app.' },
      {
        kind: 'note',
        text: 'Replies to this e-mail aren’t read. Support is available 24/7. In an emergency, call 999.',
      },
    ],
  });
}
