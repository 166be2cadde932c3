import type { CalendarDate } from '../../calendarDate';
import type { ProposedDay, TrackEvidence } from '../importProposal';
import { toSummitTime } from './pointTime';
import type { PeakVisit } from './visitCollector';

export interface LocalVisit {
  peakId: string;
  date: CalendarDate | null;
  evidence: TrackEvidence;
}

const STRENGTH_BY_KIND: Record<TrackEvidence['kind'], number> = {
  summit: 3,
  nearMiss: 2,
  plannedRoute: 1,
};

/** Dates a visit by the clock at its summit. */
export function toLocalVisit({ peak, kind, distanceM, time }: PeakVisit): LocalVisit {
  const summitTime = time && toSummitTime(time, peak);
  return {
    peakId: peak.id,
    date: summitTime?.date ?? null,
    evidence: { kind, distanceM, localTime: summitTime?.localTime ?? null },
  };
}

function isStronger(a: TrackEvidence, b: TrackEvidence): boolean {
  if (a.kind !== b.kind) return STRENGTH_BY_KIND[a.kind] > STRENGTH_BY_KIND[b.kind];
  return a.distanceM < b.distanceM;
}

function selectStrongestByPeakId(visits: readonly LocalVisit[]): Map<string, TrackEvidence> {
  const evidenceByPeakId = new Map<string, TrackEvidence>();
  for (const { peakId, evidence } of visits) {
    const strongest = evidenceByPeakId.get(peakId);
    if (!strongest || isStronger(evidence, strongest)) evidenceByPeakId.set(peakId, evidence);
  }
  return evidenceByPeakId;
}

/**
 * Drops the visits of one file that repeat its recording: a planned route to a peak that was
 * approached, and an undated visit, such as a summit's waypoint, that a dated one accounts for.
 */
function removeRedundantVisits(visits: readonly LocalVisit[]): LocalVisit[] {
  const strongest = selectStrongestByPeakId(visits);
  const strongestDated = selectStrongestByPeakId(visits.filter(({ date }) => date !== null));
  return visits.filter(({ peakId, date, evidence: { kind } }) => {
    if (kind === 'plannedRoute' && strongest.get(peakId)?.kind !== kind) return false;
    const datedKind = strongestDated.get(peakId)?.kind;
    return date !== null || !datedKind || STRENGTH_BY_KIND[datedKind] < STRENGTH_BY_KIND[kind];
  });
}

function compareTexts(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

function createDay(date: CalendarDate | null, visits: readonly LocalVisit[]): ProposedDay {
  const ascents = [...selectStrongestByPeakId(visits)]
    .map(([peakId, evidence]) => ({ peakId, isSuggested: evidence.kind === 'summit', evidence }))
    .sort((a, b) => compareTexts(a.evidence.localTime ?? '', b.evidence.localTime ?? ''));
  return { date, ascents, weatherCondition: null, temperatureC: null, companions: [], notes: '' };
}

/** Returns one day per date across all files, oldest first, then one undated day per file. */
export function proposeDays(visitsByFile: readonly (readonly LocalVisit[])[]): ProposedDay[] {
  const visitsByDate = new Map<CalendarDate, LocalVisit[]>();
  const undatedDays: ProposedDay[] = [];
  for (const fileVisits of visitsByFile) {
    const undatedVisits: LocalVisit[] = [];
    for (const visit of removeRedundantVisits(fileVisits)) {
      if (visit.date === null) undatedVisits.push(visit);
      else if (visitsByDate.has(visit.date)) visitsByDate.get(visit.date)?.push(visit);
      else visitsByDate.set(visit.date, [visit]);
    }
    if (undatedVisits.length > 0) undatedDays.push(createDay(null, undatedVisits));
  }
  const datedDays = [...visitsByDate]
    .sort(([dateA], [dateB]) => compareTexts(dateA, dateB))
    .map(([date, visits]) => createDay(date, visits));
  return [...datedDays, ...undatedDays];
}
