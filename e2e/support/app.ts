import type { Locator, Page } from '@playwright/test';

import { getStorageKey } from '@/storage/keys';
import { type CollectionName, type Collections, EMPTY_COLLECTIONS } from '@/types/collections';
import { encodeCollections } from '@test/support/encodeCollections';

export interface OpenAppOptions {
  collections?: Collections;
  /** An ISO instant. The default is the first morning of `SAMPLE_PLAN`, a Monday. */
  now?: string;
  path?: string;
}

/** Writes `items` from a page that has the app's origin but does not run the app. */
export async function seedStorage(
  page: Page,
  items: [key: string, value: string][],
): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    items,
  );
}

/** Seeds storage once, so later reloads see only what the app itself has saved. */
export async function openApp(
  page: Page,
  {
    collections = EMPTY_COLLECTIONS,
    now = '2027-01-11T09:00:00Z',
    path = '/',
  }: OpenAppOptions = {},
): Promise<void> {
  await page.clock.install({ time: now });
  await seedStorage(page, encodeCollections(collections));
  await page.goto(path);
}

export async function readCollection<Name extends CollectionName>(
  page: Page,
  name: Name,
): Promise<Collections[Name]> {
  const text = await page.evaluate((key) => localStorage.getItem(key), getStorageKey(name));
  return text === null ? EMPTY_COLLECTIONS[name] : JSON.parse(text).data;
}

/** The screen in front. Screens behind it stay mounted, so scope text queries to this. */
export function getScreen(page: Page): Locator {
  return page.getByRole('main');
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getTab(page, name).click();
}
