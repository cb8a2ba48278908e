import type { CategoryBudget } from './budgetProgress';
import { listAutomationsUsing, listConditionCategoryIds } from './categoryAutomations';
import { buildEditedTree, getCategory, type CategoryEdits } from './categoryEdits';
import { resolveCategoryId, type CategoryNode, type CategoryTree } from './categoryTree';
import { planRemovalBudgets, type BudgetPlan } from './removalBudgets';
import { buildRemovalEdits, type CategoryRemoval } from './removalEdits';
import type { Automation } from '../automations/automation';
import { formatCount, quoteTitle } from '../text';

/** Everything that refers to categories, except transactions, which a removal never rewrites. */
export type CategoryReferences = {
  tree: CategoryTree;
  budgets: readonly CategoryBudget[];
  automations: readonly Automation[];
};

export type RemovalPlan = {
  edits: CategoryEdits;
  /** The sources, and the descendants that are deleted or merged with them. */
  removedCategories: CategoryNode[];
  movedChildren: CategoryNode[];
  /** Children that merge into a category of the same name under their new parent. */
  mergedChildren: CategoryNode[];
  budgetPlan: BudgetPlan;
  /** They follow the replacement on read, so they are not rewritten. */
  redirectedAutomations: Automation[];
  /** A condition loses its category, and dropping the condition would widen the match. */
  disabledAutomations: Automation[];
};

/** Returns “Cafés” in quotation marks, or "3 categories". */
export function describeCategories(tree: CategoryTree, ids: readonly string[]): string {
  const [firstId] = ids;
  return firstId !== undefined && ids.length === 1
    ? quoteTitle(getCategory(tree, firstId).name)
    : formatCount(ids.length, 'category', 'categories');
}

/** The preview shows this plan and the use case writes it. Throws when the removal is refused. */
export function planCategoryRemoval(
  { tree, budgets, automations }: CategoryReferences,
  removal: CategoryRemoval,
): RemovalPlan {
  const edits = buildRemovalEdits(tree, removal);
  const editedTree = buildEditedTree(tree, edits);
  const editedCategories = [...edits.keys()].map((id) => getCategory(tree, id));
  const removedCategories = editedCategories.filter(({ id }) => !editedTree.nodesById.has(id));
  const unreplacedCategories = removedCategories.filter(
    ({ id }) => resolveCategoryId(editedTree, id) === null,
  );
  const disabledAutomations = listAutomationsUsing(
    tree,
    automations,
    unreplacedCategories,
    listConditionCategoryIds,
  );

  return {
    edits,
    removedCategories,
    movedChildren: editedCategories.filter(({ id }) => edits.get(id)?.parentId !== undefined),
    mergedChildren: removal.deletesChildren
      ? []
      : removedCategories.filter(({ id }) => !removal.sourceIds.includes(id)),
    budgetPlan: planRemovalBudgets({ tree, editedTree, removal }, budgets),
    redirectedAutomations: listAutomationsUsing(tree, automations, removedCategories).filter(
      (automation) => !disabledAutomations.includes(automation),
    ),
    disabledAutomations,
  };
}
