import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { generateTasksJob } from '../src/features/scheduling/backgroundJobs.js';
import { getParkDate } from '../src/utils/time.js';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  createHotTubs,
  createTemplateFixture,
  listTemplateTasks,
} from './support/templateFixtures.js';
import { clock, dependencies, pool, START_TIME } from './support/testServer.js';

let park, admin, manager;

beforeEach(async () => {
  // The job covers every park, so earlier tests' parks would slow it down.
  await pool.query('UPDATE parks SET deleted_at = created_at');
  ({ park, admin, manager } = await createOrganisationFixture());
});

const createTemplate = overrides =>
  createTemplateFixture(manager.client, { parkId: park.id, ...overrides });
const generateTasks = () => generateTasksJob.run(dependencies);

function editTemplate(template, changes) {
  return manager.client.patch(`/check-templates/${template.id}`).send(changes).expect(200);
}

function completeTask({ id: taskId, templateVersion }) {
  const answers = [
    { itemId: 'ph', value: 7.4 },
    { itemId: 'clarity', value: true },
  ];
  return manager.client
    .post('/check-records')
    .send({ clientId: randomUUID(), taskId, templateVersion, answers })
    .expect(201);
}

function skipTask(task) {
  return manager.client
    .post(`/tasks/${task.id}/skip`)
    .send({ clientId: randomUUID(), reason: 'Drained' })
    .expect(({ ok }) => expect(ok).toBe(true));
}

describe('the generation job', () => {
  it('writes no task when run a second time', async () => {
    const { template } = await createTemplate({ dueTimes: ['07:00', '08:00'] });
    const listRowVersions = async () =>
      (
        await pool.query('SELECT id, xmin FROM tasks WHERE template_id = $1 ORDER BY id', [
          template.id,
        ])
      ).rows;
    const expectedRows = await listRowVersions();
    clock.advanceBy({ hours: 5 });

    await generateTasks();

    expect(await listRowVersions()).toEqual(expectedRows);
  });

  it('extends the horizon by one day even if several processes run it', async () => {
    const { template, tasks } = await createTemplate({});
    clock.setNow('2027-07-16T23:01Z');

    await Promise.all([generateTasks(), generateTasks(), generateTasks()]);

    expect(await listTemplateTasks(template.id)).toMatchObject([...tasks, { dueOn: '2027-08-16' }]);
  });

  it('creates no overdue task after downtime longer than the horizon', async () => {
    const { template, tasks } = await createTemplate({});
    clock.setNow('2027-09-01T12:00Z');

    await generateTasks();

    const newTasks = (await listTemplateTasks(template.id)).slice(tasks.length);
    expect([newTasks[0].dueOn, newTasks.at(-1).dueOn]).toEqual(['2027-09-02', '2027-10-01']);
  });

  it('stops assigning tasks to a removed member', async () => {
    const { template } = await createTemplate({ defaultAssigneeId: manager.memberId });
    await admin.client.delete(`/members/${manager.memberId}`).expect(204);
    clock.advanceBy({ days: 1 });

    await generateTasks();

    expect((await listTemplateTasks(template.id)).at(-1).assigneeId).toBeNull();
  });
});

describe('assets and modules', () => {
  it('stop the future tasks of an asset that is out of service', async () => {
    const assetIds = await createHotTubs(manager.client, park.id, 2);
    const { template, tasks } = await createTemplate({ assetIds });

    await manager.client.patch(`/assets/${assetIds[0]}`).send({ active: false }).expect(200);

    expect(await listTemplateTasks(template.id)).toEqual(
      tasks.filter(task => task.assetId === assetIds[1]),
    );
  });

  it('do not make a template park-wide when its last asset is deleted', async () => {
    const [assetId] = await createHotTubs(manager.client, park.id, 1);
    const { template } = await createTemplate({ assetId });

    await manager.client.delete(`/assets/${assetId}`).expect(204);
    const { body } = await editTemplate(template, { title: 'Hot tub test' });

    expect(body).toMatchObject({ activeAssetCount: 0, nextDueAt: null });
    expect(await listTemplateTasks(template.id)).toEqual([]);
  });

  it('stop the future tasks of a module that is switched off', async () => {
    const { template } = await createTemplate({});

    await admin.client
      .patch(`/parks/${park.id}`)
      .send({ enabledModules: ['fire'] })
      .expect(200);
    await generateTasks();

    expect(await listTemplateTasks(template.id)).toEqual([]);
  });
});

describe('concurrency', () => {
  it('keeps every submission that races with an edit', async () => {
    const assetIds = await createHotTubs(manager.client, park.id, 8);
    const { template, tasks } = await createTemplate({ assetIds });
    const todayTasks = tasks.slice(0, assetIds.length);

    await Promise.all([
      editTemplate(template, { dueTimes: ['12:00'] }),
      generateTasks(),
      ...todayTasks.map(completeTask),
    ]);

    const doneTasks = (await listTemplateTasks(template.id)).filter(task => task.status === 'done');
    expect(doneTasks).toMatchObject(todayTasks.map(({ id }) => ({ id })));
  });

  it('applies simultaneous edits one after another', async () => {
    const { template } = await createTemplate({});
    const edits = [{ title: 'Filter check' }, { recurrence: 'monthly' }, { dueTimes: ['12:00'] }];

    await Promise.all(edits.map(edit => editTemplate(template, edit)));

    expect(await listTemplateTasks(template.id)).toMatchObject([
      { title: 'Filter check', templateVersion: 4, dueAt: new Date('2027-07-16T11:00Z') },
    ]);
  });
});

describe('any sequence of edits', () => {
  const isFutureOpen = task => task.status === 'open' && task.dueAt > clock.now;
  const getOccurrenceKey = task => `${task.dueAt.toISOString()}/${task.assetId}`;

  /** Calls `assertEdit` after each of a random series of edits, completions and skips. */
  async function checkEditProperty(assertEdit) {
    const assetIds = await createHotTubs(manager.client, park.id, 2);
    const stepArbitrary = fc.record({
      // The first step leaves the first day, whose 23:59 task depends on what preceded it.
      hours: fc.integer({ min: 16, max: 100 }),
      skippedIndex: fc.nat(5),
      changes: fc.record(
        {
          title: fc.constantFrom('Water test', 'Filter check'),
          recurrence: fc.constantFrom('daily', 'daily', 'weekly', 'monthly'),
          recurrenceInterval: fc.integer({ min: 1, max: 3 }),
          dueTimes: fc.subarray(['00:00', '10:00', '23:30'], { minLength: 1 }),
          assetIds: fc.subarray(assetIds),
          active: fc.constantFrom(true, true, false),
        },
        { requiredKeys: [] },
      ),
    });
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 2, maxLength: 4 }),
      async steps => {
        clock.setNow(START_TIME);
        const { template, tasks } = await createTemplate({});
        await completeTask(tasks[0]);
        for (const { hours, skippedIndex, changes } of steps) {
          clock.advanceBy({ hours });
          const skippedTask = (await listTemplateTasks(template.id)).filter(isFutureOpen)[
            skippedIndex
          ];
          if (skippedTask) {
            await skipTask(skippedTask);
          }
          const before = await listTemplateTasks(template.id);
          const { body: editedTemplate } = await editTemplate(template, changes);
          await assertEdit({ before, after: await listTemplateTasks(template.id), editedTemplate });
        }
      },
    );
    await fc.assert(property, { seed: 20270716, numRuns: 8 });
  }

  it('changes no done, skipped or overdue task, and adds none', async () => {
    await checkEditProperty(({ before, after }) => {
      expect(after.filter(task => !isFutureOpen(task))).toEqual(
        before.filter(task => !isFutureOpen(task)),
      );
    });
  });

  it('keeps the id of every occurrence that survives', async () => {
    await checkEditProperty(({ before, after }) => {
      const idsByKey = new Map(before.map(task => [getOccurrenceKey(task), task.id]));

      expect(after.map(task => task.id)).toEqual(
        after.map(task => idsByKey.get(getOccurrenceKey(task)) ?? task.id),
      );
    });
  });

  it('matches a new template with those settings on each later date without a skip', async () => {
    await checkEditProperty(async ({ after, editedTemplate }) => {
      const { tasks } = await createTemplate(editedTemplate);
      const skippedDates = after.filter(task => task.status === 'skipped').map(task => task.dueOn);
      const isCompared = ({ dueOn }) =>
        dueOn > getParkDate(clock.now) && !skippedDates.includes(dueOn);

      expect(after.filter(isCompared).map(getOccurrenceKey)).toEqual(
        tasks.filter(isCompared).map(getOccurrenceKey),
      );
    });
  });
});
