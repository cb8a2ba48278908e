import { openApp, openTab, tapButton, tapRadio, test } from './support/app';
import { captureScreen } from './support/screenshots';

test('automation list, templates and run log', async ({ page }) => {
  await openApp(page, { path: 'automations', seed: 'demo' });
  await captureScreen(page, 'automations');
  await openTab(page, 'Templates');
  await captureScreen(page, 'automation-templates');
  await openTab(page, 'Run log');
  await captureScreen(page, 'automation-runs');
  await page
    .getByRole('button', { name: /^Salary, Succeeded/ })
    .first()
    .tap();
  await captureScreen(page, 'automation-run');
});

test('automation editor', async ({ page }) => {
  await openApp(page, { path: 'automations', seed: 'demo' });
  await tapButton(page, /^Salary/);
  await captureScreen(page, 'automation-edit-trigger');
  await openTab(page, 'Actions');
  await captureScreen(page, 'automation-edit-transaction');
  await tapButton(page, 'Close');
  await tapButton(page, /^Big spend alert/);
  await tapButton(page, 'Next: conditions');
  await captureScreen(page, 'automation-edit-conditions');
  await tapButton(page, '€80.00');
  await captureScreen(page, 'automation-edit-amount');
  await tapButton(page, 'Set value');
  await tapButton(page, 'Next: actions');
  await tapButton(page, 'Add action');
  await tapRadio(page, 'Add a task');
  await captureScreen(page, 'automation-edit-actions');
});

test('empty automation screens', async ({ page }) => {
  await openApp(page, { path: 'automations' });
  await captureScreen(page, 'automations-empty');
  await openTab(page, 'Run log');
  await captureScreen(page, 'automation-runs-empty');
  await openTab(page, 'Templates');
  await tapButton(page, /^Rent/);
  await openTab(page, 'Actions');
  await tapButton(page, 'Save automation');
  await captureScreen(page, 'automation-edit-invalid');
});
