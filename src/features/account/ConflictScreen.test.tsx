import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { deleteRecord } from '@/database/write/writeRecords';
import { serializeRecord } from '@/domain/records/serializeRecord';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

let context, note;

beforeEach(async () => {
  context = await createTestContext();
  note = await context.seedRecord('note', { title: 'Packing list', body: 'Passport' });
});

async function openConflict(recordType, record, supersededFields) {
  const supersededRecord = { ...serializeRecord(record), ...supersededFields };
  await context.seedRecord('conflict', { recordType, supersededRecord });
  await renderApp(context);
  for (const name of ['Settings', /^Account and sync/, /Edited on two devices/])
    await pressButton(name);
}

describe('ConflictScreen', () => {
  it.each([
    ['Restore', 'Boots'],
    ['Dismiss', 'Passport'],
  ])('resolves the conflict on %s and leaves the text %s', async (buttonName, body) => {
    await openConflict('note', note, { body: 'Boots' });

    await pressButton(buttonName);

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(await listRecords(context.db, 'note')).toMatchObject([{ body }]);
    expect(await listRecords(context.db, 'conflict')).toEqual([]);
  });

  it('restores an edit that lost to a deletion', async () => {
    await context.execute(deleteRecord, 'note', note.id);
    await openConflict('note', note, { body: 'Boots' });
    expect(await screen.findByText('Deleted')).toBeOnTheScreen();

    await pressButton('Restore');

    expect(await listRecords(context.db, 'note')).toMatchObject([{ body: 'Boots' }]);
  });

  it('shows both amounts and account names of a transaction', async () => {
    const bank = await context.seedRecord('account', {
      name: 'Bank',
      type: 'bank',
      currency: 'EUR',
    });
    const card = await context.seedRecord('account', {
      name: 'Travel',
      type: 'card',
      currency: 'GBP',
    });
    const transaction = await context.seedRecord('transaction', {
      type: 'expense',
      amountMinor: 1250,
      accountId: bank.id,
      occurredAt: '2027-03-01T12:00',
    });

    await openConflict('transaction', transaction, { amountMinor: 999, accountId: card.id });

    for (const text of ['€12.50', 'Bank', '£9.99', 'Travel']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('disables Restore for a record of an unknown type', async () => {
    await openConflict('recipe', note, {});

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeDisabled();
  });
});
