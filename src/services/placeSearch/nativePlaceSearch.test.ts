import { createFakeNetworkMonitor } from '../../../dev/networkMonitor.fake';
import {
  createNativePlaceSearch,
  PLACE_SEARCH_TIMEOUT_MS,
  type PlaceSearchModule,
  type PlaceSnapshot,
} from './nativePlaceSearch';

const SNAPSHOT: PlaceSnapshot = {
  name: 'Box Hill',
  locality: 'Dorking',
  region: 'England',
  country: 'United Kingdom',
  lat: 51.2552,
  lon: -0.3087,
};

function createFixture(implementation: PlaceSearchModule['searchPlaces'] = async () => [SNAPSHOT]) {
  const networkMonitor = createFakeNetworkMonitor();
  const nativeModule = { searchPlaces: jest.fn(implementation) };
  return {
    networkMonitor,
    nativeModule,
    placeSearch: createNativePlaceSearch(networkMonitor, nativeModule),
  };
}

function createNativeError(code: string) {
  return Object.assign(new Error('Native call failed'), { code });
}

afterEach(() => {
  jest.useRealTimers();
});

describe('results', () => {
  it('returns the name, region, country and coordinates', async () => {
    expect(await createFixture().placeSearch.searchPlaces('Box Hill', 'en')).toEqual([
      {
        name: 'Box Hill',
        region: 'England',
        country: 'United Kingdom',
        lat: 51.2552,
        lon: -0.3087,
      },
    ]);
  });

  it('passes the trimmed query and the language to the geocoder', async () => {
    const { placeSearch, nativeModule } = createFixture();
    await placeSearch.searchPlaces(' Cervin ', 'fr');
    expect(nativeModule.searchPlaces).toHaveBeenCalledWith('Cervin', 'fr');
  });

  it('does not call the geocoder for a blank query', async () => {
    const { placeSearch, nativeModule } = createFixture();
    expect(await placeSearch.searchPlaces('  ', 'en')).toEqual([]);
    expect(nativeModule.searchPlaces).not.toHaveBeenCalled();
  });

  it('returns null for a missing region and country', async () => {
    const { placeSearch } = createFixture(async () => [{ ...SNAPSHOT, region: '', country: '' }]);
    expect(await placeSearch.searchPlaces('Box', 'en')).toMatchObject([
      { region: null, country: null },
    ]);
  });

  it('uses the locality when a result has no name', async () => {
    const { placeSearch } = createFixture(async () => [{ ...SNAPSHOT, name: '' }]);
    expect(await placeSearch.searchPlaces('Box', 'en')).toMatchObject([{ name: 'Dorking' }]);
  });

  it('omits a result that has only coordinates', async () => {
    const { placeSearch } = createFixture(async () => [
      { ...SNAPSHOT, name: '', locality: '', region: '', country: '' },
    ]);
    expect(await placeSearch.searchPlaces('Box', 'en')).toEqual([]);
  });
});

describe('errors', () => {
  it('rejects with offline without calling the geocoder', async () => {
    const { placeSearch, networkMonitor, nativeModule } = createFixture();
    networkMonitor.setOnline(false);
    await expect(placeSearch.searchPlaces('Box', 'en')).rejects.toMatchObject({ code: 'offline' });
    expect(nativeModule.searchPlaces).not.toHaveBeenCalled();
  });

  it('rejects with offline when the connection is lost during the search', async () => {
    const { placeSearch, networkMonitor } = createFixture(() =>
      Promise.reject(createNativeError('failed')),
    );
    const search = placeSearch.searchPlaces('Box', 'en');
    networkMonitor.setOnline(false);
    await expect(search).rejects.toMatchObject({ code: 'offline' });
  });

  it.each([
    ['unavailable', 'unavailable'],
    ['failed', 'failed'],
    ['ERR_UNEXPECTED', 'failed'],
  ])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
    const { placeSearch } = createFixture(() => Promise.reject(createNativeError(nativeCode)));
    await expect(placeSearch.searchPlaces('Box', 'en')).rejects.toMatchObject({
      name: 'PlaceSearchError',
      code: expectedCode,
    });
  });

  it('rejects with failed when the geocoder never responds', async () => {
    jest.useFakeTimers();
    const search = createFixture(() => new Promise(() => {})).placeSearch.searchPlaces('Box', 'en');
    jest.advanceTimersByTime(PLACE_SEARCH_TIMEOUT_MS);
    await expect(search).rejects.toMatchObject({ code: 'failed' });
  });

  it('rejects with unavailable when the native module is absent', async () => {
    const placeSearch = createNativePlaceSearch(createFakeNetworkMonitor());
    await expect(placeSearch.searchPlaces('Box', 'en')).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
