import type { AccountInput } from '@/domain/finance/account';
import type { BudgetFields } from '@/domain/finance/budget';
import type { TransactionInput } from '@/domain/finance/transaction';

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
};

export const FINANCE_TABS: TopTabDefinition<keyof FinanceTabs>[] = [];

export const FINANCE_SCREENS: ScreenDefinitions<FinanceRoutes> = {};
