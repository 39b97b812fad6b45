import { buildHistory } from '@dev/scenarios/buildHistory';

import { getButton, getField, getScreen, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

const FIRST_SET = { name: 'Sled push, set 1' };

test.beforeEach(async ({ page }) => {
  await openApp(page, { collections: buildHistory() });
  await page.clock.setFixedTime('2027-01-11T09:10:00Z');
  await getButton(page, 'Start').click();
});

test('weights, ticks, the note and the timer survive a reload', async ({ page }) => {
  await getField(page, 'Sled push weight').fill('62,5');
  await page.getByRole('checkbox', FIRST_SET).click();
  await getField(page, 'Notes').fill('Turf was slow');
  await expect
    .poll(() => readCollection(page, 'sessionDrafts'))
    .toMatchObject([{ note: 'Turf was slow' }]);

  await page.reload();

  await expect(getField(page, 'Sled push weight')).toHaveValue('62,5');
  await expect(page.getByRole('checkbox', FIRST_SET)).toBeChecked();
  await expect(getField(page, 'Notes')).toHaveValue('Turf was slow');
  await expect(page.getByRole('timer')).toContainText('1:30');
});

test('Today shows that a session is under way, and returns to it', async ({ page }) => {
  await getField(page, 'Sled push weight').fill('70');
  await getButton(page, 'Back').click();
  await expect(getScreen(page)).toContainText('Under way');

  await getButton(page, 'Start where you left off').click();

  await expect(getField(page, 'Sled push weight')).toHaveValue('70');
});

test('completing clears the draft', async ({ page }) => {
  await getField(page, 'Notes').fill('Turf was slow');

  await getButton(page, 'Complete').click();

  await expect(getButton(page, 'Share')).toBeVisible();
  expect(await readCollection(page, 'sessionDrafts')).toEqual([]);
});

test.describe('the rest timer', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByRole('checkbox', FIRST_SET).click();
    await expect(page.getByRole('timer', { name: 'Rest timer' })).toContainText('1:30');
  });

  test('has 30 s left after the clock jumps 60 s', async ({ page }) => {
    await page.clock.setFixedTime('2027-01-11T09:11:00Z');

    await expect(page.getByRole('timer')).toContainText('0:30');
  });

  test('can be extended', async ({ page }) => {
    await getButton(page, '+15 s').click();

    await expect(page.getByRole('timer')).toContainText('1:45');
  });

  test('can be skipped', async ({ page }) => {
    await getButton(page, 'Skip').click();

    await expect(page.getByRole('timer')).toHaveCount(0);
  });

  test('ends by itself', async ({ page }) => {
    await page.clock.setFixedTime('2027-01-11T09:11:31Z');

    await expect(page.getByRole('timer')).toHaveCount(0);
  });
});

test('timed work counts down', async ({ page }) => {
  await getButton(page, 'Warm-up and technique lap').click();
  await getButton(page, /^2 min, timer/).click();

  await page.clock.setFixedTime('2027-01-11T09:10:45Z');

  await expect(page.getByRole('timer', { name: 'Work timer' })).toContainText('1:15');
});
