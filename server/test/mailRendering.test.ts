import { expect, it } from 'vitest';
import type { MailMessage } from '../src/mail/message.js';
import { renderHtml, renderText } from '../src/mail/render.js';

function buildMessage(text): MailMessage {
  return {
    to: 'lena@example.com',
    subject: text,
    heading: text,
    blocks: [
      { kind: 'subheading', text },
      { kind: 'quote', text },
      { kind: 'list', title: text, items: [text] },
      { kind: 'button', text, url: 'https://pitchwarden.example/support' },
    ],
  };
}

it('escapes the text of every part in the HTML version', () => {
  const html = renderHtml(buildMessage('<b>pH</b>'));

  expect(html.match(/&lt;b&gt;pH/g)).toHaveLength(7);
  expect(html).not.toContain('<b>');
});

it('keeps line breaks in the HTML version', () => {
  expect(renderHtml(buildMessage('One\nTwo'))).toContain('One<br>Two');
});

it('writes out the address of a button in the text version', () => {
  expect(renderText(buildMessage('Reply'))).toContain('Reply: https://pitchwarden.example/support');
});
