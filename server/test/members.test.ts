import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMemberFixture, createOrganisationFixture } from './support/fixtures.js';
import { createSecondAdminFixture, fetchMe, postInvitation } from './support/teamFixtures.js';
import { createTemplateFixture, listTemplateTasks } from './support/templateFixtures.js';

let admin, manager, staff, park, otherPark;

beforeEach(async () => {
  ({ admin, manager, staff, park, otherPark } = await createOrganisationFixture());
});

const patchMember = (actor, member, body) =>
  actor.client.patch(`/members/${member.memberId}`).send(body);
const demoteMember = (actor, member) => patchMember(actor, member, { role: 'manager' });
const removeMember = (actor, member) => actor.client.delete(`/members/${member.memberId}`);
const leaveOrganisation = actor => actor.client.delete('/me/membership');

async function listMembers(actor, query = {}) {
  const { body } = await actor.client.get('/members').query(query).expect(200);
  return body.items;
}

describe('GET /members', () => {
  const listNames = async (actor, query?) =>
    (await listMembers(actor, query)).map(member => member.displayName);

  beforeEach(async () => {
    await createMemberFixture({ orgId: admin.orgId, role: 'staff', parkIds: [otherPark.id] });
    await postInvitation(admin, { displayName: 'Kofi Mensah' }).expect(201);
    await removeMember(admin, manager).expect(204);
  });

  it('lists active and invited members for an admin', async () => {
    expect(await listNames(admin)).toEqual([
      'Kofi Mensah',
      'Lena Górska',
      'Ruth Okafor',
      'Sam Taylor',
    ]);
  });

  it('lists the active members who can access parkId', async () => {
    expect(await listNames(admin, { parkId: otherPark.id })).toEqual(['Ruth Okafor', 'Sam Taylor']);
  });

  it('shows staff only the members and ids of their own parks', async () => {
    expect(await listMembers(staff)).toMatchObject([
      { displayName: 'Lena Górska', parkIds: [park.id] },
      { displayName: 'Ruth Okafor', parkIds: [park.id] },
    ]);
  });

  it('pages by name after the pending invitations', async () => {
    await postInvitation(admin, { email: 'zoe@example.com', displayName: 'Zoe Hart' }).expect(201);

    const { body } = await admin.client.get('/members?limit=2').expect(200);

    expect(body.items.map(member => member.displayName)).toEqual(['Kofi Mensah', 'Zoe Hart']);
    expect(await listNames(admin, { limit: 2, cursor: body.nextCursor })).toEqual([
      'Lena Górska',
      'Ruth Okafor',
    ]);
  });

  it('counts the active members beyond the first page', async () => {
    const { body } = await admin.client.get('/members?limit=1').expect(200);

    expect(body.activeCount).toBe(3);
  });

  it('filters by role', async () => {
    expect(await listNames(admin, { role: 'admin' })).toEqual(['Ruth Okafor']);
  });

  it('searches the name without accents, the address and the role', async () => {
    const [{ email }] = await listMembers(staff);

    expect(await listNames(admin, { search: `GORSKA staff ${email}` })).toEqual(['Lena Górska']);
  });

  it('searches the names of only the parks that the actor can access', async () => {
    const query = { search: otherPark.name, status: 'active' };

    expect(await listNames(admin, query)).toEqual(['Ruth Okafor', 'Sam Taylor']);
    expect(await listNames(staff, query)).toEqual([]);
  });

  it('lists removed members for admins only', async () => {
    expect(await listNames(admin, { status: 'removed' })).toEqual(['Dylan Morgan']);
    await staff.client.get('/members?status=removed').expect(403);
  });
});

it('applies a change of role and parks to the next request', async () => {
  await patchMember(admin, staff, { role: 'manager', parkIds: [otherPark.id] }).expect(200);

  expect(await fetchMe(staff)).toMatchObject({ member: { role: 'manager' }, parks: [otherPark] });
});

it('refuses changes from a manager', async () => {
  await patchMember(manager, manager, { role: 'admin' }).expect(403);
  await removeMember(manager, staff).expect(403);
});

it('hides a member from another organisation', async () => {
  const other = await createOrganisationFixture();

  await removeMember(other.admin, staff).expect(404);
});

it('ends the sessions of a removed member', async () => {
  await removeMember(admin, staff).expect(204);

  await staff.client.get('/me').expect(401);
});

describe.each([
  ['demotion', demoteMember],
  ['removal', removeMember],
  ['leaving', leaveOrganisation],
])('%s of an admin', (_description, sendRequest) => {
  it('is refused while the only other admin is invited', async () => {
    await postInvitation(admin, { role: 'admin' }).expect(201);

    await sendRequest(admin, admin).expect(409);
  });

  it('keeps one admin when two send it concurrently', async () => {
    const secondAdmin = await createSecondAdminFixture(admin);

    const responses = await Promise.all([
      sendRequest(admin, secondAdmin),
      sendRequest(secondAdmin, admin),
    ]);

    expect(responses.map(response => response.statusType).sort()).toEqual([2, 4]);
    expect((await listMembers(staff)).filter(member => member.role === 'admin')).toHaveLength(1);
  });
});

describe('open work', () => {
  /** Returns a function that reads the assignees of a template, its first task and a job. */
  async function assignWork({ memberId }, { id: parkId }) {
    const { template } = await createTemplateFixture(admin.client, {
      parkId,
      defaultAssigneeId: memberId,
    });
    const { body: job } = await admin.client
      .post('/maintenance-jobs')
      .send({
        clientId: randomUUID(),
        parkId,
        moduleKey: 'maintenance',
        title: 'Gate',
        assigneeId: memberId,
      })
      .expect(201);
    return async () => [
      (await admin.client.get(`/check-templates/${template.id}`)).body.defaultAssigneeId,
      (await listTemplateTasks(template.id))[0].assigneeId,
      (await admin.client.get(`/maintenance-jobs/${job.id}`)).body.assigneeId,
    ];
  }

  it('is unassigned on removal', async () => {
    const fetchAssigneeIds = await assignWork(staff, park);

    await removeMember(admin, staff).expect(204);

    expect(await fetchAssigneeIds()).toEqual([null, null, null]);
  });

  it('is unassigned on leaving', async () => {
    const fetchAssigneeIds = await assignWork(staff, park);

    await leaveOrganisation(staff).expect(204);

    expect(await fetchAssigneeIds()).toEqual([null, null, null]);
  });

  it('is unassigned only in the parks that a demoted admin loses', async () => {
    const secondAdmin = await createSecondAdminFixture(admin);
    const fetchKeptAssigneeIds = await assignWork(secondAdmin, park);
    const fetchLostAssigneeIds = await assignWork(secondAdmin, otherPark);

    await patchMember(admin, secondAdmin, { role: 'staff', parkIds: [park.id] }).expect(200);

    expect(await fetchKeptAssigneeIds()).toEqual(Array(3).fill(secondAdmin.memberId));
    expect(await fetchLostAssigneeIds()).toEqual([null, null, null]);
  });
});
