import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices, Unsubscribe } from '../services/core/appServices';
import type { Persistence } from '../services/core/persistence.service';
import type { RecordRepository } from '../services/core/recordRepository.service';
import {
  createKeyManager,
  type AccountChangeChoice,
  type KeyProblem,
} from '../services/sync/keyManager.service';
import type { RefusalReason } from '../services/sync/pushChanges';
import { createSyncEngine } from '../services/sync/syncEngine.service';
import type { RequestFailure } from '../services/sync/synchronizer.service';
import { loadSyncMetadata } from '../services/sync/syncMetadata.service';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'unavailable';

export type SyncProblem =
  'noNetwork' | RequestFailure | KeyProblem | RefusalReason;

interface SyncSummary {
  status: SyncStatus;
  problem: SyncProblem | null;
  pendingChanges: number;
  lastSyncAt: string | null;
  hasOtherDevices: boolean;
  /** The current key as a pairing code, or null if this device has no key. */
  pairingCode: string | null;
}

/** The actions that change the key reject if it cannot be stored, and do not wait for the server. */
export interface SyncState extends SyncSummary {
  start(): Unsubscribe;
  /** Pulls, then pushes. Never rejects; also works without `start` and in the background. */
  syncNow(): Promise<void>;
  /** Creates a key on a signed-out device, so that it can show a pairing code. */
  enableLinking(): Promise<void>;
  /** Adopts the key in `pairingCode` and merges both lists. Rejects if the code is invalid. */
  joinList(pairingCode: string): Promise<void>;
  resolveAccountChange(choice: AccountChangeChoice): Promise<void>;
  /** Moves the list to a new key. Rejects if this device has no key. */
  unlinkOtherDevices(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export interface SyncDependencies {
  services: AppServices;
  persistence: Persistence;
  records: RecordRepository;
  deviceId: string;
}

const STATUS_BY_PROBLEM: Record<SyncProblem, SyncStatus> = {
  noNetwork: 'offline',
  serverUnreachable: 'offline',
  rateLimited: 'offline',
  listFull: 'offline',
  recordRefused: 'offline',
  accessRefused: 'unavailable',
  signedOut: 'unavailable',
  keyUnreadable: 'unavailable',
  accountChanged: 'unavailable',
};

/** Reads device storage only. The key store and the network are first used by an action. */
export const loadSyncStore = async (
  dependencies: SyncDependencies,
): Promise<SyncStore> => {
  const { services, persistence, records } = dependencies;
  const { networkMonitor, syncKeyStore: keyStore } = services;
  const metadata = await loadSyncMetadata(persistence);
  const keyManager = createKeyManager({
    keyStore,
    metadata,
    records,
    persistence,
  });
  const engine = createSyncEngine({ ...dependencies, metadata, keyManager });

  const getSummary = (): SyncSummary => {
    const { keys, keyProblem } = keyManager.state.getState();
    const { syncedKeys, failure, refusal } = engine.outcome.getState();
    const { lastSyncAt, hasOtherDevices } = metadata.getState();
    const pendingChanges = records.getState().pendingRecords.size;
    const networkProblem = networkMonitor.isOnline() ? failure : 'noNetwork';
    const problem = keyProblem ?? networkProblem ?? refusal;
    const isSynced = keys && keys === syncedKeys && pendingChanges === 0;
    const progress = isSynced ? 'synced' : 'syncing';
    return {
      status: problem ? STATUS_BY_PROBLEM[problem] : progress,
      problem,
      pendingChanges,
      lastSyncAt,
      hasOtherDevices,
      pairingCode: keys?.pairingCode ?? null,
    };
  };

  const updateSummary = (): void => {
    const nextState = { ...store.getState(), ...getSummary() };
    if (!shallow(store.getState(), nextState)) {
      store.setState(nextState);
    }
  };

  const store = createStore<SyncState>(() => ({
    ...getSummary(),
    start: () => {
      const subscriptions = [
        engine.start(),
        networkMonitor.subscribe(updateSummary),
      ];
      updateSummary();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    syncNow: () => engine.syncNow().then(updateSummary),
    enableLinking: () => keyManager.enableLinking().then(engine.restartSync),
    joinList: pairingCode =>
      keyManager.joinList(pairingCode).then(engine.restartSync),
    resolveAccountChange: choice =>
      keyManager.resolveAccountChange(choice).then(engine.restartSync),
    unlinkOtherDevices: () => keyManager.rotateKey().then(engine.restartSync),
  }));

  for (const source of [records, metadata, keyManager.state, engine.outcome]) {
    source.subscribe(updateSummary);
  }
  return store;
};
