import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createStorage } from '../../../src/services/device/storage.service';

const MAX_SQL_VARIABLES = 999;

const ENTRIES = Object.fromEntries(
  Array.from({ length: 2500 }, (_value, index) => [`key${index}`, `${index}`]),
);

/** Creates the adapter over a database with the variable limit of SQLite on Android 11. */
const createLimitedStorage = (entries = {}) => {
  const database = createFakeStorage(new Map(Object.entries(entries)));
  const checkLimit = (keys: string[]) =>
    keys.length > MAX_SQL_VARIABLES
      ? Promise.reject(new Error('too many SQL variables'))
      : Promise.resolve();
  const storage = createStorage({
    getAllKeys: database.getAllKeys,
    getMany: keys => checkLimit(keys).then(() => database.getMany(keys)),
    setMany: values =>
      checkLimit(Object.keys(values)).then(() => database.setMany(values)),
    removeMany: keys => checkLimit(keys).then(() => database.removeMany(keys)),
  });
  return { storage, database };
};

test('reads more keys than one SQL statement allows', async () => {
  const { storage } = createLimitedStorage(ENTRIES);

  expect(await storage.getMany(await storage.getAllKeys())).toEqual(ENTRIES);
});

test('writes more keys than one SQL statement allows, in order', async () => {
  const { storage, database } = createLimitedStorage();

  await storage.setMany(ENTRIES);

  expect([...database.values]).toEqual(Object.entries(ENTRIES));
});

test('removes more keys than one SQL statement allows', async () => {
  const { storage, database } = createLimitedStorage(ENTRIES);

  await storage.removeMany(Object.keys(ENTRIES));

  expect(database.values.size).toBe(0);
});

test('a failed read rejects instead of returning no values', async () => {
  const { storage, database } = createLimitedStorage(ENTRIES);
  database.failsReads = true;

  await expect(storage.getMany(['key1'])).rejects.toThrow();
});
