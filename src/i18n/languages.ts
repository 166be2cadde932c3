import type { TextDirection } from '@/services/layoutDirection';

import languagesJson from './languages.json';

export type LanguageTag = keyof typeof languagesJson;

export const LANGUAGES = languagesJson as Record<
  LanguageTag,
  { nativeName: string; direction: TextDirection }
>;
export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];

/** Android reports some languages by their withdrawn or macrolanguage codes. */
const LANGUAGE_ALIASES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb' };
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

export function isLanguageTag(text: string): text is LanguageTag {
  return Object.hasOwn(LANGUAGES, text);
}

function matchLanguageTag(deviceTag: string): string {
  const [language = '', ...subtags] = deviceTag.toLowerCase().split(/[-_]/);
  if (language === 'pt' && subtags.includes('br')) return 'pt-BR';
  if (language === 'zh') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[language] ?? language;
}

/** Returns the first of `deviceTags` that the interface supports, else English. */
export function matchDeviceLanguage(deviceTags: readonly string[]): LanguageTag {
  return deviceTags.map(matchLanguageTag).find(isLanguageTag) ?? 'en';
}

/** Intl reads a bare `pt` as Brazilian, while the interface's `pt` is European. */
export function getIntlLocale(languageTag: LanguageTag): string {
  return languageTag === 'pt' ? 'pt-PT' : languageTag;
}
