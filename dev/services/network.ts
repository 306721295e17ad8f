import type { NetworkMonitor } from '../../src/services/Services';
import { deviceSettings } from '../deviceSettings';

export const API_URL = `${location.origin}/api`;

function assertAirplaneModeOff(): void {
  if (deviceSettings.getState().isAirplaneMode) {
    throw new TypeError('Network request failed');
  }
}

/** Rejects in airplane mode. A request in flight when it is turned on loses its response. */
export async function sendUnlessAirplaneMode<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  assertAirplaneModeOff();
  const result = await sendRequest();
  assertAirplaneModeOff();
  return result;
}

/** Applies airplane mode to the app's `fetch` calls to the API. */
export function enforceAirplaneMode(): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const request = new Request(input, init);
    const sendRequest = () => browserFetch(request);
    return request.url.startsWith(API_URL) ? sendUnlessAirplaneMode(sendRequest) : sendRequest();
  };
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () =>
      listener(navigator.onLine && !deviceSettings.getState().isAirplaneMode);
    const unsubscribeFromSettings = deviceSettings.subscribe(reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribeFromSettings();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
