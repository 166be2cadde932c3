import { createHash } from 'node:crypto';

import type { BlobStore } from '../blobStore';
import { MAX_MULTIPART_BYTES, UPLOAD_CHUNK_BYTES } from './driveUpload';
import { createErrorResponse } from './testing/mockDriveApi';
import { startMockDriveServer, type MockDriveServer } from './testing/mockDriveServer';

// A prime period makes a chunk at the wrong offset change the content.
const LARGE_CONTENT = new Uint8Array(MAX_MULTIPART_BYTES + 1).map((_, index) => index % 251);

let server: MockDriveServer;
let blobStore: BlobStore;

beforeEach(async () => {
  server = await startMockDriveServer();
  blobStore = server.createBlobStore();
});

afterEach(() => server.close());

function calculateHash(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function getStoredHashes(): string[] {
  return server.api.files.map(({ content }) => calculateHash(content));
}

function getUploadTypes(): (string | null)[] {
  return server.requests
    .filter(({ method }) => method === 'POST')
    .map(({ url }) => url.searchParams.get('uploadType'));
}

describe('upload type', () => {
  it('is multipart for 5 MB', async () => {
    await blobStore.putBlob('a', LARGE_CONTENT.subarray(0, MAX_MULTIPART_BYTES));
    expect(getUploadTypes()).toEqual(['multipart']);
  });

  it('is resumable above 5 MB', async () => {
    await blobStore.putBlob('a', LARGE_CONTENT);
    expect(getUploadTypes()).toEqual(['resumable']);
  });
});

describe('resumable upload', () => {
  it('stores the content unchanged under its name', async () => {
    await blobStore.putBlob('a', LARGE_CONTENT);
    expect(calculateHash(await blobStore.getBlob('a'))).toBe(calculateHash(LARGE_CONTENT));
  });

  it('continues from the last byte that Drive kept', async () => {
    server.api.maxAcceptedChunkBytes = UPLOAD_CHUNK_BYTES / 2;
    await blobStore.putBlob('a', LARGE_CONTENT);
    expect(getStoredHashes()).toEqual([calculateHash(LARGE_CONTENT)]);
  });

  it('resumes after the response to a chunk is lost', async () => {
    server.queueFault('dropResponse', 'PUT');
    await blobStore.putBlob('a', LARGE_CONTENT);
    expect(getStoredHashes()).toEqual([calculateHash(LARGE_CONTENT)]);
  });

  it('rejects with retryLater when Drive keeps nothing of a chunk', async () => {
    server.queueFault('dropRequest', 'PUT');
    await expect(blobStore.putBlob('a', LARGE_CONTENT)).rejects.toMatchObject({
      code: 'retryLater',
    });
  });

  it('rejects with offline when the status query fails too', async () => {
    server.queueFault('dropRequest', 'PUT');
    server.queueFault('dropRequest', 'PUT');
    await expect(blobStore.putBlob('a', LARGE_CONTENT)).rejects.toMatchObject({ code: 'offline' });
  });

  it.each([
    [404, 'notFound', 'retryLater'],
    [403, 'storageQuotaExceeded', 'full'],
    [503, 'backendError', 'retryLater'],
  ])('maps status %i with reason %s for a chunk to %s', async (status, reason, expectedCode) => {
    server.queueFault(createErrorResponse(status, reason), 'PUT');
    await expect(blobStore.putBlob('a', LARGE_CONTENT)).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('rejects with failed when the session has no URL', async () => {
    server.queueFault({ status: 200 }, 'POST');
    await expect(blobStore.putBlob('a', LARGE_CONTENT)).rejects.toMatchObject({ code: 'failed' });
  });

  it('does not send the access token to a session URL outside baseUrl', async () => {
    const otherServer = await startMockDriveServer();
    server.queueFault(
      { status: 200, headers: { Location: `${otherServer.baseUrl}/upload` } },
      'POST',
    );
    const error = await blobStore.putBlob('a', LARGE_CONTENT).catch((reason: unknown) => reason);
    await otherServer.close();
    expect(error).toMatchObject({ code: 'failed' });
    expect(otherServer.requests).toHaveLength(0);
  });
});
