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
    async moveTo(target: Point, stepCount = MOVE_STEP_COUNT) {
      const origin = position;
      for (let step = 1; step <= stepCount; step += 1) {
        position = {
          x: origin.x + ((target.x - origin.x) * step) / stepCount,
          y: origin.y + ((target.y - origin.y) * step) / stepCount,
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

/** Moves two fingers, one above and one below `center`, from one distance to another. */
export async function pinchVertically(
  page: Page,
  center: Point,
  fromDistance: number,
  toDistance: number,
) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const distance = fromDistance + ((toDistance - fromDistance) * step) / MOVE_STEP_COUNT;
    const touchPoints = [-1, 1].map((sign, id) => ({
      id,
      x: center.x,
      y: center.y + (sign * distance) / 2,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
