import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { BlobStore } from '../../blobStore';
import { createDriveBlobStore } from '../driveBlobStore';
import type { DriveOptions } from '../driveTransport';
import { fetchOverHttp } from './fetchOverHttp';
import {
  MOCK_ACCESS_TOKEN,
  MockDriveApi,
  type MockRequest,
  type MockResponse,
} from './mockDriveApi';

/** `dropRequest` closes the socket before the API sees the request, and `dropResponse` after. */
type MockFault = MockResponse | 'dropRequest' | 'dropResponse' | 'neverRespond';

export interface MockDriveServer {
  baseUrl: string;
  api: MockDriveApi;
  requests: MockRequest[];
  /** Applies `fault` to the next request with `method`, or to the next request of any method. */
  queueFault(fault: MockFault, method?: string): void;
  createBlobStore(options?: Partial<DriveOptions>): BlobStore;
  close(): Promise<void>;
}

/** Serves `MockDriveApi` on a free loopback port. */
export async function startMockDriveServer(): Promise<MockDriveServer> {
  const api = new MockDriveApi();
  const requests: MockRequest[] = [];
  const queuedFaults: { fault: MockFault; method?: string }[] = [];

  function takeFault(request: MockRequest): MockFault | undefined {
    const index = queuedFaults.findIndex(({ method }) => !method || method === request.method);
    return index === -1 ? undefined : queuedFaults.splice(index, 1)[0]?.fault;
  }

  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method ?? '',
      url: new URL(`http://${incoming.headers.host}${incoming.url}`),
      headers: incoming.headers,
      body: await buffer(incoming),
    };
    requests.push(request);
    const fault = takeFault(request);
    if (fault === 'neverRespond') return;
    if (fault === 'dropResponse') api.handleRequest(request);
    if (fault === 'dropRequest' || fault === 'dropResponse') {
      outgoing.destroy();
      return;
    }
    const { status, headers, body } = fault ?? api.handleRequest(request);
    outgoing.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const baseUrl = `http://127.0.0.1:${port}`;

  return {
    baseUrl,
    api,
    requests,
    queueFault: (fault, method) => void queuedFaults.push({ fault, method }),
    createBlobStore: (options) =>
      createDriveBlobStore({
        baseUrl,
        fetch: fetchOverHttp,
        requestTimeoutMs: 60_000,
        tokenSource: {
          getAccessToken: async () => MOCK_ACCESS_TOKEN,
          clearAccessToken: async () => {},
        },
        ...options,
      }),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
