import { createUpsert, type CustomPeak, type RecordChange } from '@/domain/records/logRecord';
import { BEN_LOMOND_ID, BEN_NEVIS_ID } from '@/testing/builders';
import { buildActivationRecords, getListPeakIds } from '@/testing/recordBuilders';

export const CUSTOM_LIST_ID = 'custom-list';
export const CUSTOM_PEAK: CustomPeak = {
  id: 'custom-peak',
  name: 'Grandad’s Knoll',
  lat: 56.123456789,
  lon: -4.2,
  heightM: 317.25,
};
export const CUSTOM_LIST_PEAK_IDS = [BEN_NEVIS_ID, BEN_LOMOND_ID, CUSTOM_PEAK.id];
export const FULL_LIST_PEAK_IDS = (['munros', 'corbetts'] as const)
  .flatMap(getListPeakIds)
  .slice(0, 500);

/** The active list "Family hills". */
export function buildCustomList(peakIds: readonly string[] = CUSTOM_LIST_PEAK_IDS): RecordChange[] {
  return [
    createUpsert('customPeak', CUSTOM_PEAK),
    createUpsert('customList', { id: CUSTOM_LIST_ID, title: 'Family hills', peakIds }),
    ...buildActivationRecords(CUSTOM_LIST_ID),
  ];
}
