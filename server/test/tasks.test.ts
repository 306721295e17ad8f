import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCheckFixture,
  getTask,
  postOneOffTask,
  postRecord,
} from './support/checkFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { clock } from './support/testServer.js';

async function listTaskIds(member, query) {
  const { body } = await member.client.get('/tasks').query(query).expect(200);
  return body.items.map(task => task.id);
}

function postSkip(member, taskId, overrides = {}) {
  return member.client.post(`/tasks/${taskId}/skip`).send({ reason: 'Pool closed', ...overrides });
}

function postBulkSkip(member, tasks, clientId?) {
  const body = { taskIds: tasks.map(task => task.id), reason: 'Pool closed', clientId };
  return member.client.post('/tasks/skip').send(body);
}

describe('GET /tasks', () => {
  it('reports a task as overdue as soon as its due time passes', async () => {
    const { staff, task } = await createCheckFixture();

    clock.advanceBy({ hours: 1, seconds: 1 });

    expect((await getTask(staff, task.id)).status).toBe('overdue');
    expect(await listTaskIds(staff, { status: 'overdue' })).toEqual([task.id]);
  });

  it('merges the accessible parks by due time across pages, and counts them all', async () => {
    const { admin, otherPark, tasks } = await createCheckFixture();
    const { body: oneOff } = await postOneOffTask(admin, { parkId: otherPark.id });

    const { body } = await admin.client.get('/tasks?limit=1&includeCount=true').expect(200);

    expect(body.totalCount).toBe(tasks.length + 1);
    expect(await listTaskIds(admin, { limit: 2, cursor: body.nextCursor })).toEqual([
      oneOff.id,
      tasks[1].id,
    ]);
  });

  it('limits "missed" to 30 days, but not "overdue"', async () => {
    const { manager, park } = await createOrganisationFixture();
    const addTask = async dueAt =>
      (await postOneOffTask(manager, { parkId: park.id, dueAt })).body.id;
    const insideId = await addTask('2027-06-17T00:00:00+01:00');
    const outsideId = await addTask('2027-06-16T23:59:00+01:00');

    expect(await listTaskIds(manager, { filter: 'missed' })).toEqual([insideId]);
    expect(await listTaskIds(manager, { filter: 'overdue' })).toEqual([insideId, outsideId]);
  });
});

describe('skipping', () => {
  it('stores who skipped and why, and echoes clientId', async () => {
    const { staff, task } = await createCheckFixture();
    const clientId = randomUUID();

    const { body } = await postSkip(staff, task.id, { clientId }).expect(200);

    expect(body).toMatchObject({
      clientId,
      status: 'skipped',
      skipReason: 'Pool closed',
      skippedByName: 'Lena Górska',
    });
  });

  it('keeps the first reason when a second person skips the task', async () => {
    const { staff, manager, task } = await createCheckFixture();
    await postSkip(staff, task.id).expect(200);

    const { body } = await postSkip(manager, task.id, { reason: 'No access' }).expect(200);

    expect(body.skipReason).toBe('Pool closed');
  });

  it('refuses to skip a completed task', async () => {
    const { staff, task } = await createCheckFixture();
    await postRecord(staff, { taskId: task.id }).expect(201);

    const { body } = await postSkip(staff, task.id).expect(409);

    expect(body.code).toBe('task_already_completed');
  });

  it('acknowledges a repeated skip after the task was completed', async () => {
    const { staff, manager, task } = await createCheckFixture();
    const clientId = randomUUID();
    await postSkip(staff, task.id, { clientId }).expect(200);
    await postRecord(manager, { taskId: task.id }).expect(201);

    const { body } = await postSkip(staff, task.id, { clientId }).expect(200);

    expect(body).toMatchObject({ clientId, status: 'done' });
  });

  it('skips many tasks and leaves the completed ones', async () => {
    const { manager, tasks } = await createCheckFixture();
    await postRecord(manager, { taskId: tasks[0].id }).expect(201);

    const { body } = await postBulkSkip(manager, tasks.slice(0, 3)).expect(200);

    expect(body.skippedCount).toBe(2);
    expect(await listTaskIds(manager, { status: 'skipped' })).toEqual([tasks[1].id, tasks[2].id]);
  });

  it('acknowledges a repeated bulk skip without skipping a reopened task', async () => {
    const { manager, task } = await createCheckFixture();
    const clientId = randomUUID();
    await postBulkSkip(manager, [task], clientId).expect(200);
    const { body: record } = await postRecord(manager, { taskId: task.id }).expect(201);
    await manager.client.delete(`/check-records/${record.id}`).expect(204);

    const { body } = await postBulkSkip(manager, [task], clientId).expect(200);

    expect(body).toEqual({ skippedCount: 0, clientId });
  });

  it('refuses a bulk skip by staff', async () => {
    const { staff, tasks } = await createCheckFixture();

    expect((await postBulkSkip(staff, tasks)).status).toBe(403);
  });

  it('skips nothing if one task is in an inaccessible park', async () => {
    const { admin, manager, otherPark, task } = await createCheckFixture();
    const { body: otherTask } = await postOneOffTask(admin, { parkId: otherPark.id });

    await postBulkSkip(manager, [task, otherTask]).expect(404);

    expect(await listTaskIds(admin, { status: 'skipped' })).toEqual([]);
  });
});

describe('assigning and one-off tasks', () => {
  it('notifies the assignee', async () => {
    const { manager, staff, task } = await createCheckFixture();

    await manager.client
      .patch(`/tasks/${task.id}`)
      .send({ assigneeId: staff.memberId })
      .expect(200);

    const { body } = await staff.client.get('/notifications');
    expect(body.items).toContainEqual(
      expect.objectContaining({ kind: 'assignment', targetId: task.id }),
    );
  });

  it('refuses an assignee who cannot access the park', async () => {
    const { admin, staff, otherPark } = await createOrganisationFixture();

    const { body } = await postOneOffTask(admin, {
      parkId: otherPark.id,
      assigneeId: staff.memberId,
    });

    expect(body.fieldErrors).toHaveProperty('assigneeId');
  });

  it('changes only the fields of a one-off task that are sent', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    const { body: task } = await postOneOffTask(manager, {
      parkId: park.id,
      assigneeId: staff.memberId,
    });

    const { body } = await manager.client.patch(`/tasks/${task.id}`).send({ title: 'Paint it' });

    expect(body).toEqual({ ...task, title: 'Paint it' });
  });

  it('signs off a one-off task with a note and no answers', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    const { body: task } = await postOneOffTask(manager, { parkId: park.id }).expect(201);

    const { body } = await postRecord(staff, { taskId: task.id, answers: [], note: 'Done' }).expect(
      201,
    );

    expect(body).toMatchObject({ title: task.title, note: 'Done', templateId: null });
  });

  it('deletes a one-off task', async () => {
    const { manager, park } = await createOrganisationFixture();
    const { body: task } = await postOneOffTask(manager, { parkId: park.id });

    await manager.client.delete(`/tasks/${task.id}`).expect(204);

    expect(await listTaskIds(manager, {})).toEqual([]);
  });

  it.each(['patch', 'delete'])('refuses to %s a scheduled task', async method => {
    const { manager, task } = await createCheckFixture();

    const response = await manager.client[method](`/tasks/${task.id}`).send({ title: 'Other' });

    expect(response.status).toBe(409);
  });
});
