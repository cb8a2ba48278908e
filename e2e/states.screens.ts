// The failing storage logs errors on purpose, so these tests use Playwright's own `test`.
import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, tapButton, tapRadio } from './support/app';
import { captureScreen } from './support/screenshots';

function setStorageMode(page, mode) {
  return page.evaluate((value) => sessionStorage.setItem('storage', value), mode);
}

/** Approximates a phone's text size setting. Unlike a phone, it also scales capped and fitted text. */
function scaleText(page, scale) {
  return page.evaluate((factor) => {
    const rules = Array.from({ length: 64 }, (_, size) =>
      ['font-size', 'line-height'].map(
        (name) => `[style*="${name}: ${size}px"] { ${name}: ${size * factor}px !important }`,
      ),
    );
    document.head.append(
      Object.assign(document.createElement('style'), { textContent: rules.flat().join('\n') }),
    );
  }, scale);
}

test('loading and error states', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await setStorageMode(page, 'failing');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'state-error');
  await page.goto('/');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'state-startup-error');
  await setStorageMode(page, 'working');
  await tapButton(page, 'Retry');
  await expect(getButton(page, 'Notes')).toBeVisible();
  await setStorageMode(page, 'stalled');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'state-loading', { isLoading: true });
});

test('an error while a sheet is open', async ({ page }) => {
  await openApp(page, { path: 'settings' });
  await tapButton(page, 'Delete all local data');
  await setStorageMode(page, 'failing');
  await tapButton(page, 'Export a backup first');
  await captureScreen(page, 'state-sheet-error');
});

test.describe('on a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('text at 130%', async ({ page }) => {
    await openApp(page, { seed: 'demo' });
    await scaleText(page, 1.3);
    await captureScreen(page, 'large-text-today');
    await openTab(page, 'Calendar');
    for (const view of ['Day', 'Agenda']) {
      await tapRadio(page, view);
      await captureScreen(page, `large-text-${view.toLowerCase()}`);
    }
    for (const tabName of ['Habits', 'Finance', 'Budgets', 'Categories', 'Automation']) {
      await openTab(page, tabName);
      await captureScreen(page, `large-text-${tabName.toLowerCase()}`);
    }
  });
});
