import type { AxiosInstance } from 'axios';
import { STORE_CATEGORIES } from '../../domain/category';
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
    // A newer server can return a category that this version cannot show.
    return response.data.stores.filter(store =>
      STORE_CATEGORIES.includes(store.category),
    );
  },
});
