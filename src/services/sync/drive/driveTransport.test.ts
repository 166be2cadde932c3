import { CloudError, type BlobStore } from '../blobStore';
import type { AccessTokenSource } from './googleAuthorization';
import { createErrorResponse, MOCK_ACCESS_TOKEN } from './testing/mockDriveApi';
import { startMockDriveServer, type MockDriveServer } from './testing/mockDriveServer';

let server: MockDriveServer;
let blobStore: BlobStore;

beforeEach(async () => {
  server = await startMockDriveServer();
  blobStore = server.createBlobStore();
});

afterEach(() => server.close());

/** Like Google Play services, returns the same token until that token is cleared. */
function createTokenSource(initialTokens: string[]): AccessTokenSource {
  let tokens = initialTokens;
  return {
    async getAccessToken() {
      if (!tokens[0]) throw new CloudError('signedOut', 'tokens is empty');
      return tokens[0];
    },
    async clearAccessToken(accessToken) {
      tokens = tokens.filter((token) => token !== accessToken);
    },
  };
}

describe('authorization', () => {
  it('clears a token that gets a 401 and repeats the request with a new one', async () => {
    const tokenSource = createTokenSource(['expired', MOCK_ACCESS_TOKEN]);
    expect(await server.createBlobStore({ tokenSource }).listBlobs()).toEqual([]);
  });

  it('rejects with signedOut after a second 401', async () => {
    const tokenSource = createTokenSource(['expired', 'revoked', MOCK_ACCESS_TOKEN]);
    await expect(server.createBlobStore({ tokenSource }).listBlobs()).rejects.toMatchObject({
      code: 'signedOut',
    });
  });

  it('sends no request without a grant', async () => {
    const tokenSource = createTokenSource([]);
    await expect(server.createBlobStore({ tokenSource }).getAccount()).rejects.toMatchObject({
      code: 'signedOut',
    });
    expect(server.requests).toEqual([]);
  });
});

describe('error responses', () => {
  it.each([
    [400, 'badRequest', 'failed'],
    [403, 'storageQuotaExceeded', 'full'],
    [403, 'userRateLimitExceeded', 'retryLater'],
    [403, 'rateLimitExceeded', 'retryLater'],
    [403, 'dailyLimitExceeded', 'retryLater'],
    [403, 'insufficientPermissions', 'signedOut'],
    [403, 'domainPolicy', 'failed'],
    [429, 'rateLimitExceeded', 'retryLater'],
    [500, 'backendError', 'retryLater'],
    [503, 'backendError', 'retryLater'],
  ])('maps status %i with reason %s to %s', async (status, reason, expectedCode) => {
    server.queueFault(createErrorResponse(status, reason));
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ code: expectedCode });
  });

  it.each([429, 502])('maps status %i with an HTML body to retryLater', async (status) => {
    server.queueFault({ status, body: '<html></html>' });
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ code: 'retryLater' });
  });

  it('reports Retry-After in milliseconds', async () => {
    server.queueFault({ status: 429, headers: { 'Retry-After': '30' } });
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ retryAfterMs: 30_000 });
  });

  it('reports no delay without Retry-After', async () => {
    server.queueFault({ status: 429 });
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ retryAfterMs: undefined });
  });
});

describe('connection failures', () => {
  it('rejects with offline when the connection closes', async () => {
    server.queueFault('dropRequest');
    await expect(blobStore.listBlobs()).rejects.toMatchObject({ code: 'offline' });
  });

  it('rejects with retryLater when Drive never responds', async () => {
    server.queueFault('neverRespond');
    const listing = server.createBlobStore({ requestTimeoutMs: 20 }).listBlobs();
    await expect(listing).rejects.toMatchObject({ code: 'retryLater' });
  });

  it('rejects with retryLater when the token source never responds', async () => {
    const tokenSource = {
      ...createTokenSource([]),
      getAccessToken: () => new Promise<string>(() => {}),
    };
    const listing = server.createBlobStore({ requestTimeoutMs: 1, tokenSource }).listBlobs();
    await expect(listing).rejects.toMatchObject({ code: 'retryLater' });
  });
});
