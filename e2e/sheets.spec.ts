import { test as errorTolerantTest } from '@playwright/test';

import { expect, getButton, getField, openApp, tapButton, test } from './support/app';

async function getBottomEdge(locator) {
  const { y, height } = await locator.boundingBox();
  return Math.round(y + height);
}

test('a sheet that focuses a field on opening leaves no gap below its buttons', async ({
  page,
}) => {
  await openApp(page);

  await tapButton(page, 'Quick add');
  await getField(page, 'Title').fill('Pay rent');

  const addButton = getButton(page, 'Add task');
  // A trial tap waits for the end of the sheet's animation.
  await addButton.tap({ trial: true });
  await expect.poll(() => getBottomEdge(addButton)).toBe(page.viewportSize().height - 12);
});

// The failing storage logs errors on purpose.
errorTolerantTest('a snackbar raised from a full-height sheet is above it', async ({ page }) => {
  await openApp(page, { path: 'settings' });
  await tapButton(page, 'Delete all local data');
  await page.setViewportSize({ width: 320, height: 320 });
  await page.evaluate(() => sessionStorage.setItem('storage', 'failing'));
  const snackbar = page.getByRole('status').filter({ hasText: 'The backup couldn’t be written' });

  // The snackbar expires, so each attempt raises it again.
  await expect(async () => {
    await tapButton(page, 'Export a backup first');
    await expect(snackbar).toBeInViewport({ ratio: 1, timeout: 2000 });
    const sheetBox = await page.getByRole('dialog').boundingBox();
    expect(await getBottomEdge(snackbar)).toBeLessThan(sheetBox.y);
  }).toPass();
});
