import type { Page } from '@playwright/test';

import type { Collections } from '@/types/collections';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import { buildStopwatch, EVEN_LAPS_SEC } from '@test/races/buildStopwatch';

import { getButton, getField, getScreen, openApp, type OpenAppOptions, openTab } from './app';

export interface ScreenState extends OpenAppOptions {
  /** The names of the buttons to press, in order, after opening `path`. */
  buttons?: (string | RegExp)[];
  /** Runs after `buttons`. */
  interact?(page: Page): Promise<unknown>;
}

const WEEK_5_NOW = '2027-02-11T09:00:00Z';
const LONG_NAMED_RACE = {
  ...SAMPLE_RACE,
  id: 'long-named-race',
  date: '2026-05-09',
  eventName: 'Northern Counties Spring Indoor Championships, Saturday wave',
  totalSec: 6300,
};
const MID_BUILD: Collections = {
  ...buildHistory({ sessionCount: 18 }),
  raceResults: [LONG_NAMED_RACE, SAMPLE_RACE],
  goalTimes: { full: 5400, half: null },
};

function buildMidBuildState(path: string, ...buttons: (string | RegExp)[]): ScreenState {
  return { collections: MID_BUILD, now: WEEK_5_NOW, path, buttons };
}

function buildTodayState(date: string, sessionCount: number, ...buttons: string[]): ScreenState {
  return { collections: buildHistory({ sessionCount }), now: `${date}T09:00:00Z`, buttons };
}

function buildStopwatchState(lapCount: number, elapsedSec: number): ScreenState {
  const stopwatch = buildStopwatch(
    EVEN_LAPS_SEC.slice(0, lapCount),
    Date.parse(WEEK_5_NOW) - elapsedSec * 1000,
  );
  return {
    ...buildMidBuildState('/stopwatch?format=full'),
    collections: { ...MID_BUILD, stopwatch },
  };
}

async function corruptLog(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('sledline/completions', '{"schemaVer'));
  await page.reload();
  await getButton(page, 'Try again').waitFor();
}

/** Every screen, sheet and dialog of the app. */
export const SCREEN_STATES = {
  welcome: {},
  'plan choices': { buttons: ['Continue'] },
  today: buildMidBuildState('/'),
  'today before the start': buildTodayState('2027-01-08', 0),
  'today with missed sessions': buildTodayState('2027-02-24', 21),
  'today with a block finished': buildTodayState('2027-01-31', 12),
  'today after the cycle': buildTodayState('2027-04-06', 46),
  'new cycle dialog': buildTodayState('2027-04-06', 48, 'Start new cycle'),
  programme: buildMidBuildState('/programme'),
  session: {
    ...buildTodayState('2027-02-15', 20, 'Start'),
    interact: (page) => page.getByRole('checkbox', { name: 'Sled push, set 1' }).click(),
  },
  'session in pounds with an invalid weight': {
    collections: buildHistory({ tier: 'half', units: 'lb' }),
    buttons: ['Start', /^Warm-up/, 'Use all suggested loads'],
    interact: (page) => getField(page, 'Sled push weight').fill('0'),
  },
  'simulation session': buildTodayState('2027-03-13', 35, 'Start'),
  'benchmark preview': buildMidBuildState('/session/full-w10-d4'),
  'completed session': buildMidBuildState('/session/full-w05-d1'),
  'undo dialog': buildMidBuildState('/session/full-w05-d1', 'Undo completion'),
  'share sheet': buildTodayState('2027-02-15', 20, 'Start', 'Use all suggested loads', 'Complete'),
  log: buildMidBuildState('/log'),
  'empty log': { collections: buildHistory(), path: '/log' },
  weights: { ...buildMidBuildState('/log'), interact: (page) => openTab(page, 'Weights') },
  'log entry': buildMidBuildState(`/entry/${MID_BUILD.completions[0]?.id}`),
  achievements: buildMidBuildState('/achievements'),
  settings: buildMidBuildState('/settings'),
  'delete all dialog': buildMidBuildState('/settings', 'Delete all data'),
  privacy: { path: '/privacy' },
  races: buildMidBuildState('/races'),
  'races with no result': { collections: buildHistory(), path: '/races' },
  'goal dialog': buildMidBuildState('/races', 'Edit goal time'),
  'pace card sheet': buildMidBuildState('/races', 'Share pace card'),
  'race form': buildMidBuildState('/race/new'),
  'paste dialog': buildMidBuildState('/race/new', 'Paste results'),
  'race form after a paste': {
    ...buildMidBuildState('/race/new', 'Paste results'),
    interact: async (page) => {
      await getField(page, 'Results text').fill(
        'Run 1 4:28\nski - 4:31\nlunch 9:00\nTotal 1:28:10',
      );
      await getButton(page, 'Fill form').click();
    },
  },
  'race result': buildMidBuildState(`/race/${SAMPLE_RACE.id}`),
  'stopwatch before the start': buildMidBuildState('/stopwatch?format=full'),
  'running stopwatch': buildStopwatchState(6, 1060),
  'finished stopwatch': buildStopwatchState(EVEN_LAPS_SEC.length, 6000),
  'not found': buildMidBuildState('/missing'),
  recovery: { ...buildMidBuildState('/'), interact: corruptLog },
} satisfies Record<string, ScreenState>;

export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  await openApp(page, state);
  await getScreen(page).waitFor();
  for (const name of state.buttons ?? []) await getButton(page, name).click();
  await state.interact?.(page);
  // The content of a sheet, and the chart, load after the screen.
  await page.waitForLoadState('networkidle');
  for (const dialog of await page.getByRole('dialog').all()) {
    await dialog.getByRole('button').last().hover();
  }
}
