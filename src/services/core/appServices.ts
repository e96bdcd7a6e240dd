import type { Language } from '../../domain/language';
import type { Categorizer } from '../categorization/categorizer';
import type { LocationProvider, PlaceFinder } from '../places/places.types';
import type { SyncClient, SyncKeyStore } from '../sync/sync.types';
import type { WatchChannel } from '../watch/watchChannel';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface NetworkMonitor {
  /** Returns false only when the device is known to be offline. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export type HapticEffect = 'press' | 'check' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}

/** Features of the operating system that screens call directly. */
export interface SystemFeatures {
  /** Returns the supported language that best matches the device's preferences. */
  getDeviceLanguage(): Language;
  shareText(text: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  /** Reports the URL that launched the app, if any, and each URL opened later. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}

/** Everything outside the app's own code. Each entry point passes its own set. */
export interface AppServices {
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  networkMonitor: NetworkMonitor;
  locationProvider: LocationProvider;
  placeFinder: PlaceFinder;
  categorizer: Categorizer;
  syncClient: SyncClient;
  syncKeyStore: SyncKeyStore;
  watchChannel: WatchChannel;
  haptics: Haptics;
  system: SystemFeatures;
}
