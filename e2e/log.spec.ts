import type { Page } from '@playwright/test';

import { buildHistory, SAMPLE_PLAN } from '@dev/scenarios/buildHistory';
import { createCollections, createLogEntry } from '@test/support/createLogEntry';

import { getButton, getField, getScreen, openApp, openTab, readCollection } from './support/app';
import { expect, test } from './support/fixtures';

const COLLECTIONS = createCollections(
  createLogEntry({ note: 'Slippery floor' }, { sled_push: 60, sled_pull: 40 }),
);

function getEntries(page: Page) {
  return getButton(page, /(Full|Half) tier/);
}

async function openOnlyEntry(page: Page, collections = COLLECTIONS) {
  await openApp(page, { collections, path: '/log' });
  await getEntries(page).click();
}

test('lists entries newest first, with date, session, block, tier and note', async ({ page }) => {
  const laterEntry = createLogEntry({
    sessionTemplateId: 'half-w04-d1',
    tier: 'half',
    week: 4,
    date: '2027-02-01',
    completedAt: '2027-02-01T07:00:00.000Z',
  });
  const collections = createCollections(
    createLogEntry({ note: 'A <b>good</b> start' }),
    laterEntry,
  );

  await openApp(page, { collections, now: '2027-02-02T09:00:00Z', path: '/log' });

  await expect(getEntries(page)).toHaveText([
    /Mon1Feb.*Week 4 · Build.*Half/,
    /Mon11JanMeet the sledsWeek 1 · Foundation.*FullA <b>good<\/b> start/,
  ]);
  await expect(getEntries(page).getByText('Feb')).toHaveCSS('color', 'rgb(42, 92, 168)');
});

test('renders only a window of a long history', async ({ page }) => {
  await openApp(page, { collections: buildHistory({ sessionCount: 2000 }), path: '/log' });
  await expect(getEntries(page).nth(6)).toBeAttached();

  await page.clock.runFor(2000);

  expect(await getEntries(page).count()).toBeLessThan(40);
});

test('adds, changes and clears weights, and edits the note', async ({ page }) => {
  await openOnlyEntry(page);

  await getField(page, 'Notes').fill('Dry floor');
  await getField(page, 'Sled push weight').fill('70');
  await getField(page, 'Sled pull weight').fill('');
  await getField(page, 'Deadlift weight').fill('80');
  await getButton(page, 'Add goblet squat').click();
  await getField(page, 'Goblet squat weight').fill('24');
  await getButton(page, 'Save').click();

  await expect(getEntries(page)).toHaveAccessibleName(
    /tier, Sled push 70 kg, Deadlift 80 kg, Goblet squat 24 kg, Dry floor$/,
  );
});

test('an edited weight pre-fills the next session', async ({ page }) => {
  await openOnlyEntry(page);
  await getField(page, 'Sled push weight').fill('70');
  await getButton(page, 'Save').click();

  await openTab(page, 'Today');
  await getButton(page, 'Start').click();

  await expect(getField(page, 'Sled push weight')).toHaveValue('70');
});

test('saving in lb keeps the exact kg of an untouched field', async ({ page }) => {
  await openOnlyEntry(page, { ...COLLECTIONS, plan: { ...SAMPLE_PLAN, units: 'lb' } });

  await getField(page, 'Notes').fill('Dry floor');
  await getButton(page, 'Save').click();

  await expect(getEntries(page)).toContainText('132.5 lb');
  expect(await readCollection(page, 'weightEntries')).toMatchObject([
    { weightKg: 60 },
    { weightKg: 40 },
  ]);
});

test('an invalid weight blocks Save, takes the focus and names the cause', async ({ page }) => {
  await openOnlyEntry(page);
  await getField(page, 'Sled pull weight').fill('501');

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Sled pull weight')).toBeFocused();
  await expect(page.getByRole('alert')).toContainText('500 kg at most');
});

test('asks before discarding an edit', async ({ page }) => {
  await openOnlyEntry(page);
  await getField(page, 'Notes').fill('Unsaved');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getEntries(page)).toContainText('Slippery floor');
});

test('deletes an entry and its weights after one question, even with an unsaved edit', async ({
  page,
}) => {
  await openOnlyEntry(page);
  await getField(page, 'Notes').fill('Unsaved');

  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Delete').click();

  await expect(getScreen(page)).toContainText('No sessions completed yet.');
  expect(await readCollection(page, 'weightEntries')).toEqual([]);
});

test('shows and edits an entry whose session and movement have left the programme', async ({
  page,
}) => {
  const entry = createLogEntry({ sessionTemplateId: 'removed' }, { tyre_flip: 90 });
  await openOnlyEntry(page, createCollections(entry));

  await getField(page, 'Tyre flip weight').fill('95');
  await getButton(page, 'Save').click();

  await expect(getEntries(page)).toHaveAccessibleName(/^Week 1, session 1,.*Tyre flip 95 kg/);
});

test('a link to a deleted entry leads to the not-found screen', async ({ page }) => {
  await openApp(page, { collections: COLLECTIONS, path: '/entry/deleted' });
  await expect(getButton(page, 'Go to Today')).toBeVisible();
});
