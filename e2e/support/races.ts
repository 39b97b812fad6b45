import type { Locator, Page } from '@playwright/test';

import type { RaceResult } from '@/types/race';
import { buildHistory } from '@dev/scenarios/buildHistory';

import { openApp } from './app';

export async function openRaces(page: Page, raceResults: RaceResult[] = []): Promise<void> {
  await openApp(page, { collections: { ...buildHistory(), raceResults }, path: '/races' });
}

/** The row whose accessible name contains `name`. */
export function getSplitRow(page: Page, name: string): Locator {
  return page.getByRole('listitem', { name });
}
