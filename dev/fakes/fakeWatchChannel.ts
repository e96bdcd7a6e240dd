import type { Unsubscribe } from '../../src/services/core/appServices';
import type { WatchChannel } from '../../src/services/watch/watchChannel';

/** The phone's `WatchChannel`, plus the operations of the watch's end. */
export interface FakeWatchChannel extends WatchChannel {
  /** Queued commands that the phone has not finished, by `deliveryId`. */
  inbox: Map<string, string>;
  /** The JSON of the last published snapshot. */
  snapshotJson: string | null;
  /** Sends a live message and resolves with the JSON of the reply. */
  sendMessage(json: string): Promise<string>;
  /** Delivers a command through the queued transport. */
  enqueueCommand(json: string): void;
  subscribeToSnapshots(listener: (json: string) => void): Unsubscribe;
}

interface LiveMessage {
  json: string;
  resolve(replyJson: string): void;
}

const addListener = <T>(listeners: Set<T>, listener: T): Unsubscribe => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const createFakeWatchChannel = (): FakeWatchChannel => {
  const liveMessages = new Map<string, LiveMessage>();
  const deliveryListeners = new Set<() => void>();
  const snapshotListeners = new Set<(json: string) => void>();
  let deliveryCount = 0;

  const addDelivery = <T>(deliveries: Map<string, T>, delivery: T): void => {
    deliveryCount += 1;
    deliveries.set(`delivery-${deliveryCount}`, delivery);
    deliveryListeners.forEach(listener => listener());
  };

  const channel: FakeWatchChannel = {
    inbox: new Map(),
    snapshotJson: null,

    getDeliveries: async () => [
      ...[...channel.inbox].map(([deliveryId, json]) => ({ deliveryId, json })),
      ...[...liveMessages].map(([deliveryId, { json }]) => ({
        deliveryId,
        json,
      })),
    ],
    subscribe: listener => addListener(deliveryListeners, listener),
    sendReply: (deliveryId, json) => {
      liveMessages.get(deliveryId)?.resolve(json);
      liveMessages.delete(deliveryId);
    },
    finishDelivery: async deliveryId => {
      channel.inbox.delete(deliveryId);
    },
    publishSnapshot: async json => {
      channel.snapshotJson = json;
      snapshotListeners.forEach(listener => listener(json));
    },

    sendMessage: json =>
      new Promise(resolve => addDelivery(liveMessages, { json, resolve })),
    enqueueCommand: json => addDelivery(channel.inbox, json),
    subscribeToSnapshots: listener => addListener(snapshotListeners, listener),
  };
  return channel;
};
