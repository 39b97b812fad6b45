import type { Locator, Page } from '@playwright/test';

import { getButton, getField, getScreen, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const MAX_TAB_COUNT = 100;

async function tabToControl(page: Page, control: Locator) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach ${control}.`);
}

async function activateControl(page: Page, control: Locator, key = 'Enter') {
  await tabToControl(page, control);
  await page.keyboard.press(key);
}

test('onboarding and logging a session work by keyboard alone', async ({ page }) => {
  await openApp(page);

  await activateControl(page, getButton(page, 'Continue'));
  await activateControl(page, page.getByRole('radio', { name: /^Half/ }), 'Space');
  await activateControl(page, getButton(page, 'Start today'));
  await activateControl(page, getButton(page, 'Start my plan'));
  await activateControl(page, getButton(page, 'Start'));
  await tabToControl(page, getField(page, 'Sled push weight'));
  await page.keyboard.insertText('60');
  await activateControl(page, getButton(page, 'Complete'));
  await activateControl(page, getButton(page, 'Done'));
  await activateControl(page, page.getByRole('tab', { name: 'Log' }));

  await expect(getButton(page, /Half tier/)).toHaveCount(1);
  await expect(getScreen(page)).toContainText('60 kg');
});
