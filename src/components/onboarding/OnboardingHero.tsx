import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skyline } from '@/components/shared/Skyline';
import { AppText } from '@/components/ui/AppText';
import { CairnMark } from '@/components/ui/CairnMark';
import { Contours } from '@/components/ui/Contours';
import { useIsCompactLayout } from '@/components/ui/useIsCompactLayout';
import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import { createSkyline } from '@/domain/lists/skyline';

const REGULAR_SIZES = { topPadding: 56, logo: 76, skyline: 112 };
/** Leaves room for both fields above the buttons. */
const COMPACT_SIZES = { topPadding: 12, logo: 44, skyline: 48 };

export function OnboardingHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sizes = useIsCompactLayout() ? COMPACT_SIZES : REGULAR_SIZES;
  const mountains = useMemo(
    () => createSkyline(CATALOG_PEAKS.filter((peak) => peak.id.startsWith('alps-'))),
    [],
  );
  return (
    <View className="-mx-4 bg-surface" style={{ paddingTop: insets.top + sizes.topPadding }}>
      <Contours />
      <View className="items-center px-4 pb-3">
        <CairnMark size={sizes.logo} />
        <AppText role="heading" variant="display" align="center" className="pt-2">
          {t('common.appName')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('onboarding.tagline')}
        </AppText>
      </View>
      <View aria-hidden style={{ height: sizes.skyline }}>
        <Skyline mountains={mountains} isFilled />
      </View>
    </View>
  );
}
