import type { CalendarDate } from '../calendarDate';
import { resolvePeaks } from '../catalog/catalog';
import type { Peak, PeaksById } from '../catalog/types';
import type { AscentIndex } from '../days/ascentIndex';
import { collectPeakIds, type PeakList, selectActiveLists } from '../lists/peakList';
import { calculateListProgress } from '../rounds/rounds';
import { projectCoordinates, type WorldPoint } from './projection';

export interface Pin extends WorldPoint {
  peak: Peak;
  /** The date of the latest ascent within the filter's period, or null when there is none. */
  climbedOn: CalendarDate | null;
}

export type PinPeriod = 'currentRound' | 'allTime';

export interface PinFilter {
  /** Null selects all lists, for which `period` has no effect. */
  list: PeakList | null;
  period: PinPeriod;
  /** A peak that is included even when the filter would omit it. */
  linkedPeakId: string | null;
}

export interface PinSource {
  lists: readonly PeakList[];
  peaksById: PeaksById;
  ascents: AscentIndex;
}

/** Returns the pins for `filter`, highest peak first. */
export function selectPins({ lists, peaksById, ascents }: PinSource, filter: PinFilter): Pin[] {
  const { list, period, linkedPeakId } = filter;
  const peakIds = collectPeakIds(list ? [list] : selectActiveLists(lists));
  if (!list) ascents.daysByPeakId.forEach((_, peakId) => peakIds.add(peakId));
  if (linkedPeakId !== null) peakIds.add(linkedPeakId);

  const round =
    list && period === 'currentRound' ? calculateListProgress(list, ascents).currentRound : null;
  const findClimbedDate = (peakId: string) => {
    if (round && !round.firstDayByPeakId.has(peakId)) return null;
    // The current round has no end, so the latest ascent of a peak climbed in it also lies in it.
    return ascents.daysByPeakId.get(peakId)?.at(-1)?.date ?? null;
  };

  return resolvePeaks([...peakIds], peaksById)
    .sort((a, b) => b.heightM - a.heightM)
    .map((peak) => {
      const { x, y } = projectCoordinates(peak);
      return { x, y, peak, climbedOn: findClimbedDate(peak.id) };
    });
}

export function countClimbedPins(pins: readonly Pin[]): number {
  return pins.filter((pin) => pin.climbedOn !== null).length;
}
