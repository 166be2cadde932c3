import type { Coordinates } from '@/domain/catalog/types';

/** A geocoder result. Geocoders report no height. */
export interface Place extends Coordinates {
  name: string;
  region: string | null;
  country: string | null;
}

/** `unavailable` means that the device has no geocoder, so a retry cannot succeed. */
export type PlaceSearchErrorCode = 'offline' | 'unavailable' | 'failed';

export class PlaceSearchError extends Error {
  constructor(
    readonly code: PlaceSearchErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'PlaceSearchError';
  }
}

export interface PlaceSearch {
  /**
   * Returns an empty array when `query` is blank or matches nothing, and rejects with
   * `PlaceSearchError`. Geocoders are rate limited: call this on submit, not per keystroke.
   */
  searchPlaces(query: string, languageTag: string): Promise<Place[]>;
}
