import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const SOURCE_DIRECTORY = join(__dirname, '../src');
const TEST_PATH_PATTERN = /\.test\.tsx?$|(^|\/)testing\//;
const NETWORK_API_PATTERN = /\b(fetch[(,]|XMLHttpRequest|WebSocket|downloadFileAsync)/;
const TELEMETRY_PACKAGE_PATTERN =
  /analytics|amplitude|bugsnag|crashlytics|datadog|firebase|mixpanel|posthog|sentry|^expo-(insights|updates)$/;

function listProductionSourcePaths(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (path) => /\.tsx?$/.test(path) && !TEST_PATH_PATTERN.test(path),
  );
}

test('only the sync adapters send HTTP requests', () => {
  const requestingPaths = listProductionSourcePaths().filter((path) =>
    NETWORK_API_PATTERN.test(readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')),
  );
  expect(requestingPaths.sort()).toEqual([
    'services/sync/createCloudProvider.ts',
    'services/sync/drive/driveTransport.ts',
  ]);
});

test('no dependency is a known analytics, crash reporting or update service', () => {
  const packageNames = Object.keys(dependencies);
  expect(packageNames.filter((name) => TELEMETRY_PACKAGE_PATTERN.test(name))).toEqual([]);
});
