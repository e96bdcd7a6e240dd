import type { Unsubscribe } from '../core/appServices';

/** One arrival of a message from the watch. */
export interface WatchDelivery {
  deliveryId: string;
  json: string;
}

/** Carries JSON between the phone and its watch. See docs/watch-protocol.md. */
export interface WatchChannel {
  /** Returns the live messages without a reply and the commands in the inbox. */
  getDeliveries(): Promise<WatchDelivery[]>;
  /** Calls `listener` whenever `getDeliveries` has a new entry. */
  subscribe(listener: () => void): Unsubscribe;
  /** Answers a live message. Does nothing for a command from the inbox. */
  sendReply(deliveryId: string, json: string): void;
  /** Drops the delivery from the inbox and lets the system suspend the app. */
  finishDelivery(deliveryId: string): Promise<void>;
  /** Replaces the snapshot that the watch receives when it is next in reach. */
  publishSnapshot(json: string): Promise<void>;
}
