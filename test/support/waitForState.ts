import type { StoreApi } from 'zustand/vanilla';
import { runWithTimeout } from '../../src/utils/runWithTimeout';

/** Resolves once `predicate` holds for the state of `store`. Rejects after `timeoutMs`. */
export const waitForState = async <State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  timeoutMs = 10_000,
): Promise<void> => {
  let unsubscribe: (() => void) | undefined;
  const match = new Promise<void>(resolve => {
    const checkState = (state: State): void => {
      if (predicate(state)) {
        resolve();
      }
    };
    unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
  await runWithTimeout(() => match, timeoutMs).finally(unsubscribe);
};
