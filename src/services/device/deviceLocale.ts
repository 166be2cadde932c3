import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
  };
}
