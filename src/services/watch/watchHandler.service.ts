import { runWithTimeout } from '../../utils/runWithTimeout';
import type { Unsubscribe } from '../core/appServices';
import { detectStoresAt } from '../places/detection.service';
import type { DetectedStore } from '../places/places.types';
import { applyCommand } from './applyCommand';
import { loadCommandLog } from './commandLog.service';
import { createSnapshotPublisher } from './snapshotPublisher.service';
import type { WatchDependencies } from './watch.types';
import type { WatchDelivery } from './watchChannel';
import {
  buildErrorReply,
  encodeJson,
  MAX_STORE_NAME_LENGTH,
  parseWatchMessage,
  removeLoneSurrogates,
  WATCH_PROTOCOL_VERSION as version,
  type DetectRequest,
  type ErrorReply,
  type WatchCommand,
  type WatchMessage,
  type WatchReply,
  type WatchStore,
} from './watchProtocol';

export const PULL_TIMEOUT_MS = 2000;

export interface WatchHandler {
  /** Resolves once every delivery so far is answered, stored and pushed. Rejects if the channel fails. */
  processDeliveries(): Promise<void>;
  /** Answers the watch and publishes snapshots, until the returned function is called. */
  start(): Unsubscribe;
}

interface ParsedDelivery {
  deliveryId: string;
  message: WatchMessage | ErrorReply;
}

const isCommand = (
  message: ParsedDelivery['message'],
): message is WatchCommand => 'issuedAt' in message;

const getIssueTime = ({ message }: ParsedDelivery): number =>
  isCommand(message) ? message.issuedAt : Number.MAX_SAFE_INTEGER;

/** Returns the commands in the order of the user's taps, followed by all other messages. */
const parseDeliveries = (deliveries: WatchDelivery[]): ParsedDelivery[] =>
  deliveries
    .map(({ deliveryId, json }) => ({
      deliveryId,
      message: parseWatchMessage(json),
    }))
    .sort((a, b) => getIssueTime(a) - getIssueTime(b));

const buildWatchStore = (store: DetectedStore): WatchStore => ({
  name: removeLoneSurrogates(store.name.slice(0, MAX_STORE_NAME_LENGTH)),
  category: store.category,
  distanceM: Math.round(store.distanceM),
});

export const loadWatchHandler = async (
  dependencies: WatchDependencies,
): Promise<WatchHandler> => {
  const { services, persistence, settings, syncNow } = dependencies;
  const { watchChannel } = services;
  const log = await loadCommandLog(persistence);
  const publisher = createSnapshotPublisher(
    dependencies,
    log.getAcknowledgedIds,
  );
  /** The running batch of each delivery, by `deliveryId`. */
  const activeBatches = new Map<string, Promise<void>>();

  const answerDetection = async (
    { lat, lon, accuracyM }: DetectRequest,
    pull: Promise<void>,
  ): Promise<WatchReply> => {
    const detection = await detectStoresAt(
      services,
      async () => ({ lat, lon, accuracyM }),
      settings.getRadiusM(),
    );
    await pull;
    const { outcome, isRough = false } = detection;
    return {
      version,
      kind: 'detection',
      outcome:
        outcome === 'found' || outcome === 'noStore' ? outcome : 'lookupFailed',
      stores: outcome === 'found' ? detection.stores.map(buildWatchStore) : [],
      isRough,
      snapshot: publisher.buildSnapshot(),
    };
  };

  const answerCommand = async (command: WatchCommand): Promise<WatchReply> => {
    const { summary } = applyCommand(command, dependencies, log);
    try {
      await log.acknowledgeCommand(command.id);
    } catch {
      return buildErrorReply('storageFailed');
    }
    const snapshot = publisher.buildSnapshot();
    return summary
      ? { version, kind: 'addition', ...summary, snapshot }
      : { version, kind: 'ok', snapshot };
  };

  const answerMessage = async (
    message: ParsedDelivery['message'],
    pull: Promise<void>,
  ): Promise<WatchReply> => {
    if (message.kind === 'error') {
      return message;
    }
    if (message.kind === 'detect') {
      return answerDetection(message, pull);
    }
    await pull;
    return message.kind === 'refresh'
      ? { version, kind: 'ok', snapshot: publisher.buildSnapshot() }
      : answerCommand(message);
  };

  const processBatch = async (deliveries: ParsedDelivery[]): Promise<void> => {
    const firstSync = syncNow();
    // After the timeout, the watch is answered from the list on this device.
    const pull = runWithTimeout(() => firstSync, PULL_TIMEOUT_MS).catch(
      () => {},
    );
    const finishedIds: string[] = [];
    await Promise.all(
      deliveries.map(async ({ deliveryId, message }) => {
        const reply = await answerMessage(message, pull);
        watchChannel.sendReply(deliveryId, encodeJson(reply));
        if (reply.kind !== 'error' || reply.reason !== 'storageFailed') {
          finishedIds.push(deliveryId);
        }
      }),
    );
    await publisher.publishSnapshot();

    const hasCommand = deliveries.some(({ message }) => isCommand(message));
    await (hasCommand ? syncNow() : firstSync);
    // That sync can have pulled changes which the replies did not have.
    await publisher.publishSnapshot();
    await Promise.all(finishedIds.map(id => watchChannel.finishDelivery(id)));
  };

  const processDeliveries = async (): Promise<void> => {
    const deliveries = (await watchChannel.getDeliveries()).filter(
      ({ deliveryId }) => !activeBatches.has(deliveryId),
    );
    if (deliveries.length > 0) {
      const batch = processBatch(parseDeliveries(deliveries)).finally(() =>
        deliveries.forEach(({ deliveryId }) =>
          activeBatches.delete(deliveryId),
        ),
      );
      deliveries.forEach(({ deliveryId }) =>
        activeBatches.set(deliveryId, batch),
      );
    }
    await Promise.all(activeBatches.values());
  };

  const processInBackground = (): void => {
    // An unfinished command stays in the inbox, so the next call retries it.
    processDeliveries().catch(error =>
      console.warn('Processing of watch deliveries failed:', error),
    );
  };

  const start = (): Unsubscribe => {
    const subscriptions = [
      watchChannel.subscribe(processInBackground),
      publisher.start(),
    ];
    processInBackground();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };

  return { processDeliveries, start };
};
