import { request as createRequest, type IncomingMessage } from 'node:http';
import { arrayBuffer } from 'node:stream/consumers';

import type { DriveOptions } from '../driveTransport';

/** Under Jest the global `fetch` is Expo's, and its mocked native half opens no socket. */
export const fetchOverHttp: DriveOptions['fetch'] = async (url, init) => {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = {
      method: init.method,
      headers: Object.fromEntries(new Headers(init.headers)),
      signal: init.signal ?? undefined,
      agent: false,
    };
    createRequest(url, options, resolve).on('error', reject).end(init.body);
  });
  return {
    status: response.statusCode ?? 0,
    headers: new Headers(
      Object.entries(response.headers).map(([name, value]): [string, string] => [
        name,
        String(value),
      ]),
    ),
    arrayBuffer: () => arrayBuffer(response),
  };
};
