import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, type Directory } from 'expo-file-system';

import { createFilePicker } from './filePicker';
import { clearFileSystem } from './testing/clearFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const filePicker = createFilePicker();
const FILE_TEXT = '<gpx/>';

function writeFile(directory: Directory, path: string): File {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(FILE_TEXT);
  return file;
}

async function pickFile({ uri }: File) {
  const assets = [{ uri, name: 'Ben Nevis.gpx', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const [pickedFile] = await filePicker.pickFiles({ allowsMultiple: false });
  return pickedFile;
}

beforeEach(clearFileSystem);

test('returns no files when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test('reports the original name and the size of a picked file', async () => {
  const pickedFile = await pickFile(writeFile(Paths.cache, 'copy.gpx'));
  expect(pickedFile).toMatchObject({ name: 'Ben Nevis.gpx', sizeBytes: FILE_TEXT.length });
});

test('reads the bytes of a picked file', async () => {
  const copy = writeFile(Paths.cache, 'copy.gpx');
  const pickedFile = await pickFile(copy);
  expect(await pickedFile?.readBytes()).toEqual(await copy.bytes());
});

test('deletes the copy of a picked file', async () => {
  const copy = writeFile(Paths.cache, 'copy.gpx');
  (await pickFile(copy))?.deleteCopy();
  expect(copy.exists).toBe(false);
});

test('deletes the copy that iOS put in the inbox', async () => {
  const copy = writeFile(Paths.document, 'Inbox/track.gpx');
  (await filePicker.openIncomingFile(copy.uri)).deleteCopy();
  expect(copy.exists).toBe(false);
});

test('keeps an incoming file whose path leaves the inbox', async () => {
  const database = writeFile(Paths.document, 'SQLite/log.db');
  const uri = `${Paths.document.uri}Inbox/../SQLite/log.db`;
  (await filePicker.openIncomingFile(uri)).deleteCopy();
  expect(database.exists).toBe(true);
});

test('rejects an incoming file that does not exist', async () => {
  await expect(filePicker.openIncomingFile('file:///missing.gpx')).rejects.toThrow(
    'does not exist',
  );
});

test('rejects an incoming URI with another scheme', async () => {
  await expect(filePicker.openIncomingFile('cairnbook://track.gpx')).rejects.toThrow(
    'does not match',
  );
});
