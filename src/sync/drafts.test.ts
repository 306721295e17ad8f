import { advanceTime, createSyncFixture } from '../../jest/sync/FakePhone';
import { createRefusal } from '../../jest/sync/faults';
import { buildSubmission } from '../../jest/sync/submissions';
import { MAX_DRAFT_AGE_MS } from './cleanUp';
import { closeInterruptedDrafts } from './drafts';

async function createDraftFixture() {
  const { phone, server } = await createSyncFixture({ isOnline: false });
  const draft = phone.openDraft();
  draft.save({ location: 'Pool' });
  await advanceTime();
  return { phone, server, draft };
}

const submitDraft = (draft, body = {}) =>
  draft.submit(buildSubmission('incident', { clientId: draft.clientId, ...body }));

it('resumes a closed draft with its values and clientId', async () => {
  const { phone, draft } = await createDraftFixture();
  draft.close();
  await advanceTime();

  await phone.launch();

  expect(phone.openDraft()).toMatchObject({
    clientId: draft.clientId,
    initialValues: { location: 'Pool' },
  });
});

it('coalesces changes made during a write', async () => {
  const { phone, draft } = await createDraftFixture();
  const setItem = jest.spyOn(phone.services.outboxStorage, 'setItem');

  ['S', 'Sp', 'Spa'].forEach(location => draft.save({ location }));
  await advanceTime();

  expect(setItem.mock.calls).toEqual([[expect.any(String), expect.stringContaining('"Spa"')]]);
});

it('stores nothing for a form that is closed untouched', async () => {
  const { phone } = await createSyncFixture();
  const draft = phone.openDraft();
  draft.setDefaults({ location: '' });

  draft.close();
  await advanceTime();

  expect(phone.services.outboxStorage.values.size).toBe(0);
});

it.each([
  ['submit', submitDraft],
  ['discard', draft => draft.discard()],
])('starts a new draft after %s, despite a late save', async (_name, finishDraft) => {
  const { phone, draft } = await createDraftFixture();
  await finishDraft(draft);
  draft.save({ location: 'Late change' });
  await advanceTime();

  const nextDraft = phone.openDraft();

  expect(nextDraft.clientId).not.toBe(draft.clientId);
  expect(nextDraft.initialValues).toBeUndefined();
});

describe('correction', () => {
  async function openCorrection() {
    const { phone, server } = await createSyncFixture();
    server.selectFault = () => createRefusal();
    const draft = phone.openDraft();
    draft.setDefaults({ location: 'Prefilled' });
    await submitDraft(draft);
    await advanceTime();
    return { phone, correction: phone.openDraft('incident', { draftClientId: draft.clientId }) };
  }

  it('has the values of a form that was submitted untouched', async () => {
    const { correction } = await openCorrection();

    expect(correction.initialValues).toEqual({ location: 'Prefilled' });
  });

  it('keeps the refused item when it is abandoned', async () => {
    const { phone, correction } = await openCorrection();

    await correction.discard();

    expect(phone.getUnsentItems()).toMatchObject([{ status: 'refused' }]);
  });

  it('is not offered to a new form with the same key', async () => {
    const { phone, correction } = await openCorrection();

    expect(phone.openDraft().clientId).not.toBe(correction.clientId);
  });
});

describe('at launch', () => {
  it('does not reopen a form that the user closed', async () => {
    const { phone, draft } = await createDraftFixture();
    draft.close();
    await advanceTime();

    await phone.launch();

    expect(await phone.store.dispatch(closeInterruptedDrafts())).toBeUndefined();
  });

  it('reopens an interrupted form once, so that a form that crashes cannot loop', async () => {
    const { phone } = await createDraftFixture();
    const routeNames = [];

    for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
      await phone.launch();
      routeNames.push((await phone.store.dispatch(closeInterruptedDrafts()))?.name);
    }

    expect(routeNames).toEqual(['IncidentReport', undefined]);
  });

  it('removes an expired draft but never a submitted item', async () => {
    const { phone } = await createDraftFixture();
    const submittedDraft = phone.openDraft('job');
    await submitDraft(submittedDraft);
    jest.setSystemTime(Date.now() + MAX_DRAFT_AGE_MS + 1);

    await phone.launch();

    expect([...phone.services.outboxStorage.values.keys()]).toEqual([
      `outbox:user-1:${submittedDraft.clientId}`,
    ]);
  });
});
