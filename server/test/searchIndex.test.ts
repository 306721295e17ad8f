import { beforeAll, describe, expect, it } from 'vitest';
import { postOneOffTask } from './support/checkFixtures.js';
import { createDocumentFixture } from './support/documentFixtures.js';
import { createMemberFixture } from './support/fixtures.js';
import {
  closeIncident,
  createParkTeamFixture,
  postIncident,
  postJob,
} from './support/incidentFixtures.js';
import { listEveryPage } from './support/pagination.js';
import { pool } from './support/testServer.js';

const buildTitles = length => Array.from({ length }, (_, index) => `Leaking tap ${100 + index}`);

// Each list is longer than a search scans without a match, so that it also reads the text index.
const TITLES = buildTitles(40);
const MULTI_PARK_TITLES = buildTitles(110);

async function postTask(member, body) {
  return (await postOneOffTask(member, body).expect(201)).body;
}

const RECORD_FACTORIES = {
  '/tasks?filter=today': (member, parkId, title) => postTask(member, { parkId, title }),
  '/tasks?filter=overdue': (member, parkId, title) =>
    postTask(member, { parkId, title, dueAt: '2027-07-01T09:00:00Z' }),
  '/incidents': (member, parkId, description) => postIncident(member, { parkId, description }),
  '/maintenance-jobs': (member, parkId, title) => postJob(member, { parkId, title }),
  '/documents': (member, parkId, title) => createDocumentFixture(member, parkId, { title }),
};

async function listIds(member, path, query) {
  return (await listEveryPage(member, path, query)).map(record => record.id);
}

const searchIds = (member, path, search) => listIds(member, path, { search, limit: 1 });

describe.each(Object.entries(RECORD_FACTORIES))('search of a long %s', (path, createRecord) => {
  let fixture;
  let records;

  beforeAll(async () => {
    fixture = await createParkTeamFixture();
    const { manager, park } = fixture;
    records = await Promise.all(TITLES.map(title => createRecord(manager, park.id, title)));
  });

  it('finds a record at any index of the list', async () => {
    const results = await Promise.all(TITLES.map(title => searchIds(fixture.manager, path, title)));

    expect(results).toEqual(records.map(record => [record.id]));
  });

  it('returns each match once, in the order of the list', async () => {
    const expectedIds = await listIds(fixture.manager, path, { limit: 500 });

    expect(await searchIds(fixture.manager, path, 'leaking')).toEqual(expectedIds);
  });

  it('excludes a match at an inaccessible park', async () => {
    await createRecord(fixture.admin, fixture.otherPark.id, 'Broken barrier');

    expect(await searchIds(fixture.manager, path, 'barrier')).toEqual([]);
  });

  it('excludes a record that has only the ends of a word', async () => {
    await createRecord(fixture.manager, fixture.park.id, 'Overflowing drain');

    expect(await searchIds(fixture.manager, path, 'overflowrflowing')).toEqual([]);
  });
});

it('finds frequent task texts that are absent from the start of the list', async () => {
  const { manager, park } = await createParkTeamFixture();
  const parkId = park.id;
  const dueAt = '2027-07-16T12:00:00Z';
  await Promise.all(TITLES.map(() => postTask(manager, { parkId, title: 'Oil the gate', dueAt })));
  const tasks = await Promise.all(TITLES.map(title => postTask(manager, { parkId, title })));

  const ids = await searchIds(manager, '/tasks?filter=today', 'leaking');

  expect(ids).toEqual(tasks.map(task => task.id).sort());
});

describe('search of an old incident with a filter', () => {
  let manager;
  let incident;

  beforeAll(async () => {
    ({ manager } = await createParkTeamFixture());
    const fields = {
      type: 'fire',
      severity: 'high',
      riddor: true,
      description: 'Leaking gas pipe',
    };
    incident = await postIncident(manager, { ...fields, occurredAt: '2027-01-01T09:00:00Z' });
    await closeIncident(manager, incident);
    await Promise.all(TITLES.map(description => postIncident(manager, { description })));
  });

  it.each(['type=fire', 'severity=high', 'riddor=true', 'isOpen=false', 'status=closed'])(
    'finds only it by %s',
    async filter => {
      expect(await searchIds(manager, `/incidents?${filter}`, 'leaking')).toEqual([incident.id]);
    },
  );
});

describe.each([3, 12])('search across %i parks', parkCount => {
  let fixture;
  let manager;

  beforeAll(async () => {
    fixture = await createParkTeamFixture();
    const parkIds = [];
    for (let index = 0; index < parkCount; index += 1) {
      const body = { name: `Park ${index}`, postcode: 'LA23 1LF' };
      parkIds.push((await fixture.admin.client.post('/parks').send(body).expect(201)).body.id);
    }
    manager = await createMemberFixture({
      orgId: fixture.organisation.id,
      role: 'manager',
      parkIds,
    });
  });

  describe.each(Object.entries(RECORD_FACTORIES))('of %s', (path, createRecord) => {
    let records;

    beforeAll(async () => {
      records = await Promise.all(
        MULTI_PARK_TITLES.map((title, index) =>
          createRecord(manager, manager.parkIds[index % parkCount], title),
        ),
      );
    });

    it('finds a record at any index of the list', async () => {
      const results = await Promise.all(
        MULTI_PARK_TITLES.map(title => searchIds(manager, path, title)),
      );

      expect(results).toEqual(records.map(record => [record.id]));
    });

    it('excludes a match at an inaccessible park', async () => {
      await createRecord(fixture.admin, fixture.park.id, 'Broken barrier');

      expect(await searchIds(manager, path, 'barrier')).toEqual([]);
    });
  });
});

describe('search of matches that are older than six weeks', () => {
  const TIMES = ['2027-07-01', '2027-06-20', '2027-06-01', '2027-01-01'].map(
    date => `${date}T09:00:00Z`,
  );
  const BACKDATE_SQL = {
    '/incidents': 'UPDATE incidents SET occurred_at = $2 WHERE id = $1',
    '/maintenance-jobs': `UPDATE maintenance_jobs SET status = 'done', created_at = $2 WHERE id = $1`,
  };

  it.each(['/incidents', '/maintenance-jobs'])('pages through %s in order', async path => {
    const { admin, park } = await createParkTeamFixture();
    const createRecord = title => RECORD_FACTORIES[path](admin, park.id, title);
    await Promise.all(TITLES.map(createRecord));
    const matches = await Promise.all(TIMES.map(() => createRecord('Broken barrier')));
    await Promise.all(
      matches.map(({ id }, index) => pool.query(BACKDATE_SQL[path], [id, TIMES[index]])),
    );

    const ids = await listIds(admin, path, { search: 'barrier', limit: 3 });

    expect(ids).toEqual(matches.map(({ id }) => id));
  });

  it('lists an old unfinished job before recent done ones', async () => {
    const { admin, park } = await createParkTeamFixture();
    const createJob = title => postJob(admin, { parkId: park.id, title, priority: 'low' });
    await Promise.all(TITLES.map(createJob));
    const [openJob, ...doneJobs] = await Promise.all(TIMES.map(() => createJob('Broken barrier')));
    await pool.query(`UPDATE maintenance_jobs SET created_at = '2026-01-01' WHERE id = $1`, [
      openJob.id,
    ]);
    await Promise.all(
      doneJobs.map(({ id }) => pool.query(BACKDATE_SQL['/maintenance-jobs'], [id, TIMES[0]])),
    );

    const [firstId] = await searchIds(admin, '/maintenance-jobs', 'barrier');

    expect(firstId).toBe(openJob.id);
  });
});

describe('search of the people in an old incident', () => {
  let fixture;
  let incident;

  beforeAll(async () => {
    fixture = await createParkTeamFixture();
    const occurredAt = '2027-01-01T09:00:00Z';
    incident = await postIncident(fixture.staff, { people: 'Mrs Okafor', occurredAt });
    await Promise.all(TITLES.map(description => postIncident(fixture.staff, { description })));
  });

  it.each(['manager', 'staff'])('finds it for the %s, who may read them', async role => {
    expect(await searchIds(fixture[role], '/incidents', 'okafor')).toEqual([incident.id]);
  });

  it('does not find it for a colleague of its reporter', async () => {
    expect(await searchIds(fixture.colleague, '/incidents', 'okafor')).toEqual([]);
  });
});
