import { findStoredRecord, getRecord, RecordNotFoundError } from '@/database/readRecords';
import { getAccountBalance, isAccountUsed } from '@/database/repositories/accountRepository';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import {
  deleteRecord,
  insertRecord,
  updateRecord,
  writeUserEdit,
} from '@/database/write/writeRecords';
import { DomainError } from '@/domain/errors';
import type { Account, AccountFields, AccountInput } from '@/domain/finance/account';

/** Throws a DomainError for `field` unless account `id` is active or equals `storedId`. */
export async function validateAccount(
  db: DatabaseHandle,
  field: string,
  id: string | null,
  storedId?: string | null,
): Promise<Account> {
  const account = id === null ? null : await findStoredRecord(db, 'account', id);
  if (account === null) throw new DomainError('Choose an account', field);
  if (id === storedId) return account;
  if (account.deletedAt !== null) {
    throw new DomainError(`The account ${account.name} has been deleted`, field);
  }
  if (account.archived) throw new DomainError(`The account ${account.name} is archived`, field);
  return account;
}

export function createAccount(tx: WriteTransaction, input: AccountInput): Promise<Account> {
  return insertRecord(tx, 'account', input);
}

export async function updateAccount(
  tx: WriteTransaction,
  id: string,
  changes: Partial<AccountFields>,
): Promise<Account> {
  const { currency } = await getRecord(tx.db, 'account', id);
  if ((changes.currency ?? currency) !== currency && (await isAccountUsed(tx.db, id))) {
    throw new DomainError('The currency can’t change once the account is in use', 'currency');
  }
  return updateRecord(tx, 'account', id, changes);
}

/** Also revives a tombstone, which is listed as archived when sync gives it a transaction. */
export async function setAccountArchived(
  tx: WriteTransaction,
  id: string,
  archived: boolean,
): Promise<void> {
  const before = await findStoredRecord(tx.db, 'account', id);
  if (before === null) throw new RecordNotFoundError();
  await writeUserEdit(tx, 'account', { before, after: { ...before, archived, deletedAt: null } });
}

/** Changes the opening balance by the difference, so the correction is not income or spending. */
export async function adjustAccountBalance(
  tx: WriteTransaction,
  id: string,
  balanceMinor: number,
): Promise<void> {
  const account = await getAccountBalance(tx.db, id);
  await updateRecord(tx, 'account', id, {
    openingBalanceMinor: account.openingBalanceMinor + balanceMinor - account.balanceMinor,
  });
}

export async function deleteAccount(tx: WriteTransaction, id: string): Promise<void> {
  if (await isAccountUsed(tx.db, id)) {
    throw new DomainError('This account is in use, so it can only be archived');
  }
  await deleteRecord(tx, 'account', id);
}
