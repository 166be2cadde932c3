import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');

function emitConnection(isConnected: boolean | null): void {
  const [listener] = netInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
}

test('turns the reachability probe off', () => {
  createNetworkMonitor();
  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const networkMonitor = createNetworkMonitor();
  emitConnection(isConnected);
  expect(networkMonitor.isOnline()).toBe(expectedIsOnline);
});

test('notifies a subscriber only when the state changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  [true, false, false].forEach(emitConnection);
  expect(listener).toHaveBeenCalledTimes(1);
});
