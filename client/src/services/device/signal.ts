import NetInfo from '@react-native-community/netinfo';
import type { Device } from './device';

// The default check for internet access asks a host of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;
NetInfo.addEventListener(({ isConnected }) => (connected = isConnected !== false));

export const signal: Pick<Device, 'hasSignal' | 'onSignal'> = {
  hasSignal: () => connected,
  onSignal(listener) {
    // NetInfo also reports at once, and for each change of the kind or strength of the network.
    let told = connected;
    return NetInfo.addEventListener(() => told !== connected && listener((told = connected)));
  },
};
