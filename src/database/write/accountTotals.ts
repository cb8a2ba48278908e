import { sql } from 'drizzle-orm';

import { isOneOf } from '../readRecords';
import { accountTotals } from '../schema/deviceTables';
import { transactions } from '../schema/financeTables';
import type { WriteTransaction } from '../types';

async function updateAccountTotals(
  tx: WriteTransaction,
  transactionIds: readonly string[],
  sign: 1 | -1,
): Promise<void> {
  if (transactionIds.length === 0) return;
  // A tombstone counts as zero. A condition on `deleted_at` would make SQLite scan the date index.
  await tx.db.run(sql`
    with stored as (
      select account_id, to_account_id, type,
        iif(deleted_at is null, amount_minor, 0) * ${sql.raw(String(sign))} as amount_minor
      from ${transactions} where ${isOneOf(transactions.id, transactionIds)})
    insert into ${accountTotals} (account_id, change_minor)
    select account_id, iif(type = 'income', amount_minor, -amount_minor) from stored
    union all
    select to_account_id, amount_minor from stored where to_account_id is not null
    on conflict do update set change_minor = change_minor + excluded.change_minor`);
}

/** Call it before the rows are overwritten. An id without a stored row has no effect. */
export function subtractFromAccountTotals(tx: WriteTransaction, transactionIds: readonly string[]) {
  return updateAccountTotals(tx, transactionIds, -1);
}

export function addToAccountTotals(tx: WriteTransaction, transactionIds: readonly string[]) {
  return updateAccountTotals(tx, transactionIds, 1);
}
