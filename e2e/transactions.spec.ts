import { addAccount, startTransaction } from './accountsSetup';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  tapButton,
  tapRadio,
  test,
} from './support/app';
import { swipeElement } from './support/touch';
import { selectAllTransactions } from './transactionsSetup';

async function submitTransfer(page, targetAccountOptions) {
  await openApp(page, { path: 'accounts' });
  await addAccount(page, 'Bank', { balance: '100.00' });
  await addAccount(page, 'Savings', targetAccountOptions);
  await startTransaction(page, '40');
  await tapRadio(page, 'Transfer');
  await tapButton(page, /^To account/);
  await tapRadio(page, /^Savings/);
  await tapButton(page, 'Save transfer');
}

test('acceptance 2: a transfer moves the amount between two accounts', async ({ page }) => {
  await submitTransfer(page, { balance: '0' });

  await expect(getButton(page, 'Bank, €60.00')).toBeVisible();
  await expect(getButton(page, 'Savings, €40.00')).toBeVisible();
});

test('acceptance 3: a transfer between currencies shows an error and saves nothing', async ({
  page,
}) => {
  await submitTransfer(page, { currency: 'USD' });

  await expect(page.getByRole('alert')).toHaveText('Transfers need matching currencies');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  await openTab(page, 'Transactions');
  await expect(getVisibleText(page, 'No transactions yet')).toBeVisible();
});

test('Undo restores a transaction that was deleted by swiping', async ({ page }) => {
  await openApp(page, { path: 'transactions', seed: 'demo' });
  const row = getButton(page, /^Weekly shop/);
  await swipeElement(row, -150);
  await expect(row).toBeHidden();

  await tapButton(page, 'Undo');

  await expect(row).toBeVisible();
});

test('Undo restores a year of transactions that were deleted with "Select all"', async ({
  page,
}) => {
  await openApp(page, { path: 'transactions', seed: 'demo' });
  await selectAllTransactions(page);
  await tapButton(page, 'Delete selected');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Undo');

  await expect(getButton(page, /^Weekly shop/)).toBeVisible();
  await openTab(page, 'Accounts');
  await expect(getButton(page, 'Bank, €2,940.50')).toBeVisible();
});

test('scrolling loads the pages of earlier months', async ({ page }) => {
  await openApp(page, { path: 'transactions', seed: 'demo' });
  await getButton(page, /^Weekly shop/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByRole('heading', { name: /2026$/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
});
