import { and, asc, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { groupBy, sumBy } from '@/domain/collections';
import type { Account, AccountWithBalance } from '@/domain/finance/account';
import { calculateMarketValue } from '@/domain/finance/holding';

import { getDeviceValue, type DeviceValue } from '../deviceValues';
import { listRecords, RecordNotFoundError } from '../readRecords';
import { isLive } from '../recordTables';
import { accountTotals } from '../schema/deviceTables';
import { accounts, holdings, transactions } from '../schema/financeTables';
import type { DatabaseHandle } from '../types';

const ACCOUNT_ORDER = [asc(accounts.createdAt), asc(accounts.name)];

/** A correlated subquery over the live transactions whose `column` is the outer account. */
function selectForAccount(db: DatabaseHandle, column: SQLiteColumn) {
  return db
    .select({ value: sql`1` })
    .from(transactions)
    .where(and(eq(column, accounts.id), isLive(transactions)));
}

function isUsed(db: DatabaseHandle): SQL | undefined {
  const accountHoldings = db
    .select({ id: holdings.id })
    .from(holdings)
    .where(and(eq(holdings.accountId, accounts.id), isLive(holdings)));
  return or(
    exists(selectForAccount(db, transactions.accountId)),
    exists(selectForAccount(db, transactions.toAccountId)),
    exists(accountHoldings),
  );
}

/** A deleted account can gain a transaction through sync. It is then listed as archived. */
function isListed(db: DatabaseHandle): SQL | undefined {
  return or(isLive(accounts), isUsed(db));
}

function toListedAccount(account: Account): Account {
  return { ...account, archived: account.archived || account.deletedAt !== null };
}

/** Includes archived accounts. */
export async function listAccounts(db: DatabaseHandle): Promise<Account[]> {
  const rows = await db
    .select()
    .from(accounts)
    .where(isListed(db))
    .orderBy(...ACCOUNT_ORDER);
  return rows.map(toListedAccount);
}

/** True when a transaction, an incoming transfer or a holding refers to the account. */
export async function isAccountUsed(db: DatabaseHandle, id: string): Promise<boolean> {
  const rows = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, id), isUsed(db)));
  return rows.length > 0;
}

async function selectBalances(db: DatabaseHandle, condition?: SQL): Promise<AccountWithBalance[]> {
  const rows = await db
    .select({ account: accounts, changeMinor: accountTotals.changeMinor })
    .from(accounts)
    .leftJoin(accountTotals, eq(accountTotals.accountId, accounts.id))
    .where(and(condition, isListed(db)))
    .orderBy(...ACCOUNT_ORDER);
  const holdingsByAccountId = groupBy(await listRecords(db, 'holding'), (row) => row.accountId);

  return rows.map(({ account, changeMinor }) => {
    const accountHoldings = holdingsByAccountId.get(account.id) ?? [];
    const balanceMinor = account.openingBalanceMinor + (changeMinor ?? 0);
    return {
      ...toListedAccount(account),
      balanceMinor,
      valueMinor: balanceMinor + sumBy(accountHoldings, calculateMarketValue),
      holdingCount: accountHoldings.length,
    };
  });
}

/** Includes archived accounts. Net worth is the sum of `valueMinor` per currency. */
export function listAccountBalances(db: DatabaseHandle): Promise<AccountWithBalance[]> {
  return selectBalances(db);
}

export async function getAccountBalance(
  db: DatabaseHandle,
  id: string,
): Promise<AccountWithBalance> {
  const [account] = await selectBalances(db, eq(accounts.id, id));
  if (!account) throw new RecordNotFoundError();
  return account;
}

export const LAST_ACCOUNT_ID: DeviceValue<string | null> = {
  key: 'lastAccountId',
  defaultValue: null,
};

/** Returns the account last used on this device, or else the first that is not archived. */
export async function findDefaultAccount(db: DatabaseHandle): Promise<Account | null> {
  const lastAccountId = await getDeviceValue(db, LAST_ACCOUNT_ID);
  const activeAccounts = (await listAccounts(db)).filter(({ archived }) => !archived);
  return activeAccounts.find(({ id }) => id === lastAccountId) ?? activeAccounts[0] ?? null;
}
