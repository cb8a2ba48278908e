import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  tapButton,
  test,
} from './support/app';
import { getCenter, startTouch, swipeElement } from './support/touch';

async function addTask(page, title) {
  await tapButton(page, 'New task');
  await getField(page, 'Title').fill(title);
  await tapButton(page, 'Save task');
  await expect(getButton(page, title)).toBeVisible();
}

test('acceptance 1: a new task appears in the list and on today in the calendar', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Tasks');
  await expect(getVisibleText(page, 'No tasks yet')).toBeVisible();

  await addTask(page, 'Pay rent');
  await openTab(page, 'Calendar');

  await expect(getVisibleText(page, 'Pay rent')).toBeInViewport();
});

test('a task survives a reload', async ({ page }) => {
  await openApp(page, { path: 'tasks' });
  await addTask(page, 'Pay rent');

  await page.reload();

  await expect(getButton(page, 'Pay rent')).toBeVisible();
});

test('swiping right completes a task', async ({ page }) => {
  await openApp(page, { path: 'tasks', seed: 'demo' });

  await swipeElement(getButton(page, /^Draft proposal/), 150);

  await expect(page.getByRole('status')).toContainText('“Draft proposal” done');
  await expect(getButton(page, /^Draft proposal/)).toBeHidden();
});

test('Undo restores a task that was deleted by swiping left', async ({ page }) => {
  await openApp(page, { path: 'tasks', seed: 'demo' });
  await swipeElement(getButton(page, /^Draft proposal/), -150);
  await expect(getButton(page, /^Draft proposal/)).toBeHidden();

  await tapButton(page, 'Undo');

  await expect(getButton(page, /^Draft proposal/)).toBeVisible();
});

test('a long press starts multi-select, which completes every selected task', async ({ page }) => {
  await openApp(page, { path: 'tasks', seed: 'demo' });
  const touch = await startTouch(page, await getCenter(getButton(page, /^Draft proposal/)));
  await expect(getVisibleText(page, '1 selected')).toBeVisible();
  await touch.endTouch();

  await page.getByRole('checkbox', { name: /^Renew passport/ }).tap();
  await tapButton(page, 'Complete selected');

  await expect(page.getByRole('status')).toContainText('2 tasks done');
});
