import type { StoreApi } from 'zustand/vanilla';
import type { AppServices, Unsubscribe } from '../services/core/appServices';
import type { Persistence } from '../services/core/persistence.service';
import type { RecordRepository } from '../services/core/recordRepository.service';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'unavailable';

export type SyncProblem =
  | 'noNetwork'
  | 'serverUnreachable'
  | 'rateLimited'
  | 'accessRefused'
  | 'signedOut'
  | 'keyUnreadable'
  | 'accountChanged'
  | 'listFull'
  | 'recordRefused';

export interface SyncState {
  status: SyncStatus;
  problem: SyncProblem | null;
  pendingChanges: number;
  lastSyncAt: string | null;
  hasOtherDevices: boolean;
  /** The current key as a pairing code, or null if this device has no key. */
  pairingCode: string | null;
  start(): Unsubscribe;
  /** Pulls, then pushes. Never rejects; also works without `start` and in the background. */
  syncNow(): Promise<void>;
  /** Creates a key on a signed-out device, so that it can show a pairing code. */
  enableLinking(): Promise<void>;
  /** Adopts the key in a valid `pairingCode` and merges both lists. Rejects if the key cannot be stored. */
  joinList(pairingCode: string): Promise<void>;
  resolveAccountChange(choice: 'merge' | 'replace'): Promise<void>;
  unlinkOtherDevices(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export interface SyncDependencies {
  services: AppServices;
  persistence: Persistence;
  records: RecordRepository;
  deviceId: string;
}

export declare const loadSyncStore: (
  dependencies: SyncDependencies,
) => Promise<SyncStore>;
