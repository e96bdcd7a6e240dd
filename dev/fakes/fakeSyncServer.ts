import {
  SyncHttpError,
  type EncryptedRecord,
  type StreamEvent,
  type SyncClient,
} from '../../src/services/sync/sync.types';
import {
  createFakeSyncDatabase,
  type FakeSyncDatabase,
} from './fakeSyncDatabase';
import { waitForDelay } from './waitForDelay';

const AUTH_TOKEN_PATTERN = /^[0-9a-f]{64}$/i;
const PING_INTERVAL_MS = 15_000;
const MAX_STREAMS_PER_LIST = 20;

/** `timeout` never answers. `lostReply` handles the request and then drops the connection. */
export type SyncFailure = 'timeout' | 'lostReply' | 401 | 403 | 429 | 500;

/** One device's connection. Its conditions apply to no other device. */
export interface FakeSyncClient extends SyncClient {
  failure: SyncFailure | null;
  retryAfterMs: number;
  replyDelayMs: number;
  /** Simulates a proxy that buffers the stream: no event arrives. */
  isStreamBuffered: boolean;
  pullCount: number;
  pushedBatches: EncryptedRecord[][];
}

/** The three sync routes in memory. The contract tests hold it to the real server's behaviour. */
export interface FakeSyncServer {
  database: FakeSyncDatabase;
  /** Applies to every client. */
  failure: SyncFailure | null;
  getStreamCount(): number;
  createClient(): FakeSyncClient;
}

interface Stream {
  authToken: string;
  sendEvent(event: StreamEvent): void;
}

export const createFakeSyncServer = (): FakeSyncServer => {
  const database = createFakeSyncDatabase();
  const streams = new Set<Stream>();

  const findStreams = (authToken: string): Stream[] =>
    [...streams].filter(stream => stream.authToken === authToken);

  const createClient = (): FakeSyncClient => {
    const getFailure = (authToken: string): SyncFailure | null =>
      AUTH_TOKEN_PATTERN.test(authToken)
        ? (client.failure ?? server.failure)
        : 401;

    const handleRequest = async <T>(
      authToken: string,
      handler: () => T,
    ): Promise<T> => {
      const failure = getFailure(authToken);
      if (failure === 'timeout') {
        return new Promise(() => {});
      }
      if (typeof failure === 'number') {
        throw new SyncHttpError(failure, client.retryAfterMs);
      }
      const response = handler();
      await waitForDelay(client.replyDelayMs);
      if (failure === 'lostReply') {
        throw new Error('Simulated connection loss');
      }
      return response;
    };

    const client: FakeSyncClient = {
      failure: null,
      retryAfterMs: 0,
      replyDelayMs: 0,
      isStreamBuffered: false,
      pullCount: 0,
      pushedBatches: [],

      pushRecords: (authToken, records) => {
        client.pushedBatches.push(records);
        return handleRequest(authToken, () => {
          if (database.mergeBatch(authToken, records)) {
            findStreams(authToken).forEach(({ sendEvent }) =>
              sendEvent('changed'),
            );
          }
        });
      },

      pullRecords: (authToken, cursor) => {
        client.pullCount += 1;
        return handleRequest(authToken, () =>
          database.readPage(authToken, cursor),
        );
      },

      openStream: (authToken, listener) => {
        const isOverLimit =
          findStreams(authToken).length >= MAX_STREAMS_PER_LIST;
        const sendEvent = async (event: StreamEvent): Promise<void> => {
          // As on a network, no event arrives before the call that caused it returns.
          await Promise.resolve();
          const failure = getFailure(authToken);
          const isSilent = client.isStreamBuffered || failure === 'timeout';
          if (streams.has(stream) && !isSilent) {
            listener(failure || isOverLimit ? 'error' : event);
          }
        };
        const stream = { authToken, sendEvent };
        streams.add(stream);
        sendEvent('ping');
        const pingTimer = setInterval(sendEvent, PING_INTERVAL_MS, 'ping');
        return () => {
          clearInterval(pingTimer);
          streams.delete(stream);
        };
      },
    };
    return client;
  };

  const server: FakeSyncServer = {
    database,
    failure: null,
    getStreamCount: () => streams.size,
    createClient,
  };
  return server;
};
