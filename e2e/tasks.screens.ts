import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  tapButton,
  tapRadio,
  test,
} from './support/app';
import { captureScreen } from './support/screenshots';
import { getCenter, startTouch } from './support/touch';

test('task list', async ({ page }) => {
  await openApp(page, { path: 'tasks', seed: 'demo' });
  await captureScreen(page, 'tasks');

  const center = await getCenter(getButton(page, /^Design review/));
  const swipe = await startTouch(page, center);
  await swipe.moveTo({ x: center.x + 130, y: center.y });
  await captureScreen(page, 'tasks-swipe', { isMidGesture: true });
  await swipe.endTouch();
  await tapButton(page, 'Undo');

  const press = await startTouch(page, await getCenter(getButton(page, /^Draft proposal/)));
  await expect(getVisibleText(page, '1 selected')).toBeVisible();
  await press.endTouch();
  await captureScreen(page, 'tasks-selection');
});

test('task editor', async ({ page }) => {
  await openApp(page, { path: 'tasks', seed: 'demo' });
  await tapButton(page, /^Draft proposal/);
  await captureScreen(page, 'task-edit');
  await tapButton(page, /^Date/);
  await captureScreen(page, 'task-edit-date');
  await tapButton(page, 'Tomorrow');
  await tapButton(page, /^Repeat/);
  await captureScreen(page, 'task-edit-repeat');
  await tapRadio(page, 'Custom…');
  await captureScreen(page, 'task-edit-repeat-custom');
  await tapButton(page, 'Set repeat');
  await tapButton(page, 'Close');
  await captureScreen(page, 'task-edit-discard');
  await tapButton(page, 'Discard');
  await tapButton(page, /^Design review/);
  await tapButton(page, 'Delete task');
  await captureScreen(page, 'task-edit-scope');
});

test('empty task list and invalid task', async ({ page }) => {
  await openApp(page, { path: 'tasks' });
  await captureScreen(page, 'tasks-empty');
  await tapButton(page, 'Add task');
  await tapButton(page, 'Save task');
  await captureScreen(page, 'task-edit-invalid');
});
