import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoundText } from '@/components/lists/useRoundText';
import { resolvePeaks } from '@/domain/catalog/catalog';
import { type CompletedRound, summarizeRoundDays } from '@/domain/certificates/completedRounds';
import { createSkyline } from '@/domain/lists/skyline';
import { usePeaksById } from '@/hooks/peaks';
import { useFormatter } from '@/hooks/runtime';

/** The skyline and the phrases that describe a complete round. */
export function useCompletionDetails({ list, round, completedOn }: CompletedRound) {
  const { t } = useTranslation();
  const { formatCalendarDate, getListTitle, getName } = useFormatter();
  const roundText = useRoundText();
  const peaksById = usePeaksById();
  const mountains = useMemo(
    () => createSkyline(resolvePeaks(list.peakIds, peaksById)),
    [list.peakIds, peaksById],
  );
  const { dayCount, lastPeakId } = summarizeRoundDays(round);
  const lastPeak = lastPeakId === undefined ? undefined : peaksById.get(lastPeakId);
  const isSingleDate = round.firstAscentOn === completedOn;

  return {
    mountains,
    listTitle: getListTitle(list),
    roundName: roundText.getName(round),
    period: isSingleDate ? formatCalendarDate(completedOn) : roundText.getPeriod(round),
    daysOut: t('common.dayCount', { count: dayCount }),
    lastPeak: lastPeak ? t('certificates.lastPeak', { peak: getName(lastPeak) }) : null,
  };
}
