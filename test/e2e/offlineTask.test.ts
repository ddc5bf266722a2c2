import type { Page } from 'playwright-core';

import { MINUTE_MS } from '../../src/domain/time';
import { openPreview, type Preview } from './openPreview';
import { drawSignature, pressButton, signInToDemo, waitForText } from './pageActions';

const SAMPLE_TASK = { id: 1, name: 'Annual boiler service' };

let preview: Preview;

beforeEach(async () => {
  preview = await openPreview();
  await signInToDemo(preview.page);
  await pressButton(preview.page, SAMPLE_TASK.name);
});

afterEach(() => preview.close());

async function trackMinutes(page: Page, minuteCount: number) {
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await pressButton(page, 'Start');
  await page.getByRole('button', { name: 'Stop' }).first().waitFor();
  await page.clock.setSystemTime(startTime + minuteCount * MINUTE_MS);
  await pressButton(page, 'Stop');
}

async function fillAndSignWorksheet(page: Page) {
  await pressButton(page, 'Job sheet');
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('textbox', { name: 'System pressure' }).fill('1.4');
  await pressButton(page, /^Sign$/);
  await page.getByRole('heading', { name: 'Sign-off' }).waitFor();
  await pressButton(page, /^Sign$/);
  await page.getByRole('textbox', { name: 'Name of the signer' }).fill('Sample Customer');
  await drawSignature(page);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Back to job');
}

async function takePhoto(page: Page) {
  await pressButton(page, 'Photos');
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: 'Photo Found' }).waitFor();
  await pressButton(page, /^Back$/);
}

test('a task done offline reaches Odoo on reconnect', async () => {
  const { page, odooServer } = preview;
  await page.context().setOffline(true);
  await trackMinutes(page, 30);
  await takePhoto(page);
  await fillAndSignWorksheet(page);
  await pressButton(page, 'Mark done');
  await waitForText(page, 'Job marked done.');

  await page.context().setOffline(false);
  await waitForText(page, /^Synced$/);

  const { office } = odooServer;
  expect(office.getTask(SAMPLE_TASK.id)).toMatchObject({ status: 'done', signerName: 'Sample Customer' });
  expect(office.listTimeEntries(SAMPLE_TASK.id)).toMatchObject([{ unit_amount: 0.5 }]);
  expect(office.listWorksheets(SAMPLE_TASK.id)).toMatchObject([{ x_condition: 'good', x_pressure: 1.4 }]);
  expect(office.listAttachments(SAMPLE_TASK.id).filter(({ mimetype }) => mimetype === 'image/jpeg')).toHaveLength(1);
});

test('a running timer survives a reload', async () => {
  const { page } = preview;
  await pressButton(page, 'Start');
  await page.getByRole('button', { name: 'Stop' }).first().waitFor();

  await page.reload();

  await expect(page.getByText(/^Running:/).textContent()).resolves.toBe(`Running: ${SAMPLE_TASK.name}`);
});
