import { type AscentIndex, updateAscentIndex } from '../days/ascentIndex';
import type { DaySummary } from '../days/dayOut';
import type { PeakList } from '../lists/peakList';
import { calculateListProgress, type Round } from './rounds';

export interface RoundEffect {
  list: PeakList;
  before: Round;
  after: Round;
}

export interface DayChangeEffects {
  /** Rounds of active lists that gain peaks, the largest gain first. */
  advanced: RoundEffect[];
  /** Rounds of active lists that become complete. */
  completed: RoundEffect[];
  /** Rounds of any list that stop being complete. */
  reverted: RoundEffect[];
}

export function countGainedPeaks({ before, after }: RoundEffect): number {
  return after.climbedCount - before.climbedCount;
}

/** Predicts what saving `replacement` as the day `dayId`, or deleting it when null, does to rounds. */
export function predictDayChange(
  lists: readonly PeakList[],
  ascents: AscentIndex,
  dayId: string,
  replacement: DaySummary | null,
): DayChangeEffects {
  const updatedAscents = updateAscentIndex(ascents, dayId, replacement);
  const isChanged = (peakId: string) =>
    ascents.daysByPeakId.get(peakId) !== updatedAscents.daysByPeakId.get(peakId);
  const effects = lists
    .filter((list) => list.peakIds.some(isChanged))
    .flatMap((list) => {
      const { rounds } = calculateListProgress(list, updatedAscents);
      return calculateListProgress(list, ascents).rounds.map((before, index) => ({
        list,
        before,
        after: rounds[index] ?? before,
      }));
    });

  const advanced = effects
    .filter((effect) => effect.list.activatedAt !== null && countGainedPeaks(effect) > 0)
    .sort((a, b) => countGainedPeaks(b) - countGainedPeaks(a));
  return {
    advanced,
    completed: advanced.filter(({ after }) => after.state === 'complete'),
    reverted: effects.filter(
      ({ before, after }) => before.state === 'complete' && after.state !== 'complete',
    ),
  };
}
