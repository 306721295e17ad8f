import { beforeEach, describe, expect, it } from 'vitest';
import { queryRows } from '../src/db/query.js';
import { mergeRollupsJob } from '../src/worker/rollups.js';
import { insertTaskRows } from './support/complianceFixtures.js';
import { createDocumentFixture, renewDocumentFixture } from './support/documentFixtures.js';
import { createMemberFixture, createOrganisationFixture } from './support/fixtures.js';
import { dependencies, pool } from './support/testServer.js';

const EXPIRED_ON = '2027-07-01';
let admin, park, otherPark;

beforeEach(async () => {
  ({ admin, park, otherPark } = await createOrganisationFixture());
});

async function getBody(member, path) {
  return (await member.client.get(path).expect(200)).body;
}

describe('totals of several parks', () => {
  let parks;

  // Each of five parks has one overdue task and one expired document.
  beforeEach(async () => {
    parks = [park, otherPark];
    for (const name of ['Alder Wood', 'Heather Glen', 'Otter Falls']) {
      parks.push((await admin.client.post('/parks').send({ name, postcode: 'LA23 1LF' })).body);
    }
    for (const { id } of parks) {
      await insertTaskRows(id, [{}]);
      await createDocumentFixture(admin, id, { expiresOn: EXPIRED_ON });
    }
  });

  async function listTotals(member) {
    const { items: modules } = await getBody(member, '/modules');
    return [
      modules.find(item => item.key === 'fire').overdueCount,
      (await getBody(member, '/compliance')).total.overdueCount,
      (await getBody(member, '/tasks?filter=overdue&includeCount=true')).totalCount,
      (await getBody(member, '/documents')).counts.expired,
    ];
  }

  describe.each([true, false])('with is_overdue_alert_sent = %s', isAlertSent => {
    beforeEach(() => pool.query('UPDATE tasks SET is_overdue_alert_sent = $1', [isAlertSent]));

    it.each([0, 1, 2, 4, 5])('cover only the %i parks of a manager', async parkCount => {
      const parkIds = parks.slice(0, parkCount).map(({ id }) => id);
      const manager = await createMemberFixture({ orgId: admin.orgId, role: 'manager', parkIds });

      expect(await listTotals(manager)).toEqual(Array(4).fill(parkCount));
    });

    it('omit a deleted park', async () => {
      await admin.client.delete(`/parks/${park.id}`).query({ name: park.name }).expect(204);

      expect(await listTotals(admin)).toEqual([4, 4, 4, 4]);
    });
  });
});

describe('document counts', () => {
  let document;
  const getCounts = async () => (await getBody(admin, '/documents')).counts;

  beforeEach(async () => {
    document = await createDocumentFixture(admin, park.id, { expiresOn: EXPIRED_ON });
  });

  it('follow a change of expiry date', async () => {
    await admin.client.patch(`/documents/${document.id}`).send({ expiresOn: null }).expect(200);

    expect(await getCounts()).toEqual({ expired: 0, expiring: 0, valid: 1 });
  });

  it('replace a document with its renewal', async () => {
    await renewDocumentFixture(admin, document);

    expect(await getCounts()).toEqual({ expired: 0, expiring: 0, valid: 1 });
  });

  it('restore a document when its renewal is deleted', async () => {
    const renewal = await renewDocumentFixture(admin, document);

    await admin.client.delete(`/documents/${renewal.id}`).expect(204);

    expect(await getCounts()).toEqual({ expired: 1, expiring: 0, valid: 0 });
  });

  it('are merged into one row a key, and none for a count of zero', async () => {
    await createDocumentFixture(admin, park.id, { expiresOn: '2028-07-16' });
    await renewDocumentFixture(admin, document, { expiresOn: '2028-07-16' });

    await Promise.all([mergeRollupsJob.run(dependencies), mergeRollupsJob.run(dependencies)]);

    const sql =
      'SELECT expires_on, document_count FROM document_counts WHERE scope_id = $1 ORDER BY 1';
    expect(await queryRows(pool, sql, [park.id])).toEqual([
      { expiresOn: '-infinity', documentCount: 2 },
      { expiresOn: '2028-07-16', documentCount: 2 },
    ]);
  });
});
