import type { BlobStore } from '../blobStore';
import {
  createErrorResponse,
  createJsonResponse,
  MOCK_PERMISSION_ID,
} from './testing/mockDriveApi';
import { startMockDriveServer, type MockDriveServer } from './testing/mockDriveServer';

const CONTENT = Uint8Array.from({ length: 256 }, (_, index) => index);

let server: MockDriveServer;
let blobStore: BlobStore;

beforeEach(async () => {
  server = await startMockDriveServer();
  blobStore = server.createBlobStore();
});

afterEach(() => server.close());

describe('getAccount', () => {
  it("identifies the account by the user's permissionId", async () => {
    expect(await blobStore.getAccount()).toEqual({ id: MOCK_PERMISSION_ID });
  });
});

describe('listBlobs', () => {
  it('returns an empty array when Drive has no files', async () => {
    expect(await blobStore.listBlobs()).toEqual([]);
  });

  it('lists more files than fit in one page', async () => {
    const expectedNames = Array.from({ length: 2001 }, (_, index) => `batch-${index}`);
    expectedNames.forEach((name) => server.api.addFile(name, CONTENT));
    expect(await blobStore.listBlobs()).toEqual(expectedNames);
  });

  it('continues after a short page', async () => {
    server.api.maxPageSize = 1;
    ['a', 'b', 'c'].forEach((name) => server.api.addFile(name, CONTENT));
    expect(await blobStore.listBlobs()).toEqual(['a', 'b', 'c']);
  });

  it('continues after an empty page that has a nextPageToken', async () => {
    server.api.addFile('a', CONTENT);
    server.queueFault(createJsonResponse({ files: [], nextPageToken: '0' }));
    expect(await blobStore.listBlobs()).toEqual(['a']);
  });

  it('returns a duplicate name once', async () => {
    ['a', 'b', 'a'].forEach((name) => server.api.addFile(name, CONTENT));
    expect(await blobStore.listBlobs()).toEqual(['a', 'b']);
  });

  it('rejects instead of returning a partial listing when a later page fails', async () => {
    server.queueFault(createJsonResponse({ files: [{ id: '1', name: 'a' }], nextPageToken: '1' }));
    server.queueFault(createErrorResponse(500, 'backendError'));
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ code: 'retryLater' });
  });

  it('rejects a listing that Drive marks as incomplete', async () => {
    server.queueFault(createJsonResponse({ files: [], incompleteSearch: true }));
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ code: 'retryLater' });
  });

  it('does not read a successful response that is not JSON as an empty cloud', async () => {
    server.queueFault({ status: 200, body: '<html>Sign in to Wi-Fi</html>' });
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('putBlob', () => {
  it('creates the file in the app data folder', async () => {
    await blobStore.putBlob('a', CONTENT);
    expect(server.api.files).toMatchObject([{ name: 'a', parent: 'appDataFolder' }]);
  });

  it('creates no duplicate when it is repeated after a lost response', async () => {
    server.queueFault('dropResponse', 'POST');
    await expect(blobStore.putBlob('a', CONTENT)).rejects.toMatchObject({ code: 'offline' });
    await blobStore.putBlob('a', CONTENT);
    expect(server.api.files).toHaveLength(1);
  });

  it('rejects with full when the storage quota is exceeded', async () => {
    server.api.isStorageFull = true;
    await expect(blobStore.putBlob('a', CONTENT)).rejects.toMatchObject({ code: 'full' });
  });

  it('succeeds for an existing name when the storage quota is exceeded', async () => {
    server.api.addFile('a', CONTENT);
    server.api.isStorageFull = true;
    await expect(blobStore.putBlob('a', CONTENT)).resolves.toBeUndefined();
  });
});

describe('getBlob', () => {
  it.each([
    ['every byte value', CONTENT],
    ['no bytes', new Uint8Array()],
    ['a view into a larger buffer', CONTENT.subarray(10, 20)],
  ])('returns %s as another device stored it', async (_, bytes) => {
    await server.createBlobStore().putBlob('a', bytes);
    expect(await blobStore.getBlob('a')).toEqual(bytes);
  });

  it('rejects a response that is shorter than the file', async () => {
    server.api.addFile('a', CONTENT);
    await blobStore.listBlobs();
    server.queueFault({ status: 200, body: CONTENT.subarray(0, 100) });
    await expect(blobStore.getBlob('a')).rejects.toMatchObject({ code: 'failed' });
  });

  it('downloads a listed blob with one request', async () => {
    server.api.addFile('a', CONTENT);
    await blobStore.listBlobs();
    server.requests.length = 0;
    await blobStore.getBlob('a');
    expect(server.requests).toHaveLength(1);
  });

  it('finds a blob that was deleted and uploaded again since the listing', async () => {
    server.api.addFile('a', CONTENT);
    await blobStore.listBlobs();
    server.api.files = [];
    server.api.addFile('a', CONTENT);
    expect(await blobStore.getBlob('a')).toEqual(CONTENT);
  });

  it('rejects with notFound for an unknown name', async () => {
    await expect(blobStore.getBlob('a')).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('deleteBlob', () => {
  it('deletes every file with the name and no other', async () => {
    ['a', 'b', 'a'].forEach((name) => server.api.addFile(name, CONTENT));
    await blobStore.deleteBlob('a');
    expect(server.api.files).toMatchObject([{ name: 'b' }]);
  });

  it('succeeds for an unknown name', async () => {
    await expect(blobStore.deleteBlob('a')).resolves.toBeUndefined();
  });

  it('succeeds when another device deletes the file first', async () => {
    server.api.addFile('a', CONTENT);
    server.queueFault(createErrorResponse(404, 'notFound'), 'DELETE');
    await expect(blobStore.deleteBlob('a')).resolves.toBeUndefined();
  });

  it('rejects when Drive fails to delete the file', async () => {
    server.api.addFile('a', CONTENT);
    server.queueFault(createErrorResponse(500, 'backendError'), 'DELETE');
    await expect(blobStore.deleteBlob('a')).rejects.toMatchObject({ code: 'retryLater' });
  });
});
