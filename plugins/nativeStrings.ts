import type { ExpoConfig } from 'expo/config';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const nativeStringsSchema = z.object({
  permissions: z.object({ camera: z.string(), photoLibrary: z.string(), savePhotos: z.string() }),
  widgets: z.object({ name: z.string(), description: z.string() }),
});

/** The part of a locale file that the operating system shows, outside the app's own screens. */
export type NativeStrings = z.infer<typeof nativeStringsSchema>;

export interface NativeTranslations {
  english: NativeStrings;
  byLanguageTag: Record<string, NativeStrings>;
}

export const ANDROID_STRING_NAMES = {
  widgetName: 'progress_widget_name',
  widgetDescription: 'progress_widget_description',
};

/** Reads the locale file of each tag that has one. A key that a file lacks is taken from English. */
export function readNativeTranslations(
  localeDirectory: string,
  languageTags: readonly string[],
): NativeTranslations {
  const getLocalePath = (tag: string) => join(localeDirectory, `${tag}.json`);
  const readLocale = (tag: string): Partial<NativeStrings> =>
    JSON.parse(readFileSync(getLocalePath(tag), 'utf8'));

  const english = nativeStringsSchema.parse(readLocale('en'));
  const byLanguageTag: Record<string, NativeStrings> = {};
  for (const tag of languageTags.filter((candidate) => existsSync(getLocalePath(candidate)))) {
    const { permissions, widgets } = readLocale(tag);
    byLanguageTag[tag] = nativeStringsSchema.parse({
      permissions: { ...english.permissions, ...permissions },
      widgets: { ...english.widgets, ...widgets },
    });
  }
  return { english, byLanguageTag };
}

/** Escapes `text` for a double-quoted value in an iOS `.strings` or Android `strings.xml` file. */
export function escapeQuotedString(text: string): string {
  return text.replace(/["\\]/g, '\\$&').replaceAll('\n', '\\n');
}

/** Builds the app config's `locales`, whose values Expo writes between quotes without escaping. */
export function buildLocalesConfig({ byLanguageTag }: NativeTranslations): ExpoConfig['locales'] {
  return Object.fromEntries(
    Object.entries(byLanguageTag).map(([tag, { permissions, widgets }]) => [
      tag,
      {
        ios: {
          NSCameraUsageDescription: escapeQuotedString(permissions.camera),
          NSPhotoLibraryUsageDescription: escapeQuotedString(permissions.photoLibrary),
          NSPhotoLibraryAddUsageDescription: escapeQuotedString(permissions.savePhotos),
        },
        android: {
          [ANDROID_STRING_NAMES.widgetName]: escapeQuotedString(widgets.name),
          [ANDROID_STRING_NAMES.widgetDescription]: escapeQuotedString(widgets.description),
        },
      },
    ]),
  );
}
