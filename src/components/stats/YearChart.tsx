import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { YearCount } from '@/domain/statistics';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/sizes';

const CHART_PADDING = 14;
const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const YEAR_DIGIT_COUNT = 4;
/** The width of a caption's digit at the largest font scale of each text size. */
const DIGIT_WIDTHS = { regular: 9.5, large: 15 };

/** Returns how many digits fit in each of `columnCount` columns. */
function useColumnDigitCount(columnCount: number): number {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const columnWidth = (contentWidth - 2 * (GUTTER + CHART_PADDING)) / columnCount;
  return Math.floor(columnWidth / DIGIT_WIDTHS[useIsLargeText() ? 'large' : 'regular']);
}

function YearBar({ fraction }: { fraction: number }) {
  if (fraction === 0) return null;
  return (
    <View
      className="w-3/4 max-w-12 rounded-t bg-primary"
      style={{ height: Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT) }}
    />
  );
}

interface YearChartProps {
  /** Consecutive and ascending. */
  years: readonly YearCount[];
  maxAscentCount: number;
}

/** One bar per year. Where labels do not fit, a scale line and the end years replace them. */
export function YearChart({ years, maxAscentCount }: YearChartProps) {
  const { t } = useTranslation();
  const { formatNumber, joinList, localizeDigits } = useFormatter();
  const columnDigitCount = useColumnDigitCount(years.length);
  const hasCountLabels = columnDigitCount >= formatNumber(maxAscentCount).length;
  const hasYearLabels = columnDigitCount >= YEAR_DIGIT_COUNT;
  const yearLabels = years.map(({ year }) => localizeDigits(year));
  const axisLabels = hasYearLabels ? yearLabels : [yearLabels.at(0), yearLabels.at(-1)];
  const period = t('rounds.period', { start: yearLabels.at(0), end: yearLabels.at(-1) });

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
          <View key={year} className="flex-1 items-center gap-0.5">
            {hasCountLabels && <AppText variant="caption">{formatNumber(ascentCount)}</AppText>}
            <YearBar fraction={ascentCount / maxAscentCount} />
          </View>
        ))}
      </View>
      <View className={`flex-row pt-1.5 ${hasYearLabels ? 'justify-around' : 'justify-between'}`}>
        {axisLabels.map((label) => (
          <AppText key={label} variant="caption" color="textMuted">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
