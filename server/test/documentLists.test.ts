import { describe, expect, it } from 'vitest';
import { buildExpiryCondition } from '../src/features/documents/expiry.js';
import { createDocumentFixture, renewDocumentFixture } from './support/documentFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { listEveryPage } from './support/pagination.js';
import { createAssetFixture } from './support/assetFixtures.js';
import { clock, pool } from './support/testServer.js';

const { manager, park } = await createOrganisationFixture();

const assetIds = {};
for (const name of ['Lodge 2', 'Lodge 10', 'Lodge 9', 'Tŷ Gwyn', 'Old caravan']) {
  const asset = { parkId: park.id, moduleKey: 'gas', name, active: name !== 'Old caravan' };
  assetIds[name] = (await createAssetFixture(manager.client, asset)).id;
}

// In the expected order. Today is 16 July 2027.
const DOCUMENTS = [
  { title: 'Expired yesterday', expiresOn: '2027-07-15', assetId: assetIds['Lodge 9'] },
  { title: 'Expires in 31 days', expiresOn: '2027-08-16', assetId: assetIds['Tŷ Gwyn'] },
  { title: 'Boiler manual', category: 'other', assetId: assetIds['Lodge 10'] },
  { title: 'Installer’s certificate', assetId: assetIds['Lodge 9'] },
  { title: 'Expires today', moduleKey: 'coshh', expiresOn: '2027-07-16' },
  { title: 'Expires in 30 days', moduleKey: 'coshh', expiresOn: '2027-08-15' },
  { title: 'Zone 2 plan', moduleKey: 'fire', category: 'policy' },
  { title: 'Zone 10 plan', moduleKey: 'fire', category: 'policy' },
];
for (const document of DOCUMENTS.toReversed()) {
  await createDocumentFixture(manager, park.id, document);
}

async function listTitles(query) {
  return (await listEveryPage(manager, '/documents', query)).map(document => document.title);
}

describe('GET /documents', () => {
  it.each([1, 3, 50])('orders by module urgency, expiry and title in pages of %i', async limit => {
    expect(await listTitles({ limit })).toEqual(DOCUMENTS.map(document => document.title));
  });

  it.each([
    [{ expiryStatus: 'expired' }, ['Expired yesterday']],
    [{ expiryStatus: 'expiring' }, ['Expires today', 'Expires in 30 days']],
    [{ moduleKey: 'fire' }, ['Zone 2 plan', 'Zone 10 plan']],
    [{ category: 'other' }, ['Boiler manual']],
    [{ search: ' PLAN  10 ' }, ['Zone 10 plan']],
    [{ search: "installer's" }, ['Installer’s certificate']],
    [{ search: 'ty gwyn' }, ['Expires in 31 days']],
    [
      { search: 'expire', limit: 1 },
      ['Expired yesterday', 'Expires today', 'Expires in 30 days', 'Expires in 31 days'],
    ],
    [{ search: 'expires', expiryStatus: 'valid' }, ['Expires in 31 days']],
    [{ search: '%' }, []],
    [{ search: '\\ plan' }, []],
  ])('filters by %j', async (query, expectedTitles) => {
    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('filters by asset', async () => {
    expect(await listTitles({ assetId: assetIds['Lodge 10'] })).toEqual(['Boiler manual']);
  });

  it('counts every status whatever the page or status filter', async () => {
    const response = await manager.client.get('/documents?limit=1&expiryStatus=expired');

    expect(response.body.counts).toEqual({ expired: 1, expiring: 2, valid: 5 });
  });

  it('expires a document at midnight in London', async () => {
    clock.setNow('2027-07-16T23:00:00Z');

    expect(await listTitles({ expiryStatus: 'expired' })).toContain('Expires today');
  });
});

describe('GET /document-coverage', () => {
  const query = { parkId: park.id, moduleKey: 'gas', limit: 1 };

  it('lists in-service assets by their first certificate to expire, gaps first', async () => {
    const assets = await listEveryPage(manager, '/document-coverage', query);

    expect(assets).toMatchObject([
      { name: 'Lodge 2', status: 'missing' },
      { name: 'Lodge 10', status: 'missing' },
      { name: 'Lodge 9', status: 'expired' },
      { name: 'Tŷ Gwyn', status: 'valid' },
    ]);
  });

  it('counts the assets of every page', async () => {
    const response = await manager.client.get('/document-coverage').query(query);

    expect(response.body.counts).toEqual({ missing: 2, expired: 1, expiring: 0, valid: 1 });
  });
});

it('keeps the module order of the first page when a renewal changes it', async () => {
  const { admin, otherPark } = await createOrganisationFixture();
  const gasRecord = await createDocumentFixture(admin, otherPark.id, { expiresOn: '2027-07-15' });
  await createDocumentFixture(admin, otherPark.id, { moduleKey: 'fire', title: 'Fire plan' });
  const { body: firstPage } = await admin.client.get('/documents').query({ limit: 1 });

  await renewDocumentFixture(admin, gasRecord);

  const laterItems = await listEveryPage(admin, '/documents', { cursor: firstPage.nextCursor });
  expect(laterItems.map(document => document.title)).toContain('Fire plan');
});

it.each(['expired', 'expiring', 'valid'])(
  'agrees with get_expiry_status on which dates are %s',
  async status => {
    const { rows } = await pool.query(
      `SELECT expires_on FROM (SELECT $1::date + generate_series(-2, 32) UNION SELECT NULL) AS dates (expires_on)
     WHERE (${buildExpiryCondition(status, '$1')}) <> (get_expiry_status(expires_on, $1) = $2)`,
      ['2027-07-16', status],
    );

    expect(rows).toEqual([]);
  },
);

describe('a list of over 200 documents', () => {
  const getTitles = (moduleKey, count) =>
    Array.from({ length: count }, (_, index) => `${moduleKey} record ${index + 1}`);

  it('pages in order across parks', async () => {
    const { admin, park, otherPark } = await createOrganisationFixture();
    const { id } = await createDocumentFixture(admin, park.id, { expiresOn: '2027-07-15' });
    await pool.query(
      `INSERT INTO documents (park_id, module_key, title, category, file_id, issued_on, uploaded_by,
         uploaded_by_name, created_at)
       SELECT CASE WHEN number % 3 = 0 THEN $2 ELSE park_id END, key, key || ' record ' || number,
         category, file_id, issued_on, uploaded_by, uploaded_by_name, created_at
       FROM documents, generate_series(1, 110) AS number, unnest(ARRAY['fire', 'gas']) AS key
       WHERE id = $1`,
      [id, otherPark.id],
    );

    const documents = await listEveryPage(admin, '/documents');

    const expectedTitles = ['Gas record', ...getTitles('gas', 110), ...getTitles('fire', 110)];
    expect(documents.map(document => document.title)).toEqual(expectedTitles);
  });
});
