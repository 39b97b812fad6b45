import { getButton, getScreen, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2027-01-08T09:00:00Z' });
});

test('the welcome states that the app is independent', async ({ page }) => {
  await expect(getScreen(page)).toContainText('not affiliated with, or endorsed by');
});

test('acceptance 1: Half tier from today opens week 1 of Foundation', async ({ page }) => {
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Half/ }).click();
  await getButton(page, 'Start today').click();
  await getButton(page, 'Start my plan').click();

  const hero = page.getByRole('region', { name: 'Where you are' });
  await expect(hero).toContainText(/Foundation.*Week 1/);
  await expect(hero).toHaveCSS('background-color', 'rgb(31, 115, 82)');
  await expect(getScreen(page)).toContainText('Session 1 · 30 min');
});

test('the defaults lead to a countdown to next Monday', async ({ page }) => {
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start my plan').click();

  await expect(page.getByRole('heading', { name: '3 days' })).toBeVisible();
  await expect(getScreen(page)).toContainText('Week 1 opens on Monday 11 January.');
});

test('a past start date shows the week joined and the end date', async ({ page }) => {
  await getButton(page, 'Continue').click();

  await page.getByLabel('Start date').fill('2026-11-30');

  await expect(getScreen(page)).toContainText(
    'You join at week 6. Your plan ends on Sun 21 Feb 2027.',
  );
});

test('choosing a division shows its race weights', async ({ page }) => {
  await getButton(page, 'Continue').click();

  await page.getByRole('radio', { name: 'Pro', exact: true }).click();
  await page.getByRole('radio', { name: 'Men', exact: true }).click();

  await expect(getScreen(page)).toContainText('202 kg');
});

test('every choice is saved in the plan', async ({ page }) => {
  await getButton(page, 'Continue').click();
  for (const name of ['lb', 'Pro', 'Men']) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();

  await getButton(page, 'Start my plan').click();

  await expect
    .poll(() => readCollection(page, 'plan'))
    .toMatchObject({ units: 'lb', division: 'pro_m', trainingDays: [0, 1, 2, 4] });
});

test('a double tap on Continue does not skip the choices', async ({ page }) => {
  await getButton(page, 'Continue').dblclick({ delay: 40 });

  await getButton(page, 'Start today').click();

  expect(await readCollection(page, 'plan')).toBeNull();
});
