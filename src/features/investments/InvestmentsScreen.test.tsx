import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressElement } from '@dev/testing/renderApp';
import { pressButtons, renderFinanceTab, triggerRowAction } from '@dev/testing/renderFinance';
import { createTestLedger } from '@dev/testing/testLedger';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger({ now: '2027-03-14T10:20' });
  const { id } = await ledger.seedHolding('2.5', 10_000);
  await ledger.seedTransaction({ holdingId: id, note: 'First purchase' });
  await ledger.seedTransaction({ note: 'Groceries' });
  ledger.adapters.clock.setLocalTime('2027-03-17T10:20');
  await renderFinanceTab(ledger, 'Investments');
});

async function expectRow(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

async function fillNewHolding() {
  await pressButton('New holding');
  await fillField('Symbol', 'SOLAR');
  await fillField('Quantity', '16,5');
  await fillField('Total cost', '700');
  await fillField('Current price per unit', '40');
}

describe('InvestmentsScreen', () => {
  it('shows the age of each price', async () => {
    await expectRow(/^VWCE.*Priced 3 days ago/);
  });

  it('shows a gain without a percentage for a zero cost basis', async () => {
    expect(await screen.findAllByText('+€250.00')).toHaveLength(2);
  });

  it('restores a deleted holding with Undo', async () => {
    await triggerRowAction(/^VWCE/, 'delete');
    await screen.findByText('No holdings yet');

    await pressButton('Undo');

    await expectRow(/^VWCE/);
  });
});

describe('HoldingEditScreen', () => {
  it('adds a holding to the list and the allocation', async () => {
    await fillNewHolding();

    await pressButton('Save holding');

    await expectRow(/^SOLAR.*€660.00.*−€40.00 · 5.7%/);
    expect(screen.getByLabelText('Allocation: SOLAR 73%, VWCE 27%')).toBeOnTheScreen();
  });

  it('records no expense when the offer is switched off', async () => {
    await fillNewHolding();

    await pressElement('switch', 'Record the cost');
    await pressButton('Save holding');

    await expectRow(/^SOLAR/);
    expect(await ledger.getBalancesByName()).toEqual({ Bank: -2000 });
  });

  it('shows the error of every invalid field at once', async () => {
    await pressButtons('New holding', 'Save holding');

    expect(await screen.findAllByText(/^Enter an? (symbol|quantity|amount)$/)).toHaveLength(4);
  });

  it('saves a changed quantity', async () => {
    await pressButtons(/^VWCE/, 'Edit holding');
    await fillField('Quantity', '3.125');

    await pressButton('Save holding');

    expect(await screen.findByText('€312.50')).toBeOnTheScreen();
  });

  it('returns to the list after a deletion', async () => {
    await pressButtons(/^VWCE/, 'Edit holding', 'Delete holding');

    await expectRow('Add holding');
  });
});

describe('HoldingDetailScreen', () => {
  it('lists only the linked transactions', async () => {
    await pressButton(/^VWCE/);

    await expectRow(/^First purchase/);
    expect(screen.queryByText('Groceries')).toBeNull();
  });
});

describe('PriceUpdateScreen', () => {
  it.each([
    ['120,40', /^VWCE.*€301.00.*Priced just now/],
    [' ', /^VWCE.*€250.00.*Priced 3 days ago/],
  ])('saves the text %j', async (text, expectedRow) => {
    await pressButton('Update prices');
    await fillField('New price of VWCE', text);

    await pressButton('Save prices');

    await expectRow(expectedRow);
  });

  it('rejects a negative price', async () => {
    await pressButton('Update prices');
    await fillField('New price of VWCE', '-3');

    await pressButton('Save prices');

    expect(await screen.findByText('The price can’t be negative')).toBeOnTheScreen();
  });
});
