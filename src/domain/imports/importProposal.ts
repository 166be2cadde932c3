import type { CalendarDate } from '../calendarDate';
import type { DayOutDetails } from '../days/dayOut';

/** How a GPX file came near a peak. */
export interface TrackEvidence {
  kind: 'summit' | 'nearMiss' | 'plannedRoute';
  distanceM: number;
  /** `HH:mm` at the summit, or null when the point has no time. */
  localTime: string | null;
}

export interface ProposedAscent {
  peakId: string;
  /** The file shows that the peak was climbed. The review unselects it if it is already logged. */
  isSuggested: boolean;
  /** Null for a CSV row. */
  evidence: TrackEvidence | null;
}

/** One day for the user to review. GPX and CSV import both produce these. */
export interface ProposedDay extends Pick<
  DayOutDetails,
  'weatherCondition' | 'temperatureC' | 'companions' | 'notes'
> {
  /** Null when the user must choose the date. */
  date: CalendarDate | null;
  ascents: readonly ProposedAscent[];
}
