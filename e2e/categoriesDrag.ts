import type { Page } from '@playwright/test';

import { expect, getButton, getVisibleText } from './support/app';
import { getCenter, startTouch } from './support/touch';

/** Long-presses `name` and moves it `offsetY` below the center of `targetName`, without dropping. */
export async function startCategoryDrag(page: Page, name: string, targetName: string, offsetY = 0) {
  const target = await getCenter(getButton(page, targetName));
  const touch = await startTouch(page, await getCenter(getButton(page, name)));
  await expect(getVisibleText(page, 'Drag to move')).toBeVisible();
  await touch.moveTo({ x: target.x, y: target.y + offsetY });
  await expect(page.getByTestId('drag-preview')).not.toContainText('Drag to move');
  return touch;
}
