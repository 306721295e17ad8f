import type { NetworkMonitor } from '../../src/services/Services';
import { deviceSettings } from '../deviceSettings';

export const API_URL = `${location.origin}/api`;

function assertAirplaneModeOff(): void {
  if (deviceSettings.getState().isAirplaneMode) {
    throw new TypeError('Network request failed');
  }
}

/** Makes API requests fail in airplane mode. A request that is in flight loses its response. */
export function enforceAirplaneMode(): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const request = new Request(input, init);
    if (!request.url.startsWith(API_URL)) {
      return browserFetch(request);
    }
    assertAirplaneModeOff();
    const response = await browserFetch(request);
    assertAirplaneModeOff();
    return response;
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
