import { STORE_CATEGORIES } from '../../domain/category';
import type { Unsubscribe } from '../core/appServices';
import { selectWatchItems } from './selectWatchItems';
import type { WatchDependencies } from './watch.types';
import {
  encodeJson,
  MAX_SNAPSHOT_BYTES,
  WATCH_PROTOCOL_VERSION,
  type WatchSnapshot,
} from './watchProtocol';

/** Keeps the work out of the frame of a tap, and merges a burst of changes into one snapshot. */
export const PUBLISH_DELAY_MS = 500;

export interface SnapshotPublisher {
  buildSnapshot(): WatchSnapshot;
  /** Publishes at once, unless the content equals the last published one. Never rejects. */
  publishSnapshot(): Promise<void>;
  /** Publishes after each change, until the returned function is called. */
  start(): Unsubscribe;
}

export const createSnapshotPublisher = (
  { services, records, settings }: WatchDependencies,
  getAcknowledgedIds: () => string[],
): SnapshotPublisher => {
  const { clock, lifecycle, watchChannel } = services;
  let revision = 0;
  let publishedContent: string | undefined;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  const buildSnapshot = (): WatchSnapshot => {
    const time = clock.getTime();
    revision = Math.max(time, revision + 1);
    const emptySnapshot: WatchSnapshot = {
      version: WATCH_PROTOCOL_VERSION,
      kind: 'snapshot',
      revision,
      language: settings.getLanguage(),
      items: [],
      truncatedCategories: [...STORE_CATEGORIES],
      acknowledgedCommandIds: getAcknowledgedIds(),
    };
    return {
      ...emptySnapshot,
      ...selectWatchItems(
        records.getState().items.values(),
        time,
        MAX_SNAPSHOT_BYTES - encodeJson(emptySnapshot).length,
      ),
    };
  };

  const cancelTimer = (): void => {
    clearTimeout(publishTimer);
    publishTimer = undefined;
  };

  const publishSnapshot = async (): Promise<void> => {
    cancelTimer();
    const snapshot = buildSnapshot();
    const content = JSON.stringify({ ...snapshot, revision: undefined });
    if (content === publishedContent) {
      return;
    }
    publishedContent = content;
    try {
      await watchChannel.publishSnapshot(encodeJson(snapshot));
    } catch {
      // The next call publishes again, and every reply carries a snapshot too.
      publishedContent = undefined;
    }
  };

  const schedulePublish = (): void => {
    publishTimer ??= setTimeout(publishSnapshot, PUBLISH_DELAY_MS);
  };

  const start = (): Unsubscribe => {
    schedulePublish();
    const subscriptions = [
      records.subscribe((state, previousState) => {
        if (state.items !== previousState.items) {
          schedulePublish();
        }
      }),
      settings.subscribe(schedulePublish),
      // Timers stop in the background, so a scheduled snapshot leaves now.
      lifecycle.subscribe(isInForeground => {
        if (!isInForeground && publishTimer !== undefined) {
          publishSnapshot();
        }
      }),
    ];
    return () => {
      cancelTimer();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };

  return { buildSnapshot, publishSnapshot, start };
};
