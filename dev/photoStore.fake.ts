import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { PhotoStore } from '@/services/photoStore';

export const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,';

/** Holds photos in `base64ByPath`. `importPhoto` accepts JPEG data URIs. */
export function createFakePhotoStore(base64ByPath = new Map<string, string>()): PhotoStore {
  let importCount = 0;
  return {
    async importPhoto(sourceUri) {
      importCount += 1;
      const photoPath = `photos/${Date.now()}-${importCount}.jpg`;
      base64ByPath.set(photoPath, sourceUri.slice(JPEG_DATA_URI_PREFIX.length));
      return photoPath;
    },
    async findPhotoUri(photoPath) {
      const base64 = base64ByPath.get(photoPath);
      return base64 === undefined ? null : JPEG_DATA_URI_PREFIX + base64;
    },
    listPhotoPaths: async () => [...base64ByPath.keys()],
    async readPhoto(photoPath) {
      const base64 = base64ByPath.get(photoPath);
      if (base64 === undefined) throw new Error(`photoPath ${photoPath} does not exist`);
      return fromBase64(base64);
    },
    writePhoto: async (photoPath, bytes) => void base64ByPath.set(photoPath, toBase64(bytes)),
    deletePhoto: async (photoPath) => void base64ByPath.delete(photoPath),
  };
}
