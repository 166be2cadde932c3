import { BUILT_IN_LISTS } from '@/domain/catalog/catalog';
import type { BuiltInListId } from '@/domain/catalog/types';
import type { DayOut } from '@/domain/days/dayOut';
import { createUpsert, type RecordChange } from '@/domain/records/logRecord';

import { buildDayOut } from './builders';

export function buildDayRecord(overrides: Partial<DayOut> = {}): RecordChange {
  return createUpsert('dayOut', buildDayOut(overrides));
}

/** Activates `listIds` in the given order. */
export function buildActivationRecords(...listIds: string[]): RecordChange[] {
  return listIds.map((id, index) => createUpsert('listActivation', { id, activatedAt: index + 1 }));
}

export function getListPeakIds(listId: BuiltInListId): readonly string[] {
  return BUILT_IN_LISTS.find((list) => list.id === listId)?.peakIds ?? [];
}

export const MOUNT_MARCY_ID = 'adk-mount-marcy';

/** The Adirondack 46, active, with every peak except Mount Marcy climbed on 2020-07-01. */
export function buildAlmostCompleteList(): RecordChange[] {
  const peakIds = getListPeakIds('adirondack-46').filter((peakId) => peakId !== MOUNT_MARCY_ID);
  return [
    ...buildActivationRecords('adirondack-46'),
    buildDayRecord({ date: '2020-07-01', peakIds }),
  ];
}

/** The Adirondack 46, completed on Mount Marcy on 2024-06-15 by the day `final-day`. */
export function buildCompleteList(): RecordChange[] {
  return [
    ...buildAlmostCompleteList(),
    buildDayRecord({ id: 'final-day', date: '2024-06-15', peakIds: [MOUNT_MARCY_ID] }),
  ];
}
