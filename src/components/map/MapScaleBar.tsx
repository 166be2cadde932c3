import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Camera } from '@/domain/map/camera';
import { calculateScaleBar } from '@/domain/map/scaleBar';
import { useFormatter } from '@/hooks/runtime';

export function MapScaleBar({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  const { heightUnit, formatNumber } = useFormatter();
  const { distance, unit, width } = calculateScaleBar(camera, heightUnit);
  const distanceText = t(`map.distance.${unit}`, { value: formatNumber(distance) });
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance: distanceText })}
      className="pointer-events-none shrink items-start gap-0.5"
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.3} className="rounded bg-surface px-1">
        {distanceText}
      </AppText>
      <View className="h-1.5 flex-row border border-text bg-surface" style={{ width }}>
        <View className="w-1/2 bg-text" />
      </View>
    </View>
  );
}
