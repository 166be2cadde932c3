import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { hasErrorCode } from '../errorCode';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../photoPicker';

// Full quality, because the photo store compresses the image once, after resizing it.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function convertPickerResult(result: ImagePickerResult): PhotoPickResult {
  const uri = result.assets?.[0]?.uri;
  return uri === undefined ? { outcome: 'cancelled' } : { outcome: 'picked', uri };
}

async function takePhoto(): Promise<PhotoPickResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { outcome: 'denied' };
  try {
    return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 9 and older, launchCameraAsync also asks for the storage permission.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { outcome: 'denied' };
    throw error;
  }
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async listDeniedSources() {
      const [camera, library] = await Promise.all([
        getCameraPermissionsAsync(),
        getMediaLibraryPermissionsAsync(),
      ]);
      const deniedSources: PhotoSource[] = [];
      // After one refusal, Android asks again, so the camera stays on offer.
      if (camera.status === 'denied' && !camera.canAskAgain) deniedSources.push('camera');
      if (library.status === 'denied') deniedSources.push('library');
      return deniedSources;
    },

    async pickPhoto(source) {
      if (source === 'camera') return takePhoto();
      return convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
    },

    async recoverPendingPhoto() {
      const result = await getPendingResultAsync();
      if (result === null || !('assets' in result)) return null;
      return result.assets?.[0]?.uri ?? null;
    },
  };
}
