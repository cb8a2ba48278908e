import { fillHoldingForm } from './investmentsSetup';
import { getField, openApp, tapButton, tapRadio, test } from './support/app';
import { captureScreen } from './support/screenshots';

test('investments', async ({ page }) => {
  await openApp(page, { path: 'investments', seed: 'demo' });
  await captureScreen(page, 'investments');
  await tapButton(page, /^VWCE/);
  await captureScreen(page, 'holding-detail');
  await tapButton(page, 'Edit holding');
  await captureScreen(page, 'holding-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, 'Update prices');
  await getField(page, 'New price of VWCE').fill('131.20');
  await captureScreen(page, 'price-update');
  await getField(page, 'New price of AGGH').fill('4.9612');
  await tapButton(page, 'Save prices');
  await captureScreen(page, 'price-update-invalid');
});

test('a second currency, a long symbol, 12 digits and no cost', async ({ page }) => {
  await openApp(page, { path: 'investments', seed: 'demo' });
  await tapButton(page, 'New holding');
  await captureScreen(page, 'holding-new');
  await fillHoldingForm(page, {
    symbol: 'WORLD FUND'.repeat(20),
    quantity: '987654.12345678',
    cost: '0',
    price: '999999',
  });
  await tapButton(page, /^Account, /);
  await tapRadio(page, /^Dollar account/);
  await tapButton(page, 'Save holding');
  await page.getByText('Portfolio in USD').waitFor();
  await captureScreen(page, 'investments-extreme');
  await tapButton(page, /^WORLD FUND/);
  await captureScreen(page, 'holding-detail-extreme');
});

test('empty investments and invalid holding', async ({ page }) => {
  await openApp(page, { path: 'investments' });
  await captureScreen(page, 'investments-empty');
  await tapButton(page, 'Add holding');
  await tapButton(page, 'Save holding');
  await captureScreen(page, 'holding-edit-invalid');
});
