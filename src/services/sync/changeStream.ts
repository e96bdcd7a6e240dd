import type { Unsubscribe } from '../core/appServices';
import type { StreamEvent, SyncClient } from './sync.types';
import { getBackoffDelay } from './syncLimits';

const POLL_INTERVAL_MS = 5000;
/** The server pings every 15 s. */
const PING_TIMEOUT_MS = 20_000;
/** About five minutes. The event source keeps the whole response in memory. */
const PINGS_PER_CONNECTION = 20;

export interface ChangeListener {
  /** The stream has connected: the server is reachable, and changes may have been missed. */
  onConnect(): void;
  /** The list has changed, or may have: the stream is down and a poll is due. */
  onChange(): void;
}

/** Keeps the change stream open, and polls whenever no recent ping proves that it works. */
export const watchChanges = (
  client: SyncClient,
  authToken: string,
  { onConnect, onChange }: ChangeListener,
): Unsubscribe => {
  let closeStream: Unsubscribe | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  /** The ping deadline while connected, and the reconnection delay otherwise. */
  let connectionTimer: ReturnType<typeof setTimeout> | undefined;
  let pingCount = 0;
  let failureCount = 0;

  const startPolling = (): void => {
    pollTimer ??= setInterval(onChange, POLL_INTERVAL_MS);
  };

  const stopPolling = (): void => {
    clearInterval(pollTimer);
    pollTimer = undefined;
  };

  const disconnectStream = (): void => {
    clearTimeout(connectionTimer);
    closeStream?.();
    closeStream = undefined;
  };

  const handleFailure = (): void => {
    disconnectStream();
    if (pingCount > 0) {
      onChange();
    }
    startPolling();
    connectionTimer = setTimeout(connectStream, getBackoffDelay(failureCount));
    failureCount += 1;
  };

  const handlePing = (): void => {
    pingCount += 1;
    stopPolling();
    clearTimeout(connectionTimer);
    connectionTimer = setTimeout(handleFailure, PING_TIMEOUT_MS);
    if (pingCount === 1) {
      onConnect();
    } else if (pingCount <= PINGS_PER_CONNECTION) {
      // Only a connection that has lasted resets the backoff.
      failureCount = 0;
    } else {
      disconnectStream();
      connectStream();
    }
  };

  const eventHandlers: Record<StreamEvent, () => void> = {
    ping: handlePing,
    changed: onChange,
    error: handleFailure,
  };

  const connectStream = (): void => {
    pingCount = 0;
    startPolling();
    connectionTimer = setTimeout(handleFailure, PING_TIMEOUT_MS);
    closeStream = client.openStream(authToken, event => eventHandlers[event]());
  };

  connectStream();
  return () => {
    stopPolling();
    disconnectStream();
  };
};
