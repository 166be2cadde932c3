import type { Peak } from '../catalog/types';
import { calculateDistanceM, METRES_PER_LATITUDE_DEGREE } from '../geography';

/** The longest straight-line distance between consecutive summits of a typical walk. */
export const MAX_NEARBY_DISTANCE_M = 6000;

const MAX_LATITUDE_DIFFERENCE = MAX_NEARBY_DISTANCE_M / METRES_PER_LATITUDE_DEGREE;

/** Returns the unselected `candidates` within a walk of any selected peak, nearest first. */
export function findNearbyPeaks(
  selectedPeaks: readonly Peak[],
  candidates: readonly Peak[],
  maxResultCount: number,
): Peak[] {
  const selectedPeakIds = new Set(selectedPeaks.map((peak) => peak.id));
  const matches: { peak: Peak; distanceM: number }[] = [];
  for (const peak of candidates) {
    if (selectedPeakIds.has(peak.id)) continue;
    let distanceM = Infinity;
    for (const selectedPeak of selectedPeaks) {
      // The latitude difference excludes most candidates without trigonometry.
      if (Math.abs(selectedPeak.lat - peak.lat) > MAX_LATITUDE_DIFFERENCE) continue;
      distanceM = Math.min(distanceM, calculateDistanceM(selectedPeak, peak));
    }
    if (distanceM <= MAX_NEARBY_DISTANCE_M) matches.push({ peak, distanceM });
  }
  return matches
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, maxResultCount)
    .map(({ peak }) => peak);
}
