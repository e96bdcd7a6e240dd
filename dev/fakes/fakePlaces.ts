import {
  LocationError,
  type DetectedStore,
  type LocationAccess,
  type LocationProvider,
  type PlaceFinder,
  type Position,
} from '../../src/services/places/places.types';
import { waitForDelay } from './waitForDelay';

export interface FakeLocationProvider extends LocationProvider {
  access: LocationAccess;
  position: Position;
  accessRequestCount: number;
  openedSettings: LocationAccess[];
}

export const createFakeLocationProvider = (): FakeLocationProvider => {
  const provider: FakeLocationProvider = {
    access: 'granted',
    position: { lat: 60.170912, lon: 24.941437, accuracyM: 12 },
    accessRequestCount: 0,
    openedSettings: [],
    hasAccess: async () => provider.access === 'granted',
    requestAccess: async () => {
      provider.accessRequestCount += 1;
      return provider.access;
    },
    getPosition: async () => {
      if (provider.access !== 'granted') {
        throw new LocationError(provider.access);
      }
      return provider.position;
    },
    openSettings: async access => {
      provider.openedSettings.push(access);
    },
  };
  return provider;
};

export type StubbedStore = Pick<
  DetectedStore,
  'name' | 'category' | 'distanceM'
>;

export interface FakePlaceFinder extends PlaceFinder {
  stores: StubbedStore[];
  delayMs: number;
  isFailing: boolean;
}

export const createFakePlaceFinder = (): FakePlaceFinder => {
  const finder: FakePlaceFinder = {
    stores: [],
    delayMs: 0,
    isFailing: false,
    findNearbyStores: async (lat, lon, radiusM) => {
      await waitForDelay(finder.delayMs);
      if (finder.isFailing) {
        throw new Error('Simulated lookup failure');
      }
      return finder.stores
        .filter(store => store.distanceM <= radiusM)
        .map((store, index) => ({
          ...store,
          lat,
          lon,
          providerPlaceId: `stub/${index}`,
        }));
    },
  };
  return finder;
};
