import type { CategoryFields } from './category';

type CategoryTemplate = Pick<CategoryFields, 'name' | 'kind' | 'color' | 'icon'> & {
  /** Icon names, keyed by the subcategory's name. */
  children: Record<string, string>;
};

export const DEFAULT_CATEGORIES: readonly CategoryTemplate[] = [
  {
    name: 'Food',
    kind: 'expense',
    color: 'orange',
    icon: 'utensils',
    children: { Groceries: 'shopping-basket', 'Dining out': 'chef-hat', Cafés: 'coffee' },
  },
  {
    name: 'Home',
    kind: 'expense',
    color: 'blue',
    icon: 'house',
    children: { Rent: 'key-round', Utilities: 'zap', Household: 'sofa' },
  },
  {
    name: 'Leisure',
    kind: 'expense',
    color: 'pink',
    icon: 'ticket',
    children: { 'Going out': 'clapperboard', Subscriptions: 'repeat' },
  },
  {
    name: 'Transport',
    kind: 'expense',
    color: 'cyan',
    icon: 'tram-front',
    children: { 'Public transport': 'tram-front', Car: 'car' },
  },
  {
    name: 'Health',
    kind: 'expense',
    color: 'green',
    icon: 'heart-pulse',
    children: { Pharmacy: 'pill', Fitness: 'dumbbell' },
  },
  { name: 'Shopping', kind: 'expense', color: 'violet', icon: 'shopping-bag', children: {} },
  { name: 'Travel', kind: 'expense', color: 'amber', icon: 'plane', children: {} },
  { name: 'Salary', kind: 'income', color: 'green', icon: 'briefcase-business', children: {} },
  { name: 'Freelance', kind: 'income', color: 'cyan', icon: 'laptop', children: {} },
  { name: 'Interest', kind: 'income', color: 'violet', icon: 'percent', children: {} },
];
