import { describe, expect, it } from 'vitest';
import { sendTaskAlertsJob } from '../src/features/notifications/backgroundJobs.js';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  countParkNotifications,
  createDueTaskFixture,
  deleteParkFixture,
  listNotifications,
} from './support/notificationFixtures.js';
import { createTemplateFixture } from './support/templateFixtures.js';
import { clock, dependencies } from './support/testServer.js';

const runJob = () => sendTaskAlertsJob.run(dependencies);

async function runJobAfter(duration) {
  clock.advanceBy(duration);
  await runJob();
}

describe('task reminders', () => {
  it('reminds park staff an hour before an unassigned task is due', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    const task = await createDueTaskFixture(manager, park, 60);

    await runJob();

    expect(await listNotifications(staff)).toMatchObject([
      {
        kind: 'due',
        targetType: 'task',
        targetId: task.id,
        dueAt: task.dueAt,
        title: 'Due soon: Pool water test',
        body: 'Birch Park · Due 10:00',
      },
    ]);
  });

  it('sends nothing more than an hour before', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    await createDueTaskFixture(manager, park, 61);

    await runJob();

    expect(await listNotifications(staff)).toEqual([]);
  });

  it('reminds only the assignee of an assigned task', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    await createDueTaskFixture(manager, park, 30, { assigneeId: staff.memberId });

    await runJob();

    expect(await listNotifications(staff, 'due')).toHaveLength(1);
    expect(await listNotifications(manager, 'due')).toEqual([]);
  });

  it('does not remind an admin who is not assigned to the park', async () => {
    const { admin, park } = await createOrganisationFixture();
    await admin.client.patch(`/members/${admin.memberId}`).send({ parkIds: [] }).expect(200);
    await createDueTaskFixture(admin, park, 30);

    await runJob();

    expect(await listNotifications(admin)).toEqual([]);
  });

  it('groups the tasks that share a park and a due time', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    for (const title of ['Pool water test', 'Hot tub test', 'Rescue equipment']) {
      await createDueTaskFixture(manager, park, 30, { title });
    }

    await runJob();

    expect(await listNotifications(staff)).toMatchObject([
      {
        targetType: 'task_list',
        targetId: park.id,
        title: '3 checks are due soon',
        body: 'Birch Park · Due 09:30 · Hot tub test, Pool water test and 1 more',
      },
    ]);
  });

  it('adds a later task to the existing reminder for its due time', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    await createDueTaskFixture(manager, park, 30);
    await runJob();
    await createDueTaskFixture(manager, park, 30, { moduleKey: 'fire' });

    await runJob();

    expect(await listNotifications(staff)).toMatchObject([
      { targetType: 'task_list', title: '2 checks are due soon', moduleKey: null },
    ]);
  });
});

describe('overdue alerts', () => {
  it('alerts managers, and not staff, once dueAt has passed', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    const task = await createDueTaskFixture(manager, park, 30);

    await runJobAfter({ minutes: 31 });

    expect(await listNotifications(manager)).toMatchObject([
      { kind: 'overdue', targetId: task.id, title: 'Overdue: Pool water test' },
    ]);
    expect(await listNotifications(staff)).toEqual([]);
  });

  it('alerts an unassigned admin only about the parks that have no manager', async () => {
    const { admin, park, otherPark } = await createOrganisationFixture();
    await admin.client.patch(`/members/${admin.memberId}`).send({ parkIds: [] }).expect(200);
    await createDueTaskFixture(admin, park, 30);
    await createDueTaskFixture(admin, otherPark, 30);

    await runJobAfter({ hours: 1 });

    expect(await listNotifications(admin)).toMatchObject([{ parkId: otherPark.id }]);
  });

  it('leaves out a skipped task', async () => {
    const { manager, park } = await createOrganisationFixture();
    const task = await createDueTaskFixture(manager, park, 30);
    await manager.client.post(`/tasks/${task.id}/skip`).send({ reason: 'Pool drained' });

    await runJobAfter({ hours: 1 });

    expect(await listNotifications(manager)).toEqual([]);
  });

  it('sends each missed alert once after downtime, and no reminder for a past time', async () => {
    const { manager, park } = await createOrganisationFixture();
    await createTemplateFixture(manager.client, { parkId: park.id });

    await runJobAfter({ days: 2, hours: 3 });
    await runJobAfter({ minutes: 1 });

    const notifications = await listNotifications(manager);
    expect(notifications.map(({ kind }) => kind)).toEqual(['overdue', 'overdue', 'overdue']);
  });

  it('sends one complete alert when several processes run at once', async () => {
    const { manager, park } = await createOrganisationFixture();
    await Promise.all(Array.from({ length: 8 }, () => createDueTaskFixture(manager, park, 30)));
    clock.advanceBy({ hours: 1 });

    await Promise.all([runJob(), runJob(), runJob()]);

    expect(await listNotifications(manager)).toMatchObject([{ title: '8 checks are overdue' }]);
  });

  it('creates nothing for a deleted park', async () => {
    const { admin, park } = await createOrganisationFixture();
    await createDueTaskFixture(admin, park, 30);
    clock.advanceBy({ hours: 1 });
    await deleteParkFixture(admin, park);

    await runJob();

    expect(await countParkNotifications(park)).toBe(0);
  });
});
