import {
  applyChange,
  enterText,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createUpsert } from '@/domain/records/logRecord';
import { BEN_LOMOND_ID, BEN_NEVIS_ID, SCAFELL_PIKE_ID } from '@/testing/builders';
import { buildActivationRecords, buildAlmostCompleteList } from '@/testing/recordBuilders';

import { buildPickedFile, renderImport } from './testing/renderImport';

const importCsv = (lines: string[], options?: RenderAppOptions) =>
  renderImport('csv', [buildPickedFile(lines.join('\n'))], options);

/** Imports `lines` and accepts the detected columns. */
async function importPastColumns(lines: string[], options?: RenderAppOptions) {
  const app = await importCsv(lines, options);
  await pressControl('Continue');
  return app;
}

const MULL_BEN_MORE_ID = 'dobih-1301';
const BEN_MORE_LINES = ['Date,Peak', '2001-05-12,Ben More', '2003-06-11,Ben More'];

test('the empty Journal offers both imports, with GPX marked as Pro', async () => {
  await renderApp({ url: '/journal' });
  expect(screen.getByRole('button', { name: 'Import GPX, Pro' })).toBeOnTheScreen();
  await pressControl('Import CSV');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('reviews and saves a day with its weather, companions and notes', async () => {
  const { readDays } = await importPastColumns([
    'Date,Peak,Weather,Companions,Notes',
    '2024-06-15,Ben Nevis,snow,Dad,Cornices',
  ]);
  expect(screen.getByText('Snow · Dad')).toBeOnTheScreen();
  expect(screen.getByText('Cornices')).toBeOnTheScreen();

  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([
    { weatherCondition: 'snow', companions: ['Dad'], notes: 'Cornices', source: 'csv' },
  ]);
});

test('Undo deletes the imported days', async () => {
  const { readDays } = await importPastColumns(['Date,Peak', '1996-04-03,Ben Lomond']);
  await pressControl('Add 1 day');
  await pressControl('Undo');
  expect(await readDays()).toEqual([]);
});

test('saves days with ascending createdAt', async () => {
  const { readDays } = await importPastColumns([
    'Date,Peak',
    '2020-01-01,Ben Nevis',
    '2021-01-01,Ben Lomond',
  ]);
  await pressControl('Add 2 days');
  const [firstDay, secondDay] = await readDays();
  expect(secondDay?.createdAt).toBe(Number(firstDay?.createdAt) + 1);
});

test('a lapsed user can import a peak of a read-only list', async () => {
  const { readDays } = await importPastColumns(['Date,Peak', '2024-06-15,Scafell Pike'], {
    records: buildActivationRecords('munros', 'corbetts', 'wainwrights'),
  });
  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([{ peakIds: [SCAFELL_PIKE_ID] }]);
});

test('an import that completes a round leads to its certificate', async () => {
  await importPastColumns(['Date,Peak', '2024-06-15,Mount Marcy'], {
    records: buildAlmostCompleteList(),
  });
  await pressControl('Add 1 day');
  expect(screen.getByText(/Round 1 complete/)).toBeOnTheScreen();
});

test('an import that completes an inactive list leads to its certificate', async () => {
  const records = [
    createUpsert('customList', { id: 'bens', title: 'Bens', peakIds: [BEN_NEVIS_ID] }),
  ];
  await importPastColumns(['Date,Peak', '2024-06-15,Ben Nevis'], { records });
  await pressControl('Add 1 day');
  expect(screen.getByText(/Round 1 complete/)).toBeOnTheScreen();
});

test('needs the columns of a file without headers to be assigned', async () => {
  const { readDays } = await importCsv(['Ben Nevis,2024-06-15']);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl(/^Date/);
  await pressControl('Column 2, 2024-06-15');
  await pressControl(/^Peak name/);
  await pressControl('Column 1, Ben Nevis');
  await pressControl('Continue');
  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([{ date: '2024-06-15', peakIds: [BEN_NEVIS_ID] }]);
});

test('asks for the day and month order when no date decides it', async () => {
  const { readDays } = await importCsv(['Date,Peak', '03/04/1996,Ben Lomond']);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl('4 March 1996, Month first');
  await pressControl('Continue');
  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([{ date: '1996-03-04' }]);
});

test('asks for the order when one reading of the date is in the future', async () => {
  await importCsv(['Date,Peak', '11/03/2026,Ben Lomond']);
  expect(screen.getByRole('radio', { name: '11 March 2026, Day first' })).toBeOnTheScreen();
});

test('reads the file again in the encoding that the user chooses', async () => {
  const bytes = Buffer.from('Date,Peak,Notes\n2024-06-15,Ben Nevis,Sn\xec\x9eka', 'latin1');
  const { readDays } = await renderImport('csv', [buildPickedFile(bytes)]);
  await pressControl(/Snìžka, WINDOWS-1252/);
  await pressControl(/Sněžka, WINDOWS-1250/);
  await pressControl('Continue');
  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([{ notes: 'Sněžka' }]);
});

test("a chosen peak applies to the name's other rows", async () => {
  const { readDays } = await importPastColumns(BEN_MORE_LINES);
  await pressControl('Find a peak, Row 2');
  await pressControl(/^Ben More, .*966 m/);
  await pressControl('Continue');
  await pressControl('Add 2 days');
  expect((await readDays()).flatMap((day) => day.peakIds)).toEqual([
    MULL_BEN_MORE_ID,
    MULL_BEN_MORE_ID,
  ]);
});

test('a choice applies to one row once the shared choice is unticked', async () => {
  await importPastColumns(BEN_MORE_LINES);
  await pressControl(/^Same choice for the 2 rows.*Row 2/);
  await pressControl('Skip, Row 2');
  expect(screen.getByText('1 row to check')).toBeOnTheScreen();
});

test('Undo brings back skipped rows', async () => {
  await importPastColumns(BEN_MORE_LINES);
  await pressControl('Skip, Row 2');
  await pressControl('Undo');
  expect(screen.getByText('2 rows to check')).toBeOnTheScreen();
});

test('imports a row once its date is corrected', async () => {
  const { readDays } = await importPastColumns(['Date,Peak', '1998,Ben Lomond']);
  await pressControl('Correct, Row 2');
  await enterText('Date', '1998-07-04');
  await pressControl('Save');
  await pressControl('Continue');
  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([{ date: '1998-07-04', peakIds: [BEN_LOMOND_ID] }]);
});

describe('cancelling a correction', () => {
  async function cancelCorrection(dateText: string) {
    await importPastColumns(['Date,Peak', '1998,Ben Lomond']);
    await pressControl('Correct, Row 2');
    await enterText('Date', dateText);
    await pressControl('Cancel');
  }

  test('keeps the typed text on Keep editing', async () => {
    await cancelCorrection('1998-07-04');
    await pressControl('Keep editing');
    expect(screen.getByDisplayValue('1998-07-04')).toBeOnTheScreen();
  });

  test('drops the typed text on Discard', async () => {
    await cancelCorrection('1998-07-04');
    await pressControl('Discard');
    await pressControl('Correct, Row 2');
    expect(screen.getByDisplayValue('1998')).toBeOnTheScreen();
  });

  test('closes without asking when the text is unchanged', async () => {
    await cancelCorrection('1998');
    expect(screen.getByRole('button', { name: 'Correct, Row 2' })).toBeOnTheScreen();
  });
});

test('keeps unknown weather in the notes on request', async () => {
  await importPastColumns(['Date,Peak,Weather', '2024-06-15,Ben Nevis,Four seasons']);
  await pressControl('Keep it in the notes');
  await pressControl('Continue');
  expect(screen.getByText('Weather: Four seasons')).toBeOnTheScreen();
});

test('the review discloses skipped rows, ignored rows and unread columns', async () => {
  await importPastColumns([
    'My hills',
    'Date,Peak,Boots',
    '2024-06-15,Ben Nevis,Leather',
    '2024-06-16,Unlisted Hill,',
  ]);
  await pressControl('Skip all');
  expect(screen.getByText('Boots')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Titles and totals.*1 row/ })).toBeOnTheScreen();

  await pressControl('Skipped, 1 row');
  expect(screen.getByText('2024-06-16 · Unlisted Hill')).toBeOnTheScreen();
});

test('going back from an edited review asks first', async () => {
  await importPastColumns(['Date,Peak', '2024-06-15,Ben Nevis']);
  await pressControl(/^Ben Nevis/);
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const pressBackButton = () => applyChange(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('returns from the doubtful rows to the columns', async () => {
      await importPastColumns(BEN_MORE_LINES);
      await pressBackButton();
      expect(screen.getByRole('button', { name: /^Peak name/ })).toBeOnTheScreen();
    });

    test('returns from the review to the doubtful rows', async () => {
      await importPastColumns(BEN_MORE_LINES);
      await pressControl('Skip all');
      await pressBackButton();
      expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    });

    test('closes a dialog without leaving its step', async () => {
      await importPastColumns(['Date,Peak', '1998,Ben Lomond']);
      await pressControl('Correct, Row 2');
      await pressBackButton();
      expect(screen.getByRole('button', { name: 'Correct, Row 2' })).toBeOnTheScreen();
    });
  });
}

test('names the row that makes a file unreadable', async () => {
  await importCsv(['Date,Peak', '2024-06-15,"Ben Nevis']);
  expect(screen.getByText(/^Row 2 has an unmatched quotation mark/)).toBeOnTheScreen();
});
