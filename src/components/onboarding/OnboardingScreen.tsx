import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguagePicker } from '@/components/shared/LanguagePicker';
import { useGuardedWrite } from '@/components/shared/useGuardedWrite';
import { useWriteErrorHandler } from '@/components/shared/useWriteErrorHandler';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { MAX_HOLDER_NAME_LENGTH } from '@/domain/records/logRecord';
import { useSaveHolderName } from '@/hooks/profile';
import { useFormatter, useSettingsStore } from '@/hooks/runtime';
import { LANGUAGES } from '@/i18n/languages';

import { OnboardingHero } from './OnboardingHero';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { languageTag } = useFormatter();
  const { updateSettings } = useSettingsStore();
  const saveHolderName = useSaveHolderName();
  const handleWriteError = useWriteErrorHandler();
  const { runWrite } = useGuardedWrite();
  const [holderName, setHolderName] = useState('');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  async function completeOnboarding({ opensCatalog }: { opensCatalog: boolean }) {
    // An empty name writes no record, so that it cannot overwrite a name that sync restores.
    if (holderName.trim() !== '')
      await saveHolderName.mutateAsync(holderName).catch(handleWriteError);
    await updateSettings({ hasCompletedOnboarding: true });
    router.replace('/');
    if (opensCatalog) router.navigate('/add-list');
  }

  return (
    <Screen
      isFullBleed
      footer={
        <View>
          <Button
            label={t('onboarding.chooseLists')}
            onPress={() => void runWrite(() => completeOnboarding({ opensCatalog: true }))}
          />
          <Button
            label={t('onboarding.skip')}
            variant="plain"
            onPress={() => void runWrite(() => completeOnboarding({ opensCatalog: false }))}
          />
        </View>
      }
    >
      <ScreenScroll>
        <OnboardingHero />
        <Section title={t('language.title')}>
          <RowCard>
            <MenuRow
              icon={Languages}
              label={LANGUAGES[languageTag].nativeName}
              onPress={() => setIsChoosingLanguage(true)}
            />
          </RowCard>
        </Section>
        <Section title={t('holderName.label')}>
          <TextField
            label={t('holderName.label')}
            placeholder={t('common.optional')}
            icon={PenLine}
            value={holderName}
            onChangeText={setHolderName}
            maxLength={MAX_HOLDER_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="done"
          />
        </Section>
        <View className="flex-row items-center gap-2 px-1">
          <Icon icon={ShieldCheck} color="textMuted" size={18} />
          <AppText variant="small" color="textMuted" className="flex-1">
            {t('onboarding.promise')}
          </AppText>
        </View>
      </ScreenScroll>
      {isChoosingLanguage && <LanguagePicker onClose={() => setIsChoosingLanguage(false)} />}
    </Screen>
  );
}
