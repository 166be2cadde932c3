import { buildPeak, TEST_NOW } from '@/testing/builders';

import type { Coordinates, Peak } from '../../../catalog/types';
import { METRES_PER_LATITUDE_DEGREE } from '../../../geography';
import type { ImportFile } from '../../importFile';
import type { ProposedDay } from '../../importProposal';
import { type GpxImportOptions, type GpxImportResult, importGpxFiles } from '../importGpxFiles';
import type { GpxPointKind } from '../parseGpxSlice';

/** Both are in Scotland, one hour ahead of UTC in summer. */
export const WEST_PEAK = buildPeak({ id: 'west', lat: 56.5, lon: -4.5 });
export const EAST_PEAK = buildPeak({ id: 'east', lat: 56.5, lon: -4.4 });

interface PointOptions {
  kind?: GpxPointKind;
  near?: Coordinates;
  /** Metres north of `near`. */
  distanceM?: number;
  time?: string;
}

export function buildPoint(options: PointOptions = {}): string {
  const { kind = 'trkpt', near = WEST_PEAK, distanceM = 0, time } = options;
  const lat = near.lat + distanceM / METRES_PER_LATITUDE_DEGREE;
  const timeElement = time === undefined ? '' : `<time>${time}</time>`;
  return `<${kind} lat="${lat}" lon="${near.lon}"><ele>900</ele>${timeElement}</${kind}>\n`;
}

export function buildTrack(...points: string[]): string {
  return `<trk><trkseg>${points.join('')}</trkseg></trk>`;
}

export function buildGpx(...elements: string[]): string {
  return `<?xml version="1.0"?>\n<gpx version="1.1">${elements.join('')}</gpx>\n`;
}

export function buildImportFile(content: string | Uint8Array, name = 'walk.gpx'): ImportFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

type TestImportOptions = Partial<GpxImportOptions> & { peaks?: readonly Peak[] };

export function importFiles(
  files: readonly ImportFile[],
  { peaks = [WEST_PEAK, EAST_PEAK], ...options }: TestImportOptions = {},
): Promise<GpxImportResult> {
  const yieldToEventLoop = () => Promise.resolve();
  return importGpxFiles(files, { peaks, now: TEST_NOW }, { yieldToEventLoop, ...options });
}

export function importContent(content: string | Uint8Array, options?: TestImportOptions) {
  return importFiles([buildImportFile(content)], options);
}

/** Returns each day that has a suggested peak, with the ids of those peaks. */
export function listSuggestions(days: readonly ProposedDay[]) {
  return days
    .map(({ date, ascents }) => ({
      date,
      peakIds: ascents.filter((ascent) => ascent.isSuggested).map((ascent) => ascent.peakId),
    }))
    .filter((day) => day.peakIds.length > 0);
}
