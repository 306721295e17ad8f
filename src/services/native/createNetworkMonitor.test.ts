import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function startMonitor() {
  const reportedStates = [];
  const monitor = createNetworkMonitor('https://api.pitchwarden.test');
  return {
    reportedStates,
    unsubscribe: monitor.subscribe(isOnline => reportedStates.push(isOnline)),
    configuration: NetInfo.configure.mock.lastCall[0],
    emitState: NetInfo.addEventListener.mock.lastCall[0],
  };
}

it("checks reachability against the app's own server", () => {
  expect(startMonitor().configuration).toMatchObject({
    reachabilityUrl: 'https://api.pitchwarden.test/health',
    useNativeReachability: false,
  });
});

it('reports online while the first check is in flight', () => {
  const { emitState, reportedStates } = startMonitor();

  emitState({ isConnected: true, isInternetReachable: null });

  expect(reportedStates).toEqual([true]);
});

it('reports offline when the connection is lost', () => {
  const { emitState, reportedStates } = startMonitor();

  emitState({ isConnected: false, isInternetReachable: null });

  expect(reportedStates).toEqual([true, false]);
});

it('stays offline while a repeated check is in flight', () => {
  const { emitState, reportedStates } = startMonitor();
  emitState({ isConnected: true, isInternetReachable: false });

  emitState({ isConnected: true, isInternetReachable: null });

  expect(reportedStates).toEqual([true, false]);
});

it('reports online when the server answers on a network that Android has not validated', async () => {
  const { configuration, emitState, reportedStates } = startMonitor();
  emitState({ isConnected: true, isInternetReachable: false });

  await configuration.reachabilityTest({ status: 200 });

  expect(reportedStates).toEqual([true, false, true]);
});

it('reports offline when the health check returns 503', async () => {
  const { configuration, reportedStates } = startMonitor();

  await configuration.reachabilityTest({ status: 503 });

  expect(reportedStates).toEqual([true, false]);
});

it('refreshes when the app returns to the foreground', () => {
  startMonitor();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('stops reporting after unsubscribe', () => {
  const { emitState, reportedStates, unsubscribe } = startMonitor();
  unsubscribe();

  emitState({ isConnected: false, isInternetReachable: false });

  expect(reportedStates).toEqual([true]);
});
