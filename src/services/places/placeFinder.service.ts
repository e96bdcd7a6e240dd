import type { AxiosInstance } from 'axios';
import type { operations } from '../../types/api';
import type { PlaceFinder } from './places.types';

type PlacesResponse =
  operations['findPlaces']['responses'][200]['content']['application/json'];

export const createPlaceFinder = (httpClient: AxiosInstance): PlaceFinder => ({
  findNearbyStores: async (lat, lon, radiusM, signal) => {
    const response = await httpClient.get<PlacesResponse>('/places', {
      params: { lat, lon, r: radiusM },
      signal,
    });
    return response.data.stores;
  },
});
