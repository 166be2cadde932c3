import languageNamesJson from '@assets/language-names.json';

import type { LanguageTag } from './languages';

const LANGUAGE_NAMES: Record<LanguageTag, Record<string, string>> = languageNamesJson;

/** Returns the CLDR name of the language `namedTag` in the language `interfaceTag`. */
export function getLanguageName(namedTag: string, interfaceTag: LanguageTag): string {
  return LANGUAGE_NAMES[interfaceTag][namedTag] ?? namedTag;
}
