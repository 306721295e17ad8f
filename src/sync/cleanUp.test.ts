import { createSyncFixture } from '../../jest/sync/FakePhone';
import { eraseOutbox } from './cleanUp';

describe('eraseOutbox', () => {
  async function createPhoneWithUnsentData() {
    const { phone } = await createSyncFixture({ isOnline: false });
    phone.openDraft().save({ people: 'Mrs Patel' });
    await phone.submit('incident', { photoIds: await phone.attachPhotos(1) });
    return phone;
  }

  it('deletes drafts, items and staged photos even if a 401 has ended the session', async () => {
    const phone = await createPhoneWithUnsentData();
    const { store, services } = phone;
    await phone.session.end('expired');

    await store.dispatch(eraseOutbox());

    expect(services.outboxStorage.values.size).toBe(0);
    expect(services.fileStore.files.size).toBe(0);
  });

  it('keeps the unsent data of another user of the phone', async () => {
    const phone = await createPhoneWithUnsentData();
    await phone.signIn('user-2');

    await phone.store.dispatch(eraseOutbox());

    expect(phone.services.outboxStorage.values.size).toBe(2);
    expect(phone.services.fileStore.files.size).toBe(1);
  });
});
