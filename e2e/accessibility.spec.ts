import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listOverflowingText, listSmallControls } from './support/layoutProblems';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has no axe violation, in light or dark`, async ({ page }) => {
    await openScreenState(page, state);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    }
  });

  test(`${stateName} fits a 320 px screen, with text at 100% or 200%`, async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await openScreenState(page, state);

    for (const fontSize of ['100%', '200%']) {
      await page.addStyleTag({ content: `html { font-size: ${fontSize} }` });
      await expect.poll(() => page.evaluate(listOverflowingText)).toEqual([]);
      expect(await page.evaluate(listSmallControls)).toEqual([]);
    }
  });
}
