import { z } from 'zod';

import { CloudError, hasCloudErrorCode } from '../blobStore';
import { parseResponseBody } from './driveResponse';
import { createDriveTransport, type DriveOptions } from './driveTransport';
import { uploadFile } from './driveUpload';

const FILES_PATH = '/drive/v3/files';
const MAX_PAGE_SIZE = 1000;

const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });
const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** In bytes. Drive sends it as a decimal string. */
  size: z.coerce.number().optional(),
});
const filePageSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
  incompleteSearch: z.boolean().optional(),
});

export type DriveFile = z.infer<typeof fileSchema>;

/** The Drive v3 calls for the app data folder. Every method rejects with `CloudError`. */
interface DriveClient {
  getUserId(): Promise<string>;
  listFiles(): Promise<DriveFile[]>;
  /** Drive allows several files with one name. */
  findFiles(name: string): Promise<DriveFile[]>;
  createFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves null when `file` no longer exists, and rejects when its content is incomplete. */
  downloadFile(file: DriveFile): Promise<Uint8Array | null>;
  /** Succeeds when `fileId` does not exist. */
  deleteFile(fileId: string): Promise<void>;
}

export function createDriveClient(options: DriveOptions): DriveClient {
  const transport = createDriveTransport(options);

  function getResource(path: string, parameters: Record<string, string>) {
    return transport.sendRequest({ method: 'GET', url: transport.createUrl(path, parameters) });
  }

  async function listAllPages(filter: { q?: string }): Promise<DriveFile[]> {
    const files: DriveFile[] = [];
    let pageToken: string | undefined;
    do {
      const response = await getResource(FILES_PATH, {
        spaces: 'appDataFolder',
        fields: 'nextPageToken,incompleteSearch,files(id,name,size)',
        // Oldest first, so that an upload from another phone does not shift the remaining pages.
        orderBy: 'modifiedTime',
        pageSize: String(MAX_PAGE_SIZE),
        ...filter,
        ...(pageToken && { pageToken }),
      });
      const page = parseResponseBody(response, filePageSchema);
      if (page.incompleteSearch) throw new CloudError('retryLater', 'incompleteSearch is true');
      files.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return files;
  }

  return {
    async getUserId() {
      const response = await getResource('/drive/v3/about', { fields: 'user(permissionId)' });
      return parseResponseBody(response, aboutSchema).user.permissionId;
    },

    listFiles: () => listAllPages({}),

    findFiles: (name) => listAllPages({ q: `name = '${name.replace(/['\\]/g, '\\$&')}'` }),

    async createFile(name, bytes) {
      await uploadFile(transport, name, bytes);
    },

    async downloadFile({ id, size }) {
      try {
        const { body } = await getResource(getFilePath(id), { alt: 'media' });
        // On Android, Expo's fetch resolves with the bytes it has when a connection drops mid-body.
        if (size !== undefined && body.length !== size) {
          throw new CloudError('failed', `body.length ${body.length} differs from size ${size}`);
        }
        return body;
      } catch (error) {
        if (hasCloudErrorCode(error, 'notFound')) return null;
        throw error;
      }
    },

    async deleteFile(fileId) {
      try {
        await transport.sendRequest({
          method: 'DELETE',
          url: transport.createUrl(getFilePath(fileId)),
        });
      } catch (error) {
        if (!hasCloudErrorCode(error, 'notFound')) throw error;
      }
    },
  };
}

function getFilePath(fileId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(fileId)}`;
}
