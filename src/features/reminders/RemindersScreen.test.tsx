import { act, screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
  selectTime,
} from '@dev/testing/renderApp';

async function renderFiredReminder() {
  const context = await renderApp();
  const { id, fireAt } = await context.seedRecord('reminder', {
    title: 'Call',
    fireAt: '2027-03-17T10:00',
  });
  await pressButton('Reminders');
  return { ...context, target: { type: 'reminder', id, occurrenceAt: fireAt } };
}

describe('RemindersScreen', () => {
  it('snoozes a reminder that is due', async () => {
    await renderFiredReminder();

    await pressButton('Snooze Call');
    await pressElement('radio', /^1 hour/);

    expect(await screen.findByText('Today, 11:20 · Snoozed')).toBeOnTheScreen();
  });

  it('opens the system settings from the banner when permission is denied', async () => {
    const { adapters } = await renderApp();
    adapters.notifier.setPermission('denied');
    const openSettings = jest.spyOn(adapters.notifier, 'openSettings');
    await pressButton('Reminders');

    await pressButton('Turn on');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('ReminderEditScreen', () => {
  it('creates a repeating reminder that is linked to a task', async () => {
    const { db, seedRecord } = await renderApp();
    const task = await seedRecord('task', { title: 'Tax forms' });
    await pressButton('Reminders');

    await pressButton('Add reminder');
    await fillField('Title', 'Find receipts');
    await pressButton(/^Repeat/);
    await pressElement('radio', /^Daily/);
    await pressButton('Task, None');
    await pressElement('radio', 'Tax forms');
    await pressButton('Save reminder');

    await screen.findByText('Today, 11:00 · Daily');
    expect(await listRecords(db, 'reminder')).toMatchObject([
      { linkedType: 'task', linkedId: task.id },
    ]);
  });

  it('changes the time', async () => {
    await renderFiredReminder();
    await pressButton(/^Call/);

    await pressButton(/^Time/);
    await selectTime('15:30');
    await pressButton('Save reminder');

    expect(await screen.findByText('Today, 15:30')).toBeOnTheScreen();
  });

  it('deletes a reminder', async () => {
    await renderFiredReminder();
    await pressButton(/^Call/);

    await pressButton('Delete reminder');

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });
});

describe('a reminder’s notification', () => {
  it('opens the reminder when tapped', async () => {
    const { adapters, target } = await renderFiredReminder();

    await act(() => adapters.notifier.emitResponse({ action: 'open', target }));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Call');
  });

  it('completes the reminder on Done', async () => {
    const { adapters, target } = await renderFiredReminder();

    await act(() => adapters.notifier.emitResponse({ action: 'done', target }));

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });
});
