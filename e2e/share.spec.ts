import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { BLOCKS } from '@/data/blocks';
import type { Completion } from '@/types/completion';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { createCollections, createLogEntry } from '@test/support/createLogEntry';

import { getButton, getField, openApp, readCollection } from './support/app';
import { expect, test } from './support/fixtures';
import { readPixelColour, readPngSize } from './support/pixels';

const DEFERRED_CHUNK_URL = '**/deferredExports-*.js';

async function openFirstSession(page: Page) {
  await openApp(page, { collections: buildHistory(), path: '/session/full-w01-d1' });
}

/** Waits for the code and the fonts that the app fetches as soon as its first screen is idle. */
async function waitForPrefetch(page: Page) {
  await (await page.waitForResponse(DEFERRED_CHUNK_URL)).finished();
  await expect(page.locator('link:not([data-html2canvas-ignore])')).toHaveCount(0);
}

/** Resolves once the sheet has stopped moving and takes taps. */
async function completeSession(page: Page) {
  await getButton(page, 'Complete').click();
  await getButton(page, 'Done').click({ trial: true });
}

async function downloadPicture(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  return readFile(await (await downloadEvent).path());
}

async function downloadEntryPicture(page: Page, fields: Partial<Completion>) {
  const entry = createLogEntry(fields);
  await openApp(page, {
    collections: createCollections(entry),
    path: `/entry/${entry.completion.id}`,
  });
  await getButton(page, 'Share card').click();
  return downloadPicture(page);
}

function getCard(page: Page) {
  return page.getByRole('img', { name: /^Share card/ });
}

test('Complete opens the card, above the progress of its block', async ({ page }) => {
  await openFirstSession(page);

  await completeSession(page);

  await expect(getCard(page)).toHaveText(
    /11 JAN 2027Meet the sledsWeek 1 · Foundation · 55 minSledline1\/48$/,
  );
  await expect(page.getByRole('dialog').getByRole('progressbar')).toHaveAttribute(
    'aria-valuetext',
    '1 of 12 sessions',
  );
});

test('acceptance 9: offline, a session and its note are saved and the card is shared', async ({
  page,
  context,
}) => {
  await Promise.all([openFirstSession(page), waitForPrefetch(page)]);
  await context.setOffline(true);

  await getField(page, 'Notes').fill('No signal in here');
  await completeSession(page);
  const offlinePicture = await downloadPicture(page);

  expect(await readCollection(page, 'completions')).toMatchObject([{ note: 'No signal in here' }]);
  await context.setOffline(false);
  expect(offlinePicture.equals(await downloadEntryPicture(page, {}))).toBe(true);
});

test('the note is not in the picture', async ({ page }) => {
  const pictureWithNote = await downloadEntryPicture(page, { note: 'My knee hurts' });
  const pictureWithoutNote = await downloadEntryPicture(page, { note: '' });
  expect(pictureWithNote.equals(pictureWithoutNote)).toBe(true);
});

test.describe('on a dark screen with a fractional pixel ratio', () => {
  test.use({ deviceScaleFactor: 2.625, colorScheme: 'dark' });

  for (const { name, weeks, colour } of BLOCKS) {
    test(`a ${name} picture is 1080 × 1350, in its colour from corner to corner`, async ({
      page,
    }) => {
      const picture = await downloadEntryPicture(page, { week: weeks[0] });

      expect(readPngSize(picture)).toEqual({ width: 1080, height: 1350 });
      expect(await readPixelColour(page, picture, { x: 0, y: 0 })).toBe(colour);
      expect(await readPixelColour(page, picture, { x: 1079, y: 1349 })).toBe(colour);
    });
  }
});

const DISMISSALS: Record<string, (page: Page) => Promise<void>> = {
  'the Escape key': (page) => page.keyboard.press('Escape'),
  'a tap outside': (page) => page.touchscreen.tap(195, 8),
  'a swipe down': async (page) => {
    await getCard(page).hover({ position: { x: 170, y: 10 } });
    await page.mouse.down();
    await page.mouse.move(195, 800, { steps: 10 });
    await page.mouse.up();
  },
};

for (const [name, dismissSheet] of Object.entries(DISMISSALS)) {
  test(`${name} closes the sheet and keeps the completion`, async ({ page }) => {
    await openFirstSession(page);
    await completeSession(page);

    await dismissSheet(page);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, 'Undo completion')).toBeEnabled();
  });
}

test('the second tap of a double tap on Complete does not reach the sheet', async ({ page }) => {
  await Promise.all([openFirstSession(page), waitForPrefetch(page)]);
  const { x, y, height } = (await getButton(page, 'Complete').boundingBox())!;
  await page.clock.pauseAt('2027-01-11T10:00:00Z');

  // The left of Complete is first over the backdrop, and then over Done.
  for (const delayMs of [50, 350, 1000]) {
    await page.mouse.click(x + 40, y + height / 2);
    await expect(getCard(page)).toBeAttached();
    await page.clock.runFor(delayMs);
  }

  await expect(getButton(page, 'Done')).toBeInViewport();
  expect(await readCollection(page, 'completions')).toHaveLength(1);
});

test('Done and Share stay in view on a small screen with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFirstSession(page);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });

  await getButton(page, 'Complete').click();

  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Share')).toBeInViewport({ ratio: 1 });
});

test('Share can be reached and pressed by keyboard', async ({ page }) => {
  await openFirstSession(page);
  await getButton(page, 'Complete').press('Enter');
  await expect(getButton(page, 'Share')).toBeInViewport({ ratio: 1 });
  const downloadEvent = page.waitForEvent('download');

  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

  expect((await downloadEvent).suggestedFilename()).toBe('sledline-week-1-session-1.png');
});

test('without the deferred code, a share fails with a message and can be retried', async ({
  page,
  pageProblems,
}) => {
  await page.route(DEFERRED_CHUNK_URL, (route) => route.abort());
  await openFirstSession(page);
  await completeSession(page);

  await getButton(page, 'Share').click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t share');
  expect(await readCollection(page, 'completions')).toHaveLength(1);
  expect(new Set(pageProblems.splice(0))).toEqual(
    new Set(['Failed to load resource: net::ERR_FAILED']),
  );

  await page.unroute(DEFERRED_CHUNK_URL);
  expect(readPngSize(await downloadPicture(page)).width).toBe(1080);
});
