import { memo, type PropsWithChildren, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  AdvancedStatistics,
  CompanionCount,
  RangeCount,
  YearCount,
} from '@/domain/statistics';
import { useFormatter } from '@/hooks/runtime';
import { useAdvancedStatistics } from '@/hooks/statistics';

import { CountSection } from './CountSection';
import { ListCompletionSection } from './ListCompletionSection';
import { YearChart } from './YearChart';

/** Fewer years than this read better as rows. */
const MIN_CHART_YEAR_COUNT = 3;

function YearSection({ years }: { years: readonly YearCount[] }) {
  const { t } = useTranslation();
  const { localizeDigits } = useFormatter();
  const maxAscentCount = Math.max(...years.map(({ ascentCount }) => ascentCount));
  const hasChart = years.length >= MIN_CHART_YEAR_COUNT;
  return (
    <CountSection
      title={t('stats.years')}
      items={[...years].reverse()}
      getKey={({ year }) => String(year)}
      describeItem={({ year, ascentCount, dayCount }) => ({
        name: localizeDigits(year),
        value: t('common.ascentCount', { count: ascentCount }),
        detail: dayCount > 0 ? t('common.dayCount', { count: dayCount }) : undefined,
        fraction: ascentCount / maxAscentCount,
      })}
      chart={hasChart ? <YearChart years={years} maxAscentCount={maxAscentCount} /> : undefined}
    />
  );
}

function RangeSection({ ranges }: { ranges: readonly RangeCount[] }) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const maxPeakCount = ranges[0]?.distinctPeakCount ?? 1;
  return (
    <CountSection
      title={t('stats.ranges')}
      items={ranges}
      getKey={({ range }) => range.id}
      describeItem={({ range, distinctPeakCount, ascentCount }) => ({
        name: getName(range),
        value: t('common.peakCount', { count: distinctPeakCount }),
        detail: t('common.ascentCount', { count: ascentCount }),
        fraction: distinctPeakCount / maxPeakCount,
      })}
      emptyMessage={t('stats.noRanges')}
    />
  );
}

function CompanionSection({ companions }: { companions: readonly CompanionCount[] }) {
  const { t } = useTranslation();
  const maxDayCount = companions[0]?.dayCount ?? 1;
  return (
    <CountSection
      title={t('stats.companions')}
      items={companions}
      getKey={({ name }) => name}
      describeItem={({ name, dayCount }) => ({
        name,
        value: t('common.dayCount', { count: dayCount }),
        fraction: dayCount / maxDayCount,
      })}
      emptyMessage={t('stats.noCompanions')}
    />
  );
}

/** Mounts `children`, which are below a phone's viewport, in a later and interruptible render. */
function DeferredContent({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}

// Memoised, so that a change to the log redraws no section while the tab is hidden.
const AdvancedSections = memo(function AdvancedSections({
  years,
  lists,
  ranges,
  companions,
}: AdvancedStatistics) {
  return (
    <>
      <YearSection years={years} />
      <DeferredContent>
        <ListCompletionSection lists={lists} />
        <RangeSection ranges={ranges} />
        <CompanionSection companions={companions} />
      </DeferredContent>
    </>
  );
});

export function AdvancedStatisticsView() {
  return <AdvancedSections {...useAdvancedStatistics()} />;
}
