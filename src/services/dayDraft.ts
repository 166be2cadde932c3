import type { DayFormValues } from '@/domain/days/dayForm';

import type { KeyValueStorage } from './keyValueStorage';

const DRAFT_STORAGE_KEY = 'dayDraft';

/** The Log day form, stored while the camera or library is open, when Android may end the app. */
export interface DayDraft {
  /** The day being edited, or null for a new one. */
  dayId: string | null;
  values: DayFormValues;
}

export async function readDayDraft(storage: KeyValueStorage): Promise<DayDraft | null> {
  return JSON.parse((await storage.getItem(DRAFT_STORAGE_KEY)) ?? 'null') as DayDraft | null;
}

export function writeDayDraft(storage: KeyValueStorage, draft: DayDraft): Promise<void> {
  return storage.setItem(DRAFT_STORAGE_KEY, JSON.stringify(draft));
}

export function deleteDayDraft(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(DRAFT_STORAGE_KEY);
}
