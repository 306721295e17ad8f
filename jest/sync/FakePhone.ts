import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildFileBytes } from '../../dev/fakes/fileBytes';
import { createSessionManager } from '../../src/store/sessionManager';
import { createDraftController } from '../../src/sync/draftController';
import { submitItem } from '../../src/sync/outboxActions';
import { selectOutboxItems } from '../../src/sync/selectors';
import { stageFile } from '../../src/sync/stagedFiles';
import { FakeServer } from './FakeServer';
import { buildSubmission } from './submissions';

/** Runs the timers due within `durationMs`, and every promise that they or earlier calls started. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's real store, session manager and sync engine on a fake device, with no screens. */
export class FakePhone {
  services = createFakeServices();
  /** The process is killed when this many more storage and file operations have run. */
  operationsUntilKill = Infinity;

  /** Kills the running process, if there is one, and starts a new one on the same storage. */
  async launch() {
    this.kill();
    const appProcess = new AbortController();
    this.appProcess = appProcess;
    this.exited = new Promise(resolve => appProcess.signal.addEventListener('abort', resolve));
    const services = {
      ...this.services,
      outboxStorage: this.bindToProcess(this.services.outboxStorage, appProcess),
      fileStore: this.bindToProcess(this.services.fileStore, appProcess),
    };
    this.manager = createSessionManager(services, state => Object.assign(this, state));
    await this.manager.start();
  }

  kill() {
    this.operationsUntilKill = Infinity;
    this.appProcess?.abort();
    this.manager?.stop();
  }

  async signIn(userId) {
    await this.session?.end('signedOut');
    await this.manager.signIn({ userId, token: `token-${userId}` });
  }

  async setOnline(isOnline) {
    this.services.networkMonitor.setOnline(isOnline);
    await advanceTime();
  }

  /** Resolves to the staged names of `count` new photos. */
  async attachPhotos(count) {
    const names = [];
    while (names.length < count) {
      const uri = this.services.fileStore.addCachedFile(buildFileBytes('jpeg'));
      names.push((await this.store.dispatch(stageFile({ uri, name: null }, 'photo'))).name);
    }
    return names;
  }

  /** Submits an item, lets the engine run, and resolves to the item's clientId. */
  async submit(kind, body = {}) {
    const submission = buildSubmission(kind, body);
    await this.store.dispatch(submitItem(submission));
    await advanceTime();
    return submission.body.clientId;
  }

  openDraft(key = 'incident', params = undefined) {
    const draft = createDraftController(this.store, key, { name: 'IncidentReport', params });
    draft.open();
    return draft;
  }

  select(selector) {
    return selector(this.store.getState());
  }

  getUnsentItems() {
    return this.select(selectOutboxItems).filter(item => item.status !== 'sent');
  }

  /** After `appProcess` is killed, calls to `service` have no effect and never settle. */
  private bindToProcess(service, appProcess) {
    const callMethod = (methodName, args) => {
      if (!appProcess.signal.aborted && this.operationsUntilKill-- <= 0) {
        this.kill();
      }
      return appProcess.signal.aborted ? new Promise(() => {}) : service[methodName](...args);
    };
    return new Proxy(service, {
      get:
        (_target, methodName) =>
        (...args) =>
          callMethod(methodName, args),
    });
  }
}

/** Returns a running phone that is signed in as "user-1", and its server. */
export async function createSyncFixture({ isOnline = true } = {}) {
  // An earlier test's phone would otherwise retry against this server.
  jest.clearAllTimers();
  const phone = new FakePhone();
  const server = new FakeServer(phone.services);
  phone.services.networkMonitor.setOnline(isOnline);
  phone.services.tokenStore.credentials = { userId: 'user-1', token: 'token-user-1' };
  await phone.launch();
  return { phone, server };
}
