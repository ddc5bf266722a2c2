import { listAccessibilityViolations } from './listAccessibilityViolations';
import { openPreview, type Preview } from './openPreview';
import { pressButton, signInToDemo } from './pageActions';

const TASK_NAME = 'Annual boiler service';

/** Each screen's heading, and the buttons that lead to it from Today. */
const SCREENS: [string, (string | RegExp)[]][] = [
  ['Today', []],
  ['Search', ['Search']],
  ['Map', ['Map']],
  ['Settings', ['Settings']],
  ['Sync', ['Last sync']],
  [TASK_NAME, [TASK_NAME]],
  ['Description', [TASK_NAME, 'Edit description']],
  ['Job sheet', [TASK_NAME, 'Job sheet']],
  ['Sign-off', [TASK_NAME, 'Sign-off']],
  ['Photos', [TASK_NAME, 'Photos']],
  ['Parts', [TASK_NAME, 'Parts']],
  ['Scan', [TASK_NAME, 'Scan']],
  ['Time', [TASK_NAME, /^Time/]],
  ['Notes', [TASK_NAME, 'Notes']],
  ['History', [TASK_NAME, 'History']],
  ['Can’t finish', [TASK_NAME, 'Can’t finish']],
];

describe.each(['light', 'dark'] as const)('in the %s theme', (colorScheme) => {
  let preview: Preview;

  describe('signed out', () => {
    afterAll(() => preview.close());

    test('axe has no serious finding on Sign-in', async () => {
      preview = await openPreview({ colorScheme });

      expect(await listAccessibilityViolations(preview.page)).toEqual([]);
    });
  });

  describe('signed in', () => {
    beforeAll(async () => {
      preview = await openPreview({ colorScheme });
      await signInToDemo(preview.page);
    });

    beforeEach(() => preview.page.reload());

    afterAll(() => preview.close());

    test.each(SCREENS)('axe has no serious finding on %s', async (heading, buttonNames) => {
      const { page } = preview;
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
      await page.getByRole('heading', { name: heading }).first().waitFor();
      await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });

      expect(await listAccessibilityViolations(page)).toEqual([]);
    });
  });
});
