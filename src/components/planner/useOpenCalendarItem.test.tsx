import { fireEvent, screen } from '@testing-library/react-native';

import { appendDiaryEntry } from '@/services/planner/textRecords';
import { createAutomationContext } from '@dev/testing/automationContext';
import { openTab, pressElement, renderApp } from '@dev/testing/renderApp';

const TODAY = '2027-03-17';

async function renderAgendaWithEveryType() {
  const context = await createAutomationContext({
    name: 'Gym',
    trigger: { type: 'schedule', frequency: 'monthly', dayOfMonth: 17, time: '18:00' },
  });
  const { seedRecord, execute, seedTransaction } = context;
  await seedRecord('habit', { name: 'Read', startDate: TODAY, weekdays: [3] });
  await seedRecord('project', { name: 'Launch', targetDate: TODAY });
  await seedRecord('timer_session', {
    mode: 'stopwatch',
    startedAt: `${TODAY}T07:00:00Z`,
    endedAt: `${TODAY}T08:00:00Z`,
  });
  await execute(appendDiaryEntry, { date: TODAY, text: 'Rain', mood: null });
  await seedTransaction({ note: 'Concert', occurredAt: `${TODAY}T20:00` });
  await renderApp(context);
  await openTab('Calendar');
  await pressElement('radio', 'Agenda');
}

describe('useOpenCalendarItem', () => {
  it.each([
    [/^Read, Wed 17 Mar/, 'Edit habit'],
    [/^Launch, Wed 17 Mar/, 'Edit project'],
    [/^Focus, Wed 17 Mar/, 'Save time log'],
    [/^Diary/, 'Delete entry'],
    [/^Concert, Wed 17 Mar/, 'Save expense'],
    [/^Gym, Wed 17 Mar/, 'Next: conditions'],
  ])('opens the item %s on the screen that has "%s"', async (itemName, buttonName) => {
    await renderAgendaWithEveryType();

    // The sticky day header repeats the diary button.
    fireEvent.press((await screen.findAllByRole('button', { name: itemName }))[0]);

    expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
  });
});
