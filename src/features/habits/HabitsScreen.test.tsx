import { screen } from '@testing-library/react-native';

import { createHabit } from '@/services/planner/habits';
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectTime,
} from '@dev/testing/renderApp';

async function renderHabit(fields = {}) {
  const { execute } = await renderApp();
  await execute(createHabit, { name: 'Read', ...fields });
  await openTab('Habits');
}

async function openHabitEditor() {
  await pressButton(/^Read,/);
  await pressButton('Edit habit');
}

describe('HabitsScreen', () => {
  it('creates a habit on chosen days with a reminder', async () => {
    await renderApp();
    await openTab('Habits');

    await pressButton('Add habit');
    await fillField('Name', 'Run');
    await pressElement('radio', 'Chosen days');
    await pressElement('checkbox', 'Tuesday');
    await pressElement('checkbox', 'Thursday');
    await pressButton(/^Reminder/);
    await selectTime('08:00');
    await pressButton('Save habit');

    expect(await screen.findByText('Mon, Wed and Fri · 08:00')).toBeOnTheScreen();
  });

  it('undoes renaming a habit', async () => {
    await renderHabit();
    await openHabitEditor();
    await fillField('Name', 'Write');
    await pressButton('Save habit');
    await screen.findByRole('heading', { name: 'Write' });

    await pressButton('Undo');

    expect(await screen.findByRole('heading', { name: 'Read' })).toBeOnTheScreen();
  });

  it('undoes the latest of two check-ins', async () => {
    await renderHabit({ targetPerDay: 3 });
    await pressButton('Check in Read');
    await screen.findByText('1/3', { includeHiddenElements: true });
    await pressButton('Check in Read');
    await screen.findByText('“Read” 2 of 3');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Wednesday 17 March, 1 of 3')).toBeOnTheScreen();
  });
});

describe('HabitDetailScreen', () => {
  it('extends the streak when an earlier day of the grid is tapped', async () => {
    await renderHabit();
    await pressButton(/^Read,/);
    await screen.findByText('0 days');

    await pressButton(/^Tuesday 16 March/);

    expect(await screen.findByText('1 day')).toBeOnTheScreen();
  });

  it('moves an archived habit under Archived', async () => {
    await renderHabit();
    await pressButton(/^Read,/);

    await pressButton('Archive habit');
    await pressButton('Back');

    expect(await screen.findByText('Archived')).toBeOnTheScreen();
  });
});

describe('HabitEditScreen', () => {
  it('changes the target', async () => {
    await renderHabit();
    await openHabitEditor();

    await pressButton('Increase times a day');
    await pressButton('Save habit');

    expect(await screen.findByText('2 times a day')).toBeOnTheScreen();
  });

  it('returns to the list after deleting a habit', async () => {
    await renderHabit();
    await openHabitEditor();

    await pressButton('Delete habit');

    expect(await screen.findByText('No habits yet')).toBeOnTheScreen();
  });
});
