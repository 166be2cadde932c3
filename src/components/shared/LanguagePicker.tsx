import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSlice } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyView } from '@/components/ui/EmptyView';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { createSearchKey } from '@/domain/search/searchKey';
import { useFormatter, useServices, useSettingsStore } from '@/hooks/runtime';
import { useSetting } from '@/hooks/settings';
import { getLanguageName } from '@/i18n/languageNames';
import { LANGUAGE_TAGS, LANGUAGES, type LanguageTag, matchDeviceLanguage } from '@/i18n/languages';

interface LanguageOption {
  /** Null follows the device. */
  language: LanguageTag | null;
  label: string;
  description: string;
}

function useLanguageOptions(query: string): LanguageOption[] {
  const { t } = useTranslation();
  const { languageTag, compareNames } = useFormatter();
  const deviceTag = matchDeviceLanguage(useServices().getDeviceLocale().languageTags);
  const queryKey = createSearchKey(query);

  const options = LANGUAGE_TAGS.map((language) => ({
    language,
    label: LANGUAGES[language].nativeName,
    description: getLanguageName(language, languageTag),
  }))
    .filter(({ language, label, description }) =>
      [label, description, getLanguageName(language, 'en')].some((name) =>
        createSearchKey(name).includes(queryKey),
      ),
    )
    .sort((a, b) => compareNames(a.label, b.label));
  const deviceOption = {
    language: null,
    label: t('language.followDevice'),
    description: LANGUAGES[deviceTag].nativeName,
  };
  return queryKey === '' ? [deviceOption, ...options] : options;
}

/** Sets the interface language, open while mounted. */
export function LanguagePicker({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { updateSettings } = useSettingsStore();
  const selectedLanguage = useSetting('language');
  const [query, setQuery] = useState('');
  const options = useLanguageOptions(query);

  return (
    <FullScreenOverlay title={t('language.title')} onClose={onClose}>
      <View className="px-4 pb-3">
        <SearchField label={t('language.search')} onChangeQuery={setQuery} />
      </View>
      <ScreenList
        data={options}
        keyExtractor={(option) => option.language ?? 'device'}
        ListEmptyComponent={<EmptyView icon={SearchX} title={t('language.noMatch')} />}
        renderItem={({ item: { language, label, description }, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === options.length - 1}>
            <ChoiceRow
              label={label}
              description={description === label ? undefined : description}
              isSelected={language === selectedLanguage}
              onPress={() => void updateSettings({ language }).then(onClose)}
            />
          </CardSlice>
        )}
      />
    </FullScreenOverlay>
  );
}
