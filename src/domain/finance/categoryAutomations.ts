import { resolveCategoryId, type CategoryTree } from './categoryTree';
import type { Automation } from '../automations/automation';

export function listConditionCategoryIds({ conditions }: Automation): string[] {
  return conditions.filter(({ field }) => field === 'categoryId').map(({ value }) => String(value));
}

function listAllCategoryIds(automation: Automation): (string | null)[] {
  const actionIds = automation.actions.map((action) =>
    action.type === 'create_transaction' ? action.categoryId : null,
  );
  return [...listConditionCategoryIds(automation), ...actionIds];
}

/** Returns the automations with a condition or an action that resolves to one of `categories`. */
export function listAutomationsUsing(
  tree: CategoryTree,
  automations: readonly Automation[],
  categories: readonly { id: string }[],
  listCategoryIds = listAllCategoryIds,
): Automation[] {
  const categoryIds = new Set<string | null>(categories.map(({ id }) => id));
  return automations.filter((automation) =>
    listCategoryIds(automation).some((id) => categoryIds.has(resolveCategoryId(tree, id))),
  );
}
