import type Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import { LocationError, type Position } from '../places/places.types';

export type PositionSource = Pick<
  typeof Geolocation,
  'watchPosition' | 'clearWatch'
>;

/** A fix this accurate is used at once. 65 m is what iOS reports for Wi-Fi positioning. */
const SUFFICIENT_ACCURACY_M = 65;
/** How long a less accurate fix may be held while a better one is awaited. */
export const REFINEMENT_TIMEOUT_MS = 3000;
const MAX_FIX_AGE_MS = 15_000;
/** Under an approximate grant, the system renews its fix only a few times an hour. */
const APPROXIMATE_ACCURACY_M = 1000;
const MAX_APPROXIMATE_FIX_AGE_MS = 20 * 60_000;

const PERMISSION_DENIED_CODE = 1;
/** Android reports "location off" with the same code as a passing loss of signal. */
const SERVICES_OFF_MESSAGE =
  /FusedLocationProvider\/settings|No location provider available/;

const isUsableFix = ({ coords, timestamp }: GeolocationResponse): boolean => {
  const maxAgeMs =
    coords.accuracy >= APPROXIMATE_ACCURACY_M
      ? MAX_APPROXIMATE_FIX_AGE_MS
      : MAX_FIX_AGE_MS;
  // iOS marks an invalid fix with a negative accuracy.
  return coords.accuracy >= 0 && Date.now() - timestamp <= maxAgeMs;
};

/**
 * Watches the position until one recent fix is good enough. `getCurrentPosition`
 * is not used: it returns a stale fix on iOS and ignores its timeout on Android.
 */
export const takePositionFix = (
  geolocation: PositionSource,
  isPrecise: boolean,
  signal: AbortSignal,
): Promise<Position> =>
  new Promise((resolve, reject) => {
    let bestFix: Position | undefined;
    let isRefining = true;

    const stopWatching = (): void => {
      geolocation.clearWatch(watchId);
      clearTimeout(refinementTimer);
      signal.removeEventListener('abort', handleAbort);
    };

    const rejectFix = (reason: LocationError['reason']): void => {
      stopWatching();
      reject(new LocationError(reason));
    };

    const resolveIfReady = (): void => {
      if (
        bestFix &&
        (!isRefining || bestFix.accuracyM <= SUFFICIENT_ACCURACY_M)
      ) {
        stopWatching();
        resolve(bestFix);
      }
    };

    const handleFix = (fix: GeolocationResponse): void => {
      const { latitude, longitude, accuracy } = fix.coords;
      if (isUsableFix(fix) && accuracy <= (bestFix?.accuracyM ?? Infinity)) {
        bestFix = { lat: latitude, lon: longitude, accuracyM: accuracy };
        resolveIfReady();
      }
    };

    // After any other error both systems keep trying, so the watch continues.
    const handleError = ({ code, message }: GeolocationError): void => {
      if (code === PERMISSION_DENIED_CODE) {
        rejectFix('denied');
      } else if (SERVICES_OFF_MESSAGE.test(message)) {
        rejectFix('servicesOff');
      }
    };

    const handleAbort = (): void => rejectFix('unavailable');

    const watchId = geolocation.watchPosition(handleFix, handleError, {
      enableHighAccuracy: isPrecise,
      maximumAge: isPrecise ? MAX_FIX_AGE_MS : MAX_APPROXIMATE_FIX_AGE_MS,
      // The defaults, 100 m and 10 s, would withhold the refined fixes.
      distanceFilter: 0,
      interval: 1000,
    });
    const refinementTimer = setTimeout(() => {
      isRefining = false;
      resolveIfReady();
    }, REFINEMENT_TIMEOUT_MS);
    signal.addEventListener('abort', handleAbort);
  });
