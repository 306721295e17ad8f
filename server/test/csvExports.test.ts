import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { describe, expect, it, vi } from 'vitest';
import { checkRecordDataset } from '../src/features/exports/checkRecords.js';
import { BATCH_SIZE } from '../src/features/exports/dataset.js';
import { buildAnswers, createCheckFixture, postRecord } from './support/checkFixtures.js';
import { insertTaskRows } from './support/complianceFixtures.js';
import { createTrainingFixture } from './support/documentFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createIncidentFixture, postIncident, postJob } from './support/incidentFixtures.js';
import { copyCheckRecord, getCsvRows } from './support/reportFixtures.js';
import { clock, pool } from './support/testServer.js';

const DATASETS = ['check-records', 'incidents', 'maintenance-jobs', 'training-records'];

describe('check records', () => {
  async function createRecordFixture(overrides = {}) {
    const fixture = await createCheckFixture();
    const response = await postRecord(fixture.staff, {
      taskId: fixture.task.id,
      ...overrides,
    }).expect(201);
    return { ...fixture, record: response.body };
  }

  it('writes a negative reading as a number, with its limits and London times', async () => {
    const { manager } = await createRecordFixture({ answers: buildAnswers({ ph: -18 }) });

    const { text } = await manager.client.get('/exports/check-records').expect(200);

    expect(text).toContain(
      ',2027-07-16 10:00,2027-07-16 09:00,Lena Górska,On time,pH,,-18,,7.2,7.8,Failed,',
    );
  });

  it.each(['=1+1', '+44 1539', '-18 in the freezer', '@Dylan'])(
    'keeps the note %s as text',
    async note => {
      const { manager } = await createRecordFixture({ note });

      const [row] = await getCsvRows(manager, 'check-records');

      expect(row.Note).toBe(`'${note}`);
    },
  );

  it('quotes a line break, so that the next line cannot start a row', async () => {
    const { manager } = await createRecordFixture({ note: 'Cloudy\n=1+1' });

    const { text } = await manager.client.get('/exports/check-records').expect(200);

    expect(text).toContain(',"Cloudy\n=1+1",');
  });

  it('writes each record once when several batches share a timestamp', async () => {
    const { manager, record } = await createRecordFixture();
    await copyCheckRecord(record.id, 2 * BATCH_SIZE);

    const rows = await getCsvRows(manager, 'check-records');

    expect(rows.filter(row => row.Item === 'pH')).toHaveLength(2 * BATCH_SIZE + 1);
  });

  it('holds no connection between batches', async () => {
    const { manager, record } = await createRecordFixture();
    await copyCheckRecord(record.id, 2 * BATCH_SIZE);

    await checkRecordDataset.readBatches({ db: pool, actor: manager, now: clock.now }, {}).next();

    expect(pool.idleCount).toBe(pool.totalCount);
  });

  it.each([
    ['manager', [{ Status: 'Deleted', Reading: '7.4', 'Deleted by': 'Dylan Morgan' }]],
    ['staff', []],
  ])('lists a deleted record only for managers (%s)', async (role, expectedRows) => {
    const fixture = await createRecordFixture();
    await fixture.manager.client.delete(`/check-records/${fixture.record.id}`).expect(204);

    const rows = await getCsvRows(fixture[role], 'check-records');

    expect(rows.filter(row => row.Item === 'pH')).toMatchObject(expectedRows);
  });

  it('lists a missed check, but not one that is still to come', async () => {
    const { manager } = await createCheckFixture();
    clock.advanceBy({ days: 1 });

    expect(await getCsvRows(manager, 'check-records')).toMatchObject([
      { Due: '2027-07-16 10:00', Status: 'Missed', 'Signed off': '' },
    ]);
  });

  it('writes each missed check once when several batches share a due time', async () => {
    const { manager, park } = await createOrganisationFixture();
    await insertTaskRows(park.id, Array(2 * BATCH_SIZE + 1).fill({ status: 'open' }));

    expect(await getCsvRows(manager, 'check-records')).toHaveLength(2 * BATCH_SIZE + 1);
  });

  it('lists a skipped check with who skipped it and why', async () => {
    const { manager, staff, task } = await createCheckFixture();
    await staff.client
      .post(`/tasks/${task.id}/skip`)
      .send({ clientId: randomUUID(), reason: 'Pool drained' });

    expect(await getCsvRows(manager, 'check-records')).toMatchObject([
      { Status: 'Skipped', 'Skipped by': 'Lena Górska', 'Reason for skipping': 'Pool drained' },
    ]);
  });
});

describe('an interrupted download', () => {
  /** Starts an endless export, and resolves when the client has its first bytes. */
  async function startDownload() {
    const { manager } = await createOrganisationFixture();
    const batches = new Readable({
      objectMode: true,
      read: () => batches.push(Array.from({ length: BATCH_SIZE }, () => [randomUUID()])),
    });
    vi.spyOn(checkRecordDataset, 'readBatches').mockImplementationOnce(async function* () {
      yield* batches;
    });
    const request = manager.client.get('/exports/check-records').buffer(false);
    const response = await request;
    return { batches, request, clientError: once(response, 'error') };
  }

  it('stops reading rows when the client disconnects', async () => {
    const { batches, request } = await startDownload();

    request.abort();

    await expect.poll(() => batches.destroyed, { timeout: 10_000 }).toBe(true);
  });

  it('fails the download when a later batch fails, so that a partial file is never shared', async () => {
    const { batches, clientError } = await startDownload();

    batches.destroy(new Error('Connection terminated'));

    expect(await clientError).toMatchObject([{ code: 'ECONNRESET' }]);
  });
});

describe('incidents', () => {
  it.each([
    ['manager', 'Mrs Ellis'],
    ['staff', 'Mrs Ellis'],
    ['colleague', 'Withheld'],
  ])('gives the %s "%s" as the people involved', async (reader, expectedText) => {
    const fixture = await createIncidentFixture({ people: 'Mrs Ellis' });

    const [row] = await getCsvRows(fixture[reader], 'incidents');

    expect(row['People involved']).toBe(expectedText);
  });

  it('bounds the range by London days', async () => {
    const { manager } = await createOrganisationFixture();
    for (const time of ['13T22:59', '13T23:00', '14T22:59', '14T23:00']) {
      await postIncident(manager, { occurredAt: `2027-07-${time}:00Z` });
    }

    const rows = await getCsvRows(manager, 'incidents', {
      startsOn: '2027-07-14',
      endsOn: '2027-07-14',
    });

    expect(rows.map(row => row.Happened)).toEqual(['2027-07-14 23:59', '2027-07-14 00:00']);
  });
});

it('exports only the jobs of accessible parks', async () => {
  const { admin, staff, otherPark } = await createOrganisationFixture();
  await postJob(staff, { title: 'Fix the gate' });
  await postJob(admin, { parkId: otherPark.id });

  expect(await getCsvRows(staff, 'maintenance-jobs')).toMatchObject([
    { Job: 'Fix the gate', Status: 'Open' },
  ]);
});

it.each([
  ['staff', ['Lena Górska']],
  ['manager', ['Dylan Morgan', 'Lena Górska']],
])('exports the training that %s can read', async (role, expectedNames) => {
  const fixture = await createOrganisationFixture();
  await createTrainingFixture(fixture.admin, fixture.staff);
  await createTrainingFixture(fixture.admin, fixture.manager);

  const rows = await getCsvRows(fixture[role], 'training-records');

  expect(rows.map(row => row.Person)).toEqual(expectedNames);
});

it.each(DATASETS)('writes an empty %s export as a byte order mark and a header', async dataset => {
  const { manager } = await createOrganisationFixture();

  const { text } = await manager.client
    .get(`/exports/${dataset}`)
    .expect('Content-Type', 'text/csv; charset=utf-8');

  expect(text).toMatch(/^\uFEFF[\w ,]+\r\n$/);
});

it.each(DATASETS)('hides the %s of an inaccessible park', async dataset => {
  const { manager, otherPark } = await createOrganisationFixture();

  await manager.client.get(`/exports/${dataset}`).query({ parkId: otherPark.id }).expect(404);
});
