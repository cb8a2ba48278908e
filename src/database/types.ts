import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Unsubscribe } from '@/domain/emitter';
import type { AnyRecord, RecordType } from '@/domain/records/recordTypes';
import type { Instant, LocalDate, LocalDateTime } from '@/domain/time/localTime';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export type SqlExecutor = {
  /** Runs one statement and returns its rows with positional columns. */
  execute(statement: string, parameters?: SqlValue[]): Promise<unknown[][]>;
};

/** What repositories read through: `database.reader`, or `tx.db` inside a transaction. */
export type DatabaseHandle = SqliteRemoteDatabase;

/** A record type, or a table that belongs to the device. */
export type ChangeTopic =
  RecordType | 'outbox' | 'device_value' | 'agent_message' | 'category_change';

/** One record before and after a transaction. It is JSON, so it can be stored for a later undo. */
export type RecordChange = { type: RecordType; before: AnyRecord | null; after: AnyRecord };

export type WriteTransaction = {
  db: DatabaseHandle;
  executor: SqlExecutor;
  now: Instant;
  localNow: LocalDateTime;
  today: LocalDate;
  generateId(): string;
  /** Keyed by record id, and filled by the write path. */
  changes: Map<string, RecordChange>;
  /** Reported after the commit. Code that writes a device table adds its own topic. */
  changedTopics: Set<ChangeTopic>;
};

export type TransactionResult<Result> = { result: Result; changes: RecordChange[] };

export type Database = {
  /** Waits for the open transaction, so using it inside one deadlocks. */
  reader: DatabaseHandle;
  runTransaction<Result>(
    operation: (tx: WriteTransaction) => Promise<Result>,
  ): Promise<TransactionResult<Result>>;
  subscribe(listener: (topics: ReadonlySet<ChangeTopic>) => void): Unsubscribe;
};
