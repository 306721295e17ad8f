// The scenario numbers are those of docs/offline-sync.md.
import { AppState } from 'react-native';
import { advanceTime, createSyncFixture } from '../../../jest/sync/FakePhone';
import { RECORD_ROUTES, UPLOAD_ROUTE } from '../../../jest/sync/FakeServer';
import * as faults from '../../../jest/sync/faults';
import { STALL_TIMEOUT_MS } from '../../api/fileTransfer';
import { discardItem } from '../outboxActions';
import { MAX_RETRY_DELAY_MS } from '../sendOrder';
import { PROBE_INTERVAL_MS } from '../syncTriggers';

const getTitles = rows => rows.map(row => row.title);

it('scenario 3: a lost response and a restart give one record and one file per photo', async () => {
  const { phone, server } = await createSyncFixture();
  server.selectFault = ({ route }) => server.getRequests(route).length === 1 && faults.loseResponse;
  await phone.submit('incident', { photoIds: await phone.attachPhotos(2) });
  await phone.launch();
  await advanceTime();

  await phone.launch();
  await advanceTime();

  expect(server.getRequests(RECORD_ROUTES.incident)).toHaveLength(2);
  expect(server.records).toMatchObject([{ photoIds: ['file-1', 'file-2'] }]);
  expect(server.files).toHaveLength(2);
  expect(phone.getUnsentItems()).toEqual([]);
});

describe('scenario 4: a send timed out with an unknown outcome', () => {
  async function createTimedOutFixture() {
    const { phone, server } = await createSyncFixture();
    server.selectFault = () => faults.stallRequest;
    const clientId = await phone.submit('incident');
    await phone.setOnline(false);
    await advanceTime(STALL_TIMEOUT_MS);
    await phone.launch();
    return { phone, server, clientId };
  }

  it('cannot be discarded, even after a restart', async () => {
    const { phone, clientId } = await createTimedOutFixture();

    await expect(phone.store.dispatch(discardItem(clientId))).rejects.toThrow(/can’t be changed/);
  });

  it('cannot be changed', async () => {
    const { phone, clientId } = await createTimedOutFixture();

    const change = phone.submit('incident', { clientId, title: 'Changed' });

    await expect(change).rejects.toThrow(/can’t be changed/);
  });

  it('can be discarded once the server has refused it', async () => {
    const { phone, server, clientId } = await createTimedOutFixture();
    server.selectFault = () => faults.createRefusal();
    await phone.setOnline(true);

    await phone.store.dispatch(discardItem(clientId));

    expect(phone.getUnsentItems()).toEqual([]);
  });
});

it.each([
  ['status 500', faults.sendServerError],
  ['status 429', faults.sendRateLimit],
  ['truncated JSON', faults.truncateResponse],
  ['a Wi-Fi login page', faults.sendLoginPage],
  ['JSON without its clientId', faults.sendUnrelatedJson],
])('scenario 5: an item stays queued when the reply is %s', async (_description, fault) => {
  const { phone, server } = await createSyncFixture();
  server.selectFault = () => fault;

  await phone.submit('incident');
  await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });

  expect(server.requests).toHaveLength(2);
  expect(phone.getUnsentItems()).toMatchObject([{ status: 'waiting' }, { status: 'waiting' }]);
});

it('scenario 6: a connection lost during the third of five photos repeats only that one', async () => {
  const { phone, server } = await createSyncFixture();
  const photoIds = await phone.attachPhotos(5);
  server.selectFault = () => server.requests.length === 3 && faults.dropRequest;
  await phone.submit('incident', { photoIds });

  await phone.launch();
  await advanceTime();

  const uploadedIndexes = phone.services.fileTransfer.uploads.map(({ path }) =>
    photoIds.findIndex(name => path.endsWith(name)),
  );
  expect(uploadedIndexes).toEqual([0, 1, 2, 2, 3, 4]);
  expect(server.records[0].fileIds).toHaveLength(5);
});

describe('scenario 7: the phone’s directories change', () => {
  it('uploads photos after the OS empties its cache', async () => {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    await phone.submit('incident', { photoIds: await phone.attachPhotos(2) });

    phone.services.fileStore.purgeCache();
    await phone.setOnline(true);

    expect(server.records[0].fileIds).toHaveLength(2);
  });

  it('stores file names and no paths, so the document directory can move', async () => {
    const { phone } = await createSyncFixture({ isOnline: false });
    const photoIds = await phone.attachPhotos(1);

    await phone.submit('incident', { photoIds });

    const [storedValue] = phone.services.outboxStorage.values.values();
    expect(storedValue).toContain(photoIds[0]);
    expect(storedValue).not.toContain('/');
  });
});

it.each([
  [403, 'forbidden'],
  [404, 'not_found'],
  [409, 'task_already_completed'],
  [413, 'payload_too_large'],
  [422, 'validation_failed'],
])('scenario 11: status %i for B blocks neither A, C nor B’s job', async (status, code) => {
  const { phone, server } = await createSyncFixture({ isOnline: false });
  server.selectFault = ({ body }) =>
    body.title === 'B' && faults.createRefusal(status, code, 'No.');
  await phone.submit('checkRecord', { title: 'A' });
  const sourceRecordClientId = await phone.submit('checkRecord', { title: 'B' });
  await phone.submit('job', { title: 'Job from B', sourceRecordClientId });
  await phone.submit('checkRecord', { title: 'C' });

  await phone.setOnline(true);

  expect(getTitles(server.records)).toEqual(['A', 'Job from B', 'C']);
  expect(phone.getUnsentItems()).toMatchObject([
    { title: 'B', status: 'refused', refusal: { message: 'No.' } },
  ]);
});

describe('scenario 12: one upload stalls in a backlog of 100', () => {
  async function createBacklogFixture() {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    server.selectFault = ({ route }) => route === UPLOAD_ROUTE && faults.stallRequest;
    await phone.submit('checkRecord', { title: 'Stalled', photoIds: await phone.attachPhotos(1) });
    for (const kind of [...Array(97).fill('checkRecord'), 'incident', 'incident']) {
      await phone.submit(kind, { title: kind });
    }
    await phone.setOnline(true);
    await advanceTime(STALL_TIMEOUT_MS);
    return { phone, server };
  }

  it('sends the other 99, incidents first', async () => {
    const { phone, server } = await createBacklogFixture();

    expect(server.records).toHaveLength(99);
    expect(getTitles(server.records.slice(0, 2))).toEqual(['incident', 'incident']);
    expect(getTitles(phone.getUnsentItems())).toEqual(['Stalled']);
  });

  it('doubles the stalled item’s delay after each timeout', async () => {
    const { server } = await createBacklogFixture();
    const attemptTimes = [];
    const startTime = Date.now();
    server.selectFault = () => attemptTimes.push(Date.now() - startTime) && faults.stallRequest;

    await advanceTime(3 * STALL_TIMEOUT_MS);

    expect(attemptTimes).toEqual([2000, 36_000, 74_000]);
  });
});

describe('scenario 13: the server returns and no connectivity event fires', () => {
  it('sends on the retry timer while the phone reports a connection', async () => {
    const { phone, server } = await createSyncFixture();
    server.selectFault = () => faults.dropRequest;
    await phone.submit('incident');
    await advanceTime(10 * MAX_RETRY_DELAY_MS);

    server.clearFaults();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(server.records).toHaveLength(1);
  });

  function returnToForeground() {
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    handleChange('background');
    handleChange('active');
  }

  it.each([
    ['a timer', () => advanceTime(PROBE_INTERVAL_MS)],
    ['launch', phone => phone.launch()],
    ['foregrounding', returnToForeground],
  ])('sends on %s while the phone reports no connection', async (_description, trigger) => {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    await phone.submit('incident');
    server.api.handlers['GET /health'] = { status: 'ok' };

    await trigger(phone);
    await advanceTime();

    expect(server.records).toHaveLength(1);
  });
});

describe('scenario 18: a storage read fails at launch', () => {
  async function createFailedReadFixture() {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    await phone.submit('incident', { title: 'Earlier', photoIds: await phone.attachPhotos(1) });
    phone.services.outboxStorage.shouldFailReads = true;
    await phone.launch();
    return { phone, server };
  }

  it('overwrites nothing and keeps staged photos', async () => {
    const { phone } = await createFailedReadFixture();

    await phone.submit('incident', { title: 'Later' });

    expect(phone.services.outboxStorage.values.size).toBe(2);
    expect(phone.services.fileStore.files.size).toBe(1);
  });

  it('sends the unread item when storage recovers, with no restart', async () => {
    const { phone, server } = await createFailedReadFixture();
    await phone.setOnline(true);

    phone.services.outboxStorage.shouldFailReads = false;
    await advanceTime(PROBE_INTERVAL_MS);

    expect(server.records).toMatchObject([{ title: 'Earlier', fileIds: [expect.any(String)] }]);
  });
});
