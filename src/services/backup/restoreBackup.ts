import { listStoredRecords } from '@/database/readRecords';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import { storeAndEnqueueRecords } from '@/database/write/storeRecords';
import { writeUserEdits } from '@/database/write/writeRecords';
import { classifyRecord, type RestoreOutcome } from '@/domain/backup/classifyRecord';
import { assertBackupSize, parseBackup, type Backup } from '@/domain/backup/parseBackup';
import { indexById, splitIntoChunks, sumBy } from '@/domain/collections';
import type { RecordType } from '@/domain/records/recordTypes';
import type { PickedFile } from '@/platform/types';

const BATCH_SIZE = 2000;

export type RestoreCounts = Record<RestoreOutcome, number>;
export type RestorePreview = Map<RecordType, RestoreCounts>;

type RestoreOptions = { revivesDeleted: boolean; onProgress?(fraction: number): void };

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  assertBackupSize(file.sizeBytes);
  return parseBackup(await file.readText());
}

/** Splits the backup into batches. The preview and the restore both compare through `planBatch`. */
function listBatches(db: DatabaseHandle, { recordsByType }: Backup) {
  return [...recordsByType].flatMap(([type, recordById]) =>
    splitIntoChunks([...recordById.values()], BATCH_SIZE).map((records) => ({
      type,
      recordCount: records.length,
      async planBatch() {
        const ids = records.map(({ id }) => id);
        const storedById = indexById(await listStoredRecords(db, type, ids));
        return records.map((after) => {
          const stored = storedById.get(after.id);
          return { before: stored ?? null, after, outcome: classifyRecord(after, stored) };
        });
      },
    })),
  );
}

export async function previewRestore(db: DatabaseHandle, backup: Backup): Promise<RestorePreview> {
  const preview: RestorePreview = new Map();
  for (const { type, planBatch } of listBatches(db, backup)) {
    const counts = preview.get(type) ?? {
      added: 0,
      updated: 0,
      removed: 0,
      deletedSince: 0,
      kept: 0,
      tombstone: 0,
    };
    for (const { outcome } of await planBatch()) counts[outcome] += 1;
    preview.set(type, counts);
  }
  return preview;
}

/** Merges `backup` into the database. It raises no events, and repeating it changes nothing. */
export async function restoreBackup(
  tx: WriteTransaction,
  backup: Backup,
  { revivesDeleted, onProgress }: RestoreOptions,
): Promise<void> {
  const batches = listBatches(tx.db, backup);
  const totalCount = sumBy(batches, ({ recordCount }) => recordCount);
  let processedCount = 0;
  for (const { type, recordCount, planBatch } of batches) {
    const versions = await planBatch();
    const newer = versions.filter(
      ({ outcome }) => outcome !== 'kept' && outcome !== 'deletedSince',
    );
    await storeAndEnqueueRecords(tx, type, newer);
    if (revivesDeleted) {
      // A user edit gets a later `updatedAt` than the tombstone, so it also wins on other devices.
      await writeUserEdits(
        tx,
        type,
        versions.filter(({ outcome }) => outcome === 'deletedSince'),
      );
    }
    processedCount += recordCount;
    onProgress?.(processedCount / totalCount);
  }
}
