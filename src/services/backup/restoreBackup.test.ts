import { readFileSync } from 'node:fs';

import { findRecord, listRecords } from '@/database/readRecords';
import { getSettings } from '@/database/repositories/settingsRepository';
import { outbox } from '@/database/schema/syncTables';
import { deleteRecord, updateRecord } from '@/database/write/writeRecords';
import { parseBackup } from '@/domain/backup/parseBackup';
import { listIndexes } from '@/domain/collections';
import { insertInBulk } from '@dev/seed/history';
import { seedDemo } from '@dev/seed/seeds';
import { createTestContext } from '@dev/testing/testContext';

import { serializeBackup } from './exportBackup';
import { previewRestore, readBackupFile, restoreBackup } from './restoreBackup';
import { setInitialSettings } from '../settings';

const VERSION_1_TEXT = readFileSync(`${__dirname}/fixtures/backup-v1.json`, 'utf8');

async function exportText({ execute }) {
  return (await execute(serializeBackup)).join('');
}

function restoreText({ execute }, text, revivesDeleted = false) {
  return execute(restoreBackup, parseBackup(text), { revivesDeleted });
}

async function createContextWithExportedNote() {
  const context = await createTestContext();
  const note = await context.seedRecord('note', { title: 'Exported' });
  return { ...context, note, text: await exportText(context) };
}

describe('serializeBackup', () => {
  it('writes every record when a type fills several pages', async () => {
    const context = await createTestContext();
    await context.execute(
      insertInBulk,
      'note',
      listIndexes(4000).map(() => ({ title: 'Idea' })),
    );

    expect(parseBackup(await exportText(context)).recordsByType.get('note').size).toBe(4000);
  });

  it('writes no token', async () => {
    const context = await createTestContext({ isSignedIn: true });
    const { accessToken, refreshToken } = await context.adapters.tokenStore.getSession();

    const text = await exportText(context);

    expect([accessToken, refreshToken].filter((token) => text.includes(token))).toEqual([]);
  });
});

describe('restoreBackup', () => {
  it('reproduces the exported data on a new device', async () => {
    const [source, target] = [await createTestContext(), await createTestContext()];
    await source.execute(seedDemo);

    await restoreText(target, await exportText(source));

    expect(await exportText(target)).toBe(await exportText(source));
  });

  it('opens every record and field of a version 1 backup', async () => {
    const context = await createTestContext();

    await restoreText(context, VERSION_1_TEXT);

    expect(JSON.parse(await exportText(context)).records).toMatchObject(
      JSON.parse(VERSION_1_TEXT).records,
    );
  });

  it('replaces generated settings with the welcome’s choices from the backup', async () => {
    const [source, target] = [await createTestContext(), await createTestContext()];
    await source.execute(setInitialSettings, { weekStart: 0, defaultCurrency: 'JPY' });

    await restoreText(target, await exportText(source));

    expect(await getSettings(target.db)).toMatchObject({ defaultCurrency: 'JPY' });
  });

  it('keeps an edit that is later than the backup', async () => {
    const context = await createContextWithExportedNote();
    await context.execute(updateRecord, 'note', context.note.id, { title: 'Edited' });

    await restoreText(context, context.text);

    expect(await listRecords(context.db, 'note')).toMatchObject([{ title: 'Edited' }]);
  });

  it.each([false, true])(
    'with revivesDeleted %s sets whether a record deleted since returns',
    async (revivesDeleted) => {
      const context = await createContextWithExportedNote();
      await context.execute(deleteRecord, 'note', context.note.id);

      await restoreText(context, context.text, revivesDeleted);

      expect((await findRecord(context.db, 'note', context.note.id)) !== null).toBe(revivesDeleted);
    },
  );

  it('writes nothing when it is repeated', async () => {
    const context = await createTestContext();
    await restoreText(context, VERSION_1_TEXT, true);
    const listener = jest.fn();
    context.database.subscribe(listener);

    await restoreText(context, VERSION_1_TEXT, true);

    expect(listener).not.toHaveBeenCalled();
  });

  it('raises no event', async () => {
    const context = await createTestContext();
    const handler = jest.fn();
    context.eventBus.subscribe(handler);

    await restoreText(context, VERSION_1_TEXT);

    expect(handler).not.toHaveBeenCalled();
  });

  it('queues the restored records for sync', async () => {
    const { note, text } = await createContextWithExportedNote();
    const target = await createTestContext();

    await restoreText(target, text);

    expect(await target.db.select().from(outbox)).toContainEqual(
      expect.objectContaining({ recordId: note.id }),
    );
  });
});

describe('previewRestore', () => {
  it('counts a record that was deleted since the backup', async () => {
    const { execute, db, note, text } = await createContextWithExportedNote();
    await execute(deleteRecord, 'note', note.id);

    expect((await previewRestore(db, parseBackup(text))).get('note')).toMatchObject({
      added: 0,
      deletedSince: 1,
    });
  });
});

describe('readBackupFile', () => {
  const readText = (text, sizeBytes = text.length) =>
    readBackupFile({ sizeBytes, readText: async () => text });

  it.each([
    ['a byte-order mark', `\ufeff${VERSION_1_TEXT}`],
    ['CRLF line ends', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(VERSION_1_TEXT), null, '\t')],
  ])('reads the same records from a file with %s', async (_description, text) => {
    expect(await readText(text)).toEqual(await readText(VERSION_1_TEXT));
  });

  it.each([
    ['an empty file', '', 'This file is empty'],
    ['a truncated file', VERSION_1_TEXT.slice(0, 900), 'cut short'],
    ['a CSV file', 'date,amount\n2027-03-01,12', 'isn’t a Tessera backup'],
    ['another app’s JSON', '{"version":1,"records":[]}', 'isn’t a Tessera backup'],
    ['a newer version', VERSION_1_TEXT.replace(/"version": ?1/, '"version":2'), 'newer version'],
    [
      'an invalid field',
      VERSION_1_TEXT.replace(/"pinned": ?\w+/, '"pinned":"yes"'),
      '(note) has an invalid “pinned”',
    ],
  ])('names the cause for %s', async (_description, text, expectedMessage) => {
    await expect(readText(text)).rejects.toThrow(expectedMessage);
  });

  it.each([[undefined], [null], [[]], ['text']])(
    'rejects an item whose record is %j',
    async (record) => {
      const backup = { ...JSON.parse(VERSION_1_TEXT), records: [{ type: 'note', record }] };

      await expect(readText(JSON.stringify(backup))).rejects.toThrow(
        'item 1 is of an unknown kind',
      );
    },
  );

  it('rejects an oversized file by its size', async () => {
    await expect(readText(VERSION_1_TEXT, 120_000_000)).rejects.toThrow('too large at 120 MB');
  });
});
