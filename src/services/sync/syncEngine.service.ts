import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../core/appServices';
import type { RecordState } from '../core/recordRepository.service';
import { watchChanges } from './changeStream';
import {
  createSynchronizer,
  type SynchronizerDependencies,
  type SyncOutcome,
} from './synchronizer.service';
import { createSyncRunner } from './syncRunner';
import { yieldToUi } from './syncSession';

/** Decides when to sync. */
export interface SyncEngine {
  outcome: StoreApi<SyncOutcome>;
  start(): Unsubscribe;
  syncNow(): Promise<void>;
  /** Abandons any request in progress and starts a full sync. */
  restartSync(): void;
}

const hasNewPendingRecord = (
  { pendingRecords }: RecordState,
  previousState: RecordState,
): boolean =>
  pendingRecords !== previousState.pendingRecords &&
  [...pendingRecords].some(
    ([key, record]) => previousState.pendingRecords.get(key) !== record,
  );

export const createSyncEngine = (
  dependencies: SynchronizerDependencies,
): SyncEngine => {
  const { services, keyManager, records } = dependencies;
  const { syncClient, lifecycle, networkMonitor } = services;
  let isStarted = false;
  let stream: { authToken: string; close: Unsubscribe } | undefined;

  const isActive = (): boolean => isStarted && lifecycle.isInForeground();

  const synchronizer = createSynchronizer(dependencies);
  const runner = createSyncRunner({
    synchronize: synchronizer.synchronize,
    canRetry: isActive,
  });

  const restartSync = (): void => {
    synchronizer.requestFullSync();
    runner.restartAttempt();
  };

  const openStream = (authToken: string): Unsubscribe =>
    watchChanges(syncClient, authToken, {
      onConnect: () => {
        synchronizer.requestPull();
        runner.runAttempt();
      },
      onChange: () => {
        synchronizer.requestPull();
        runner.scheduleAttempt();
      },
    });

  /** Keeps a stream open for the current key while the app is in the foreground and online. */
  const updateStream = (): void => {
    const authToken =
      isActive() && networkMonitor.isOnline()
        ? keyManager.state.getState().keys?.authToken
        : undefined;
    if (authToken !== stream?.authToken) {
      stream?.close();
      stream = authToken
        ? { authToken, close: openStream(authToken) }
        : undefined;
    }
  };

  const schedulePush = async (): Promise<void> => {
    // Keeps encryption out of the frame that renders the change.
    await yieldToUi(lifecycle);
    if (isStarted) {
      runner.scheduleAttempt();
    }
  };

  const start = (): Unsubscribe => {
    isStarted = true;
    const subscriptions = [
      keyManager.state.subscribe(updateStream),
      records.subscribe((state, previousState) => {
        if (hasNewPendingRecord(state, previousState)) {
          schedulePush();
        }
      }),
      lifecycle.subscribe(isInForeground => {
        updateStream();
        if (isInForeground) {
          restartSync();
        } else {
          // A last attempt replaces a backoff delay, whose timer may not fire.
          runner.runAttempt();
        }
      }),
      networkMonitor.subscribe(isOnline => {
        updateStream();
        if (isOnline) {
          synchronizer.outcome.setState({ syncedKeys: null, failure: null });
          restartSync();
        }
      }),
    ];
    updateStream();
    restartSync();
    return () => {
      isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      updateStream();
      runner.cancelAttempt();
    };
  };

  return {
    outcome: synchronizer.outcome,
    start,
    restartSync,
    syncNow: () => {
      synchronizer.requestFullSync();
      return runner.runAttempt();
    },
  };
};
