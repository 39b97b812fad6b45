import { readFile } from 'node:fs/promises';

import { formatDuration } from '@/rules/durationFormats';
import { getRaceTimes, SEGMENTS } from '@/rules/races/segments';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { getButton, getField, getScreen, openTab, readCollection } from './support/app';
import { expect, test } from './support/fixtures';
import { getSplitRow, openRaces } from './support/races';

test('acceptance 7: each target is the logged split × 0.9', async ({ page }) => {
  const times = getRaceTimes(SAMPLE_RACE);
  await openRaces(page);
  await getButton(page, 'Add race').click();
  await getField(page, 'Event name').fill('Autumn Indoor Open');
  await getField(page, 'Total time').fill('100:00');
  for (const { id, name } of SEGMENTS) await getField(page, name).fill(formatDuration(times[id]!));
  await getButton(page, 'Save').click();

  await getButton(page, 'Edit goal time').click();
  await getField(page, 'Goal time').fill('90:00');
  await getButton(page, 'Save').click();

  for (const { id, name } of SEGMENTS) {
    await expect(
      getSplitRow(page, `${name}, target ${formatDuration(times[id]! * 0.9)},`),
    ).toBeVisible();
  }
  await expect(getButton(page, /^Targets from Autumn Indoor Open/)).toBeVisible();
});

test('shows typical targets until a race is logged', async ({ page }) => {
  await openRaces(page);

  await expect(getScreen(page)).toContainText('Log a past race to get personalised targets.');
  await expect(getScreen(page)).toContainText('Ahead of about 44% of Open Men');
  await expect(page.getByRole('listitem')).toHaveCount(17);
  await expect(getSplitRow(page, 'Ski erg, target 4:38, 2:19/500 m, clock 9:59')).toBeVisible();
  await expect(getSplitRow(page, 'Wall balls')).toContainText('1:30:00');
});

test('keeps one goal for each format', async ({ page }) => {
  await openRaces(page);
  await openTab(page, 'Half');

  await getButton(page, 'Edit goal time').click();
  await getField(page, 'Goal time').fill('4000');
  await page.keyboard.press('Enter');

  await expect(getSplitRow(page, 'Wall balls')).toContainText('40:00');
  expect(await readCollection(page, 'goalTimes')).toEqual({ full: null, half: 2400 });
});

test('offers 1:20:00 for a goal of 1:20', async ({ page }) => {
  await openRaces(page);
  await getButton(page, 'Edit goal time').click();
  await getField(page, 'Goal time').fill('1:20');

  await getButton(page, 'Save').click();
  await getButton(page, 'Use 1:20:00').click();
  await getButton(page, 'Save').click();

  await expect(getSplitRow(page, 'Wall balls')).toContainText('1:20:00');
});

test('marks each target that fell back to a default', async ({ page }) => {
  const runSplitsSec = [null, ...SAMPLE_RACE.runSplitsSec.slice(1)];
  await openRaces(page, [{ ...SAMPLE_RACE, runSplitsSec }]);

  await expect(page.getByRole('listitem').filter({ hasText: 'Default' })).toHaveText([/^Run 1/]);
});

test('says by how much the targets exceed the goal', async ({ page }) => {
  await openRaces(page, [{ ...SAMPLE_RACE, totalSec: 5400 }]);

  await expect(page.getByRole('alert')).toContainText('exceed your goal by 1:50');
});

test('shares the pace card as a picture the shape of a lock screen', async ({ page }) => {
  await openRaces(page);
  await getButton(page, 'Share pace card').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  const png = await readFile(await (await download).path());
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 2340]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a race keeps its calendar date', async ({ page }) => {
    await openRaces(page, [{ ...SAMPLE_RACE, date: '2027-02-01' }]);

    await getButton(page, /^Autumn Indoor Open.*1 Feb 2027/).click();
    await expect(getScreen(page)).toContainText('1 Feb 2027');
    await getButton(page, 'Edit race').click();
    await expect(page.getByLabel('Date')).toHaveValue('2027-02-01');
  });
});
