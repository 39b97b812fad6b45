import { buildHistory } from '@dev/scenarios/buildHistory';

import { getButton, getScreen, openApp } from './support/app';
import { DEV_PANEL_OPTIONS, getDevPanel, getSwitch } from './support/devPanel';
import { expect, test } from './support/fixtures';

const DENIED_MESSAGE = 'Notifications off in system settings';

test.use(DEV_PANEL_OPTIONS);

test('reminders can be turned on in onboarding', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue').click();

  await getSwitch(page, 'Reminders').click();
  await getButton(page, 'Start my plan').click();

  await expect(getButton(page, 'Mon 18 Jan 07:00, Today: Meet the sleds')).toBeVisible();
});

test.describe('turning reminders on with permission denied', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { collections: buildHistory(), path: '/settings' });
    await getSwitch(page, 'Deny notifications').click();
    await getSwitch(page, 'Reminders').click();
  });

  test('acceptance 8: shows the system-settings message and schedules nothing', async ({
    page,
  }) => {
    await expect(page.getByRole('alert')).toHaveText(DENIED_MESSAGE);
    await expect(getDevPanel(page)).toContainText('0 scheduled');
  });

  test('links to the system settings', async ({ page }) => {
    await getButton(page, 'Open system settings').click();

    await expect(getDevPanel(page)).toContainText('System settings opened 1 time');
  });

  test('starts reminders as soon as the system allows them', async ({ page }) => {
    await getSwitch(page, 'Deny notifications').click();

    await expect(getDevPanel(page)).toContainText('7 scheduled');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test.describe('with reminders on', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { collections: buildHistory({ remindersOn: true }), path: '/settings' });
  });

  test('a revoked permission shows the message', async ({ page }) => {
    await getSwitch(page, 'Deny notifications').click();

    await expect(page.getByRole('alert')).toHaveText(DENIED_MESSAGE);
  });

  test('typing a time moves the reminders', async ({ page }) => {
    await page.getByLabel('Reminder time').pressSequentially('1045');

    await expect(getButton(page, /^Mon 11 Jan 10:45/)).toBeVisible();
  });

  test('a reminder opens its session', async ({ page }) => {
    await getButton(page, /^Tue 12 Jan/).click();

    await expect(getScreen(page).getByRole('heading', { level: 1 })).toHaveText(
      'Light sled, easy run',
    );
  });

  test('a scheduling failure is shown', async ({ page }) => {
    await getSwitch(page, 'Fail scheduling').click();

    await page.getByLabel('Reminder time').fill('18:00');

    await expect(page.getByRole('alert')).toContainText('Couldn’t update your reminders');
  });
});
