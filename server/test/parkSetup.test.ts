import { describe, expect, it } from 'vitest';
import { STARTER_FACILITIES } from '../src/features/starterLibrary/facilities.js';
import { buildStarterCopy } from '../src/features/starterLibrary/starterCopies.js';
import { STARTER_TEMPLATES } from '../src/features/starterLibrary/templates/index.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createHotTubs, listTemplateTasks } from './support/templateFixtures.js';

const selectHotTubs = assetCount => ({ facilities: [{ key: 'hot-tubs', assetCount }] });

async function createSetupFixture() {
  const fixture = await createOrganisationFixture();
  const { client } = fixture.manager;
  const path = `/parks/${fixture.park.id}/setup`;
  const listItems = async listPath =>
    (await client.get(listPath).query({ limit: 500 }).expect(200)).body.items;
  return {
    ...fixture,
    client,
    path,
    listItems,
    applySetup: async body => (await client.post(path).send(body).expect(200)).body,
    findWaterTest: async () =>
      (await listItems('/check-templates')).find(
        ({ starterKey }) => starterKey === 'hot-tub-chlorine-test',
      ),
  };
}

describe('the starter library', () => {
  it('has only templates that the template schema accepts unchanged', () => {
    for (const starter of STARTER_TEMPLATES) {
      const { title, items, recurrence, recurrenceInterval, dueTimes } = starter;

      const copy = buildStarterCopy(starter, crypto.randomUUID(), [], '2027-07-16');

      expect(copy).toMatchObject({ title, items, recurrence, recurrenceInterval, dueTimes });
    }
  });

  it('lists the templates of one module', async () => {
    const { listItems } = await createSetupFixture();

    const starters = await listItems('/starter-templates?moduleKey=gas');

    expect(starters).toEqual(STARTER_TEMPLATES.filter(starter => starter.moduleKey === 'gas'));
  });

  it('summarises every template with its item count', async () => {
    const { listItems } = await createSetupFixture();

    expect(await listItems('/starter-summaries')).toMatchObject(
      STARTER_TEMPLATES.map(({ key, items }) => ({ key, itemCount: items.length })),
    );
  });

  it('lists the key of a template that the park has added', async () => {
    const { client, park, applySetup } = await createSetupFixture();
    await applySetup(selectHotTubs(1));

    const { body } = await client.get(`/parks/${park.id}/starter-keys`).expect(200);

    expect(body.starterKeys).toContain('hot-tub-chlorine-test');
  });

  it('omits the key of a deleted template', async () => {
    const { client, park, applySetup, findWaterTest } = await createSetupFixture();
    await applySetup(selectHotTubs(1));
    await client.delete(`/check-templates/${(await findWaterTest()).id}`).expect(204);

    const { body } = await client.get(`/parks/${park.id}/starter-keys`).expect(200);

    expect(body.starterKeys).not.toContain('hot-tub-chlorine-test');
  });
});

describe('park set-up', () => {
  it('schedules 60 hot tubs twice a day with one template', async () => {
    const { applySetup, findWaterTest } = await createSetupFixture();

    const result = await applySetup(selectHotTubs(60));

    expect(result).toEqual({
      createdTemplateCount: 4,
      updatedTemplateCount: 0,
      createdAssetCount: 60,
    });
    expect(await listTemplateTasks((await findWaterTest()).id)).toHaveLength(60 * 2 * 31);
  });

  it('starts only daily checks on the first day, and spreads out the others', async () => {
    const { applySetup, listItems } = await createSetupFixture();

    await applySetup({ facilities: STARTER_FACILITIES.map(({ key }) => ({ key })) });

    const startDates = (await listItems('/check-templates'))
      .filter(template => !['daily', 'on_demand'].includes(template.recurrence))
      .map(template => template.startsOn);
    const countsPerDate = startDates.map(date => startDates.filter(other => other === date).length);
    expect(startDates).not.toContain('2027-07-16');
    expect(Math.max(...countsPerDate)).toBeLessThanOrEqual(5);
  });

  it('adds nothing more when repeated, even simultaneously', async () => {
    const { applySetup, listItems } = await createSetupFixture();

    await Promise.all([applySetup(selectHotTubs(3)), applySetup(selectHotTubs(3))]);

    expect(await listItems('/check-templates')).toHaveLength(4);
    expect(await listItems('/assets')).toHaveLength(3);
  });

  it('extends existing templates when the count rises', async () => {
    const { applySetup, findWaterTest } = await createSetupFixture();
    await applySetup(selectHotTubs(2));

    const result = await applySetup(selectHotTubs(3));

    expect(result).toEqual({
      createdTemplateCount: 0,
      updatedTemplateCount: 2,
      createdAssetCount: 1,
    });
    expect(await findWaterTest()).toMatchObject({ activeAssetCount: 3 });
  });

  it('counts renamed assets and numbers new ones after the highest', async () => {
    const { client, park, applySetup, listItems } = await createSetupFixture();
    const [renamedId, deletedId] = await createHotTubs(client, park.id, 3);
    await client.patch(`/assets/${renamedId}`).send({ name: 'Lodge 9' }).expect(200);
    await client.delete(`/assets/${deletedId}`).expect(204);

    await applySetup(selectHotTubs(3));

    expect((await listItems('/assets')).map(asset => asset.name)).toEqual([
      'Hot tub 3',
      'Hot tub 4',
      'Lodge 9',
    ]);
  });

  it('omits excluded checks', async () => {
    const { applySetup, findWaterTest } = await createSetupFixture();

    await applySetup({ ...selectHotTubs(1), excludedStarterKeys: ['hot-tub-chlorine-test'] });

    expect(await findWaterTest()).toBeUndefined();
  });

  it('can start on a later date', async () => {
    const { applySetup, findWaterTest } = await createSetupFixture();

    await applySetup({ ...selectHotTubs(1), startsOn: '2028-03-01' });

    expect(await findWaterTest()).toMatchObject({ nextDueAt: '2028-03-01T11:00:00.000Z' });
  });

  it('reports what the park already has', async () => {
    const { client, path, applySetup } = await createSetupFixture();
    await applySetup(selectHotTubs(2));

    const { body } = await client.get(path).expect(200);

    expect(body.facilities.find(facility => facility.key === 'hot-tubs')).toMatchObject({
      asset: { existingCount: 2 },
      checks: Array(4).fill({ isAdded: true }),
    });
  });

  it('refuses a facility whose module is switched off', async () => {
    const { admin, park, client, path } = await createSetupFixture();
    await admin.client
      .patch(`/parks/${park.id}`)
      .send({ enabledModules: ['fire'] })
      .expect(200);

    await client.post(path).send(selectHotTubs(2)).expect(422);
  });

  it('names the limit when the park has more assets than one check can cover', async () => {
    const { park, client, path } = await createSetupFixture();
    const batch = { parkId: park.id, moduleKey: 'pool_hottub', type: 'Hot tub', firstNumber: 1 };
    for (const namePrefix of ['Lodge', 'Cabin', 'Pod']) {
      await client
        .post('/assets/batch')
        .send({ ...batch, namePrefix, lastNumber: 334 })
        .expect(201);
    }

    const { body } = await client.post(path).send(selectHotTubs(undefined)).expect(422);

    expect(body.message).toBe('Choose up to 1,000 assets.');
  });

  it('is limited to the park’s managers', async () => {
    const { staff, otherPark, client, path } = await createSetupFixture();

    await staff.client.post(path).send(selectHotTubs(2)).expect(403);
    await client.post(`/parks/${otherPark.id}/setup`).send(selectHotTubs(2)).expect(404);
  });
});
