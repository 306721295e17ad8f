import { buildSubmission } from '../../jest/sync/submissions';
import { countItems } from './counts';

const COUNTED_AT = Date.parse('2027-07-16T08:00:00Z');

const buildItem = (kind, overrides) => ({
  ...buildSubmission(kind),
  status: 'waiting',
  ...overrides,
});

it.each([
  ['2027-07-16T07:59:00Z', { closedOverdueCount: 1, closedDueTodayCount: 0 }],
  ['2027-07-16T22:59:00Z', { closedOverdueCount: 0, closedDueTodayCount: 1 }],
  ['2027-07-16T23:00:00Z', { closedOverdueCount: 0, closedDueTodayCount: 0 }],
])('classifies a task due at %s by the London day', (dueAt, expected) => {
  const items = [buildItem('checkRecord', { task: { dueAt } })];

  expect(countItems(items, COUNTED_AT, {})).toMatchObject(expected);
});

it.each([
  ['a refused item', { status: 'refused' }],
  ['an item that the server has counted', { clientId: 'counted' }],
  ['another park', { parkId: 'park-2' }],
  ['another module', { moduleKey: 'fire' }],
])('ignores %s', (_description, overrides) => {
  const items = [buildItem('incident', {}), buildItem('incident', overrides)];

  const counts = countItems(items, COUNTED_AT, {
    parkId: 'park-1',
    moduleKey: 'pool_hottub',
    countedClientIds: ['counted'],
  });

  expect(counts.incidentCount).toBe(1);
});
