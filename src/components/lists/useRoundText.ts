import { useTranslation } from 'react-i18next';

import type { Round } from '@/domain/rounds/rounds';
import { useFormatter } from '@/hooks/runtime';

/** The phrases that describe a round, visibly and to a screen reader. */
export function useRoundText() {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  return {
    getName: (round: Round) => t('rounds.name', { number: round.number }),
    getCount: (round: Round) =>
      t('rounds.count', { climbed: round.climbedCount, total: round.totalCount }),
    getStatus(round: Round): string {
      if (round.state === 'complete') return t('rounds.complete');
      if (round.state === 'closed') return t('rounds.closed');
      return t('rounds.toGo', { count: round.totalCount - round.climbedCount });
    },
    /** Round 1 has no start date of its own, so it shows its first ascent. */
    getPeriod(round: Round): string | null {
      const startedOn = round.number === 1 ? round.firstAscentOn : round.startedOn;
      if (startedOn === null) return null;
      const start = formatCalendarDate(startedOn);
      return round.completedOn === null
        ? t('rounds.since', { start })
        : t('rounds.period', { start, end: formatCalendarDate(round.completedOn) });
    },
  };
}
