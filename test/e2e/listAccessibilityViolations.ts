import type Axe from 'axe-core';
import type { Page } from 'playwright-core';

declare const axe: typeof Axe;

/** Returns one line for each serious or critical finding of axe on the current screen. */
export async function listAccessibilityViolations(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
