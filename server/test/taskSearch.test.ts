import { describe, expect, it } from 'vitest';
import { refreshSearchCopiesJob } from '../src/worker/searchCopies.js';
import { createAssetFixture } from './support/assetFixtures.js';
import { createCheckFixture, postOneOffTask, postRecord } from './support/checkFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { listEveryPage } from './support/pagination.js';
import { clock, dependencies, pool } from './support/testServer.js';

const runRefreshJob = () => refreshSearchCopiesJob.run(dependencies);

/** Bounds the search horizon first, as it is on a running server. */
async function createSearchFixture() {
  await runRefreshJob();
  return createCheckFixture({ title: 'Pool water test' });
}

async function searchTaskIds(member, filter, query = {}) {
  const tasks = await listEveryPage(member, '/tasks', { filter, search: 'water', ...query });
  return tasks.map(task => task.id);
}

describe('GET /tasks with search', () => {
  it('matches words of the title and the asset’s name together', async () => {
    const { manager, park } = await createSearchFixture();
    const asset = await createAssetFixture(manager.client, { parkId: park.id, name: 'Lodge 14' });
    const { body: task } = await postOneOffTask(manager, { parkId: park.id, assetId: asset.id });

    expect(await searchTaskIds(manager, 'today', { search: 'lodge 1 sign' })).toEqual([task.id]);
  });

  it('excludes an inaccessible park', async () => {
    const { admin, staff, otherPark, task } = await createSearchFixture();
    await postOneOffTask(admin, { parkId: otherPark.id, title: 'Water meter' }).expect(201);

    expect(await searchTaskIds(staff, 'today')).toEqual([task.id]);
  });

  it.each([
    ['dueToday', 1],
    ['missed', 0],
  ])('applies the filter %s', async (filter, taskIndex) => {
    const { staff, tasks } = await createSearchFixture();
    clock.advanceBy({ days: 1 });

    expect(await searchTaskIds(staff, filter)).toEqual([tasks[taskIndex].id]);
  });

  it('counts the matches', async () => {
    const { manager, park } = await createSearchFixture();
    await postOneOffTask(manager, { parkId: park.id }).expect(201);

    const { body } = await manager.client.get('/tasks?filter=today&search=water&includeCount=true');

    expect(body.totalCount).toBe(1);
  });

  it.each([undefined, 'onTime'])('refuses the filter %s', async filter => {
    const { manager } = await createOrganisationFixture();

    await manager.client.get('/tasks').query({ filter, search: 'water' }).expect(422);
  });
});

describe('search after a task changes', () => {
  it('still finds a completed task among today’s', async () => {
    const { staff, task } = await createSearchFixture();

    await postRecord(staff, { taskId: task.id }).expect(201);

    expect(await searchTaskIds(staff, 'today')).toEqual([task.id]);
  });

  it('no longer finds a completed task among the overdue', async () => {
    const { staff, task } = await createSearchFixture();
    clock.advanceBy({ days: 1 });

    await postRecord(staff, { taskId: task.id }).expect(201);

    expect(await searchTaskIds(staff, 'overdue')).toEqual([]);
  });

  it('finds an old task that was reopened', async () => {
    const { staff, task } = await createSearchFixture();
    const { body: record } = await postRecord(staff, { taskId: task.id }).expect(201);
    clock.advanceBy({ days: 1 });
    await runRefreshJob();

    await staff.client.delete(`/check-records/${record.id}`).expect(204);

    expect(await searchTaskIds(staff, 'overdue')).toEqual([task.id]);
  });

  it('finds a task that was completed and reopened today among those due', async () => {
    const { staff, task } = await createSearchFixture();
    const { body: record } = await postRecord(staff, { taskId: task.id }).expect(201);
    await runRefreshJob();

    await staff.client.delete(`/check-records/${record.id}`).expect(204);

    expect(await searchTaskIds(staff, 'dueToday')).toEqual([task.id]);
  });

  it('finds a task by its new title', async () => {
    const { manager, park } = await createSearchFixture();
    const { body: task } = await postOneOffTask(manager, { parkId: park.id });

    await manager.client.patch(`/tasks/${task.id}`).send({ title: 'Oil the gate' }).expect(200);

    expect(await searchTaskIds(manager, 'today', { search: 'gate' })).toEqual([task.id]);
  });

  it('finds a task by its new assignee', async () => {
    const { manager, staff, task } = await createSearchFixture();
    const assigneeId = staff.memberId;

    await manager.client.patch(`/tasks/${task.id}`).send({ assigneeId }).expect(200);

    expect(await searchTaskIds(staff, 'today', { assigneeId })).toEqual([task.id]);
  });

  it('finds a task that was brought forward to today', async () => {
    const { manager, park } = await createSearchFixture();
    const dueAt = '2027-08-16T15:00:00Z';
    const { body: task } = await postOneOffTask(manager, { parkId: park.id, dueAt });

    await manager.client.patch(`/tasks/${task.id}`).send({ dueAt: '2027-07-16T15:00:00Z' });

    expect(await searchTaskIds(manager, 'today', { search: 'sign' })).toEqual([task.id]);
  });

  it('no longer finds a task that was postponed beyond the horizon', async () => {
    const { manager, park } = await createSearchFixture();
    const { body: task } = await postOneOffTask(manager, { parkId: park.id });

    await manager.client.patch(`/tasks/${task.id}`).send({ dueAt: '2027-08-16T15:00:00Z' });

    expect(await searchTaskIds(manager, 'today', { search: 'sign' })).toEqual([]);
  });

  it('indexes a title and an asset name of the greatest byte length', async () => {
    const { manager, park } = await createSearchFixture();
    // Each of these Hangul syllables decomposes to nine bytes.
    const name = Array.from({ length: 120 }, (_, index) =>
      String.fromCharCode(0xac01 + index * 84),
    ).join('');
    const asset = await createAssetFixture(manager.client, { parkId: park.id, name });

    await postOneOffTask(manager, { parkId: park.id, assetId: asset.id, title: name }).expect(201);
  });
});

describe('the search horizon', () => {
  it('holds the next day’s tasks before that day starts', async () => {
    const { staff, tasks } = await createSearchFixture();

    clock.advanceBy({ days: 1 });

    expect(await searchTaskIds(staff, 'today')).toEqual([tasks[1].id]);
  });

  it('adds the tasks that fell due during downtime', async () => {
    const { staff, tasks } = await createSearchFixture();
    clock.advanceBy({ days: 4 });

    await runRefreshJob();

    const expectedIds = tasks
      .slice(0, 4)
      .map(task => task.id)
      .reverse();
    expect(await searchTaskIds(staff, 'overdue', { limit: 3 })).toEqual(expectedIds);
  });

  it('drops the entry of a task that was completed on an earlier day', async () => {
    const { staff, task } = await createSearchFixture();
    await postRecord(staff, { taskId: task.id }).expect(201);
    clock.advanceBy({ days: 1 });

    await runRefreshJob();

    const { rowCount } = await pool.query('SELECT FROM task_search_entries WHERE id = $1', [
      task.id,
    ]);
    expect(rowCount).toBe(0);
  });
});
