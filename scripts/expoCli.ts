import { join } from 'node:path';

export const REPOSITORY_ROOT = join(__dirname, '..');
export const DEV_PROJECT_DIRECTORY = join(REPOSITORY_ROOT, 'dev');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs Expo CLI with no account, no telemetry and no DevTools download. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};
