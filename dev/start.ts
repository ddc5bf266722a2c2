// `npm run dev`: starts the fake Odoo server, then Expo on the dev entry. Further arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

import { createFakeOdooServer } from './odoo-server/createFakeOdooServer';
import { startHttpServer } from './odoo-server/startHttpServer';
import { FAKE_ODOO_PORT } from './routeDemoRequests';

async function startDevelopmentServers(): Promise<void> {
  // The development build reads its settings from the root project, but Expo would look for them in dev/.
  if (existsSync('.env.local')) process.loadEnvFile('.env.local');

  const odooServer = createFakeOdooServer({ getTime: Date.now, hasSampleData: true });
  await startHttpServer({ odooServer, port: FAKE_ODOO_PORT });
  console.log(`Back office of the fake Odoo: http://localhost:${FAKE_ODOO_PORT}`);

  const expoArguments = ['start', __dirname, '--dev-client', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], { stdio: 'inherit' });
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode));
}

void startDevelopmentServers();
