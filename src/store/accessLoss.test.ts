import { buildMe, buildMember, buildPage, buildPark } from '../../jest/factories';
import { advanceTime, createSyncFixture } from '../../jest/sync/FakePhone';
import { PARK_WORK } from '../../jest/sync/submissions';
import { getLocalFile } from '../sync/localFiles';
import { mergeUpdate } from '../sync/parkWork/mergeUpdate';
import { replaceParkWork } from '../sync/parkWork/storage';
import { saveResponse, selectSavedMe } from './responseCache';
import { getResponseKey } from './slices/responsesSlice';

const buildManager = (overrides = {}) => buildMe({ role: 'manager', ...overrides });

async function receiveResponse(phone, endpointName, data) {
  const key = getResponseKey(endpointName, undefined);
  phone.store.dispatch(saveResponse({ key, endpointName, data, fetchedAt: Date.now() }));
  await advanceTime(1);
}

/** Returns a manager's phone that holds an incident, a downloaded file and the work of "park-1". */
async function createManagerPhone() {
  const { phone } = await createSyncFixture();
  await receiveResponse(phone, 'getMe', buildManager());
  await receiveResponse(phone, 'listIncidents', buildPage([{ people: 'Mrs Patel' }]));
  const work = { ...mergeUpdate(undefined, PARK_WORK), parkId: 'park-1' };
  await phone.store.dispatch(replaceParkWork('park-1', work));
  phone.services.fileTransfer.handleDownload = () => ({ status: 200 });
  await phone.store.dispatch(getLocalFile('file-1', {}));
  return phone;
}

function getStoredText(phone) {
  return [...phone.services.cacheStorage.values.values()].join();
}

describe('a change of access', () => {
  it.each([
    ['a lost park', buildManager({ parks: [buildPark({ id: 'park-2' })] })],
    ['a demotion', buildMe({ role: 'staff' })],
    ['leaving the organisation', buildMe({ member: null, organisation: null, parks: [] })],
    ['another membership', buildMe({ member: buildMember({ id: 'member-2', role: 'admin' }) })],
  ])('erases saved responses and downloads after %s', async (_description, me) => {
    const phone = await createManagerPhone();

    await receiveResponse(phone, 'getMe', me);

    expect(getStoredText(phone)).not.toContain('Mrs Patel');
    expect(phone.services.fileStore.files.size).toBe(0);
  });

  it.each([
    ['an added park', buildManager({ parks: [buildPark(), buildPark({ id: 'park-2' })] })],
    ['a promotion', buildMe({ role: 'admin' })],
  ])('erases nothing after %s', async (_description, me) => {
    const phone = await createManagerPhone();

    await receiveResponse(phone, 'getMe', me);

    expect(getStoredText(phone)).toContain('Mrs Patel');
    expect(getStoredText(phone)).toContain('Pool water test');
    expect(phone.services.fileStore.files.size).toBe(1);
  });

  it('erases the data of a park that was lost while the app was closed', async () => {
    const phone = await createManagerPhone();
    await phone.launch();

    await receiveResponse(phone, 'getMe', buildManager({ parks: [] }));

    expect(getStoredText(phone)).not.toMatch(/Mrs Patel|Pool water test/);
  });

  it('keeps the new membership for the next offline launch', async () => {
    const phone = await createManagerPhone();
    await receiveResponse(phone, 'getMe', buildMe({ role: 'staff' }));

    await phone.launch();

    expect(phone.select(selectSavedMe).member.role).toBe('staff');
  });
});
