import { getField, openApp, openTab, tapButton, tapRadio, test } from './support/app';
import { captureScreen } from './support/screenshots';

test('today and quick add', async ({ page }) => {
  await openApp(page, { path: 'timers', seed: 'demo' });
  await captureScreen(page, 'timers');
  await tapButton(page, 'Link a task');
  await captureScreen(page, 'timers-task-picker');
  await tapRadio(page, /^Draft proposal/);
  await tapButton(page, 'Start');
  await page.clock.setSystemTime('2027-03-17T10:27:00+01:00');
  await captureScreen(page, 'timers-running');
  await tapButton(page, /^Send invoice/);
  await captureScreen(page, 'time-log-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await captureScreen(page, 'today');
  await page.getByText('Today’s diary entry').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'today-scrolled');
  await tapButton(page, 'Quick add');
  await getField(page, 'Title').fill('Pay rent');
  for (const type of ['Task', 'Note', 'Transaction', 'Reminder']) {
    await tapRadio(page, type);
    await captureScreen(page, `quick-add-${type.toLowerCase()}`);
  }
});

test('projects and habits', async ({ page }) => {
  await openApp(page, { path: 'projects', seed: 'demo' });
  await captureScreen(page, 'projects');
  await tapButton(page, /^Website launch/);
  await captureScreen(page, 'project-detail');
  await tapButton(page, 'Edit project');
  await captureScreen(page, 'project-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await openTab(page, 'Habits');
  await captureScreen(page, 'habits');
  await tapButton(page, /^Drink water/);
  await captureScreen(page, 'habit-detail');
  await tapButton(page, /^Wednesday 17 March/);
  await captureScreen(page, 'habit-day-edit');
  await tapButton(page, 'Save');
  await tapButton(page, 'Edit habit');
  await tapRadio(page, 'Chosen days');
  await captureScreen(page, 'habit-edit');
});

test('reminders, notes, diary and search', async ({ page }) => {
  await openApp(page, { path: 'reminders', seed: 'demo', now: '2027-03-17T12:00:00+01:00' });
  await captureScreen(page, 'reminders');
  await tapButton(page, /^Call the dentist/);
  await captureScreen(page, 'reminder-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, 'Notes');
  await captureScreen(page, 'notes');
  await tapButton(page, 'Lentil soup');
  await captureScreen(page, 'note-edit');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Diary');
  await captureScreen(page, 'diary');
  await tapButton(page, 'Back');
  await tapButton(page, 'Search');
  await captureScreen(page, 'search-empty');
  await getField(page, 'Search everything').fill('la');
  await captureScreen(page, 'search');
  await getField(page, 'Search everything').fill('zebra');
  await captureScreen(page, 'search-no-results');
});

test('200-character titles', async ({ page }) => {
  const title = 'Plan the summer party for the whole street '.repeat(5).slice(0, 200);
  await openApp(page);
  for (const [tabName, recordName, fieldName] of [
    ['Tasks', 'task', 'Title'],
    ['Projects', 'project', 'Name'],
    ['Habits', 'habit', 'Name'],
  ]) {
    await openTab(page, tabName);
    await tapButton(page, `Add ${recordName}`);
    await getField(page, fieldName).fill(title);
    await tapButton(page, `Save ${recordName}`);
    await captureScreen(page, `${recordName}s-extreme`);
    await tapButton(page, /^Plan the summer party/);
    await captureScreen(page, `${recordName}-extreme`);
    await tapButton(page, /^(Back|Close)$/);
  }
  await openTab(page, 'Today');
  for (const type of ['Task', 'Note', 'Reminder']) {
    await tapButton(page, 'Quick add');
    await tapRadio(page, type);
    await getField(page, type === 'Note' ? 'Note text' : 'Title').fill(title);
    await tapButton(page, `Add ${type.toLowerCase()}`);
  }
  await captureScreen(page, 'today-extreme');
  for (const name of ['Reminders', 'Notes']) {
    await tapButton(page, name);
    await captureScreen(page, `${name.toLowerCase()}-extreme`);
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Timers');
  await tapButton(page, 'Link a task');
  await page
    .getByRole('radio', { name: /^Plan the summer party/ })
    .first()
    .tap();
  await tapButton(page, 'Start');
  await captureScreen(page, 'timers-extreme');
});

test('empty productivity screens', async ({ page }) => {
  await openApp(page, { notifications: 'denied' });
  await captureScreen(page, 'today-empty');
  for (const name of ['Reminders', 'Notes', 'Timers', 'Diary']) {
    await tapButton(page, name);
    await captureScreen(page, `${name.toLowerCase()}-empty`);
    await tapButton(page, 'Back');
  }
  for (const name of ['Projects', 'Habits']) {
    await openTab(page, name);
    await captureScreen(page, `${name.toLowerCase()}-empty`);
  }
});
