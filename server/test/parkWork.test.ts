import { describe, expect, it } from 'vitest';
import { createAssetFixture } from './support/assetFixtures.js';
import { createCheckFixture, postOneOffTask, postRecord } from './support/checkFixtures.js';
import { clock } from './support/testServer.js';

async function getParkWork({ staff, park }, syncToken?) {
  return (await staff.client.get('/park-work').query({ parkId: park.id, syncToken }).expect(200))
    .body;
}

describe('GET /park-work', () => {
  it('holds daily tasks for today and seven more days, with their checklist and the team', async () => {
    const fixture = await createCheckFixture();

    const work = await getParkWork(fixture);

    expect(work.tasks.map(task => task.id)).toEqual(fixture.tasks.slice(0, 8).map(task => task.id));
    expect(work.versions).toMatchObject([{ version: 1, items: fixture.template.items }]);
    expect(work.reference.members).toHaveLength(3);
  });

  it('holds every generated task of a weekly check', async () => {
    const fixture = await createCheckFixture({ recurrence: 'weekly' });

    expect((await getParkWork(fixture)).tasks).toHaveLength(fixture.tasks.length);
  });

  it('holds the checklist of an on-demand check', async () => {
    const fixture = await createCheckFixture({ recurrence: 'on_demand', dueTimes: [] });

    expect((await getParkWork(fixture)).versions).toMatchObject([
      { templateId: fixture.template.id },
    ]);
  });

  it('holds the earlier version that an overdue task answers', async () => {
    const fixture = await createCheckFixture();
    clock.advanceBy({ days: 1 });
    await fixture.manager.client
      .patch(`/check-templates/${fixture.template.id}`)
      .send({ title: 'Pool test' });

    const work = await getParkWork(fixture);

    expect(work.tasks[0]).toMatchObject({ status: 'overdue', templateVersion: 1 });
    expect(work.versions.map(({ version }) => version).sort()).toEqual([1, 2]);
  });

  it('sends only the completed task after a sign-off', async () => {
    const fixture = await createCheckFixture();
    const { syncToken } = await getParkWork(fixture);
    await postRecord(fixture.staff, { taskId: fixture.task.id }).expect(201);

    const update = await getParkWork(fixture, syncToken);

    expect(update).toMatchObject({
      tasks: [{ id: fixture.task.id, status: 'done' }],
      versions: [],
    });
    expect(update.reference).toBeUndefined();
  });

  it('reports a removed task as a change', async () => {
    const fixture = await createCheckFixture();
    const { syncToken } = await getParkWork(fixture);
    const { body: task } = await postOneOffTask(fixture.manager, { parkId: fixture.park.id });
    await fixture.manager.client.delete(`/tasks/${task.id}`).expect(204);

    expect((await getParkWork(fixture, syncToken)).tasks).toContainEqual({
      ...task,
      status: 'removed',
    });
  });

  it('sends a new closed period in a snapshot', async () => {
    const fixture = await createCheckFixture();
    const { syncToken } = await getParkWork(fixture);
    const period = { startsOn: '2027-11-01', endsOn: '2028-02-29' };

    await fixture.manager.client
      .post('/closed-periods')
      .send({ parkId: fixture.park.id, ...period })
      .expect(201);

    expect((await getParkWork(fixture, syncToken)).reference.closedPeriods).toEqual([period]);
  });

  it.each([
    ['the next day', () => clock.advanceBy({ days: 1 })],
    ['a new asset', ({ manager, park }) => createAssetFixture(manager.client, { parkId: park.id })],
  ])('sends a snapshot for %s', async (_cause, causeChange) => {
    const fixture = await createCheckFixture();
    const { syncToken } = await getParkWork(fixture);

    await causeChange(fixture);

    expect((await getParkWork(fixture, syncToken)).reference).toBeDefined();
  });
});

describe('GET /park-progress', () => {
  it('counts today’s tasks and all overdue tasks of each accessible park', async () => {
    const { staff, park, tasks } = await createCheckFixture({ dueTimes: ['10:00', '16:00'] });
    clock.advanceBy({ days: 1 });
    await postRecord(staff, { taskId: tasks[2].id }).expect(201);

    const { body } = await staff.client.get('/park-progress').expect(200);

    expect(body.items).toEqual([
      { parkId: park.id, openCount: 1, doneCount: 1, skippedCount: 0, overdueCount: 2 },
    ]);
  });
});
