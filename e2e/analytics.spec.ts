import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  tapButton,
  tapRadio,
  test,
} from './support/app';
import { getCenter, startTouch } from './support/touch';

test.beforeEach(({ page }) => openApp(page, { path: 'analytics', seed: 'demo' }));

test('a category drills into its children and then into their transactions', async ({ page }) => {
  // The largest slice starts at the top of the ring and runs clockwise.
  await page
    .getByRole('img', { name: /^Chart of All spending/ })
    .tap({ position: { x: 134, y: 72 } });
  await tapButton(page, /^Home, .*See subcategories$/);
  await tapRadio(page, /^Utilities, €120.00/);
  await tapButton(page, 'Utilities, €120.00, See transactions');

  await expect(getButton(page, /^Electricity.*€85.00/)).toBeVisible();
  await expect(getButton(page, /^Internet.*€35.00/)).toBeVisible();
  await expect(getButton(page, /€/)).toHaveCount(2);
});

test('touching a bar shows the figures of its month', async ({ page }) => {
  await tapRadio(page, /^January 2027, income/);

  await expect(getButton(page, /^Income, €.*, January 2027$/)).toBeVisible();
});

test('dragging across the balance trend selects the day under the finger', async ({ page }) => {
  const center = await getCenter(page.getByRole('slider', { name: /^Balance trend/ }));

  const touch = await startTouch(page, center);
  await touch.moveTo({ x: 40, y: center.y });

  await expect(getVisibleText(page, /^Mon 1 Mar · /)).toBeVisible();
});
