const YEAR_INTERVALS = [1, 2, 5, 10, 20];
const MAX_YEAR_INTERVAL = 50;

interface YearAxisSizes {
  columnWidth: number;
  labelWidth: number;
  /** How far a label can extend beyond either end of the axis. */
  maxOverflow: number;
}

/** Returns the round-numbered `years` whose centred labels neither overlap nor leave the chart. */
export function selectLabelledYears(
  years: readonly number[],
  { columnWidth, labelWidth, maxOverflow }: YearAxisSizes,
): number[] {
  const interval =
    YEAR_INTERVALS.find((yearCount) => yearCount * columnWidth >= labelWidth) ?? MAX_YEAR_INTERVAL;
  return years.filter((year, index) => {
    const edgeDistance = (Math.min(index, years.length - 1 - index) + 0.5) * columnWidth;
    return year % interval === 0 && edgeDistance + maxOverflow >= labelWidth / 2;
  });
}
