import {
  api,
  createCredentials,
  fillCredentials,
  getPasswordField,
  openSignedInApp,
} from './support/account';
import { expect, getVisibleText, openApp, tapButton, test } from './support/app';

test('creating an account uploads the data that is already on the phone', async ({ page }) => {
  const credentials = createCredentials();
  await openApp(page, { path: 'sync', seed: 'demo' });

  await tapButton(page, 'Sign in');
  await tapButton(page, 'Create an account');
  await fillCredentials(page, credentials);
  await tapButton(page, 'Create account');

  await expect(getVisibleText(page, 'Up to date')).toBeVisible({ timeout: 60_000 });
  const { accessToken } = await api.auth.logInUser(credentials);
  const { records } = await api.sync.pullRecords(accessToken, {});
  expect(records.map(({ record }) => record.name)).toContain('Summer trip');
});

test('a deleted account can no longer sign in', async ({ page }) => {
  const user = await openSignedInApp(page);
  await tapButton(page, 'Delete account');
  await getPasswordField(page).fill(user.password);
  await tapButton(page, 'Delete for good');
  await expect(getPasswordField(page)).toHaveCount(0);

  await tapButton(page, 'Sign in');
  await fillCredentials(page, user);
  await tapButton(page, 'Sign in');

  await expect(getVisibleText(page, 'That email and password don’t match.')).toBeVisible();
});
