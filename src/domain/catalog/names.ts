import type { NamedEntity } from './types';

export function getBaseLanguage(languageTag: string): string {
  const separatorIndex = languageTag.indexOf('-');
  return separatorIndex === -1 ? languageTag : languageTag.slice(0, separatorIndex);
}

/** Returns the name for `languageTag`, else for its base language, else `defaultName`. */
export function getLocalizedName(entity: NamedEntity, languageTag: string): string {
  return (
    entity.names[languageTag] ?? entity.names[getBaseLanguage(languageTag)] ?? entity.defaultName
  );
}

/** Lists the name in every language other than `languageTag`, identical spellings included. */
export function listWorldwideNames(entity: NamedEntity, languageTag: string) {
  return Object.entries(entity.names).flatMap(([nameLanguageTag, name]) =>
    name === undefined || nameLanguageTag === languageTag
      ? []
      : [{ languageTag: nameLanguageTag, name }],
  );
}
