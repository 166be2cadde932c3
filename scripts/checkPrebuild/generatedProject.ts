import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_ROOT } from '../expoCli';

const PREBUILD_INPUT_PATHS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets/images',
  'modules',
  'plugins',
  'src/i18n',
  'src/theme',
];

// Prebuild only writes these values into project files; nothing is requested.
const PRODUCTION_ENVIRONMENT = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  EAS_BUILD_PROFILE: 'production',
  PRIVACY_URL: 'https://example.com/privacy',
  TERMS_URL: 'https://example.com/terms',
};

/** The directory of each native dependency that a platform links, keyed by package name. */
type LinkedPackages = Map<string, string>;

export interface GeneratedProject {
  directory: string;
  linkedPackages: { ios: LinkedPackages; android: LinkedPackages };
}

/** Assertions keyed by title. Each throws when `project` violates it. */
export type ProjectChecks = Record<string, (project: GeneratedProject) => void>;

interface ExpoModuleListing {
  modules: {
    packageName: string;
    pods?: { podspecDir: string }[];
    projects?: { sourceDir: string }[];
  }[];
}

interface ReactNativeListing {
  dependencies: Record<
    string,
    { root: string; platforms: { android?: { sourceDir: string } | null } }
  >;
}

function runPackageBinary(directory: string, binaryName: string, args: string[]): string {
  return execFileSync(join(REPOSITORY_ROOT, 'node_modules/.bin', binaryName), args, {
    cwd: directory,
    env: PRODUCTION_ENVIRONMENT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function listLinkedPackages(directory: string, platform: 'ios' | 'android'): LinkedPackages {
  const runAutolinking = (command: string) =>
    runPackageBinary(directory, 'expo-modules-autolinking', [
      command,
      '--platform',
      platform,
      '--json',
    ]);
  const { modules }: ExpoModuleListing = JSON.parse(runAutolinking('resolve'));
  const { dependencies }: ReactNativeListing = JSON.parse(runAutolinking('react-native-config'));

  const linkedPackages: LinkedPackages = new Map();
  for (const [packageName, { root, platforms }] of Object.entries(dependencies)) {
    linkedPackages.set(packageName, platforms.android?.sourceDir ?? root);
  }
  for (const { packageName, pods, projects } of modules) {
    const sourceDirectory = projects?.[0]?.sourceDir ?? pods?.[0]?.podspecDir;
    if (sourceDirectory !== undefined) linkedPackages.set(packageName, sourceDirectory);
  }
  return linkedPackages;
}

/** Writes the production iOS and Android projects into the empty `directory`. Compiles nothing. */
export function generateProject(directory: string): GeneratedProject {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    const sourcePath = join(REPOSITORY_ROOT, inputPath);
    if (existsSync(sourcePath)) cpSync(sourcePath, join(directory, inputPath), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(directory, 'node_modules'));
  runPackageBinary(directory, 'expo', ['prebuild', '--no-install']);
  return {
    directory,
    linkedPackages: {
      ios: listLinkedPackages(directory, 'ios'),
      android: listLinkedPackages(directory, 'android'),
    },
  };
}
