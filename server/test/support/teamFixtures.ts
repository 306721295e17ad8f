import { createEmailAddress, createMemberFixture } from './fixtures.js';

export function postInvitation(admin, overrides = {}) {
  return admin.client
    .post('/members')
    .send({ email: createEmailAddress(), role: 'staff', parkIds: admin.parkIds, ...overrides });
}

export function createSecondAdminFixture({ orgId }) {
  return createMemberFixture({ orgId, role: 'admin', parkIds: [] });
}

export async function fetchMe({ client }) {
  const { body } = await client.get('/me').expect(200);
  return body;
}
