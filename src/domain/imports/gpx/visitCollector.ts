import { millisecondsInHour } from 'date-fns/constants';

import type { Peak } from '../../catalog/types';
import type { TrackEvidence } from '../importProposal';
import type { GpxPoint, GpxVisitor } from './parseGpxSlice';
import { parsePointTime, type PointTime } from './pointTime';
import { findNearbyPeaks, SUMMIT_RADIUS_M, type SummitGrid } from './summitGrid';

/** Consecutive points further apart in time than this belong to separate visits. */
const MAX_VISIT_GAP_MS = 3 * millisecondsInHour;

/** One stay near a peak, described by its closest point. */
export interface PeakVisit {
  peak: Peak;
  kind: TrackEvidence['kind'];
  distanceM: number;
  time: PointTime | null;
}

/** The latest point near one peak, and the visit that it belongs to. */
interface Approach {
  pointNumber: number;
  point: PeakVisit;
  visit: PeakVisit;
}

function getVisitKind(point: GpxPoint, distanceM: number): PeakVisit['kind'] {
  if (point.kind === 'rtept') return 'plannedRoute';
  return distanceM <= SUMMIT_RADIUS_M ? 'summit' : 'nearMiss';
}

function isContinuous(previous: PointTime | null, next: PointTime | null): boolean {
  if (!previous || !next) return previous === next;
  return Math.abs(next.epochMs - previous.epochMs) <= MAX_VISIT_GAP_MS;
}

/** Reduces the points of one file to its visits, without keeping the points. */
export class VisitCollector implements GpxVisitor {
  readonly visits: PeakVisit[] = [];

  private readonly approachesByPeakId = new Map<string, Approach>();
  private pointNumber = 0;
  private segmentTime: PointTime | null = null;
  // Few points are near a peak, so times are parsed on demand.
  private unparsedTimeTexts: string[] = [];

  constructor(
    private readonly grid: SummitGrid,
    private readonly now: number,
  ) {}

  startSegment(): void {
    this.segmentTime = null;
    this.unparsedTimeTexts = [];
  }

  visitPoint(point: GpxPoint): void {
    if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180)) return;
    this.pointNumber += 1;
    if (point.kind === 'trkpt' && point.timeText) this.unparsedTimeTexts.push(point.timeText);

    const nearbyPeaks = findNearbyPeaks(this.grid, point);
    if (nearbyPeaks.length === 0) return;
    const time =
      point.kind === 'trkpt'
        ? this.resolveSegmentTime()
        : parsePointTime(point.timeText ?? '', this.now);
    for (const { peak, distanceM } of nearbyPeaks) {
      this.addNearbyPoint({ peak, kind: getVisitKind(point, distanceM), distanceM, time });
    }
  }

  /** Returns the latest usable time in the segment. Calling it also releases the stored texts. */
  resolveSegmentTime(): PointTime | null {
    for (const timeText of this.unparsedTimeTexts.reverse()) {
      const time = parsePointTime(timeText, this.now);
      if (!time) continue;
      this.segmentTime = time;
      break;
    }
    this.unparsedTimeTexts = [];
    return this.segmentTime;
  }

  private continuesVisit(approach: Approach, point: PeakVisit): boolean {
    const isReturnToSummit =
      approach.visit.kind === 'summit' &&
      approach.point.kind === 'nearMiss' &&
      point.kind === 'summit';
    return (
      approach.pointNumber === this.pointNumber - 1 &&
      (approach.point.kind === 'plannedRoute') === (point.kind === 'plannedRoute') &&
      isContinuous(approach.point.time, point.time) &&
      !isReturnToSummit
    );
  }

  private addNearbyPoint(point: PeakVisit): void {
    const approach = this.approachesByPeakId.get(point.peak.id);
    let visit: PeakVisit;
    if (approach && this.continuesVisit(approach, point)) {
      visit = approach.visit;
      if (point.distanceM < visit.distanceM) Object.assign(visit, point);
    } else {
      visit = { ...point };
      this.visits.push(visit);
    }
    this.approachesByPeakId.set(point.peak.id, { pointNumber: this.pointNumber, point, visit });
  }
}
