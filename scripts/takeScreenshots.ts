import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './browserOptions';
import { serveExport } from './serveExport';
import { openScreenState, SCREEN_STATES } from '../e2e/support/screenStates';

const README_STATE_NAMES: readonly string[] = [
  'today',
  'programme',
  'session',
  'share sheet',
  'weights',
  'races',
  'race result',
  'achievements',
] satisfies (keyof typeof SCREEN_STATES)[];

const ANIMATION_TIMEOUT_MS = 1200;

/** Writes the README's screenshots or, with `--all`, every state to `test-results/screens`. */
async function takeScreenshots(): Promise<void> {
  const { values } = parseArgs({ options: { all: { type: 'boolean' } } });
  const outputDirectory = values.all ? 'test-results/screens' : 'docs/screenshots';
  const states = Object.entries(SCREEN_STATES).filter(
    ([name]) => values.all || README_STATE_NAMES.includes(name),
  );
  const server = await serveExport('dist');
  const browser = await chromium.launch(getLaunchOptions());

  for (const [name, state] of states) {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      baseURL: server.origin,
      deviceScaleFactor: 2,
    });
    await openScreenState(page, state);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: join(outputDirectory, `${name.replaceAll(' ', '-')}.png`) });
    await page.close();
  }

  await browser.close();
  server.close();
}

void takeScreenshots();
