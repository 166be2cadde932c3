import type { PhotoPicker, PhotoPickResult } from '@/services/photoPicker';

import { JPEG_DATA_URI_PREFIX } from './photoStore.fake';
import samplePhotos from './samplePhotos.json';

export const FAKE_PHOTO_PICKER_MODES = [
  'allowed',
  'denied',
  'deniedAtPrompt',
  'cancel',
  'fail',
] as const;
type FakePhotoPickerMode = (typeof FAKE_PHOTO_PICKER_MODES)[number];

export const SAMPLE_PHOTO_URI = JPEG_DATA_URI_PREFIX + samplePhotos[0];

interface FakePhotoPicker extends PhotoPicker {
  setMode(mode: FakePhotoPickerMode): void;
  /** Acts as a photo that was taken while Android destroyed the activity. */
  setPendingPhoto(uri: string | null): void;
}

/** The camera returns a sample photo. The library calls `pickFromLibrary`. */
export function createFakePhotoPicker(
  pickFromLibrary = async (): Promise<PhotoPickResult> => ({
    outcome: 'picked',
    uri: SAMPLE_PHOTO_URI,
  }),
): FakePhotoPicker {
  let mode: FakePhotoPickerMode = 'allowed';
  let pendingUri: string | null = null;
  return {
    listDeniedSources: async () => (mode === 'denied' ? ['camera', 'library'] : []),
    async pickPhoto(source) {
      if (mode === 'fail') throw new Error('mode is fail');
      if (mode === 'cancel') return { outcome: 'cancelled' };
      if (source === 'library') return pickFromLibrary();
      return mode === 'allowed'
        ? { outcome: 'picked', uri: SAMPLE_PHOTO_URI }
        : { outcome: 'denied' };
    },
    recoverPendingPhoto: async () => pendingUri,
    setMode(nextMode) {
      mode = nextMode;
    },
    setPendingPhoto(uri) {
      pendingUri = uri;
    },
  };
}
