import { EventSource } from 'eventsource';
import type { EventSourceOptions } from 'react-native-sse';
import { createHttpClient } from '../../src/services/core/httpClient';
import type { SyncClient } from '../../src/services/sync/sync.types';
import { createSyncClient } from '../../src/services/sync/syncClient.service';

/** Takes the options of react-native-sse, which needs an XMLHttpRequest that Node lacks. */
class NodeEventSource extends EventSource {
  constructor(url: string, { headers }: EventSourceOptions) {
    super(url, {
      fetch: (input, init) =>
        fetch(input, { ...init, headers: { ...init.headers, ...headers } }),
    });
  }
}

/** Creates the app's real sync client for use in Node. */
export const createNodeSyncClient = (serverUrl: string): SyncClient =>
  createSyncClient(createHttpClient(serverUrl), NodeEventSource);
