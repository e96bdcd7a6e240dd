import type NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle, NetworkMonitor } from '../core/appServices';

export const createNetworkMonitor = (
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener' | 'refresh'>,
  lifecycle: AppLifecycle,
): NetworkMonitor => {
  // By default NetInfo polls a Google URL on iOS. This must precede its first use.
  netInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore<boolean>(() => true);
  netInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );
  // A suspended app misses network events, so the last state can be stale.
  lifecycle.subscribe(isInForeground => {
    if (isInForeground) {
      netInfo.refresh();
    }
  });

  return {
    isOnline: () => store.getState() || !lifecycle.isInForeground(),
    subscribe: listener => store.subscribe(value => listener(value)),
  };
};
