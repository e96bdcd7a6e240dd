import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../core/appServices';

/** AsyncStorage binds one SQL variable per key, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_CALL = 900;

const splitIntoChunks = <T>(values: T[]): T[][] =>
  Array.from(
    { length: Math.ceil(values.length / MAX_KEYS_PER_CALL) },
    (_value, index) =>
      values.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );

export const createStorage = (
  asyncStorage: Pick<AsyncStorage, keyof KeyValueStorage>,
): KeyValueStorage => ({
  getAllKeys: () => asyncStorage.getAllKeys(),
  getMany: async keys => {
    const chunks = await Promise.all(
      splitIntoChunks(keys).map(chunk => asyncStorage.getMany(chunk)),
    );
    return Object.assign({}, ...chunks);
  },
  // Chunks are written in order, so a key is never stored before an earlier one.
  setMany: async entries => {
    for (const chunk of splitIntoChunks(Object.entries(entries))) {
      await asyncStorage.setMany(Object.fromEntries(chunk));
    }
  },
  removeMany: async keys => {
    for (const chunk of splitIntoChunks(keys)) {
      await asyncStorage.removeMany(chunk);
    }
  },
});
