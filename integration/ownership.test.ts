import { registerUser, signIn, signOut } from '@/services/account/accountActions';
import { eraseLocalData, replaceLocalData } from '@/services/account/eraseLocalData';
import { createNote } from '@/services/planner/textRecords';
import {
  requestAccountDataDeletion,
  setSyncEnabled,
  uploadLocalData,
} from '@/services/sync/syncActions';
import { restartTestContext } from '@dev/testing/testContext';

import {
  createCredentials,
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
  await first.execute(createNote, { body: 'Private' });
  await syncInOrder(first, second);
});

async function expectAfterSync(device, { phase, localBodies = ['Private'], serverBodies }) {
  await device.sync.syncNow();
  const serverNotes = await listServerRecords(device, 'note');
  expect(await getSyncStatus(device)).toMatchObject({ phase });
  expect(await listNoteBodies(device)).toEqual(localBodies);
  expect(serverNotes.map(({ body }) => body).sort()).toEqual(serverBodies);
}

describe('requestAccountDataDeletion', () => {
  it('stays pending across a restart until the server accepts it', async () => {
    first.network.isUnreachable = true;
    await requestAccountDataDeletion(first);
    await first.sync.syncNow();

    const restarted = await restartTestContext(first);
    expect(await getSyncStatus(restarted)).toMatchObject({ isDeletionPending: true });
    first.network.isUnreachable = false;

    await expectAfterSync(restarted, { phase: 'off', serverBodies: [] });
  });

  it('stops another device from uploading without asking', async () => {
    await second.execute(createNote, { body: 'Queued' });

    await requestAccountDataDeletion(first);
    await first.sync.syncNow();

    await expectAfterSync(second, {
      phase: 'stale_dataset',
      localBodies: ['Private', 'Queued'],
      serverBodies: [],
    });
  });

  it('makes the same device ask when sync is turned on again', async () => {
    await requestAccountDataDeletion(first);
    await first.sync.syncNow();

    await setSyncEnabled(first, true);

    await expectAfterSync(first, { phase: 'stale_dataset', serverBodies: [] });
  });

  it('does not delete a later upload when it is retried after a lost response', async () => {
    interceptNextResponse(first, '/account/data', dropResponse);
    await requestAccountDataDeletion(first);
    await first.sync.waitForPull();
    await uploadLocalData(second);
    await second.sync.syncNow();
    expect(await getSyncStatus(first)).toMatchObject({ isDeletionPending: true });

    await expectAfterSync(first, { phase: 'off', serverBodies: ['Private'] });
  });

  it('deletes the current dataset from a device whose datasetId is stale', async () => {
    await requestAccountDataDeletion(first);
    await uploadLocalData(first);
    await first.sync.syncNow();

    await requestAccountDataDeletion(second);

    await expectAfterSync(second, { phase: 'off', serverBodies: [] });
  });
});

describe('after a sign-out', () => {
  beforeEach(async () => {
    await signOut(first);
    await first.execute(createNote, { body: 'Queued' });
  });

  const localBodies = ['Private', 'Queued'];

  it('the same user resumes with the queue', async () => {
    await signIn(first, credentials);

    await expectAfterSync(first, { phase: 'synced', localBodies, serverBodies: localBodies });
  });

  it('another user receives nothing without a decision', async () => {
    await registerUser(first, createCredentials());

    await expectAfterSync(first, { phase: 'other_owner', localBodies, serverBodies: [] });
  });

  it('another user can upload every record', async () => {
    await registerUser(first, createCredentials());

    await uploadLocalData(first);

    await expectAfterSync(first, { phase: 'synced', localBodies, serverBodies: localBodies });
  });

  it('another user can replace the records with their own', async () => {
    const otherCredentials = createCredentials();
    const [otherDevice] = await createSignedInDevices(1, otherCredentials);
    await otherDevice.execute(createNote, { body: 'Other' });
    await otherDevice.sync.syncNow();
    await signIn(first, otherCredentials);

    await replaceLocalData(first);

    await expectAfterSync(first, {
      phase: 'synced',
      localBodies: ['Other'],
      serverBodies: ['Other'],
    });
  });
});

describe('eraseLocalData', () => {
  it('leaves the records on the server for the next sign-in', async () => {
    await eraseLocalData(first);

    await signIn(first, credentials);

    await expectAfterSync(first, { phase: 'synced', serverBodies: ['Private'] });
  });

  it('leaves no record of a pull that was running', async () => {
    await second.execute(createNote, { body: 'In transit' });
    let erasure;
    interceptNextResponse(first, '/sync/pull', () => void (erasure = eraseLocalData(first)));

    await syncInOrder(second, first);
    await erasure;

    expect(await listNoteBodies(first)).toEqual([]);
  });
});
