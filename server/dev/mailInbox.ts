import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerEnvelope } from 'smtp-server';
import type { InboxMessage } from './InboxMessage.js';
import { LOOPBACK_HOST, ports } from './ports.js';

const MAX_STORED_COUNT = 1000;
const MAX_LISTED_COUNT = 50;

function toInboxMessage(mail: ParsedMail, envelope: SMTPServerEnvelope): InboxMessage {
  const { subject = '', text = '', textAsHtml = '', html } = mail;
  return {
    id: randomUUID(),
    recipients: envelope.rcptTo.map(({ address }) => address.toLowerCase()),
    subject,
    text,
    html: html || textAsHtml,
    signInCode: /\bcode\b/i.test(subject) ? (/\b\d{6}\b/.exec(text)?.[0] ?? null) : null,
    receivedAt: new Date().toISOString(),
  };
}

/** Receives SMTP mail into memory and lists it, newest first, at `GET /messages?recipient=`. */
export async function startMailInbox(): Promise<void> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        const message = toInboxMessage(mail, envelope);
        console.log(`Mail to ${message.recipients.join(', ')}: ${message.subject}`);
        messages.unshift(message);
        messages.splice(MAX_STORED_COUNT);
        callback();
      }, callback);
    },
  });

  const app = express().get('/messages', (request, response) => {
    const { recipient } = request.query;
    const matchingMessages =
      typeof recipient === 'string'
        ? messages.filter(message => message.recipients.includes(recipient.toLowerCase()))
        : messages;
    response.json(matchingMessages.slice(0, MAX_LISTED_COUNT));
  });

  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(app.listen(ports.inbox, LOOPBACK_HOST), 'listening');
}
