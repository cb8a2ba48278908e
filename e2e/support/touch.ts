import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

const MOVE_STEP_COUNT = 10;

export async function getCenter(locator: Locator): Promise<Point> {
  // A trial tap waits until the element is visible and has stopped moving.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down at `start`, with real touch events. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  let position = start;

  return {
    async moveTo(target: Point) {
      const origin = position;
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        position = {
          x: origin.x + ((target.x - origin.x) * step) / MOVE_STEP_COUNT,
          y: origin.y + ((target.y - origin.y) * step) / MOVE_STEP_COUNT,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    async endTouch(type: 'touchEnd' | 'touchCancel' = 'touchEnd') {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
    },
  };
}

export async function swipeElement(locator: Locator, deltaX: number) {
  const center = await getCenter(locator);
  const touch = await startTouch(locator.page(), { x: center.x - deltaX / 2, y: center.y });
  await touch.moveTo({ x: center.x + deltaX / 2, y: center.y });
  await touch.endTouch();
}
