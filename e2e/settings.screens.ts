import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  resumeAppAt,
  tapButton,
  test,
} from './support/app';
import { chooseBackupText, exportBackupText } from './support/backup';
import { captureScreen } from './support/screenshots';

const SUBSCREENS = {
  'Default views': 'settings-default-views',
  Notifications: 'settings-notifications',
  'Recently deleted': 'recently-deleted-empty',
  'About Tessera': 'about',
};

test('settings and app lock', async ({ page }) => {
  await openApp(page, { path: 'settings' });
  await captureScreen(page, 'settings');
  for (const [rowTitle, name] of Object.entries(SUBSCREENS)) {
    await tapButton(page, rowTitle);
    await captureScreen(page, name);
    await tapButton(page, 'Back');
  }
  await page.getByRole('switch', { name: 'App lock' }).tap();
  await tapButton(page, 'Authenticate');
  await tapButton(page, /^Default currency/);
  await captureScreen(page, 'settings-currency');
  await resumeAppAt(page, '2027-03-17T11:00:00+01:00');
  await tapButton(page, 'Refuse');
  await captureScreen(page, 'app-lock');
});

test('deletion, first launch and restore', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await tapButton(page, /^Draft proposal/);
  await tapButton(page, 'Delete task');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Recently deleted');
  await captureScreen(page, 'recently-deleted');
  await tapButton(page, 'Back');
  const backupText = await exportBackupText(page);
  await tapButton(page, 'Delete all local data');
  await captureScreen(page, 'delete-local-data');
  await tapButton(page, 'Delete everything');
  await expect(getButton(page, 'Get started')).toBeVisible();
  await captureScreen(page, 'welcome');
  await tapButton(page, 'Get started');
  await captureScreen(page, 'welcome-setup');
  await tapButton(page, 'Back');
  await tapButton(page, 'Restore a backup');
  await chooseBackupText(page, backupText.slice(0, 5000));
  await expect(getVisibleText(page, 'Nothing was restored')).toBeVisible();
  await captureScreen(page, 'restore-error');
  await chooseBackupText(page, backupText);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'restore-preview');
});
