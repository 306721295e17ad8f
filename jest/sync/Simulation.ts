import { discardItem, retryItem } from '../../src/sync/outboxActions';
import { selectOutboxItems } from '../../src/sync/selectors';
import { findStagedNames } from '../../src/sync/stagedNames';
import { advanceTime } from './FakePhone';
import { findByClientId } from './FakeServer';
import { buildSubmission } from './submissions';

export const USER_IDS = ['user-1', 'user-2'];

/** Resolves to whether `promise` was fulfilled. */
const isFulfilled = promise =>
  promise.then(
    () => true,
    () => false,
  );

/** Applies steps to a FakePhone and a FakeServer, and tracks what the users were told. */
export class Simulation {
  /** Each form ever started, by its unique title: `{ userId, photoCount, isSaved, isDiscarded }`. */
  forms = new Map();

  constructor({ phone, server }) {
    this.phone = phone;
    this.server = server;
  }

  /** Calls the method `name`, then restarts or signs in again if the app was killed or signed out. */
  async runStep({ name, ...args }) {
    const { phone } = this;
    await Promise.race([this[name](args), phone.exited]);
    await advanceTime();
    while (phone.appProcess.signal.aborted || !phone.session) {
      const recovery = phone.appProcess.signal.aborted ? phone.launch() : phone.signIn(USER_IDS[0]);
      await Promise.race([recovery, phone.exited]);
      await advanceTime();
    }
  }

  /** Resumes or starts a form and adds photos. With a `tapCount` of 0 it stays a draft. */
  async fillForm({ kind, photoCount, tapCount, draftClientId = undefined }) {
    const { phone } = this;
    const draft = phone.openDraft(kind, { draftClientId });
    const title = draft.initialValues?.title ?? `Form ${this.forms.size}`;
    const form = this.forms.get(title) ?? { userId: phone.session.userId };
    this.forms.set(title, form);

    const newPhotoIds = await phone.attachPhotos(kind === 'skip' ? 0 : photoCount);
    const photoIds = [...(draft.initialValues?.photoIds ?? []), ...newPhotoIds];
    draft.save({ title, photoIds });
    const photos = kind === 'checkRecord' ? { answers: [{ photoIds }] } : { photoIds };
    const submission = buildSubmission(kind, { clientId: draft.clientId, title, ...photos });
    const taps = Array.from({ length: tapCount }, () => isFulfilled(draft.submit(submission)));
    if ((await Promise.all(taps)).includes(true)) {
      Object.assign(form, { isSaved: true, photoCount: photoIds.length });
    }
  }

  async correctItem() {
    const item = this.findRefusedItem();
    if (item) {
      const { kind, clientId } = item;
      await this.fillForm({ kind, photoCount: 0, tapCount: 1, draftClientId: clientId });
    }
  }

  async retryItem() {
    const item = this.findRefusedItem();
    if (item) {
      await isFulfilled(this.phone.store.dispatch(retryItem(item.clientId)));
    }
  }

  async discardItem() {
    const [item] = this.phone.getUnsentItems();
    if (item && (await isFulfilled(this.phone.store.dispatch(discardItem(item.clientId))))) {
      this.forms.get(item.title).isDiscarded = true;
    }
  }

  advanceTime = ({ durationMs }) => advanceTime(durationMs);
  setOnline = ({ isOnline }) => this.phone.setOnline(isOnline);
  switchUser = ({ userId }) => this.phone.signIn(userId);
  restartApp = () => this.phone.launch();
  deleteUnattachedFiles = () => this.server.deleteUnattachedFiles();

  scheduleKill({ operationCount }) {
    this.phone.operationsUntilKill = operationCount;
  }

  setStorageFailure({ operation }) {
    this.phone.services.outboxStorage.shouldFailReads = operation === 'read';
    this.phone.services.outboxStorage.shouldFailWrites = operation === 'write';
  }

  /** Holds after every step: the user sees all of their own unsent work, and nobody else's. */
  assertVisibleState() {
    const { phone, server } = this;
    const titles = phone.select(selectOutboxItems).map(item => item.title);
    const hasUnreadableEntries = phone.select(state => state.outbox.hasUnreadableEntries);
    for (const [title, { userId, isSaved, isDiscarded }] of this.forms) {
      if (userId !== phone.session.userId) {
        expect(titles).not.toContain(title);
      } else if (isSaved && !isDiscarded && !hasUnreadableEntries) {
        expect([...titles, ...server.records.map(record => record.title)]).toContain(title);
      }
    }
  }

  /** Holds once faults have stopped: each saved form exists once, with its owner and photos. */
  assertFinalState() {
    const { phone, server } = this;
    const { userId } = phone.session;
    const isStaged = name => phone.services.fileStore.files.has(`staged/${userId}/${name}`);
    const unsentItems = phone.getUnsentItems();
    expect(unsentItems.filter(item => item.status !== 'refused')).toEqual([]);
    // A delayed request can commit after its repeat was refused. One clientId is still one copy.
    const unstoredItems = unsentItems.filter(
      item => !findByClientId(server.records, userId, item.clientId),
    );
    const copies = [
      ...server.records.map(record => ({ ...record, photoCount: record.fileIds.length })),
      ...unstoredItems.map(({ title, body }) => ({
        title,
        userId,
        photoCount: findStagedNames(body).filter(isStaged).length,
      })),
    ];
    for (const [title, form] of this.forms) {
      const formCopies = copies.filter(copy => copy.title === title);
      expect(formCopies.length).toBeLessThanOrEqual(1);
      if (form.userId === userId && form.isSaved && !form.isDiscarded) {
        expect(formCopies).toMatchObject([{ userId, photoCount: form.photoCount }]);
      }
    }
  }

  private findRefusedItem() {
    return this.phone.getUnsentItems().find(item => item.status === 'refused');
  }
}
