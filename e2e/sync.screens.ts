import type { Page } from '@playwright/test';

import { api, openSignedInApp, pushConcurrentNotes, registerUser, signIn } from './support/account';
import { expect, getVisibleText, openApp, tapButton, test } from './support/app';
import { API_URL } from './support/ports';
import { captureScreen } from './support/screenshots';

async function captureStatus(page: Page, expectedText: string | RegExp, name: string) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await captureScreen(page, name);
}

test('conflict, offline and pending deletion', async ({ page, context }) => {
  const user = await registerUser();
  await pushConcurrentNotes(user, 'Packing list', [
    'Passport\nCharger\nWalking boots',
    'Passport\nCharger\nSun cream\nSwimming things',
  ]);
  await openSignedInApp(page, { user });
  await captureScreen(page, 'sync');

  await context.setOffline(true);
  await tapButton(page, /^Packing list/);
  await captureStatus(page, 'Other version', 'sync-conflict');
  await tapButton(page, 'Restore');
  await tapButton(page, 'Undo');
  await expect(getVisibleText(page, 'Needs a look')).toBeVisible();
  await captureStatus(page, /^2 changes are saved/, 'sync-offline');

  await page.getByRole('switch', { name: 'Sync' }).tap();
  await captureStatus(page, 'Sync is off', 'sync-off');
  await tapButton(page, 'Delete account data');
  await tapButton(page, 'Delete data');
  await captureStatus(page, 'Deletion pending', 'sync-deletion-pending');
});

test('progress and timeout', async ({ page }) => {
  await openApp(page, { path: 'sync', seed: 'year' });
  await captureScreen(page, 'sync-signed-out');

  // The second batch gets no response, which holds the progress still until the timeout.
  let pushCount = 0;
  await page.route(`${API_URL}/sync/push`, async (route) => {
    pushCount += 1;
    if (pushCount === 1) await route.continue();
    if (pushCount > 2) await route.abort();
  });
  await tapButton(page, 'Sign in');
  await signIn(page);
  await captureStatus(page, /^Sent 500 of/, 'sync-progress');
  await captureStatus(page, 'Can’t reach the server', 'sync-unreachable');
});

test('rejected record with a long title', async ({ page }) => {
  const user = await registerUser();
  await pushConcurrentNotes(user, 'Notes from the long meeting '.repeat(7), ['Draft', 'Final']);
  await openSignedInApp(page, { user });
  await page.route(`${API_URL}/sync/push`, (route) => {
    const request = route.request().postDataJSON();
    for (const { type, record } of request.changes) {
      if (type === 'note') record.body = 'x'.repeat(300_000);
    }
    return route.continue({ postData: JSON.stringify(request) });
  });
  await tapButton(page, /^Notes from/);
  await tapButton(page, 'Restore');
  await captureStatus(page, 'Some changes didn’t sync', 'sync-rejected');
});

test('stale dataset, expired session and another user', async ({ page }) => {
  const user = await openSignedInApp(page);
  await api.sync.deleteAccountData(user.accessToken, user.datasetId);
  await tapButton(page, 'Sync now');
  await captureStatus(page, 'Your account data was reset', 'sync-reset');
  await tapButton(page, /^Upload it/);
  await tapButton(page, 'Upload');
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();

  await api.auth.deleteAccount(user.accessToken, user.password);
  await tapButton(page, 'Sync now');
  await captureStatus(page, /once you’re signed in/, 'sync-session-expired');

  await tapButton(page, 'Sign in');
  await signIn(page);
  await captureStatus(page, 'This data is from another account', 'sync-other-owner');
  await tapButton(page, /^Erase it/);
  await captureScreen(page, 'sync-erase');
});
