import { NetworkError } from '@/api/apiErrors';
import { listRecords } from '@/database/readRecords';
import {
  listUnreadableRecords,
  storeUnreadableRecords,
} from '@/database/repositories/syncRecordRepository';
import { buildRecord } from '@/database/write/writeRecords';
import { serializeRecord } from '@/domain/records/serializeRecord';
import { createTestContext, restartTestContext } from '@dev/testing/testContext';

import { setSyncEnabled } from './syncActions';
import { runBackgroundWork } from '../lifecycle';

let context, pullRecords, record;

beforeEach(async () => {
  context = await createTestContext({ isSignedIn: true });
  pullRecords = jest.spyOn(context.api.sync, 'pullRecords');
  record = serializeRecord(
    await context.execute(async (tx) => buildRecord(tx, 'note', { body: 'Remote' })),
  );
  context.api.sync.log.push({ type: 'note', record });
});

async function expectRecordIsStored() {
  expect(await listRecords(context.db, 'note')).toMatchObject([record]);
}

describe('syncNow', () => {
  it('runs one sync for simultaneous calls', async () => {
    await Promise.all([context.sync.syncNow(), context.sync.syncNow(), context.sync.waitForPull()]);

    expect(pullRecords).toHaveBeenCalledTimes(1);
  });

  it('pulls a page again when storing it failed', async () => {
    const { execute } = context.adapters.sqlExecutor;
    console.error.mockImplementation(() => undefined);
    await execute(
      `create trigger fail before insert on notes begin select raise(abort, 'full'); end`,
    );
    await context.sync.syncNow();
    expect(context.sync.getActivity().failure).toEqual({ reason: 'storage_error' });

    await execute('drop trigger fail');
    await context.sync.syncNow();

    await expectRecordIsStored();
  });

  it('runs in the background task', async () => {
    await runBackgroundWork(context);

    await expectRecordIsStored();
  });
});

describe('waitForPull', () => {
  it('resolves after the pulled records are stored', async () => {
    await context.sync.waitForPull();

    await expectRecordIsStored();
  });

  it('resolves when the pull fails', async () => {
    pullRecords.mockRejectedValue(new NetworkError());

    await expect(context.sync.waitForPull()).resolves.toBeUndefined();
  });

  it('sends no request when sync is off', async () => {
    await setSyncEnabled(context, false);

    await context.sync.waitForPull();

    expect(pullRecords).not.toHaveBeenCalled();
  });
});

describe('a record that an earlier app version could not read', () => {
  it('is stored at the next launch', async () => {
    await context.execute(storeUnreadableRecords, [{ id: record.id, type: 'note', record }]);

    await restartTestContext(context);

    await expectRecordIsStored();
    expect(await listUnreadableRecords(context.db)).toEqual([]);
  });
});
