import { expect, tapButton, tapRadio, test } from './support/app';
import { getDay, getHourY, getItem, liftElement, openCalendar } from './support/calendar';
import { captureScreen } from './support/screenshots';
import { getCenter } from './support/touch';

for (const [seed, suffix] of [
  ['demo', ''],
  ['empty', '-empty'],
  ['crowded', '-crowded'],
]) {
  test(`calendar views with the ${seed} seed`, async ({ page }) => {
    await openCalendar(page, 'Day', seed);
    for (const view of ['Day', 'Week', 'Month', 'Agenda']) {
      await tapRadio(page, view);
      await captureScreen(page, `calendar-${view.toLowerCase()}${suffix}`);
    }
  });
}

test('calendar agenda with a sticky header and the Today button', async ({ page }) => {
  await openCalendar(page, 'Agenda');
  const { x, y } = await getCenter(getItem(page, 'Draft proposal, Wed 17 Mar'));
  await page.mouse.move(x, y);
  await expect(async () => {
    await page.mouse.wheel(0, 640);
    await expect(getItem(page, 'Go to today')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await captureScreen(page, 'calendar-agenda-scrolled');
});

test('calendar drags', async ({ page }) => {
  await openCalendar(page, 'Day');
  const dayDrag = await liftElement(getItem(page, 'Design review'));
  await dayDrag.moveTo({ x: dayDrag.start.x, y: await getHourY(page, 13.75) });
  await captureScreen(page, 'calendar-day-dragging', { isMidGesture: true });
  await dayDrag.endTouch();
  await captureScreen(page, 'calendar-scope');
  await tapButton(page, 'Only this');
  await expect(getItem(page, 'Design review, Wed 17 Mar, 13:15')).toBeVisible();
  await tapRadio(page, 'Week');
  await captureScreen(page, 'calendar-week-dropped', { isMidGesture: true });

  await tapRadio(page, 'Month');
  const target = await getCenter(getDay(page, 'Saturday 27 March'));
  const monthDrag = await liftElement(getDay(page, 'Saturday 20 March').getByText('Market'));
  await monthDrag.moveTo(target);
  await captureScreen(page, 'calendar-month-dragging', { isMidGesture: true });
  await monthDrag.endTouch();
});

test('calendar tray and sheets', async ({ page }) => {
  const dismissSheet = () =>
    page.getByRole('button', { name: 'Dismiss' }).tap({ position: { x: 9, y: 9 } });
  await openCalendar(page, 'Day', 'crowded');
  await tapButton(page, /^Show \d+ tasks to plan/);
  await tapButton(page, /more all-day items/);
  await captureScreen(page, 'calendar-tray');
  await tapButton(page, 'Filter calendar');
  await captureScreen(page, 'calendar-filters');
  await dismissSheet();
  await getItem(page, '\\d+ more,').nth(1).tap();
  await captureScreen(page, 'calendar-overflow');
  await getItem(page, 'Actions for').first().tap();
  await captureScreen(page, 'calendar-item-menu');
  await tapButton(page, 'Move to…');
  await captureScreen(page, 'calendar-move');
});
