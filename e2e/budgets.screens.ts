import { openApp, tapButton, test } from './support/app';
import { captureScreen } from './support/screenshots';

test('budgets', async ({ page }) => {
  await openApp(page, { path: 'budgets', seed: 'demo' });
  await captureScreen(page, 'budgets');
  await tapButton(page, 'Previous month');
  await captureScreen(page, 'budgets-earlier');
  await tapButton(page, /^Food/);
  await captureScreen(page, 'budget-detail');
  await tapButton(page, 'Edit budget');
  await captureScreen(page, 'budget-edit');
});

test('empty budgets and invalid budget', async ({ page }) => {
  await openApp(page, { path: 'budgets' });
  await captureScreen(page, 'budgets-empty');
  await tapButton(page, 'Add budget');
  await tapButton(page, 'Save budget');
  await captureScreen(page, 'budget-edit-invalid');
});
