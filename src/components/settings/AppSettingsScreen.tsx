import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { CsvImportRow, GpxImportRow } from '@/components/imports/ImportRows';
import { SubscriptionSection } from '@/components/paywall/SubscriptionSection';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { WidgetSettingsRow } from '@/components/widgets/WidgetSettingsRow';

import { CsvExportRow } from './CsvExportRow';
import { HeightUnitRow, HolderNameRow, LanguageRow } from './PreferenceRows';

export function AppSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('settings.title')} />}>
      <ScreenScroll>
        <SyncBanner />
        <Section title={t('settings.preferences')}>
          <RowCard>
            <LanguageRow />
            <HeightUnitRow />
            <HolderNameRow />
            <WidgetSettingsRow />
          </RowCard>
        </Section>
        <Section title={t('settings.yourLog')}>
          <RowCard>
            <SyncSettingsRow />
            <CsvExportRow />
            <CsvImportRow />
            <GpxImportRow />
          </RowCard>
        </Section>
        <SubscriptionSection />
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
