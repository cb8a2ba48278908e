import { screen, within } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { setAccountArchived } from '@/services/finance/accounts';
import { createAgentContext } from '@dev/testing/agentContext';
import { fillField, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

async function renderProposal(type) {
  const context = await createAgentContext();
  await context.receiveProposal(type);
  await renderApp(context);
  await openTab('AI Center');
  return context;
}

describe('ProposalMessage', () => {
  it.each([
    ['create_transaction', 'New expense', ['€12.00', 'Lunch', 'Cash', 'Food', 'Today, 10:20']],
    ['create_task', 'New task', ['Thu 1 Apr', 'Every month on the 1st', 'High', 'Website launch']],
    ['create_reminder', 'New reminder', ['Call Mum', 'Tomorrow, 18:00']],
    ['create_note', 'New note', ['Bike lock', 'The code is 4417']],
    ['create_habit', 'New habit', ['Read', 'Every weekday', 'Once a day', '21:00']],
    ['create_project', 'New project', ['Garden', 'Tue 1 Jun']],
    ['create_account', 'New account', ['Holiday', 'Savings', 'EUR', '€9.00']],
    ['create_budget', 'New budget', ['€300.00', 'Food', 'Monthly', 'Mon 1 Mar']],
    ['create_automation', 'New automation', [/project is Website launch/, 'Pay €12.00 from Cash']],
    ['append_diary_entry', 'Add to diary', ['Today', 'Ran along the canal']],
    ['start_timer', 'Start timer', ['20:00', 'Countdown', 'Tax forms']],
    ['complete_task', 'Complete task', ['Tax forms']],
    ['reschedule_task', 'Move task', ['Tax forms', 'Fri 19 Mar, 14:00']],
    ['check_in_habit', 'Check in', ['Morning run', 'Today']],
  ])('lists the fields of %s', async (type, title, expectedValues) => {
    await renderProposal(type);

    const card = within(await screen.findByLabelText(title));

    for (const value of expectedValues) expect(card.getByText(value)).toBeOnTheScreen();
  });

  it.each([
    ['create_task', 'Pay rent'],
    ['create_reminder', 'Call Mum'],
    ['create_note', 'The code is 4417'],
    ['create_habit', 'Read'],
    ['create_project', 'Garden'],
    ['create_account', 'Holiday'],
    ['create_budget', /^300/],
    ['create_automation', 'Canteen'],
    ['append_diary_entry', 'Ran along the canal'],
  ])('opens the prefilled form of %s on Edit', async (type, expectedValue) => {
    await renderProposal(type);

    await pressButton('Edit');

    expect(await screen.findByDisplayValue(expectedValue)).toBeOnTheScreen();
  });

  it.each([
    ['start_timer', 'Start'],
    ['complete_task', 'Save task'],
    ['check_in_habit', 'Check in today'],
  ])('opens the screen of %s on Edit', async (type, expectedButton) => {
    await renderProposal(type);

    await pressButton('Edit');

    expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });

  it('saves the proposed date when a moved task is edited and saved', async () => {
    const { db } = await renderProposal('reschedule_task');

    await pressButton('Edit');
    await pressButton('Save task');

    await screen.findByText('“Tax forms” saved');
    expect(await listRecords(db, 'task')).toMatchObject([{ dueAt: '2027-03-19T14:00' }]);
  });

  it('offers no Confirm after the form has saved the record', async () => {
    const { db } = await renderProposal('create_transaction');

    await pressButton('Edit');
    await pressButton('Save expense');

    await screen.findByText('Edited and saved');
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
    expect(await listRecords(db, 'transaction')).toMatchObject([{ amountMinor: 1200 }]);
  });

  it('still offers Confirm after the form is closed without saving', async () => {
    const { db } = await renderProposal('create_transaction');

    await pressButton('Edit');
    await pressButton('Close');
    await pressButton('Confirm');

    await screen.findByText('Confirmed');
    expect(await listRecords(db, 'transaction')).toHaveLength(1);
  });

  it('links to the record that the form saved', async () => {
    await renderProposal('create_project');

    await pressButton('Edit');
    await fillField('Name', 'Allotment');
    await pressButton('Save project');
    await pressButton('View project');

    expect(await screen.findByText('Allotment')).toBeOnTheScreen();
  });

  it('links to the record after Confirm', async () => {
    await renderProposal('create_reminder');

    await pressButton('Confirm');
    await pressButton('View reminder');

    expect(await screen.findByDisplayValue('Call Mum')).toBeOnTheScreen();
  });

  it('shows why Confirm failed and keeps Edit', async () => {
    const { execute, cash } = await renderProposal('create_transaction');
    await execute(setAccountArchived, cash.id, true);

    await pressButton('Confirm');

    await screen.findByText('This account is archived');
    expect(screen.getByRole('button', { name: 'Edit' })).toBeEnabled();
  });

  it('counts down, and removes its buttons at zero', async () => {
    const { adapters } = await renderProposal('create_note');
    adapters.clock.advanceTime(12_000);
    await screen.findByText('Expires in 9:48');

    adapters.clock.advanceTime(588_000);

    await screen.findByText('Expired. Ask again.');
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });
});
