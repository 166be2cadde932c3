import { createInstance, type i18n } from 'i18next';

import { getIntlLocale, LANGUAGES, type LanguageTag } from './languages';
import { loadMessages } from './messages';
import { loadPluralRules } from './pluralRules';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const UNSIGNED_NUMBER_PATTERN = /^[\p{Nd}.,\u066b\u066c]+$/u;

/** Keeps a left-to-right name from reordering the right-to-left text around it. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** An isolate would detach an unsigned number from an adjacent sign: 45% would read %45 in Hebrew. */
function isolateUnlessNumber(value: string): string {
  return UNSIGNED_NUMBER_PATTERN.test(value) ? value : isolateText(value);
}

/** Returns an i18next instance that holds the messages of `languageTag` and of no other locale. */
export function createTranslator(languageTag: LanguageTag): i18n {
  const pluralLocale = loadPluralRules(languageTag);
  const translator = createInstance();
  void translator.init({
    lng: pluralLocale,
    fallbackLng: false,
    load: 'currentOnly',
    initAsync: false,
    resources: { [pluralLocale]: { translation: loadMessages(languageTag) } },
    // React Native renders plain text, so the escape hook is free to isolate each inserted value.
    interpolation: {
      escapeValue: LANGUAGES[languageTag].direction === 'rtl',
      escape: isolateUnlessNumber,
    },
  });

  const numberFormat = new Intl.NumberFormat(getIntlLocale(languageTag));
  translator.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return translator;
}
