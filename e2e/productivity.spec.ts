import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  resumeAppAt,
  tapButton,
  test,
} from './support/app';

async function addReminder(page, title) {
  await tapButton(page, 'Add reminder');
  await getField(page, 'Title').fill(title);
  await tapButton(page, 'Save reminder');
  await expect(getVisibleText(page, 'Today, 11:00')).toBeVisible();
}

test('acceptance 5: checking in after three days makes the streak 4', async ({ page }) => {
  await openApp(page, { path: 'habits', now: '2027-03-14T10:00:00+01:00' });
  await tapButton(page, 'Add habit');
  await getField(page, 'Name').fill('Read');
  await tapButton(page, 'Save habit');
  for (const nextDate of ['2027-03-15', '2027-03-16', '2027-03-17']) {
    await tapButton(page, 'Check in Read');
    await expect(getButton(page, 'Read is done, edit')).toBeVisible();
    await resumeAppAt(page, `${nextDate}T10:00:00+01:00`);
  }
  await expect(getButton(page, 'Read, 3-day streak')).toBeVisible();

  await tapButton(page, 'Check in Read');

  await expect(getButton(page, 'Read, 4-day streak')).toBeVisible();
});

test('acceptance 11: with notifications denied, a reminder shows the banner and is in the calendar', async ({
  page,
}) => {
  await openApp(page, { path: 'reminders', notifications: 'denied' });

  await addReminder(page, 'Call the dentist');

  await expect(getVisibleText(page, 'Notifications are off')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Calendar');
  await expect(getVisibleText(page, 'Call the dentist')).toBeInViewport();
});

test('a reminder’s notification arrives and opens the reminder', async ({ page }) => {
  await openApp(page, { path: 'reminders' });
  await addReminder(page, 'Call the dentist');
  await expect(page.locator('body')).toHaveAttribute('data-pending-notification-count', '1');

  await page.clock.setSystemTime('2027-03-17T11:00:00+01:00');
  await page.getByRole('region', { name: 'Notification' }).getByText('Open').tap();

  await expect(getField(page, 'Title')).toHaveValue('Call the dentist');
});

test('a countdown keeps running across a restart', async ({ page }) => {
  await openApp(page, { path: 'timers' });
  await tapButton(page, 'Start');
  await expect(getButton(page, 'Pause')).toBeVisible();

  await page.clock.setSystemTime('2027-03-17T12:00:00+01:00');
  await page.reload();
  await tapButton(page, 'Stop and save');

  await expect(getVisibleText(page, '25 min this week')).toBeVisible();
});

test('quick add opens with its field focused', async ({ page }) => {
  await openApp(page);

  await tapButton(page, 'Quick add');

  await expect(getField(page, 'Title')).toBeFocused();
});

test('quick add keeps the text of a sheet that was dismissed', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Quick add');
  await getField(page, 'Title').fill('Half a thought');

  await getButton(page, 'Dismiss').tap({ position: { x: 20, y: 20 } });
  await tapButton(page, 'Quick add');

  await expect(getField(page, 'Title')).toHaveValue('Half a thought');
});
