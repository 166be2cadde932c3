import { z } from 'zod';

import { CloudError, type CloudErrorCode } from '../blobStore';

export interface DriveResponse {
  status: number;
  headers: Pick<Headers, 'get'>;
  body: Uint8Array;
}

const RATE_LIMIT_REASONS = ['userRateLimitExceeded', 'rateLimitExceeded', 'dailyLimitExceeded'];

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export function parseResponseBody<Body>(response: DriveResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(decodeJson(response.body));
  if (!result.success) {
    throw new CloudError('failed', `Drive response body is invalid: ${result.error.message}`);
  }
  return result.data;
}

export function convertErrorResponse({ status, headers, body }: DriveResponse): CloudError {
  const errors = errorBodySchema.safeParse(decodeJson(body)).data?.error.errors ?? [];
  const reasons = errors.map(({ reason }) => reason);
  const retryAfterSeconds = Number(headers.get('Retry-After'));
  return new CloudError(
    getCloudErrorCode(status, reasons),
    `Drive responded with status ${status} and reasons [${reasons.join(', ')}]`,
    retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  );
}

function getCloudErrorCode(status: number, reasons: readonly string[]): CloudErrorCode {
  if (status === 401 || reasons.includes('insufficientPermissions')) return 'signedOut';
  if (reasons.includes('storageQuotaExceeded')) return 'full';
  if (reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason))) return 'retryLater';
  if (status === 408 || status === 429 || status >= 500) return 'retryLater';
  return status === 404 ? 'notFound' : 'failed';
}

/** Returns undefined when `body` is not JSON, such as the error page of a proxy. */
function decodeJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}
