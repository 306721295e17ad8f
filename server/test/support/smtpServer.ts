import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { waitUntil } from './serverProcess.js';

/** Starts a loopback SMTP server for the current test. */
export async function startSmtpServer() {
  const recipients = [];
  let deliverMessage = accept => accept();

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      const [{ address }] = envelope.rcptTo;
      stream.resume().on('end', () =>
        deliverMessage(() => {
          recipients.push(address);
          callback();
        }),
      );
    },
  });
  // A killed client resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    waitForMailTo: address => waitUntil(() => recipients.includes(address)),
    /** Leaves the next message unanswered, and resolves to a function that accepts it. */
    interceptNextMessage: () =>
      new Promise(resolve => {
        const defaultDelivery = deliverMessage;
        deliverMessage = accept => {
          deliverMessage = defaultDelivery;
          resolve(accept);
        };
      }),
  };
}
