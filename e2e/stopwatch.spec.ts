import type { Page } from '@playwright/test';

import { buildHistory } from '@dev/scenarios/buildHistory';
import { EVEN_LAPS_SEC } from '@test/races/buildStopwatch';

import { getButton, getField, openApp, openTab, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

/** Moves the time without running timers, as on a locked phone. */
async function advanceClock(page: Page, durationSec: number) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + durationSec * 1000);
}

async function finishLap(page: Page, durationSec: number) {
  const label = await getButton(page, /^(Start|Finish) /).getAttribute('aria-label');
  await advanceClock(page, durationSec);
  await getButton(page, label!).click();
  await getButton(page, label!).waitFor({ state: 'detached' });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    collections: buildHistory(),
    now: '2027-03-13T09:00:00Z',
    path: '/session/full-w09-d4',
  });
  await getButton(page, /stopwatch/i).click();
  await page.clock.setFixedTime('2027-03-13T10:00:00Z');
  await getButton(page, 'Start Run 1').click();
  await getButton(page, 'Finish Run 1').waitFor();
});

test('fills in the race form as a simulation, then returns to the session', async ({ page }) => {
  for (const lapSec of EVEN_LAPS_SEC) await finishLap(page, lapSec);
  await advanceClock(page, 60);
  await getButton(page, 'Review and save').click();
  await expect(getField(page, 'Total time')).toHaveValue('1:25:00');

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Complete')).toBeVisible();
  expect(await readCollection(page, 'raceResults')).toMatchObject([
    {
      isSimulation: true,
      runSplitsSec: Array(8).fill(300),
      stationSplitsSec: Array(8).fill(300),
      transitionsSec: 300,
    },
  ]);
});

test('shows the target, and how far ahead or behind the athlete is', async ({ page }) => {
  await expect(page.getByText('Target 4:51 at 4:51/km')).toBeVisible();

  await finishLap(page, 280);
  await expect(page.getByRole('group', { name: 'Ahead −0:11' })).toBeVisible();

  await advanceClock(page, 50);
  await expect(page.getByRole('group', { name: 'Behind +0:09' })).toBeVisible();
});

test('takes back a mis-tap without losing time', async ({ page }) => {
  await finishLap(page, 100);
  await advanceClock(page, 5);

  await getButton(page, 'Undo last tap').click();

  await expect(page.getByRole('heading', { name: 'Run 1' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('1:45');
});

test('counts a double tap once', async ({ page }) => {
  await advanceClock(page, 280);

  await getButton(page, 'Finish Run 1').dblclick({ delay: 100 });

  await expect(page.getByRole('heading', { name: 'Transition' })).toBeVisible();
});

test('undoes one tap for a double tap on Undo', async ({ page }) => {
  await finishLap(page, 280);
  await finishLap(page, 20);

  await getButton(page, 'Undo last tap').dblclick({ delay: 100 });

  await expect(page.getByRole('heading', { name: 'Transition' })).toBeVisible();
});

test('keeps running while the app is closed', async ({ page }) => {
  await finishLap(page, 280);
  await advanceClock(page, 60);

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText('1:00');
  await expect(page.getByRole('group', { name: 'Race clock 5:40' })).toBeVisible();
});

test('discards an attempt after asking', async ({ page }) => {
  await getButton(page, 'Discard attempt').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Start Run 1')).toBeVisible();
});

test('a saved simulation offers a goal when Races is first opened', async ({ page }) => {
  for (const lapSec of EVEN_LAPS_SEC) await finishLap(page, lapSec);
  await advanceClock(page, 60);
  await getButton(page, 'Review and save').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Complete').waitFor();

  await getButton(page, 'Back').click();
  await openTab(page, 'Races');

  await expect(page.getByText('Set your Full goal from it?')).toBeVisible();
});
