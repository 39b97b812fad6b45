import type { Locator, Page } from '@playwright/test';

import { getBlockForWeek } from '@/data/blocks';
import type { Collections } from '@/types/collections';
import { buildHistory, SAMPLE_PLAN } from '@dev/scenarios/buildHistory';
import { createCollections, createLogEntry } from '@test/support/createLogEntry';

import { getButton, getField, getScreen, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { type Point, readPixelColour } from './support/pixels';

function createLiftHistory(exerciseId: string, weightsKgByWeek: Record<number, number>) {
  const entries = Object.entries(weightsKgByWeek).map(([week, weightKg]) =>
    createLogEntry({ week: Number(week) }, { [exerciseId]: weightKg }),
  );
  return createCollections(...entries);
}

async function openWeights(page: Page, collections: Collections) {
  await openApp(page, { collections, path: '/log' });
  await openTab(page, 'Weights');
}

function getChart(page: Page) {
  return page.getByRole('img', { name: /chart of the heaviest weight/ });
}

async function getCentre(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The colour on screen where the axis labels of `week` and `weight` cross. */
async function readChartColour(page: Page, week: number, weight: number) {
  const { x } = await getCentre(getChart(page).getByText(String(week), { exact: true }));
  const { y } = await getCentre(getChart(page).getByText(String(weight), { exact: true }));
  return readPixelColour(page, await page.screenshot(), { x, y });
}

async function expectMarker(page: Page, week: number, weight: number) {
  await expect.poll(() => readChartColour(page, week, weight)).toBe(getBlockForWeek(week).colour);
}

const CHART_CASES: Record<string, Record<number, number>> = {
  'a point in each block': { 1: 60, 5: 70, 8: 90, 12: 80 },
  'a single point': { 3: 60 },
  'points that are all equal': { 1: 60, 2: 60, 4: 60 },
};

for (const [name, weightsKgByWeek] of Object.entries(CHART_CASES)) {
  test(`draws ${name} where the axes say, in block colours`, async ({ page }) => {
    await openWeights(page, createLiftHistory('deadlift', weightsKgByWeek));

    for (const [week, weightKg] of Object.entries(weightsKgByWeek)) {
      await expectMarker(page, Number(week), weightKg);
    }
  });
}

test('shows a station in lb, with its race weight and its gain', async ({ page }) => {
  const history = createLiftHistory('sled_push', { 1: 90.72, 3: 113.4 });
  await openWeights(page, { ...history, plan: { ...SAMPLE_PLAN, units: 'lb' } });

  await expectMarker(page, 3, 250);
  await expect(page.getByRole('listitem')).toHaveText([/Week 1\s*200 lb/, /Week 3\s*250 lb/]);
  await expect(getChart(page)).toContainText('Race weight');
  await expect(getScreen(page)).toContainText('Race weight for Open Men: 335 lb (152 kg)');
  await expect(getScreen(page)).toContainText('+50 lb since week 1');
});

test('charts any logged lift, even one that has left the catalogue', async ({ page }) => {
  await openWeights(page, createCollections(createLogEntry({}, { sled_push: 100, tyre_flip: 60 })));

  await page.getByRole('radio', { name: /^Tyre flip/ }).click();

  await expectMarker(page, 1, 60);
  await expect(getChart(page)).not.toContainText('Race weight');
});

test('shows an earlier cycle', async ({ page }) => {
  await openWeights(page, buildHistory({ sessionCount: 49 }));
  await expect(page.getByRole('listitem')).toHaveCount(1);

  await getButton(page, 'Earlier cycle').click();

  await expect(page.getByRole('listitem')).toHaveCount(12);
  await expect(getButton(page, 'Earlier cycle')).toBeDisabled();
});

test('an edit moves the point', async ({ page }) => {
  await openWeights(page, createLiftHistory('deadlift', { 1: 60 }));
  await expectMarker(page, 1, 60);
  await openTab(page, 'Sessions');
  await getButton(page, /Deadlift 60 kg/).click();

  await getField(page, 'Deadlift weight').fill('80');
  await getButton(page, 'Save').click();

  await openTab(page, 'Weights');
  await expectMarker(page, 1, 80);
});

test('shows the axes and the figures before Skia has loaded', async ({ page }) => {
  await page.route('**/*.wasm', () => {});

  await openWeights(page, createLiftHistory('deadlift', { 1: 60 }));

  await expect(getChart(page)).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('listitem')).toHaveAccessibleName('Week 1, Foundation: 60 kg');
});

test('keeps the figures in a browser without WebGL', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await openWeights(page, createLiftHistory('deadlift', { 1: 60 }));

  await expect(getScreen(page)).toContainText('The chart can’t be drawn here');
  await expect(page.getByRole('listitem')).toContainText('60 kg');
});

test('says what to do when no weight is logged', async ({ page }) => {
  await openWeights(page, createCollections(createLogEntry()));
  await expect(getScreen(page)).toContainText('No weights logged yet.');
});
