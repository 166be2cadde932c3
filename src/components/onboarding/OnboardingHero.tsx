import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skyline } from '@/components/shared/Skyline';
import { AppText } from '@/components/ui/AppText';
import { CairnMark } from '@/components/ui/CairnMark';
import { Contours } from '@/components/ui/Contours';
import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import { createSkyline } from '@/domain/lists/skyline';
import { usePalette } from '@/theme/colors';

const TOP_PADDING = 56;

export function OnboardingHero() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const mountains = useMemo(
    () => createSkyline(CATALOG_PEAKS.filter((peak) => peak.id.startsWith('alps-'))),
    [],
  );
  return (
    <View className="-mx-4 bg-surface" style={{ paddingTop: insets.top + TOP_PADDING }}>
      <Contours />
      <View className="items-center px-4 pb-6">
        <CairnMark size={76} />
        <AppText role="heading" variant="display" align="center" className="pt-2">
          {t('common.appName')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('onboarding.tagline')}
        </AppText>
      </View>
      <View aria-hidden className="h-28">
        <Skyline
          mountains={mountains}
          bodyColor={palette.chartFilled}
          shadeColor={palette.chartFilledShade}
        />
      </View>
    </View>
  );
}
