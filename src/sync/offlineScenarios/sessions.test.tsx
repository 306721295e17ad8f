// The scenario numbers are those of docs/offline-sync.md.
import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../jest/factories';
import { advanceTime, createSyncFixture } from '../../../jest/sync/FakePhone';
import * as faults from '../../../jest/sync/faults';
import { pressControl, renderApp, reportIncident } from '../../../jest/sync/renderApp';
import { saveResponse } from '../../store/responseCache';
import { getLocalFile } from '../localFiles';
import { selectOutboxItems } from '../selectors';

describe('scenario 15: a session ends with items waiting', () => {
  it('warns with the count before signing out', async () => {
    await renderApp({ isOnline: false });
    await reportIncident();
    await pressControl('More');
    await pressControl(/^Settings/);

    await pressControl('Sign out');

    expect(screen.getByText('1 item hasn’t been sent')).toBeOnTheScreen();
  });

  it.each([
    ['sign-out', phone => phone.session.end('signedOut')],
    ['a 401', phone => phone.setOnline(true)],
  ])('sends them when the same user returns after %s', async (_description, endSession) => {
    const { phone, server } = await createSyncFixture({ isOnline: false });
    server.selectFault = () => faults.expireSession;
    await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });
    await endSession(phone);
    expect(phone.session).toBeNull();

    server.clearFaults();
    await phone.signIn('user-1');
    await phone.setOnline(true);

    expect(server.records).toMatchObject([{ userId: 'user-1', photoIds: ['file-1'] }]);
  });
});

describe('scenario 16: another user signs in, and the first user’s responses arrive late', () => {
  async function switchUser(phone) {
    await phone.signIn('user-2');
    await advanceTime(faults.LATE_RESPONSE_DELAY_MS);
  }

  it('neither shows nor sends the first user’s items', async () => {
    const { phone, server } = await createSyncFixture();
    server.selectFault = () => faults.delayResponse;
    await phone.submit('incident');
    await phone.submit('job');

    await switchUser(phone);

    expect(phone.select(selectOutboxItems)).toEqual([]);
    expect(server.requests).toMatchObject([{ userId: 'user-1' }]);
  });

  it('does not resume the first user’s draft', async () => {
    const { phone } = await createSyncFixture();
    phone.openDraft().save({ people: 'Mrs Patel, lodge 4' });

    await switchUser(phone);

    expect(phone.openDraft().initialValues).toBeUndefined();
  });

  it('caches none of the first user’s responses', async () => {
    const { phone } = await createSyncFixture();
    const firstStore = phone.store;
    const response = { endpointName: 'listIncidents', data: buildPage(['Private']), fetchedAt: 1 };
    firstStore.dispatch(saveResponse({ ...response, key: 'early' }));
    await switchUser(phone);

    firstStore.dispatch(saveResponse({ ...response, key: 'late' }));

    expect(phone.select(state => state.responses)).toEqual({});
    expect([...phone.services.cacheStorage.values.values()].join()).not.toContain('Private');
  });

  it('keeps none of the first user’s downloads', async () => {
    const { phone } = await createSyncFixture();
    const commit = () => ({ status: 200 });
    phone.services.fileTransfer.handleDownload = commit;
    await phone.store.dispatch(getLocalFile('early', {}));
    phone.services.fileTransfer.handleDownload = () => faults.delayResponse({ commit });
    phone.store.dispatch(getLocalFile('late', {})).catch(() => undefined);
    await advanceTime();

    await switchUser(phone);

    expect(phone.services.fileStore.files.size).toBe(0);
  });

  it('cancels the first user’s reminders', async () => {
    const { phone } = await createSyncFixture();
    phone.services.notifier.scheduledItems.set('reminder-1', { title: 'Pool water test' });

    await switchUser(phone);

    expect(phone.services.notifier.scheduledItems.size).toBe(0);
  });

  it('does not sign the second user out on the first user’s 401', async () => {
    const { phone, server } = await createSyncFixture();
    server.selectFault = () => () => faults.delayResponse({ commit: faults.expireSession });
    await phone.submit('incident');

    await switchUser(phone);

    expect(phone.session.userId).toBe('user-2');
  });
});
