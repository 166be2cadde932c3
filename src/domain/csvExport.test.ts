import Papa from 'papaparse';

import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildDayOut,
  buildList,
  MATTERHORN_ID,
} from '@/testing/builders';

import { indexPeaks } from './catalog/catalog';
import { createCsvExport, type CsvExportInput } from './csvExport';
import type { DayOut } from './days/dayOut';

const HEADER_LINE = '\uFEFFdate,peak,height_m,lists,weather,temperature_c,companions,notes\r\n';

function exportDays(
  days: DayOut[],
  overrides: Partial<CsvExportInput> = {},
  yieldToEventLoop = () => Promise.resolve(),
) {
  return createCsvExport(
    {
      days,
      peaksById: indexPeaks(),
      lists: [],
      languageTag: 'en',
      getListTitle: (list) => `Title of ${list.id}`,
      ...overrides,
    },
    { yieldToEventLoop },
  );
}

async function exportColumn(column: string, days: DayOut[], overrides?: Partial<CsvExportInput>) {
  const text = await exportDays(days, overrides);
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return data.map((record) => record[column]);
}

describe('createCsvExport', () => {
  it('writes only the byte order mark and the header for an empty log', async () => {
    expect(await exportDays([])).toBe(HEADER_LINE);
  });

  it('writes the columns of an ascent on one CRLF-terminated line', async () => {
    const day = buildDayOut({
      weatherCondition: 'cloud',
      temperatureC: -3.5,
      companions: ['Dad', 'Guide'],
      notes: 'Cold',
    });

    expect(await exportDays([day], { lists: [buildList({ id: 'a' })] })).toBe(
      `${HEADER_LINE}2024-06-15,Ben Nevis,1344.5,Title of a,cloud,-3.5,Dad;Guide,Cold\r\n`,
    );
  });

  it('writes one row per ascent in the order climbed', async () => {
    const day = buildDayOut({ peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] });

    expect(await exportColumn('peak', [day])).toEqual(['Ben Nevis', 'Ben Lomond']);
  });

  it('writes the oldest day first', async () => {
    const days = [buildDayOut({ date: '2024-01-02' }), buildDayOut({ date: '1999-12-31' })];

    expect(await exportColumn('date', days)).toEqual(['1999-12-31', '2024-01-02']);
  });

  it('names the peak in the interface language', async () => {
    const day = buildDayOut({ peakIds: [MATTERHORN_ID] });

    expect(await exportColumn('peak', [day], { languageTag: 'fr' })).toEqual(['Cervin']);
  });

  it('names every list that contains the peak', async () => {
    const lists = [
      buildList({ id: 'a' }),
      buildList({ id: 'b', peakIds: [MATTERHORN_ID] }),
      buildList({ id: 'c', activatedAt: null }),
    ];

    expect(await exportColumn('lists', [buildDayOut()], { lists })).toEqual([
      'Title of a;Title of c',
    ]);
  });

  it('keeps the ascent of a peak that this device does not know', async () => {
    const day = buildDayOut({ peakIds: ['unsynced-peak'] });

    expect(await exportColumn('peak', [day])).toEqual(['unsynced-peak']);
  });

  it.each(['He said "go", so we went', 'one\ntwo\r\nthree', '山頂は快晴', ' padded '])(
    'writes the notes %j so that they read back unchanged',
    async (notes) => {
      expect(await exportColumn('notes', [buildDayOut({ notes })])).toEqual([notes]);
    },
  );

  it.each(['=1+1', '+44', '-5 at the top', '@home', '\tx', '\rx', '=1\n+1'])(
    'puts an apostrophe before the notes %j',
    async (notes) => {
      expect(await exportColumn('notes', [buildDayOut({ notes })])).toEqual([`'${notes}`]);
    },
  );

  it('writes a temperature of zero', async () => {
    expect(await exportColumn('temperature_c', [buildDayOut({ temperatureC: 0 })])).toEqual(['0']);
  });

  it('yields to the event loop repeatedly for a long log', async () => {
    const yieldToEventLoop = jest.fn(() => Promise.resolve());

    await exportDays(
      Array.from({ length: 1000 }, () => buildDayOut()),
      {},
      yieldToEventLoop,
    );

    expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(1);
  });
});
