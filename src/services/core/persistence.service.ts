import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from './appServices';

const WRITE_RETRY_DELAY_MS = 3000;

type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

export interface WriteStatus {
  hasWriteError: boolean;
}

/** JSON values in device storage. Writes keep their order and are retried until they succeed. */
export interface Persistence {
  writeStatus: StoreApi<WriteStatus>;
  /** Returns undefined for a missing or invalid value. Rejects if storage cannot be read. */
  readValue<T>(key: string, schema: Schema<T>): Promise<T | undefined>;
  /** Reads every key that starts with `prefix`. Invalid values are counted and left on disk. */
  readValues<T>(
    prefix: string,
    schema: Schema<T>,
  ): Promise<{ values: T[]; invalidCount: number }>;
  /** Starts writing `values` at once. A value of undefined removes its key. */
  writeValues(values: Record<string, unknown>): void;
  /** Resolves once all earlier writes are stored. Rejects if a write fails. */
  flushWrites(): Promise<void>;
}

const parseValue = <T>(
  text: string | null,
  schema: Schema<T>,
): T | undefined => {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
};

const storeBatch = async (
  storage: KeyValueStorage,
  batch: ReadonlyMap<string, unknown>,
): Promise<void> => {
  const entries: Record<string, string> = {};
  const removedKeys: string[] = [];
  for (const [key, value] of batch) {
    if (value === undefined) {
      removedKeys.push(key);
    } else {
      entries[key] = JSON.stringify(value);
    }
  }
  if (removedKeys.length < batch.size) {
    await storage.setMany(entries);
  }
  if (removedKeys.length > 0) {
    await storage.removeMany(removedKeys);
  }
};

export const createPersistence = (storage: KeyValueStorage): Persistence => {
  const writeStatus = createStore<WriteStatus>(() => ({
    hasWriteError: false,
  }));
  let queuedValues = new Map<string, unknown>();
  let lastWrite = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const storeQueuedValues = async (): Promise<void> => {
    const batch = queuedValues;
    if (batch.size === 0) {
      return;
    }
    queuedValues = new Map();
    clearTimeout(retryTimer);
    try {
      await storeBatch(storage, batch);
      writeStatus.setState({ hasWriteError: false });
    } catch (error) {
      queuedValues = new Map([...batch, ...queuedValues]);
      writeStatus.setState({ hasWriteError: true });
      retryTimer = setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
      throw error;
    }
  };

  const flushWrites = (): Promise<void> => {
    const write = lastWrite.then(storeQueuedValues);
    // writeStatus reports the failure, and the next write must still run.
    lastWrite = write.catch(() => {});
    return write;
  };

  return {
    writeStatus,
    flushWrites,
    readValue: async (key, schema) =>
      parseValue((await storage.getMany([key]))[key], schema),
    readValues: async (prefix, schema) => {
      const allKeys = await storage.getAllKeys();
      const keys = allKeys.filter(key => key.startsWith(prefix));
      const values = Object.values(await storage.getMany(keys))
        .map(text => parseValue(text, schema))
        .filter(value => value !== undefined);
      return { values, invalidCount: keys.length - values.length };
    },
    writeValues: values => {
      for (const [key, value] of Object.entries(values)) {
        queuedValues.set(key, value);
      }
      flushWrites();
    },
  };
};
