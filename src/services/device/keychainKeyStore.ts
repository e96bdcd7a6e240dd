import type * as Keychain from 'react-native-keychain';
import type { Spec as CloudAccount } from '../../specs/NativeCloudAccount';
import type { SyncKeyStore } from '../sync/sync.types';

const KEYCHAIN_SERVICE = 'app.hereabouts.sync';
const KEYCHAIN_ACCOUNT = 'syncKey';

export type KeychainModule = Pick<
  typeof Keychain,
  'getGenericPassword' | 'setGenericPassword' | 'ACCESSIBLE' | 'STORAGE_TYPE'
>;

/** Returns accessors for the sync key's keychain entry. `options` apply to every call. */
export const createKeychainEntry = (
  keychain: KeychainModule,
  options: Keychain.SetOptions,
): Omit<SyncKeyStore, 'isSignedIn'> => {
  const entryOptions = { ...options, service: KEYCHAIN_SERVICE };
  return {
    readKey: async () => {
      const credentials = await keychain.getGenericPassword(entryOptions);
      return credentials ? credentials.password : null;
    },
    writeKey: async key => {
      const result = await keychain.setGenericPassword(
        KEYCHAIN_ACCOUNT,
        key,
        entryOptions,
      );
      if (!result) {
        throw new Error(`The keychain refused service=${KEYCHAIN_SERVICE}`);
      }
    },
  };
};

/** Creates the key store for Apple devices, which iCloud Keychain carries to the user's others. */
export const createKeychainKeyStore = (
  keychain: KeychainModule,
  cloudAccount: Pick<CloudAccount, 'isSignedIn'>,
): SyncKeyStore => ({
  ...createKeychainEntry(keychain, {
    cloudSync: true,
    // A command from the watch syncs while the phone is locked.
    accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK,
  }),
  isSignedIn: () => cloudAccount.isSignedIn(),
});
