import type { Page } from '@playwright/test';

import { SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';

import { getButton, getField, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

const FILLER_KEY = 'filler';

/** Fills the browser's real quota to the last character. */
async function openAppWithFullStorage(page: Page, path: string) {
  await openApp(page, { collections: SAMPLE_COLLECTIONS, path });
  await page.evaluate((key) => {
    let length = 0;
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem(key, 'x'.repeat(length + step));
        length += step;
      } catch {
        // Over the quota, so try a smaller step.
      }
    }
  }, FILLER_KEY);
}

test('Complete reports full storage, keeps the entries and works once there is room', async ({
  page,
}) => {
  await openAppWithFullStorage(page, '/session/full-w01-d4');
  await getField(page, 'Notes').fill('No room for this');

  await getButton(page, 'Complete').click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(getField(page, 'Notes')).toHaveValue('No room for this');
  expect(await readCollection(page, 'completions')).toEqual(SAMPLE_COLLECTIONS.completions);

  await page.evaluate((key) => localStorage.removeItem(key), FILLER_KEY);
  await getButton(page, 'Complete').click();

  await expect(getButton(page, 'Share')).toBeVisible();
  expect((await readCollection(page, 'completions')).at(-1)?.note).toBe('No room for this');
});

test('a log entry can be deleted from full storage', async ({ page }) => {
  const [deleted, ...expected] = SAMPLE_COLLECTIONS.completions;
  await openAppWithFullStorage(page, `/entry/${deleted?.id}`);

  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => readCollection(page, 'completions')).toEqual(expected);
});

test('all data can be deleted from full storage, leaving keys that are not the app’s', async ({
  page,
}) => {
  await openAppWithFullStorage(page, '/settings');

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'Continue')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([FILLER_KEY]);
});
