import { min } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { queryRows } from '../src/db/query.js';
import { runInTransaction } from '../src/db/transaction.js';
import { claimTaskGroups } from '../src/features/notifications/taskAlertQueries.js';
import { mergeRollupsJob } from '../src/worker/rollups.js';
import { insertTaskRows } from './support/complianceFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { clock, dependencies, pool } from './support/testServer.js';

const HALF_HOUR_MS = 1_800_000;
const DAY_MS = 86_400_000;
const MODULE_KEYS = ['fire', 'gas', 'pool_hottub'];
const TASK_FILTERS = [
  undefined,
  'overdue',
  'dueToday',
  'today',
  'onTime',
  'late',
  'missed',
  'skipped',
  'failed',
];
const londonDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });

const getDayNumber = instant => Date.parse(londonDateFormat.format(instant)) / DAY_MS;
const getAgeInDays = task => getDayNumber(clock.now) - getDayNumber(task.dueAt);
const isOverdue = task => task.status === 'open' && task.dueAt < clock.now;

/** The reference implementation, which shares no code or SQL with the server. */
function countExpected(tasks) {
  const windowTasks = tasks.filter(task => getAgeInDays(task) >= 0 && getAgeInDays(task) < 30);
  const done = windowTasks.filter(task => task.status === 'done');
  const overdueCount = windowTasks.filter(isOverdue).length;
  const skippedCount = windowTasks.filter(task => task.status === 'skipped').length;
  const scoredCount = done.length + overdueCount + skippedCount;
  const compliancePercent = scoredCount
    ? Math.floor((200 * done.length + scoredCount) / (2 * scoredCount))
    : null;
  return {
    score: { doneCount: done.length, scoredCount, compliancePercent },
    outcomes: {
      compliancePercent,
      onTimeCount: done.filter(task => task.completedAt <= task.dueAt).length,
      lateCount: done.filter(task => task.completedAt > task.dueAt).length,
      failedCount: done.filter(task => task.hasFailed).length,
      overdueCount,
      skippedCount,
    },
    open: {
      overdueCount: tasks.filter(isOverdue).length,
      dueTodayCount: tasks.filter(
        task => task.status === 'open' && !isOverdue(task) && getAgeInDays(task) === 0,
      ).length,
    },
  };
}

function getExpectedTrend(tasks) {
  return Array.from({ length: 30 }, (_, index) => {
    const dayTasks = tasks.filter(task => getAgeInDays(task) === 29 - index);
    return countExpected(dayTasks).score.compliancePercent;
  });
}

// Times fall on half hours and cluster around today and the window's first day, to hit boundaries.
const taskArbitrary = fc.record({
  parkIndex: fc.nat(1),
  moduleKey: fc.constantFrom(...MODULE_KEYS),
  status: fc.constantFrom('open', 'done', 'skipped', 'removed'),
  dueOffset: fc.oneof(
    fc.integer({ min: -50, max: 50 }),
    fc.integer({ min: -1450, max: -1380 }),
    fc.integer({ min: -3000, max: 1500 }),
  ),
  latenessMs: fc.integer({ min: -1, max: 1 }),
  hasFailed: fc.boolean(),
});

const nowArbitrary = fc
  .tuple(
    fc.constantFrom('2027-03-28', '2027-04-26', '2027-10-31', '2027-11-29', '2028-02-29'),
    fc.integer({ min: -4, max: 52 }),
  )
  .map(([date, offset]) => Date.parse(date) + offset * HALF_HOUR_MS);

const statementArbitrary = fc.record({
  kind: fc.constantFrom('insert', 'update', 'reschedule', 'alert', 'merge', 'delete'),
  target: taskArbitrary,
  values: taskArbitrary,
});

function toTaskRow({ parkIndex, dueOffset, latenessMs, ...task }, parks) {
  const dueAt = new Date(clock.now.getTime() + dueOffset * HALF_HOUR_MS);
  return {
    ...task,
    parkId: parks[parkIndex].id,
    dueAt,
    completedAt: new Date(dueAt.getTime() + latenessMs),
  };
}

function runStatement(kind, target, values) {
  const runOnTarget = (sql, parameters = []) =>
    pool.query(`${sql} WHERE park_id = $1 AND module_key = $2 AND status = $3`, [
      target.parkId,
      target.moduleKey,
      target.status,
      ...parameters,
    ]);
  switch (kind) {
    case 'insert':
      return insertTaskRows(null, [target, values]);
    case 'update':
      return runOnTarget('UPDATE tasks SET status = $4, completed_at = $5, has_failed = $6', [
        values.status,
        values.completedAt,
        values.hasFailed,
      ]);
    case 'reschedule':
      return runOnTarget(
        'UPDATE tasks SET due_at = $4, module_key = $5, is_overdue_alert_sent = false',
        [values.dueAt, values.moduleKey],
      );
    case 'alert':
      return claimTaskGroups(pool, 'overdue', min([values.dueAt, clock.now]), 10_000);
    case 'merge':
      return mergeRollupsJob.run(dependencies);
    default:
      return runOnTarget('DELETE FROM tasks');
  }
}

async function expectCountsToMatch(client, tasks) {
  const [dashboard, breakdown, modules] = await Promise.all(
    ['/dashboard', '/compliance', '/modules'].map(
      async path => (await client.get(path).expect(200)).body,
    ),
  );
  const expected = countExpected(tasks);
  expect(dashboard).toMatchObject({ ...expected.score, trend: getExpectedTrend(tasks) });
  expect(breakdown.total).toMatchObject(expected.outcomes);
  expect(breakdown.days.map(day => day.compliancePercent)).toEqual(dashboard.trend);
  for (const park of dashboard.parks) {
    const parkTasks = tasks.filter(task => task.parkId === park.id);
    const { score, open } = countExpected(parkTasks);
    expect(park).toMatchObject({ ...score, ...open, trend: getExpectedTrend(parkTasks) });
  }
  for (const key of MODULE_KEYS) {
    const { score, outcomes, open } = countExpected(tasks.filter(task => task.moduleKey === key));
    expect(modules.items.find(item => item.key === key)).toMatchObject(open);
    expect(breakdown.modules.filter(item => item.moduleKey === key)).toMatchObject(
      score.scoredCount ? [outcomes] : [],
    );
  }
}

async function expectTotalsToMatchLists(client, moduleKey) {
  for (const filter of TASK_FILTERS) {
    const query = { filter, moduleKey, includeCount: true };
    const firstPage = await client.get('/tasks').query({ ...query, limit: 1 });
    const wholeList = await client.get('/tasks').query({ ...query, limit: 500 });
    expect(firstPage.body.totalCount).toBe(wholeList.body.items.length);
  }
}

it('matches an independent count after any sequence of writes', async () => {
  const property = fc.asyncProperty(
    nowArbitrary,
    fc.array(taskArbitrary, { minLength: 30, maxLength: 80 }),
    fc.array(statementArbitrary, { maxLength: 8 }),
    async (now, initialTasks, statements) => {
      clock.setNow(now);
      const { admin, park, otherPark } = await createOrganisationFixture();
      const toRow = task => toTaskRow(task, [park, otherPark]);
      await insertTaskRows(null, initialTasks.map(toRow));

      for (const { kind, target, values } of statements) {
        await runStatement(kind, toRow(target), toRow(values));
      }

      const tasks = await queryRows(pool, 'SELECT * FROM tasks WHERE park_id IN ($1, $2)', [
        park.id,
        otherPark.id,
      ]);
      await expectCountsToMatch(admin.client, tasks);
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 40 });
});

it.each([undefined, 'fire'])('totals each task list, for moduleKey %s', async moduleKey => {
  const { admin, park, otherPark } = await createOrganisationFixture();
  const tasks = fc.sample(taskArbitrary, { seed: 2027, numRuns: 500 });
  await insertTaskRows(
    null,
    tasks.map(task => toTaskRow(task, [park, otherPark])),
  );

  await expectTotalsToMatchLists(admin.client, moduleKey);
});

it('counts concurrent completions on one day without either waiting for the other', async () => {
  const { admin, park } = await createOrganisationFixture();
  const [firstTask, secondTask] = await insertTaskRows(park.id, [{}, {}]);
  const completeTask = (db, task) =>
    db.query(`UPDATE tasks SET status = 'done' WHERE id = $1`, [task.id]);

  await runInTransaction(pool, async db => {
    await completeTask(db, firstTask);
    await completeTask(pool, secondTask);
  });

  const { body } = await admin.client.get('/dashboard').query({ parkId: park.id });
  expect(body.parks[0]).toMatchObject({ doneCount: 2, scoredCount: 2, overdueCount: 0 });
});
