import { type QueryClient, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import { type DayDraft, deleteDayDraft, writeDayDraft } from '@/services/dayDraft';
import type { PhotoSource } from '@/services/photoPicker';

import { useServices } from './runtime';

const getPhotoQueryKey = (photoPath: string) => ['photoUri', photoPath];

/** Returns undefined while loading, and null when the file has not reached this device. */
export function usePhotoUri(photoPath: string): string | null | undefined {
  const { photoStore } = useServices();
  const { data, isError } = useQuery({
    queryKey: getPhotoQueryKey(photoPath),
    queryFn: () => photoStore.findPhotoUri(photoPath),
    throwOnError: false,
  });
  return isError ? null : data;
}

export function invalidatePhoto(queryClient: QueryClient, photoPath: string): void {
  void queryClient.invalidateQueries({ queryKey: getPhotoQueryKey(photoPath) });
}

const ADD_PHOTO_MUTATION_KEY = ['addPhoto'];

type AddPhotoResult = { outcome: 'added'; photoPath: string } | { outcome: 'cancelled' | 'denied' };

/** Takes or chooses a photo and stores it. The file is removed at the next launch if no day uses it. */
export function useAddPhoto() {
  const { photoPicker, photoStore, storage } = useServices();
  return useMutation({
    mutationKey: ADD_PHOTO_MUTATION_KEY,
    mutationFn: async ({
      source,
      draft,
    }: {
      source: PhotoSource;
      draft: DayDraft;
    }): Promise<AddPhotoResult> => {
      await writeDayDraft(storage, draft);
      const result = await photoPicker.pickPhoto(source).finally(() => deleteDayDraft(storage));
      if (result.outcome !== 'picked') return result;
      return { outcome: 'added', photoPath: await photoStore.importPhoto(result.uri) };
    },
  });
}

/** True while a photo is being picked or re-encoded, when saving the form would lose it. */
export function useIsAddingPhoto(): boolean {
  return useIsMutating({ mutationKey: ADD_PHOTO_MUTATION_KEY }) > 0;
}
