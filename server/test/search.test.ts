import { beforeAll, describe, expect, it } from 'vitest';
import { refreshSearchCopiesJob } from '../src/worker/searchCopies.js';
import { createAssetFixture } from './support/assetFixtures.js';
import { postOneOffTask } from './support/checkFixtures.js';
import { createDocumentFixture, createTrainingFixture } from './support/documentFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { listItems, postIncident, postJob } from './support/incidentFixtures.js';
import { createRiskAssessmentFixture } from './support/riskFixtures.js';
import SEARCH_CASES from './support/searchCases.json' with { type: 'json' };
import { dependencies, drainJobQueue, pool } from './support/testServer.js';

const TEXT = 'Łukasz Górski’s café Wi-Fi mast';
let manager;

beforeAll(async () => {
  const fixture = await createOrganisationFixture();
  const parkId = fixture.park.id;
  ({ manager } = fixture);
  await postOneOffTask(manager, { parkId, title: TEXT }).expect(201);
  await postIncident(manager, { description: TEXT });
  await postJob(manager, { title: TEXT });
  await createDocumentFixture(manager, parkId, { title: TEXT });
  await createRiskAssessmentFixture(manager, { parkId, title: TEXT });
  await createTrainingFixture(manager, manager, { course: TEXT });
});

describe.each([
  '/tasks?filter=today',
  '/incidents',
  '/maintenance-jobs',
  '/documents',
  '/risk-assessments',
  '/training-records',
])('search of %s', path => {
  it.each([
    ['case and accents', 'LUKASZ GORSKI'],
    ['the kind of apostrophe', "Górski's"],
    ['a missing apostrophe or hyphen', 'gorskis wifi'],
    ['an added hyphen', 'cafe-mast'],
    ['word order and spacing', ' mast   café '],
  ])('ignores %s', async (_, search) => {
    expect(await listItems(manager, path, { search })).toHaveLength(1);
  });

  it('matches a short word at the start of a token', async () => {
    expect(await listItems(manager, path, { search: 'lu fi' })).toHaveLength(1);
  });

  it.each(['%', 'm_st', '\\'])('takes %s literally', async search => {
    expect(await listItems(manager, path, { search })).toEqual([]);
  });

  it('requires every word', async () => {
    expect(await listItems(manager, path, { search: 'café kiosk' })).toEqual([]);
  });
});

describe.each(SEARCH_CASES)('$text', ({ text, matches, mismatches }) => {
  let searchDocuments;

  beforeAll(async () => {
    const { manager, park } = await createOrganisationFixture();
    await createDocumentFixture(manager, park.id, { title: text });
    searchDocuments = search => listItems(manager, '/documents', { search });
  });

  it.each(matches)('is found by "%s"', async search => {
    expect(await searchDocuments(search)).toHaveLength(1);
  });

  it.each(mismatches)('is not found by "%s"', async search => {
    expect(await searchDocuments(search)).toEqual([]);
  });
});

describe('search by a related name', () => {
  it.each(['/maintenance-jobs', '/documents', '/tasks?filter=today'])(
    'follows a renamed asset in %s',
    async path => {
      const { manager, park } = await createOrganisationFixture();
      const asset = await createAssetFixture(manager.client, { parkId: park.id, name: 'Lodge 4' });
      await postJob(manager, { assetId: asset.id });
      await postOneOffTask(manager, { parkId: park.id, assetId: asset.id });
      await createDocumentFixture(manager, park.id, { assetId: asset.id });

      await manager.client.patch(`/assets/${asset.id}`).send({ name: 'Tŷ Gwyn' }).expect(200);
      await drainJobQueue();

      expect(await listItems(manager, path, { search: 'ty gwyn' })).toHaveLength(1);
      expect(await listItems(manager, path, { search: 'lodge 4' })).toEqual([]);
    },
  );

  it('is repaired by the scheduled job if a rename missed the record', async () => {
    const { manager, park } = await createOrganisationFixture();
    await postIncident(manager);
    await pool.query(`UPDATE parks SET name = 'Alder Wood' WHERE id = $1`, [park.id]);

    await refreshSearchCopiesJob.run(dependencies);

    expect(await listItems(manager, '/incidents', { search: 'alder' })).toHaveLength(1);
  });

  it('follows a renamed park in /incidents', async () => {
    const { admin, manager, park } = await createOrganisationFixture();
    await postIncident(manager);

    await admin.client.patch(`/parks/${park.id}`).send({ name: 'Alder Wood' }).expect(200);
    await drainJobQueue();

    expect(await listItems(manager, '/incidents', { search: 'alder' })).toHaveLength(1);
    expect(await listItems(manager, '/incidents', { search: 'birch' })).toEqual([]);
  });
});
