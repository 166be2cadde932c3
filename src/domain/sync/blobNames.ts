const BATCH_NAME_PATTERN = /^batch-[0-9a-f]{64}\.json$/;
const PHOTO_NAME_PATTERN = /^photo-[\w-]+\.jpg$/;
const PHOTO_NAME_PREFIX = 'photo-';
const PHOTO_PATH_PREFIX = 'photos/';

export const createBatchName = (sha256Hex: string) => `batch-${sha256Hex}.json`;
export const isBatchName = (blobName: string) => BATCH_NAME_PATTERN.test(blobName);
export const isPhotoName = (blobName: string) => PHOTO_NAME_PATTERN.test(blobName);

export function convertPhotoPathToName(photoPath: string): string {
  return PHOTO_NAME_PREFIX + photoPath.slice(PHOTO_PATH_PREFIX.length);
}

export function convertPhotoNameToPath(photoName: string): string {
  return PHOTO_PATH_PREFIX + photoName.slice(PHOTO_NAME_PREFIX.length);
}
