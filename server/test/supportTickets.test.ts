import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { renderText } from '../src/mail/render.js';
import { createOrganisationFixture, createUserFixture } from './support/fixtures.js';
import { clock, mailer } from './support/testServer.js';
import { buildTicketBody, createTicketFixture, listSupportMail } from './support/ticketFixtures.js';

describe('POST /support-tickets', () => {
  it('opens a ticket for a user who has no organisation', async () => {
    const { ticket } = await createTicketFixture();

    expect(ticket).toMatchObject({
      orgId: null,
      status: 'open',
      messages: [{ author: 'user', body: 'How do I pause them?', at: clock.now.toISOString() }],
    });
  });

  it('e-mails support the message, the sender and the device', async () => {
    const { staff } = await createOrganisationFixture();
    const device = {
      model: 'Pixel 8',
      operatingSystem: 'Android 15',
      appVersion: '1.0.0',
      buildNumber: '7',
    };

    const response = await staff.client.post('/support-tickets').send(buildTicketBody({ device }));

    const text = renderText((await listSupportMail(response.body))[0]);
    expect(text).toContain('Lena Górska wrote:\n\nHow do I pause them?');
    expect(text).toContain('Organisation: Westcoast Holidays (staff)');
    expect(text).toContain('Phone: Pixel 8, Android 15');
  });

  it('saves a ticket while SMTP is down, and delivers it afterwards', async () => {
    mailer.isDown = true;
    const { ticket } = await createTicketFixture();
    expect(await listSupportMail(ticket)).toEqual([]);

    mailer.isDown = false;

    expect(await listSupportMail(ticket)).toHaveLength(1);
  });

  it('creates and e-mails one ticket when clientId is repeated', async () => {
    const user = await createUserFixture();
    const body = buildTicketBody({ clientId: randomUUID() });
    const sendRequest = () => user.client.post('/support-tickets').send(body);

    const responses = await Promise.all([sendRequest(), sendRequest()]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
    expect(responses[1].body).toEqual(responses[0].body);
    expect(await listSupportMail(responses[0].body)).toHaveLength(1);
  });

  it.each([
    [{ subject: '  ' }, { subject: 'Enter the subject.' }],
    [{ message: 'a'.repeat(5001) }, { message: 'Keep the message to 5,000 characters.' }],
  ])('names the invalid field (case %#)', async (overrides, fieldErrors) => {
    const user = await createUserFixture();

    const response = await user.client.post('/support-tickets').send(buildTicketBody(overrides));

    expect(response).toMatchObject({ status: 422, body: { fieldErrors } });
  });
});

describe('an existing ticket', () => {
  it('e-mails each follow-up message to support', async () => {
    const { user, ticket, ticketPath } = await createTicketFixture();

    await user.client.post(`${ticketPath}/messages`).send({ body: 'Any news?' }).expect(201);

    expect(renderText((await listSupportMail(ticket))[1])).toContain('Any news?');
  });

  it('can be closed and reopened', async () => {
    const { user, ticketPath } = await createTicketFixture();

    for (const status of ['closed', 'open']) {
      await user.client.patch(ticketPath).send({ status }).expect(200);

      expect((await user.client.get(ticketPath)).body.status).toBe(status);
    }
  });

  it('is reopened by a follow-up message', async () => {
    const { user, ticketPath } = await createTicketFixture();
    await user.client.patch(ticketPath).send({ status: 'closed' });

    const response = await user.client.post(`${ticketPath}/messages`).send({ body: 'One more' });

    expect(response.body.status).toBe('open');
  });

  it('moves to the top of the list after a message', async () => {
    const { user, ticket, ticketPath } = await createTicketFixture();
    clock.advanceBy({ minutes: 1 });
    await user.client.post('/support-tickets').send(buildTicketBody({ subject: 'Newer' }));
    clock.advanceBy({ minutes: 1 });
    await user.client.post(`${ticketPath}/messages`).send({ body: 'Any news?' });

    const response = await user.client.get('/support-tickets').expect(200);

    expect(response.body.items).toMatchObject([{ id: ticket.id }, { subject: 'Newer' }]);
  });

  it('is hidden from the admin of the same organisation', async () => {
    const { admin, staff } = await createOrganisationFixture();
    const { body: ticket } = await staff.client.post('/support-tickets').send(buildTicketBody());
    const ticketPath = `/support-tickets/${ticket.id}`;

    await admin.client.get(ticketPath).expect(404);
    await admin.client.patch(ticketPath).send({ status: 'closed' }).expect(404);
    await admin.client.post(`${ticketPath}/messages`).send({ body: 'Hello' }).expect(404);
    expect((await admin.client.get('/support-tickets')).body.items).toEqual([]);
  });

  it('refuses the 61st message in an hour', async () => {
    const { user, ticketPath } = await createTicketFixture();
    const message = { body: 'Any news?', clientId: randomUUID() };
    const sendMessage = () => user.client.post(`${ticketPath}/messages`).send(message);
    await Promise.all(Array.from({ length: 59 }, sendMessage));

    await sendMessage().expect(429);
  });
});
