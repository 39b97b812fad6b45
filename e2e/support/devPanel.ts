import type { Locator, Page } from '@playwright/test';

/** The dev entry, in a window wide enough for the panel to be open beside the app. */
export const DEV_PANEL_OPTIONS = { entry: 'dev', viewport: { width: 820, height: 900 } } as const;

export function getDevPanel(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Dev panel' });
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}
