import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import expectedResults from '@/domain/imports/gpx/testing/fixtures/expected.json';

const PROJECT_DIRECTORY = join(__dirname, '..');
const FIXTURE_DIRECTORY = join(PROJECT_DIRECTORY, 'src/domain/imports/gpx/testing/fixtures');
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'import-preview-'));

function runPreview(path: string, timeZone = 'UTC') {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/previewImport.ts', path],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return { status, output: JSON.parse(stdout) as unknown };
}

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each(['Pacific/Kiritimati', 'Europe/London', 'Pacific/Pago_Pago'])('in %s', (timeZone) => {
  it.each(['japan-early-start.gpx', 'night-climb.gpx', 'offset-times.gpx'] as const)(
    'prints the date at the summit for %s',
    (fileName) => {
      const result = runPreview(join(FIXTURE_DIRECTORY, fileName), timeZone);
      expect(result).toEqual({ status: 0, output: expectedResults[fileName] });
    },
  );
});

it('prints the error code and exits with 1 for a refused file', () => {
  const result = runPreview(join(FIXTURE_DIRECTORY, 'truncated.gpx'));
  expect(result).toEqual({ status: 1, output: { error: 'malformed' } });
});

it('prints an error for a missing file', () => {
  const result = runPreview(join(temporaryDirectory, 'missing.gpx'));
  expect(result).toEqual({ status: 1, output: { error: 'unreadable' } });
});

it('reads GPX content in a file named .csv', () => {
  const path = join(temporaryDirectory, 'track.csv');
  copyFileSync(join(FIXTURE_DIRECTORY, 'utf16-le.gpx'), path);
  expect(runPreview(path).output).toEqual(expectedResults['utf16-le.gpx']);
});

it('reads CSV content in a file named .gpx', () => {
  const path = join(temporaryDirectory, 'log.gpx');
  writeFileSync(path, 'date,peak\r\n2024-06-15,Ben Nevis\r\n');
  expect(runPreview(path).output).toEqual({
    days: [{ date: '2024-06-15', peakIds: ['dobih-278'] }],
    unresolvedRowCount: 0,
  });
});
