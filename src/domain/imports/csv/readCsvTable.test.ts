import { ImportCancelledError } from '../importFile';
import { MAX_CSV_BYTES, MAX_CSV_ROW_COUNT, readCsvTable } from './readCsvTable';
import { buildCsvFile, readTable, TEST_OPTIONS } from './testing/csvFiles';

const EXPECTED_CELLS = ['2024-06-15', 'Mönch'];

async function readCells(content: string | Uint8Array) {
  return (await readTable(content)).rows.map(({ cells }) => cells);
}

describe('readCsvTable', () => {
  it.each([',', ';', '\t', '|'])('splits at the delimiter %j below a title', async (delimiter) => {
    const text = `My hills, all of them\n\nDate${delimiter}Peak\n2024-06-15${delimiter}Mönch\n`;

    expect(await readCells(text)).toEqual([EXPECTED_CELLS]);
  });

  it('obeys a sep= line', async () => {
    expect(await readCells('sep=^\r\nDate^Peak\r\n2024-06-15^Mönch')).toEqual([EXPECTED_CELLS]);
  });

  it('reads mixed line ends', async () => {
    const text = 'Date,Peak\r\n2024-06-15,Mönch\n2024-06-15,Mönch\r2024-06-15,Mönch';

    expect(await readCells(text)).toEqual([EXPECTED_CELLS, EXPECTED_CELLS, EXPECTED_CELLS]);
  });

  it.each([
    ['UTF-16LE', Buffer.from('\uFEFFDate,Peak\n2024-06-15,Mönch', 'utf16le')],
    ['UTF-16BE', Buffer.from('\uFEFFDate,Peak\n2024-06-15,Mönch', 'utf16le').swap16()],
    ['windows-1252', Buffer.from('Date,Peak\n2024-06-15,Mönch', 'latin1')],
  ])('decodes %s', async (_, bytes) => {
    expect(await readCells(bytes)).toEqual([EXPECTED_CELLS]);
  });

  it.each(['Crème', 'Søren', 'niño', 'très tôt', 'på toppen', 'città'])(
    'keeps the accents of %j in a small Windows-1252 file',
    async (notes) => {
      const bytes = Buffer.from(`Date,Peak,Notes\n2024-06-15,Zumsteinspitze,${notes}`, 'latin1');

      expect((await readCells(bytes))[0]?.[2]).toBe(notes);
    },
  );

  it.each([
    [{ languageTag: 'cs' }, 'Sněžka'],
    [{ languageTag: 'en', encoding: 'windows-1250' }, 'Sněžka'],
    [{ languageTag: 'en' }, 'Snìžka'],
  ])('decodes a Latin code page with the options %j', async (options, expectedName) => {
    const file = buildCsvFile(Buffer.from('Date,Peak\n2024-06-15,Sn\xec\x9eka', 'latin1'));
    const { rows } = await readCsvTable(file, { ...TEST_OPTIONS, ...options });

    expect(rows[0]?.cells[1]).toBe(expectedName);
  });

  it.each(['Dom', 'Mönch'])('names no legacy encoding for %j in UTF-8', async (name) => {
    expect((await readTable(`Date,Peak\n2024-06-15,${name}`)).legacyEncoding).toBeNull();
  });

  it('decodes Shift_JIS', async () => {
    const bytes = Buffer.from('93fa95742c8e5296bc0a323032342f362f31352c95788e6d8e52', 'hex');

    expect(await readCells(bytes)).toEqual([['2024/6/15', '富士山']]);
  });

  it('decodes UTF-8 whose first accent is far into the file', async () => {
    const text = `Date,Peak\n${'2024-06-15,Ben Nevis\n'.repeat(5000)}2024-06-15,Mönch`;

    expect((await readCells(text)).pop()).toEqual(EXPECTED_CELLS);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await readTable('Title\n\nDate,Peak,Notes\n,,\n1,a,"x\ny"\n2,b,z');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([5, 6]);
  });

  it('keeps every multi-line row across slices', async () => {
    const expectedRows = Array.from({ length: 4500 }, (_, index) => ({
      rowNumber: index + 2,
      cells: [String(index), 'a\nb'],
    }));
    const lines = expectedRows.map(({ cells }) => `${cells[0]},"${cells[1]}"`);

    expect((await readTable(['Date,Notes', ...lines].join('\n'))).rows).toEqual(expectedRows);
  });

  it('reports the rows that hold no ascent', async () => {
    const { ignoredRows } = await readTable('Log\nDate,Peak\n2024-06-15,Dom\nDate,Peak\nTotal:,1');

    expect(ignoredRows).toMatchObject([
      { rowNumber: 1, reason: 'title' },
      { rowNumber: 4, reason: 'repeatedHeader' },
      { rowNumber: 5, reason: 'totals' },
    ]);
  });

  it.each([
    'DATE CLIMBED, Hill_Name ,Height (ft)',
    'Datum,Gipfel,Höhe [m]',
    'Fecha,Nombre,Altitud',
    'Дата,Вершина,Высота',
    '登頂日,山名,標高（m）',
  ])('maps the headers %s', async (headerLine) => {
    const { detectedMapping } = await readTable(`${headerLine}\n2024-06-15,Dom,4545`);

    expect(detectedMapping).toEqual({ date: 0, peak: 1, height: 2 });
  });

  it('recognises the export after a spreadsheet respells its header', async () => {
    const headerLine = 'Date;Peak;Height M;Lists;Weather;Temperature C;Companions;Notes';

    expect((await readTable(`${headerLine}\n2024-06-15;Dom`)).isAppExport).toBe(true);
  });

  it('prefers a peak header to a generic name header', async () => {
    expect((await readTable('Name,Date,Summit\na,b,c')).detectedMapping.peak).toBe(2);
  });

  it('keeps the first row of a file with no header', async () => {
    expect(await readCells('2024-06-15;Mönch')).toEqual([EXPECTED_CELLS]);
  });

  it('refuses an oversized file without reading it', async () => {
    const file = { name: 'log.csv', sizeBytes: MAX_CSV_BYTES + 1, readBytes: jest.fn() };

    await expect(readCsvTable(file, TEST_OPTIONS)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('accepts exactly the maximum row count', async () => {
    const { rows } = await readTable(`Date,Peak\n${'1,a\n'.repeat(MAX_CSV_ROW_COUNT)}`);

    expect(rows.length).toBe(MAX_CSV_ROW_COUNT);
  });

  it.each([
    ['tooManyRows', `Date,Peak\n${'1,a\n'.repeat(MAX_CSV_ROW_COUNT + 1)}`],
    ['empty', ''],
    ['empty', 'Date,Peak\n,\n'],
    ['notText', 'PK\u0003\u0004\u0000\u0000[Content_Types].xml'],
    ['unsupportedEncoding', Uint8Array.of(0xff, 0xfe, 0, 0, 0x41, 0, 0, 0)],
  ])('refuses a file as %s', async (code, content) => {
    await expect(readTable(content)).rejects.toMatchObject({ code });
  });

  it('names the row of an unclosed quote', async () => {
    await expect(readTable('Date,Peak\n1,a\n2,"b\n3,c')).rejects.toMatchObject({
      code: 'malformed',
      rowNumber: 3,
    });
  });

  it('stops once the signal is aborted', async () => {
    const options = { ...TEST_OPTIONS, signal: { aborted: true } };

    await expect(readCsvTable(buildCsvFile('Date,Peak\n1,a'), options)).rejects.toBeInstanceOf(
      ImportCancelledError,
    );
  });
});
