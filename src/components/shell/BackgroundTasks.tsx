import {
  useEntitlementRefresh,
  useSearchKeyPrecomputation,
  useSyncSchedule,
  useUnusedPhotoRemoval,
} from '@/hooks/backgroundTasks';

/** Runs the work that belongs to no screen. It is a component so that only it re-renders. */
export function BackgroundTasks() {
  useEntitlementRefresh();
  useSyncSchedule();
  useUnusedPhotoRemoval();
  useSearchKeyPrecomputation();
  return null;
}
