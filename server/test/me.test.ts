import { beforeEach, describe, expect, it } from 'vitest';
import { createOrganisationFixture, createUserFixture } from './support/fixtures.js';
import { fetchMe, postInvitation } from './support/teamFixtures.js';
import { createTemplateFixture, listTemplateTasks } from './support/templateFixtures.js';
import { createClient, pool } from './support/testServer.js';

let admin, manager, staff, park;

beforeEach(async () => {
  ({ admin, manager, staff, park } = await createOrganisationFixture());
});

it('changes only the fields in a PATCH', async () => {
  await manager.client.patch('/me').send({ wantsSummaryEmail: false }).expect(200);

  const { body } = await manager.client.patch('/me').send({ displayName: 'Dyl', role: 'admin' });

  expect(body).toMatchObject({
    wantsSummaryEmail: false,
    member: { displayName: 'Dyl', role: 'manager' },
  });
});

describe('DELETE /me/membership', () => {
  async function leaveInTurn() {
    for (const member of [staff, manager, admin]) {
      await member.client.delete('/me/membership').expect(204);
    }
  }

  it('keeps the user signed in, with no organisation', async () => {
    await staff.client.delete('/me/membership').expect(204);

    expect(await fetchMe(staff)).toMatchObject({ member: null, parks: [] });
  });

  it('stops tasks when the sole member leaves', async () => {
    const { template } = await createTemplateFixture(admin.client, { parkId: park.id });

    await leaveInTurn();

    expect(await listTemplateTasks(template.id)).toEqual([]);
  });

  it('withdraws invitations when the sole member leaves', async () => {
    const { body: invitation } = await postInvitation(admin).expect(201);

    await leaveInTurn();

    expect((await fetchMe(await createUserFixture(invitation.email))).member).toBeNull();
  });
});

describe('DELETE /me', () => {
  async function listTablesContaining(text) {
    const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const statements = tables.rows.map(
      ({ tablename }) =>
        `SELECT '${tablename}' FROM ${tablename} entry WHERE strpos(entry::text, $1) > 0`,
    );
    const { rows } = await pool.query(statements.join(' UNION '), [text]);
    return rows;
  }

  it('ends every session', async () => {
    const secondSession = await createUserFixture(staff.email);

    await staff.client.delete('/me').expect(204);

    await secondSession.client.get('/me').expect(401);
  });

  it('erases the address from every table', async () => {
    const other = await createOrganisationFixture();
    await postInvitation(other.admin, { email: staff.email }).expect(201);
    await createClient().post('/auth/code').send({ email: staff.email }).expect(204);

    await staff.client.delete('/me').expect(204);

    expect(await listTablesContaining(staff.email)).toEqual([]);
  });

  it('keeps the name', async () => {
    await staff.client.delete('/me').expect(204);

    const { body } = await admin.client.get(`/members/${staff.memberId}`).expect(200);

    expect(body).toMatchObject({ displayName: 'Lena Górska', email: null, status: 'removed' });
  });

  it('refuses the last admin while others remain', async () => {
    await admin.client.delete('/me').expect(409);

    expect((await fetchMe(admin)).email).toBe(admin.email);
  });

  it('accepts a user with no organisation', async () => {
    const { client } = await createUserFixture();

    await client.delete('/me').expect(204);
  });
});
