import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharer } from './fileSharer';
import { clearFileSystem } from './testing/clearFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportedFile = new File(Paths.cache, 'exports/log.csv');

function shareCsv(text: string): Promise<void> {
  return createFileSharer().shareTextFile({ fileName: 'log.csv', mimeType: 'text/csv', text });
}

beforeEach(clearFileSystem);

test('shares the file under its name and type', async () => {
  await shareCsv('date');
  expect(shareAsync).toHaveBeenLastCalledWith(
    exportedFile.uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('writes UTF-8 and keeps the byte order mark', async () => {
  await shareCsv('\uFEFFé');
  expect([...(await exportedFile.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('replaces an earlier export with the same name', async () => {
  await shareCsv('first export');
  await shareCsv('second');
  expect(await exportedFile.text()).toBe('second');
});
