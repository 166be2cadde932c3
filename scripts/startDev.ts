// Serves the dev entry to the browser preview and to a development build. Usage: npm run dev
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from './expoCli';

const port = process.env.PORT ?? '8081';
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

console.log(`
  Cairnbook dev entry
  Browser preview:  http://localhost:${port}  (one tab at a time; the first load builds for a minute or two)
  Phone:            open the development build and enter http://${lanAddress ?? 'localhost'}:${port}
`);

const expoArguments = ['start', '--dev-client', '--port', port, ...process.argv.slice(2)];
const server = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
  cwd: DEV_PROJECT_DIRECTORY,
  env: OFFLINE_EXPO_ENVIRONMENT,
  stdio: 'inherit',
});
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
