import fc from 'fast-check';

import { dayOutDetailsSchema } from '../../days/dayOutSchema';
import { CsvFileError } from './csvFileError';
import { previewCsvFile } from './previewCsv';
import {
  buildCsvFile,
  HILL_BAGGING_SAMPLE,
  SPREADSHEET_SAMPLE,
  TEST_CONTEXT,
} from './testing/csvFiles';

function previewContent(content: string | Uint8Array) {
  return previewCsvFile(buildCsvFile(content), TEST_CONTEXT);
}

const insertedBytesArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 6 }),
  fc
    .constantFrom('"', ',', ';', '\n', '\r', '9', 'sep=', '\uFEFF')
    .map((text) => Buffer.from(text)),
);

const damagedFileArbitrary = fc
  .tuple(
    fc.constantFrom(SPREADSHEET_SAMPLE, HILL_BAGGING_SAMPLE),
    fc.array(fc.tuple(fc.nat(260), fc.oneof(fc.nat(4), fc.nat(260)), insertedBytesArbitrary), {
      minLength: 1,
      maxLength: 4,
    }),
  )
  .map(([sample, edits]) => {
    const bytes = [...Buffer.from(sample)];
    for (const [index, deleteCount, insertedBytes] of edits) {
      bytes.splice(index, deleteCount, ...insertedBytes);
    }
    return Uint8Array.from(bytes);
  });

describe('previewCsvFile', () => {
  it('reads a personal spreadsheet', async () => {
    expect(await previewContent(SPREADSHEET_SAMPLE)).toMatchObject({
      days: [
        { date: '1996-04-03', ascents: [{ peakId: 'dobih-32' }] },
        { date: '1997-07-25', ascents: [{ peakId: 'dobih-103' }], companions: ['Companion A'] },
        { date: '2001-05-12', ascents: [{ peakId: 'dobih-1301' }] },
      ],
      unresolvedRowCount: 5,
    });
  });

  it('reads a hill-bagging.co.uk log', async () => {
    expect(await previewContent(HILL_BAGGING_SAMPLE)).toMatchObject({
      days: [
        { date: '2015-03-25', ascents: [{ peakId: 'dobih-2359' }], notes: 'Clear on top' },
        { date: '2016-06-02', ascents: [{ peakId: 'dobih-278' }] },
      ],
      unresolvedRowCount: 1,
    });
  });

  it('refuses a file whose day and month order is undecided', async () => {
    await expect(previewContent('Date,Peak\n03/04/1996,Dom')).rejects.toMatchObject({
      code: 'dateOrderRequired',
      rowNumber: 2,
    });
  });

  it('refuses a file whose columns are not recognised', async () => {
    await expect(previewContent('Foo,Bar\n2024-06-15,Dom')).rejects.toMatchObject({
      code: 'columnsRequired',
    });
  });

  it('gives valid days or a named error for a damaged file', async () => {
    await fc.assert(
      fc.asyncProperty(damagedFileArbitrary, async (bytes) => {
        const { days } = await previewContent(bytes).catch((error: unknown) => {
          if (error instanceof CsvFileError) return { days: [] };
          throw error;
        });

        return days.every(({ ascents, ...details }) => {
          const peakIds = ascents.map(({ peakId }) => peakId);
          return dayOutDetailsSchema.safeParse({ ...details, peakIds, photoPath: null }).success;
        });
      }),
      { numRuns: 500 },
    );
  });
});
