import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { getButton, getField, getScreen, openTab, readCollection } from './support/app';
import { expect, test } from './support/fixtures';
import { getSplitRow, openRaces } from './support/races';

const PREVIOUS_RACE = {
  ...SAMPLE_RACE,
  id: 'previous-race',
  eventName: 'Spring Open',
  date: '2026-04-12',
  totalSec: 6080,
  runSplitsSec: SAMPLE_RACE.runSplitsSec.map((splitSec) => splitSec! + 10),
};

test.beforeEach(async ({ page }) => {
  await openRaces(page, [PREVIOUS_RACE, SAMPLE_RACE]);
  await getButton(page, /^Autumn Indoor Open/).click();
});

test('compares the result with its division', async ({ page }) => {
  await expect(getScreen(page)).toContainText('Ahead of about 26% of Open Men');
  await expect(getSplitRow(page, 'Wall balls, 10:00, 1:16 slower than typical')).toBeVisible();
});

test('names the three segments with most time to gain', async ({ page }) => {
  const gains = page.getByRole('list', { name: 'Most time to gain' }).getByRole('listitem');

  await expect(gains).toContainText(['Wall balls', 'Sled pull', 'Sled push']);
});

test('shows the change from the previous race', async ({ page }) => {
  await openTab(page, 'Previous');

  await expect(getScreen(page)).toContainText('1:20 faster than Spring Open');
  await expect(getSplitRow(page, 'Run 1, 4:50, 0:10 faster than your previous race')).toBeVisible();
});

test('edits the race in place', async ({ page }) => {
  await getButton(page, 'Edit race').click();
  await getField(page, 'Total time').fill('1:39:30');
  await getButton(page, 'Save').click();

  await expect(getScreen(page)).toContainText('1:50 faster than Spring Open');
  expect(await readCollection(page, 'raceResults')).toEqual([
    PREVIOUS_RACE,
    { ...SAMPLE_RACE, totalSec: 5970 },
  ]);
});

test('scales targets from the previous race once this one is deleted', async ({ page }) => {
  await getButton(page, 'Delete race').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /^Targets from Spring Open/)).toBeVisible();
});
