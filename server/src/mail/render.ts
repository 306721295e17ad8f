import escapeHtml from 'escape-html';
import type { MailBlock, MailMessage } from './message.js';

const FOOTER = 'Pitchwarden. Every check done. Every park covered.';

function renderTextBlock(block: MailBlock): string {
  switch (block.kind) {
    case 'list':
      return block.items.map(item => `- ${item}`).join('\n');
    case 'button':
      return `${block.text}: ${block.url}`;
    default:
      return block.text;
  }
}

export function renderText({ heading, blocks }: MailMessage): string {
  return [heading, ...blocks.map(renderTextBlock), FOOTER].join('\n\n');
}

function renderHtmlBlock(block: MailBlock): string {
  if (block.kind === 'list') {
    const items = block.items.map(item => `<li style="margin-bottom:4px">${escapeHtml(item)}</li>`);
    return `<ul style="margin:0 0 16px;padding-left:20px">${items.join('')}</ul>`;
  }
  const text = escapeHtml(block.text).replaceAll('\n', '<br>');
  switch (block.kind) {
    case 'paragraph':
      return `<p style="margin:0 0 16px">${text}</p>`;
    case 'subheading':
      return `<h2 style="margin:24px 0 8px;font-size:17px">${text}</h2>`;
    case 'quote':
      return `<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#EEF2F7">${text}</p>`;
    case 'code':
      return `<p style="margin:0 0 16px;padding:20px;border-radius:12px;background:#DBEAFE;color:#1E3A8A;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${text}</p>`;
    case 'button':
      return `<p style="margin:0 0 16px"><a href="${escapeHtml(block.url)}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:#2563EB;color:#FFFFFF;font-weight:600;text-decoration:none">${text}</a></p>`;
  }
}

// Mail clients support only tables and inline styles reliably.
export function renderHtml({ subject, heading, blocks }: MailMessage): string {
  return `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:16px;background:#F4F7FB;color:#0F172A;font:16px/24px Figtree,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px">
<tr><td style="padding:20px 24px;border-radius:16px 16px 0 0;background:#1E3A8A;color:#FFFFFF;font-size:20px;font-weight:700">Pitchwarden</td></tr>
<tr><td style="padding:24px 24px 8px;border-radius:0 0 16px 16px;background:#FFFFFF">
<h1 style="margin:0 0 16px;font-size:22px;line-height:28px">${escapeHtml(heading)}</h1>
${blocks.map(renderHtmlBlock).join('\n')}
</td></tr>
<tr><td style="padding:16px;color:#55657C;font-size:13px;text-align:center">${FOOTER}</td></tr>
</table>
</body>
</html>`;
}
