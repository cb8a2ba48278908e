import { act, screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { getAllDaySchedule } from '@/domain/planner/task';
import { createHabit } from '@/services/planner/habits';
import { startTimer } from '@/services/planner/timers';
import { fillField, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';

const TODAY_TASK = { title: 'Pay rent', ...getAllDaySchedule('2027-03-17') };

async function openQuickAdd(typeName) {
  await pressButton('Quick add');
  await pressElement('radio', typeName);
}

describe('TodayScreen', () => {
  it('invites the first task, habit and account instead of showing rings', async () => {
    await renderApp();

    expect(
      await screen.findAllByRole('button', {
        name: /^(Add your first task|Start a habit|Track your money)/,
      }),
    ).toHaveLength(3);
    expect(screen.queryByRole('button', { name: /^Tasks:/ })).toBeNull();
  });

  it('counts a task that is completed in place', async () => {
    const { seedRecord } = await renderApp();
    await seedRecord('task', TODAY_TASK);

    await pressElement('checkbox', 'Complete Pay rent');

    expect(await screen.findByLabelText('Tasks: 1 of 1 done today')).toBeOnTheScreen();
  });

  it('counts a habit that is checked in in place', async () => {
    const { execute } = await renderApp();
    await execute(createHabit, { name: 'Read' });

    await pressButton('Check in Read');

    expect(await screen.findByLabelText('Habits: 1 of 1 done today')).toBeOnTheScreen();
  });

  it('stops the running timer', async () => {
    const { execute, adapters } = await renderApp();
    await execute(startTimer, { mode: 'stopwatch' });
    adapters.clock.advanceTime(5 * 60_000);
    await screen.findByText('05:00');

    await pressButton('Stop timer');

    expect(await screen.findByText('5 min logged')).toBeOnTheScreen();
  });

  it('shows yesterday’s task as overdue on resuming after midnight', async () => {
    const { seedRecord, adapters } = await renderApp();
    await seedRecord('task', TODAY_TASK);
    await screen.findByText('Due today');

    adapters.clock.setLocalTime('2027-03-18T07:00');
    await act(() => adapters.appLifecycle.emit('active'));

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });
});

describe('quick add', () => {
  it.each([
    ['Task', 'Title', { title: 'Milk', dueAt: '2027-03-17T00:00' }],
    ['Note', 'Note text', { body: 'Milk' }],
    ['Reminder', 'Title', { title: 'Milk', fireAt: '2027-03-17T11:00' }],
  ])('adds a %s', async (typeName, fieldLabel, expectedFields) => {
    const { db } = await renderApp();
    await openQuickAdd(typeName);

    await fillField(fieldLabel, 'Milk');
    await pressButton(`Add ${typeName.toLowerCase()}`);

    await screen.findByText(`${typeName} added`);
    expect(await listRecords(db, typeName.toLowerCase())).toMatchObject([expectedFields]);
  });

  it('adds an expense typed with a decimal comma', async () => {
    const { db, seedRecord } = await renderApp();
    await seedRecord('account', { name: 'Cash', currency: 'EUR' });
    await openQuickAdd('Transaction');

    await fillField('Amount', '19,99');
    await pressButton('Add expense');

    await screen.findByText('Transaction added');
    expect(await listRecords(db, 'transaction')).toMatchObject([
      { type: 'expense', amountMinor: 1999 },
    ]);
  });

  it('carries the input into the full form', async () => {
    await renderApp();
    await openQuickAdd('Task');
    await fillField('Title', 'Pay rent');

    await pressButton('More options');

    await screen.findByRole('button', { name: 'Save task' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay rent');
  });

  it('reopens on the type that was used last', async () => {
    await renderApp();
    await openQuickAdd('Note');
    await fillField('Note text', 'Half a thought');
    await pressButton('More options');
    await pressButton('Back');

    await pressButton('Quick add');

    expect(await screen.findByRole('radio', { name: 'Note', checked: true })).toBeOnTheScreen();
  });
});
