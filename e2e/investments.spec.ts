import { addAccount } from './accountsSetup';
import { fillHoldingForm } from './investmentsSetup';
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

test('a price update changes the value, the gain and the age of that holding only', async ({
  page,
}) => {
  await openApp(page, { path: 'investments', seed: 'demo' });

  await tapButton(page, 'Update prices');
  await getField(page, 'New price of AGGH').fill('5,20');
  await tapButton(page, 'Save prices');

  await expect(getButton(page, /^AGGH, €1,300.00.*\+€20.00 · 1.6%, Priced just now/)).toBeVisible();
  await expect(getButton(page, /^BTC, €800.00.*Priced 4 days ago/)).toBeVisible();
  await expect(getVisibleText(page, '€6,180.00')).toBeVisible();
});

test('a holding with a recorded cost adds only its gain to the account', async ({ page }) => {
  await openApp(page, { path: 'accounts' });
  await addAccount(page, 'Broker', { balance: '1000' });
  await openTab(page, 'Investments');

  await tapButton(page, 'Add holding');
  await fillHoldingForm(page, { symbol: 'SOLAR', quantity: '16.5', cost: '600', price: '40' });
  await tapButton(page, 'Save holding');
  await tapButton(page, /^SOLAR/);
  await expect(getButton(page, /^Bought SOLAR.*€600.00/)).toBeVisible();
  await tapButton(page, 'Account, Broker');

  await expect(getVisibleText(page, '€1,060.00')).toBeVisible();
});
