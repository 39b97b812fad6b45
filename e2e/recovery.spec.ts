import type { Page } from '@playwright/test';

import { buildHistory } from '@dev/scenarios/buildHistory';
import { SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';

import { getButton, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

function getTitle(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

function readStorage(page: Page) {
  return page.evaluate(() => ({ ...localStorage }));
}

async function truncateStoredLog(page: Page) {
  await openApp(page, { collections: SAMPLE_COLLECTIONS });
  await expect(getTitle(page)).toHaveText('Today');
  await page.evaluate(
    (key) => localStorage.setItem(key, localStorage[key].slice(0, -20)),
    'sledline/completions',
  );
}

test('a truncated log is left untouched by a launch and a retry', async ({ page }) => {
  await truncateStoredLog(page);
  const expected = await readStorage(page);

  await page.reload();
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('alert')).toContainText('still can’t be read');
  expect(await readStorage(page)).toEqual(expected);
});

test('resetting a truncated log keeps the races', async ({ page }) => {
  await truncateStoredLog(page);
  await page.reload();

  await getButton(page, 'Reset this data').click();
  await getButton(page, 'Reset').click();

  await expect(getTitle(page)).toHaveText('Today');
  expect(await readCollection(page, 'raceResults')).toEqual(SAMPLE_COLLECTIONS.raceResults);
});

test('a render error leads back to Today', async ({ page, pageProblems }) => {
  await openApp(page, { collections: buildHistory() });
  await page.evaluate(() => {
    const createElement = document.createElement.bind(document);
    document.createElement = (tagName: string) => {
      if (tagName === 'textarea') throw new Error('Cannot create the note field.');
      return createElement(tagName);
    };
  });
  await getButton(page, 'Start').click();
  await expect(getTitle(page)).toHaveText('Something went wrong');

  await getButton(page, 'Go to Today').click();

  await expect(getTitle(page)).toHaveText('Today');
  for (const problem of pageProblems.splice(0)) expect(problem).toContain('the note field');
});

test('an unknown address leads back to Today', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), path: '/nowhere' });

  await getButton(page, 'Go to Today').click();

  await expect(getTitle(page)).toHaveText('Today');
  await expect(page).toHaveURL('/');
});
