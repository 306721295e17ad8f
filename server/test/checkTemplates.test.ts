import { beforeEach, describe, expect, it } from 'vitest';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  buildTemplateBody,
  createHotTubs,
  createTemplateFixture,
  listTemplateTasks,
} from './support/templateFixtures.js';
import { clock, pool } from './support/testServer.js';

let park, otherPark, admin, manager, staff;

beforeEach(async () => {
  ({ park, otherPark, admin, manager, staff } = await createOrganisationFixture());
});

const createTemplate = overrides =>
  createTemplateFixture(manager.client, { parkId: park.id, ...overrides });
const postTemplate = (client, overrides) =>
  client.post('/check-templates').send(buildTemplateBody({ parkId: park.id, ...overrides }));
const patchTemplate = (template, body) =>
  manager.client.patch(`/check-templates/${template.id}`).send(body).expect(200);

describe('creating a template', () => {
  it('needs only a title, items, a recurrence and a due time', async () => {
    const { template, tasks } = await createTemplate({
      dueTimes: undefined,
      dueTime: '9:30',
      items: [{ label: 'Freezer', kind: 'number', min: null, max: -18 }],
    });

    expect(template).toMatchObject({
      version: 1,
      dueTimes: ['09:30'],
      startsOn: '2027-07-16',
      nextDueAt: '2027-07-16T08:30:00.000Z',
    });
    expect(template.items).toEqual([
      {
        id: expect.any(String),
        label: 'Freezer',
        kind: 'number',
        max: -18,
        allowNotApplicable: false,
      },
    ]);
    expect(tasks).toHaveLength(31);
  });

  it('makes one task per distinct asset and due time', async () => {
    const assetIds = await createHotTubs(manager.client, park.id, 3);

    const { tasks } = await createTemplate({
      assetIds: [...assetIds, assetIds[0]],
      dueTimes: ['17:00', '11:00', '17:00'],
    });

    expect(tasks).toHaveLength(3 * 2 * 31);
  });

  it('makes no tasks for an on-demand check', async () => {
    const { template, tasks } = await createTemplate({ recurrence: 'on_demand' });

    expect(template).toMatchObject({ dueTimes: [], nextDueAt: null });
    expect(tasks).toEqual([]);
  });

  it('reports a next due time beyond the 30-day horizon', async () => {
    const { template, tasks } = await createTemplate({
      recurrence: 'yearly',
      startsOn: '2027-01-10',
    });

    expect(tasks).toEqual([]);
    expect(template.nextDueAt).toBe('2028-01-10T10:00:00.000Z');
  });

  it.each([
    ['title', { title: ' ' }],
    ['items', { items: [] }],
    ['items', { items: Array(2).fill({ id: 'ph', label: 'pH', kind: 'text' }) }],
    ['items.0.max', { items: [{ label: 'pH', kind: 'number', min: 8, max: 0 }] }],
    ['dueTimes', { dueTimes: [] }],
    ['dueTimes.0', { dueTimes: ['24:00'] }],
    ['recurrenceInterval', { recurrenceInterval: 0 }],
    ['startsOn', { startsOn: '2027-02-30' }],
  ])('refuses an invalid %s', async (fieldName, overrides) => {
    const { body } = await postTemplate(manager.client, overrides).expect(422);

    expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
  });

  it('refuses more than 2,000 tasks a day', async () => {
    const assetIds = await createHotTubs(manager.client, park.id, 401);

    await postTemplate(manager.client, {
      assetIds,
      dueTimes: ['10:00', '11:00', '12:00', '13:00', '14:00'],
    }).expect(422);
  });

  it('refuses an asset of another park', async () => {
    const [assetId] = await createHotTubs(admin.client, otherPark.id, 1);

    await postTemplate(admin.client, { assetId }).expect(422);
  });

  it('refuses an assignee of another park', async () => {
    await postTemplate(admin.client, {
      parkId: otherPark.id,
      defaultAssigneeId: staff.memberId,
    }).expect(422);
  });

  it('refuses a module that is switched off', async () => {
    await admin.client
      .patch(`/parks/${park.id}`)
      .send({ enabledModules: ['fire'] })
      .expect(200);

    await postTemplate(manager.client, {}).expect(422);
  });
});

describe('access', () => {
  it('refuses every write by staff', async () => {
    const { template } = await createTemplate({});

    await postTemplate(staff.client, {}).expect(403);
    await staff.client.patch(`/check-templates/${template.id}`).send({ active: false }).expect(403);
    await staff.client.delete(`/check-templates/${template.id}`).expect(403);
  });

  it('hides a template of an inaccessible park', async () => {
    const { template } = await createTemplateFixture(admin.client, { parkId: otherPark.id });

    await manager.client.get(`/check-templates/${template.id}`).expect(404);
    await manager.client.delete(`/check-templates/${template.id}`).expect(404);
  });
});

it('pages a module’s templates by title', async () => {
  await createTemplate({ title: 'Water test' });
  await createTemplate({ title: 'Backwash' });
  await createTemplate({ title: 'Alarm test', moduleKey: 'fire' });
  const getPage = cursor =>
    manager.client
      .get('/check-templates')
      .query({ moduleKey: 'pool_hottub', limit: 1, cursor })
      .expect(200);

  const { body: firstPage } = await getPage(undefined);
  const { body: secondPage } = await getPage(firstPage.nextCursor);

  expect(firstPage.items).toMatchObject([{ title: 'Backwash' }]);
  expect(secondPage).toMatchObject({ items: [{ title: 'Water test' }], nextCursor: null });
});

describe('editing a template', () => {
  it('keeps the ids of surviving occurrences and moves them to the new version', async () => {
    const { template, tasks } = await createTemplate({});

    await patchTemplate(template, { title: 'Morning test' });

    expect(await listTemplateTasks(template.id)).toMatchObject(
      tasks.map(({ id }) => ({ id, title: 'Morning test', templateVersion: 2 })),
    );
  });

  it('keeps earlier versions', async () => {
    const { template } = await createTemplate({});

    await patchTemplate(template, { items: [{ label: 'Notes', kind: 'text' }] });

    const { rows } = await pool.query(
      'SELECT items FROM check_template_versions WHERE template_id = $1 ORDER BY version',
      [template.id],
    );
    expect(rows).toMatchObject([{ items: template.items }, { items: [{ label: 'Notes' }] }]);
  });

  it('creates no version when nothing changes', async () => {
    const { template } = await createTemplate({});

    const { body } = await patchTemplate(template, template);

    expect(body).toEqual(template);
  });

  it('keeps the first day’s 23:59 task', async () => {
    const { template, tasks } = await createTemplate({ dueTimes: ['08:00'] });

    await patchTemplate(template, { dueTimes: ['07:00'] });

    const [firstTask] = await listTemplateTasks(template.id);
    expect(firstTask).toMatchObject({ id: tasks[0].id, dueAt: new Date('2027-07-16T22:59Z') });
  });

  it('adds no 23:59 task beside an overdue one', async () => {
    const { template } = await createTemplate({});
    clock.advanceBy({ hours: 3 });

    const { body } = await patchTemplate(template, { title: 'Morning test' });

    expect(body.nextDueAt).toBe('2027-07-17T09:00:00.000Z');
  });

  it('applies a new default assignee except to manually assigned tasks', async () => {
    const { template, tasks } = await createTemplate({});
    await manager.client
      .patch(`/tasks/${tasks[0].id}`)
      .send({ assigneeId: manager.memberId })
      .expect(200);

    await patchTemplate(template, { defaultAssigneeId: staff.memberId });

    const [firstTask, secondTask] = await listTemplateTasks(template.id);
    expect([firstTask.assigneeId, secondTask.assigneeId]).toEqual([
      manager.memberId,
      staff.memberId,
    ]);
  });

  it('removes future tasks while paused and restores them on resume', async () => {
    const { template, tasks } = await createTemplate({});

    const { body: pausedTemplate } = await patchTemplate(template, { active: false });
    const tasksWhilePaused = await listTemplateTasks(template.id);
    await patchTemplate(template, { active: true });

    expect([pausedTemplate.nextDueAt, tasksWhilePaused]).toEqual([null, []]);
    expect(await listTemplateTasks(template.id)).toMatchObject(tasks.map(({ id }) => ({ id })));
  });
});

it('keeps only the overdue tasks of a deleted template', async () => {
  const { template, tasks } = await createTemplate({});
  clock.advanceBy({ hours: 3 });

  await manager.client.delete(`/check-templates/${template.id}`).expect(204);

  await manager.client.get(`/check-templates/${template.id}`).expect(404);
  expect(await listTemplateTasks(template.id)).toEqual([tasks[0]]);
});
