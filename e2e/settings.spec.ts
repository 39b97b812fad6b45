import { buildHistory } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { version } from '../package.json';
import { getButton, getField, getScreen, openApp, openTab, readCollection } from './support/app';
import { DEV_PANEL_OPTIONS, getDevPanel, getRadio } from './support/devPanel';
import { expect, test } from './support/fixtures';

test.describe('the production build', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, {
      collections: buildHistory({ sessionCount: 17 }),
      now: '2027-02-09T09:00:00Z',
    });
    await getButton(page, 'Settings').click();
  });

  test('says that a browser has no reminders or health store, and offers no switch', async ({
    page,
  }) => {
    await expect(getScreen(page)).toContainText('A browser can’t schedule notifications');
    await expect(getScreen(page)).toContainText('A browser has no health store');
    await expect(page.getByRole('switch')).toHaveCount(0);
  });

  test('shows the disclaimer, the version and the rulebook season', async ({ page }) => {
    await expect(getScreen(page)).toContainText('not affiliated with, or endorsed by');
    await expect(getScreen(page)).toContainText(`Version${version}`);
    await expect(getScreen(page)).toContainText('Rulebook season2026/27');
  });

  test('opens the privacy page', async ({ page }) => {
    await getButton(page, 'Privacy').click();

    await expect(getScreen(page)).toContainText('Sledline reads no health data');
  });

  test('a tier change keeps the week and the progress', async ({ page }) => {
    await getRadio(page, /^Half/).click();
    await getButton(page, 'Back').click();

    await expect(getScreen(page)).toContainText('Week 5');
    await expect(getScreen(page)).toContainText('17/48');
    expect(await readCollection(page, 'plan')).toMatchObject({ tier: 'half' });
  });

  test('a division change shows its race weights', async ({ page }) => {
    await getRadio(page, 'Pro').click();

    await expect(getScreen(page)).toContainText('202 kg');
    expect(await readCollection(page, 'plan')).toMatchObject({ division: 'pro_m' });
  });

  test('training days are saved only once there are four', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await expect(page.getByRole('alert')).toContainText('exactly 4 training days');
    expect(await readCollection(page, 'plan')).toMatchObject({ trainingDays: [1, 2, 4, 6] });

    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await expect
      .poll(() => readCollection(page, 'plan'))
      .toMatchObject({ trainingDays: [2, 4, 5, 6] });
  });

  test('training days that fail to save stay on screen and can be saved again', async ({
    page,
  }) => {
    await page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = () => {
        Storage.prototype.setItem = setItem;
        throw new Error('Quota exceeded.');
      };
    });
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await page.getByRole('checkbox', { name: 'Friday' }).click();

    await getButton(page, 'Save training days').click();

    await expect
      .poll(() => readCollection(page, 'plan'))
      .toMatchObject({ trainingDays: [2, 4, 5, 6] });
    await expect(getScreen(page)).not.toContainText('Not saved yet');
  });

  test('restarting returns to week 1 and keeps the log', async ({ page }) => {
    await getButton(page, 'Restart cycle').click();
    await getButton(page, 'Start today').click();
    await getButton(page, 'Start cycle 2').click();

    await expect(getScreen(page)).toContainText('Week 1');
    expect(await readCollection(page, 'completions')).toHaveLength(17);
  });

  test('deleting all data asks first, and says that workouts stay', async ({ page }) => {
    await getButton(page, 'Delete all data').click();
    await expect(page.getByRole('dialog')).toContainText('health store stay there');

    await getButton(page, 'Cancel').click();
    expect(await readCollection(page, 'completions')).toHaveLength(17);
  });
});

test.describe('the dev entry', () => {
  test.use(DEV_PANEL_OPTIONS);

  test('acceptance 4: 60 kg shows as 132.5 lb and stays stored as 60', async ({ page }) => {
    await openApp(page, { collections: buildHistory() });
    await getButton(page, 'Start').click();
    await getField(page, 'Sled push weight').fill('60');
    await getButton(page, 'Complete').click();
    await getButton(page, 'Done').click();

    await getButton(page, 'Settings').click();
    await getRadio(page, 'lb').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Start').click();

    await expect(getField(page, 'Sled push weight')).toHaveValue('132.5');
    expect(await readCollection(page, 'weightEntries')).toMatchObject([{ weightKg: 60 }]);
  });

  test('acceptance 11: deleting all data returns to onboarding with every list empty', async ({
    page,
  }) => {
    const history = buildHistory({ sessionCount: 1, remindersOn: true });
    await openApp(page, { collections: { ...history, raceResults: [SAMPLE_RACE] } });
    await expect(getDevPanel(page)).toContainText('7 scheduled');

    await getButton(page, 'Settings').click();
    await getButton(page, 'Delete all data').click();
    await getButton(page, 'Delete everything').click();

    await getButton(page, 'Continue').click();
    await expect(getDevPanel(page)).toContainText('0 scheduled');
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
    await getButton(page, 'Start my plan').click();
    await openTab(page, 'Log');
    await expect(getScreen(page)).toContainText('No sessions completed yet.');
    await openTab(page, 'Races');
    await expect(getScreen(page)).toContainText('Log a past race to get personalised targets.');
  });
});
