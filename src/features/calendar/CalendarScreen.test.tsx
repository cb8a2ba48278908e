import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/database/repositories/settingsRepository';
import { listIndexes } from '@/domain/collections';
import { getAllDaySchedule } from '@/domain/planner/task';
import { createTask } from '@/services/planner/tasks';
import { updateSettings } from '@/services/settings';
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectTime,
} from '@dev/testing/renderApp';
import { runWithWindow } from '@dev/testing/runWithWindow';
import { createTestContext } from '@dev/testing/testContext';

const REVIEW = { title: 'Review', dueAt: '2027-03-17T11:30', durationMin: 60 };
const REVIEW_LABEL = /^Review, Wed 17 Mar, 11:30 – 12:30/;

async function renderCalendar(view, ...inputs) {
  const context = await createTestContext();
  for (const input of inputs) await context.execute(createTask, input);
  await renderApp(context);
  await openTab('Calendar');
  await pressElement('radio', view);
  return context;
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

async function expectChecked(role, name) {
  expect(await screen.findByRole(role, { name, checked: true })).toBeOnTheScreen();
}

async function fireButtonEvent(name, eventName, nativeEvent) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent(button, eventName, { nativeEvent }));
}

function buildTasks(count, schedule) {
  return listIndexes(count).map((index) => ({ ...schedule, title: `Task ${index}` }));
}

describe('CalendarScreen views', () => {
  it.each(['Day', 'Week', 'Month', 'Agenda'])('opens a task from the %s view', async (view) => {
    await renderCalendar(view, REVIEW);

    await pressButton(REVIEW_LABEL);

    expect(await screen.findByDisplayValue('Review')).toBeOnTheScreen();
  });

  it('opens a reminder in its editor', async () => {
    const { seedRecord } = await renderCalendar('Day');
    await seedRecord('reminder', { title: 'Pills', fireAt: '2027-03-17T12:00' });

    await pressButton('Pills, Wed 17 Mar, 12:00, Reminder');

    expect(await screen.findByDisplayValue('Pills')).toBeOnTheScreen();
  });

  it('keeps the date chosen from the title across views', async () => {
    await renderCalendar('Day');
    await pressButton('March 2027, go to date');
    await pressElement('radio', 'Friday 26 March 2027');

    await pressElement('radio', 'Month');

    await expectChecked('radio', 'Friday 26 March 2027, 0 items');
  });

  it('opens a day from its header in the week', async () => {
    await renderCalendar('Week');

    await pressElement('radio', 'Friday 19 March 2027');

    await expectChecked('radio', 'Day');
    await expectButton('Add a task on Friday 19 March');
  });

  it('starts the week on Sunday when weekStart is 0', async () => {
    const { execute } = await renderCalendar('Week');

    await execute(updateSettings, { weekStart: 0 });

    await waitFor(() =>
      expect(screen.getAllByRole('radio', { name: /2027$/ })[0]).toHaveAccessibleName(
        'Sunday 14 March 2027',
      ),
    );
  });

  it('switches to a changed default view', async () => {
    const { execute, db } = await renderCalendar('Week');
    const { defaultViews } = await getSettings(db);

    await execute(updateSettings, { defaultViews: { ...defaultViews, calendar: 'month' } });

    await expectChecked('radio', 'Month');
  });

  it('rolls over to the new day on resume', async () => {
    const { adapters } = await renderCalendar('Day');

    adapters.clock.setLocalTime('2027-03-18T07:00');
    await act(() => adapters.appLifecycle.emit('active'));

    await expectChecked('radio', 'Thursday 18 March 2027');
  });

  it('lists collapsed items from "+N"', async () => {
    await renderCalendar('Week', ...buildTasks(6, REVIEW));

    await pressButton(/more, 11:30 – 12:30/);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(6);
  });

  it.each([
    [1, 2],
    [1.3, 1],
  ])('at fontScale %d, gives a one-hour block %d title lines', async (fontScale, lineCount) => {
    await runWithWindow({ fontScale }, async () => {
      await renderCalendar('Day', REVIEW);

      expect(await screen.findByText('Review')).toHaveProp('numberOfLines', lineCount);
    });
  });

  it('expands the all-day row', async () => {
    await renderCalendar('Day', ...buildTasks(5, getAllDaySchedule('2027-03-17')));

    await pressButton(/^3 more all-day items/);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(5);
  });

  it('hides and remembers a type that is switched off', async () => {
    const { db } = await renderCalendar('Day', REVIEW);

    await pressButton('Filter calendar');
    await pressElement('switch', 'Tasks');

    await waitFor(() =>
      expect(screen.queryByLabelText(REVIEW_LABEL, { includeHiddenElements: true })).toBeNull(),
    );
    expect((await getSettings(db)).calendarFilters.task).toBe(false);
  });

  it('shows a hint and an add button in an empty agenda', async () => {
    await renderCalendar('Agenda');

    expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
    await expectButton('Add task');
  });

  it('recovers from a failed read with Retry', async () => {
    const { adapters } = await renderCalendar('Day', REVIEW);
    await expectButton(REVIEW_LABEL);
    console.error.mockImplementation(() => undefined);
    await adapters.sqlExecutor.execute('alter table reminders rename to unavailable');
    await pressElement('radio', 'Month');
    await expectButton('Retry');
    await adapters.sqlExecutor.execute('alter table unavailable rename to reminders');

    await pressButton('Retry');

    await expectButton(REVIEW_LABEL);
  });
});

describe('CalendarScreen edits', () => {
  it('completes a future occurrence without leaving the calendar', async () => {
    await renderCalendar('Day', { ...REVIEW, repeatRule: 'FREQ=DAILY' });
    await pressElement('radio', 'Friday 19 March 2027');

    await pressElement('checkbox', 'Complete Review');

    await expectButton(/^Review, Fri 19 Mar.*done$/);
  });

  it('checks a habit in from the all-day row', async () => {
    const { seedRecord } = await renderCalendar('Day');
    await seedRecord('habit', { name: 'Stretch', startDate: '2027-03-01' });

    await pressButton('Habits, Wed 17 Mar, 0 of 1 done');
    await pressButton('Check in Stretch');

    await expectChecked('checkbox', 'Check in Stretch');
  });

  it('creates a task in the half hour of a tapped slot', async () => {
    await renderCalendar('Day');

    await fireButtonEvent(/^Add a task on/, 'pressIn', { locationY: 14.7 * 60 });
    await pressButton(/^Add a task on/);
    await fillField('Title', 'Haircut');
    await pressButton('Save task');

    await expectButton(/^Haircut, Wed 17 Mar, 14:30 – 15:00/);
  });

  it('moves and resizes a task with the "Move to…" accessibility action', async () => {
    await renderCalendar('Week', REVIEW);

    await fireButtonEvent(REVIEW_LABEL, 'accessibilityAction', { actionName: 'Move to…' });
    await pressButton(/^Date/);
    await pressButton('Tomorrow');
    await pressButton(/^Time/);
    await selectTime('16:15');
    await pressButton(/^Length/);
    await pressElement('radio', '2 h');
    await pressButton('Move');

    await expectButton(/^Review, Thu 18 Mar, 16:15 – 18:15/);
  });

  it('schedules an undated task from the tray', async () => {
    await renderCalendar('Day', { title: 'Fix the light' });
    await pressButton('Show 1 task to plan');

    await fireButtonEvent('Fix the light, No date', 'longPress');
    await pressButton('Move to…');
    await pressButton('Move');

    await expectButton('Fix the light, Wed 17 Mar, All day');
    await expectButton('Hide 0 tasks to plan');
  });

  it('restores a deleted series on Undo', async () => {
    await renderCalendar('Month', { ...REVIEW, repeatRule: 'FREQ=WEEKLY' });
    await pressButton('Actions for Review');
    await pressButton('Delete');
    await pressButton('All');
    await screen.findByRole('radio', { name: 'Wednesday 24 March 2027, 0 items' });

    await pressButton('Undo');

    await expectButton(REVIEW_LABEL);
  });
});
