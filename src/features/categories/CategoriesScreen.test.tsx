import { screen, waitFor } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { fillField, pressElement } from '@dev/testing/renderApp';
import { pressButtons, renderFinanceTab } from '@dev/testing/renderFinance';
import { runWithWindow } from '@dev/testing/runWithWindow';
import { createTestLedger } from '@dev/testing/testLedger';

async function renderCategories(seedLedger, expense = ['Hobby', 'Hobby/Paint', 'Home']) {
  const ledger = await createTestLedger({ expense, income: ['Salary'] });
  await seedLedger?.(ledger);
  await renderFinanceTab(ledger, 'Categories');
  return ledger;
}

function expectExpensePaths(ledger, expectedPaths) {
  return waitFor(async () =>
    expect(await ledger.listCategoryPaths()).toEqual([...expectedPaths, 'Salary']),
  );
}

function expectUncheckedOptions(expectedNames) {
  return waitFor(() => {
    expect(screen.getAllByRole('radio')).toHaveLength(expectedNames.length);
    for (const name of expectedNames) expect(screen.getByRole('radio', { name })).not.toBeChecked();
  });
}

describe('CategoriesScreen', () => {
  it('shows this month’s total including descendants', async () => {
    await renderCategories(async ({ seedExpense }) => {
      await seedExpense('Hobby', 1000);
      await seedExpense('Hobby/Paint', 250);
      await seedExpense('Hobby', 9900, { occurredAt: '2027-02-28T12:00' });
    });

    expect(await screen.findByRole('button', { name: 'Hobby details, €12.50' })).toBeOnTheScreen();
  });

  it('shows the total below the name when the text is enlarged on a narrow phone', async () => {
    await runWithWindow({ width: 320, fontScale: 1.3 }, async () => {
      await renderCategories(({ seedExpense }) => seedExpense('Home', 1250));

      expect(await screen.findByRole('button', { name: 'Home' })).toHaveTextContent('Home€12.50');
    });
  });

  it('finds a collapsed subcategory by search', async () => {
    await renderCategories();

    await pressButtons('Search categories');
    await fillField('Category name', 'PAI');

    expect(await screen.findByRole('button', { name: 'Paint' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Home' })).toBeNull();
  });

  it('adds the default set only after its preview is accepted', async () => {
    const ledger = await renderCategories(undefined, []);

    await pressButtons('Preview the default set');
    await expectExpensePaths(ledger, []);
    await pressButtons('Add these categories');

    expect(await screen.findByRole('button', { name: 'Food' })).toBeOnTheScreen();
  });

  it('offers no cycle in "Move to…"', async () => {
    await renderCategories();

    await pressButtons('Actions for Hobby', 'Move to…');

    await screen.findByRole('radio', { name: 'Home' });
    expect(screen.queryByRole('radio', { name: /Hobby|Paint/ })).toBeNull();
  });

  it('reorders from the menu', async () => {
    const ledger = await renderCategories();

    await pressButtons('Actions for Hobby', 'Move down');

    await expectExpensePaths(ledger, ['Home', 'Hobby', 'Hobby/Paint']);
  });

  it('hides an archived category', async () => {
    await renderCategories();

    await pressButtons('Actions for Home', 'Archive');

    await screen.findByRole('button', { name: 'Show 1 archived' });
    expect(screen.queryByRole('button', { name: 'Home' })).toBeNull();
  });

  it('previews the transactions, children, budgets and automations of a merge', async () => {
    await renderCategories(async (ledger) => {
      await ledger.seedExpense('Hobby', 1000);
      await ledger.seedBudget('Hobby', 4000);
      await ledger.seedBudget('Home', 16_000);
      await ledger.seedCategoryAlert('Hobby');
    });

    await pressButtons('Actions for Hobby', 'Merge into…');
    await pressElement('radio', 'Home');

    for (const text of [
      '1 transaction moves',
      '1 subcategory moves',
      '€40 + €160 = €200',
      '1 automation is updated',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('merges in the swapped direction', async () => {
    const ledger = await renderCategories();

    await pressButtons('Actions for Hobby', 'Merge into…');
    await pressElement('radio', 'Home');
    await screen.findByText('1 subcategory moves');
    await pressButtons('Swap direction', 'Merge into Hobby');

    await expectExpensePaths(ledger, ['Hobby', 'Hobby/Paint']);
  });

  it('gives the reason for a refused merge', async () => {
    await renderCategories(undefined, ['A', 'A/B', 'A/B/C', 'D', 'D/E']);

    await pressButtons('Actions for A', 'Merge into…');
    await pressElement('radio', 'E');

    await screen.findByText('“C” would be more than three levels deep');
    expect(screen.getByRole('button', { name: 'Merge into E' })).toBeDisabled();
  });

  it('deletes an unused category at once', async () => {
    const ledger = await renderCategories();

    await pressButtons('Actions for Home', 'Delete');

    await expectExpensePaths(ledger, ['Hobby', 'Hobby/Paint']);
  });

  it('preselects no replacement and omits everything that is being deleted', async () => {
    await renderCategories();

    await pressButtons('Actions for Hobby', 'Delete');
    await pressElement('checkbox', /^Delete 1 subcategory too/);

    await expectUncheckedOptions(['Home', 'Leave uncategorised']);
    expect(screen.getByRole('button', { name: 'Move and delete' })).toBeDisabled();
  });

  it('keeps a replacement that was found by search among the suggestions', async () => {
    await renderCategories(undefined, ['A', 'A/B', 'C', 'D', 'E', 'Travel']);
    await pressButtons('Actions for A', 'Delete');
    await expectUncheckedOptions(['C', 'D', 'Leave uncategorised']);

    await fillField('Find a category', 'tra');
    await pressElement('radio', 'Travel');

    expect(await screen.findByRole('radio', { name: 'C' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Travel' })).toBeChecked();
  });

  it('moves the budget of a deleted category when asked to', async () => {
    const ledger = await renderCategories(({ seedBudget }) => seedBudget('Home', 15_000));

    await pressButtons('Actions for Home', 'Delete');
    await pressElement('radio', 'Hobby');
    await pressElement('checkbox', /^Move the €150 monthly budget to Hobby/);
    await pressButtons('Move and delete');

    await screen.findByText('“Home” replaced by “Hobby”');
    expect(await ledger.getBudgetsByName()).toMatchObject({ Hobby: { amountMinor: 15_000 } });
  });

  it('categorizes uncategorized transactions in bulk', async () => {
    const ledger = await renderCategories(async ({ seedTransaction }) => {
      await seedTransaction({ amountMinor: 300 });
      await seedTransaction({ amountMinor: 400 });
    });

    await pressButtons(/^Uncategorised/, 'Select all');
    await screen.findByText('2 selected');
    await pressButtons('Categorise selected');
    await pressElement('radio', 'Home');

    await screen.findByText('All categorised');
    expect(await ledger.getSpending('Home')).toBe(700);
  });
});

describe('CategoryChangesScreen', () => {
  it('undoes a delete', async () => {
    const ledger = await renderCategories();

    await pressButtons('Actions for Home', 'Delete', 'Recent changes', 'Undo: “Home” deleted');

    await screen.findByText(/^Undone/);
    await expectExpensePaths(ledger, ['Hobby', 'Hobby/Paint', 'Home']);
  });
});

describe('CategoryEditScreen', () => {
  it('saves the name, parent, color and icon', async () => {
    const { db, getCategoryId } = await renderCategories();

    await pressButtons('New category');
    await fillField('Name', 'Garden');
    await pressButtons(/^Parent/);
    for (const name of ['Home', 'green', 'paw print']) await pressElement('radio', name);
    await pressButtons('Save category');

    await screen.findByRole('button', { name: 'Garden' });
    expect(await listRecords(db, 'category')).toContainEqual(
      expect.objectContaining({
        name: 'Garden',
        parentId: getCategoryId('Home'),
        color: 'green',
        icon: 'paw-print',
      }),
    );
  });

  it('shows a duplicate name beside the field', async () => {
    await renderCategories();

    await pressButtons('Actions for Home', 'Edit');
    await fillField('Name', 'Hobby');
    await pressButtons('Save category');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already a category called “Hobby”/);
  });
});

describe('CategoryDetailScreen', () => {
  it('shows the trend, children, budget, automations and transactions', async () => {
    await renderCategories(async (ledger) => {
      await ledger.seedExpense('Hobby/Paint', 900, {
        occurredAt: '2026-10-05T12:00',
        note: 'Brushes',
      });
      await ledger.seedBudget('Hobby', 5000);
      await ledger.seedCategoryAlert('Hobby');
    });

    await pressButtons(/^Hobby details/);

    expect(await screen.findByRole('radio', { name: 'October, €9.00' })).toBeOnTheScreen();
    for (const text of ['Paint', '€50.00 left', 'Hobby alert', 'Brushes']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('closes after its category is deleted in the editor', async () => {
    await renderCategories();

    await pressButtons('Home', 'Edit category', 'Delete category');

    expect(await screen.findByRole('button', { name: 'New category' })).toBeOnTheScreen();
  });
});
