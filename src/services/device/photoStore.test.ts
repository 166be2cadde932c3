import { File, Paths } from 'expo-file-system';

import { encodePhoto } from './photoEncoder';
import { createPhotoStore } from './photoStore';
import { clearFileSystem } from './testing/clearFileSystem';

jest.mock('./photoEncoder', () => ({ encodePhoto: jest.fn() }));

const PHOTO_PATH = 'photos/summit.jpg';
const PHOTO_BYTES = Uint8Array.of(255, 216, 255);
const photoStore = createPhotoStore(() => 'new-id');

/** Makes the next write store one byte and then fail, as on a full disk. */
function interruptNextWrite(): void {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially(this: File) {
    this.write(PHOTO_BYTES.slice(0, 1));
    throw new Error('ENOSPC');
  });
}

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

test('stores the re-encoded image under a relative path', async () => {
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  encodedFile.write(PHOTO_BYTES);
  jest.mocked(encodePhoto).mockResolvedValue(encodedFile.uri);

  const photoPath = await photoStore.importPhoto('file:///camera/original.heic');

  expect(photoPath).toBe('photos/new-id.jpg');
  expect(await photoStore.readPhoto(photoPath)).toEqual(PHOTO_BYTES);
});

test('resolves a written photo inside the document directory', async () => {
  await photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES);
  expect(await photoStore.findPhotoUri(PHOTO_PATH)).toBe(new File(Paths.document, PHOTO_PATH).uri);
});

test('finds no URI for a photo that is not on this device', async () => {
  expect(await photoStore.findPhotoUri(PHOTO_PATH)).toBeNull();
});

test('leaves no file behind when a write is interrupted', async () => {
  interruptNextWrite();

  await expect(photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES)).rejects.toThrow('ENOSPC');

  expect(await photoStore.listPhotoPaths()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

test('keeps the existing file when a photo is written again', async () => {
  await photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES);
  await photoStore.writePhoto(PHOTO_PATH, Uint8Array.of(0));
  expect(await photoStore.readPhoto(PHOTO_PATH)).toEqual(PHOTO_BYTES);
});

test('lists photos and no other files', async () => {
  await photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES);
  new File(Paths.document, 'photos/.nomedia').write('');
  expect(await photoStore.listPhotoPaths()).toEqual([PHOTO_PATH]);
});

test('deletes a photo', async () => {
  await photoStore.writePhoto(PHOTO_PATH, PHOTO_BYTES);
  await photoStore.deletePhoto(PHOTO_PATH);
  expect(await photoStore.listPhotoPaths()).toEqual([]);
});

test('ignores the deletion of a missing photo', async () => {
  await expect(photoStore.deletePhoto(PHOTO_PATH)).resolves.toBeUndefined();
});

test('rejects a photoPath outside the photo directory', async () => {
  await expect(photoStore.deletePhoto('photos/../SQLite/log.jpg')).rejects.toThrow('photoPath');
});
