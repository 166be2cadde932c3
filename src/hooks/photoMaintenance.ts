import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Database } from '@/db/database';
import { listReferencedPhotoPaths } from '@/db/dayOutRepository';
import { type DayDraft, deleteDayDraft, readDayDraft } from '@/services/dayDraft';
import type { Services } from '@/services/services';
import { recoveredFormStore } from '@/store/recoveredFormStore';

import { useRuntime, useServices } from './runtime';

async function removeUnusedPhotos({ photoStore }: Services, database: Database): Promise<void> {
  // Files are listed first, so a photo that is added meanwhile is never a candidate.
  const storedPaths = await photoStore.listPhotoPaths();
  const referencedPaths = new Set(await listReferencedPhotoPaths(database));
  for (const photoPath of storedPaths) {
    if (!referencedPaths.has(photoPath)) await photoStore.deletePhoto(photoPath);
  }
}

async function importPendingPhoto({ photoPicker, photoStore }: Services): Promise<string | null> {
  const uri = await photoPicker.recoverPendingPhoto();
  return uri === null ? null : photoStore.importPhoto(uri);
}

async function reopenDraft(services: Services, { dayId, values }: DayDraft): Promise<void> {
  await deleteDayDraft(services.storage);
  const photoPath = await importPendingPhoto(services).catch(() => null);
  recoveredFormStore.setState({ values: { ...values, photoPath: photoPath ?? values.photoPath } });
  router.navigate({ pathname: '/log-day', params: dayId ? { dayId } : {} });
}

/**
 * At launch, reopens a form that was ended while the camera was open, or else removes the photos
 * that no day uses. Launch is the one moment at which no form or Undo can still need such a photo.
 */
export function usePhotoMaintenance(): void {
  const services = useServices();
  const { database } = useRuntime().logStore;
  useEffect(() => {
    readDayDraft(services.storage)
      .then((draft) =>
        draft ? reopenDraft(services, draft) : removeUnusedPhotos(services, database),
      )
      // The next launch tries again.
      .catch(() => undefined);
  }, [services, database]);
}
