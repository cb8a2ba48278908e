import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { updateRecord } from '@/database/write/writeRecords';
import { createAutomationContext } from '@dev/testing/automationContext';
import { fillField, openTab, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';
import { createTestLedger } from '@dev/testing/testLedger';

async function renderAutomations(context) {
  await renderApp(context);
  await openTab('Automation');
  return context;
}

async function openTemplate(name) {
  const ledger = await renderAutomations(await createTestLedger());
  await openTab('Templates');
  await pressButton(name);
  return ledger;
}

async function saveAutomation(db) {
  await pressButton('Save automation');
  await screen.findByText(/^Automation (added|saved)/);
  return (await listRecords(db, 'automation'))[0];
}

describe('AutomationsScreen', () => {
  it('describes an automation with its runs', async () => {
    const context = await createAutomationContext({ now: '2027-01-20T12:00' });
    await context.runCatchUpAt('2027-03-17T10:20');

    await renderAutomations(context);

    expect(await screen.findByRole('button', { name: 'Rule' })).toHaveTextContent(
      /Day 1 of each month at 09:00.*Pay €15.00 from Bank/,
    );
    expect(screen.getByText('Ran 1 Mar · 2 runs · Next 1 Apr')).toBeOnTheScreen();
  });

  it('duplicates an automation as switched off', async () => {
    await renderAutomations(await createAutomationContext());

    await pressButton('More actions for Rule');
    await pressButton('Duplicate');

    expect(
      await screen.findByRole('switch', { name: 'Rule copy', checked: false }),
    ).toBeOnTheScreen();
  });

  it('deletes an automation', async () => {
    await renderAutomations(await createAutomationContext());

    await pressButton('More actions for Rule');
    await pressButton('Delete');

    expect(await screen.findByText('No automations yet')).toBeOnTheScreen();
  });
});

describe('AutomationEditScreen', () => {
  it.each([
    ['19,99', 1999],
    ['19.99', 1999],
    ['7,5', 750],
  ])('saves the salary template with the amount %j', async (text, amountMinor) => {
    const { db } = await openTemplate('Monthly salary');
    await openTab('Actions');

    await fillField('Amount', text);

    expect((await saveAutomation(db)).actions).toMatchObject([
      { transactionType: 'income', amountMinor },
    ]);
  });

  it.each(['Large expense alert', 'Weekly review', 'Missed habit follow-up'])(
    'saves the template "%s" unchanged',
    async (name) => {
      const { db } = await openTemplate(name);

      await openTab('Actions');

      expect(await saveAutomation(db)).toMatchObject({ name, enabled: true });
    },
  );

  it('stays on the first step without a name', async () => {
    await renderAutomations(await createTestLedger());
    await pressButton('Add automation');

    await pressButton('Next: conditions');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
  });

  it('asks for the target account of a transfer', async () => {
    await openTemplate('Weekly saving');
    await openTab('Actions');
    await fillField('Amount', '50');

    await pressButton('Save automation');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose an account');
  });

  it('asks for an action when there is none', async () => {
    await openTemplate('Weekly review');
    await openTab('Actions');
    await pressButton('Remove action 1');

    await pressButton('Save automation');

    expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one action');
  });

  it('shows a schedule’s next three runs', async () => {
    await openTemplate('Weekly review');

    expect(await screen.findAllByText(/^Fri (19 Mar|26 Mar|2 Apr), 09:00$/)).toHaveLength(3);
  });

  it('updates the recent matches when an operator changes', async () => {
    const { seedTransaction } = await openTemplate('Large expense alert');
    for (const amountMinor of [6000, 2000, 1000]) await seedTransaction({ amountMinor });
    await pressButton('Next: conditions');
    await screen.findByText('1 in 30 days');

    await pressButton('is more than');
    await pressElement('radio', 'is less than');

    expect(await screen.findByText('2 in 30 days')).toBeOnTheScreen();
  });

  it('inserts an event value from a chip when editing', async () => {
    const { db } = await renderAutomations(await createAutomationContext());
    await pressButton('Rule');
    await openTab('Actions');
    await fillField('Note', 'Rent for');

    await pressButton('Insert month in Note');

    expect((await saveAutomation(db)).actions).toMatchObject([{ note: 'Rent for {month}' }]);
  });
});

describe('RunLogScreen', () => {
  it('retries a failed run and links to what it created', async () => {
    const context = await createAutomationContext();
    await context.execute(updateRecord, 'account', context.account.id, { archived: true });
    await context.runCatchUpAt('2027-04-02T12:00');
    await context.execute(updateRecord, 'account', context.account.id, { archived: false });
    await renderAutomations(context);
    await pressButton(/^Failed/);

    await pressButton('Retry Rule');
    await pressButton(/^Rule, Succeeded/);
    await pressButton('Transaction');

    expect(await screen.findByRole('button', { name: 'Save expense' })).toBeOnTheScreen();
  });
});
