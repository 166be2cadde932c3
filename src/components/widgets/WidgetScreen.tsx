import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { openPaywall, useAccess } from '@/hooks/access';
import { useActiveLists } from '@/hooks/lists';

import { WidgetChoices } from './WidgetChoices';
import { WidgetGallery } from './WidgetGallery';

function UnlockedContent() {
  const { t } = useTranslation();
  const hasActiveLists = useActiveLists().length > 0;
  return (
    <ScreenScroll>
      <WidgetGallery />
      <Section title={t('widgets.choice')}>
        <WidgetChoices />
        {!hasActiveLists && (
          <Button
            label={t('lists.add')}
            icon={Plus}
            variant="dashed"
            onPress={() => router.navigate('/add-list')}
          />
        )}
      </Section>
      <Banner
        icon={LayoutGrid}
        tone="neutral"
        title={t('widgets.howToAdd')}
        message={Platform.OS === 'android' ? t('widgets.androidSteps') : t('widgets.iosSteps')}
      />
    </ScreenScroll>
  );
}

function LockedContent() {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <Banner icon={Lock} title={t('widgets.proNeeded')} message={t('widgets.lockedMessage')} />
      <WidgetGallery />
    </ScreenScroll>
  );
}

export function WidgetScreen() {
  const { t } = useTranslation();
  const isAllowed = useAccess().isAllowed({ type: 'useFeature', feature: 'widgets' });
  return (
    <Screen
      header={<NavigationBar title={t('widgets.title')} />}
      footer={
        !isAllowed && <Button label={t('common.seePro')} onPress={() => openPaywall('widgets')} />
      }
    >
      {isAllowed ? <UnlockedContent /> : <LockedContent />}
    </Screen>
  );
}
