import { createUserFixture } from './fixtures.js';
import { drainJobQueue, environment, mailer } from './testServer.js';

export function buildTicketBody(overrides = {}) {
  return { subject: 'Checks over the winter', message: 'How do I pause them?', ...overrides };
}

/** Delivers queued mail, and returns what the support mailbox holds about `ticket`. */
export async function listSupportMail(ticket) {
  await drainJobQueue();
  return mailer
    .getMessagesTo(environment.SUPPORT_EMAIL)
    .filter(({ subject }) => subject.startsWith(`Support request ${ticket.ticketNumber}:`));
}

export function getLinkPath(mailMessage) {
  return new URL(mailMessage.blocks.find(block => block.kind === 'button').url).pathname;
}

/** A ticket of a user who has no organisation, with the path of the link e-mailed to support. */
export async function createTicketFixture(overrides = {}) {
  const user = await createUserFixture();
  const { body: ticket } = await user.client
    .post('/support-tickets')
    .send(buildTicketBody(overrides))
    .expect(201);
  const [mailMessage] = await listSupportMail(ticket);
  return {
    user,
    ticket,
    ticketPath: `/support-tickets/${ticket.id}`,
    linkPath: mailMessage && getLinkPath(mailMessage),
  };
}
