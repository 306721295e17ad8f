import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { renderText } from '../src/mail/render.js';
import { listNotifications } from './support/notificationFixtures.js';
import { clock, createClient, drainJobQueue, mailer } from './support/testServer.js';
import { createTicketFixture, getLinkPath, listSupportMail } from './support/ticketFixtures.js';

const submitForm = (linkPath, fields) => createClient().post(linkPath).type('form').send(fields);

describe('opening the e-mailed link', () => {
  it('shows the user’s text as text', async () => {
    const { linkPath } = await createTicketFixture({ subject: '<b>pH</b>', message: 'pH <i>7' });

    const { text } = await createClient().get(linkPath).expect(200).expect('Content-Type', /html/);

    expect(text).toContain('<h1>&lt;b&gt;pH&lt;/b&gt;</h1>');
    expect(text).toContain('<p>pH &lt;i&gt;7</p>');
  });

  it('changes nothing', async () => {
    const { user, ticket, ticketPath, linkPath } = await createTicketFixture();

    await createClient().get(linkPath).expect(200);
    await createClient().get(`${linkPath}?action=close`).expect(200);

    expect((await user.client.get(ticketPath)).body).toEqual(ticket);
  });

  it('returns 404 for an unknown token', async () => {
    await createClient().get('/support/unknown').expect(404).expect('Content-Type', /html/);
  });
});

describe('replying', () => {
  it('reaches the user’s thread, notifications and inbox', async () => {
    const { user, ticket, ticketPath, linkPath } = await createTicketFixture();

    await submitForm(linkPath, { body: 'Hello.\r\nAdd a closed period.' }).expect(303);
    await drainJobQueue();

    expect((await user.client.get(ticketPath)).body).toMatchObject({
      hasUnreadReply: true,
      messages: [{ author: 'user' }, { author: 'support', body: 'Hello.\nAdd a closed period.' }],
    });
    expect(await listNotifications(user, 'support_reply')).toMatchObject([{ targetId: ticket.id }]);
    expect(renderText(mailer.getMessagesTo(user.email)[0])).toContain('Add a closed period.');
  });

  it('saves a form that is submitted twice once', async () => {
    const { user, ticketPath, linkPath } = await createTicketFixture();
    const fields = { body: 'Add a closed period.', formId: randomUUID() };

    await Promise.all([submitForm(linkPath, fields), submitForm(linkPath, fields)]);

    expect((await user.client.get(ticketPath)).body.messages).toHaveLength(2);
    expect(await listNotifications(user)).toHaveLength(1);
  });

  it('saves new text from a form that was already submitted', async () => {
    const { user, ticketPath, linkPath } = await createTicketFixture();
    const formId = randomUUID();
    await submitForm(linkPath, { formId, body: 'Add a closed period.' });

    await submitForm(linkPath, { formId, body: 'Fire checks can keep running.' });

    expect((await user.client.get(ticketPath)).body.messages).toHaveLength(3);
  });

  it.each([
    ['', 1],
    ['Glad that helped.', 2],
  ])('closes the ticket with the text %j', async (body, expectedMessageCount) => {
    const { user, ticketPath, linkPath } = await createTicketFixture();

    await submitForm(linkPath, { action: 'close', body }).expect(303);

    const { body: ticket } = await user.client.get(ticketPath);
    expect(ticket.status).toBe('closed');
    expect(ticket.messages).toHaveLength(expectedMessageCount);
  });

  it('refuses an empty reply', async () => {
    const { linkPath } = await createTicketFixture();

    await submitForm(linkPath, { body: ' ' }).expect(422, /Enter the message\./);
  });

  it('returns an oversized reply in the form, with the limit', async () => {
    const { linkPath } = await createTicketFixture();
    const body = 'a'.repeat(5001);

    const response = await submitForm(linkPath, { body }).expect(422, /5,000 characters/);

    expect(response.text).toContain(`${body}</textarea>`);
  });

  it('sends no e-mail after the account is deleted', async () => {
    const { user, linkPath } = await createTicketFixture();
    await user.client.delete('/me').expect(204);

    await submitForm(linkPath, { body: 'Add a closed period.' }).expect(303);
    await drainJobQueue();

    expect(mailer.getMessagesTo(user.email)).toEqual([]);
  });
});

describe('an expired link', () => {
  async function createExpiredLinkFixture() {
    const fixture = await createTicketFixture();
    clock.advanceBy({ days: 14 });
    return fixture;
  }

  it('does not show the ticket', async () => {
    const { ticket, linkPath } = await createExpiredLinkFixture();

    const response = await createClient().get(linkPath).expect(404);

    expect(response.text).not.toContain(ticket.subject);
  });

  it('returns a reply to its author unsaved', async () => {
    const { user, ticketPath, linkPath } = await createExpiredLinkFixture();

    await submitForm(linkPath, { body: 'A late reply' }).expect(404, /A late reply/);

    expect((await user.client.get(ticketPath)).body.messages).toHaveLength(1);
  });

  it('can be replaced once, by e-mail to the support mailbox', async () => {
    const { ticket, linkPath } = await createExpiredLinkFixture();

    await createClient().post(`${linkPath}/renewal`).expect(200);
    await createClient().post(`${linkPath}/renewal`).expect(200);

    const mailMessages = await listSupportMail(ticket);
    expect(mailMessages).toHaveLength(2);
    await createClient().get(getLinkPath(mailMessages[1])).expect(200);
  });
});
