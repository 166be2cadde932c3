/* eslint-disable @typescript-eslint/no-require-imports -- require defers evaluation until the locale is active */
// Hermes has no Intl.PluralRules, and without it i18next applies one/other to every language.
import '@formatjs/intl-pluralrules/polyfill-force.js';

import type { LanguageTag } from './languages';

/** CLDR files Brazilian rules under `pt`, and has one set of rules for both Chinese scripts. */
const PLURAL_LOCALES: Partial<Record<LanguageTag, string>> = {
  pt: 'pt-PT',
  'pt-BR': 'pt',
  'zh-Hans': 'zh',
  'zh-Hant': 'zh',
};

const PLURAL_DATA_LOADERS: Record<LanguageTag, () => unknown> = {
  af: () => require('@formatjs/intl-pluralrules/locale-data/af.js'),
  ar: () => require('@formatjs/intl-pluralrules/locale-data/ar.js'),
  bg: () => require('@formatjs/intl-pluralrules/locale-data/bg.js'),
  bn: () => require('@formatjs/intl-pluralrules/locale-data/bn.js'),
  bs: () => require('@formatjs/intl-pluralrules/locale-data/bs.js'),
  ca: () => require('@formatjs/intl-pluralrules/locale-data/ca.js'),
  cs: () => require('@formatjs/intl-pluralrules/locale-data/cs.js'),
  cy: () => require('@formatjs/intl-pluralrules/locale-data/cy.js'),
  da: () => require('@formatjs/intl-pluralrules/locale-data/da.js'),
  de: () => require('@formatjs/intl-pluralrules/locale-data/de.js'),
  el: () => require('@formatjs/intl-pluralrules/locale-data/el.js'),
  en: () => require('@formatjs/intl-pluralrules/locale-data/en.js'),
  es: () => require('@formatjs/intl-pluralrules/locale-data/es.js'),
  et: () => require('@formatjs/intl-pluralrules/locale-data/et.js'),
  eu: () => require('@formatjs/intl-pluralrules/locale-data/eu.js'),
  fa: () => require('@formatjs/intl-pluralrules/locale-data/fa.js'),
  fi: () => require('@formatjs/intl-pluralrules/locale-data/fi.js'),
  fr: () => require('@formatjs/intl-pluralrules/locale-data/fr.js'),
  he: () => require('@formatjs/intl-pluralrules/locale-data/he.js'),
  hi: () => require('@formatjs/intl-pluralrules/locale-data/hi.js'),
  hr: () => require('@formatjs/intl-pluralrules/locale-data/hr.js'),
  hu: () => require('@formatjs/intl-pluralrules/locale-data/hu.js'),
  hy: () => require('@formatjs/intl-pluralrules/locale-data/hy.js'),
  id: () => require('@formatjs/intl-pluralrules/locale-data/id.js'),
  is: () => require('@formatjs/intl-pluralrules/locale-data/is.js'),
  it: () => require('@formatjs/intl-pluralrules/locale-data/it.js'),
  ja: () => require('@formatjs/intl-pluralrules/locale-data/ja.js'),
  ka: () => require('@formatjs/intl-pluralrules/locale-data/ka.js'),
  ko: () => require('@formatjs/intl-pluralrules/locale-data/ko.js'),
  lt: () => require('@formatjs/intl-pluralrules/locale-data/lt.js'),
  lv: () => require('@formatjs/intl-pluralrules/locale-data/lv.js'),
  ms: () => require('@formatjs/intl-pluralrules/locale-data/ms.js'),
  nb: () => require('@formatjs/intl-pluralrules/locale-data/nb.js'),
  nl: () => require('@formatjs/intl-pluralrules/locale-data/nl.js'),
  nn: () => require('@formatjs/intl-pluralrules/locale-data/nn.js'),
  pl: () => require('@formatjs/intl-pluralrules/locale-data/pl.js'),
  pt: () => require('@formatjs/intl-pluralrules/locale-data/pt-PT.js'),
  'pt-BR': () => require('@formatjs/intl-pluralrules/locale-data/pt.js'),
  ro: () => require('@formatjs/intl-pluralrules/locale-data/ro.js'),
  ru: () => require('@formatjs/intl-pluralrules/locale-data/ru.js'),
  sk: () => require('@formatjs/intl-pluralrules/locale-data/sk.js'),
  sl: () => require('@formatjs/intl-pluralrules/locale-data/sl.js'),
  sq: () => require('@formatjs/intl-pluralrules/locale-data/sq.js'),
  sr: () => require('@formatjs/intl-pluralrules/locale-data/sr.js'),
  sv: () => require('@formatjs/intl-pluralrules/locale-data/sv.js'),
  ta: () => require('@formatjs/intl-pluralrules/locale-data/ta.js'),
  th: () => require('@formatjs/intl-pluralrules/locale-data/th.js'),
  tr: () => require('@formatjs/intl-pluralrules/locale-data/tr.js'),
  uk: () => require('@formatjs/intl-pluralrules/locale-data/uk.js'),
  vi: () => require('@formatjs/intl-pluralrules/locale-data/vi.js'),
  'zh-Hans': () => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
  'zh-Hant': () => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
};

/** Registers the rules for `languageTag` and returns the locale to pass to Intl.PluralRules. */
export function loadPluralRules(languageTag: LanguageTag): string {
  PLURAL_DATA_LOADERS[languageTag]();
  return PLURAL_LOCALES[languageTag] ?? languageTag;
}
