import type { Page } from '@playwright/test';

import { buildHistory } from '@dev/scenarios/buildHistory';

import { getButton, openApp } from './support/app';
import { DEV_PANEL_OPTIONS, getDevPanel, getRadio, getSwitch } from './support/devPanel';
import { expect, test } from './support/fixtures';

/** Starts and ends on Today. */
async function completeNextSession(page: Page): Promise<void> {
  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').click();
  await getButton(page, 'Done').click();
}

test.use(DEV_PANEL_OPTIONS);

test.describe('turning sync on', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { collections: buildHistory(), path: '/settings' });
  });

  test('acceptance 10: a 55-minute session becomes a 55-minute workout', async ({ page }) => {
    await getSwitch(page, 'Health sync').click();
    await getButton(page, 'Back').click();

    await completeNextSession(page);

    await expect(getDevPanel(page)).toContainText('1 workout');
    await expect(getDevPanel(page)).toContainText('55 min · functionalStrength');
  });

  for (const { permission, message, link } of [
    { permission: 'Refuse', message: 'permission was refused', link: 'Open Health Connect' },
    { permission: 'Missing', message: 'missing or out of date', link: 'Get Health Connect' },
  ]) {
    test(`stays off with "${message}" and a link`, async ({ page }) => {
      await getRadio(page, permission).click();

      await getSwitch(page, 'Health sync').click();
      await getButton(page, link).click();

      await expect(page.getByRole('alert')).toContainText(message);
      await expect(getSwitch(page, 'Health sync')).not.toBeChecked();
      await expect(getDevPanel(page)).toContainText('Health Connect opened 1 time');
    });
  }
});

test('a revoked permission turns sync off and says so', async ({ page }) => {
  await openApp(page, { collections: buildHistory({ healthSync: true }), path: '/settings' });

  await getRadio(page, 'Refuse').click();

  await expect(page.getByRole('alert')).toContainText('no longer lets Sledline save workouts');
  await expect(getSwitch(page, 'Health sync')).not.toBeChecked();
});

test('a failed write is retried at the next launch', async ({ page }) => {
  await openApp(page, { collections: buildHistory({ healthSync: true }) });
  await getSwitch(page, 'Fail workout writes').click();
  await completeNextSession(page);
  await getSwitch(page, 'Fail workout writes').click();
  await expect(getDevPanel(page)).toContainText('0 workouts');

  await getButton(page, 'Relaunch app').click();

  await expect(getDevPanel(page)).toContainText('1 workout');
});
