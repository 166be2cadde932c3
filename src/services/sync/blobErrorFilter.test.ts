import { createBlobErrorFilter, MAX_SERVER_ERROR_COUNT } from './blobErrorFilter';
import { CloudError } from './blobStore';

test.each(['notFound', 'failed', 'retryLater'] as const)('skips a blob after %s', (code) => {
  expect(createBlobErrorFilter()(new CloudError(code, code))).toBe(true);
});

test.each(['offline', 'signedOut', 'full'] as const)('ends the series after %s', (code) => {
  expect(createBlobErrorFilter()(new CloudError(code, code))).toBe(false);
});

test('ends the series when the cloud names a delay', () => {
  expect(createBlobErrorFilter()(new CloudError('retryLater', '429', 1_000))).toBe(false);
});

test('ends the series when server errors exceed MAX_SERVER_ERROR_COUNT', () => {
  const isLimitedToBlob = createBlobErrorFilter();
  const serverError = new CloudError('retryLater', '500');
  for (let index = 0; index < MAX_SERVER_ERROR_COUNT; index++) isLimitedToBlob(serverError);
  expect(isLimitedToBlob(serverError)).toBe(false);
});
