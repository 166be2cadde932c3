import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { GeneratedProject, ProjectChecks } from './generatedProject';

/** Returns one check for each platform that a module under `modules/` declares. */
export function createLocalModuleChecks({ directory }: GeneratedProject): ProjectChecks {
  const modulesDirectory = join(directory, 'modules');
  const moduleNames = readdirSync(modulesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

  const checks: ProjectChecks = {};
  for (const moduleName of moduleNames) {
    const configPath = join(modulesDirectory, moduleName, 'expo-module.config.json');
    const { platforms }: { platforms: string[] } = JSON.parse(readFileSync(configPath, 'utf8'));
    for (const declaredPlatform of platforms) {
      const platform = declaredPlatform === 'android' ? 'android' : 'ios';
      checks[`autolinking finds modules/${moduleName} on ${platform}`] = ({ linkedPackages }) =>
        assert.ok(linkedPackages[platform].has(moduleName), `${moduleName} is not linked`);
    }
  }
  return checks;
}
