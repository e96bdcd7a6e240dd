import { z } from 'zod/v3';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { waitForDelay } from '../../../dev/fakes/waitForDelay';
import { createPersistence } from '../../../src/services/core/persistence.service';
import { advanceTime, installFakeTimers } from '../../support/fakeSyncNetwork';

const WRITE_RETRY_DELAY_MS = 3000;

installFakeTimers();

const createTestPersistence = (values: Record<string, string> = {}) => {
  const storage = createFakeStorage(new Map(Object.entries(values)));
  const getStoredValues = () => Object.fromEntries(storage.values);
  return { storage, getStoredValues, ...createPersistence(storage) };
};

describe('reading', () => {
  test.each([
    ['missing', {}],
    ['not JSON', { count: '{' }],
    ['of another type', { count: '"one"' }],
  ])('a value that is %s is undefined', async (_description, values) => {
    const { readValue } = createTestPersistence(values);

    expect(await readValue('count', z.number())).toBeUndefined();
  });

  test('a prefix gives its valid values and counts the others', async () => {
    const { readValues } = createTestPersistence({
      'count:a': '1',
      'count:b': '{',
      total: '3',
    });

    expect(await readValues('count:', z.number())).toEqual({
      values: [1],
      invalidCount: 1,
    });
  });

  test('a storage failure rejects, and is not an empty result', async () => {
    const { storage, readValue, readValues } = createTestPersistence();
    storage.failsReads = true;

    await expect(readValue('count', z.number())).rejects.toThrow();
    await expect(readValues('count', z.number())).rejects.toThrow();
  });
});

describe('writing', () => {
  test('a value is stored without a delay, and undefined removes its key', async () => {
    const { writeValues, getStoredValues } = createTestPersistence({ a: '1' });

    writeValues({ a: undefined, b: { count: 2 } });
    await advanceTime(0);

    expect(getStoredValues()).toEqual({ b: '{"count":2}' });
  });

  test('a slow write does not overwrite a later one', async () => {
    const { storage, writeValues, getStoredValues } = createTestPersistence();
    const { setMany } = storage;
    jest
      .spyOn(storage, 'setMany')
      .mockImplementationOnce(entries =>
        waitForDelay(1000).then(() => setMany(entries)),
      );

    writeValues({ a: 1 });
    await advanceTime();
    writeValues({ a: 2 });
    await advanceTime(1000);

    expect(getStoredValues()).toEqual({ a: '2' });
  });
});

describe('a failed write', () => {
  const failWrite = async () => {
    const persistence = createTestPersistence();
    persistence.storage.failsWrites = true;
    persistence.writeValues({ a: 1, b: 1 });
    await advanceTime();
    return persistence;
  };

  test('is reported and retried until it succeeds', async () => {
    const { storage, writeStatus, getStoredValues } = await failWrite();
    await advanceTime(3 * WRITE_RETRY_DELAY_MS);
    expect(writeStatus.getState().hasWriteError).toBe(true);

    storage.failsWrites = false;
    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(getStoredValues()).toEqual({ a: '1', b: '1' });
    expect(writeStatus.getState().hasWriteError).toBe(false);
  });

  test('is stored with the next write, whose values take precedence', async () => {
    const { storage, writeValues, getStoredValues } = await failWrite();
    storage.failsWrites = false;

    writeValues({ b: 2 });
    await advanceTime();

    expect(getStoredValues()).toEqual({ a: '1', b: '2' });
  });

  test('makes flushWrites reject', async () => {
    const { flushWrites } = await failWrite();

    await expect(flushWrites()).rejects.toThrow('Simulated storage failure');
  });
});
