import { requireOptionalNativeModule } from 'expo';

import { hasErrorCode } from '../errorCode';
import type { NetworkMonitor } from '../networkMonitor';
import { applyTimeout } from '../timeout';
import { PlaceSearchError, type Place, type PlaceSearch } from './placeSearch';

export const PLACE_SEARCH_TIMEOUT_MS = 15_000;

/** A text field that the geocoder did not fill is an empty string. */
export interface PlaceSnapshot {
  name: string;
  locality: string;
  region: string;
  country: string;
  lat: number;
  lon: number;
}

/** Implemented in modules/place-search. Rejects with the `code` `unavailable` or `failed`. */
export interface PlaceSearchModule {
  searchPlaces(query: string, languageTag: string): Promise<PlaceSnapshot[]>;
}

export function createNativePlaceSearch(
  networkMonitor: NetworkMonitor,
  nativeModule = requireOptionalNativeModule<PlaceSearchModule>('CairnbookPlaceSearch'),
): PlaceSearch {
  return {
    async searchPlaces(query, languageTag) {
      const trimmedQuery = query.trim();
      if (trimmedQuery === '') return [];
      if (!networkMonitor.isOnline()) throw new PlaceSearchError('offline', 'isOnline is false');
      if (!nativeModule) {
        throw new PlaceSearchError('unavailable', 'Module CairnbookPlaceSearch is not linked');
      }
      try {
        const snapshots = await applyTimeout(
          nativeModule.searchPlaces(trimmedQuery, languageTag),
          PLACE_SEARCH_TIMEOUT_MS,
          () => new Error(`searchPlaces exceeded ${PLACE_SEARCH_TIMEOUT_MS} ms`),
        );
        return snapshots.map(convertSnapshot).filter((place) => place.name !== '');
      } catch (error) {
        throw convertNativeError(error, networkMonitor.isOnline());
      }
    },
  };
}

function convertSnapshot({ name, locality, region, country, lat, lon }: PlaceSnapshot): Place {
  return {
    name: name || locality || region || country,
    region: region || null,
    country: country || null,
    lat,
    lon,
  };
}

/** Geocoders report a rate limit as a network error, so only `isOnline` decides `offline`. */
function convertNativeError(error: unknown, isOnline: boolean): PlaceSearchError {
  if (hasErrorCode(error, 'unavailable')) return new PlaceSearchError('unavailable', String(error));
  return new PlaceSearchError(isOnline ? 'failed' : 'offline', String(error));
}
