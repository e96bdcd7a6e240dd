import type Geolocation from '@react-native-community/geolocation';
import type { Linking } from 'react-native';
import type Permissions from 'react-native-permissions';
import type { Permission, PermissionStatus } from 'react-native-permissions';
import {
  LocationError,
  type LocationAccess,
  type LocationProvider,
} from '../places/places.types';
import { takePositionFix, type PositionSource } from './takePositionFix';

export interface LocationModules {
  platform: 'ios' | 'android';
  geolocation: PositionSource & Pick<typeof Geolocation, 'setRNConfiguration'>;
  permissions: Pick<typeof Permissions, 'checkMultiple' | 'requestMultiple'>;
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>;
}

/** Android ignores a request for fine location that does not include coarse location. */
const LOCATION_PERMISSIONS = {
  ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
  android: [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ],
} satisfies Record<LocationModules['platform'], Permission[]>;

type PermissionStatuses = Partial<Record<Permission, PermissionStatus>>;

const isAnyGranted = (statuses: PermissionStatuses): boolean =>
  Object.values(statuses).includes('granted');

/**
 * iOS reports location that is off for the whole device as a denied permission,
 * so `servicesOff` occurs on Android only, where `getPosition` detects it.
 */
export const createLocationProvider = ({
  platform,
  geolocation,
  permissions,
  linking,
}: LocationModules): LocationProvider => {
  const permissionNames: Permission[] = LOCATION_PERMISSIONS[platform];
  const [precisePermission] = permissionNames;
  let accessRequest: Promise<LocationAccess> | undefined;
  let fixController: AbortController | undefined;

  const hasAccess = async (): Promise<boolean> =>
    isAnyGranted(await permissions.checkMultiple(permissionNames));

  // After an approximate grant, Android would offer an upgrade on every request.
  const promptIfNeeded = async (): Promise<LocationAccess> =>
    (await hasAccess()) ||
    isAnyGranted(await permissions.requestMultiple(permissionNames))
      ? 'granted'
      : 'denied';

  return {
    hasAccess,

    // Overlapping calls share one prompt.
    requestAccess: () =>
      (accessRequest ??= promptIfNeeded().finally(() => {
        accessRequest = undefined;
      })),

    getPosition: async signal => {
      // The library supports one watch at a time, so a new fix ends the previous one.
      fixController?.abort();
      const controller = new AbortController();
      fixController = controller;
      signal.addEventListener('abort', () => controller.abort());

      const statuses = await permissions.checkMultiple(permissionNames);
      if (signal.aborted || controller.signal.aborted) {
        throw new LocationError('unavailable');
      }
      if (!isAnyGranted(statuses)) {
        throw new LocationError('denied');
      }
      geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        // The default provider on Android is GPS only, which fails indoors.
        locationProvider: 'playServices',
      });
      const isPrecise = statuses[precisePermission] === 'granted';
      return takePositionFix(geolocation, isPrecise, controller.signal);
    },

    openSettings: access =>
      platform === 'android' && access === 'servicesOff'
        ? linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : linking.openSettings(),
  };
};
