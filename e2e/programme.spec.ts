import { buildHistory, SAMPLE_PLAN } from '@dev/scenarios/buildHistory';

import { getButton, getScreen, openApp } from './support/app';
import { expect, test } from './support/fixtures';

test.describe('in week 5', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, {
      collections: buildHistory({ sessionCount: 15 }),
      now: '2027-02-08T09:00:00Z',
      path: '/programme',
    });
  });

  test('the list opens at the current week', async ({ page }) => {
    const currentWeek = page.getByRole('group', { name: 'Week 5' });

    await expect(currentWeek).toBeInViewport({ ratio: 1 });
    await expect(currentWeek).toContainText('This week8–14 Feb');
  });

  test('the cycle bar jumps to a block', async ({ page }) => {
    await getButton(page, /^Go to Race Prep/).click();

    await expect(page.getByRole('group', { name: 'Week 10' })).toBeInViewport({ ratio: 1 });
  });

  test('each block shows its state', async ({ page }) => {
    await expect(page.getByText(/^Weeks \d/)).toHaveText([
      'Weeks 1–3 · Finished',
      'Weeks 4–6 · Current',
      'Weeks 7–9 · To come',
      'Weeks 10–12 · To come',
    ]);
  });

  test('each of the 48 sessions is named with its status', async ({ page }) => {
    const expectedCounts = { completed: 15, missed: 1, 'up next': 1, 'to do': 3, preview: 28 };

    for (const [status, expectedCount] of Object.entries(expectedCounts)) {
      await expect(getButton(page, new RegExp(`, ${status}$`))).toHaveCount(expectedCount);
    }
  });
});

test('acceptance 5: a week 5 session has no Complete button in week 1', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), path: '/programme' });

  await getButton(page, /week 5, session 1/).click();

  await expect(getScreen(page)).toContainText('Preview. Opens on Monday 8 February.');
  await expect(getButton(page, 'Complete')).toHaveCount(0);
});

test('a session completed on the other tier stays ticked and cannot be repeated', async ({
  page,
}) => {
  const collections = { ...buildHistory({ sessionCount: 1, tier: 'half' }), plan: SAMPLE_PLAN };
  await openApp(page, { collections, path: '/programme' });

  await getButton(page, /week 1, session 1.*completed on the Half tier/).click();

  await expect(getButton(page, 'Undo completion')).toBeVisible();
});
