import { getRecord } from '@/database/readRecords';
import { listCategoryBudgets } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { getSettings } from '@/database/repositories/settingsRepository';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import { deleteRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import { DomainError, parseInput } from '@/domain/errors';
import { budgetFieldsSchema, type Budget, type BudgetFields } from '@/domain/finance/budget';
import { getNextAmountHistory } from '@/domain/finance/budgetAmounts';
import { getPeriodStart } from '@/domain/finance/budgetWindow';
import { findCategory } from '@/domain/finance/categoryTree';
import { quoteTitle } from '@/domain/text';

/** `startDate` defaults to the start of the current calendar period. */
type BudgetInput = Pick<BudgetFields, 'categoryId' | 'amountMinor' | 'currency' | 'period'> &
  Partial<Pick<BudgetFields, 'startDate'>>;

async function validateBudget(
  db: DatabaseHandle,
  input: unknown,
  id?: string,
): Promise<BudgetFields> {
  const fields = parseInput(budgetFieldsSchema, input);
  const tree = await getCategoryTree(db);
  const category = findCategory(tree, fields.categoryId);
  if (category?.kind !== 'expense') {
    throw new DomainError('Choose an expense category', 'categoryId');
  }
  const isDuplicate = (await listCategoryBudgets(db, tree)).some(
    (other) =>
      other.budget.id !== id &&
      other.category.id === category.id &&
      other.budget.currency === fields.currency &&
      other.budget.period === fields.period,
  );
  if (isDuplicate) {
    const message = `${quoteTitle(category.name)} already has a ${fields.period} budget`;
    throw new DomainError(message, 'categoryId');
  }
  return { ...fields, categoryId: category.id };
}

export async function createBudget(tx: WriteTransaction, input: BudgetInput): Promise<Budget> {
  const { weekStart } = await getSettings(tx.db);
  const startDate = input.startDate ?? getPeriodStart(input.period, tx.today, weekStart);
  return insertRecord(tx, 'budget', await validateBudget(tx.db, { ...input, startDate }));
}

export async function updateBudget(
  tx: WriteTransaction,
  id: string,
  changes: Partial<BudgetInput>,
): Promise<Budget> {
  const stored = await getRecord(tx.db, 'budget', id);
  const fields = await validateBudget(tx.db, { ...stored, ...changes }, id);
  const amountHistory = getNextAmountHistory(stored, fields, tx.today);
  return updateRecord(tx, 'budget', id, { ...fields, amountHistory });
}

export function deleteBudget(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRecord(tx, 'budget', id);
}
