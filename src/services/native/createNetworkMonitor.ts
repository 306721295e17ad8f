import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../Services';

/** Reports online while the server at `apiUrl` answers, and until the first check completes. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function setOnline(nextIsOnline: boolean) {
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  }

  function handleStateChange({ isConnected, isInternetReachable }: NetInfoState) {
    // isInternetReachable is null while a check is in flight; the previous result stands meanwhile.
    setOnline(isConnected !== false && (isInternetReachable ?? isOnline));
  }

  // configure() removes existing subscriptions, so it precedes addEventListener().
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
    // Android events carry the OS's own result despite useNativeReachability, and NetInfo reports
    // its check only when that changes. Publishing each response corrects a wrong "offline".
    reachabilityTest: async response => {
      setOnline(response.status === 200);
      return isOnline;
    },
  });
  NetInfo.addEventListener(handleStateChange);

  // iOS delivers no connectivity events in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
