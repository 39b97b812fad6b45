import type { Page } from '@playwright/test';

import { getWeekStartDate } from '@/rules/calendar';
import { WEEK_NUMBERS } from '@/rules/schedule';

import { getButton, getScreen, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

const START_DATE = '2027-01-11';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function completeWeek(page: Page, week: number) {
  await page.clock.setSystemTime(`${getWeekStartDate(START_DATE, week)}T10:00:00Z`);
  await page.reload();
  for (const dayIndex of [1, 2, 3, 4]) {
    await getButton(page, 'Start').click();
    await expect(getScreen(page)).toContainText(`Week ${week} · Session ${dayIndex}`);
    for (const suggestion of await getButton(page, /^Use .* for Sled push$/).all()) {
      await suggestion.click();
    }
    await getButton(page, 'Complete').click();
    await getButton(page, 'Done').click();
  }
}

for (const { tier, units } of [
  { tier: 'Half', units: 'lb' },
  { tier: 'Full', units: 'kg' },
]) {
  test(`a new athlete completes all 48 ${tier} sessions in ${units} and starts cycle 2`, async ({
    page,
  }) => {
    test.setTimeout(600_000);
    await openApp(page);
    await getButton(page, 'Continue').click();
    await page.getByRole('radio', { name: new RegExp(`^${tier}`) }).click();
    await page.getByRole('radio', { name: units, exact: true }).click();
    await getButton(page, 'Start today').click();
    await getButton(page, 'Start my plan').click();
    await expect(getButton(page, 'Start')).toBeVisible();

    for (const week of WEEK_NUMBERS) await completeWeek(page, week);
    await expect(getScreen(page)).toContainText('You finished 48 of 48 sessions');
    await getButton(page, 'Start new cycle').click();
    await getButton(page, 'Start today').click();
    await getButton(page, 'Start cycle 2').click();

    await expect(page.getByRole('heading', { name: 'Week 1' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Cycle progress' })).toHaveAttribute(
      'aria-valuenow',
      '0',
    );
    expect(await readCollection(page, 'completions')).toHaveLength(48);
  });
}
