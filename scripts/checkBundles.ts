// Exports the production bundles into output/bundles and checks their content and size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { findBundleViolations, type Bundle } from './checkBundles/bundleRules';

const REPOSITORY_ROOT = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'output/bundles');
const PLATFORMS = ['ios', 'android'] as const;
// The Linux build of the Hermes compiler runs only on x64.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeArguments = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  execFileSync(
    join(REPOSITORY_ROOT, 'node_modules/.bin/expo'),
    [
      'export',
      ...platformArguments,
      ...bytecodeArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}

function readBundle(platform: Platform): Bundle {
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { sizeBytes: statSync(bundlePath).size, sources };
}

exportBundles();
const formatName = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript (bytecode not measured)';
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  const megabytes = (bundle.sizeBytes / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of ${formatName}, ${bundle.sources.length} modules`);
  for (const violation of findBundleViolations(bundle)) {
    console.error(`FAIL  ${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
