import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

import { CsvExportRow } from './CsvExportRow';
import { HeightUnitRow, HolderNameRow, LanguageRow } from './PreferenceRows';

export function AppSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('settings.title')} />}>
      <ScreenScroll>
        <Section title={t('settings.preferences')}>
          <RowCard>
            <LanguageRow />
            <HeightUnitRow />
            <HolderNameRow />
          </RowCard>
        </Section>
        <Section title={t('settings.yourLog')}>
          <RowCard>
            <CsvExportRow />
          </RowCard>
        </Section>
        <Section title={t('common.appName')}>
          <RowCard>
            <MenuRow
              icon={ShieldCheck}
              label={t('privacy.title')}
              onPress={() => router.navigate('/settings/privacy')}
            />
            <MenuRow
              icon={Info}
              label={t('about.title')}
              onPress={() => router.navigate('/settings/about')}
            />
          </RowCard>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
