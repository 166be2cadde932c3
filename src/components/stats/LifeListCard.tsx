import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/runtime';

interface LifeListCardProps {
  peakCount: number;
  heightClimbedM: number;
}

export function LifeListCard({ peakCount, heightClimbedM }: LifeListCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatHeight } = useFormatter();
  return (
    <Card contourPatternIndex={0} className="p-4">
      <AppText role="heading" variant="label" color="textMuted">
        {t('stats.lifeList')}
      </AppText>
      <View
        accessible
        role="group"
        aria-label={t('common.peakCount', { count: peakCount })}
        className="flex-row flex-wrap items-baseline gap-x-2"
      >
        <AppText variant="hero" color="primary">
          {formatNumber(peakCount)}
        </AppText>
        <AppText variant="title">{t('stats.peakUnit', { count: peakCount })}</AppText>
      </View>
      <View accessible className="gap-0.5">
        <AppText variant="heading">
          {t('stats.heightClimbed', { height: formatHeight(heightClimbedM) })}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t('stats.heightNote')}
        </AppText>
      </View>
    </Card>
  );
}
