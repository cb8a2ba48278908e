import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Account } from '@/domain/finance/account';
import type { Budget } from '@/domain/finance/budget';
import type { Category } from '@/domain/finance/category';
import type { Transaction } from '@/domain/finance/transaction';

import { createBooleanColumn, createJsonColumn, createRecordColumns } from './recordColumns';
import type { RecordChange } from '../types';

export const accounts = sqliteTable('accounts', {
  ...createRecordColumns(),
  name: text().notNull(),
  type: text().$type<Account['type']>().notNull(),
  currency: text().notNull(),
  openingBalanceMinor: integer().notNull(),
  archived: createBooleanColumn(),
});

export const categories = sqliteTable('categories', {
  ...createRecordColumns(),
  name: text().notNull(),
  kind: text().$type<Category['kind']>().notNull(),
  parentId: text(),
  color: text().$type<Category['color']>().notNull(),
  icon: text().notNull(),
  sortOrder: real().notNull(),
  archived: createBooleanColumn(),
  replacedById: text(),
});

export const transactions = sqliteTable(
  'transactions',
  {
    ...createRecordColumns(),
    type: text().$type<Transaction['type']>().notNull(),
    amountMinor: integer().notNull(),
    accountId: text().notNull(),
    toAccountId: text(),
    categoryId: text(),
    occurredAt: text().notNull(),
    holdingId: text(),
    automationRunId: text(),
    note: text().notNull(),
  },
  // The trailing columns make the indexes covering: totals never read the table.
  ({ deletedAt, occurredAt, type, amountMinor, accountId, toAccountId, categoryId, holdingId }) => [
    index('transactions_occurred').on(
      deletedAt,
      occurredAt,
      type,
      amountMinor,
      accountId,
      toAccountId,
      categoryId,
      holdingId,
    ),
    index('transactions_category').on(
      categoryId,
      deletedAt,
      occurredAt,
      type,
      amountMinor,
      accountId,
      holdingId,
    ),
    index('transactions_account').on(
      accountId,
      deletedAt,
      occurredAt,
      type,
      amountMinor,
      categoryId,
      holdingId,
    ),
    index('transactions_to_account').on(toAccountId, deletedAt, occurredAt, amountMinor),
    index('transactions_holding').on(holdingId, deletedAt, occurredAt),
  ],
);

export const holdings = sqliteTable('holdings', {
  ...createRecordColumns(),
  accountId: text().notNull(),
  symbol: text().notNull(),
  quantity: text().notNull(),
  costBasisMinor: integer().notNull(),
  currentPriceMinor: integer().notNull(),
  priceUpdatedAt: text().notNull(),
});

export const budgets = sqliteTable('budgets', {
  ...createRecordColumns(),
  categoryId: text().notNull(),
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  period: text().$type<Budget['period']>().notNull(),
  startDate: text().notNull(),
  amountHistory: createJsonColumn<Budget['amountHistory']>(),
});

/** The latest reorganizations of categories on this device, kept for a later undo. Never synced. */
export const categoryChanges = sqliteTable('category_changes', {
  id: integer().primaryKey({ autoIncrement: true }),
  action: text().$type<'edit' | 'move' | 'archive' | 'merge' | 'delete'>().notNull(),
  summary: text().notNull(),
  recordChanges: createJsonColumn<RecordChange[]>(),
  createdAt: text().notNull(),
  undoneAt: text(),
});
