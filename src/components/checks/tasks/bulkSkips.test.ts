import { buildRound, buildTask } from '../../../../jest/checkFactories';
import { buildBulkSkips } from './bulkSkips';

it('builds one submission for each park', () => {
  const tasks = ['birch', 'gull', 'birch'].map(parkId => buildTask({ parkId }));

  expect(buildBulkSkips(tasks, 'Storm')).toMatchObject([
    { parkId: 'birch', title: '2 checks' },
    { parkId: 'gull', title: '1 check' },
  ]);
});

it('splits a park’s tasks at the server’s limit', () => {
  const submissions = buildBulkSkips(buildRound(501), 'Storm');

  expect(submissions.map(({ body }) => body.taskIds.length)).toEqual([500, 1]);
});
