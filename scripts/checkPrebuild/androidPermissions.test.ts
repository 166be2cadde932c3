import { listMergedPermissions } from './androidPermissions';

const CAMERA = '<manifest><uses-permission android:name="CAMERA"/></manifest>';
const AUDIO = '<manifest><uses-permission android:name="RECORD_AUDIO"/></manifest>';

test('adds the permissions of libraries, each once', () => {
  expect(listMergedPermissions(CAMERA, [AUDIO, CAMERA])).toEqual(['CAMERA', 'RECORD_AUDIO']);
});

test('drops a permission that the app blocks', () => {
  const appManifest =
    '<manifest><uses-permission android:name="RECORD_AUDIO" tools:node="remove"/></manifest>';
  expect(listMergedPermissions(appManifest, [AUDIO])).toEqual([]);
});

test('accepts an empty library manifest', () => {
  expect(listMergedPermissions(CAMERA, ['<manifest/>'])).toEqual(['CAMERA']);
});
