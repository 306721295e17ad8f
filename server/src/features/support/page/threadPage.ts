import { randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import { formatParkTime } from '../../../utils/time.js';
import { getRequesterName, listTicketDetails, SUPPORT_NAME } from '../descriptions.js';
import type { Requester } from '../queries.js';
import type { SupportMessage, SupportTicket } from '../schemas.js';
import type { HtmlPage } from './layout.js';

interface RefusedReply {
  text: string;
  errorMessage: string;
}

function renderMessage({ author, body, at }: SupportMessage, requester: Requester): string {
  const authorName = author === 'user' ? getRequesterName(requester) : SUPPORT_NAME;
  const time = formatParkTime(new Date(at), 'd MMM yyyy, HH:mm');
  return `<li class="${author}">
<p>${escapeHtml(body)}</p>
<small>${escapeHtml(authorName)} · ${time}</small>
</li>`;
}

function renderReplyForm(isOpen: boolean, refusedReply?: RefusedReply): string {
  const hint = isOpen
    ? 'Closing also sends anything you’ve written above.'
    : 'This request is closed. A reply reopens it.';
  // The action's fragment replaces "#saved", which would otherwise stay on a refusal.
  return `<form class="card" method="post" action="#reply">
<label for="reply">Your reply</label>
<textarea id="reply" name="body" rows="6">${escapeHtml(refusedReply?.text ?? '')}</textarea>
${refusedReply ? `<p class="error" role="alert">${escapeHtml(refusedReply.errorMessage)}</p>` : ''}
<input type="hidden" name="formId" value="${randomUUID()}">
<div class="actions">
<button name="action" value="reply">Send reply</button>
${isOpen ? '<button class="secondary" name="action" value="close">Close request</button>' : ''}
</div>
<small>${hint}</small>
</form>`;
}

export function buildThreadPage(
  ticket: SupportTicket,
  requester: Requester,
  refusedReply?: RefusedReply,
): HtmlPage {
  const title = `Support request ${ticket.ticketNumber}`;
  const isOpen = ticket.status === 'open';
  const details = listTicketDetails(ticket, requester).map(
    ([label, value]) => `<dt>${label}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  const outcome = requester.email
    ? `${getRequesterName(requester)} has been notified.`
    : 'The account has been deleted, so nobody was notified.';
  return {
    status: refusedReply ? 422 : 200,
    title,
    contentHtml: `<div class="title">
<div><h1>${escapeHtml(ticket.subject)}</h1><p class="muted">${title}</p></div>
<span class="badge ${ticket.status}">${isOpen ? 'Open' : 'Closed'}</span>
</div>
<dl class="card">${details.join('')}</dl>
<ol>${ticket.messages.map(message => renderMessage(message, requester)).join('')}</ol>
<p id="saved" role="status">Saved. ${escapeHtml(outcome)}</p>
${renderReplyForm(isOpen, refusedReply)}`,
  };
}
