import { and, min } from 'drizzle-orm';

import { listAutomationsUsing } from '@/domain/finance/categoryAutomations';
import { getCategory } from '@/domain/finance/categoryEdits';
import type { CategoryNode, CategoryTree } from '@/domain/finance/categoryTree';
import type { CategoryReferences } from '@/domain/finance/removalPlan';
import type { LocalDateTime } from '@/domain/time/localTime';

import { listCategoryBudgets } from './budgetRepository';
import { getCategoryTree } from './categoryRepository';
import { resolvesToOneOf } from './transactionConditions';
import { listRecords } from '../readRecords';
import { isLive } from '../recordTables';
import { transactions } from '../schema/financeTables';
import type { DatabaseHandle } from '../types';

export async function getCategoryReferences(db: DatabaseHandle): Promise<CategoryReferences> {
  const tree = await getCategoryTree(db);
  return {
    tree,
    budgets: await listCategoryBudgets(db, tree),
    automations: await listRecords(db, 'automation'),
  };
}

/** Returns null when no transaction resolves to one of `nodes`. */
export async function findFirstOccurredAt(
  db: DatabaseHandle,
  tree: CategoryTree,
  nodes: readonly CategoryNode[],
): Promise<LocalDateTime | null> {
  const occurredAt = min(transactions.occurredAt);
  const [row] = await db
    .select({ occurredAt })
    .from(transactions)
    .where(and(resolvesToOneOf(tree, nodes), isLive(transactions)))
    // Without the grouping SQLite scans the date index instead of the category index.
    .groupBy(transactions.categoryId)
    .orderBy(occurredAt);
  return row?.occurredAt ?? null;
}

/** True when the category has a child, a budget, an automation or a transaction. */
export async function isCategoryUsed(db: DatabaseHandle, id: string): Promise<boolean> {
  const { tree, budgets, automations } = await getCategoryReferences(db);
  const node = getCategory(tree, id);
  return (
    node.children.length > 0 ||
    budgets.some(({ category }) => category.id === id) ||
    listAutomationsUsing(tree, automations, [node]).length > 0 ||
    (await findFirstOccurredAt(db, tree, [node])) !== null
  );
}
