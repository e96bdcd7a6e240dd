import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import { millisecondsInSecond } from 'date-fns/constants';
import type { EventSourceOptions } from 'react-native-sse';
import { z } from 'zod/v3';
import type { components } from '../../types/api';
import {
  SyncHttpError,
  type PullPage,
  type StreamEvent,
  type SyncClient,
} from './sync.types';
import { REQUEST_TIMEOUT_MS } from './syncLimits';

const STREAM_EVENTS: StreamEvent[] = ['ping', 'changed', 'error'];

/** The part of react-native-sse's `EventSource` that the client uses. */
export type EventSourceConstructor = new (
  url: string,
  options: EventSourceOptions,
) => {
  addEventListener(event: StreamEvent, listener: () => void): void;
  close(): void;
};

const pullPageSchema: z.ZodType<PullPage> = z.object({
  records: z.array(
    z.object({
      id: z.string(),
      updatedAt: z.string(),
      deviceId: z.string(),
      isDeleted: z.boolean(),
      payload: z.string(),
    }),
  ),
  cursor: z.string().nullable(),
  hasMore: z.boolean(),
  resyncMode: z.enum(['none', 'replace', 'upload']),
});

const getAuthHeaders = (authToken: string): Record<string, string> => ({
  Authorization: `Bearer ${authToken}`,
});

/** Replaces an axios error, which holds the request's token, with one that is safe to log. */
const translateError = (error: unknown): Error => {
  if (!isAxiosError(error) || !error.response) {
    return new Error('Sync request received no response');
  }
  const retryAfterSeconds = Number(error.response.headers['retry-after']) || 0;
  return new SyncHttpError(
    error.response.status,
    retryAfterSeconds * millisecondsInSecond,
  );
};

export const createSyncClient = (
  httpClient: AxiosInstance,
  EventSourceClass: EventSourceConstructor,
): SyncClient => {
  const sendRequest = async (
    authToken: string,
    expectedStatus: number,
    config: AxiosRequestConfig,
  ): Promise<unknown> => {
    try {
      const response = await httpClient.request({
        ...config,
        headers: getAuthHeaders(authToken),
        // The native timeout also applies in the background, where JavaScript timers may not fire.
        timeout: REQUEST_TIMEOUT_MS,
        // A captive portal's 200 must not count as an acknowledged push.
        validateStatus: status => status === expectedStatus,
      });
      return response.data;
    } catch (error) {
      throw translateError(error);
    }
  };

  return {
    pushRecords: async (authToken, records, signal) => {
      await sendRequest(authToken, 204, {
        method: 'POST',
        url: '/sync/push',
        data: { records } satisfies components['schemas']['PushRequest'],
        signal,
      });
    },

    pullRecords: async (authToken, cursor, signal) =>
      pullPageSchema.parse(
        await sendRequest(authToken, 200, {
          url: '/sync/pull',
          params: { since: cursor ?? undefined },
          signal,
        }),
      ),

    openStream: (authToken, listener) => {
      const source = new EventSourceClass(
        httpClient.getUri({ url: '/sync/stream' }),
        {
          headers: getAuthHeaders(authToken),
          timeoutBeforeConnection: 0,
          // Disables the library's reconnection, which misses a dropped socket.
          pollingInterval: 0,
        },
      );
      for (const event of STREAM_EVENTS) {
        source.addEventListener(event, () => listener(event));
      }
      return () => source.close();
    },
  };
};
