import type { components } from '../../types/api';

export type DetectedStore = components['schemas']['DetectedStore'];

export interface Position {
  lat: number;
  lon: number;
  accuracyM: number;
}

/** `servicesOff`: location is switched off for the whole device. */
export type LocationAccess = 'granted' | 'denied' | 'servicesOff';

export class LocationError extends Error {
  constructor(
    readonly reason: Exclude<LocationAccess, 'granted'> | 'unavailable',
  ) {
    super(`Position fix failed with reason "${reason}"`);
  }
}

export interface LocationProvider {
  /** Returns the current access, without a prompt. */
  hasAccess(): Promise<boolean>;
  /** Shows the permission prompt if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Takes one fresh fix. Rejects with `LocationError`, also when `signal` aborts. */
  getPosition(signal: AbortSignal): Promise<Position>;
  /** Opens the system settings page on which the user can lift `access`. */
  openSettings(access: Exclude<LocationAccess, 'granted'>): Promise<void>;
}

export interface PlaceFinder {
  findNearbyStores(
    lat: number,
    lon: number,
    radiusM: number,
    signal: AbortSignal,
  ): Promise<DetectedStore[]>;
}
