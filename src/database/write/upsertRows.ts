import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/domain/collections';

import type { SqlValue, WriteTransaction } from '../types';

// Keeps the widest table below SQLite's limit of 32,766 bound parameters.
const ROWS_PER_STATEMENT = 500;

function quoteColumn(key: string): string {
  return `"${toSnakeCase(key)}"`;
}

/**
 * Inserts `rows`, and on a primary key conflict updates `updatedKeys` (default: every column).
 * The statement is built here because Drizzle's builder allocates several objects per value.
 */
export async function upsertRows<Table extends SQLiteTable>(
  tx: WriteTransaction,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  updatedKeys: string[] = Object.keys(getTableColumns(table)),
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnList = columns.map(([key]) => quoteColumn(key)).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = updatedKeys.map(quoteColumn).map((name) => `${name} = excluded.${name}`);

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const parameters = chunk.flatMap((row) =>
      columns.map(([key, column]) =>
        row[key] === null ? null : column.mapToDriverValue(row[key]),
      ),
    );
    await tx.executor.execute(
      `insert into "${getTableName(table)}" (${columnList})
       values ${chunk.map(() => placeholders).join()}
       on conflict do update set ${assignments.join()}`,
      parameters as SqlValue[],
    );
  }
}
