// Writes assets/language-names.json from the CLDR data in Node, since Hermes has no Intl.DisplayNames.
// Usage: npx tsx scripts/buildLanguageNames.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import { getIntlLocale, LANGUAGE_TAGS, type LanguageTag } from '@/i18n/languages';

const catalogTags = CATALOG_PEAKS.flatMap((peak) => Object.keys(peak.names));
const namedTags = [...new Set([...LANGUAGE_TAGS, ...catalogTags])].sort();

function serializeLanguageNames(interfaceTag: LanguageTag): string {
  const displayNames = new Intl.DisplayNames(getIntlLocale(interfaceTag), {
    type: 'language',
    languageDisplay: 'standard',
  });
  const entries = namedTags.map((tag) => {
    const name = displayNames.of(tag) ?? tag;
    // Georgian has capital letters in Unicode but does not capitalize words.
    const initial = interfaceTag === 'ka' ? name[0] : name[0]?.toLocaleUpperCase(interfaceTag);
    return [tag, initial + name.slice(1)];
  });
  return `"${interfaceTag}":${JSON.stringify(Object.fromEntries(entries))}`;
}

writeFileSync(
  join(__dirname, '../assets/language-names.json'),
  `{\n${LANGUAGE_TAGS.map(serializeLanguageNames).join(',\n')}\n}\n`,
);
