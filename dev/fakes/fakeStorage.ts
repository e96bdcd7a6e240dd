import type { KeyValueStorage } from '../../src/services/core/appServices';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
}

/** Creates storage in memory. `onWrite` receives the keys of each successful write. */
export const createFakeStorage = (
  values = new Map<string, string>(),
  onWrite?: (changedKeys: string[]) => void,
): FakeStorage => {
  const assertAvailable = (isFailing: boolean): void => {
    if (isFailing) {
      throw new Error('Simulated storage failure');
    }
  };
  const storage: FakeStorage = {
    values,
    failsReads: false,
    failsWrites: false,
    getAllKeys: async () => {
      assertAvailable(storage.failsReads);
      return [...values.keys()];
    },
    getMany: async keys => {
      assertAvailable(storage.failsReads);
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    setMany: async entries => {
      assertAvailable(storage.failsWrites);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      onWrite?.(Object.keys(entries));
    },
    removeMany: async keys => {
      assertAvailable(storage.failsWrites);
      keys.forEach(key => values.delete(key));
      onWrite?.(keys);
    },
  };
  return storage;
};
