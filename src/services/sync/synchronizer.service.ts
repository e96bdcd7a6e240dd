import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatTimestamp } from '../../domain/timestamps';
import type { AppServices } from '../core/appServices';
import type { KeyManager } from './keyManager.service';
import { pullChanges, type PullDependencies } from './pullChanges';
import {
  getUnsentRecords,
  isStillPending,
  pushChanges,
  type RefusalReason,
  type Refusals,
} from './pushChanges';
import { SyncHttpError } from './sync.types';
import type { SyncKeys } from './syncKeys';
import { createSyncSession, type SyncSession } from './syncSession';

export type RequestFailure =
  'serverUnreachable' | 'rateLimited' | 'accessRefused';

export interface SyncOutcome {
  /** The keys of the last successful attempt since launch. */
  syncedKeys: SyncKeys | null;
  failure: RequestFailure | null;
  refusal: RefusalReason | null;
}

/** The work of one sync attempt. It always pushes; the rest is done on request. */
export interface Synchronizer {
  outcome: StoreApi<SyncOutcome>;
  requestPull(): void;
  /** Also reads the key again, and resends refused records. */
  requestFullSync(): void;
  /** Rejects if the attempt should be retried. */
  synchronize(signal: AbortSignal): Promise<void>;
}

export interface SynchronizerDependencies extends PullDependencies {
  services: Pick<
    AppServices,
    'syncClient' | 'clock' | 'lifecycle' | 'networkMonitor'
  >;
  keyManager: KeyManager;
}

const FAILURE_BY_STATUS: Partial<Record<number, RequestFailure>> = {
  401: 'accessRefused',
  403: 'accessRefused',
  429: 'rateLimited',
};

export const createSynchronizer = (
  dependencies: SynchronizerDependencies,
): Synchronizer => {
  const { services, keyManager, records, metadata } = dependencies;
  const { syncClient, clock, lifecycle, networkMonitor } = services;
  const outcome = createStore<SyncOutcome>(() => ({
    syncedKeys: null,
    failure: null,
    refusal: null,
  }));
  const refusals: Refusals = new Map();
  let isPullRequested = true;
  let isFullSyncRequested = true;
  let rateLimitEndTime = 0;

  const getCurrentKeys = (): SyncKeys | null =>
    keyManager.state.getState().keys;

  /** Returns whether the server was contacted. */
  const exchangeRecords = async (session: SyncSession): Promise<boolean> => {
    if (clock.getTime() < rateLimitEndTime) {
      throw new SyncHttpError(429, rateLimitEndTime - clock.getTime());
    }
    const shouldPull = isPullRequested;
    isPullRequested = false;
    if (shouldPull) {
      await pullChanges(session, dependencies);
    }
    if (getUnsentRecords(records, refusals).length === 0) {
      return shouldPull;
    }
    await pushChanges(session, records, refusals);
    // The first push creates the list. Without its cursor, a later pull could not
    // tell a purged deletion from a record that the server has lost.
    if (metadata.getState().cursor === null) {
      await pullChanges(session, dependencies);
    }
    return true;
  };

  const reportSuccess = (syncedKeys: SyncKeys): void => {
    const [refusal = null] = [...refusals]
      .filter(([record]) => isStillPending(record, records))
      .map(([, reason]) => reason);
    outcome.setState({ syncedKeys, failure: null, refusal });
  };

  const reportFailure = (error: unknown): void => {
    const httpError = error instanceof SyncHttpError ? error : undefined;
    const failure = httpError && FAILURE_BY_STATUS[httpError.status];
    if (httpError && failure === 'rateLimited') {
      rateLimitEndTime = clock.getTime() + httpError.retryAfterMs;
    }
    outcome.setState({ failure: failure ?? 'serverUnreachable' });
  };

  const synchronize = async (signal: AbortSignal): Promise<void> => {
    if (isFullSyncRequested) {
      isFullSyncRequested = false;
      refusals.clear();
      await keyManager.refreshKey();
    }
    const { keys, keyProblem } = keyManager.state.getState();
    if (keyProblem === 'keyUnreadable') {
      isFullSyncRequested = true;
      throw new Error('The sync key cannot be read');
    }
    if (!keys || signal.aborted || !networkMonitor.isOnline()) {
      return;
    }

    const session = createSyncSession({
      client: syncClient,
      lifecycle,
      keys,
      signal,
      getCurrentKeys,
    });
    try {
      if (await exchangeRecords(session)) {
        metadata.setState({ lastSyncAt: formatTimestamp(clock.getTime()) });
      }
      reportSuccess(keys);
    } catch (error) {
      isPullRequested = true;
      if (!signal.aborted && getCurrentKeys() === keys) {
        reportFailure(error);
      }
      throw error;
    }
  };

  return {
    outcome,
    synchronize,
    requestPull: () => {
      isPullRequested = true;
    },
    requestFullSync: () => {
      isPullRequested = true;
      isFullSyncRequested = true;
    },
  };
};
