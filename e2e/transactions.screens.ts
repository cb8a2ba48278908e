import { getField, openApp, tapButton, tapRadio, test } from './support/app';
import { captureScreen } from './support/screenshots';
import { selectAllTransactions } from './transactionsSetup';

test('transaction list', async ({ page }) => {
  await openApp(page, { path: 'transactions', seed: 'demo' });
  await tapButton(page, 'Dates');
  await captureScreen(page, 'transactions-dates');
  await tapRadio(page, /^This month/);
  await captureScreen(page, 'transactions');
  await tapButton(page, 'Search transactions');
  await getField(page, 'Note, category or amount').fill('yacht');
  await captureScreen(page, 'transactions-no-results');
});

test('transaction selection', async ({ page }) => {
  await openApp(page, { path: 'transactions', seed: 'demo' });
  await selectAllTransactions(page);
  await captureScreen(page, 'transactions-selection');
  await tapButton(page, 'Delete selected');
  await captureScreen(page, 'transactions-delete-all');
});

test('transaction editor', async ({ page }) => {
  await openApp(page, { path: 'transactions', seed: 'demo' });
  await tapButton(page, /^Weekly shop/);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Refund');
  await captureScreen(page, 'transaction-refund');
  await tapButton(page, 'Close');
  await tapButton(page, 'New transaction');
  await tapButton(page, 'Save expense');
  await captureScreen(page, 'transaction-edit-invalid');
  for (const key of ['1', '2', 'Decimal separator', '5', '0']) await tapButton(page, key);
  await tapRadio(page, 'Groceries');
  await captureScreen(page, 'transaction-edit');
  await tapRadio(page, 'Transfer');
  await tapButton(page, /^To account/);
  await captureScreen(page, 'account-picker');
  await tapRadio(page, /^Dollar account/);
  await tapButton(page, 'Save transfer');
  await captureScreen(page, 'transaction-transfer-invalid');
});

test('empty transactions', async ({ page }) => {
  await openApp(page, { path: 'transactions' });
  await captureScreen(page, 'transactions-empty');
  await tapButton(page, 'Add transaction');
  await captureScreen(page, 'transaction-edit-no-account');
});
