import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { createFakeOdooServer } from '../../dev/odoo-server/createFakeOdooServer';
import { startHttpServer } from '../../dev/odoo-server/startHttpServer';

/** Metro builds each bundle during the first request for it. */
const BUNDLING_TIMEOUT_MS = 180_000;

export type Preview = Awaited<ReturnType<typeof openPreview>>;

function getChromiumPath() {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => ['chromium', 'google-chrome'].map((name) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('CHROMIUM_PATH is not set, and PATH has neither chromium nor google-chrome');
  return chromiumPath;
}

/** Opens the preview at `PREVIEW_URL` as a fresh install at phone size, with a fake Odoo server of its own. */
export async function openPreview({
  viewport = { width: 390, height: 844 },
  colorScheme = 'light' as 'light' | 'dark',
  locale = 'en-GB',
  fontScale = 1,
  camera = 'granted' as 'granted' | 'denied',
  odooServer = createFakeOdooServer({ getTime: Date.now, hasSampleData: true }),
} = {}) {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const httpServer = await startHttpServer({ odooServer, host: '127.0.0.1', port: 0 });
  const odooPort = (httpServer.address() as AddressInfo).port;
  const page = await browser.newPage({ viewport, colorScheme, locale, deviceScaleFactor: 2, isMobile: true });
  // Disconnects Fast Refresh, which would reload the page when a source file changes.
  await page.routeWebSocket(/./, () => {});

  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });

  async function close() {
    await browser.close();
    httpServer.close();
  }

  try {
    const url = `${process.env.PREVIEW_URL}/?odooPort=${odooPort}&fontScale=${fontScale}&camera=${camera}`;
    await page.goto(url, { timeout: BUNDLING_TIMEOUT_MS });
    await page.getByRole('textbox').first().waitFor({ timeout: BUNDLING_TIMEOUT_MS });
  } catch (error) {
    await close();
    throw new Error(`The preview did not start. errorMessages: ${errorMessages.join('\n')}`, { cause: error });
  }
  return { page, odooServer, errorMessages, close };
}
