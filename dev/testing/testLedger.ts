import { listAccountBalances } from '@/database/repositories/accountRepository';
import { listBudgetProgress } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listCurrencyTotals } from '@/database/repositories/totalsRepository';
import { sumBy } from '@/domain/collections';
import type { AccountInput } from '@/domain/finance/account';
import type { BudgetFields } from '@/domain/finance/budget';
import type { CategoryKind } from '@/domain/finance/category';
import { getCategoryPath, listCategories } from '@/domain/finance/categoryTree';
import type { TransactionInput } from '@/domain/finance/transaction';
import { toLocalDate, toLocalDateTime, type LocalDateTime } from '@/domain/time/localTime';
import { createAccount } from '@/services/finance/accounts';
import { createBudget } from '@/services/finance/budgets';
import { createCategory } from '@/services/finance/categories';
import { createTransaction } from '@/services/finance/transactions';

import { createTestContext } from './testContext';

/** Each kind lists category paths such as `Food/Groceries`, every parent before its children. */
type LedgerOptions = Partial<Record<CategoryKind, string[]>> & { now?: LocalDateTime };

/** A test context with a EUR account named Bank and the given categories. */
export async function createTestLedger({ now, ...pathsByKind }: LedgerOptions = {}) {
  const context = await createTestContext({ now });
  const { db, execute, adapters } = context;
  const account = await execute(createAccount, { name: 'Bank', currency: 'EUR' });
  const idsByPath = new Map<string, string>();
  for (const kind of ['expense', 'income'] as const) {
    for (const path of pathsByKind[kind] ?? []) {
      const names = path.split('/');
      const parentId = idsByPath.get(names.slice(0, -1).join('/'));
      const { id } = await execute(createCategory, { name: names.at(-1) ?? path, kind, parentId });
      idsByPath.set(path, id);
    }
  }

  /** `path` is the category's path at creation. */
  function getCategoryId(path: string): string {
    const id = idsByPath.get(path);
    if (id === undefined) throw new Error(`No category was created with path ${path}`);
    return id;
  }

  async function seedTransaction(input: Partial<TransactionInput>) {
    const { transaction } = await execute(createTransaction, {
      type: 'expense',
      amountMinor: 1000,
      accountId: account.id,
      occurredAt: toLocalDateTime(adapters.clock.getNow()),
      ...input,
    });
    return transaction;
  }

  return {
    ...context,
    account,
    getCategoryId,
    seedTransaction,
    seedExpense: (path: string, amountMinor: number, input: Partial<TransactionInput> = {}) =>
      seedTransaction({ categoryId: getCategoryId(path), amountMinor, ...input }),
    seedAccount: (name: string, input: Partial<AccountInput> = {}) =>
      execute(createAccount, { name, currency: 'EUR', ...input }),
    seedBudget: (path: string, amountMinor: number, input: Partial<BudgetFields> = {}) =>
      execute(createBudget, {
        categoryId: getCategoryId(path),
        amountMinor,
        currency: 'EUR',
        period: 'monthly',
        ...input,
      }),
    seedHolding: (quantity: string, currentPriceMinor: number) =>
      context.seedRecord('holding', {
        accountId: account.id,
        symbol: 'VWCE',
        quantity,
        currentPriceMinor,
        costBasisMinor: 0,
        priceUpdatedAt: adapters.clock.getNow().toISOString(),
      }),
    /** Seeds an automation whose condition names the category. */
    seedCategoryAlert: (path: string) =>
      context.seedRecord('automation', {
        name: `${path} alert`,
        trigger: { type: 'transaction_created' },
        conditions: [{ field: 'categoryId', operator: 'is', value: getCategoryId(path) }],
        actions: [{ type: 'send_notification', title: 'Spent' }],
        activeFrom: toLocalDateTime(adapters.clock.getNow()),
      }),

    async listCategoryPaths(): Promise<string[]> {
      const tree = await getCategoryTree(db);
      return listCategories(tree).map(({ id }) =>
        getCategoryPath(tree, id)
          .map(({ name }) => name)
          .join('/'),
      );
    },
    /** Includes descendants. Null sums uncategorized spending, and no `path` sums all of it. */
    async getSpending(path?: string | null): Promise<number> {
      const totals = await listCurrencyTotals(db, { categoryId: path && getCategoryId(path) });
      return sumBy(totals, ({ spendingMinor }) => spendingMinor);
    },
    async getBalancesByName() {
      const accounts = await listAccountBalances(db);
      return Object.fromEntries(accounts.map(({ name, balanceMinor }) => [name, balanceMinor]));
    },
    async getBudgetsByName(windowOffset = 0) {
      const progressList = await listBudgetProgress(db, toLocalDate(adapters.clock.getNow()), {
        windowOffset,
      });
      return Object.fromEntries(
        progressList.map(({ category, amountMinor, spentMinor, state }) => [
          category.name,
          { amountMinor, spentMinor, state },
        ]),
      );
    },
  };
}
