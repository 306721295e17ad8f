import nodemailer from 'nodemailer';
import type { Config } from '../config.js';
import type { MailMessage } from './message.js';
import { renderHtml, renderText } from './render.js';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: message.to,
        subject: message.subject,
        text: renderText(message),
        html: renderHtml(message),
        // RFC 3834: suppresses out-of-office replies.
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
