import {
  advanceTime,
  applyChange,
  enterText,
  navigateTo,
  pressControl,
  type RenderAppOptions,
} from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { PlaceSearchError } from '@/services/placeSearch/placeSearch';
import { buildDayRecord } from '@/testing/recordBuilders';

import { buildCustomList, CUSTOM_PEAK } from './testing/customListRecords';
import { openNewList, openStoredList } from './testing/openEditor';

async function openPeakForm(options: RenderAppOptions = {}) {
  const app = await openNewList(options);
  await enterText('List name', 'Local hills');
  await pressControl('Your own peak');
  return app;
}

async function addBoxHill(heightLabel = 'Height in metres', heightText = '224') {
  await enterText('Peak name', 'Box Hill');
  await enterText('Latitude', '51.2552, -0.3087');
  await enterText(heightLabel, heightText);
  await pressControl('Add to list');
}

async function renameCustomPeak() {
  await pressControl(/^Grandad’s Knoll/);
  await pressControl('Edit peak');
  await enterText('Peak name', 'Grandma’s Knoll');
  await pressControl('Done');
}

async function searchPeaks(query: string) {
  await navigateTo('/search');
  await enterText('Peak name', query);
}

describe('the form', () => {
  test('stores the peak, its list and the activation in one commit', async () => {
    const { runtime } = await openPeakForm();
    const commitSpy = jest.spyOn(runtime.logStore, 'commitLocalChanges');
    await addBoxHill();
    await pressControl('Save list');
    expect(commitSpy.mock.calls).toMatchObject([
      [
        [
          { type: 'customPeak', value: { name: 'Box Hill', lat: 51.2552, lon: -0.3087 } },
          { type: 'customList' },
          { type: 'listActivation' },
        ],
      ],
    ]);
  });

  test('takes the height in the chosen unit', async () => {
    const { readPeaks } = await openPeakForm({ settings: { units: 'ft' } });
    await addBoxHill('Height in feet', '10,000');
    await pressControl('Save list');
    expect(await readPeaks()).toMatchObject([{ heightM: 3048 }]);
  });

  test('splits a typed pair only when the input loses focus', async () => {
    await openPeakForm();
    for (const text of ['5', '51', '51;', '51;3', '51;32']) await enterText('Latitude', text);
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('');
    await applyChange(() => fireEvent(screen.getByLabelText('Latitude'), 'blur'));
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('32');
  });

  test('shows an error for an ambiguous pair', async () => {
    await openPeakForm();
    await enterText('Latitude', '46,5,7');
    await pressControl('Add to list');
    expect(screen.getByText('Enter one latitude from −90 to 90')).toBeOnTheScreen();
  });

  test('asks before its input is discarded', async () => {
    await openPeakForm();
    await enterText('Peak name', 'Box Hill');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByDisplayValue('Box Hill')).toBeOnTheScreen();
  });

  test('clears the error of an empty list', async () => {
    await openNewList();
    await pressControl('Save list');
    await pressControl('Your own peak');
    await addBoxHill();
    expect(screen.queryByText('Add at least one peak')).toBeNull();
  });

  test('makes the list editor ask before a correction is discarded', async () => {
    await openStoredList();
    await renameCustomPeak();
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('corrects a name without changing the stored numbers', async () => {
    const { readPeaks } = await openStoredList({ settings: { units: 'ft' } });
    await renameCustomPeak();
    await pressControl('Save list');
    expect(await readPeaks()).toEqual([{ ...CUSTOM_PEAK, name: 'Grandma’s Knoll' }]);
  });
});

describe('place search', () => {
  async function enterPlaceQuery() {
    const { services } = await openPeakForm();
    await pressControl(/^Search for a place/);
    await enterText('Place name', 'takao');
    return services;
  }

  test('fills in the name and the coordinates', async () => {
    await enterPlaceQuery();
    await pressControl('Search');
    await pressControl(/^Mount Takao, Tokyo, Japan/);
    expect(screen.getByLabelText('Peak name')).toHaveDisplayValue('Mount Takao');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('35.6251');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('139.2437');
  });

  test('sends nothing while the query is typed', async () => {
    const searchSpy = jest.spyOn((await enterPlaceQuery()).placeSearch, 'searchPlaces');
    await enterText('Place name', 'takao san');
    await advanceTime(2000);
    expect(searchSpy).not.toHaveBeenCalled();
  });

  test.each([
    ['slow', 'Loading…'],
    ['empty', 'No place found'],
    ['fail', 'The search didn’t work'],
  ] as const)('a geocoder in mode %s shows "%s"', async (mode, expectedText) => {
    (await enterPlaceQuery()).placeSearch.setMode(mode);
    await pressControl('Search');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says that it needs a connection when offline', async () => {
    const { networkMonitor } = await enterPlaceQuery();
    await applyChange(() => networkMonitor.setOnline(false));
    await pressControl('Search');
    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { placeSearch } = await enterPlaceQuery();
    placeSearch.setMode('fail');
    await pressControl('Search');
    placeSearch.setMode('succeed');
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: /^Mount Takao/ })).toBeOnTheScreen();
  });

  test('offers no retry on a phone without a geocoder', async () => {
    jest
      .spyOn((await enterPlaceQuery()).placeSearch, 'searchPlaces')
      .mockRejectedValue(new PlaceSearchError('unavailable', 'isPresent is false'));
    await pressControl('Search');
    expect(screen.getByText('This phone can’t search for places')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('a saved custom peak', () => {
  async function saveBoxHill() {
    await openPeakForm();
    await addBoxHill();
    await pressControl('Save list');
  }

  async function deleteList(records = buildCustomList()) {
    const app = await openStoredList({ records });
    await pressControl('Delete list');
    await pressControl('Delete list');
    return app;
  }

  test('is found by search and opens in Peak detail', async () => {
    await saveBoxHill();
    await searchPeaks('box hill');
    await pressControl(/^Box Hill, Your own peak/);
    expect(screen.getByText('51.2552° N')).toBeOnTheScreen();
  });

  test('can be chosen in Log day and appears in the Journal', async () => {
    await openStoredList();
    await navigateTo('/log-day');
    await pressControl('Add a peak, in any language');
    await enterText('Peak name', 'grandads');
    await pressControl(/^Grandad’s Knoll/);
    await pressControl('Save day');
    await navigateTo('/journal');
    expect(screen.getByRole('button', { name: /2026.*Grandad’s Knoll/ })).toBeOnTheScreen();
  });

  test('survives the deletion of its list when it has an ascent', async () => {
    await deleteList([...buildCustomList(), buildDayRecord({ peakIds: [CUSTOM_PEAK.id] })]);
    await searchPeaks('grandad');
    expect(screen.getByRole('button', { name: /^Grandad’s Knoll.*climbed/ })).toBeOnTheScreen();
  });

  test('is hidden but not tombstoned when it has no ascent and its list is deleted', async () => {
    const { readPeaks } = await deleteList();
    await searchPeaks('grandad');
    expect(screen.getByText('No peak found')).toBeOnTheScreen();
    expect(await readPeaks()).toEqual([CUSTOM_PEAK]);
  });
});
