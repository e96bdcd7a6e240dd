import type { SyncKeyStore } from '../../src/services/sync/sync.types';

/** The keychain of one cloud account. To persist it, define `key` as an accessor. */
export interface FakeCloudAccount {
  key: string | null;
}

export interface FakeSyncKeyStore extends SyncKeyStore {
  account: FakeCloudAccount;
  isSignedOut: boolean;
  isFailing: boolean;
  /** The keychain in use while signed out, which no other device sees. */
  localKeychain: FakeCloudAccount;
}

export const createFakeCloudAccount = (
  key: string | null = null,
): FakeCloudAccount => ({ key });

/** Creates a signed-in key store. Devices that receive the same `account` share its key. */
export const createFakeSyncKeyStore = (
  account = createFakeCloudAccount(),
): FakeSyncKeyStore => {
  const getKeychain = (): FakeCloudAccount => {
    if (keyStore.isFailing) {
      throw new Error('Simulated keychain failure');
    }
    return keyStore.isSignedOut ? keyStore.localKeychain : keyStore.account;
  };
  const keyStore: FakeSyncKeyStore = {
    account,
    isSignedOut: false,
    isFailing: false,
    localKeychain: createFakeCloudAccount(),
    isSignedIn: async () => !keyStore.isSignedOut,
    readKey: async () => getKeychain().key,
    writeKey: async key => {
      getKeychain().key = key;
    },
  };
  return keyStore;
};
