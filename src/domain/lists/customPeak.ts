import type { Peak, PeaksById } from '../catalog/types';
import type { AscentIndex } from '../days/ascentIndex';
import type { CustomPeak } from '../records/logRecord';
import { collectPeakIds, type PeakList } from './peakList';

export const MAX_CUSTOM_PEAK_NAME_LENGTH = 80;
export const MAX_CUSTOM_PEAK_HEIGHT_M = 8900;
export const MAX_CUSTOM_LIST_TITLE_LENGTH = 80;
export const MAX_CUSTOM_LIST_MEMBER_COUNT = 500;

export function convertCustomPeak({ id, name, lat, lon, heightM }: CustomPeak): Peak {
  return {
    id,
    defaultName: name,
    lat,
    lon,
    heightM,
    rangeId: null,
    isCustom: true,
    names: {},
    aliases: [],
  };
}

/** Returns the catalogue, and the custom peaks that are on a list or have an ascent. */
export function selectVisiblePeaks(
  peaksById: PeaksById,
  lists: readonly PeakList[],
  ascents: AscentIndex,
): Peak[] {
  const listedPeakIds = collectPeakIds(lists.filter((list) => list.kind === 'custom'));
  return [...peaksById.values()].filter(
    (peak) => !peak.isCustom || listedPeakIds.has(peak.id) || ascents.daysByPeakId.has(peak.id),
  );
}
