import escapeHtml from 'escape-html';
import type { MailBlock, MailMessage } from './message.js';

const FOOTER = 'Pitchwarden. Every check done. Every park covered.';

// Mail clients support only tables and inline styles reliably.
const STYLES = {
  body: 'margin:0;padding:16px;background:#F4F7FB',
  table:
    "max-width:560px;table-layout:fixed;word-wrap:break-word;color:#0F172A;font:16px/24px Figtree,-apple-system,'Segoe UI',Roboto,Arial,sans-serif",
  header:
    'padding:20px 24px;border-radius:16px 16px 0 0;border-bottom:4px solid #FCD34D;background:#1E3A8A;color:#FFFFFF;font-size:20px;font-weight:700',
  content: 'padding:24px 24px 8px;border-radius:0 0 16px 16px;background:#FFFFFF',
  footer: 'padding:16px;color:#55657C;font-size:13px;text-align:center',
  heading: 'margin:0 0 16px;font-size:22px;line-height:28px',
  subheading: 'margin:20px 0 12px;padding-top:20px;border-top:1px solid #E2E8F0;font-size:18px',
  paragraph: 'margin:0 0 16px',
  note: 'margin:24px 0 16px;color:#55657C;font-size:14px;line-height:20px',
  quote: 'margin:0 0 16px;padding:16px;border-radius:12px;background:#EEF2F7',
  code: 'margin:0 0 16px;padding:24px 0;border-radius:12px;background:#DBEAFE;color:#1E3A8A;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  listTitle: 'margin:0 0 4px;color:#55657C;font-size:14px;font-weight:700',
  list: 'margin:0 0 16px;padding-left:20px',
  listItem: 'margin-bottom:4px',
  button:
    'display:inline-block;padding:14px 24px;border-radius:12px;background:#2563EB;color:#FFFFFF;font-weight:600;text-decoration:none',
};

function renderTextBlock(block: MailBlock): string {
  switch (block.kind) {
    case 'list':
      return [block.title ?? [], block.items.map(item => `- ${item}`)].flat().join('\n');
    case 'button':
      return `${block.text}: ${block.url}`;
    default:
      return block.text;
  }
}

export function renderText({ heading, blocks }: MailMessage): string {
  return [heading, ...blocks.map(renderTextBlock), FOOTER].join('\n\n');
}

function renderElement(tagName: string, styleName: keyof typeof STYLES, text: string): string {
  const content = escapeHtml(text).replaceAll('\n', '<br>');
  return `<${tagName} style="${STYLES[styleName]}">${content}</${tagName}>`;
}

function renderHtmlBlock(block: MailBlock): string {
  switch (block.kind) {
    case 'list': {
      const title = block.title ? renderElement('p', 'listTitle', block.title) : '';
      const items = block.items.map(item => renderElement('li', 'listItem', item));
      return `${title}<ul style="${STYLES.list}">${items.join('')}</ul>`;
    }
    case 'button': {
      const link = `<a href="${escapeHtml(block.url)}" style="${STYLES.button}">${escapeHtml(block.text)}</a>`;
      return `<p style="${STYLES.paragraph}">${link}</p>`;
    }
    case 'subheading':
      return renderElement('h2', block.kind, block.text);
    default:
      return renderElement('p', block.kind, block.text);
  }
}

export function renderHtml({ subject, heading, blocks }: MailMessage): string {
  return `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="${STYLES.body}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.table}">
<tr><td style="${STYLES.header}">Pitchwarden</td></tr>
<tr><td style="${STYLES.content}">
${renderElement('h1', 'heading', heading)}
${blocks.map(renderHtmlBlock).join('\n')}
</td></tr>
<tr>${renderElement('td', 'footer', FOOTER)}</tr>
</table>
</body>
</html>`;
}
