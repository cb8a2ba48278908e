import { test as baseTest, expect, type Page } from '@playwright/test';

import { API_URL } from './ports';

type Name = string | RegExp;

/** Wednesday 17 March 2027, 10:20 in Europe/Berlin. */
const DEFAULT_NOW = '2027-03-17T10:20:00+01:00';
const LAUNCH_TIMEOUT_MS = 300_000;

/** Fails a test whose page throws or logs an error. The browser itself logs failed requests. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const isRequestFailure = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

type LaunchOptions = {
  /** A deep link, such as `tasks`. */
  path?: string;
  /** A key of SEEDS, or null for a fresh install. */
  seed?: string | null;
  /** Varies the generated history of the `year` and `large` seeds. */
  randomSeed?: number;
  now?: string;
  notifications?: 'denied';
};

export async function openApp(
  page: Page,
  { path = '', seed = 'empty', randomSeed, now = DEFAULT_NOW, notifications }: LaunchOptions = {},
) {
  await page.clock.setSystemTime(now);
  const parameters = new URLSearchParams({
    api: API_URL,
    ...(seed && { seed }),
    ...(randomSeed && { random: String(randomSeed) }),
    ...(notifications && { notifications }),
  });
  await page.goto(`/${path}?${parameters}`);
  await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

function setPageHidden(page: Page, isHidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

/** Sends the app to the background, and brings it back at the instant `now`. */
export async function resumeAppAt(page: Page, now: string) {
  await setPageHidden(page, true);
  await page.clock.setSystemTime(now);
  await setPageHidden(page, false);
}

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true });
}

/** Finds text on the top screen or sheet. Covered screens stay in the DOM with aria-hidden. */
export function getVisibleText(page: Page, text: Name) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getField(page: Page, name: Name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function tapButton(page: Page, name: Name) {
  await getButton(page, name).tap();
}

export async function tapRadio(page: Page, name: Name) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function openTab(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('tab', { name, exact: true }).tap();
}

/** Answers the open time picker. */
export async function selectTime(page: Page, time: string) {
  await getField(page, 'Time (HH:mm)').fill(time);
  await tapButton(page, 'Set time');
}
