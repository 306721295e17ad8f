import { millisecondsInWeek } from 'date-fns/constants';
import { advanceTime, createSyncFixture } from '../../jest/sync/FakePhone';
import { RECORD_ROUTES, UPLOAD_ROUTE } from '../../jest/sync/FakeServer';
import * as faults from '../../jest/sync/faults';
import { STALL_TIMEOUT_MS } from '../api/fileTransfer';
import { api } from '../api/generatedApi';
import { parkWorkReceived } from '../store/slices/parkWorkSlice';
import { eraseOutbox } from './cleanUp';
import { discardItem } from './outboxActions';
import { selectSentItems } from './selectors';
import { MAX_RETRY_DELAY_MS } from './sendOrder';
import { removeSentItems } from './sentItems';
import { selectSyncStatus } from './syncStatus';
import { PROBE_INTERVAL_MS } from './syncTriggers';

describe('photos', () => {
  it('replaces staged names inside answers, and uploads a shared photo once', async () => {
    const { phone, server } = await createSyncFixture();
    const photoIds = await phone.attachPhotos(1);

    await phone.submit('checkRecord', { photoIds, answers: [{ itemId: 'strip', photoIds }] });

    expect(phone.services.fileTransfer.uploads).toHaveLength(1);
    expect(server.records).toMatchObject([
      { photoIds: ['file-1'], answers: [{ photoIds: ['file-1'] }] },
    ]);
  });

  it('uploads again when the server has deleted an unattached file', async () => {
    const { phone, server } = await createSyncFixture();
    server.selectFault = ({ route }) => route === RECORD_ROUTES.incident && faults.dropRequest;
    await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });

    server.deleteUnattachedFiles();
    server.clearFaults();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(server.records).toMatchObject([{ photoIds: ['file-2'] }]);
  });

  it('treats file_missing as a refusal when every upload is new', async () => {
    const { phone, server } = await createSyncFixture();
    server.selectFault = ({ route }) =>
      route === RECORD_ROUTES.incident && faults.createRefusal(422, 'file_missing');

    await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });

    expect(phone.getUnsentItems()).toMatchObject([{ status: 'refused' }]);
  });

  it('sends a plain record behind ten uploads that always stall', async () => {
    const { phone, server } = await createSyncFixture();
    server.selectFault = ({ route }) => route === UPLOAD_ROUTE && faults.stallRequest;
    for (const name of await phone.attachPhotos(10)) {
      await phone.submit('checkRecord', { photoIds: [name] });
    }
    await phone.submit('checkRecord');

    await advanceTime(10 * STALL_TIMEOUT_MS);

    expect(server.records).toHaveLength(1);
  });

  it('removes the entry and its photos after the acknowledgement', async () => {
    const { phone } = await createSyncFixture();

    await phone.submit('incident', { photoIds: await phone.attachPhotos(2) });

    expect(phone.services.outboxStorage.values.size).toBe(0);
    expect(phone.services.fileStore.files.size).toBe(0);
  });

  it('removes at launch only the photos that no draft or item names', async () => {
    const { phone } = await createSyncFixture({ isOnline: false });
    const [itemPhoto, draftPhoto] = await phone.attachPhotos(3);
    phone.openDraft().save({ photoIds: [draftPhoto] });
    await phone.submit('incident', { photoIds: [itemPhoto] });

    await phone.launch();

    const names = await phone.services.fileStore.listDirectory('staged/user-1');
    expect(names).toEqual([itemPhoto, draftPhoto]);
  });
});

describe('a job raised from a check', () => {
  const getRoutes = server => server.records.map(record => record.route);

  async function createFailingSourceFixture() {
    const { phone, server } = await createSyncFixture();
    server.selectFault = ({ route }) =>
      route === RECORD_ROUTES.checkRecord && faults.sendServerError;
    await phone.submit('job', { sourceRecordClientId: await phone.submit('checkRecord') });
    return server;
  }

  it('waits for its source record', async () => {
    const server = await createFailingSourceFixture();

    server.clearFaults();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(getRoutes(server)).toEqual([RECORD_ROUTES.checkRecord, RECORD_ROUTES.job]);
  });

  it.each([70, 100, 130, 300])('follows its source after an outage of %i s', async seconds => {
    const server = await createFailingSourceFixture();
    server.selectFault = () => faults.dropRequest;
    await advanceTime(seconds * 1000);

    server.clearFaults();
    await advanceTime(2 * MAX_RETRY_DELAY_MS);

    expect(getRoutes(server)).toEqual([RECORD_ROUTES.checkRecord, RECORD_ROUTES.job]);
  });

  it('is sent alone when its source record keeps failing', async () => {
    const server = await createFailingSourceFixture();

    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(getRoutes(server)).toEqual([RECORD_ROUTES.job]);
  });
});

describe('storage', () => {
  it('sends waiting items while the disk is full', async () => {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });

    phone.services.outboxStorage.shouldFailWrites = true;
    await phone.setOnline(true);

    expect(server.records).toHaveLength(1);
  });

  it.each([
    ['an unknown format version', '{"formatVersion":2}'],
    ['truncated JSON', '{"formatVersion":1,"it'],
  ])('reports and keeps an entry with %s, and sends the others', async (_description, value) => {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    await phone.submit('incident');
    phone.services.outboxStorage.values.set('outbox:user-1:unreadable', value);

    await phone.launch();
    await phone.setOnline(true);

    expect(server.records).toHaveLength(1);
    expect([...phone.services.outboxStorage.values.values()]).toEqual([value]);
    expect(phone.select(selectSyncStatus).name).toBe('unreadable');
  });

  it('keeps a sent item across a restart, for lists saved before it', async () => {
    const { phone } = await createSyncFixture();
    await phone.submit('incident');

    await phone.launch();

    expect(phone.select(selectSentItems)).toMatchObject([{ result: { id: 'record-1' } }]);
  });

  it('removes a deleted record’s sent item, but never an unsent one', async () => {
    const { phone } = await createSyncFixture();
    const sentId = await phone.submit('incident');
    await phone.setOnline(false);
    const unsentId = await phone.submit('incident');

    phone.store.dispatch(removeSentItems([sentId, unsentId]));

    expect(phone.select(state => Object.keys(state.outbox.items))).toEqual([unsentId]);
  });

  it.each([
    ['evicts', 'after', 1, 0],
    ['keeps', 'before', -1, 1],
  ])(
    '%s a week-old sent item if tasks were saved %s it',
    async (_verb, _order, offsetMs, count) => {
      const { phone } = await createSyncFixture();
      await phone.submit('checkRecord');
      phone.store.dispatch(
        parkWorkReceived({ parkId: 'park-1', fetchedAt: Date.now() + offsetMs }),
      );

      jest.setSystemTime(Date.now() + millisecondsInWeek);
      await advanceTime(PROBE_INTERVAL_MS);

      expect(phone.select(selectSentItems)).toHaveLength(count);
    },
  );

  it('erases a deleted account’s work and keeps another user’s', async () => {
    const { phone } = await createSyncFixture({ isOnline: false });
    await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });
    await phone.signIn('user-2');
    await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });

    await phone.store.dispatch(eraseOutbox());

    const { outboxStorage, fileStore } = phone.services;
    expect([...outboxStorage.values.keys()]).toEqual([expect.stringContaining('user-1')]);
    expect([...fileStore.files.keys()]).toEqual([expect.stringContaining('user-1')]);
  });

  it('never sends a discarded item', async () => {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    await phone.store.dispatch(discardItem(await phone.submit('incident')));

    await phone.launch();
    await phone.setOnline(true);

    expect(server.requests).toEqual([]);
  });
});

it('refreshes a list once for a whole backlog', async () => {
  const { phone, server } = await createSyncFixture({ isOnline: false });
  server.api.handlers['GET /incidents'] = { items: [], nextCursor: null };
  const subscriptionOptions = { refetchOnReconnect: false };
  await phone.store.dispatch(api.endpoints.listIncidents.initiate({}, { subscriptionOptions }));
  for (let index = 0; index < 10; index++) {
    await phone.submit('incident');
  }

  await phone.setOnline(true);

  expect(server.api.getRequests('GET /incidents')).toHaveLength(2);
});
