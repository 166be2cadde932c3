import { indexPeaks } from '@/domain/catalog/catalog';
import { buildGpx, buildPoint, buildTrack } from '@/domain/imports/gpx/testing/gpxBuilders';
import { BEN_LOMOND_ID, BEN_NEVIS_ID } from '@/testing/builders';

export const CARN_MOR_DEARG_ID = 'dobih-282';
const AONACH_BEAG_ID = 'dobih-279';
const PEAKS_BY_ID = indexPeaks();

function buildVisit(peakId: string, distanceM: number, time?: string): string {
  const peak = PEAKS_BY_ID.get(peakId);
  if (!peak) throw new Error(`peakId ${peakId} is not in the catalogue`);
  return buildPoint({ near: peak, distanceM, time });
}

/** Two summits and one near miss on 2024-06-15. */
export const RIDGE_GPX = buildGpx(
  buildTrack(
    buildVisit(AONACH_BEAG_ID, 180, '2024-06-15T07:30:00Z'),
    buildVisit(CARN_MOR_DEARG_ID, 40, '2024-06-15T08:52:00Z'),
    buildVisit(BEN_NEVIS_ID, 7, '2024-06-15T11:31:00Z'),
  ),
);
export const UNDATED_GPX = buildGpx(buildTrack(buildVisit(BEN_LOMOND_ID, 12)));
export const LOWLAND_GPX = buildGpx(buildTrack(buildPoint({ near: { lat: 52, lon: 5 } })));
export const TRUNCATED_GPX = RIDGE_GPX.slice(0, 150);

export const UNTIDY_CSV = [
  'My hills',
  'Hill;Date;With;Weather;Notes;Boots',
  'Ben Lomond;03.04.1996;Dad;Sunny;First Munro. Crème brûlée at the hotel.;Leather',
  'Ben Nevis;07.08.1997;;;;',
  'Carn Mor Dearg;07.08.1997;;;;',
  'Ben More;12.05.2001;;;;',
  'Ben More;11.06.2003;;;;',
  'Ben Hope;1998;;;;',
  'Schiehallion;02.03.2004;;Dreich at first;;',
].join('\r\n');
