import type { Locator, Page } from '@playwright/test';

import { expect, getButton, openApp, tapRadio } from './app';
import { getCenter, startTouch, type Point } from './touch';

export async function openCalendar(page: Page, view: string, seed = 'demo') {
  await openApp(page, { path: 'calendar', seed });
  await tapRadio(page, view);
  if (view === 'Day' || view === 'Week')
    await expect(page.getByTestId('now-line')).toBeInViewport();
}

/** `labelStart` is the start of an item's accessible name: "title, date, time". */
export function getItem(page: Page, labelStart: string) {
  return getButton(page, new RegExp(`^${labelStart}`));
}

export function getDay(page: Page, labelStart: string) {
  return page.getByRole('radio', { name: new RegExp(`^${labelStart}`) });
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Returns the page coordinate of a fractional `hour` in the time grid. */
export async function getHourY(page: Page, hour: number) {
  const first = await getBox(page.getByTestId('hour-0'));
  const last = await getBox(page.getByTestId('hour-24'));
  return first.y + first.height / 2 + ((last.y - first.y) * hour) / 24;
}

/** Holds the center of `locator` until its drag preview appears. */
export async function liftElement(locator: Locator) {
  const start = await getCenter(locator);
  const touch = await startTouch(locator.page(), start);
  await expect(locator.page().getByTestId('drag-preview')).toBeAttached();
  return { ...touch, start };
}

/** Moves in two steps, so that a slow machine does not rest the pointer in an auto-scroll zone. */
export async function dragElement(locator: Locator, target: Partial<Point>) {
  const drag = await liftElement(locator);
  await drag.moveTo({ ...drag.start, ...target }, 2);
  await drag.endTouch();
}

export async function swipeBetween(page: Page, start: Point, end: Point) {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  await touch.endTouch();
}
