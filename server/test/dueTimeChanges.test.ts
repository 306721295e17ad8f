import { beforeEach, describe, expect, it } from 'vitest';
import { reconcileTasks } from '../src/features/scheduling/service.js';
import { formatParkTime } from '../src/utils/time.js';
import { postRecord } from './support/checkFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  createHotTubs,
  createTemplateFixture,
  listTemplateTasks,
} from './support/templateFixtures.js';
import { clock, pool } from './support/testServer.js';

let park, manager;

beforeEach(async () => {
  ({ park, manager } = await createOrganisationFixture());
});

const createTemplate = overrides =>
  createTemplateFixture(manager.client, { parkId: park.id, ...overrides });
const editTemplate = (template, changes) =>
  manager.client.patch(`/check-templates/${template.id}`).send(changes).expect(200);
const completeTask = task => postRecord(manager, { taskId: task.id }).expect(201);

describe('changing a due time', () => {
  const TODAY = '2027-07-16';

  /** Returns "HH:mm status" for each task of `template` due on `date`. */
  async function describeTasksOn(template, date) {
    const tasks = await listTemplateTasks(template.id);
    return tasks
      .filter(task => task.dueOn === date)
      .map(task => `${formatParkTime(task.dueAt, 'HH:mm')} ${task.status}`);
  }

  it('moves the task of only the assets not yet checked today', async () => {
    const assetIds = await createHotTubs(manager.client, park.id, 2);
    const { template, tasks } = await createTemplate({ assetIds });
    await completeTask(tasks[0]);

    await editTemplate(template, { dueTimes: ['17:00'] });
    await reconcileTasks(pool, park.id, clock.now);

    expect(await describeTasksOn(template, TODAY)).toEqual(['10:00 done', '17:00 open']);
  });

  it('does not repeat a monthly check that was done early', async () => {
    const { template, tasks } = await createTemplate({
      recurrence: 'monthly',
      startsOn: '2027-07-20',
    });
    await completeTask(tasks[0]);

    await editTemplate(template, { dueTimes: ['17:00'] });

    expect(await describeTasksOn(template, '2027-07-20')).toEqual(['10:00 done']);
  });

  it('adds no task beside an overdue one', async () => {
    const { template } = await createTemplate({});
    clock.advanceBy({ hours: 3 });

    await editTemplate(template, { dueTimes: ['17:00'] });

    expect(await describeTasksOn(template, TODAY)).toEqual(['10:00 open']);
  });

  it('keeps the second check of a day whose first is done', async () => {
    const { template, tasks } = await createTemplate({ dueTimes: ['10:00', '17:00'] });
    await completeTask(tasks[0]);

    await editTemplate(template, { dueTimes: ['11:00', '18:00'] });

    expect(await describeTasksOn(template, TODAY)).toEqual(['10:00 done', '18:00 open']);
  });

  it.each(['daily', 'yearly'])(
    'makes an open %s task due at 23:59 if the new time has passed',
    async recurrence => {
      const { template } = await createTemplate({ recurrence, startsOn: '2026-07-16' });

      await editTemplate(template, { dueTimes: ['07:00'] });
      await reconcileTasks(pool, park.id, clock.now);

      expect(await describeTasksOn(template, TODAY)).toEqual(['23:59 open']);
    },
  );

  it('makes the second check of a day due at 23:59 if its new time has passed', async () => {
    const { template, tasks } = await createTemplate({
      dueTimes: ['10:00', '17:00'],
      startsOn: '2027-07-01',
    });
    await completeTask(tasks[0]);
    clock.advanceBy({ hours: 3 });

    await editTemplate(template, { dueTimes: ['10:00', '11:00'] });
    await reconcileTasks(pool, park.id, clock.now);

    expect(await describeTasksOn(template, TODAY)).toEqual(['10:00 done', '23:59 open']);
  });

  it('adds no 23:59 task when the day’s later due time is removed', async () => {
    const { template, tasks } = await createTemplate({
      dueTimes: ['10:00', '17:00'],
      startsOn: '2027-07-01',
    });
    await completeTask(tasks[0]);
    clock.advanceBy({ hours: 3 });

    await editTemplate(template, { dueTimes: ['10:00'] });

    expect(await describeTasksOn(template, TODAY)).toEqual(['10:00 done']);
  });
});
