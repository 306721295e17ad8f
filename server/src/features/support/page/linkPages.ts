import escapeHtml from 'escape-html';
import { LINK_LIFETIME_DAYS } from '../links.js';
import type { HtmlPage } from './layout.js';

export const RENEWAL_PAGE: HtmlPage = {
  status: 200,
  title: 'Check the support mailbox',
  contentHtml: `<div class="card">
<h1>Check the support mailbox</h1>
<p class="muted">If we recognise the expired link, a new one has been sent there.</p>
</div>`,
};

/** The page for an expired or unknown `token`. `unsentText` is a reply that was not saved. */
export function buildExpiredLinkPage(token: string, unsentText = ''): HtmlPage {
  const unsentReply = `<label for="reply">Your reply wasn’t sent. Copy it before you go on.</label>
<textarea id="reply" rows="6" readonly>${escapeHtml(unsentText)}</textarea>`;
  return {
    status: 404,
    title: 'This link has expired',
    contentHtml: `<form class="card" method="post" action="${escapeHtml(encodeURIComponent(token))}/renewal">
<h1>This link has expired</h1>
<p class="muted">Links work for ${LINK_LIFETIME_DAYS} days. We can send a new one to the support mailbox.</p>
${unsentText ? unsentReply : ''}
<button>E-mail a new link</button>
</form>`,
  };
}
