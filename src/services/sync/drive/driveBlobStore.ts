import { CloudError, type BlobStore } from '../blobStore';
import { createDriveClient, type DriveFile } from './driveClient';
import type { DriveOptions } from './driveTransport';

/** Stores each blob as a file. Files that share a name are copies of one immutable blob. */
export function createDriveBlobStore(options: DriveOptions): BlobStore {
  const client = createDriveClient(options);
  /** From the latest listing. It saves one request per download, and can be out of date. */
  let listedFilesByName = new Map<string, DriveFile>();

  return {
    getAccount: async () => ({ id: await client.getUserId() }),

    async listBlobs() {
      const files = await client.listFiles();
      listedFilesByName = new Map(files.map((file) => [file.name, file]));
      return [...listedFilesByName.keys()];
    },

    async putBlob(name, bytes) {
      const existingFiles = await client.findFiles(name);
      if (existingFiles.length === 0) await client.createFile(name, bytes);
    },

    async getBlob(name) {
      const listedFile = listedFilesByName.get(name);
      const listedBytes = listedFile ? await client.downloadFile(listedFile) : null;
      if (listedBytes) return listedBytes;
      for (const file of await client.findFiles(name)) {
        const bytes = await client.downloadFile(file);
        if (bytes) return bytes;
      }
      throw new CloudError('notFound', `No Drive file has the name ${name}`);
    },

    async deleteBlob(name) {
      for (const { id } of await client.findFiles(name)) await client.deleteFile(id);
    },
  };
}
