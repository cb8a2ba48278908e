import { expect, getButton, tapButton, test } from './support/app';
import {
  dragElement,
  getDay,
  getHourY,
  getItem,
  liftElement,
  openCalendar,
} from './support/calendar';
import { getCenter, startTouch } from './support/touch';

const PROPOSAL = 'Draft proposal, Wed 17 Mar, 09:30 – 11:00';

test('a drag snaps a task to 15 minutes without rendering per frame, and Undo reverts it', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const countCommit = () =>
      void (sessionStorage.commitCount = Number(sessionStorage.commitCount ?? 0) + 1);
    const hook = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: countCommit,
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  const getCommitCount = () => page.evaluate(() => Number(sessionStorage.commitCount));
  await openCalendar(page, 'Day');
  const drag = await liftElement(getItem(page, PROPOSAL));
  const initialCommitCount = await getCommitCount();

  await drag.moveTo({ x: drag.start.x, y: await getHourY(page, 14.55) }, 60);
  await expect(page.getByTestId('drag-start-time')).toHaveValue('13:45');
  // The pressed state and the clock can commit; 60 moves over 17 snap points must not.
  expect((await getCommitCount()) - initialCommitCount).toBeLessThan(8);
  await drag.endTouch();

  await expect(getItem(page, 'Draft proposal, Wed 17 Mar, 13:45 – 15:15')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getItem(page, PROPOSAL)).toBeVisible();
});

test('a sideways move in the frame of the lift drags the task instead of the page', async ({
  page,
}) => {
  await openCalendar(page, 'Day');
  const start = await getCenter(getItem(page, PROPOSAL));
  // A paused clock runs no animation frames.
  await page.clock.pauseAt('2027-03-17T10:30:00+01:00');
  const touch = await startTouch(page, start);
  await page.clock.fastForward(1000);
  await expect(page.getByTestId('drag-preview')).toBeAttached();

  await touch.moveTo({ x: start.x + 80, y: start.y }, 2);
  await page.clock.resume();
  await touch.moveTo({ x: start.x, y: start.y + 60 });
  await touch.endTouch();

  await expect(getItem(page, 'Draft proposal, Wed 17 Mar, 10:30 – 12:00')).toBeVisible();
});

test('a cancelled drag changes nothing', async ({ page }) => {
  await openCalendar(page, 'Day');
  const drag = await liftElement(getItem(page, PROPOSAL));
  await drag.moveTo({ x: drag.start.x, y: await getHourY(page, 14) });

  await drag.endTouch('touchCancel');

  await expect(page.getByTestId('drag-preview')).not.toBeAttached();
  await expect(getItem(page, PROPOSAL)).toBeVisible();
});

test('a long press without movement opens the menu', async ({ page }) => {
  await openCalendar(page, 'Day');

  await (await liftElement(getItem(page, PROPOSAL))).endTouch();

  await expect(getButton(page, 'Move to…')).toBeVisible();
});

test('dragging the lower handle changes the duration', async ({ page }) => {
  await openCalendar(page, 'Day');
  const start = await getCenter(getItem(page, PROPOSAL).locator('..').getByTestId('resize-handle'));
  const touch = await startTouch(page, start);

  await touch.moveTo({ x: start.x, y: start.y + 15 });
  await expect(page.getByTestId('drag-preview')).toBeAttached();
  await touch.moveTo({ x: start.x, y: start.y + 45 });
  await touch.endTouch();

  await expect(getItem(page, 'Draft proposal, Wed 17 Mar, 09:30 – 11:45')).toBeVisible();
});

test('resting a drag at the bottom or top scrolls the grid', async ({ page }) => {
  await openCalendar(page, 'Day');
  const drag = await liftElement(getItem(page, PROPOSAL));
  const gridBox = await page.getByTestId('time-grid').boundingBox();

  await drag.moveTo({ x: drag.start.x, y: 790 });
  await expect(page.getByTestId('hour-24')).toBeInViewport();
  await drag.moveTo({ x: drag.start.x, y: gridBox.y + 2 });
  await expect(page.getByTestId('hour-0')).toBeInViewport();
  await drag.endTouch();

  await expect(getItem(page, 'Draft proposal, Wed 17 Mar, 00:00 – 01:30')).toBeVisible();
});

test('resting a drag at the side edge turns pages, also after its own page unmounts', async ({
  page,
}) => {
  await openCalendar(page, 'Day');
  const drag = await liftElement(getItem(page, PROPOSAL));

  await drag.moveTo({ x: 386, y: drag.start.y });
  await expect(page.getByLabel(PROPOSAL)).not.toBeAttached();
  await drag.moveTo({ x: drag.start.x, y: drag.start.y + 60 });
  await drag.endTouch();

  await expect(getItem(page, 'Draft proposal, \\w+ (19|2\\d) Mar, 10:30 – 12:00')).toBeVisible();
});

test('tasks drag between the all-day row and the grid', async ({ page }) => {
  await openCalendar(page, 'Day');

  await dragElement(getItem(page, PROPOSAL), await getCenter(getItem(page, 'Pay rent')));
  await expect(page.getByTestId('drag-preview')).not.toBeAttached();
  await tapButton(page, /more all-day items/);
  await dragElement(getItem(page, 'Draft proposal, Wed 17 Mar, All day'), {
    y: await getHourY(page, 14),
  });

  await expect(getItem(page, 'Draft proposal, Wed 17 Mar, 14:00 – 15:30')).toBeVisible();
});

test('a reminder drags across the days of the week', async ({ page }) => {
  await openCalendar(page, 'Week');
  const { x } = await getCenter(getDay(page, 'Friday 19 March'));

  await dragElement(getItem(page, 'Water the plants, Sun 21 Mar, 11:00'), { x });
  await tapButton(page, 'Only this');

  await expect(getItem(page, 'Water the plants, Fri 19 Mar, 11:00')).toBeVisible();
});

test('a task drags from the tray onto the week', async ({ page }) => {
  await openCalendar(page, 'Week');
  await tapButton(page, /^Show \d+ tasks to plan/);
  const trayCard = getItem(page, 'Renew passport, Overdue');
  await expect(trayCard).toBeVisible();
  const { x } = await getCenter(getDay(page, 'Saturday 20 March'));

  await dragElement(trayCard, { x, y: await getHourY(page, 15) });

  await expect(getItem(page, 'Renew passport, Sat 20 Mar, 15:00 – 15:30')).toBeVisible();
  await expect(trayCard).toBeHidden();
});

for (const [scope, expectedDays] of [
  ['Only this', [17, 25, 31]],
  ['This and following', [17, 25, 1]],
  ['All', [18, 25, 1]],
] as const) {
  test(`a month drag moves a future repeat with "${scope}" and keeps its time`, async ({
    page,
  }) => {
    await openCalendar(page, 'Month');
    const target = await getCenter(getDay(page, 'Thursday 25 March'));

    await dragElement(getDay(page, 'Wednesday 24 March').getByText('Design'), target);
    await tapButton(page, scope);

    for (const day of expectedDays) {
      await getDay(page, `\\w+ ${day} ${day === 1 ? 'April' : 'March'}`).tap();
      await expect(getItem(page, `Design review, \\w+ ${day} \\w+, 11:30 – 12:30`)).toBeVisible();
    }
  });
}
