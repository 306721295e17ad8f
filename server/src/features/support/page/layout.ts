import escapeHtml from 'escape-html';
import type { Response } from 'express';
import { STYLESHEET } from './stylesheet.js';

export interface HtmlPage {
  status: number;
  title: string;
  /** Markup, in which all text is already escaped. */
  contentHtml: string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

const BRAND_MARK = `<svg width="32" height="32" viewBox="0 0 48 48" aria-hidden="true">
<path d="M24 2l18 6.5V23c0 11.5-7.5 19-18 23C13.5 42 6 34.5 6 23V8.5z" fill="#FFFFFF"/>
<path d="M24 11.5L36.5 32h-25z" fill="#2563EB"/><path d="M24 22l5.5 10h-11z" fill="#FCD34D"/>
</svg>`;

export function sendPage(response: Response, { status, title, contentHtml }: HtmlPage): void {
  response.status(status).set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  response.send(`<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} – Pitchwarden</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header><div>${BRAND_MARK}<strong>Pitchwarden</strong> Support desk</div></header>
<main>${contentHtml}</main>
</body>
</html>`);
}
