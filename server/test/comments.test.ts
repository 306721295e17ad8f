import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMemberFixture, createOrganisationFixture } from './support/fixtures.js';
import {
  closeIncident,
  createIncidentFixture,
  createJobFixture,
  listItems,
  listStoredNotifications,
} from './support/incidentFixtures.js';

function postComment(member, parent, fields = {}) {
  return member.client.post('/comments').send({ ...parent, body: 'Part ordered.', ...fields });
}

/** A job with one comment by `staff`. */
async function createThread() {
  const fixture = await createJobFixture();
  const parent = { parentType: 'job', parentId: fixture.job.id };
  const { body: comment } = await postComment(fixture.staff, parent).expect(201);
  return { ...fixture, parent, path: `/comments/${comment.id}` };
}

it('lists a thread oldest first, with its authors', async () => {
  const { manager, parent } = await createThread();

  await postComment(manager, parent, { body: 'Thank you.' }).expect(201);

  expect(await listItems(manager, '/comments', parent)).toMatchObject([
    { body: 'Part ordered.', authorName: 'Lena Górska' },
    { body: 'Thank you.', authorId: manager.userId },
  ]);
});

it('stores one comment for a repeated clientId', async () => {
  const { staff, parent } = await createThread();
  const clientId = randomUUID();

  await postComment(staff, parent, { clientId }).expect(201);
  await postComment(staff, parent, { clientId }).expect(200);

  expect(await listItems(staff, '/comments', parent)).toHaveLength(2);
});

it('notifies the members mentioned, except the author', async () => {
  const { staff, colleague, job, parent } = await createThread();
  const mentionIds = [colleague.memberId, staff.memberId];

  await postComment(staff, parent, { mentionIds }).expect(201);

  expect(await listStoredNotifications(colleague)).toMatchObject([
    { kind: 'mention', targetType: 'job', targetId: job.id, title: 'Lena Górska mentioned you' },
  ]);
  expect(await listStoredNotifications(staff)).toEqual([]);
});

it('refuses a mention of someone at another park', async () => {
  const { staff, otherPark, parent } = await createThread();
  const { memberId } = await createMemberFixture({ ...staff, parkIds: [otherPark.id] });

  await postComment(staff, parent, { mentionIds: [memberId] }).expect(422);
});

it('notifies a member once however often the comment is edited', async () => {
  const { staff, colleague, path } = await createThread();
  const mentionIds = [colleague.memberId];

  await staff.client.patch(path).send({ body: '@Sam Taylor', mentionIds }).expect(200);
  await staff.client.patch(path).send({ body: '@Sam Taylor please', mentionIds }).expect(200);

  expect(await listStoredNotifications(colleague)).toHaveLength(1);
});

it('lets only the author edit a comment, and marks the edit', async () => {
  const { staff, manager, parent, path } = await createThread();

  await staff.client.patch(path).send({ body: 'Part fitted.' }).expect(200);
  await manager.client.patch(path).send({ body: 'Something else.' }).expect(403);

  expect(await listItems(staff, '/comments', parent)).toMatchObject([
    { body: 'Part fitted.', editedAt: expect.any(String) },
  ]);
});

it.each([
  ['staff', 204, 0],
  ['manager', 204, 0],
  ['colleague', 403, 1],
])('answers a deletion by the %s fixture member with %i', async (role, status, remainingCount) => {
  const { [role]: member, parent, path } = await createThread();

  await member.client.delete(path).expect(status);

  expect(await listItems(member, '/comments', parent)).toHaveLength(remainingCount);
});

it('hides a thread from another organisation', async () => {
  const { parent, path } = await createThread();
  const { admin: otherAdmin } = await createOrganisationFixture();

  await otherAdmin.client.get('/comments').query(parent).expect(404);
  await postComment(otherAdmin, parent).expect(404);
  await otherAdmin.client.delete(path).expect(404);
});

it('keeps the thread of a closed incident readable and read-only', async () => {
  const { manager, incident } = await createIncidentFixture();
  const parent = { parentType: 'incident', parentId: incident.id };
  const { body: comment } = await postComment(manager, parent).expect(201);
  await closeIncident(manager, incident);

  await postComment(manager, parent).expect(403);
  await manager.client.delete(`/comments/${comment.id}`).expect(403);

  expect(await listItems(manager, '/comments', parent)).toEqual([comment]);
});
