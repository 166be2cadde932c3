import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getDefaultHeightUnit } from '@/domain/units';
import { useOnForeground } from '@/hooks/device';
import { FormatterContext, useServices } from '@/hooks/runtime';
import { useSetting } from '@/hooks/settings';
import { createFormatter } from '@/i18n/createFormatter';
import { createTranslator } from '@/i18n/createTranslator';
import { LANGUAGES, matchDeviceLanguage } from '@/i18n/languages';

/** Provides translations, formats and the layout direction for the chosen or the device's language. */
export function LocalizationProvider({ children }: PropsWithChildren) {
  const { getDeviceLocale, layoutDirection } = useServices();
  const [{ languageTags, regionCode }, setDeviceLocale] = useState(getDeviceLocale);
  // Android keeps the app running while the user changes the system language.
  useOnForeground(() => setDeviceLocale(getDeviceLocale()));

  const languageTag = useSetting('language') ?? matchDeviceLanguage(languageTags);
  const heightUnit = useSetting('units') ?? getDefaultHeightUnit(regionCode);
  const translator = useMemo(() => createTranslator(languageTag), [languageTag]);
  const formatter = useMemo(
    () => createFormatter({ t: translator.t, languageTag, regionCode, heightUnit }),
    [translator, languageTag, regionCode, heightUnit],
  );

  const { direction } = LANGUAGES[languageTag];
  useEffect(() => {
    void layoutDirection.applyDirection(direction);
  }, [layoutDirection, direction]);

  return (
    <I18nextProvider i18n={translator}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
