import { buildRound, buildTask } from '../../../../jest/checkFactories';
import { buildBulkSkips } from './bulkSkips';

const PARKS = [
  { id: 'birch', name: 'Birch Park' },
  { id: 'gull', name: 'Gull Point' },
];

it('builds one submission for each park', () => {
  const tasks = ['birch', 'gull', 'birch'].map(parkId => buildTask({ parkId }));

  expect(buildBulkSkips(tasks, 'Storm', PARKS)).toMatchObject([
    { parkId: 'birch', title: '2 checks · Birch Park' },
    { parkId: 'gull', title: '1 check · Gull Point' },
  ]);
});

it('splits a park’s tasks at the server’s limit', () => {
  const submissions = buildBulkSkips(buildRound(501), 'Storm', PARKS);

  expect(submissions.map(({ body }) => body.taskIds.length)).toEqual([500, 1]);
});
