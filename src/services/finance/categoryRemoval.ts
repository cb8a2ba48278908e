import { logCategoryChange } from '@/database/repositories/categoryChangeRepository';
import {
  findFirstOccurredAt,
  getCategoryReferences,
} from '@/database/repositories/categoryUsageRepository';
import { sumByStoredCategory } from '@/database/repositories/totalsRepository';
import { resolvesToOneOf } from '@/database/repositories/transactionConditions';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import { deleteRecord, updateRecord } from '@/database/write/writeRecords';
import { sumBy } from '@/domain/collections';
import { findCategory, type CategoryNode, type CategoryTree } from '@/domain/finance/categoryTree';
import type { CategoryRemoval } from '@/domain/finance/removalEdits';
import {
  describeCategories,
  planCategoryRemoval,
  type RemovalPlan,
} from '@/domain/finance/removalPlan';
import { sumByCurrency, type CurrencyAmount } from '@/domain/money/currencyAmounts';
import { quoteTitle } from '@/domain/text';
import type { LocalDateTime } from '@/domain/time/localTime';

import { writeCategoryEdits } from './categoryChanges';

type TransactionSummary = {
  transactionCount: number;
  amounts: CurrencyAmount[];
  firstOccurredAt: LocalDateTime | null;
};

export type RemovalPreview = RemovalPlan & TransactionSummary;

/** Covers exactly `nodes`, without their descendants. */
export async function summarizeCategoryTransactions(
  db: DatabaseHandle,
  tree: CategoryTree,
  nodes: readonly CategoryNode[],
): Promise<TransactionSummary> {
  const totals = await sumByStoredCategory(db, resolvesToOneOf(tree, nodes));
  return {
    transactionCount: sumBy(totals, ({ transactionCount }) => transactionCount),
    // The categories have one kind, so one of the two terms is zero.
    amounts: sumByCurrency(totals, ({ spendingMinor, incomeMinor }) => spendingMinor + incomeMinor),
    firstOccurredAt: await findFirstOccurredAt(db, tree, nodes),
  };
}

export async function previewCategoryRemoval(
  db: DatabaseHandle,
  removal: CategoryRemoval,
): Promise<RemovalPreview> {
  const references = await getCategoryReferences(db);
  const plan = planCategoryRemoval(references, removal);
  return {
    ...plan,
    ...(await summarizeCategoryTransactions(db, references.tree, plan.removedCategories)),
  };
}

function describeRemoval(
  tree: CategoryTree,
  { action, sourceIds, targetId }: CategoryRemoval,
): string {
  const sources = describeCategories(tree, sourceIds);
  const target = findCategory(tree, targetId);
  if (target === null) return `${sources} deleted`;
  return `${sources} ${action === 'merge' ? 'merged into' : 'replaced by'} ${quoteTitle(target.name)}`;
}

/** Merges or deletes categories. It reads and writes no transaction. */
export async function removeCategories(tx: WriteTransaction, removal: CategoryRemoval) {
  const references = await getCategoryReferences(tx.db);
  const { edits, budgetPlan, disabledAutomations } = planCategoryRemoval(references, removal);
  await writeCategoryEdits(tx, references.tree, edits);
  for (const budget of budgetPlan.keptBudgets) await updateRecord(tx, 'budget', budget.id, budget);
  for (const id of budgetPlan.deletedIds) await deleteRecord(tx, 'budget', id);
  for (const { id } of disabledAutomations) {
    await updateRecord(tx, 'automation', id, { enabled: false });
  }
  return logCategoryChange(tx, removal.action, describeRemoval(references.tree, removal));
}
