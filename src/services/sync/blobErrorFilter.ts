import type { CloudError } from './blobStore';

/** More server errors than this in one series of transfers indicate an outage. */
export const MAX_SERVER_ERROR_COUNT = 3;

/** Returns true when the series can skip the blob that failed with `error` and continue. */
export type BlobErrorFilter = (error: CloudError) => boolean;

/**
 * Creates the filter for one series of transfers. Every run transfers in the same order, so a blob
 * that always causes a server error or a timeout would otherwise block the rest permanently.
 */
export function createBlobErrorFilter(): BlobErrorFilter {
  let serverErrorCount = 0;
  return ({ code, retryAfterMs }) => {
    if (code === 'notFound' || code === 'failed') return true;
    if (code !== 'retryLater' || retryAfterMs !== undefined) return false;
    serverErrorCount += 1;
    return serverErrorCount <= MAX_SERVER_ERROR_COUNT;
  };
}
