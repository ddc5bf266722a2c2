import type { Page } from 'playwright-core';

/** Presses the first button of the current screen whose name contains `name`. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function signInToDemo(page: Page) {
  await pressButton(page, 'Try demo');
  await waitForText(page, /^Synced$/);
}

export async function drawSignature(page: Page) {
  const { x, y, width, height } = (await page.getByLabel('Signature area').boundingBox())!;
  await page.mouse.move(x + 0.1 * width, y + 0.6 * height);
  await page.mouse.down();
  await page.mouse.move(x + 0.3 * width, y + 0.3 * height, { steps: 8 });
  await page.mouse.move(x + 0.5 * width, y + 0.6 * height, { steps: 8 });
  await page.mouse.move(x + 0.9 * width, y + 0.4 * height, { steps: 8 });
  await page.mouse.up();
}
