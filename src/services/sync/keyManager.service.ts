import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRecordDeleted } from '../../domain/records';
import { runWithTimeout } from '../../utils/runWithTimeout';
import type { Persistence } from '../core/persistence.service';
import {
  getAllRecords,
  type RecordRepository,
} from '../core/recordRepository.service';
import { generatePairingCode } from './pairingCode';
import type { SyncKeyStore } from './sync.types';
import { deriveSyncKeys, type SyncKeys } from './syncKeys';
import type { SyncMetadataStore } from './syncMetadata.service';

const KEY_READ_TIMEOUT_MS = 8000;

export type KeyProblem = 'signedOut' | 'keyUnreadable' | 'accountChanged';
export type AccountChangeChoice = 'merge' | 'replace';

/** Both fields are null until the key store has been read. */
export interface KeyState {
  keys: SyncKeys | null;
  keyProblem: KeyProblem | null;
}

/** Decides which key the local records sync with. Its operations run one at a time. */
export interface KeyManager {
  state: StoreApi<KeyState>;
  /** Reads the account and the key store again. Never rejects. */
  refreshKey(): Promise<void>;
  enableLinking(): Promise<void>;
  joinList(pairingCode: string): Promise<void>;
  resolveAccountChange(choice: AccountChangeChoice): Promise<void>;
  rotateKey(): Promise<void>;
}

interface KeyDependencies {
  keyStore: SyncKeyStore;
  metadata: SyncMetadataStore;
  records: RecordRepository;
  persistence: Persistence;
}

export const createKeyManager = ({
  keyStore,
  metadata,
  records,
  persistence,
}: KeyDependencies): KeyManager => {
  const state = createStore<KeyState>(() => ({ keys: null, keyProblem: null }));
  let lastOperation = Promise.resolve();

  const enqueueOperation = (operation: () => Promise<void>): Promise<void> => {
    const result = lastOperation.then(operation);
    // The caller receives the failure, and the next operation must still run.
    lastOperation = result.catch(() => {});
    return result;
  };

  const suspendSync = (keyProblem: KeyProblem): void =>
    state.setState({ keys: null, keyProblem });

  const readKeys = async (): Promise<SyncKeys | null> => {
    const key = await runWithTimeout(
      () => keyStore.readKey(),
      KEY_READ_TIMEOUT_MS,
    );
    return key === null ? null : deriveSyncKeys(key);
  };

  const writeKeys = async (pairingCode: string): Promise<SyncKeys> => {
    const keys = deriveSyncKeys(pairingCode);
    await keyStore.writeKey(keys.pairingCode);
    return keys;
  };

  const createKeys = (): Promise<SyncKeys> => writeKeys(generatePairingCode());

  /** Syncs with `keys` from now on. For a new key, every local record is uploaded. */
  const activateKeys = (keys: SyncKeys): void => {
    if (keys.fingerprint !== metadata.getState().keyFingerprint) {
      const recordState = records.getState();
      recordState.saveRecords(getAllRecords(recordState), { isPending: true });
      metadata.setState({
        keyFingerprint: keys.fingerprint,
        cursor: null,
        hasOtherDevices: false,
      });
    }
    if (keys.fingerprint !== state.getState().keys?.fingerprint) {
      state.setState({ keys, keyProblem: null });
    }
  };

  const replaceLocalList = async (keys: SyncKeys): Promise<void> => {
    state.setState({ keys: null });
    records.getState().eraseRecords(getAllRecords(records.getState()));
    metadata.setState({ cursor: null });
    // If the new fingerprint were stored first, a restart could upload the old records.
    await persistence.flushWrites();
    activateKeys(keys);
  };

  /** Returns whether the local records may belong to someone other than the owner of `keys`. */
  const isForeignKey = (keys: SyncKeys | null): boolean => {
    const { keyFingerprint, hasBeenSignedOut } = metadata.getState();
    return keyFingerprint === null
      ? hasBeenSignedOut && keys !== null
      : keyFingerprint !== keys?.fingerprint;
  };

  const adoptStoredKey = async (storedKeys: SyncKeys | null): Promise<void> => {
    if (!isForeignKey(storedKeys)) {
      activateKeys(storedKeys ?? (await createKeys()));
    } else if (!getAllRecords(records.getState()).every(isRecordDeleted)) {
      suspendSync('accountChanged');
    } else {
      await replaceLocalList(storedKeys ?? (await createKeys()));
    }
  };

  const refreshKey = async (): Promise<void> => {
    try {
      if (metadata.getState().isLinkedByCode || (await keyStore.isSignedIn())) {
        await adoptStoredKey(await readKeys());
      } else {
        metadata.setState({ hasBeenSignedOut: true });
        suspendSync('signedOut');
      }
    } catch {
      // A key that is already in memory stays in use.
      if (!state.getState().keys) {
        suspendSync('keyUnreadable');
      }
    }
  };

  return {
    state,

    refreshKey: () => enqueueOperation(refreshKey),

    enableLinking: () =>
      enqueueOperation(async () => {
        // With only iCloud Drive off, the keychain still holds the account's key.
        const storedKeys = await readKeys();
        if (storedKeys) {
          await adoptStoredKey(storedKeys);
        } else {
          activateKeys(await createKeys());
        }
        metadata.setState({ isLinkedByCode: true });
      }),

    joinList: pairingCode =>
      enqueueOperation(async () => {
        activateKeys(await writeKeys(pairingCode));
        metadata.setState({ isLinkedByCode: true });
      }),

    resolveAccountChange: choice =>
      enqueueOperation(async () => {
        if (state.getState().keyProblem !== 'accountChanged') {
          return;
        }
        const keys = (await readKeys()) ?? (await createKeys());
        if (choice === 'replace' && isForeignKey(keys)) {
          await replaceLocalList(keys);
        } else {
          activateKeys(keys);
        }
      }),

    rotateKey: () =>
      enqueueOperation(async () => {
        if (!state.getState().keys) {
          throw new Error(
            `Cannot rotate the key while keyProblem=${
              state.getState().keyProblem
            }`,
          );
        }
        activateKeys(await createKeys());
      }),
  };
};
