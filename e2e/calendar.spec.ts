import {
  expect,
  getButton,
  getField,
  getVisibleText,
  tapButton,
  tapRadio,
  test,
} from './support/app';
import { getDay, getHourY, getItem, openCalendar, swipeBetween } from './support/calendar';
import { getCenter, pinchVertically } from './support/touch';

function swipeToNextPage(page) {
  return swipeBetween(page, { x: 350, y: 500 }, { x: 70, y: 500 });
}

/** Chromium uses the first tap after a fling to stop it, so the tap is repeated until it acts. */
function tapAfterSwipe(locator, expectResult) {
  return expect(async () => {
    if (await locator.isVisible()) await locator.tap({ timeout: 2000 });
    await expectResult({ timeout: 2000 });
  }).toPass();
}

function selectView(page, name) {
  const radio = page.getByRole('radio', { name, exact: true });
  return tapAfterSwipe(radio, (options) => expect(radio).toBeChecked(options));
}

test('a swipe turns the page of each view, and Today returns', async ({ page }) => {
  await openCalendar(page, 'Day');

  for (const [view, startDate, expectedDate] of [
    ['Day', 'Wednesday 17 March', 'Thursday 18 March'],
    ['Week', 'Thursday 18 March', 'Thursday 25 March'],
    ['Month', 'Thursday 25 March', 'Sunday 25 April'],
  ]) {
    await selectView(page, view);
    await getCenter(getDay(page, startDate));
    await swipeToNextPage(page);
    await expect(getDay(page, expectedDate)).toBeChecked();
  }
  await selectView(page, 'Agenda');
  await expect(getVisibleText(page, 'Sun 25 Apr')).toBeInViewport();
  await swipeToNextPage(page);
  await expect(getButton(page, 'May 2027, go to date')).toBeVisible();

  const todayButton = getButton(page, 'Go to today');
  await tapAfterSwipe(todayButton, (options) => expect(todayButton).toBeHidden(options));
  await expect(getItem(page, 'Draft proposal, Wed 17 Mar')).toBeInViewport();
});

test('the grid scrolls from a touch on an item', async ({ page }) => {
  await openCalendar(page, 'Day');
  const start = await getCenter(getItem(page, 'Morning run'));

  await swipeBetween(page, start, { x: start.x, y: start.y + 400 });

  await expect.poll(() => getHourY(page, 8)).toBeGreaterThan(start.y + 200);
});

test('a pinch zooms the hours around its center', async ({ page }) => {
  await openCalendar(page, 'Day');
  const center = { x: 25, y: await getHourY(page, 13) };

  await pinchVertically(page, center, 100, 260);

  await expect
    .poll(async () => (await getHourY(page, 14)) - (await getHourY(page, 13)))
    .toBeGreaterThan(90);
  expect(Math.abs((await getHourY(page, 13)) - center.y)).toBeLessThan(30);
});

test('the hour height survives a restart', async ({ page }) => {
  const getHourHeight = async () => (await getHourY(page, 14)) - (await getHourY(page, 13));
  await openCalendar(page, 'Day');
  await tapButton(page, 'Filter calendar');
  await tapRadio(page, 'Roomy');
  await expect.poll(getHourHeight).toBeCloseTo(120);

  await openCalendar(page, 'Day');

  await expect.poll(getHourHeight).toBeCloseTo(120);
});

test('tapping an empty slot creates a task at that time', async ({ page }) => {
  await openCalendar(page, 'Week', 'empty');
  const { x } = await getCenter(getDay(page, 'Friday 19 March'));

  await page.touchscreen.tap(x, await getHourY(page, 14.7));
  await getField(page, 'Title').fill('Haircut');
  await tapButton(page, 'Save task');

  await expect(getItem(page, 'Haircut, Fri 19 Mar, 14:30 – 15:00')).toBeInViewport();
});

for (const [direction, deltaY, expectedTitle] of [
  ['later', 2500, /^(June|July|August) 2027/],
  ['earlier', -2500, /^\w+ 2026/],
] as const) {
  test(`the agenda loads ${direction} days as it scrolls`, async ({ page }) => {
    await openCalendar(page, 'Agenda');
    await expect(getItem(page, 'Draft proposal, Wed 17 Mar')).toBeInViewport();
    await page.mouse.move(200, 450);

    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(getButton(page, expectedTitle)).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 90_000 });
  });
}
