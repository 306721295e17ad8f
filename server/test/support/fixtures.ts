import { randomUUID } from 'node:crypto';
import { upsertUser } from '../../src/features/auth/queries.js';
import { createSession } from '../../src/features/auth/sessions.js';
import { insertMember } from '../../src/features/members/queries.js';
import { clock, createClient, pool } from './testServer.js';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** A signed-in user with no organisation. */
export async function createUserFixture(email = createEmailAddress()) {
  const userId = await upsertUser(pool, email, clock.now);
  const token = await createSession(pool, userId, clock.now);
  return { userId, email, token, client: createClient(token) };
}

/** A signed-in, active member. */
export async function createMemberFixture({ orgId, role, parkIds, displayName = 'Sam Taylor' }) {
  const user = await createUserFixture();
  const member = { orgId, userId: user.userId, displayName, role, parkIds };
  const memberId = await insertMember(pool, { ...member, status: 'active' }, clock.now);
  return { ...user, ...member, memberId };
}

/** An organisation with two parks. `manager` and `staff` can access `park` but not `otherPark`. */
export async function createOrganisationFixture() {
  const user = await createUserFixture();
  const { body: organisation } = await user.client
    .post('/organisations')
    .send({
      name: 'Westcoast Holidays',
      displayName: 'Ruth Okafor',
      park: { name: 'Birch Park', postcode: 'LA23 1LF' },
    })
    .expect(201);
  const { body: otherPark } = await user.client
    .post('/parks')
    .send({ name: 'Gull Point', postcode: 'TR8 4AS' })
    .expect(201);
  const { body: me } = await user.client.get('/me').expect(200);
  const [park] = organisation.parks;
  const scope = { orgId: organisation.id, parkIds: [park.id] };

  return {
    organisation,
    park,
    otherPark,
    admin: { ...user, ...me.member, memberId: me.member.id },
    manager: await createMemberFixture({ ...scope, role: 'manager', displayName: 'Dylan Morgan' }),
    staff: await createMemberFixture({ ...scope, role: 'staff', displayName: 'Lena Górska' }),
  };
}
