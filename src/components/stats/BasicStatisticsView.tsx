import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { BasicStatistics, DatedAscent } from '@/domain/statistics';
import { useIsLargeText } from '@/hooks/device';
import { openDayOut } from '@/hooks/navigation';
import { usePeaksById } from '@/hooks/peaks';
import { useFormatter } from '@/hooks/runtime';

import { LifeListCard } from './LifeListCard';

interface FigureTileProps {
  label: string;
  value: string;
  ascentCount: number;
}

function FigureTile({ label, value, ascentCount }: FigureTileProps) {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const isLargeText = useIsLargeText();
  const detail = t('common.ascentCount', { count: ascentCount });
  return (
    <Card
      accessible
      role="group"
      aria-label={joinList([label, value, detail])}
      className={`justify-between gap-1 p-3.5 ${isLargeText ? '' : 'flex-1'}`}
    >
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <View>
        <AppText variant="number">{value}</AppText>
        <AppText variant="small" color="textMuted">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

interface DatedAscentRowProps {
  label: string;
  icon: LucideIcon;
  ascent: DatedAscent;
}

function DatedAscentRow({ label, icon, ascent }: DatedAscentRowProps) {
  const { t } = useTranslation();
  const { formatCalendarDate, getName, joinList } = useFormatter();
  const peak = usePeaksById().get(ascent.peakId);
  const peakName = peak ? getName(peak) : t('peak.unknown');
  const date = formatCalendarDate(ascent.date);
  return (
    <Touchable
      label={joinList([label, peakName, date])}
      onPress={() => openDayOut(ascent.dayId)}
      className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surfaceMuted"
    >
      <Icon icon={icon} color="primary" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          <AppText variant="heading">{peakName}</AppText>
        </View>
        <AppText variant="data" color="textMuted" className="shrink">
          {date}
        </AppText>
      </View>
    </Touchable>
  );
}

export const BasicStatisticsView = memo(function BasicStatisticsView({
  statistics,
}: {
  statistics: BasicStatistics;
}) {
  const { t } = useTranslation();
  const { formatNumber, localizeDigits } = useFormatter();
  const isLargeText = useIsLargeText();
  const { bestYear, firstAscent, latestAscent } = statistics;
  return (
    <>
      <LifeListCard
        peakCount={statistics.distinctPeakCount}
        heightClimbedM={statistics.heightClimbedM}
      />
      <View className={`gap-3 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
        <FigureTile
          label={t('stats.daysOut')}
          value={formatNumber(statistics.dayCount)}
          ascentCount={statistics.ascentCount}
        />
        {bestYear && (
          <FigureTile
            label={t('stats.bestYear')}
            value={localizeDigits(bestYear.year)}
            ascentCount={bestYear.ascentCount}
          />
        )}
      </View>
      <RowCard>
        {firstAscent && (
          <DatedAscentRow label={t('stats.firstAscent')} icon={Footprints} ascent={firstAscent} />
        )}
        {latestAscent && (
          <DatedAscentRow label={t('stats.latestAscent')} icon={Flag} ascent={latestAscent} />
        )}
      </RowCard>
    </>
  );
});
