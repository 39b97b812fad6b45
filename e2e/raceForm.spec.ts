import type { Page } from '@playwright/test';

import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import { RESULTS_PAGE_TEXT } from '@test/races/resultsPage';

import { getButton, getField, getScreen, readCollection } from './support/app';
import { expect, test } from './support/fixtures';
import { getSplitRow, openRaces } from './support/races';

const { totalSec, runSplitsSec, stationSplitsSec, transitionsSec } = SAMPLE_RACE;
const SAMPLE_TIMES = { totalSec, runSplitsSec, stationSplitsSec, transitionsSec };

async function pasteResults(page: Page, text: string) {
  await getButton(page, 'Paste results').click();
  await getField(page, 'Results text').fill(text);
  await getButton(page, 'Fill form').click();
}

async function saveAndReadRaces(page: Page) {
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Race saved' }).waitFor();
  return readCollection(page, 'raceResults');
}

test.beforeEach(async ({ page }) => {
  await openRaces(page);
  await getButton(page, 'Add race').click();
});

test.describe('typing', () => {
  test('takes every split from digits alone, moving focus by itself', async ({ page }) => {
    const splits = '450 440 520 350 550 640 550 620 600 510 550 220 600 630 640 1000 810';
    await getField(page, 'Total time').pressSequentially('14000\n');

    await page.keyboard.type(splits.replaceAll(' ', ''));

    expect(await saveAndReadRaces(page)).toMatchObject([SAMPLE_TIMES]);
  });

  test('keeps each time whole in any notation, and shows the sum', async ({ page }) => {
    await getField(page, 'Run 1').focus();

    for (const text of ['428', '4:31', '4.50', '12:05']) await page.keyboard.type(text);

    await expect(getField(page, 'Run 1')).toHaveValue('4:28');
    await expect(getField(page, 'Ski erg')).toHaveValue('4:31');
    await expect(getField(page, 'Run 2')).toHaveValue('4:50');
    await expect(getField(page, 'Sled push')).toHaveValue('12:05');
    await expect(getScreen(page)).toContainText('25:54Sum of 4 of 16 splits');
  });

  test('skips no field when Next follows a split from habit', async ({ page }) => {
    await page.clock.setFixedTime('2027-01-11T09:05:00Z');

    await getField(page, 'Run 1').pressSequentially('428\n');

    await expect(getField(page, 'Ski erg')).toBeFocused();
  });

  test('returns to an impossible time on Save, and names the cause', async ({ page }) => {
    await getField(page, 'Row').fill('4:60');
    await getField(page, 'Total time').fill('1:40:00');

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toHaveText('Seconds must be under 60.');
    await expect(getField(page, 'Row')).toBeFocused();
  });

  test('offers 1:30:00 for a total of 1:30', async ({ page }) => {
    await getField(page, 'Total time').pressSequentially('1:30\n');

    await getButton(page, 'Use 1:30:00').click();

    await expect(getField(page, 'Total time')).toHaveValue('1:30:00');
  });

  test('refuses a date in the future', async ({ page }) => {
    await getField(page, 'Total time').fill('1:40:00');
    await page.getByLabel('Date').fill('2027-01-12');

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('in the future');
    expect(await readCollection(page, 'raceResults')).toEqual([]);
  });
});

test.describe('pasting', () => {
  test('fills the form from the results page', async ({ page }) => {
    await pasteResults(page, RESULTS_PAGE_TEXT);

    await expect(page.getByRole('status')).toHaveText(
      'Read 16 of 16 splits, transitions and the total.',
    );
    expect(await saveAndReadRaces(page)).toMatchObject([SAMPLE_TIMES]);
  });

  test('says what it did not read, and leaves that field blank', async ({ page }) => {
    await pasteResults(page, `${RESULTS_PAGE_TEXT}\nrow 4:55`);

    await expect(page.getByRole('alert')).toContainText('Row has both 5:10 and 4:55.');
    await expect(getScreen(page)).toContainText('Not read: Row.');
    await expect(getField(page, 'Row')).toBeEmpty();
  });

  test('refuses text over 50,000 characters at once', async ({ page }) => {
    await getButton(page, 'Paste results').click();

    await getField(page, 'Results text').fill('x'.repeat(50_001));

    await expect(page.getByRole('alert')).toContainText('50,000 characters');
  });
});

test.describe('splits that fall short of the total', () => {
  test.beforeEach(async ({ page }) => {
    await pasteResults(page, RESULTS_PAGE_TEXT);
    await getField(page, 'Transitions').clear();
  });

  test('get a warning that does not block saving', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText('8:10 short of the total');

    expect(await saveAndReadRaces(page)).toMatchObject([{ transitionsSec: null }]);
  });

  test('can be counted as transitions in one tap', async ({ page }) => {
    await getButton(page, 'Count it as transitions').click();

    await expect(getField(page, 'Transitions')).toHaveValue('8:10');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test('asks before leaving a changed form', async ({ page }) => {
  await getField(page, 'Run 1').fill('4:28');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Run 1')).toHaveValue('4:28');
});

test('asks before the browser’s back button leaves a changed form', async ({ page }) => {
  await getField(page, 'Run 1').pressSequentially('4:28');

  // The navigation is cancelled, so the promise never resolves.
  page.goBack().catch(() => null);
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Run 1')).toHaveValue('4:28');
});

test('saves nothing when changes are discarded', async ({ page }) => {
  await getField(page, 'Total time').fill('1:40:00');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page).toHaveURL('/races');
  expect(await readCollection(page, 'raceResults')).toEqual([]);
});

test('offers to set the goal from a saved race', async ({ page }) => {
  await getField(page, 'Total time').fill('1:40:00');
  await getButton(page, 'Save').click();

  await page.getByRole('radio', { name: '3% faster' }).click();

  await expect(getSplitRow(page, 'Wall balls')).toContainText('1:37:00');
});
