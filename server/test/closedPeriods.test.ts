import { describe, expect, it } from 'vitest';
import { createOrganisationFixture } from './support/fixtures.js';
import { createTemplateFixture, listTemplateTasks } from './support/templateFixtures.js';
import { clock } from './support/testServer.js';

/** A park with one template, on 16 July 2027. */
async function createParkFixture(templateOverrides = {}) {
  const { park, manager, staff } = await createOrganisationFixture();
  const { template, tasks } = await createTemplateFixture(manager.client, {
    parkId: park.id,
    ...templateOverrides,
  });
  const postPeriod = (startsOn, endsOn, client = manager.client) =>
    client.post('/closed-periods').send({ parkId: park.id, startsOn, endsOn });
  return {
    client: manager.client,
    staff,
    tasks,
    postPeriod,
    /** Returns the new period's path. */
    addPeriod: async (startsOn, endsOn) =>
      `/closed-periods/${(await postPeriod(startsOn, endsOn).expect(201)).body.id}`,
    listTasks: () => listTemplateTasks(template.id),
    listDueDates: async () => (await listTemplateTasks(template.id)).map(task => task.dueOn),
  };
}

describe('a closed period', () => {
  it('removes the daily tasks from its first day to its last', async () => {
    const { addPeriod, listDueDates } = await createParkFixture();

    await addPeriod('2027-07-17', '2027-08-14');

    expect(await listDueDates()).toEqual(['2027-07-16', '2027-08-15']);
  });

  it('keeps tasks that are already overdue', async () => {
    const { addPeriod, listDueDates } = await createParkFixture();
    clock.advanceBy({ days: 1 });

    await addPeriod('2027-07-01', '2027-12-31');

    expect(await listDueDates()).toEqual(['2027-07-16']);
  });

  it('does not affect a template that runs during closed periods', async () => {
    const { addPeriod, listTasks, tasks } = await createParkFixture({
      runsDuringClosedPeriod: true,
    });

    await addPeriod('2027-07-17', '2027-12-31');

    expect(await listTasks()).toEqual(tasks);
  });

  it('restores the same tasks when deleted', async () => {
    const { client, addPeriod, listTasks, tasks } = await createParkFixture();
    const path = await addPeriod('2027-07-16', '2027-12-31');

    await client.delete(path).expect(204);

    expect(await listTasks()).toMatchObject(tasks.map(({ id }) => ({ id, status: 'open' })));
  });

  it('is listed latest first', async () => {
    const { staff, addPeriod } = await createParkFixture();
    await addPeriod('2027-11-01', '2027-11-30');
    await addPeriod('2028-11-01', '2028-11-30');

    const { body } = await staff.client.get('/closed-periods').expect(200);

    expect(body.items).toMatchObject([{ startsOn: '2028-11-01' }, { startsOn: '2027-11-01' }]);
  });

  it.each(['2027-10-31', '2028-11-01'])('cannot run from 2027-11-01 to %s', async endsOn => {
    const { postPeriod } = await createParkFixture();

    const { body } = await postPeriod('2027-11-01', endsOn).expect(422);

    expect(body.fieldErrors).toHaveProperty('endsOn');
  });

  it('cannot be added, edited or deleted by staff', async () => {
    const { staff, postPeriod, addPeriod } = await createParkFixture();
    const path = await addPeriod('2027-11-01', '2027-11-30');

    await postPeriod('2027-12-01', '2027-12-31', staff.client).expect(403);
    await staff.client.patch(path).send({ note: 'Winter' }).expect(403);
    await staff.client.delete(path).expect(403);
  });
});

describe('a yearly check inside a closed period', () => {
  const YEARLY_CHECK = { recurrence: 'yearly', startsOn: '2027-07-20' };

  it('moves to the first open day after adjacent periods', async () => {
    const { addPeriod, listDueDates } = await createParkFixture(YEARLY_CHECK);

    await addPeriod('2027-07-18', '2027-07-31');
    await addPeriod('2027-08-01', '2027-08-04');

    expect(await listDueDates()).toEqual(['2027-08-05']);
  });

  it('returns to its own date if the period is deleted before then', async () => {
    const { client, addPeriod, listDueDates } = await createParkFixture(YEARLY_CHECK);
    const path = await addPeriod('2027-07-16', '2027-07-31');

    await client.delete(path).expect(204);

    expect(await listDueDates()).toEqual(['2027-07-20']);
  });

  it('is due today if the period is deleted after its date', async () => {
    const { client, addPeriod, listTasks } = await createParkFixture(YEARLY_CHECK);
    const path = await addPeriod('2027-07-18', '2027-12-31');
    clock.setNow('2027-07-25T07:00Z');

    await client.delete(path).expect(204);

    expect(await listTasks()).toMatchObject([{ dueAt: new Date('2027-07-25T09:00Z') }]);
  });

  it('is due at 23:59 if the period is ended in the past, after the due time', async () => {
    const { client, addPeriod, listTasks } = await createParkFixture(YEARLY_CHECK);
    const path = await addPeriod('2027-07-18', '2027-12-31');
    clock.setNow('2027-07-25T15:00Z');

    await client.patch(path).send({ endsOn: '2027-07-22' }).expect(200);

    expect(await listTasks()).toMatchObject([{ dueAt: new Date('2027-07-25T22:59Z') }]);
  });

  it('stays due if the period is deleted on the morning that the park reopens', async () => {
    const { client, addPeriod, listDueDates } = await createParkFixture(YEARLY_CHECK);
    const path = await addPeriod('2027-07-18', '2027-07-24');
    clock.setNow('2027-07-25T07:00Z');

    await client.delete(path).expect(204);

    expect(await listDueDates()).toEqual(['2027-07-25']);
  });

  it('is not repeated if the period is added after its task fell due', async () => {
    const { addPeriod, listDueDates } = await createParkFixture(YEARLY_CHECK);
    clock.setNow('2027-07-25T15:00Z');

    await addPeriod('2027-07-18', '2027-07-31');

    expect(await listDueDates()).toEqual(['2027-07-20']);
  });
});
