import type { Page } from '@playwright/test';

import { expect, getButton, getVisibleText, tapButton } from './support/app';
import { getCenter, startTouch } from './support/touch';

/** Long-presses a row of the demo's list and selects all, which is several pages. */
export async function selectAllTransactions(page: Page) {
  const touch = await startTouch(page, await getCenter(getButton(page, /^Weekly shop/)));
  await expect(getVisibleText(page, '1 selected')).toBeVisible();
  await touch.endTouch('touchCancel');
  await tapButton(page, 'Select all');
  await expect(getVisibleText(page, /^[\d,]{3,} selected$/)).toBeVisible();
}
