import { applyTimeout } from '../../timeout';
import { CloudError } from '../blobStore';
import { convertErrorResponse, type DriveResponse } from './driveResponse';
import type { AccessTokenSource } from './googleAuthorization';

export interface DriveOptions {
  /** The API's origin, without a trailing slash. */
  baseUrl: string;
  fetch(
    url: string,
    init: RequestInit,
  ): Promise<Pick<Response, 'status' | 'headers' | 'arrayBuffer'>>;
  /** Limits one request, from reading the access token to the end of the response body. */
  requestTimeoutMs: number;
  tokenSource: AccessTokenSource;
}

interface DriveRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface DriveTransport {
  createUrl(path: string, parameters?: Record<string, string>): string;
  /** Resolves for a status below 400, and otherwise rejects with `CloudError`. */
  sendRequest(request: DriveRequest): Promise<DriveResponse>;
}

export function createDriveTransport(options: DriveOptions): DriveTransport {
  const { baseUrl, fetch, requestTimeoutMs, tokenSource } = options;

  async function fetchResponse(request: DriveRequest, accessToken: string, signal: AbortSignal) {
    try {
      const response = await fetch(request.url, {
        method: request.method,
        headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
        body: request.body,
        credentials: 'omit',
        signal,
      });
      const body = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body };
    } catch (error) {
      throw new CloudError('offline', String(error));
    }
  }

  /** Google Play services keeps returning an expired or revoked token until it is cleared. */
  async function fetchWithTokenRefresh(request: DriveRequest, signal: AbortSignal) {
    const accessToken = await tokenSource.getAccessToken();
    const response = await fetchResponse(request, accessToken, signal);
    if (response.status !== 401) return response;
    await tokenSource.clearAccessToken(accessToken);
    return fetchResponse(request, await tokenSource.getAccessToken(), signal);
  }

  async function fetchWithTimeout(request: DriveRequest): Promise<DriveResponse> {
    const abortController = new AbortController();
    try {
      return await applyTimeout(
        fetchWithTokenRefresh(request, abortController.signal),
        requestTimeoutMs,
        () => new CloudError('retryLater', `Request exceeded requestTimeoutMs ${requestTimeoutMs}`),
      );
    } catch (error) {
      abortController.abort();
      throw error;
    }
  }

  return {
    createUrl(path, parameters) {
      return baseUrl + path + (parameters ? `?${new URLSearchParams(parameters)}` : '');
    },

    async sendRequest(request) {
      // The URL of an upload session comes from a response header.
      if (!request.url.startsWith(`${baseUrl}/`)) {
        throw new CloudError('failed', `Request url is outside baseUrl ${baseUrl}`);
      }
      const response = await fetchWithTimeout(request);
      if (response.status >= 400) throw convertErrorResponse(response);
      return response;
    },
  };
}
