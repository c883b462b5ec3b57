import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportConnection(details) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, details });
}

test("disables the library's reachability request", () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('reports an expensive connection as metered', () => {
  const monitor = createNetworkMonitor();

  reportConnection({ isConnectionExpensive: true });

  expect(monitor.getStatus()).toEqual({ isOnline: true, isMetered: true });
});

test('ignores a report that changes only the signal strength', () => {
  const monitor = createNetworkMonitor();
  const listener = jest.fn();
  monitor.subscribe(listener);

  reportConnection({ isConnectionExpensive: false, strength: 80 });
  reportConnection({ isConnectionExpensive: false, strength: 60 });

  expect(listener).toHaveBeenCalledTimes(1);
});
