import type { NetworkMonitor } from '@/services/networkMonitor';
import { PlaceSearchError, type Place, type PlaceSearch } from '@/services/placeSearch/placeSearch';

export const FAKE_PLACE_SEARCH_MODES = ['succeed', 'empty', 'slow', 'fail'] as const;
type FakePlaceSearchMode = (typeof FAKE_PLACE_SEARCH_MODES)[number];

const SLOW_PLACE_SEARCH_DELAY_MS = 4000;

const FAKE_PLACES: readonly Place[] = [
  {
    name: "Arthur's Seat",
    region: 'Scotland',
    country: 'United Kingdom',
    lat: 55.9441,
    lon: -3.1618,
  },
  { name: 'Box Hill', region: 'England', country: 'United Kingdom', lat: 51.2552, lon: -0.3087 },
  {
    name: 'Mount Tamalpais',
    region: 'California',
    country: 'United States',
    lat: 37.9235,
    lon: -122.5965,
  },
  { name: 'Mount Takao', region: 'Tokyo', country: 'Japan', lat: 35.6251, lon: 139.2437 },
  { name: 'Uetliberg', region: 'Zurich', country: 'Switzerland', lat: 47.3496, lon: 8.4914 },
];

interface FakePlaceSearch extends PlaceSearch {
  getMode(): FakePlaceSearchMode;
  setMode(mode: FakePlaceSearchMode): void;
}

/** Returns the `FAKE_PLACES` whose name contains `query`, or all of them when none does. */
export function createFakePlaceSearch(networkMonitor: NetworkMonitor): FakePlaceSearch {
  let mode: FakePlaceSearchMode = 'succeed';
  return {
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    async searchPlaces(query) {
      const searchText = query.trim().toLowerCase();
      if (searchText === '') return [];
      if (!networkMonitor.isOnline()) throw new PlaceSearchError('offline', 'isOnline is false');
      if (mode === 'fail') throw new PlaceSearchError('failed', 'mode is fail');
      if (mode === 'empty') return [];
      if (mode === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_PLACE_SEARCH_DELAY_MS));
      }
      const matches = FAKE_PLACES.filter(({ name }) => name.toLowerCase().includes(searchText));
      return matches.length > 0 ? matches : [...FAKE_PLACES];
    },
  };
}
