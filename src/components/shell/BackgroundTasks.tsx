import {
  useEntitlementRefresh,
  useSearchKeyPrecomputation,
  useSyncSchedule,
} from '@/hooks/backgroundTasks';
import { useCertificateIssuing } from '@/hooks/certificates';
import { useWidgetPublishing } from '@/hooks/widgets';
import { usePhotoMaintenance } from '@/hooks/photoMaintenance';

/** Runs the work that belongs to no screen. It is a component so that only it re-renders. */
export function BackgroundTasks() {
  useEntitlementRefresh();
  useSyncSchedule();
  useCertificateIssuing();
  useWidgetPublishing();
  usePhotoMaintenance();
  useSearchKeyPrecomputation();
  return null;
}
