// Usage: npm run test:e2e -- [file name prefix ...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { startPreviewServer } from './support/previewServer';

async function runTests(namePrefixes: readonly string[]): Promise<void> {
  const testPaths = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.e2e.ts'))
    .filter(
      (fileName) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => fileName.startsWith(prefix)),
    )
    .map((fileName) => join(__dirname, fileName));

  const server = await startPreviewServer();
  const runner = spawn(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-reporter=spec', ...testPaths],
    {
      env: { ...process.env, PREVIEW_URL: server.url },
      stdio: 'inherit',
    },
  );
  const [exitCode] = await once(runner, 'exit');
  server.stop();
  process.exitCode = exitCode ?? 1;
}

void runTests(process.argv.slice(2));
