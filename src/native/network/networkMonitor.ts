import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkStatus } from '../../types/platform';
import { createEmitter } from '../../utils/emitter';

export function createNetworkMonitor(): NetworkMonitor {
  const statusEmitter = createEmitter<NetworkStatus>();
  // Until the first report, no download may start: the connection could be metered.
  let status: NetworkStatus = { isOnline: false, isMetered: true };

  // By default the library polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const isOnline = state.isConnected !== false;
    const isMetered = state.details?.isConnectionExpensive === true;
    // Android also reports each change of signal strength.
    if (isOnline !== status.isOnline || isMetered !== status.isMetered) {
      status = { isOnline, isMetered };
      statusEmitter.emit(status);
    }
  });

  return {
    getStatus: () => status,
    subscribe: statusEmitter.subscribe,
  };
}
