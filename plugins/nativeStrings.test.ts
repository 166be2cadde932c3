import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildLocalesConfig, readNativeTranslations } from './nativeStrings';

const ENGLISH = {
  permissions: { camera: 'Camera', photoLibrary: 'Library', savePhotos: 'Save' },
  widgets: { name: 'Progress', description: 'Your progress' },
};
const GERMAN = { permissions: { camera: 'Kamera für "Gipfel"' }, widgets: { name: 'Fortschritt' } };

let localeDirectory: string;

function buildLocales() {
  return buildLocalesConfig(readNativeTranslations(localeDirectory, ['de', 'en', 'fr']));
}

beforeAll(() => {
  localeDirectory = mkdtempSync(join(tmpdir(), 'cairnbook-locales-'));
  writeFileSync(join(localeDirectory, 'en.json'), JSON.stringify(ENGLISH));
  writeFileSync(join(localeDirectory, 'de.json'), JSON.stringify(GERMAN));
});

afterAll(() => rmSync(localeDirectory, { recursive: true }));

test('omits a language that has no locale file', () => {
  expect(buildLocales()).not.toHaveProperty('fr');
});

test('translates the Android widget name', () => {
  expect(buildLocales()).toHaveProperty('de.android.progress_widget_name', 'Fortschritt');
});

test('takes a missing key from English', () => {
  expect(buildLocales()).toHaveProperty('de.ios.NSPhotoLibraryAddUsageDescription', 'Save');
});

test('escapes double quotes', () => {
  expect(buildLocales()).toHaveProperty(
    'de.ios.NSCameraUsageDescription',
    'Kamera für \\"Gipfel\\"',
  );
});
