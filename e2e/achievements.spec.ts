import type { Page } from '@playwright/test';

import { listSessionTemplates } from '@/data/programme';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { createCollections, createLogEntry } from '@test/support/createLogEntry';

import { getButton, getField, getScreen, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

function getBadge(page: Page, name: string) {
  return page.getByRole('listitem', { name: `${name}.` });
}

async function openAchievements(page: Page) {
  await openTab(page, 'Today');
  await getButton(page, 'Achievements').click();
}

test('acceptance 2: one tap ticks the session, logs it and unlocks First session', async ({
  page,
}) => {
  await openApp(page, { collections: buildHistory() });
  await getButton(page, 'Start').click();

  await getButton(page, 'Complete').click();

  await expect(page.getByRole('dialog')).toContainText(/Badge unlocked\s*First session/);
  await getButton(page, 'Done').click();
  await openTab(page, 'Programme');
  await expect(getButton(page, /week 1, session 1,.* min, completed$/)).toBeVisible();
  await openTab(page, 'Log');
  await expect(getButton(page, /Full tier/)).toHaveCount(1);
  await openAchievements(page);
  await expect(getBadge(page, 'First session')).toContainText('Unlocked 11 Jan 2027');
});

test('acceptance 6: an undo empties the log and keeps the badge', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), path: '/session/full-w01-d1' });
  await getButton(page, 'Complete').click();
  await expect(getButton(page, 'Done')).toBeInViewport();
  await page.keyboard.press('Escape');

  await getButton(page, 'Undo completion').click();
  await getButton(page, 'Undo').click();

  await getButton(page, 'Back').click();
  await openTab(page, 'Log');
  await expect(getScreen(page)).toContainText('No sessions completed yet.');
  await openAchievements(page);
  await expect(getBadge(page, 'First session')).toContainText('Unlocked');
});

test('acceptance 12: weeks 1 to 3 fill Foundation and unlock its badge', async ({ page }) => {
  test.slow();
  await openApp(page, { collections: buildHistory(), now: '2027-01-30T09:00:00Z' });

  for (const { id } of listSessionTemplates('full').slice(0, 12)) {
    await page.goto(`/session/${id}`);
    await getButton(page, 'Complete').click();
    await expect(getButton(page, 'Done')).toBeVisible();
  }

  await expect(page.getByRole('dialog')).toContainText('Foundation finished');
  await getButton(page, 'Done').click();
  await expect(
    page.getByRole('progressbar', { name: 'Foundation progress' }).first(),
  ).toContainText('100%');
  await openAchievements(page);
  await expect(getBadge(page, 'Foundation complete')).toContainText('Unlocked 30 Jan 2027');
});

test('a locked badge says how to earn it and how far along it is', async ({ page }) => {
  await openApp(page, { collections: buildHistory({ sessionCount: 3 }), path: '/achievements' });

  const badge = getBadge(page, 'Foundation complete');
  await expect(badge).toContainText('Do every session of weeks 1 to 3.');
  await expect(badge).toContainText('Locked · 3 of 12');
  await expect(badge.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '3');
});

test('the eleven badges have eleven designs', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), path: '/achievements' });
  const medallions = page.getByRole('listitem').locator('svg');
  await expect(medallions).toHaveCount(11);

  const drawings = await medallions.evaluateAll((elements) => elements.map((svg) => svg.innerHTML));

  expect(new Set(drawings).size).toBe(11);
});

test.describe('a personal best', () => {
  const firstEntry = createLogEntry({}, { sled_push: 60 });

  test('is announced under the share card', async ({ page }) => {
    await openApp(page, {
      collections: createCollections(firstEntry),
      path: '/session/full-w01-d2',
    });
    await getField(page, 'Sled push weight').fill('65');

    await getButton(page, 'Complete').click();

    await expect(page.getByRole('dialog')).toContainText('New best: sled push, 65 kg');
    await expect(page.getByRole('dialog')).toContainText(/Badge unlocked\s*New personal best/);
  });

  test('is announced and unlocked by an edit', async ({ page }) => {
    const secondEntry = createLogEntry(
      { sessionTemplateId: 'full-w01-d2', dayIndex: 2 },
      { sled_push: 50 },
    );
    await openApp(page, { collections: createCollections(firstEntry, secondEntry), path: '/log' });
    await getButton(page, /Sled push 50 kg/).click();
    await getField(page, 'Sled push weight').fill('65');

    await getButton(page, 'Save').click();

    await expect(page.getByText('New personal best')).toBeVisible();
    await openAchievements(page);
    await expect(getBadge(page, 'New personal best')).toContainText('Unlocked');
  });
});

test('the first race announces its badge', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), path: '/race/new' });
  await getField(page, 'Total time').fill('1:40:00');

  await getButton(page, 'Save').click();

  await expect(page.getByText('First race logged')).toBeVisible();
});
