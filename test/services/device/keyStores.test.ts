import { setImmediate as flushTasks } from 'node:timers/promises';
import { createBlockStoreKeyStore } from '../../../src/services/device/blockStoreKeyStore';
import {
  createKeychainKeyStore,
  type KeychainModule,
} from '../../../src/services/device/keychainKeyStore';

const createKeychain = () => {
  let password: string | undefined;
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
    } as KeychainModule['ACCESSIBLE'],
    STORAGE_TYPE: {
      AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
    } as KeychainModule['STORAGE_TYPE'],
    getGenericPassword: jest
      .fn()
      .mockImplementation(async () => password !== undefined && { password }),
    setGenericPassword: jest.fn().mockImplementation(async (_name, value) => {
      password = value;
      return { service: 'app.hereabouts.sync' };
    }),
  };
};

const createBlockStore = () => {
  const values = new Map<string, string>();
  return {
    isAvailable: jest.fn(async () => true),
    readValue: jest.fn(async (key: string) => values.get(key) ?? null),
    writeValue: jest.fn(async (key: string, value: string) => {
      values.set(key, value);
    }),
  };
};

describe('on Apple devices', () => {
  const createKeyStore = (isSignedIn = true) => {
    const keychain = createKeychain();
    const cloudAccount = { isSignedIn: async () => isSignedIn };
    return {
      keychain,
      keyStore: createKeychainKeyStore(keychain, cloudAccount),
    };
  };

  test('the key is null until one is written', async () => {
    const { keyStore } = createKeyStore();
    expect(await keyStore.readKey()).toBeNull();

    await keyStore.writeKey('key');

    expect(await keyStore.readKey()).toBe('key');
  });

  test('every call uses iCloud Keychain, and the key is readable while locked', async () => {
    const { keychain, keyStore } = createKeyStore();

    await keyStore.writeKey('key');
    await keyStore.readKey();

    expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
      cloudSync: true,
      accessible: 'AccessibleAfterFirstUnlock',
    });
    expect(keychain.getGenericPassword.mock.calls[0][0].cloudSync).toBe(true);
  });

  test('a failed read is not reported as a missing key', async () => {
    const { keychain, keyStore } = createKeyStore();
    keychain.getGenericPassword.mockRejectedValue(new Error('Locked'));

    await expect(keyStore.readKey()).rejects.toThrow('Locked');
  });

  test('a refused write rejects', async () => {
    const { keychain, keyStore } = createKeyStore();
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(keyStore.writeKey('key')).rejects.toThrow('refused');
  });

  test.each([true, false])('isSignedIn reports %s', async isSignedIn => {
    const { keyStore } = createKeyStore(isSignedIn);

    expect(await keyStore.isSignedIn()).toBe(isSignedIn);
  });
});

describe('on Android', () => {
  const createKeyStore = (blockStore = createBlockStore()) => ({
    blockStore,
    keyStore: createBlockStoreKeyStore(createKeychain(), blockStore),
  });

  test('a new device restores the key from Block Store and keeps it locally', async () => {
    const { blockStore, keyStore } = createKeyStore();
    await keyStore.writeKey('key');
    await flushTasks();
    const newKeyStore = createKeyStore(blockStore).keyStore;

    expect(await newKeyStore.readKey()).toBe('key');
    blockStore.isAvailable.mockResolvedValue(false);
    expect(await newKeyStore.readKey()).toBe('key');
  });

  test('the key is stored without Google Play services', async () => {
    const { blockStore, keyStore } = createKeyStore();
    blockStore.isAvailable.mockResolvedValue(false);
    expect(await keyStore.readKey()).toBeNull();

    await keyStore.writeKey('key');

    expect(await keyStore.readKey()).toBe('key');
    expect(blockStore.writeValue).not.toHaveBeenCalled();
  });

  test('a failed restore is not reported as a missing key', async () => {
    const { blockStore, keyStore } = createKeyStore();
    blockStore.readValue.mockRejectedValue(new Error('Disconnected'));

    await expect(keyStore.readKey()).rejects.toThrow('Disconnected');
  });

  test('a failed backup is retried by later reads until it succeeds', async () => {
    const { blockStore, keyStore } = createKeyStore();
    blockStore.writeValue.mockRejectedValueOnce(new Error('Disconnected'));
    await keyStore.writeKey('key');

    for (let readCount = 0; readCount < 3; readCount++) {
      await flushTasks();
      await keyStore.readKey();
    }

    expect(blockStore.writeValue).toHaveBeenCalledTimes(2);
    expect(await createKeyStore(blockStore).keyStore.readKey()).toBe('key');
  });
});
