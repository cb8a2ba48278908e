import type { Budget } from './budget';
import { addBudgets, canAddBudgets } from './budgetAmounts';
import type { CategoryBudget } from './budgetProgress';
import {
  findCategory,
  isWithinCategory,
  type CategoryNode,
  type CategoryTree,
} from './categoryTree';
import type { CategoryRemoval } from './removalEdits';
import { groupBy } from '../collections';

export type BudgetEffect = CategoryBudget &
  (
    | { type: 'deleted' }
    /** `ancestor` has a budget that counts the same spending. */
    | { type: 'covered'; ancestor: CategoryNode }
    /** `total` is the target's budget after the addition. */
    | { type: 'added'; total: Budget }
    /** Keeping this budget excludes `conflictingIds`, which have its currency and period. */
    | { type: 'choice'; target: CategoryNode; isKept: boolean; conflictingIds: string[] }
  );

export type BudgetPlan = { effects: BudgetEffect[]; keptBudgets: Budget[]; deletedIds: string[] };

type PlanContext = { tree: CategoryTree; editedTree: CategoryTree; removal: CategoryRemoval };
type TargetPlan = Omit<BudgetPlan, 'deletedIds'>;

/** By default the target keeps its own budgets, and a merge gives it one when it has none. */
function planChoices(
  { removal }: PlanContext,
  target: CategoryNode,
  candidates: readonly CategoryBudget[],
): TargetPlan {
  const plan: TargetPlan = { effects: [], keptBudgets: [] };
  for (const { budget, category } of candidates) {
    const conflictingIds = candidates
      .map((candidate) => candidate.budget)
      .filter(
        ({ id, currency, period }) =>
          id !== budget.id && currency === budget.currency && period === budget.period,
      )
      .map(({ id }) => id);
    const isKeptByDefault =
      category.id === target.id || (removal.action === 'merge' && candidates.length === 1);
    const isKept =
      (removal.keptBudgets?.[budget.id] ?? isKeptByDefault) &&
      !plan.keptBudgets.some(({ id }) => conflictingIds.includes(id));
    plan.effects.push({ type: 'choice', budget, category, target, isKept, conflictingIds });
    if (isKept) plan.keptBudgets.push({ ...budget, categoryId: target.id });
  }
  return plan;
}

/** `items` are the budgets of `target` and of every category that it replaces. */
function planTargetBudgets(
  context: PlanContext,
  target: CategoryNode,
  items: readonly CategoryBudget[],
): TargetPlan {
  let targetBudgets = items
    .filter(({ category }) => category.id === target.id)
    .map(({ budget }) => budget);
  const effects: BudgetEffect[] = [];
  const unmatchedSources: CategoryBudget[] = [];

  for (const source of items.filter(({ category }) => category.id !== target.id)) {
    const ancestor = items.find(
      ({ budget, category }) =>
        canAddBudgets(budget, source.budget) &&
        isWithinCategory(context.tree, source.category.parentId, category.id),
    )?.category;
    const match = targetBudgets.find((budget) => canAddBudgets(budget, source.budget));
    if (ancestor) {
      effects.push({ ...source, type: 'covered', ancestor });
    } else if (match) {
      const total = addBudgets(match, source.budget);
      targetBudgets = targetBudgets.map((budget) => (budget === match ? total : budget));
      effects.push({ ...source, type: 'added', total });
    } else {
      unmatchedSources.push(source);
    }
  }
  if (unmatchedSources.length === 0) return { effects, keptBudgets: targetBudgets };

  const targetItems = targetBudgets.map((budget) => ({ budget, category: target }));
  const choices = planChoices(context, target, [...targetItems, ...unmatchedSources]);
  return { effects: [...effects, ...choices.effects], keptBudgets: choices.keptBudgets };
}

export function planRemovalBudgets(
  context: PlanContext,
  budgets: readonly CategoryBudget[],
): BudgetPlan {
  const groups = [
    ...groupBy(budgets, ({ category }) => findCategory(context.editedTree, category.id)),
  ].filter(([target, items]) => items.some(({ category }) => category.id !== target?.id));
  const plans = groups.map(([target, items]): TargetPlan =>
    target
      ? planTargetBudgets(context, target, items)
      : { effects: items.map((item) => ({ ...item, type: 'deleted' })), keptBudgets: [] },
  );
  const keptBudgets = plans.flatMap((plan) => plan.keptBudgets);
  const affectedIds = groups.flatMap(([, items]) => items.map(({ budget }) => budget.id));
  return {
    effects: plans.flatMap((plan) => plan.effects),
    keptBudgets,
    deletedIds: affectedIds.filter((id) => !keptBudgets.some((budget) => budget.id === id)),
  };
}
