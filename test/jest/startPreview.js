const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const { retry } = require('es-toolkit');

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Jest's global setup. Runs the script of `npm run dev` until Jest exits, unless `PREVIEW_URL` names a running one. */
module.exports = async function startPreview() {
  if (process.env.PREVIEW_URL) return;

  const port = await findFreePort();
  const devProcess = spawn(process.execPath, ['--import=tsx', 'dev/start.ts', '--localhost', '--port', port], {
    env: {
      ...process.env,
      NODE_ENV: 'development',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_FAKE_ODOO_PORT: '0',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  devProcess.unref();
  process.on('exit', () => devProcess.kill());

  process.env.PREVIEW_URL = `http://localhost:${port}`;
  await retry(() => fetch(process.env.PREVIEW_URL), { retries: 240, delay: 500 });
};
