import { runWithTimeout } from '../../utils/runWithTimeout';
import type { AppLifecycle } from '../core/appServices';
import type { EncryptedRecord, PullPage, SyncClient } from './sync.types';
import type { SyncKeys } from './syncKeys';
import { REQUEST_TIMEOUT_MS } from './syncLimits';

/** The cipher takes about 0.5 ms per record on Hermes, so one chunk fits in a frame. */
const RECORDS_PER_CHUNK = 20;

/**
 * The server and the cipher's scheduling for one sync attempt with one key. Every
 * method rejects once the attempt is cancelled or the key has changed, so that a
 * late reply is never applied.
 */
export interface SyncSession {
  keys: SyncKeys;
  assertActive(): void;
  pullPage(cursor: string | null): Promise<PullPage>;
  pushBatch(records: EncryptedRecord[]): Promise<void>;
  /** Maps `values` in chunks, and lets the UI run between them. */
  mapInChunks<T, R>(values: T[], transform: (value: T) => R): Promise<R[]>;
}

interface SessionOptions {
  client: SyncClient;
  lifecycle: AppLifecycle;
  keys: SyncKeys;
  signal: AbortSignal;
  getCurrentKeys(): SyncKeys | null;
}

/** Resolves in a later task. In the background, where timers may not fire, it uses none. */
export const yieldToUi = (lifecycle: AppLifecycle): Promise<void> =>
  new Promise(resolve => {
    if (!lifecycle.isInForeground()) {
      resolve();
      return;
    }
    const resume = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(resume, 0);
    const unsubscribe = lifecycle.subscribe(resume);
  });

export const createSyncSession = ({
  client,
  lifecycle,
  keys,
  signal,
  getCurrentKeys,
}: SessionOptions): SyncSession => {
  const assertActive = (): void => {
    if (signal.aborted || getCurrentKeys() !== keys) {
      throw new Error('The sync attempt was cancelled or its key changed');
    }
  };

  const sendRequest = async <T>(
    request: (requestSignal: AbortSignal) => Promise<T>,
  ): Promise<T> => {
    assertActive();
    const response = await runWithTimeout(request, REQUEST_TIMEOUT_MS, signal);
    assertActive();
    return response;
  };

  return {
    keys,
    assertActive,
    pullPage: cursor =>
      sendRequest(requestSignal =>
        client.pullRecords(keys.authToken, cursor, requestSignal),
      ),
    pushBatch: records =>
      sendRequest(requestSignal =>
        client.pushRecords(keys.authToken, records, requestSignal),
      ),
    mapInChunks: async (values, transform) => {
      const results = [];
      for (const [index, value] of values.entries()) {
        if (index > 0 && index % RECORDS_PER_CHUNK === 0) {
          await yieldToUi(lifecycle);
          assertActive();
        }
        results.push(transform(value));
      }
      return results;
    },
  };
};
