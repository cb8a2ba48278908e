import { randomUUID } from 'node:crypto';

import { listRecords } from '@/database/readRecords';
import { getSettings } from '@/database/repositories/settingsRepository';
import { importRecords } from '@/database/write/storeRecords';
import { buildRecord, updateRecord } from '@/database/write/writeRecords';
import { listIndexes } from '@/domain/collections';
import { signIn } from '@/services/account/accountActions';
import { createNote } from '@/services/planner/textRecords';
import { updateSettings } from '@/services/settings';
import {
  requestAccountDataDeletion,
  setSyncEnabled,
  uploadLocalData,
} from '@/services/sync/syncActions';
import { listSyncIssues } from '@/services/sync/syncIssues';
import { getSyncState } from '@/services/sync/syncState';
import { restartTestContext } from '@dev/testing/testContext';

import {
  createCredentials,
  createDevice,
  createSignedInDevices,
  getSyncStatus,
  listNoteBodies,
  listServerRecords,
  dropResponse,
  interceptNextResponse,
  syncInOrder,
} from './support/devices';

let credentials, first, second;

beforeEach(async () => {
  credentials = createCredentials();
  [first, second] = await createSignedInDevices(2, credentials);
});

function importNotes(tx, noteCount, fields) {
  const notes = listIndexes(noteCount).map(() => ({ ...buildRecord(tx, 'note', {}), ...fields }));
  return importRecords(tx, 'note', notes);
}

/** Pushes a record as a later app version would. */
async function pushForeignRecord(type, fields) {
  const timestamp = '2027-03-01T09:00:00.000Z';
  const record = { id: randomUUID(), createdAt: timestamp, updatedAt: timestamp, ...fields };
  const { datasetId } = await getSyncState(second.db);
  const changes = [{ type, record, changeId: randomUUID() }];
  await second.session.sendAuthenticated((token) =>
    second.api.sync.pushChanges(token, { datasetId, changes }),
  );
  return record;
}

describe('sync', () => {
  it('uploads data from before the sign-in, and keeps the settings of the account', async () => {
    await first.execute(updateSettings, { defaultCurrency: 'GBP' });
    await first.sync.syncNow();
    const device = await createDevice();
    await device.execute(createNote, { body: 'Before' });

    await signIn(device, credentials);
    await syncInOrder(device, first);

    expect(await listNoteBodies(first)).toEqual(['Before']);
    expect(await getSettings(device.db)).toMatchObject({ defaultCurrency: 'GBP' });
  });

  it('keeps the session and the queue through an unreachable server and a restart', async () => {
    first.network.isUnreachable = true;
    await first.execute(createNote, { body: 'Queued' });
    await first.sync.syncNow();
    expect(await getSyncStatus(first)).toMatchObject({ phase: 'unreachable', pendingCount: 1 });

    first.network.isUnreachable = false;
    await syncInOrder(await restartTestContext(first), second);

    expect(await listNoteBodies(second)).toEqual(['Queued']);
  });

  it('keeps the session when the response to a refresh is lost', async () => {
    await first.session.setSession({ ...first.session.getSession(), accessToken: 'expired' });
    interceptNextResponse(first, '/auth/refresh', dropResponse);

    await syncInOrder(first, first);

    expect(await getSyncStatus(first)).toMatchObject({ phase: 'synced' });
  });

  it.each([
    ['arrives', () => undefined],
    ['is lost', dropResponse],
  ])(
    'sends an edit made during a push whose response %s, without a conflict',
    async (_name, finishResponse) => {
      const { id } = await first.execute(createNote, { body: 'Sent' });
      interceptNextResponse(first, '/sync/push', () =>
        first.execute(updateRecord, 'note', id, { body: 'Edited' }).then(finishResponse),
      );

      await syncInOrder(first, first, second);

      expect(await listNoteBodies(second)).toEqual(['Edited']);
      expect(await listRecords(second.db, 'conflict')).toEqual([]);
    },
  );

  it.each([
    ['1,200 small', 1200, 'Short'],
    ['20 large', 20, '語'.repeat(50_000)],
  ])(
    'transfers %s records in several requests and reports progress',
    async (_name, noteCount, body) => {
      const directions = new Set();
      for (const { sync } of [first, second])
        sync.subscribe(({ progress }) => directions.add(progress?.direction));
      await first.execute(importNotes, noteCount, { body });

      await syncInOrder(first, second);

      expect(await listNoteBodies(second)).toHaveLength(noteCount);
      expect([...directions]).toEqual([undefined, 'push', 'pull']);
    },
  );

  it('stops between batches when it is turned off', async () => {
    await first.execute(importNotes, 600);
    interceptNextResponse(first, '/sync/push', () => setSyncEnabled(first, false));

    await first.sync.syncNow();

    expect(await getSyncStatus(first)).toMatchObject({ phase: 'off', pendingCount: 100 });
  });

  it.each([300_000, 3_000_000])(
    'marks a record of %i bytes as rejected and sends the rest',
    async (byteCount) => {
      await first.execute(importNotes, 1, { title: 'Large', body: 'x'.repeat(byteCount) });
      await first.execute(createNote, { body: 'Small' });

      await syncInOrder(first, second);

      const { rejections } = await listSyncIssues(first.db, 10);
      expect(rejections).toMatchObject([
        { title: 'Large', reason: expect.stringContaining('Too large') },
      ]);
      expect(await listNoteBodies(second)).toEqual(['Small']);
    },
  );

  it('pushes an unknown field back with an edit', async () => {
    const { id } = await pushForeignRecord('note', { body: 'Original', labels: ['travel'] });
    await first.sync.syncNow();

    await first.execute(updateRecord, 'note', id, { body: 'Edited' });
    await first.sync.syncNow();

    expect(await listServerRecords(first, 'note')).toMatchObject([
      { body: 'Edited', labels: ['travel'] },
    ]);
  });

  it('pushes an unknown key inside a known field back with an edit', async () => {
    const trigger = { type: 'task_completed', delayMin: 5 };
    const { id } = await pushForeignRecord('automation', {
      name: 'Review',
      trigger,
      actions: [{ type: 'create_note', title: 'Done' }],
      activeFrom: '2027-03-01T00:00',
    });
    await first.sync.syncNow();

    await first.execute(updateRecord, 'automation', id, { enabled: false });
    await first.sync.syncNow();

    expect(await listServerRecords(first, 'automation')).toMatchObject([
      { enabled: false, trigger },
    ]);
  });

  it.each([
    ['an unknown type', 'recipe', { name: 'Soup' }],
    ['an invalid field', 'note', { pinned: 'top' }],
  ])(
    'pulls past a record with %s, and keeps it for a later upload',
    async (_name, type, fields) => {
      const record = await pushForeignRecord(type, fields);
      await first.sync.syncNow();
      expect(await getSyncStatus(first)).toMatchObject({ phase: 'synced' });

      await requestAccountDataDeletion(second);
      await second.sync.syncNow();
      await uploadLocalData(first);
      await first.sync.syncNow();

      expect(await listServerRecords(first, type)).toMatchObject([record]);
    },
  );
});
