import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DisplayHeading } from '@/components/ui/DisplayHeading';
import type { Peak } from '@/domain/catalog/types';
import { useAscentIndex } from '@/hooks/ascents';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';

export function PeakHero({ peak }: { peak: Peak }) {
  const { t } = useTranslation();
  const { getName, getRangeName, formatHeight, formatCoordinates } = useFormatter();
  const ascentCount = useAscentIndex().daysByPeakId.get(peak.id)?.length ?? 0;
  const isLargeText = useIsLargeText();
  const subtitle = peak.isCustom ? t('peak.custom') : getRangeName(peak);
  return (
    <Card contourPatternIndex={Math.round(peak.heightM)} className="gap-4 p-4">
      <View className="flex-row">
        {ascentCount > 0 ? (
          <Badge
            label={t('common.ascentCount', { count: ascentCount })}
            icon={Check}
            tone="primary"
          />
        ) : (
          <Badge label={t('peak.notClimbed')} />
        )}
      </View>
      <View>
        <DisplayHeading>{getName(peak)}</DisplayHeading>
        {subtitle !== null && <AppText color="textMuted">{subtitle}</AppText>}
      </View>
      <View
        className={`gap-x-4 gap-y-2 ${isLargeText ? '' : 'flex-row flex-wrap items-end justify-between'}`}
      >
        <View accessible>
          <AppText variant="label" color="textMuted">
            {t('peak.height')}
          </AppText>
          <AppText variant="number">{formatHeight(peak.heightM)}</AppText>
        </View>
        <View accessible>
          {formatCoordinates(peak).map((coordinate) => (
            <AppText
              key={coordinate}
              variant="data"
              color="textMuted"
              align={isLargeText ? 'start' : 'end'}
              selectable
            >
              {coordinate}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}
