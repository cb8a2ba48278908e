import { sql, type SQL } from 'drizzle-orm';

import type { RecordType } from '@/domain/records/recordTypes';

import { isOneOf } from '../readRecords';
import { accountTotals, habitDayTotals } from '../schema/deviceTables';
import { transactions } from '../schema/financeTables';
import { habitChecks } from '../schema/plannerTables';
import type { WriteTransaction } from '../types';

/** Builds a statement that adds `weight` times each of the rows `ids` to its totals. */
type TotalsStatement = (ids: readonly string[], weight: SQL) => SQL;

const TOTALS_STATEMENTS: Partial<Record<RecordType, TotalsStatement>> = {
  transaction: (ids, weight) => sql`
    with stored as (
      select account_id, to_account_id, type, amount_minor * ${weight} as amount_minor
      from ${transactions} where ${isOneOf(transactions.id, ids)})
    insert into ${accountTotals} (account_id, change_minor)
    select account_id, iif(type = 'income', amount_minor, -amount_minor) from stored
    union all
    select to_account_id, amount_minor from stored where to_account_id is not null
    on conflict do update set change_minor = change_minor + excluded.change_minor`,
  habit_check: (ids, weight) => sql`
    insert into ${habitDayTotals} (habit_id, date, count)
    select habit_id, date, count * ${weight} from ${habitChecks} where ${isOneOf(habitChecks.id, ids)}
    on conflict do update set count = count + excluded.count`,
};

/** Pass -1 before the rows are overwritten and 1 after. An id without a stored row has no effect. */
export async function updateDerivedTotals(
  tx: WriteTransaction,
  type: RecordType,
  ids: readonly string[],
  sign: 1 | -1,
): Promise<void> {
  // `weight` is 0 if deleted. A condition on `deleted_at` would make SQLite scan the date index.
  const weight = sql.raw(`iif(deleted_at is null, ${sign}, 0)`);
  const statement = TOTALS_STATEMENTS[type]?.(ids, weight);
  if (statement) await tx.db.run(statement);
}
