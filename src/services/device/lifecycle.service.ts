import type { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../core/appServices';

/** iOS reports `inactive` under a permission prompt or Control Center, while the app is still visible. */
const isForegroundState = (state: string | null | undefined): boolean =>
  state !== 'background';

export const createLifecycle = (
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): AppLifecycle => {
  const store = createStore<boolean>(() =>
    isForegroundState(appState.currentState),
  );
  appState.addEventListener('change', state =>
    store.setState(isForegroundState(state)),
  );
  return {
    isInForeground: store.getState,
    subscribe: listener => store.subscribe(value => listener(value)),
  };
};
