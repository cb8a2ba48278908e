import type { AccountInput } from '@/domain/finance/account';
import type { BudgetFields } from '@/domain/finance/budget';
import type { CategoryFields } from '@/domain/finance/category';
import type { TransactionInput } from '@/domain/finance/transaction';
import type { TransactionFilter } from '@/domain/finance/transactionFilter';
import { AccountDetailScreen } from '@/features/accounts/AccountDetailScreen';
import { AccountEditScreen } from '@/features/accounts/AccountEditScreen';
import { AccountsScreen } from '@/features/accounts/AccountsScreen';
import { AnalyticsScreen } from '@/features/analytics/AnalyticsScreen';
import { BudgetDetailScreen } from '@/features/budgets/BudgetDetailScreen';
import { BudgetEditScreen } from '@/features/budgets/BudgetEditScreen';
import { BudgetsScreen } from '@/features/budgets/BudgetsScreen';
import { CategoriesScreen } from '@/features/categories/CategoriesScreen';
import { CategoryChangesScreen } from '@/features/categories/CategoryChangesScreen';
import { CategoryDetailScreen } from '@/features/categories/CategoryDetailScreen';
import { CategoryEditScreen } from '@/features/categories/CategoryEditScreen';
import { HoldingDetailScreen } from '@/features/investments/HoldingDetailScreen';
import { HoldingEditScreen } from '@/features/investments/HoldingEditScreen';
import { InvestmentsScreen } from '@/features/investments/InvestmentsScreen';
import { PriceUpdateScreen } from '@/features/investments/PriceUpdateScreen';
import { TransactionEditScreen } from '@/features/transactions/TransactionEditScreen';
import { TransactionListScreen } from '@/features/transactions/TransactionListScreen';
import { TransactionsScreen } from '@/features/transactions/TransactionsScreen';

import type { ScreenDefinitions, TopTabDefinition } from '../types';

export type FinanceTabs = Record<
  'Accounts' | 'Transactions' | 'Budgets' | 'Categories' | 'Analytics' | 'Investments',
  undefined
>;

export type FinanceRoutes = {
  AccountDetail: { accountId: string };
  AccountEdit: { accountId?: string; initialValues?: Partial<AccountInput> };
  TransactionEdit: { transactionId?: string; initialValues?: Partial<TransactionInput> };
  BudgetEdit: { budgetId?: string; initialValues?: Partial<BudgetFields> };
  /** `windowOffset` counts windows from the current one. */
  BudgetDetail: { budgetId: string; windowOffset?: number };
  /** `isCategorizing` opens the list in multi-select. */
  TransactionList: { title: string; filter: TransactionFilter; isCategorizing?: boolean };
  CategoryDetail: { categoryId: string };
  CategoryEdit: { categoryId?: string; initialValues?: Partial<CategoryFields> };
  CategoryChanges: undefined;
  HoldingDetail: { holdingId: string };
  HoldingEdit: { holdingId?: string };
  PriceUpdate: undefined;
};

export const FINANCE_TABS: TopTabDefinition<keyof FinanceTabs>[] = [
  { name: 'Accounts', label: 'Accounts', path: 'accounts', component: AccountsScreen },
  {
    name: 'Transactions',
    label: 'Transactions',
    path: 'transactions',
    component: TransactionsScreen,
  },
  { name: 'Budgets', label: 'Budgets', path: 'budgets', component: BudgetsScreen },
  { name: 'Categories', label: 'Categories', path: 'categories', component: CategoriesScreen },
  { name: 'Analytics', label: 'Analytics', path: 'analytics', component: AnalyticsScreen },
  { name: 'Investments', label: 'Investments', path: 'investments', component: InvestmentsScreen },
];

export const FINANCE_SCREENS: ScreenDefinitions<FinanceRoutes> = {
  AccountDetail: { component: AccountDetailScreen, path: 'accounts/:accountId' },
  AccountEdit: { component: AccountEditScreen, isForm: true },
  TransactionList: { component: TransactionListScreen },
  TransactionEdit: { component: TransactionEditScreen, isForm: true },
  BudgetDetail: { component: BudgetDetailScreen, path: 'budgets/:budgetId' },
  BudgetEdit: { component: BudgetEditScreen, isForm: true },
  CategoryDetail: { component: CategoryDetailScreen, path: 'categories/:categoryId' },
  CategoryEdit: { component: CategoryEditScreen, isForm: true },
  CategoryChanges: { component: CategoryChangesScreen, path: 'category-changes' },
  HoldingDetail: { component: HoldingDetailScreen, path: 'investments/:holdingId' },
  HoldingEdit: { component: HoldingEditScreen, isForm: true },
  PriceUpdate: { component: PriceUpdateScreen, isForm: true },
};
