import { countModules, countOpenTasks, subtractClosedTasks } from './taskCounts';

const now = new Date('2027-07-16T08:00:00.000Z');

const getGasSchedule = work =>
  countModules([], { assets: [], closedPeriods: [], ...work }, now).find(({ key }) => key === 'gas')
    .schedule;

it.each([
  ['open', '2027-07-16T07:59:59.999Z', 1, 0],
  ['open', '2027-07-16T08:00:00.000Z', 0, 1],
  ['open', '2027-07-16T22:59:00.000Z', 0, 1],
  ['open', '2027-07-16T23:00:00.000Z', 0, 0],
  ['done', '2027-07-16T07:00:00.000Z', 0, 0],
])(
  'counts a %s task due %s as %i overdue, %i due today',
  (status, dueAt, overdueCount, dueTodayCount) => {
    expect(countOpenTasks([{ status, dueAt }], now)).toEqual({ overdueCount, dueTodayCount });
  },
);

it.each([
  [[], 'none'],
  [['on_demand'], 'on_demand'],
  [['on_demand', 'yearly'], 'recurring'],
])('describes the recurrences %j as the schedule %s', (recurrences, expectedSchedule) => {
  const templates = recurrences.map(recurrence => ({ moduleKey: 'gas', recurrence, assetIds: [] }));

  expect(getGasSchedule({ templates })).toBe(expectedSchedule);
});

it.each([
  [true, 'recurring'],
  [false, 'no_assets'],
])('describes a template whose only asset has active %s as %s', (active, expectedSchedule) => {
  const templates = [{ moduleKey: 'gas', recurrence: 'daily', assetIds: ['asset-1'] }];

  expect(getGasSchedule({ templates, assets: [{ id: 'asset-1', active }] })).toBe(expectedSchedule);
});

it.each([
  ['2027-07-16', false, 'closed'],
  ['2027-07-16', true, 'recurring'],
  ['2027-07-15', false, 'recurring'],
  ['2027-07-17', false, 'recurring'],
])(
  'describes a closure on %s with runsDuringClosedPeriod %s as %s',
  (date, runsDuringClosedPeriod, expectedSchedule) => {
    const templates = [
      { moduleKey: 'gas', recurrence: 'daily', assetIds: [], runsDuringClosedPeriod },
    ];
    const closedPeriods = [{ startsOn: date, endsOn: date }];

    expect(getGasSchedule({ templates, closedPeriods })).toBe(expectedSchedule);
  },
);

it('never subtracts below zero when a colleague closed the same task', () => {
  const counts = subtractClosedTasks(
    { overdueCount: 0, dueTodayCount: 3 },
    { closedOverdueCount: 1, closedDueTodayCount: 1 },
  );

  expect(counts).toEqual({ overdueCount: 0, dueTodayCount: 2 });
});
