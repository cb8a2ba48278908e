import { addAccount, startTransaction } from './accountsSetup';
import { expect, getField, openApp, openTab, tapButton, tapRadio, test } from './support/app';

const DARK_THEME_AMBER = 'rgb(251, 191, 36)';

test('acceptance 4: an expense of 85 turns a budget of 100 amber at 85%', async ({ page }) => {
  await openApp(page, { path: 'budgets' });
  await tapButton(page, 'Add budget');
  await getField(page, 'Amount').fill('100');
  await tapButton(page, /^Category/);
  await getField(page, 'Find or create a category').fill('Food');
  await tapButton(page, 'Create “Food”');
  await tapButton(page, 'Save budget');
  await openTab(page, 'Accounts');
  await addAccount(page, 'Bank');

  await startTransaction(page, '85');
  await tapRadio(page, 'Food');
  await tapButton(page, 'Save expense');
  await openTab(page, 'Budgets');

  const bar = page.getByRole('progressbar', { name: 'Food, nearly used' });
  await expect(bar).toHaveAttribute('aria-valuenow', '85');
  await expect(bar.locator('div > div')).toHaveCSS('background-color', DARK_THEME_AMBER);
});
