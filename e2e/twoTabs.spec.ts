import type { Page } from '@playwright/test';

import { buildHistory } from '@dev/scenarios/buildHistory';

import { getButton, getField, getScreen, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

const FIRST_SESSION_PATH = '/session/full-w01-d1';
const SECOND_SESSION_PATH = '/session/full-w01-d2';

async function openTwoTabs(page: Page, firstPath: string, secondPath: string) {
  await openApp(page, { collections: buildHistory(), path: firstPath });
  const secondTab = await page.context().newPage();
  await secondTab.goto(secondPath);
  const tabs = [page, secondTab] as const;
  await Promise.all(tabs.map((tab) => getScreen(tab).waitFor()));
  return tabs;
}

/** Holds the storage lock while `startSaves` runs, so the saves it queues then run back to back. */
async function saveSimultaneously(page: Page, startSaves: () => Promise<unknown>) {
  const releaseLock = await page.evaluateHandle(
    () =>
      new Promise<() => void>((resolve) => {
        void navigator.locks.request('sledline/storage', () => new Promise<void>(resolve));
      }),
  );
  await startSaves();
  await releaseLock.evaluate((release) => release());
  await page.evaluate(() => navigator.locks.request('sledline/storage', () => {}));
}

test('a completion in one tab appears in the other tab’s log', async ({ page }) => {
  const [sessionTab, logTab] = await openTwoTabs(page, FIRST_SESSION_PATH, '/log');

  await getField(sessionTab, 'Notes').fill('From the first tab');
  await getButton(sessionTab, 'Complete').click();

  await expect(getScreen(logTab)).toContainText('From the first tab');
});

for (const { description, secondPath, expected } of [
  { description: 'two sessions keeps both', secondPath: SECOND_SESSION_PATH, expected: 2 },
  { description: 'one session keeps one', secondPath: FIRST_SESSION_PATH, expected: 1 },
]) {
  test(`simultaneously completing ${description}`, async ({ page }) => {
    const tabs = await openTwoTabs(page, FIRST_SESSION_PATH, secondPath);

    await saveSimultaneously(page, () =>
      Promise.all(tabs.map((tab) => getButton(tab, 'Complete').click())),
    );

    for (const tab of tabs) {
      await expect.poll(() => readCollection(tab, 'completions')).toHaveLength(expected);
    }
  });
}

test('simultaneous notes on two sessions never overwrite each other', async ({ page }) => {
  const tabs = await openTwoTabs(page, FIRST_SESSION_PATH, SECOND_SESSION_PATH);

  // A tab reads a stale copy of localStorage only some of the time, so one round proves little.
  for (let round = 1; round <= 25; round += 1) {
    const note = `Round ${round}`;
    await saveSimultaneously(page, () =>
      Promise.all(tabs.map((tab) => getField(tab, 'Notes').fill(note))),
    );

    await expect
      .poll(() => readCollection(page, 'sessionDrafts'))
      .toMatchObject([{ note }, { note }]);
  }
});

test('deleting all data in one tab returns the other to onboarding', async ({ page }) => {
  const [settingsTab, sessionTab] = await openTwoTabs(page, '/settings', FIRST_SESSION_PATH);

  await getButton(settingsTab, 'Delete all data').click();
  await getButton(settingsTab, 'Delete everything').click();

  await expect(getButton(sessionTab, 'Continue')).toBeVisible();
  await expect.poll(() => sessionTab.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
