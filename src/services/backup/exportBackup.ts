import { listRecordPage } from '@/database/repositories/backupRepository';
import type { WriteTransaction } from '@/database/types';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup/backupFormat';
import { RECORD_TYPES } from '@/domain/records/recordTypes';
import { serializeRecord } from '@/domain/records/serializeRecord';
import { toLocalDate } from '@/domain/time/localTime';

import type { CoreServices } from '../coreServices';
import { executeCommand } from '../executeCommand';

const PAGE_SIZE = 2000;

/**
 * Returns the backup's JSON in chunks, one per page, so that only a page of rows is held as
 * objects. It runs in a transaction, so that the file is one consistent snapshot.
 */
export async function serializeBackup(tx: WriteTransaction): Promise<string[]> {
  const recordChunks: string[] = [];
  for (const type of RECORD_TYPES) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const page = await listRecordPage(tx.db, type, { afterId, limit: PAGE_SIZE });
      const lines = page.map((record) => JSON.stringify({ type, record: serializeRecord(record) }));
      if (lines.length > 0) recordChunks.push(lines.join(',\n'));
      afterId = page[PAGE_SIZE - 1]?.id;
    }
  }
  return [
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${tx.now}","records":[\n`,
    ...recordChunks.map((chunk, index) => (index === 0 ? chunk : `,\n${chunk}`)),
    '\n]}\n',
  ];
}

export async function exportBackup(services: CoreServices): Promise<void> {
  const { clock, fileAccess } = services.adapters;
  const { result: chunks } = await executeCommand(services, serializeBackup);
  await fileAccess.shareFile(`tessera-${toLocalDate(clock.getNow())}.json`, chunks);
}
