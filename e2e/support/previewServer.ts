import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import {
  DEV_PROJECT_DIRECTORY,
  EXPO_CLI_PATH,
  OFFLINE_EXPO_ENVIRONMENT,
  REPOSITORY_ROOT,
} from '../../scripts/expoCli';

const EXPORT_DIRECTORY = join(DEV_PROJECT_DIRECTORY, 'dist');

export const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'output');

/** Exports the dev entry and serves it on loopback, unless PREVIEW_URL names a running preview. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };

  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: OFFLINE_EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => void server.close() };
}
