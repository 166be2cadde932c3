// Generates the native projects in a temporary directory and checks what they declare.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ANDROID_CHECKS } from './checkPrebuild/androidChecks';
import { generateProject, type GeneratedProject } from './checkPrebuild/generatedProject';
import { IOS_CHECKS } from './checkPrebuild/iosChecks';
import { createLocalModuleChecks } from './checkPrebuild/localModuleChecks';

/** Prints each result and returns the number of failures. */
function runChecks(project: GeneratedProject): number {
  const checks = Object.entries({
    ...IOS_CHECKS,
    ...ANDROID_CHECKS,
    ...createLocalModuleChecks(project),
  });
  let failureCount = 0;
  for (const [title, check] of checks) {
    try {
      check(project);
      console.log(`ok    ${title}`);
    } catch (error) {
      failureCount += 1;
      console.log(`FAIL  ${title}\n${error}`);
    }
  }
  console.log(`prebuild: ${checks.length - failureCount} passed, ${failureCount} failed`);
  return failureCount;
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'cairnbook-prebuild-'));
try {
  process.exitCode = runChecks(generateProject(temporaryDirectory)) === 0 ? 0 : 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
