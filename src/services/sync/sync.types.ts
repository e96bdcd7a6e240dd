import type { components } from '../../types/api';
import type { Unsubscribe } from '../core/appServices';

/** A record as the server stores it: merge metadata and an encrypted payload. */
export type EncryptedRecord = components['schemas']['SyncRecord'];
export type PullPage = components['schemas']['PullResponse'];

/** `error` ends the stream: the caller closes it and opens another. */
export type StreamEvent = 'ping' | 'changed' | 'error';

/** The server answered with an unexpected HTTP `status`. */
export class SyncHttpError extends Error {
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(status: number, retryAfterMs = 0) {
    super(`Sync request failed with status=${status}`);
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The three sync routes. A request that the server refuses rejects with `SyncHttpError`. */
export interface SyncClient {
  pushRecords(
    authToken: string,
    records: EncryptedRecord[],
    signal?: AbortSignal,
  ): Promise<void>;
  /** Reads one page after `cursor`, or from the start if `cursor` is null. */
  pullRecords(
    authToken: string,
    cursor: string | null,
    signal?: AbortSignal,
  ): Promise<PullPage>;
  openStream(
    authToken: string,
    listener: (event: StreamEvent) => void,
  ): Unsubscribe;
}

/** Secure storage that the user's cloud account carries to other devices. */
export interface SyncKeyStore {
  isSignedIn(): Promise<boolean>;
  /** Resolves with null only if no key exists. Rejects on any failure. */
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
}
