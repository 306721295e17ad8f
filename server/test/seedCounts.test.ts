import { beforeAll, describe, expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/index.js';
import { createUserFixture } from './support/fixtures.js';
import { dependencies } from './support/testServer.js';

let client;

beforeAll(async () => {
  await seedDatabase(dependencies);
  ({ client } = await createUserFixture('admin@westcoast.example'));
});

const getBody = async (path, query = {}) => (await client.get(path).query(query).expect(200)).body;

describe.each(['Birch Park', 'Gull Point', 'Heather Glen'])('%s', parkName => {
  let card;

  beforeAll(async () => {
    card = (await getBody('/dashboard')).parks.find(park => park.name === parkName);
  });

  async function listAll(path, query) {
    const { items, nextCursor } = await getBody(path, { parkId: card.id, limit: 500, ...query });
    return nextCursor
      ? [...items, ...(await listAll(path, { ...query, cursor: nextCursor }))]
      : items;
  }

  it.each([
    ['overdueCount', '/tasks', { filter: 'overdue' }],
    ['dueTodayCount', '/tasks', { filter: 'dueToday' }],
    ['openIncidentCount', '/incidents', { isOpen: true }],
    ['expiringDocumentCount', '/documents', { expiryStatus: 'expiring' }],
    ['expiredDocumentCount', '/documents', { expiryStatus: 'expired' }],
  ])('has a card whose %s equals the length of its list', async (field, path, query) => {
    expect(await listAll(path, query)).toHaveLength(card[field]);
  });

  it.each(['overdue', 'dueToday'])('has tiles that match the %s list', async filter => {
    const { items: tiles } = await getBody('/modules', { parkId: card.id });
    const tasks = await listAll('/tasks', { filter });

    const tileKeys = tiles.flatMap(tile => Array(tile[`${filter}Count`]).fill(tile.key));

    expect(tileKeys.sort()).toEqual(tasks.map(task => task.moduleKey).sort());
  });

  it.each([
    ['onTimeCount', 'onTime'],
    ['lateCount', 'late'],
    ['overdueCount', 'missed'],
    ['skippedCount', 'skipped'],
    ['failedCount', 'failed'],
  ])('has a breakdown whose %s equals the length of the %s list', async (field, filter) => {
    const { total } = await getBody('/compliance', { parkId: card.id });

    expect(await listAll('/tasks', { filter })).toHaveLength(total[field]);
  });
});
