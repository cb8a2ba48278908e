import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { DomainError } from '@/domain/errors';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';

import { isLive, RECORD_TABLES, type RecordTable } from './recordTables';
import type { DatabaseHandle } from './types';

/** Like `inArray`, with one bound parameter for any number of `values`. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function selectRecords<Type extends RecordType>(
  db: DatabaseHandle,
  type: Type,
  getCondition: (table: RecordTable) => SQL | undefined,
): Promise<RecordOf<Type>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const rows: unknown[] = await db.select().from(table).where(getCondition(table));
  return rows as RecordOf<Type>[];
}

/** Includes tombstones. */
export function listStoredRecords<Type extends RecordType>(
  db: DatabaseHandle,
  type: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  return selectRecords(db, type, (table) => isOneOf(table.id, ids));
}

/** Includes tombstones. */
export async function findStoredRecord<Type extends RecordType>(
  db: DatabaseHandle,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  const [record] = await selectRecords(db, type, (table) => eq(table.id, id));
  return record ?? null;
}

/** Returns null for a null `id`, a missing record and a tombstone. */
export async function findRecord<Type extends RecordType>(
  db: DatabaseHandle,
  type: Type,
  id: string | null,
): Promise<RecordOf<Type> | null> {
  const record = id === null ? null : await findStoredRecord(db, type, id);
  return record?.deletedAt === null ? record : null;
}

export class RecordNotFoundError extends DomainError {
  constructor() {
    super('This item has been deleted');
  }
}

export async function getRecord<Type extends RecordType>(
  db: DatabaseHandle,
  type: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const record = await findRecord(db, type, id);
  if (record === null) throw new RecordNotFoundError();
  return record;
}

/** Returns every live record. Use it only for types whose number does not grow with time. */
export function listRecords<Type extends RecordType>(
  db: DatabaseHandle,
  type: Type,
): Promise<RecordOf<Type>[]> {
  return selectRecords(db, type, isLive);
}

export async function hasRecords(db: DatabaseHandle, type: RecordType): Promise<boolean> {
  const table = RECORD_TABLES[type];
  const rows = await db.select({ id: table.id }).from(table).where(isLive(table)).limit(1);
  return rows.length > 0;
}
