import { runWithTimeout, TimeoutError } from '../../utils/runWithTimeout';
import type { AppServices } from '../core/appServices';
import {
  LocationError,
  type DetectedStore,
  type PlaceFinder,
  type Position,
} from './places.types';

const DETECTION_TIMEOUT_MS = 10_000;
const ROUGH_ACCURACY_M = 150;

export type DetectionFailure =
  'noStore' | 'denied' | 'servicesOff' | 'offline' | 'lookupFailed' | 'timeout';

/** `stores` is sorted by distance and is never empty. */
export type Detection =
  | { outcome: 'found'; stores: DetectedStore[]; isRough: boolean }
  | { outcome: DetectionFailure; isRough?: boolean };

const findStoresAt = async (
  placeFinder: PlaceFinder,
  { lat, lon, accuracyM }: Position,
  radiusM: number,
  signal: AbortSignal,
): Promise<Detection> => {
  const stores = await placeFinder.findNearbyStores(lat, lon, radiusM, signal);
  const isRough = accuracyM > ROUGH_ACCURACY_M;
  return stores.length === 0
    ? { outcome: 'noStore', isRough }
    : {
        outcome: 'found',
        stores: [...stores].sort((a, b) => a.distanceM - b.distanceM),
        isRough,
      };
};

const classifyError = (error: unknown): DetectionFailure => {
  if (error instanceof TimeoutError) {
    return 'timeout';
  }
  return error instanceof LocationError && error.reason !== 'unavailable'
    ? error.reason
    : 'lookupFailed';
};

/** Detects the stores around the result of `getPosition`. One timeout covers fix and lookup. */
export const detectStoresAt = async (
  services: Pick<AppServices, 'placeFinder' | 'networkMonitor'>,
  getPosition: (signal: AbortSignal) => Promise<Position>,
  radiusM: number,
  parentSignal?: AbortSignal,
): Promise<Detection> => {
  if (!services.networkMonitor.isOnline()) {
    return { outcome: 'offline' };
  }
  try {
    return await runWithTimeout(
      async signal =>
        findStoresAt(
          services.placeFinder,
          await getPosition(signal),
          radiusM,
          signal,
        ),
      DETECTION_TIMEOUT_MS,
      parentSignal,
    );
  } catch (error) {
    return { outcome: classifyError(error) };
  }
};

/** Asks for location access, then detects the stores around this device. Never rejects. */
export const detectNearbyStores = async (
  services: Pick<
    AppServices,
    'placeFinder' | 'networkMonitor' | 'locationProvider'
  >,
  radiusM: number,
  signal: AbortSignal,
): Promise<Detection> => {
  const { locationProvider, networkMonitor } = services;
  if (!networkMonitor.isOnline()) {
    return { outcome: 'offline' };
  }
  try {
    const access = await locationProvider.requestAccess();
    if (access !== 'granted') {
      return { outcome: access };
    }
  } catch (error) {
    return { outcome: classifyError(error) };
  }
  // The user can leave the screen while the permission prompt is open.
  return signal.aborted
    ? { outcome: 'lookupFailed' }
    : detectStoresAt(services, locationProvider.getPosition, radiusM, signal);
};
