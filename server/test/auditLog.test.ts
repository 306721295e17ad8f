import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildAnswers, createCheckFixture, postRecord } from './support/checkFixtures.js';
import { createMemberFixture } from './support/fixtures.js';
import { createJobFixture, listItems, postJob } from './support/incidentFixtures.js';
import { listEveryPage } from './support/pagination.js';

const listEvents = (member, query = {}) => listItems(member, '/audit-events', query);

async function listSentences(member, query = {}) {
  const events = await listEvents(member, query);
  return events.map(event => `${event.actorName} ${event.actionText} ${event.entityLabel}`);
}

async function createSignOffFixture(ph) {
  const { manager, staff, tasks } = await createCheckFixture();
  const response = await postRecord(staff, { taskId: tasks[0].id, answers: buildAnswers({ ph }) });
  return { manager, record: response.body };
}

it('gives an admin every event as a sentence, newest first within one timestamp', async () => {
  const { admin } = await createJobFixture();

  expect(await listSentences(admin)).toEqual([
    'Lena Górska raised the job Fix the leaking tap',
    'Ruth Okafor added the park Gull Point',
    'Ruth Okafor added the park Birch Park',
    'Ruth Okafor created the organisation Westcoast Holidays',
  ]);
});

it('gives a manager only the events of their parks', async () => {
  const { manager } = await createJobFixture();

  const events = await listEvents(manager);

  expect(events.map(event => event.parkName)).toEqual(['Birch Park', 'Birch Park']);
});

it('filters by park', async () => {
  const { admin, otherPark } = await createJobFixture();

  expect(await listSentences(admin, { parkId: otherPark.id })).toEqual([
    'Ruth Okafor added the park Gull Point',
  ]);
});

it('filters by person', async () => {
  const { admin, staff } = await createJobFixture();

  expect(await listEvents(admin, { actorId: staff.userId })).toMatchObject([{ entityType: 'job' }]);
});

it('pages without a gap or a repeat', async () => {
  const { admin } = await createJobFixture();

  expect(await listEveryPage(admin, '/audit-events', { limit: 1 })).toEqual(
    await listEvents(admin),
  );
});

it('targets the parent of a comment', async () => {
  const { manager, job } = await createJobFixture();
  const comment = { clientId: randomUUID(), parentType: 'job', parentId: job.id, body: 'On it.' };
  await manager.client.post('/comments').send(comment).expect(201);

  const [event] = await listEvents(manager);

  expect(event.target).toEqual({ type: 'job', id: job.id });
});

it('has no target once the record is deleted', async () => {
  const { manager, path } = await createJobFixture();
  await manager.client.delete(path).expect(204);

  const events = await listEvents(manager);

  expect(events.slice(0, 2)).toMatchObject([
    { action: 'deleted', target: null },
    { action: 'created', target: null },
  ]);
});

it.each([
  [7.4, false],
  [8.1, true],
])('gives the sign-off of a check with pH %s isFailedCheck %s', async (ph, isFailedCheck) => {
  const { manager } = await createSignOffFixture(ph);

  expect(await listEvents(manager, { action: 'completed' })).toMatchObject([{ isFailedCheck }]);
});

it('flags only the sign-off of a failed check whose record is deleted', async () => {
  const { manager, record } = await createSignOffFixture(8.1);
  await manager.client.delete(`/check-records/${record.id}`).expect(204);

  const events = await listEvents(manager);

  expect(events.filter(event => event.isFailedCheck)).toMatchObject([{ action: 'completed' }]);
});

it.each([
  ['/reports/compliance', 'Dylan Morgan exported a compliance report for Birch Park'],
  ['/exports/incidents', 'Dylan Morgan exported a spreadsheet of incidents'],
])('records the export %s', async (path, expectedSentence) => {
  const { manager, park } = await createJobFixture();
  await manager.client
    .get(path)
    .query({ parkId: park.id, startsOn: '2027-07-01', endsOn: '2027-07-16' })
    .expect(200);

  expect(await listSentences(manager, { action: 'exported' })).toEqual([expectedSentence]);
});

it('lists the people who have events, removed ones included', async () => {
  const { admin, manager, staff } = await createJobFixture();
  await admin.client.delete(`/members/${staff.memberId}`).expect(204);

  expect(await listEveryPage(manager, '/audit-actors', { limit: 1 })).toMatchObject([
    { displayName: 'Lena Górska', isRemoved: true },
    { displayName: 'Ruth Okafor', isRemoved: false },
  ]);
});

it.each([
  ['manager', false],
  ['admin', true],
])('lists a person from another park for the %s role: %s', async (role, isListed) => {
  const fixture = await createJobFixture();
  const otherStaff = await createMemberFixture({
    orgId: fixture.organisation.id,
    role: 'staff',
    parkIds: [fixture.otherPark.id],
  });
  await postJob(otherStaff);

  const people = await listItems(fixture[role], '/audit-actors');

  expect(people.some(person => person.id === otherStaff.userId)).toBe(isListed);
});

it('lists a person from a deleted park for an admin', async () => {
  const { admin, staff, park } = await createJobFixture();
  await admin.client.delete(`/parks/${park.id}`).query({ name: park.name }).expect(204);

  const people = await listItems(admin, '/audit-actors');

  expect(people.map(person => person.id)).toContain(staff.userId);
});

it('searches the people who have events', async () => {
  const { manager } = await createJobFixture();

  expect(await listItems(manager, '/audit-actors', { search: 'gorska' })).toMatchObject([
    { displayName: 'Lena Górska' },
  ]);
});

it.each(['/audit-events', '/audit-actors'])('refuses %s to staff', async path => {
  const { staff } = await createJobFixture();

  await staff.client.get(path).expect(403);
});

it('hides an inaccessible park', async () => {
  const { manager, otherPark } = await createJobFixture();

  await manager.client.get('/audit-events').query({ parkId: otherPark.id }).expect(404);
});
