import { useMutation } from '@tanstack/react-query';

import {
  type Place,
  PlaceSearchError,
  type PlaceSearchErrorCode,
} from '@/services/placeSearch/placeSearch';

import { useIsOnline } from './device';
import { useFormatter, useServices } from './runtime';

export type PlaceSearchStatus = 'idle' | 'loading' | 'empty' | 'found' | PlaceSearchErrorCode;

/** A geocoder search that runs only when submitted, and reports the latest submission. */
export function usePlaceSearch() {
  const { placeSearch } = useServices();
  const { languageTag } = useFormatter();
  const isOnline = useIsOnline();
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (query: string) => placeSearch.searchPlaces(query, languageTag),
  });
  const places: readonly Place[] = data ?? [];

  function getStatus(): PlaceSearchStatus {
    if (places.length > 0) return 'found';
    if (!isOnline) return 'offline';
    if (isPending) return 'loading';
    if (error) return error instanceof PlaceSearchError ? error.code : 'failed';
    return data ? 'empty' : 'idle';
  }

  return {
    places,
    status: getStatus(),
    submitQuery(query: string) {
      if (query.trim() !== '') mutate(query.trim());
    },
  };
}
