import { Directory, File, Paths } from 'expo-file-system';

import { PHOTO_PATH_PATTERN } from '@/domain/days/dayOut';

import type { PhotoStore } from '../photoStore';
import { encodePhoto } from './photoEncoder';

const PHOTO_DIRECTORY_NAME = 'photos';

/** A `photoPath` can come from the cloud, so it is checked before it reaches the file system. */
function getPhotoFile(photoPath: string): File {
  if (!PHOTO_PATH_PATTERN.test(photoPath)) {
    throw new Error(`photoPath ${photoPath} does not match ${PHOTO_PATH_PATTERN}`);
  }
  return new File(Paths.document, photoPath);
}

/** A move within one volume is a rename, so `photoFile` appears complete or not at all. */
async function movePhotoFile(temporaryFile: File, photoFile: File): Promise<void> {
  photoFile.parentDirectory.create({ idempotent: true });
  await temporaryFile.move(photoFile);
}

function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function createPhotoStore(generateId: () => string): PhotoStore {
  return {
    async importPhoto(sourceUri) {
      const photoPath = `${PHOTO_DIRECTORY_NAME}/${generateId()}.jpg`;
      await movePhotoFile(new File(await encodePhoto(sourceUri)), getPhotoFile(photoPath));
      return photoPath;
    },

    async findPhotoUri(photoPath) {
      const photoFile = getPhotoFile(photoPath);
      return photoFile.exists ? photoFile.uri : null;
    },

    async listPhotoPaths() {
      const photoDirectory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
      if (!photoDirectory.exists) return [];
      return photoDirectory
        .list()
        .map((entry) => `${PHOTO_DIRECTORY_NAME}/${entry.name}`)
        .filter((photoPath) => PHOTO_PATH_PATTERN.test(photoPath));
    },

    readPhoto: async (photoPath) => getPhotoFile(photoPath).bytes(),

    async writePhoto(photoPath, bytes) {
      const photoFile = getPhotoFile(photoPath);
      // A photo never changes, so an existing file already holds these bytes.
      if (photoFile.exists) return;

      const temporaryFile = new File(Paths.cache, `${generateId()}.partial`);
      try {
        temporaryFile.write(bytes);
        await movePhotoFile(temporaryFile, photoFile);
      } catch (error) {
        deleteFileIfPresent(temporaryFile);
        throw error;
      }
    },

    deletePhoto: async (photoPath) => deleteFileIfPresent(getPhotoFile(photoPath)),
  };
}
