import Constants from 'expo-constants';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { CairnMark } from '@/components/ui/CairnMark';
import { Card, RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/runtime';

import {
  CATALOG_CREDITS,
  CATALOG_NOTICE,
  type Credit,
  INTERFACE_CREDITS,
  MAP_CREDITS,
} from './credits';
import { ExternalLinkRow } from './ExternalLinkRow';

function CreditCard({ credits }: { credits: readonly Credit[] }) {
  return (
    <RowCard>
      {credits.map(({ source, licence, url }) => (
        <ExternalLinkRow key={source} label={source} description={licence} url={url} />
      ))}
    </RowCard>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { termsUrl } = useServices().systemLinks;
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<NavigationBar title={t('about.title')} />}>
      <ScreenScroll>
        <Card contourPatternIndex={2} className="items-center gap-1 px-5 py-6">
          <CairnMark size={64} />
          <AppText variant="display" align="center">
            {t('common.appName')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('onboarding.tagline')}
          </AppText>
          {version !== undefined && (
            <AppText variant="data" color="textMuted" align="center" className="pt-2" selectable>
              {t('about.version', { version })}
            </AppText>
          )}
        </Card>
        <RowCard>
          <MenuRow
            label={t('privacy.title')}
            onPress={() => router.navigate('/settings/privacy')}
          />
          {termsUrl !== null && <ExternalLinkRow label={t('about.terms')} url={termsUrl} />}
        </RowCard>
        <Banner icon={Languages} tone="neutral" message={t('about.translation')} />
        <Section title={t('about.peakData')}>
          <CreditCard credits={CATALOG_CREDITS} />
          <AppText variant="small" color="textMuted" className="px-1">
            {CATALOG_NOTICE}
          </AppText>
        </Section>
        <Section title={t('about.mapData')}>
          <CreditCard credits={MAP_CREDITS} />
        </Section>
        <Section title={t('about.fontsAndLanguages')}>
          <CreditCard credits={INTERFACE_CREDITS} />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
