import { expect, type Locator, type Page, type Request } from '@playwright/test';
import type { DeviceSettings } from '../../dev/deviceSettings';
import { storageKeys } from '../../dev/storageKeys';
import type { Credentials } from '../../src/services/Services';
import type { SampleFile } from './sampleFiles';

const IDLE_INTERVAL_MS = 250;
const DENIED_SETTINGS = {
  camera: { isCameraDenied: true },
  photos: { isPhotoLibraryDenied: true },
  notifications: { areNotificationsDenied: true },
};

function matchApiPath(pathPrefix: string): (url: URL) => boolean {
  return url => url.pathname.startsWith(`/api${pathPrefix}`);
}

/** Operates the preview's stand-ins for the device. Settings apply before or after `openApp`. */
export class Phone {
  private readonly pendingRequests = new Set<Request>();
  private requestCount = 0;

  constructor(readonly page: Page) {
    page.on('request', request => {
      this.requestCount++;
      if (request.isNavigationRequest()) {
        this.pendingRequests.clear();
      } else if (request.resourceType() === 'fetch') {
        this.pendingRequests.add(request);
      }
    });
    page.on('response', response => this.pendingRequests.delete(response.request()));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  /** Launches the app as `user`; without one, the stored credentials are left as they are. */
  async openApp(user?: Credentials): Promise<void> {
    if (user) {
      const { userId, token } = user;
      await this.updateStoredState(storageKeys.credentials, { userId, token });
    }
    await this.page.goto('/app');
  }

  /** Waits until the app has rendered and has stopped making requests, such as its prefetch. */
  async waitUntilIdle(): Promise<void> {
    await expect(this.page.locator('#root')).toContainText(/\w/);
    let idleRequestCount: number | null = null;
    const isStillIdle = () => {
      const isUnchanged = idleRequestCount === this.requestCount;
      idleRequestCount = this.pendingRequests.size === 0 ? this.requestCount : null;
      return isUnchanged;
    };
    await expect.poll(isStillIdle, { intervals: [IDLE_INTERVAL_MS] }).toBe(true);
  }

  setTextScale(fontScale: number): Promise<void> {
    return this.updateStoredState(storageKeys.deviceSettings, { fontScale });
  }

  setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    return this.updateStoredState(storageKeys.deviceSettings, { isAirplaneMode });
  }

  denyPermission(permission: keyof typeof DENIED_SETTINGS): Promise<void> {
    return this.updateStoredState(storageKeys.deviceSettings, DENIED_SETTINGS[permission]);
  }

  /** Presses `pickerButton` and gives `files` to the camera, photo or document picker it opens. */
  async attachFiles(pickerButton: Locator, ...files: SampleFile[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      pickerButton.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Sets the open picker to `date` (yyyy-MM-dd) and `time` (HH:mm), and confirms it. */
  async pickDateTime({ date, time }: { date?: string; time?: string }): Promise<void> {
    const picker = this.page.getByLabel('Date and time picker');
    if (date) {
      const [year, month, day] = date.split('-').map(Number);
      await picker.getByLabel('Year').selectOption({ value: String(year) });
      await picker.getByLabel('Month').selectOption({ value: String(month) });
      await picker.getByRole('button', { name: String(day), exact: true }).click();
    }
    if (time) {
      const [hour, minute] = time.split(':');
      await picker.getByLabel('Hour').selectOption({ label: hour });
      await picker.getByLabel('Minute').selectOption({ label: minute });
    }
    await picker.locator('[type=submit]').click();
  }

  /** Leaves API requests under `pathPrefix` unanswered, for a loading or saving state. */
  async stallRequests(pathPrefix: string): Promise<void> {
    await this.page.route(matchApiPath(pathPrefix), route =>
      this.pendingRequests.delete(route.request()),
    );
  }

  /** Answers API requests under `pathPrefix` with status 500, for an error state. */
  async failRequests(pathPrefix: string): Promise<void> {
    const json = { code: 'internal_error', message: 'Something went wrong. Please try again.' };
    await this.page.route(matchApiPath(pathPrefix), route => route.fulfill({ status: 500, json }));
  }

  /** Undoes `stallRequests` and `failRequests`. */
  restoreRequests(): Promise<void> {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async updateStoredState(
    storageKey: string,
    stateChanges: Credentials | Partial<DeviceSettings>,
  ): Promise<void> {
    if (this.page.url() === 'about:blank') {
      // localStorage needs a document on the preview's origin, and this one does not start the app.
      await this.page.goto('/styles.css');
    }
    await this.page.evaluate(
      ({ key, changes }) => {
        const state = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...state, ...changes }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: storageKey, changes: stateChanges },
    );
  }
}
