import type { LanguageTag } from './languages';
import type englishMessages from './locales/en.json';

export type Messages = typeof englishMessages;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

const MESSAGE_LOADERS: Partial<Record<LanguageTag, () => Messages>> = {
  fr: () => require('./locales/fr.json'),
};

export function loadMessages(languageTag: LanguageTag): Messages {
  return MESSAGE_LOADERS[languageTag]?.() ?? require('./locales/en.json');
}
