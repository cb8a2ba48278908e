import type { Page } from '@playwright/test';

import { api, openSignedInApp, pushConcurrentNotes, registerUser } from './support/account';
import { expect, getField, getVisibleText, openApp, tapButton, test } from './support/app';

async function openNotes(page: Page) {
  await openApp(page, { path: 'notes' });
}

test('acceptance 9: a note created offline appears on a second device', async ({
  page,
  context,
  browser,
}) => {
  const user = await openSignedInApp(page);
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await openSignedInApp(secondPage, { user });
  await Promise.all([openNotes(page), openNotes(secondPage)]);
  await secondContext.setOffline(true);

  await context.setOffline(true);
  await tapButton(page, 'Add note');
  await getField(page, 'Title').fill('Written on the plane');
  await tapButton(page, /^(Back|Close)$/);
  await expect(getVisibleText(page, 'Written on the plane')).toBeVisible();
  const push = page.waitForResponse('**/sync/push');
  await context.setOffline(false);
  await push;

  await secondContext.setOffline(false);
  await expect(getVisibleText(secondPage, 'Written on the plane')).toBeVisible();
  await secondContext.close();
});

test('a restored conflict replaces the note', async ({ page }) => {
  const user = await registerUser();
  await pushConcurrentNotes(user, 'Packing list', ['Walking boots', 'Sun cream']);
  await openSignedInApp(page, { user });

  await tapButton(page, /^Packing list/);
  await tapButton(page, 'Restore');
  await expect(getVisibleText(page, 'Other version restored')).toBeVisible();

  await openNotes(page);
  await expect(getVisibleText(page, 'Walking boots')).toBeVisible();
});

test('a deletion of account data stays pending across a restart', async ({ page }) => {
  const { accessToken } = await openSignedInApp(page);
  await page.route('**/account/data?*', (route) => route.abort());
  await tapButton(page, 'Delete account data');
  await tapButton(page, 'Delete data');
  await expect(getVisibleText(page, 'Deletion pending')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'Deletion pending')).toBeVisible();
  await page.unrouteAll();

  await expect(getVisibleText(page, 'Sync is off')).toBeVisible();
  expect(await api.sync.pullRecords(accessToken, {})).toMatchObject({ records: [] });
});
