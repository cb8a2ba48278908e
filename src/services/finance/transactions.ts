import {
  findRecord,
  getRecord,
  listStoredRecords,
  RecordNotFoundError,
} from '@/database/readRecords';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import { insertRecord, updateRecord, writeUserEdits } from '@/database/write/writeRecords';
import { DomainError, parseInput } from '@/domain/errors';
import type { DomainEvent } from '@/domain/events';
import { findCategory, type CategoryTree } from '@/domain/finance/categoryTree';
import {
  transactionFieldsSchema,
  type Transaction,
  type TransactionFields,
  type TransactionInput,
} from '@/domain/finance/transaction';

import { validateAccount } from './accounts';

/** Returns the resolved `categoryId`. An income may have an expense category: it is a refund. */
function validateCategory(
  tree: CategoryTree,
  { type, categoryId }: Pick<TransactionFields, 'type' | 'categoryId'>,
): string | null {
  if (categoryId !== null && !tree.storedById.has(categoryId)) {
    throw new DomainError('Choose a category', 'categoryId');
  }
  const category = findCategory(tree, categoryId);
  if (type === 'expense' && category?.kind === 'income') {
    throw new DomainError('An expense needs an expense category', 'categoryId');
  }
  return category?.id ?? null;
}

/**
 * Returns the fields to store, or throws a DomainError that names the invalid field. A reference
 * that `stored` already has is accepted, so an archived account's transactions stay editable.
 */
export async function validateTransaction(
  db: DatabaseHandle,
  input: TransactionInput,
  stored?: Transaction,
): Promise<TransactionFields> {
  const fields = parseInput(transactionFieldsSchema, input);
  const account = await validateAccount(db, 'accountId', fields.accountId, stored?.accountId);

  if (fields.type === 'transfer') {
    const toAccount = await validateAccount(
      db,
      'toAccountId',
      fields.toAccountId,
      stored?.toAccountId,
    );
    if (toAccount.id === account.id) {
      throw new DomainError('Choose two different accounts', 'toAccountId');
    }
    if (toAccount.currency !== account.currency) {
      throw new DomainError('Transfers need matching currencies', 'toAccountId');
    }
    return { ...fields, categoryId: null, holdingId: null };
  }

  const hasNewHolding = fields.holdingId !== null && fields.holdingId !== stored?.holdingId;
  if (hasNewHolding && !(await findRecord(db, 'holding', fields.holdingId))) {
    throw new DomainError('This holding has been deleted', 'holdingId');
  }
  const keepsCategory = fields.categoryId === stored?.categoryId && fields.type === stored.type;
  const categoryId = keepsCategory
    ? fields.categoryId
    : validateCategory(await getCategoryTree(db), fields);
  return { ...fields, categoryId, toAccountId: null };
}

export async function createTransaction(
  tx: WriteTransaction,
  input: TransactionInput,
): Promise<{ transaction: Transaction; events: DomainEvent[] }> {
  const fields = await validateTransaction(tx.db, input);
  const transaction = await insertRecord(tx, 'transaction', fields);
  return { transaction, events: [{ type: 'transaction_created', transaction }] };
}

export async function updateTransaction(
  tx: WriteTransaction,
  id: string,
  changes: Partial<TransactionFields>,
): Promise<Transaction> {
  const stored = await getRecord(tx.db, 'transaction', id);
  const fields = await validateTransaction(tx.db, { ...stored, ...changes }, stored);
  return updateRecord(tx, 'transaction', id, fields);
}

/** Reads all of `ids` in one query. Throws when one of them is missing or deleted. */
async function getTransactions(db: DatabaseHandle, ids: readonly string[]): Promise<Transaction[]> {
  const stored = await listStoredRecords(db, 'transaction', ids);
  const live = stored.filter(({ deletedAt }) => deletedAt === null);
  if (live.length < new Set(ids).size) throw new RecordNotFoundError();
  return live;
}

export async function deleteTransactions(
  tx: WriteTransaction,
  ids: readonly string[],
): Promise<void> {
  const edits = (await getTransactions(tx.db, ids)).map((before) => ({
    before,
    after: { ...before, deletedAt: tx.now },
  }));
  await writeUserEdits(tx, 'transaction', edits);
}

/** Skips transfers, which have no category. */
export async function categorizeTransactions(
  tx: WriteTransaction,
  ids: readonly string[],
  categoryId: string | null,
): Promise<void> {
  const tree = await getCategoryTree(tx.db);
  const edits = (await getTransactions(tx.db, ids))
    .filter(({ type }) => type !== 'transfer')
    .map((before) => ({
      before,
      after: { ...before, categoryId: validateCategory(tree, { type: before.type, categoryId }) },
    }))
    .filter(({ before, after }) => after.categoryId !== before.categoryId);
  await writeUserEdits(tx, 'transaction', edits);
}
