// Exports the production bundles into output/bundles and checks their content and size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { findBundleViolations, type Bundle } from './checkBundles/bundleRules';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_ROOT } from './expoCli';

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
  const outputArguments = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...platformArguments, ...bytecodeArguments, ...outputArguments],
    { cwd: REPOSITORY_ROOT, env: OFFLINE_EXPO_ENVIRONMENT, stdio: 'inherit' },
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
