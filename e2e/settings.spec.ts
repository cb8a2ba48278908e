import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  resumeAppAt,
  tapButton,
  tapRadio,
  test,
} from './support/app';
import { chooseBackupText, exportBackupText } from './support/backup';

async function chooseOption(page, rowTitle, optionLabel) {
  await tapButton(page, new RegExp(`^${rowTitle},`));
  await tapRadio(page, new RegExp(`^${optionLabel}`));
  await expect(getButton(page, `${rowTitle}, ${optionLabel}`)).toBeVisible();
}

test('the light theme applies at once and survives a restart', async ({ page }) => {
  await openApp(page, { path: 'settings' });
  const title = page.getByRole('heading', { name: 'Settings' });

  await chooseOption(page, 'Theme', 'Light');

  await expect(title).toHaveCSS('color', 'rgb(15, 23, 42)');
  await page.reload();
  await expect(title).toHaveCSS('color', 'rgb(15, 23, 42)');
});

test('the accent colours the add button', async ({ page }) => {
  await openApp(page, { path: 'settings' });

  await tapRadio(page, 'green');
  await tapButton(page, 'Back');

  await expect(getButton(page, 'Quick add')).toHaveCSS('background-color', 'rgb(52, 211, 153)');
});

test('the week start changes the first day of a week', async ({ page }) => {
  await openApp(page, { path: 'settings' });

  await chooseOption(page, 'Week starts on', 'Sunday');
  await tapButton(page, 'Back');
  await tapButton(page, 'Diary');

  await expect(page.getByRole('radio').first()).toHaveAccessibleName('Sunday 14 March 2027');
});

test('the default currency is preselected for a new account', async ({ page }) => {
  await openApp(page, { path: 'settings' });

  await chooseOption(page, 'Default currency', 'GBP');
  await tapButton(page, 'Back');
  await tapButton(page, /^Track your money/);

  await expect(getButton(page, /^Currency, GBP/)).toBeVisible();
});

test('each module opens on its default view', async ({ page }) => {
  await openApp(page, { path: 'settings' });
  await tapButton(page, 'Default views');

  await chooseOption(page, 'Productivity', 'Calendar');
  await chooseOption(page, 'Calendar', 'Month');
  await chooseOption(page, 'Finance', 'Budgets');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await expect(page.getByRole('radio', { name: 'Month', exact: true })).toBeChecked();
  await openTab(page, 'Finance');
  await expect(page.getByRole('tab', { name: 'Budgets', selected: true })).toBeVisible();
});

test('turning off every notification type cancels the pending notifications', async ({ page }) => {
  await openApp(page, { path: 'settings', seed: 'demo' });
  await expect(page.locator('body')).toHaveAttribute('data-pending-notification-count', '64');
  await tapButton(page, 'Notifications');

  for (const name of ['Reminders', 'Tasks', 'Habits', 'Timers', 'Automations']) {
    await page.getByRole('switch', { name }).tap();
  }

  await expect(page.locator('body')).toHaveAttribute('data-pending-notification-count', '0');
});

test('app lock covers the app after 30 seconds in the background', async ({ page }) => {
  await openApp(page, { path: 'settings' });
  await page.getByRole('switch', { name: 'App lock' }).tap();
  await tapButton(page, 'Authenticate');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await resumeAppAt(page, '2027-03-17T10:30:00+01:00');

  await expect(getVisibleText(page, 'Tessera is locked')).toBeVisible();
  await tapButton(page, 'Authenticate');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('export, delete all and restore give back identical data', async ({ page }) => {
  await openApp(page, { path: 'settings', seed: 'demo' });
  const originalText = await exportBackupText(page);

  await tapButton(page, 'Delete all local data');
  await tapButton(page, 'Delete everything');
  await tapButton(page, 'Restore a backup');
  await chooseBackupText(page, originalText);
  await tapButton(page, 'Restore');
  await tapButton(page, 'Settings');

  expect(JSON.parse(await exportBackupText(page)).records).toEqual(
    JSON.parse(originalText).records,
  );
});
