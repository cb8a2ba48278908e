import { fillCredentials, getPasswordField, openSignedInApp } from './support/account';
import { expect, getField, getVisibleText, openApp, tapButton, test } from './support/app';
import { API_URL } from './support/ports';
import { captureScreen } from './support/screenshots';

test('sign in, create account and reset password', async ({ page }) => {
  await openApp(page, { path: 'sign-in' });
  await captureScreen(page, 'sign-in');
  await fillCredentials(page, { email: 'you@example.com', password: 'incorrect!' });
  await tapButton(page, 'Sign in');
  await expect(getVisibleText(page, /don’t match/)).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await page.route(`${API_URL}/auth/login`, (route) => route.abort());
  await tapButton(page, 'Sign in');
  await expect(getVisibleText(page, /Can’t reach the server/)).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await tapButton(page, 'Create an account');
  await captureScreen(page, 'sign-in-create');
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Forgot password?');
  await captureScreen(page, 'sign-in-forgot');
  await tapButton(page, 'Send code');
  await getField(page, 'Code').fill('1234');
  await tapButton(page, 'Set new password');
  await captureScreen(page, 'sign-in-reset');
});

test('account sheets', async ({ page }) => {
  await openSignedInApp(page);
  await tapButton(page, /^Sign out/);
  await captureScreen(page, 'sync-sign-out');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Delete account data');
  await captureScreen(page, 'sync-delete-data');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'sync-delete-account');
  await getPasswordField(page).fill('incorrect');
  await tapButton(page, 'Delete for good');
  await expect(getVisibleText(page, 'That isn’t your password.')).toBeVisible();
  await captureScreen(page, 'sync-delete-account-error');
});

test('a build without a server', async ({ page }) => {
  await openApp(page);
  await page.goto('/sync?api=');
  await expect(getVisibleText(page, 'Accounts aren’t available')).toBeVisible();
  await captureScreen(page, 'sync-no-server');
});
