import type { LanguageTag } from './languages';
import type englishMessages from './locales/en.json';

export type Messages = typeof englishMessages;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

// require defers evaluation, so that launch loads the active locale only.
const MESSAGE_LOADERS: Record<LanguageTag, () => Messages> = {
  af: () => require('./locales/af.json'),
  ar: () => require('./locales/ar.json'),
  bg: () => require('./locales/bg.json'),
  bn: () => require('./locales/bn.json'),
  bs: () => require('./locales/bs.json'),
  ca: () => require('./locales/ca.json'),
  cs: () => require('./locales/cs.json'),
  cy: () => require('./locales/cy.json'),
  da: () => require('./locales/da.json'),
  de: () => require('./locales/de.json'),
  el: () => require('./locales/el.json'),
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  et: () => require('./locales/et.json'),
  eu: () => require('./locales/eu.json'),
  fa: () => require('./locales/fa.json'),
  fi: () => require('./locales/fi.json'),
  fr: () => require('./locales/fr.json'),
  he: () => require('./locales/he.json'),
  hi: () => require('./locales/hi.json'),
  hr: () => require('./locales/hr.json'),
  hu: () => require('./locales/hu.json'),
  hy: () => require('./locales/hy.json'),
  id: () => require('./locales/id.json'),
  is: () => require('./locales/is.json'),
  it: () => require('./locales/it.json'),
  ja: () => require('./locales/ja.json'),
  ka: () => require('./locales/ka.json'),
  ko: () => require('./locales/ko.json'),
  lt: () => require('./locales/lt.json'),
  lv: () => require('./locales/lv.json'),
  ms: () => require('./locales/ms.json'),
  nb: () => require('./locales/nb.json'),
  nl: () => require('./locales/nl.json'),
  nn: () => require('./locales/nn.json'),
  pl: () => require('./locales/pl.json'),
  pt: () => require('./locales/pt.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  ro: () => require('./locales/ro.json'),
  ru: () => require('./locales/ru.json'),
  sk: () => require('./locales/sk.json'),
  sl: () => require('./locales/sl.json'),
  sq: () => require('./locales/sq.json'),
  sr: () => require('./locales/sr.json'),
  sv: () => require('./locales/sv.json'),
  ta: () => require('./locales/ta.json'),
  th: () => require('./locales/th.json'),
  tr: () => require('./locales/tr.json'),
  uk: () => require('./locales/uk.json'),
  vi: () => require('./locales/vi.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};

export function loadMessages(languageTag: LanguageTag): Messages {
  return MESSAGE_LOADERS[languageTag]();
}
