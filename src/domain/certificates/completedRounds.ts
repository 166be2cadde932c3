import type { CalendarDate } from '../calendarDate';
import type { AscentIndex } from '../days/ascentIndex';
import { compareDays } from '../days/dayOut';
import type { PeakList } from '../lists/peakList';
import { createCertificateId, type CustomList } from '../records/logRecord';
import { calculateListProgress, type Round } from '../rounds/rounds';

export interface CompletedRound {
  certificateId: string;
  list: PeakList;
  round: Round;
  completedOn: CalendarDate;
}

/** Returns null unless `round` is complete. */
export function toCompletedRound(list: PeakList, round: Round): CompletedRound | null {
  if (round.completedOn === null) return null;
  const certificateId = createCertificateId(list.id, round.number);
  return { certificateId, list, round, completedOn: round.completedOn };
}

/** Returns the complete rounds of `lists`, active or not, the latest completion first. */
export function listCompletedRounds(
  lists: readonly PeakList[],
  ascents: AscentIndex,
): CompletedRound[] {
  // A list with an unclimbed member has no complete round, so its rounds are not calculated.
  const fullyClimbedLists = lists.filter((list) =>
    list.peakIds.every((peakId) => ascents.daysByPeakId.has(peakId)),
  );
  return fullyClimbedLists
    .flatMap((list) =>
      calculateListProgress(list, ascents).rounds.flatMap(
        (round) => toCompletedRound(list, round) ?? [],
      ),
    )
    .sort((a, b) => b.completedOn.localeCompare(a.completedOn) || b.round.number - a.round.number);
}

/** Returns the latest round that saving `editedList` completes. `storedList` is absent for a new list. */
export function findRoundCompletedByEdit(
  storedList: PeakList | undefined,
  editedList: CustomList,
  ascents: AscentIndex,
): CompletedRound | undefined {
  const previousRounds = storedList ? listCompletedRounds([storedList], ascents) : [];
  const { activatedAt = null, roundStarts = [] } = storedList ?? {};
  const list: PeakList = { ...editedList, kind: 'custom', activatedAt, roundStarts };
  return listCompletedRounds([list], ascents).find(
    ({ certificateId }) =>
      !previousRounds.some((previous) => previous.certificateId === certificateId),
  );
}

/** Counts the days that added a peak to `round`, and finds the peak that was added last. */
export function summarizeRoundDays({ firstDayByPeakId }: Round) {
  const days = [...new Set(firstDayByPeakId.values())].sort(compareDays);
  const lastDay = days.at(-1);
  return {
    dayCount: days.length,
    lastPeakId: lastDay?.peakIds.findLast((peakId) => firstDayByPeakId.get(peakId) === lastDay),
  };
}
