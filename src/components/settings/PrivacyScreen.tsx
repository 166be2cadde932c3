import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/runtime';

import { ExternalLinkRow } from './ExternalLinkRow';

/** Every service that the app connects to. docs/privacy.md lists the same four. */
const CONNECTIONS = [
  { id: 'cloud', icon: Cloud },
  { id: 'store', icon: CreditCard },
  { id: 'map', icon: MapIcon },
  { id: 'placeSearch', icon: Search },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { privacyUrl } = useServices().systemLinks;
  return (
    <Screen header={<NavigationBar title={t('privacy.title')} />}>
      <ScreenScroll>
        <Card contourPatternIndex={1} className="gap-2 p-4">
          <Icon icon={ShieldCheck} color="primary" size={32} strokeWidth={1.6} />
          <AppText role="heading" variant="title">
            {t('privacy.summary.title')}
          </AppText>
          <AppText>{t('privacy.summary.message')}</AppText>
        </Card>
        <Section title={t('privacy.connections')}>
          <RowCard>
            {CONNECTIONS.map(({ id, icon }) => (
              <View key={id} className="gap-1.5 p-3.5">
                <View className="flex-row items-center gap-2.5">
                  <Icon icon={icon} color="primary" />
                  <AppText role="heading" variant="heading" className="flex-1">
                    {t(`privacy.${id}.title`)}
                  </AppText>
                </View>
                <AppText variant="small" color="textMuted">
                  {t(`privacy.${id}.message`)}
                </AppText>
              </View>
            ))}
          </RowCard>
        </Section>
        {privacyUrl !== null && (
          <RowCard>
            <ExternalLinkRow label={t('privacy.policy')} url={privacyUrl} />
          </RowCard>
        )}
      </ScreenScroll>
    </Screen>
  );
}
