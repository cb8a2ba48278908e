import { sql, type SQL } from 'drizzle-orm';

import type { DatabaseHandle } from '../../db/database.js';
import type { RecordVersion } from './syncSchemas.js';

/** The rows get consecutive values of `synced_at_ms`, from `firstSyncedAtMs`. */
type VersionBatch = { userId: string; versions: RecordVersion[]; firstSyncedAtMs: number };

export async function listVersions(db: DatabaseHandle, userId: string, ids: string[]) {
  // `limit 1` forces one key lookup per id. With `id = any(...)` and the stale statistics of a
  // first upload, the planner scans all of the user's rows for each batch.
  const { rows } = await db.execute<RecordVersion>(sql`
    select stored.* from unnest(${sql.param(ids)}::uuid[]) as requested (id), lateral (
      select id, type, body, updated_at_ms::float8 as "updatedAtMs", change_id as "changeId"
      from records where user_id = ${userId} and id = requested.id limit 1
    ) as stored`);
  return rows;
}

export async function insertVersions(
  db: DatabaseHandle,
  { userId, versions, firstSyncedAtMs }: VersionBatch,
  conflictClause: SQL = sql.empty(),
): Promise<void> {
  if (versions.length === 0) return;
  // No value contains a line feed (JSON escapes it), so joining avoids the cost of array quoting.
  const bindColumn = (key: keyof RecordVersion) =>
    sql`string_to_array(${versions.map((version) => version[key]).join('\n')}, chr(10))`;
  await db.execute(sql`
    insert into records (user_id, id, type, body, updated_at_ms, change_id, synced_at_ms)
    select ${userId}, id::uuid, type, body, updated_at_ms::bigint, change_id,
      ${firstSyncedAtMs}::bigint + row_number - 1
    from unnest(
      ${bindColumn('id')}, ${bindColumn('type')}, ${bindColumn('body')},
      ${bindColumn('updatedAtMs')}, ${bindColumn('changeId')}
    ) with ordinality as batch (id, type, body, updated_at_ms, change_id, row_number)
    ${conflictClause}`);
}

export function upsertVersions(db: DatabaseHandle, batch: VersionBatch): Promise<void> {
  const replaceRow = sql`on conflict (user_id, id) do update set
    body = excluded.body, change_id = excluded.change_id,
    updated_at_ms = excluded.updated_at_ms, synced_at_ms = excluded.synced_at_ms`;
  return insertVersions(db, batch, replaceRow);
}

export function insertMissingVersions(db: DatabaseHandle, batch: VersionBatch): Promise<void> {
  return insertVersions(db, batch, sql`on conflict (user_id, id) do nothing`);
}

type PageOptions = { userId: string; sinceMs: number; maxRecords: number; maxBytes: number };

type Page = {
  datasetId: string;
  /** The comma-separated JSON of each `{ type, record }`, or null for an empty page. */
  entriesJson: string | null;
  lastSyncedAtMs: number | null;
  hasMore: boolean;
};

const ENTRY_OVERHEAD_BYTES = '{"type":"","record":},'.length;

/** One statement, so that the dataset id and the records come from the same snapshot. */
export async function findPage(
  db: DatabaseHandle,
  { userId, sinceMs, maxRecords, maxBytes }: PageOptions,
): Promise<Page | undefined> {
  const { rows } = await db.execute<Page>(sql`
    with candidates as (
      select type, body, synced_at_ms from records
      where user_id = ${userId} and synced_at_ms > 0 and synced_at_ms > ${sinceMs}
      order by synced_at_ms limit ${maxRecords + 1}
    ), measured as (
      select *, count(*) over running <= ${maxRecords}
        and sum(octet_length(body) + octet_length(type) + ${ENTRY_OVERHEAD_BYTES}) over running
          <= ${maxBytes} as is_in_page
      from candidates window running as (order by synced_at_ms rows unbounded preceding)
    ), page as (
      select
        string_agg(concat('{"type":"', type, '","record":', body, '}'), ',' order by synced_at_ms)
          filter (where is_in_page) as "entriesJson",
        (max(synced_at_ms) filter (where is_in_page))::float8 as "lastSyncedAtMs",
        count(*) filter (where not is_in_page) > 0 as "hasMore"
      from measured
    )
    select dataset_id as "datasetId", page.* from sync_state, page where user_id = ${userId}`);
  return rows[0];
}
