import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import languages from '../../src/i18n/languages.json';
import { listMergedPermissions } from './androidPermissions';
import type { GeneratedProject, ProjectChecks } from './generatedProject';

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];
const WIDGET_NAMES = ['SmallProgressWidget', 'MediumProgressWidget'];

function readAppFile({ directory }: GeneratedProject, path: string): string {
  return readFileSync(join(directory, 'android/app/src/main', path), 'utf8');
}

function readLibraryManifests({ linkedPackages }: GeneratedProject): string[] {
  return [...linkedPackages.android.values()]
    .map((sourceDirectory) => join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

export const ANDROID_CHECKS: ProjectChecks = {
  'Android requests only allowed permissions, counting those of libraries'(project) {
    const libraryManifests = readLibraryManifests(project);
    assert.notEqual(libraryManifests.length, 0, 'autolinking listed no library manifest');
    const permissions = listMergedPermissions(
      readAppFile(project, 'AndroidManifest.xml'),
      libraryManifests,
    );
    assert.deepEqual(
      permissions.filter((name) => !ALLOWED_PERMISSIONS.includes(name)),
      [],
    );
  },

  'Android limits the storage permission to version 12 and older'(project) {
    const manifest = readAppFile(project, 'AndroidManifest.xml');
    assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  },

  'Android has both widget sizes'(project) {
    const manifest = readAppFile(project, 'AndroidManifest.xml');
    for (const name of WIDGET_NAMES) {
      assert.ok(
        manifest.includes(`<receiver android:name=".widget.${name}"`),
        `${name} has no receiver`,
      );
      assert.match(
        readAppFile(project, `java/app/cairnbook/widget/${name}.java`),
        /RNWidgetProvider/,
      );
      assert.match(
        readAppFile(project, `res/xml/widgetprovider_${name.toLowerCase()}.xml`),
        /home_screen/,
      );
    }
  },

  // Both packages bundle WorkManager classes, and Gradle rejects the duplicates.
  'Android links react-native-android-widget and not expo-widgets'({ linkedPackages }) {
    assert.ok(linkedPackages.android.has('react-native-android-widget'));
    assert.ok(!linkedPackages.android.has('expo-widgets'));
  },

  'Android opens GPX files'(project) {
    assert.match(readAppFile(project, 'AndroidManifest.xml'), /mimeType="application\/gpx\+xml"/);
  },

  'Android supports right-to-left layout'(project) {
    assert.match(readAppFile(project, 'AndroidManifest.xml'), /android:supportsRtl="true"/);
  },

  'Android offers every language in its per-app setting'(project) {
    const localeConfig = readAppFile(project, 'res/xml/locales_config.xml');
    assert.deepEqual(localeConfig.match(/(?<=android:name=")[^"]+/g), Object.keys(languages));
  },
};
