import { isWithinCategory, resolveCategoryId, type CategoryTree } from '../finance/categoryTree';
import { matchesSearch, normalizeSearchText } from '../text';
import type { Condition, TriggerType } from './automation';
import type { TriggerEvent } from './triggerEvent';

type Operand = Condition['value'] | null | undefined;
type Comparison = (actual: Operand, expected: Operand) => boolean;

const isEqual: Comparison = (actual, expected) =>
  normalizeSearchText(String(actual)) === normalizeSearchText(String(expected));
const containsText: Comparison = (actual, expected) =>
  matchesSearch(String(actual), String(expected));

export const OPERATORS: Record<string, { label: string; compare: Comparison }> = {
  is: { label: 'is', compare: isEqual },
  is_not: { label: 'is not', compare: (actual, expected) => !isEqual(actual, expected) },
  greater_than: {
    label: 'is more than',
    compare: (actual, expected) => Number(actual) > Number(expected),
  },
  at_least: {
    label: 'is at least',
    compare: (actual, expected) => Number(actual) >= Number(expected),
  },
  less_than: {
    label: 'is less than',
    compare: (actual, expected) => Number(actual) < Number(expected),
  },
  at_most: {
    label: 'is at most',
    compare: (actual, expected) => Number(actual) <= Number(expected),
  },
  contains: { label: 'contains', compare: containsText },
  does_not_contain: {
    label: 'doesn’t contain',
    compare: (actual, expected) => !containsText(actual, expected),
  },
};

const IDENTITY_OPERATORS = ['is', 'is_not'] as const;
const ORDINAL_OPERATORS = ['is', 'is_not', 'at_least', 'at_most'] as const;

/** The first operator of each type is the default. */
export const OPERATORS_BY_FIELD_TYPE = {
  amount: ['greater_than', 'at_least', 'less_than', 'at_most', 'is'],
  text: ['contains', 'does_not_contain', 'is'],
  priority: ORDINAL_OPERATORS,
  dayOfMonth: ORDINAL_OPERATORS,
  transactionType: IDENTITY_OPERATORS,
  account: IDENTITY_OPERATORS,
  category: IDENTITY_OPERATORS,
  project: IDENTITY_OPERATORS,
  habit: IDENTITY_OPERATORS,
  weekday: IDENTITY_OPERATORS,
  month: IDENTITY_OPERATORS,
} as const;

export type FieldType = keyof typeof OPERATORS_BY_FIELD_TYPE;
export type ConditionField = { name: string; label: string; type: FieldType };

const WEEKDAY_FIELD: ConditionField = { name: 'weekday', label: 'Weekday', type: 'weekday' };

/** Each `name` is a key of the trigger's `TriggerEvent.facts`. */
export const FIELDS_BY_TRIGGER: Record<TriggerType, ConditionField[]> = {
  schedule: [
    WEEKDAY_FIELD,
    { name: 'dayOfMonth', label: 'Day of the month', type: 'dayOfMonth' },
    { name: 'month', label: 'Month', type: 'month' },
  ],
  transaction_created: [
    { name: 'amountMinor', label: 'Amount', type: 'amount' },
    { name: 'type', label: 'Type', type: 'transactionType' },
    { name: 'categoryId', label: 'Category', type: 'category' },
    { name: 'accountId', label: 'Account', type: 'account' },
    { name: 'note', label: 'Note', type: 'text' },
  ],
  task_completed: [
    { name: 'title', label: 'Title', type: 'text' },
    { name: 'projectId', label: 'Project', type: 'project' },
    { name: 'priority', label: 'Priority', type: 'priority' },
  ],
  habit_missed: [{ name: 'habitId', label: 'Habit', type: 'habit' }, WEEKDAY_FIELD],
};

export function findConditionField(
  triggerType: TriggerType,
  { field }: Condition,
): ConditionField | undefined {
  return FIELDS_BY_TRIGGER[triggerType].find(({ name }) => name === field);
}

export function isSupportedCondition(triggerType: TriggerType, condition: Condition): boolean {
  const field = findConditionField(triggerType, condition);
  if (!field || (field.type === 'amount' && condition.currency === undefined)) return false;
  return OPERATORS_BY_FIELD_TYPE[field.type].some((operator) => operator === condition.operator);
}

export function referencesDeletedCategory(
  { field, value }: Condition,
  tree: CategoryTree,
): boolean {
  return field === 'categoryId' && resolveCategoryId(tree, String(value)) === null;
}

/** A condition that cannot be evaluated does not hold, so the match never widens. */
function matchesCondition(condition: Condition, event: TriggerEvent, tree: CategoryTree): boolean {
  const { field, operator, value, currency } = condition;
  if (!isSupportedCondition(event.type, condition) || referencesDeletedCategory(condition, tree))
    return false;
  if (currency !== undefined && currency !== event.facts.currency) return false;
  if (field === 'categoryId') {
    const categoryId = event.facts.categoryId as string | null;
    return isWithinCategory(tree, categoryId, String(value)) === (operator === 'is');
  }
  return OPERATORS[operator]?.compare(event.facts[field], value) ?? false;
}

export function matchesConditions(
  conditions: readonly Condition[],
  event: TriggerEvent,
  tree: CategoryTree,
): boolean {
  return conditions.every((condition) => matchesCondition(condition, event, tree));
}
