import { buildHistory } from '@dev/scenarios/buildHistory';

import { getButton, getField, getScreen, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

test.describe('the first session', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { collections: buildHistory() });
    await getButton(page, 'Start').click();
  });

  test('the first weight field and Complete are in view', async ({ page }) => {
    await expect(getField(page, 'Sled push weight')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Complete')).toBeInViewport({ ratio: 1 });
  });

  test('acceptance 3: a saved weight pre-fills the next session', async ({ page }) => {
    await getField(page, 'Sled push weight').fill('60');
    await getButton(page, 'Complete').click();
    await getButton(page, 'Done').click();

    await getButton(page, 'Start').click();

    await expect(getField(page, 'Sled push weight')).toHaveValue('60');
    await expect(getScreen(page)).toContainText('Last time 60 kg including sled, on 11 Jan');
  });

  test('Complete saves the value in a field that still has focus', async ({ page }) => {
    await getField(page, 'Sled push weight').fill('65,5');

    await getButton(page, 'Complete').tap();

    await expect
      .poll(() => readCollection(page, 'weightEntries'))
      .toMatchObject([{ exerciseId: 'sled_push', weightKg: 65.5 }]);
  });

  test('a double tap on Complete gives one completion and no undo', async ({ page }) => {
    await getButton(page, 'Complete').dblclick({ delay: 40 });

    await expect(getButton(page, 'Share')).toBeVisible();
    await expect(page.getByRole('dialog', { name: 'Undo this session?' })).toHaveCount(0);
    expect(await readCollection(page, 'completions')).toHaveLength(1);
  });

  test('an invalid weight blocks Complete, and is brought into view with its cause', async ({
    page,
  }) => {
    await getField(page, 'Sled push weight').fill('6,5,5');
    await getField(page, 'Notes').fill('At the foot of the page');

    await getButton(page, 'Complete').click();

    await expect(getField(page, 'Sled push weight')).toHaveValue('6,5,5');
    await expect(page.getByRole('alert')).toHaveText(/one decimal point/);
    await expect(page.getByRole('alert')).toBeInViewport();
    expect(await readCollection(page, 'completions')).toEqual([]);
  });

  test('a note of 1,000 characters is saved whole and shown as text', async ({ page }) => {
    const note = `💪"quoted"\n<b>bold</b>${'x '.repeat(489)}x`;
    await getField(page, 'Notes').fill(note);
    await expect(getScreen(page)).toContainText('1000 / 1000');

    await getButton(page, 'Complete').click();

    await expect(page.getByText(note)).toBeAttached();
    expect(await readCollection(page, 'completions')).toMatchObject([{ note }]);
  });

  test('a longer note is kept whole, with a counter and a message', async ({ page }) => {
    const note = 'a'.repeat(1200);

    await getField(page, 'Notes').fill(note);

    await expect(getField(page, 'Notes')).toHaveValue(note);
    await expect(getScreen(page)).toContainText('1200 / 1000');
    await expect(page.getByRole('alert')).toHaveText(/Shorten this one by 200/);
  });

  test('the steppers move by a load that a gym has', async ({ page }) => {
    await getButton(page, 'Use 90 kg for Sled push').click();

    await getButton(page, 'Increase Sled push').click();

    await expect(getField(page, 'Sled push weight')).toHaveValue('95');
  });

  test('one tap takes all the suggested loads', async ({ page }) => {
    await getButton(page, 'Use all suggested loads').click();

    await expect(getField(page, 'Sled push weight')).toHaveValue('90');
    await expect(getField(page, 'Sled pull weight')).toHaveValue('60');
  });

  test('a substitute is logged as itself', async ({ page }) => {
    await getButton(page, 'No sled? Swap to Plate push').click();
    await getField(page, 'Plate push weight').fill('20');

    await getButton(page, 'Complete').click();

    await expect
      .poll(() => readCollection(page, 'weightEntries'))
      .toMatchObject([{ exerciseId: 'plate_push', weightKg: 20 }]);
  });
});

test('two taps from launch log a session with the exact weights of last time', async ({ page }) => {
  const history = buildHistory({ sessionCount: 1 });
  await openApp(page, { collections: { ...history, plan: { ...history.plan!, units: 'lb' } } });

  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').click();

  await expect(getButton(page, 'Share')).toBeVisible();
  const newEntries = (await readCollection(page, 'weightEntries')).slice(
    history.weightEntries.length,
  );
  expect(newEntries).toMatchObject([{ exerciseId: 'sled_push', weightKg: 90 }]);
});

test('a run shows no pace from the default goal', async ({ page }) => {
  await openApp(page, { collections: buildHistory(), path: '/session/full-w01-d3' });

  await expect(getScreen(page)).toContainText('Strong: you can speak in short phrases');
  await expect(getScreen(page)).not.toContainText('/km');
});

test('a run shows a pace once the athlete has set a goal', async ({ page }) => {
  const collections = { ...buildHistory(), goalTimes: { full: 5400, half: null } };
  await openApp(page, { collections, path: '/session/full-w01-d3' });

  await expect(getScreen(page)).toContainText('About 5:26/km');
});

test('the benchmark shows the note of the previous attempt', async ({ page }) => {
  const collections = buildHistory({ sessionCount: 4 });
  collections.completions[3]!.note = '41:30, steady throughout';

  await openApp(page, { collections, now: '2027-02-20T09:00:00Z', path: '/session/full-w06-d4' });

  await expect(getScreen(page)).toContainText('Last attempt · 16 Jan 202741:30, steady throughout');
});
