import { beforeEach, expect, it } from 'vitest';
import { createOrganisationFixture, createUserFixture } from './support/fixtures.js';
import { fetchMe, postInvitation } from './support/teamFixtures.js';
import { drainJobQueue, mailer } from './support/testServer.js';

let admin, manager, staff, park;

beforeEach(async () => {
  ({ admin, manager, staff, park } = await createOrganisationFixture());
});

async function invite(overrides = {}) {
  const { body } = await postInvitation(admin, overrides).expect(201);
  return body;
}

const postResend = memberId => admin.client.post(`/members/${memberId}/resend-invitation`);

it('e-mails the invitation', async () => {
  const { email } = await invite();

  await drainJobQueue();

  expect(mailer.getMessagesTo(email)).toMatchObject([{ heading: 'Join Westcoast Holidays' }]);
});

it('normalises the address and derives a name from it', async () => {
  const member = await invite({ email: ' Sam.Price2+work@Example.com ' });

  expect(member).toMatchObject({ email: 'sam.price2+work@example.com', displayName: 'Sam Price' });
});

it('gives the invitee their role, their parks and a pending welcome', async () => {
  const { email } = await invite({ role: 'manager', parkIds: [park.id, park.id] });

  const me = await fetchMe(await createUserFixture(email));

  expect(me.member).toMatchObject({
    status: 'active',
    role: 'manager',
    parkIds: [park.id],
    isWelcomePending: true,
  });
});

it('keeps an invitation pending until the invitee leaves their organisation', async () => {
  const other = await createOrganisationFixture();
  await invite({ email: other.staff.email });
  expect((await fetchMe(other.staff)).member.orgId).toBe(other.organisation.id);

  await other.staff.client.delete('/me/membership').expect(204);

  expect((await fetchMe(other.staff)).member.orgId).toBe(admin.orgId);
});

it('does not join an invitee whose invitation was withdrawn', async () => {
  const { id, email } = await invite();

  await admin.client.delete(`/members/${id}`).expect(204);

  expect((await fetchMe(await createUserFixture(email))).member).toBeNull();
});

it('keeps the sessions of an invitee when the invitation is withdrawn', async () => {
  const other = await createOrganisationFixture();
  const { id } = await invite({ email: other.staff.email });

  await admin.client.delete(`/members/${id}`).expect(204);

  await other.staff.client.get('/me').expect(200);
});

it('restores the id and name of a removed member', async () => {
  await admin.client.delete(`/members/${staff.memberId}`).expect(204);

  const member = await invite({ email: staff.email });

  expect(member).toMatchObject({ id: staff.memberId, displayName: 'Lena Górska' });
});

it('rejects the address of an active member', async () => {
  const { body } = await postInvitation(admin, { email: staff.email }).expect(409);

  expect(body.fieldErrors).toEqual({ email: 'Lena Górska is already on your team.' });
});

it('creates one invitation from concurrent requests', async () => {
  const body = { email: 'concurrent@example.com' };

  const responses = await Promise.all([postInvitation(admin, body), postInvitation(admin, body)]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

it('rejects a park of another organisation', async () => {
  const other = await createOrganisationFixture();

  await postInvitation(admin, { parkIds: [other.park.id] }).expect(422);
});

it('refuses an invitation from a manager', async () => {
  await postInvitation(manager).expect(403);
});

it('sends at most five invitations an hour to one address', async () => {
  const { id, email } = await invite();

  const responses = await Promise.all(Array.from({ length: 5 }, () => postResend(id)));
  await drainJobQueue();

  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 200, 429]);
  expect(mailer.getMessagesTo(email)).toHaveLength(5);
});

it('refuses to resend to an active member', async () => {
  await postResend(staff.memberId).expect(409);
});
