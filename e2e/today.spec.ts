import { buildHistory } from '@dev/scenarios/buildHistory';

import { getButton, getScreen, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const BLOCK_CASES = [
  {
    name: 'Foundation',
    date: '2027-01-18',
    week: 2,
    sessionCount: 4,
    figures: '33%4 of 12',
    colour: 'rgb(31, 115, 82)',
  },
  {
    name: 'Build',
    date: '2027-02-11',
    week: 5,
    sessionCount: 18,
    figures: '50%6 of 12',
    colour: 'rgb(42, 92, 168)',
  },
  {
    name: 'Peak',
    date: '2027-03-09',
    week: 9,
    sessionCount: 33,
    figures: '75%9 of 12',
    colour: 'rgb(176, 63, 24)',
  },
  {
    name: 'Race Prep',
    date: '2027-03-16',
    week: 10,
    sessionCount: 37,
    figures: '8%1 of 12',
    colour: 'rgb(122, 58, 120)',
  },
];

for (const { name, date, week, sessionCount, figures, colour } of BLOCK_CASES) {
  test(`${name} has its own colour and figures`, async ({ page }) => {
    await openApp(page, { collections: buildHistory({ sessionCount }), now: `${date}T09:00:00Z` });

    const hero = page.getByRole('region', { name: 'Where you are' });
    await expect(hero).toHaveCSS('background-color', colour);
    await expect(hero.getByRole('heading')).toHaveText(`Week ${week}`);
    await expect(hero.getByRole('progressbar', { name: `${name} progress` })).toHaveText(figures);
    await expect(page.getByRole('progressbar', { name: 'Cycle progress' })).toHaveAttribute(
      'aria-valuenow',
      String(sessionCount),
    );
  });
}

test('the countdown offers to begin today', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), now: '2027-01-08T09:00:00Z' });

  await getButton(page, 'Begin today instead').click();
  await getButton(page, 'Begin today').click();

  await expect(getButton(page, 'Start')).toBeVisible();
  await expect(getScreen(page)).toContainText('Cycle 1 · Ends 1 April');
});

test('a rest day says when the next session is due', async ({ page }) => {
  await openApp(page, {
    collections: buildHistory({ sessionCount: 2 }),
    now: '2027-01-13T09:00:00Z',
  });

  await expect(getScreen(page)).toContainText('Rest day · due tomorrow');
});

test('the catch-up row opens a missed session, which can be completed', async ({ page }) => {
  await openApp(page, {
    collections: buildHistory({ sessionCount: 2 }),
    now: '2027-01-18T09:00:00Z',
  });

  await getButton(page, /^Catch up on 2 earlier sessions/).click();

  await expect(getScreen(page)).toContainText('Week 1 · Session 3');
  await expect(getButton(page, 'Complete')).toBeVisible();
});

test('each session of this week opens', async ({ page }) => {
  await openApp(page, { collections: buildHistory() });

  await getButton(page, 'Saturday, session 4, to do').click();

  await expect(getScreen(page)).toContainText('Week 1 · Session 4');
});

test('a finished week previews the next session with its date', async ({ page }) => {
  await openApp(page, {
    collections: buildHistory({ sessionCount: 4 }),
    now: '2027-01-16T09:00:00Z',
  });

  await expect(page.getByRole('heading', { name: 'Week 1 done' })).toBeVisible();
  await expect(getScreen(page)).toContainText('Monday 18 January');
  await expect(getButton(page, 'Preview')).toBeVisible();
});

test('a finished block sums itself up', async ({ page }) => {
  await openApp(page, {
    collections: buildHistory({ sessionCount: 12 }),
    now: '2027-01-30T09:00:00Z',
  });

  await expect(page.getByRole('heading', { name: 'Foundation finished' })).toBeVisible();
  await expect(getScreen(page)).toContainText(/12Sessions43 kmRunning.*Sled pushto 115 kg\+25 kg/);
});

test('entering a block says what changes', async ({ page }) => {
  await openApp(page, {
    collections: buildHistory({ sessionCount: 12 }),
    now: '2027-02-01T09:00:00Z',
  });

  await expect(page.getByRole('heading', { name: 'Ahead in Build' })).toBeVisible();
});

test('the week changes overnight without a restart', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), now: '2027-01-17T23:00:00Z' });
  await expect(page.getByRole('heading', { name: 'Week 1' })).toBeVisible();

  await page.clock.fastForward('02:00:00');

  await expect(page.getByRole('heading', { name: 'Week 2' })).toBeVisible();
});

test('the ring holds its value until Today is shown again', async ({ page }) => {
  await openApp(page, { collections: buildHistory() });
  const hero = page.getByRole('region', { name: 'Where you are', includeHidden: true });
  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').click();
  await getButton(page, 'Done').waitFor();
  await expect(hero).toContainText('0 of 12');

  await getButton(page, 'Done').click();

  await expect(hero).toContainText('1 of 12');
});
