import { BEN_LOMOND_ID, BEN_NEVIS_ID } from '@/testing/builders';

import { ImportCancelledError } from '../importFile';
import { proposeCsvDays } from './proposeCsvDays';
import {
  importLines,
  listIssueReasons,
  listPeakIds,
  readTable,
  TEST_CONTEXT,
  TEST_OPTIONS,
} from './testing/csvFiles';
import type { CsvChoices } from './types';

/** Imports Ben Nevis and then Ben Lomond on one date, each with its cell under `header`. */
function importCells(header: string, cells: string[], choices?: CsvChoices) {
  const names = ['Ben Nevis', 'Ben Lomond'];
  const lines = cells.map((cell, index) => `2024-06-15|${names[index]}|${cell}`);
  return importLines([`Date|Peak|${header}`, ...lines], choices);
}

describe('date order', () => {
  const lines = ['Date,Peak', '03/04/1996,Ben Nevis'];

  it.each([
    ['25/07/1997', '1996-04-03'],
    ['07/25/1997', '1996-03-04'],
  ])('follows the later date %s in the column', async (laterText, expectedDate) => {
    const { days } = await importLines([...lines, `${laterText},Dom`]);

    expect(days[0]?.date).toBe(expectedDate);
  });

  it('is required when nothing decides it', async () => {
    expect(await importLines(lines)).toMatchObject({ days: [], isDateOrderRequired: true });
  });

  it('is required when the column proves both orders', async () => {
    const proposal = await importLines([...lines, '25/07/1997,Dom', '07/26/1997,Dom']);

    expect(proposal.isDateOrderRequired).toBe(true);
  });

  it('follows the choice of the user', async () => {
    const { days } = await importLines(lines, { dateOrder: 'monthFirst' });

    expect(days[0]?.date).toBe('1996-03-04');
  });
});

describe('rows of one date', () => {
  it('form one day', async () => {
    const { days } = await importCells('Notes', ['', '']);

    expect(days).toMatchObject([
      { ascents: [{ peakId: BEN_NEVIS_ID }, { peakId: BEN_LOMOND_ID }] },
    ]);
  });

  it('join their different notes', async () => {
    expect((await importCells('Notes', ['Icy', 'Late'])).days[0]?.notes).toBe('Icy\nLate');
  });

  it('keep equal notes once', async () => {
    expect((await importCells('Notes', ['Icy', 'Icy'])).days[0]?.notes).toBe('Icy');
  });

  it('merge their companions regardless of case', async () => {
    const { days } = await importCells('With', ['Dad, Guide', 'dad; Hill club']);

    expect(days[0]?.companions).toEqual(['Dad', 'Guide', 'Hill club']);
  });

  it('keep a second weather condition in the notes', async () => {
    const { days } = await importCells('Weather', ['Sunny', 'Rain']);

    expect(days).toMatchObject([{ weatherCondition: 'clear', notes: 'Weather: Rain' }]);
  });

  it('report the row whose notes no longer fit the day', async () => {
    const { doubtfulRows } = await importCells('Notes', ['a'.repeat(1500), 'b'.repeat(1500)]);

    expect(doubtfulRows).toMatchObject([
      { rowNumber: 3, issues: [{ reason: 'joinedNotesTooLong' }] },
    ]);
  });

  it('disclose a repeated ascent', async () => {
    const { notices } = await importLines(['Date,Peak', '2024-06-15,Dom', '2024-06-15,Dom']);

    expect(notices).toMatchObject([{ kind: 'repeatedAscent', rowNumber: 3 }]);
  });
});

describe('cell values', () => {
  it.each([
    ['Temp', '−3,5 °C', -3.5],
    ['Temp', '23°F', -5],
    ['Temperature (°F)', '50', 10],
    ['Temp', 'n/a', null],
  ])('reads under %s the temperature %s', async (header, cell, temperatureC) => {
    expect((await importCells(header, [cell])).days).toMatchObject([{ temperatureC }]);
  });

  it.each([
    ['weatherUnknown', 'Weather', 'Four seasons'],
    ['temperatureInvalid', 'Temp', '61'],
    ['temperatureInvalid', 'Temp', 'cold'],
    ['tooManyCompanions', 'With', 'a;'.repeat(21)],
    ['companionTooLong', 'With', 'a'.repeat(61)],
    ['notesTooLong', 'Notes', 'a'.repeat(2001)],
    ['extraCells', 'Notes', 'up|down'],
  ])('reports %s with the offending text', async (reason, header, text) => {
    const { doubtfulRows } = await importCells(header, [text]);

    expect(doubtfulRows).toMatchObject([{ rowNumber: 2, issues: [{ reason, text }] }]);
  });

  it('reports every issue of a row at once', async () => {
    const proposal = await importLines(['Date,Peak', '1998,Unlisted Test Hill']);

    expect(listIssueReasons(proposal)).toEqual(['peakUnknown', 'dateIncomplete']);
  });

  it('discloses the century given to a two-digit year', async () => {
    const { notices } = await importLines(['Date,Peak', '25/07/97,Dom']);

    expect(notices).toEqual([
      { kind: 'twoDigitYear', rowNumber: 2, text: '25/07/97', date: '1997-07-25' },
    ]);
  });

  it('lists the unmapped columns that hold text', async () => {
    const proposal = await importLines(['Date,Boots,Peak,Route', '2024-06-15,,Dom,North face']);

    expect(proposal.unmappedColumnIndexes).toEqual([3]);
  });
});

describe('choices', () => {
  const lines = ['Date,Peak,Height', '2024-06-15,The Ben,', '2024-06-16,THE BEN,'];

  it('apply the peak chosen for a name to its other rows', async () => {
    const nameKey = (await importLines(lines)).doubtfulRows[0]?.nameKey ?? '';

    const proposal = await importLines(lines, {
      peakIdsByNameKey: new Map([[nameKey, BEN_NEVIS_ID]]),
    });

    expect(listPeakIds(proposal)).toEqual([BEN_NEVIS_ID, BEN_NEVIS_ID]);
  });

  it('do not apply the peak chosen for a name to a row that its height resolves', async () => {
    const proposal = await importLines(['Date,Peak,Height', '2024-06-15,Ben More,966'], {
      peakIdsByNameKey: new Map([['benmore', BEN_NEVIS_ID]]),
    });

    expect(listPeakIds(proposal)).toEqual(['dobih-1301']);
  });

  it('prefer the peak chosen for a row to the peak chosen for its name', async () => {
    const proposal = await importLines(lines, {
      peakIdsByNameKey: new Map([['theben', BEN_NEVIS_ID]]),
      peakIdsByRowNumber: new Map([[3, BEN_LOMOND_ID]]),
    });

    expect(listPeakIds(proposal)).toEqual([BEN_NEVIS_ID, BEN_LOMOND_ID]);
  });

  it('replace a cell with its correction', async () => {
    const { days } = await importLines(['Date,Peak', '1998,Dom'], {
      correctionsByRowNumber: new Map([[2, { date: '1998-07-01' }]]),
    });

    expect(days).toMatchObject([{ date: '1998-07-01' }]);
  });

  it('accept a row with extra cells once its notes are corrected', async () => {
    const { days } = await importCells('Notes', ['up|down'], {
      correctionsByRowNumber: new Map([[2, { notes: 'up and down' }]]),
    });

    expect(days).toMatchObject([{ notes: 'up and down' }]);
  });

  it('leave out a skipped row', async () => {
    const { doubtfulRows } = await importLines(lines, { skippedRowNumbers: new Set([2]) });

    expect(doubtfulRows).toMatchObject([{ rowNumber: 3 }]);
  });

  it('move free-text weather to the notes on request', async () => {
    const { days } = await importCells('Weather', ['Four seasons'], {
      movesUnknownWeatherToNotes: true,
    });

    expect(days).toMatchObject([{ weatherCondition: null, notes: 'Weather: Four seasons' }]);
  });

  it('read reassigned columns', async () => {
    const table = await readTable('Foo,Bar\nBen Nevis,2024-06-15');

    const proposal = await proposeCsvDays(
      table,
      { peak: 0, date: 1 },
      {},
      TEST_CONTEXT,
      TEST_OPTIONS,
    );

    expect(listPeakIds(proposal)).toEqual([BEN_NEVIS_ID]);
  });
});

describe('cancellation', () => {
  it('stops the proposal once the signal is aborted', async () => {
    const table = await readTable('Date,Peak\n2024-06-15,Dom');
    const options = { ...TEST_OPTIONS, signal: { aborted: true } };

    await expect(
      proposeCsvDays(table, table.detectedMapping, {}, TEST_CONTEXT, options),
    ).rejects.toBeInstanceOf(ImportCancelledError);
  });
});
