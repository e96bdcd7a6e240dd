import { generatePairingCode } from '../../src/services/sync/pairingCode';
import { createFakeStorage, type FakeStorage } from '../fakes/fakeStorage';
import type { FakeCloudAccount } from '../fakes/fakeSyncKeyStore';

/** Creates one device's storage, mirrored in `localStorage` so that it survives a reload. */
export const createBrowserStorage = (deviceName: string): FakeStorage => {
  const prefix = `device/${deviceName}/`;
  const values = new Map<string, string>(
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => [key.slice(prefix.length), value]),
  );
  return createFakeStorage(values, changedKeys => {
    for (const key of changedKeys) {
      const value = values.get(key);
      if (value === undefined) {
        localStorage.removeItem(prefix + key);
      } else {
        localStorage.setItem(prefix + key, value);
      }
    }
  });
};

/** Creates a keychain that all preview devices in this browser profile can share. */
export const createBrowserKeychain = (name: string): FakeCloudAccount => ({
  get key() {
    return localStorage.getItem(`keychain/${name}`);
  },
  set key(key) {
    localStorage.setItem(`keychain/${name}`, String(key));
  },
});

/** Returns the keychain of an account that already has a list. */
export const createOtherAccountKeychain = (): FakeCloudAccount => {
  const keychain = createBrowserKeychain('someoneElse');
  keychain.key ??= generatePairingCode();
  return keychain;
};
