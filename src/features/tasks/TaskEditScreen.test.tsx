import { act, fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectTime,
} from '@dev/testing/renderApp';

async function renderNewTask(title = 'Pay rent') {
  const context = await renderApp();
  await openTab('Tasks');
  await pressButton('New task');
  await fillField('Title', title);
  return context;
}

async function saveTask() {
  await pressButton('Save task');
  await screen.findByRole('button', { name: 'New task' });
}

async function openCustomRepeat() {
  await pressButton(/^Repeat/);
  await pressElement('radio', 'Custom…');
}

describe('TaskEditScreen', () => {
  it('saves every field', async () => {
    const { db } = await renderNewTask();

    await fillField('Notes', 'By transfer');
    await pressButton(/^Date/);
    await pressButton('Tomorrow');
    await pressButton(/^Time/);
    await selectTime('09:30');
    await pressButton(/^Duration/);
    await pressElement('radio', '45 min');
    await pressButton(/^Repeat/);
    await pressElement('radio', /^Weekly/);
    await pressButton(/^Remind me/);
    await pressElement('radio', '15 min before');
    await pressElement('radio', 'High');
    await saveTask();

    expect(await listRecords(db, 'task')).toMatchObject([
      {
        title: 'Pay rent',
        notes: 'By transfer',
        dueAt: '2027-03-18T09:30',
        isAllDay: false,
        durationMin: 45,
        repeatRule: 'FREQ=WEEKLY;BYDAY=TH',
        reminderOffsetMin: 15,
        priority: 3,
      },
    ]);
  });

  it('shows an error for a blank title', async () => {
    await renderNewTask('  ');

    await pressButton('Save task');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title');
  });

  it('saves once on a double tap', async () => {
    const { db } = await renderNewTask();
    const saveButton = screen.getByRole('button', { name: 'Save task' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Task added');
    expect(await listRecords(db, 'task')).toHaveLength(1);
  });

  it('keeps the input when saving fails', async () => {
    const { adapters } = await renderNewTask();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(adapters.sqlExecutor, 'execute').mockRejectedValue(new Error('disk full'));

    await pressButton('Save task');

    expect(await screen.findByRole('alert')).toHaveTextContent(/nothing was changed/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay rent');
  });

  it('asks before discarding changes', async () => {
    await renderNewTask();

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('previews the next three dates of a custom repeat', async () => {
    await renderNewTask();
    await openCustomRepeat();

    await fillField('Every how many weeks', '2');

    expect(await screen.findByText('Next: Today, Wed 31 Mar, Wed 14 Apr')).toBeOnTheScreen();
  });

  it.each(['', '0'])('rejects the repeat interval %j without expanding it', async (interval) => {
    await renderNewTask();
    await openCustomRepeat();
    await pressElement('radio', 'Daily');

    await fillField('Every how many days', interval);
    await pressButton('Set repeat');

    expect(await screen.findByText('Enter a number from 1 to 365')).toBeOnTheScreen();
    expect(screen.queryByText(/^Next:/)).toBeNull();
  });

  it('reopens a cancelled task', async () => {
    await renderNewTask();
    await saveTask();
    await pressButton('Pay rent');
    await pressButton('More actions');
    await pressButton('Cancel task');
    await pressButton('Show completed');
    await pressButton(/Cancelled/);

    await pressButton('Reopen');

    expect(await screen.findByText('1 open')).toBeOnTheScreen();
  });

  it('deletes a task', async () => {
    await renderNewTask();
    await saveTask();
    await pressButton('Pay rent');

    await pressButton('Delete task');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  });
});
