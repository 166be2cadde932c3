import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { YearCount } from '@/domain/statistics';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/sizes';

import { selectLabelledYears } from './yearAxis';

const CHART_PADDING = 14;
const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const YEAR_DIGIT_COUNT = 4;
/** The width of a caption's digit at the largest font scale of each text size. */
const DIGIT_WIDTHS = { regular: 9.5, large: 15 };

interface YearBarProps {
  fraction: number;
  countLabel: string | null;
}

const YearBar = memo(function YearBar({ fraction, countLabel }: YearBarProps) {
  return (
    <View className="flex-1 items-center gap-0.5">
      {countLabel !== null && <AppText variant="caption">{countLabel}</AppText>}
      {fraction > 0 && (
        <View
          className="w-3/4 max-w-12 rounded-t bg-primary"
          style={{ height: Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT) }}
        />
      )}
    </View>
  );
});

interface YearChartProps {
  /** Consecutive and ascending. */
  years: readonly YearCount[];
  maxAscentCount: number;
}

/** One bar per year. Where the counts do not fit above the bars, a scale line replaces them. */
export function YearChart({ years, maxAscentCount }: YearChartProps) {
  const { t } = useTranslation();
  const { formatNumber, joinList, localizeDigits } = useFormatter();
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const digitWidth = DIGIT_WIDTHS[useIsLargeText() ? 'large' : 'regular'];

  const columnWidth = (contentWidth - 2 * (GUTTER + CHART_PADDING)) / years.length;
  const labelWidth = YEAR_DIGIT_COUNT * digitWidth;
  const hasCountLabels = formatNumber(maxAscentCount).length * digitWidth <= columnWidth;
  const yearNumbers = years.map(({ year }) => year);
  const labelledYears = selectLabelledYears(yearNumbers, {
    columnWidth,
    labelWidth,
    maxOverflow: CHART_PADDING,
  });
  const period = t('rounds.period', {
    start: localizeDigits(Math.min(...yearNumbers)),
    end: localizeDigits(Math.max(...yearNumbers)),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={joinList([t('stats.years'), period])}
      style={{ padding: CHART_PADDING }}
    >
      {!hasCountLabels && (
        <View className="border-b border-border pb-0.5">
          <AppText variant="caption" color="textMuted">
            {t('common.ascentCount', { count: maxAscentCount })}
          </AppText>
        </View>
      )}
      <View className="flex-row items-end border-b border-contour">
        {years.map(({ year, ascentCount }) => (
          <YearBar
            key={year}
            fraction={ascentCount / maxAscentCount}
            countLabel={hasCountLabels ? formatNumber(ascentCount) : null}
          />
        ))}
      </View>
      <View className="flex-row">
        {yearNumbers.map((year) => (
          <View key={year} className="flex-1 items-center">
            {labelledYears.includes(year) && (
              <View className="items-center gap-0.5" style={{ width: labelWidth }}>
                <View className="h-1 w-px bg-contour" />
                <AppText variant="caption" color="textMuted" align="center">
                  {localizeDigits(year)}
                </AppText>
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
