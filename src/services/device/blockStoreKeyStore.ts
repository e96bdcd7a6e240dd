import type { Spec as BlockStore } from '../../specs/NativeBlockStore';
import type { SyncKeyStore } from '../sync/sync.types';
import { createKeychainEntry, type KeychainModule } from './keychainKeyStore';

const BLOCK_STORE_KEY = 'app.hereabouts.syncKey';

/**
 * Creates the key store for Android. The key lives in the Android Keystore, so
 * that sync also works without Google Play services. Block Store holds a backup,
 * which it restores when a new device is set up.
 */
export const createBlockStoreKeyStore = (
  keychain: KeychainModule,
  blockStore: Pick<BlockStore, 'isAvailable' | 'readValue' | 'writeValue'>,
): SyncKeyStore => {
  const localEntry = createKeychainEntry(keychain, {
    storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  let backedUpKey: string | undefined;

  /** Runs once per launch and key, because cloud backup only starts once a screen lock is set. */
  const backUpKey = async (key: string): Promise<void> => {
    try {
      if (key !== backedUpKey && (await blockStore.isAvailable())) {
        await blockStore.writeValue(BLOCK_STORE_KEY, key);
        backedUpKey = key;
      }
    } catch {
      // Sync does not depend on the backup, and the next read tries again.
    }
  };

  const restoreKey = async (): Promise<string | null> => {
    const key = (await blockStore.isAvailable())
      ? await blockStore.readValue(BLOCK_STORE_KEY)
      : null;
    if (key !== null) {
      await localEntry.writeKey(key);
    }
    return key;
  };

  return {
    // Android cannot detect a missing Google account without a prompt.
    isSignedIn: async () => true,

    readKey: async () => {
      const key = (await localEntry.readKey()) ?? (await restoreKey());
      if (key !== null) {
        backUpKey(key);
      }
      return key;
    },

    writeKey: async key => {
      await localEntry.writeKey(key);
      backUpKey(key);
    },
  };
};
