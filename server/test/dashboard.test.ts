import { beforeEach, describe, expect, it } from 'vitest';
import { insertTaskRows } from './support/complianceFixtures.js';
import { createDocumentFixture } from './support/documentFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { postIncident } from './support/incidentFixtures.js';
import { createHotTubs, createTemplateFixture } from './support/templateFixtures.js';
import { clock, START_TIME } from './support/testServer.js';

const DONE = { status: 'done' };
const SKIPPED = { status: 'skipped' };
const OVERDUE = { status: 'open' };
const DUE_TONIGHT = { dueAt: '2027-07-16T22:59:00Z' };

let admin, manager, staff, park, otherPark;

beforeEach(async () => {
  ({ admin, manager, staff, park, otherPark } = await createOrganisationFixture());
});

const getDashboard = async member => (await member.client.get('/dashboard').expect(200)).body;
const getParkSummary = async () => (await getDashboard(staff)).parks[0];

describe('the compliance score', () => {
  it.each([
    ['no tasks', [], null],
    ['a task that is not yet due', [DUE_TONIGHT], null],
    ['a task done early today', [{ ...DUE_TONIGHT, ...DONE }], 100],
    ['a removed task', [DONE, { status: 'removed' }], 100],
    ['skipped and overdue tasks', [DONE, SKIPPED, OVERDUE], 33],
    ['an exact half, 12.5', [DONE, ...Array(7).fill(SKIPPED)], 13],
    ['the first instant of the window', [{ dueAt: '2027-06-16T23:00:00Z' }], 0],
    ['the last instant before the window', [{ dueAt: '2027-06-16T22:59:59.999Z' }], null],
    ['a task done ahead of tomorrow', [{ ...DONE, dueAt: '2027-07-16T23:00:00Z' }], null],
  ])('handles %s', async (_description, tasks, expectedPercent) => {
    await insertTaskRows(park.id, tasks);

    expect((await getParkSummary()).compliancePercent).toBe(expectedPercent);
  });

  it('divides summed counts for all parks', async () => {
    await insertTaskRows(park.id, Array(9).fill(DONE));
    await insertTaskRows(otherPark.id, [OVERDUE]);

    expect((await getDashboard(admin)).compliancePercent).toBe(90);
  });
});

describe('the park summaries', () => {
  it.each([
    ['a higher score', [DONE]],
    ['no score', []],
  ])('put a low score before %s', async (_description, tasks) => {
    await insertTaskRows(park.id, tasks);
    await insertTaskRows(otherPark.id, [DONE, SKIPPED]);

    const { parks } = await getDashboard(admin);

    expect(parks.map(({ name }) => name)).toEqual(['Gull Point', 'Birch Park']);
  });

  it('omit inaccessible parks', async () => {
    await insertTaskRows(otherPark.id, [OVERDUE]);

    expect(await getDashboard(staff)).toMatchObject({ scoredCount: 0, parks: [{ id: park.id }] });
  });

  it('count overdue tasks from before the window', async () => {
    await insertTaskRows(park.id, [{ dueAt: '2025-01-01T09:00:00Z' }]);

    expect((await getParkSummary()).overdueCount).toBe(1);
  });

  it.each([
    [0, { dueTodayCount: 1, overdueCount: 0 }],
    [1, { dueTodayCount: 0, overdueCount: 1 }],
  ])('classify a task %i s after dueAt', async (seconds, expectedCounts) => {
    await insertTaskRows(park.id, [{ dueAt: START_TIME }]);

    clock.advanceBy({ seconds });

    expect(await getParkSummary()).toMatchObject(expectedCounts);
  });

  it.each([
    [{ status: 'investigating' }, 1],
    [{ status: 'closed', closureNote: 'Step repaired.' }, 0],
  ])('count an incident updated with %j as %i open', async (changes, expectedCount) => {
    const incident = await postIncident(staff, { parkId: park.id });

    await manager.client.patch(`/incidents/${incident.id}`).send(changes).expect(200);

    expect((await getParkSummary()).openIncidentCount).toBe(expectedCount);
  });

  it.each([
    ['2027-07-16', true],
    ['2027-07-17', false],
  ])('report a closed period on %s as isClosedToday %s', async (date, expectedIsClosed) => {
    const period = { parkId: park.id, startsOn: date, endsOn: date };

    await manager.client.post('/closed-periods').send(period).expect(201);

    expect((await getParkSummary()).isClosedToday).toBe(expectedIsClosed);
  });

  it('name the counted incidents that the caller reported', async () => {
    const { clientId } = await postIncident(staff, { parkId: park.id });
    await postIncident(manager, { parkId: park.id });

    expect((await getParkSummary()).ownIncidentClientIds).toEqual([clientId]);
  });

  it.each([
    ['2027-07-15', 1, 0],
    ['2027-07-16', 0, 1],
    ['2027-08-15', 0, 1],
    ['2027-08-16', 0, 0],
  ])(
    'count expiresOn %s as %i expired and %i expiring',
    async (expiresOn, expiredDocumentCount, expiringDocumentCount) => {
      await createDocumentFixture(manager, park.id, { issuedOn: '2026-07-01', expiresOn });

      expect(await getParkSummary()).toMatchObject({ expiredDocumentCount, expiringDocumentCount });
    },
  );
});

describe('the module summaries', () => {
  const ON_DEMAND = { recurrence: 'on_demand', dueTimes: [] };

  async function getPoolSchedule() {
    const { body } = await staff.client.get('/modules').query({ parkId: park.id }).expect(200);
    return body.items.find(({ key }) => key === 'pool_hottub').schedule;
  }

  it.each([
    ['none', []],
    ['paused', [{ active: false }]],
    ['on_demand', [ON_DEMAND, { active: false }]],
    ['recurring', [ON_DEMAND, {}]],
  ])('report the schedule %s', async (expectedSchedule, templates) => {
    for (const template of templates) {
      await createTemplateFixture(manager.client, { parkId: park.id, ...template });
    }

    expect(await getPoolSchedule()).toBe(expectedSchedule);
  });

  it.each([
    ['closed', false],
    ['recurring', true],
  ])(
    'report %s in a closed period if runsDuringClosedPeriod is %s',
    async (expectedSchedule, runsDuringClosedPeriod) => {
      await createTemplateFixture(manager.client, { parkId: park.id, runsDuringClosedPeriod });
      const period = { parkId: park.id, startsOn: '2027-07-16', endsOn: '2027-07-20' };

      await manager.client.post('/closed-periods').send(period).expect(201);

      expect(await getPoolSchedule()).toBe(expectedSchedule);
    },
  );

  it.each([
    ['no_assets', 1],
    ['recurring', 2],
  ])('report %s when one of %i assets is inactive', async (expectedSchedule, assetCount) => {
    const assetIds = await createHotTubs(manager.client, park.id, assetCount);
    await createTemplateFixture(manager.client, { parkId: park.id, assetIds });

    await manager.client.patch(`/assets/${assetIds[0]}`).send({ active: false }).expect(200);

    expect(await getPoolSchedule()).toBe(expectedSchedule);
  });
});

it('lists the scored modules of the breakdown worst first', async () => {
  await insertTaskRows(park.id, [
    { moduleKey: 'fire', ...DONE },
    { moduleKey: 'gas', ...OVERDUE },
    { moduleKey: 'waste', ...DUE_TONIGHT },
  ]);

  const { body } = await staff.client.get('/compliance').expect(200);

  expect(body.modules.map(({ moduleKey }) => moduleKey)).toEqual(['gas', 'fire']);
});

it.each(['/dashboard', '/compliance', '/modules'])(
  'returns 404 from %s for an inaccessible park',
  path => staff.client.get(path).query({ parkId: otherPark.id }).expect(404),
);
