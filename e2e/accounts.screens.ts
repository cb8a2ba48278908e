import { getField, openApp, tapButton, test } from './support/app';
import { captureScreen } from './support/screenshots';

test('accounts', async ({ page }) => {
  await openApp(page, { path: 'accounts', seed: 'demo' });
  await captureScreen(page, 'accounts');
  await tapButton(page, /^Bank, /);
  await captureScreen(page, 'account-detail');
  await tapButton(page, 'Adjust balance');
  await captureScreen(page, 'account-adjust');
  await tapButton(page, 'Set balance');
  await tapButton(page, 'Edit account');
  await captureScreen(page, 'account-edit');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'account-delete-blocked');
  await tapButton(page, 'Archive');
  await captureScreen(page, 'account-archived');
});

test('empty accounts and extreme values', async ({ page }) => {
  const longText = 'The joint account for the house, the garden and the holidays '
    .repeat(4)
    .slice(0, 200);
  await openApp(page, { path: 'accounts' });
  await captureScreen(page, 'accounts-empty');
  await tapButton(page, 'Add account');
  await getField(page, 'Name').fill(longText);
  await tapButton(page, 'Save account');
  await tapButton(page, 'New transaction');
  await getField(page, 'Amount').fill('999999999999.99');
  await getField(page, 'Note').fill(longText);
  await captureScreen(page, 'transaction-edit-extreme');
  await tapButton(page, 'Save expense');
  await captureScreen(page, 'accounts-extreme');
  await tapButton(page, /^The joint account/);
  await captureScreen(page, 'account-detail-extreme');
});
