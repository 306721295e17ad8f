import { buildParkWork, buildRound, DONE_FIELDS } from '../../../jest/checkFactories';
import { buildMe, buildMember, buildPark } from '../../../jest/factories';
import { createErrorResponse, mockApi } from '../../../jest/mockApi';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { api } from '../../api/generatedApi';
import { openStore } from '../../store/openStore';
import { saveResponse } from '../../store/responseCache';
import { parkUsed } from '../../store/slices/preferencesSlice';
import { getResponseKey } from '../../store/slices/responsesSlice';
import { refetchParkWork } from './parkWorkApi';

const WEEK_OF_TASKS = [16, 17, 18, 19, 20, 21, 22, 23].flatMap(day =>
  buildRound(250, `2027-07-${day}`),
);

let abortController;

/** Ends any earlier launch, then opens a signed-in store on `services`. */
function launchStore(services) {
  abortController?.abort();
  abortController = new AbortController();
  const session = { userId: 'user-1', token: 'token', end: jest.fn() };
  return openStore({ services, session, signal: abortController.signal });
}

async function dispatchAndSync(store, action) {
  store.dispatch(action);
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
}

async function signIn({ me = buildMe(), work = buildParkWork({ tasks: WEEK_OF_TASKS }) } = {}) {
  const services = createFakeServices();
  const server = mockApi({ 'GET /park-work': work });
  const store = await launchStore(services);
  const response = { key: getResponseKey('getMe'), endpointName: 'getMe', data: me, fetchedAt: 1 };
  await dispatchAndSync(store, saveResponse(response));
  return { services, server, store };
}

const getHeldParkIds = store => Object.keys(store.getState().parkWork).sort();

afterEach(() => abortController.abort());

it('restores eight days of 250 tasks from values under 500 KB', async () => {
  const { services, server } = await signIn();
  server.handlers = {};

  const store = await launchStore(services);

  expect(store.getState().parkWork['park-1'].tasks).toEqual(WEEK_OF_TASKS);
  const valueLengths = [...services.cacheStorage.values.values()].map(value => value.length);
  expect(Math.max(...valueLengths)).toBeLessThan(500_000);
});

it('fetches only the changes after a write, and stores one chunk again', async () => {
  const { services, server, store } = await signIn();
  const doneTask = { ...WEEK_OF_TASKS[0], ...DONE_FIELDS };
  server.handlers['GET /park-work'] = buildParkWork({
    tasks: [doneTask],
    versions: [],
    reference: undefined,
  });
  const setItem = jest.spyOn(services.cacheStorage, 'setItem');

  await dispatchAndSync(store, api.util.invalidateTags(['Tasks']));

  expect(server.requests.at(-1).query).toEqual({ parkId: 'park-1', syncToken: 'token-1' });
  expect(store.getState().parkWork['park-1'].tasks).toEqual([doneTask, ...WEEK_OF_TASKS.slice(1)]);
  expect(setItem.mock.calls.filter(([key]) => key.includes('parkWorkChunks'))).toHaveLength(1);
});

describe('the first request after a launch', () => {
  const isChunkKey = key => key.includes('parkWorkChunks');
  const CHANGES = buildParkWork({
    tasks: [{ ...WEEK_OF_TASKS[0], ...DONE_FIELDS }],
    versions: [],
    reference: undefined,
    syncToken: 'token-2',
  });

  async function syncChanges({ server, store }) {
    server.handlers['GET /park-work'] = CHANGES;
    await dispatchAndSync(store, api.util.invalidateTags(['Tasks']));
  }

  async function getLaunchQuery({ services, server }) {
    server.requests.length = 0;
    const store = await launchStore(services);
    await store.dispatch(refetchParkWork(['park-1']));
    return server.getRequests('GET /park-work')[0].query;
  }

  it('asks only for the changes since the last one', async () => {
    const phone = await signIn();
    await syncChanges(phone);

    expect(await getLaunchQuery(phone)).toEqual({ parkId: 'park-1', syncToken: 'token-2' });
  });

  it('asks for a snapshot if a chunk is missing', async () => {
    const phone = await signIn();
    const { values } = phone.services.cacheStorage;
    values.delete([...values.keys()].find(isChunkKey));

    expect(await getLaunchQuery(phone)).toEqual({ parkId: 'park-1' });
  });

  it('asks only for changes once a smaller snapshot has replaced an incomplete copy', async () => {
    const phone = await signIn();
    const { values } = phone.services.cacheStorage;
    values.delete([...values.keys()].find(isChunkKey));
    phone.server.handlers['GET /park-work'] = buildParkWork({ syncToken: 'token-2' });
    await getLaunchQuery(phone);

    expect(await getLaunchQuery(phone)).toEqual({ parkId: 'park-1', syncToken: 'token-2' });
  });

  it('asks for a snapshot if a changed chunk was not stored', async () => {
    const phone = await signIn();
    jest.spyOn(phone.services.cacheStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await syncChanges(phone);

    expect(await getLaunchQuery(phone)).toEqual({ parkId: 'park-1' });
  });
});

it('asks for a snapshot when only overdue tasks that it does not hold remain', async () => {
  const { server, store } = await signIn({ work: buildParkWork() });
  server.handlers['GET /park-work'] = buildParkWork({ reference: undefined, overdueCount: 3 });
  await dispatchAndSync(store, api.util.invalidateTags(['Tasks']));

  await dispatchAndSync(store, api.util.invalidateTags(['Tasks']));

  expect(server.requests.at(-1).query).toEqual({ parkId: 'park-1' });
});

it('forgets a park that the member can no longer access', async () => {
  const { services, server, store } = await signIn();
  server.handlers['GET /park-work'] = createErrorResponse(404, 'not_found', 'Deleted.');

  await dispatchAndSync(store, api.util.invalidateTags(['Parks']));

  expect(getHeldParkIds(store)).toEqual([]);
  expect([...services.cacheStorage.values.keys()].filter(key => key.includes('parkWork'))).toEqual(
    [],
  );
});

describe('with seven parks', () => {
  const me = buildMe({
    parks: [...'abcdefg'].map(id => buildPark({ id })),
    member: buildMember({ role: 'admin', parkIds: ['g'] }),
  });

  it('holds five, the member’s own first', async () => {
    const { store } = await signIn({ me, work: buildParkWork() });

    expect(getHeldParkIds(store)).toEqual([...'abcdg']);
  });

  it('drops one to hold a park that has just been used', async () => {
    const { store } = await signIn({ me, work: buildParkWork() });

    await dispatchAndSync(store, parkUsed('f'));

    expect(getHeldParkIds(store)).toEqual([...'abcfg']);
  });
});
