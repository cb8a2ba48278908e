import fc from 'fast-check';

import { listRecords } from '@/database/readRecords';
import { listCategoryChanges } from '@/database/repositories/categoryChangeRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listCurrencyTotals } from '@/database/repositories/totalsRepository';
import { listTransactions } from '@/database/repositories/transactionRepository';
import { sumBy } from '@/domain/collections';
import { DomainError } from '@/domain/errors';
import { listCategories } from '@/domain/finance/categoryTree';
import { createTestLedger } from '@dev/testing/testLedger';

import { moveCategory } from './categories';
import { undoCategoryChange } from './categoryChanges';
import { removeCategories } from './categoryRemoval';

// Repeated names exercise the merging of children that have the same name.
const PATHS = ['A', 'A/X', 'A/X/Y', 'A/Y', 'B', 'B/X', 'B/X/Z', 'C', 'C/A', 'D', 'X'];
const PROPERTY_OPTIONS = { seed: 20_270_317, numRuns: 40 };

const indexArbitrary = fc.nat(1000);
const buildOperationsArbitrary = (...actions) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...actions),
      sourceIndexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 2 }),
      targetIndex: fc.option(indexArbitrary),
      deletesChildren: fc.boolean(),
    }),
    { minLength: 6, maxLength: 16 },
  );

async function createLedger() {
  const ledger = await createTestLedger({ expense: PATHS });
  for (const [index, path] of PATHS.entries()) {
    // Powers of two give every subset of categories a different total.
    await ledger.seedExpense(path, 2 ** index, { type: index % 4 === 3 ? 'income' : 'expense' });
    if (index % 2 === 0) await ledger.seedBudget(path, 1000 + index);
  }
  return ledger;
}

async function applyOperation(
  { db, execute },
  { action, sourceIndexes, targetIndex, deletesChildren },
) {
  const candidates =
    action === 'undo' ? await listCategoryChanges(db) : listCategories(await getCategoryTree(db));
  if (candidates.length === 0) return;
  const getId = (index) => candidates[index % candidates.length].id;
  const sourceIds = [...new Set(sourceIndexes.map(getId))];
  const targetId = targetIndex === null ? null : getId(targetIndex);
  const commands = {
    undo: (tx) => undoCategoryChange(tx, sourceIds[0]),
    move: (tx) => moveCategory(tx, sourceIds[0], { parentId: targetId, beforeId: sourceIds[1] }),
    merge: (tx) => removeCategories(tx, { action, sourceIds, targetId: targetId ?? getId(0) }),
    delete: (tx) => removeCategories(tx, { action, sourceIds, targetId, deletesChildren }),
  };
  await execute(commands[action]).catch((error) => {
    if (!(error instanceof DomainError)) throw error;
  });
}

async function getSpendingById(db, categoryIds) {
  const spendingById = new Map();
  for (const categoryId of categoryIds) {
    const totals = await listCurrencyTotals(db, { categoryId });
    spendingById.set(
      categoryId,
      sumBy(totals, ({ spendingMinor }) => spendingMinor),
    );
  }
  return spendingById;
}

async function expectInvariants({ db }, expectedSpendingMinor) {
  const tree = await getCategoryTree(db);
  const liveIds = (await listRecords(db, 'category')).map(({ id }) => id);
  expect(tree.cycleRootIds).toEqual([]);
  // A merge cycle would make a tombstone visible.
  expect(new Set(tree.nodesById.keys())).toEqual(new Set(liveIds));
  expect(listCategories(tree).filter(({ depth }) => depth > 2)).toEqual([]);

  const rootIds = listCategories(tree)
    .filter(({ depth }) => depth === 0)
    .map(({ id }) => id);
  const spendingById = await getSpendingById(db, [null, ...rootIds]);
  expect(sumBy([...spendingById.values()], Number)).toBe(expectedSpendingMinor);

  const transactions = await listTransactions(db, {}, PATHS.length);
  expect(transactions).toHaveLength(PATHS.length);
  for (const { category } of transactions) expect([undefined, ...liveIds]).toContain(category?.id);
}

describe('any sequence of moves, merges, deletes and undos', () => {
  it('keeps the total spent, leaves no cycle and resolves every transaction', () =>
    fc.assert(
      fc.asyncProperty(
        buildOperationsArbitrary('move', 'move', 'merge', 'delete', 'undo'),
        async (operations) => {
          const ledger = await createLedger();
          const expectedSpendingMinor = await ledger.getSpending();
          for (const operation of operations) {
            await applyOperation(ledger, operation);
            await expectInvariants(ledger, expectedSpendingMinor);
          }
        },
      ),
      PROPERTY_OPTIONS,
    ));

  it('is reverted exactly by undoing its changes from the newest', () =>
    fc.assert(
      fc.asyncProperty(buildOperationsArbitrary('move', 'merge', 'delete'), async (operations) => {
        const ledger = await createLedger();
        const readState = async () => [
          await ledger.listCategoryPaths(),
          await ledger.getBudgetsByName(),
          await getSpendingById(ledger.db, PATHS.map(ledger.getCategoryId)),
        ];
        const expectedState = await readState();

        for (const operation of operations) await applyOperation(ledger, operation);
        for (const { id } of await listCategoryChanges(ledger.db))
          await ledger.execute(undoCategoryChange, id);

        expect(await readState()).toEqual(expectedState);
      }),
      PROPERTY_OPTIONS,
    ));
});
