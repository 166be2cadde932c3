import { CATALOG_PEAKS } from '@/domain/catalog/catalog';

import { getLanguageName } from './languageNames';
import { LANGUAGE_TAGS, matchDeviceLanguage } from './languages';

test.each([
  ['fr-CA', 'fr'],
  ['pt-PT', 'pt'],
  ['pt-AO', 'pt'],
  ['pt-BR', 'pt-BR'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['no', 'nb'],
  ['nn-NO', 'nn'],
  ['iw-IL', 'he'],
  ['in_ID', 'id'],
  ['sw-KE', 'en'],
  ['constructor', 'en'],
])('matches the device language %s to %s', (deviceTag, expectedTag) => {
  expect(matchDeviceLanguage([deviceTag])).toBe(expectedTag);
});

test('takes the first supported language in the order of preference', () => {
  expect(matchDeviceLanguage(['gd-GB', 'cy-GB', 'en-GB'])).toBe('cy');
});

test('names every language of the catalogue in every interface language', () => {
  const catalogTags = [...new Set(CATALOG_PEAKS.flatMap((peak) => Object.keys(peak.names)))];
  const unnamedPairs = LANGUAGE_TAGS.flatMap((interfaceTag) =>
    catalogTags
      .filter((tag) => getLanguageName(tag, interfaceTag).toLowerCase() === tag.toLowerCase())
      .map((tag) => `${tag} in ${interfaceTag}`),
  );
  expect(unnamedPairs).toEqual([]);
});
