import { beforeEach, describe, expect, it } from 'vitest';

import { rotateAllDatasetIds } from '../src/modules/sync/syncQueries.js';
import { buildChange, buildEdit } from './support/changes.js';
import { dumpDatabase, PASSWORD, startTestServer } from './support/testServer.js';

const change = buildChange({ body: 'Private' });
let server, user, otherUser;

beforeEach(async () => {
  server = await startTestServer();
  [user, otherUser] = await Promise.all([server.registerUser(), server.registerUser()]);
  await user.pushChanges(change);
});

function deleteData({ client }, datasetId) {
  return client.delete('/account/data').query({ datasetId }).expect(202);
}

async function expectRecordIsUnchanged() {
  expect(await user.listRecords()).toEqual([{ ...change.record, userId: user.userId }]);
}

describe('DELETE /account/data', () => {
  it('deletes the records', async () => {
    await deleteData(user, user.datasetId);

    expect(await user.listRecords()).toEqual([]);
  });

  it('makes push and pull return 409 for the previous datasetId', async () => {
    await deleteData(user, user.datasetId);

    await user.pushChanges(change).expect(409);
    await user.pullPage({ datasetId: user.datasetId }).expect(409);
  });

  it('deletes nothing when it is retried after a new upload', async () => {
    await deleteData(user, user.datasetId);
    const { datasetId } = (await user.pullPage()).body;
    await user.client.post('/sync/push').send({ datasetId, changes: [change] });

    await deleteData(user, user.datasetId);

    await expectRecordIsUnchanged();
  });
});

describe('DELETE /account', () => {
  it('leaves no row of the user', async () => {
    await user.client.delete('/account').send({ password: PASSWORD }).expect(204);

    await user.pullPage().expect(401);
    expect(await dumpDatabase(server.database)).not.toMatch(
      new RegExp(`${user.userId}|${user.email}`),
    );
  });

  it('returns 403 and deletes nothing for an incorrect password', async () => {
    await user.client.delete('/account').send({ password: 'incorrect' }).expect(403);

    await expectRecordIsUnchanged();
  });
});

describe('rotateAllDatasetIds', () => {
  it('makes every datasetId stale and keeps the records', async () => {
    await rotateAllDatasetIds(server.database);

    await user.pushChanges().expect(409);
    await otherUser.pushChanges().expect(409);
    await expectRecordIsUnchanged();
  });
});

describe('another user', () => {
  it('cannot pull the records, even with their datasetId and userId', async () => {
    const { body } = await otherUser.pullPage({ userId: user.userId });

    expect(body.records).toEqual([]);
    await otherUser.pullPage({ datasetId: user.datasetId }).expect(409);
  });

  it.each(['08:00', '10:00'])(
    'gets a separate record for the same id, edited at %s',
    async (time) => {
      await otherUser.pushChanges(buildEdit(change, time, { body: 'Other', userId: user.userId }));

      expect(await otherUser.listRecords()).toMatchObject([
        { body: 'Other', userId: otherUser.userId },
      ]);
      expect(await otherUser.listRecords('conflict')).toEqual([]);
      await expectRecordIsUnchanged();
    },
  );

  it('cannot push to their dataset', async () => {
    const request = { datasetId: user.datasetId, changes: [buildChange()] };

    await otherUser.client.post('/sync/push').send(request).expect(409);

    await expectRecordIsUnchanged();
  });

  it('cannot delete the records', async () => {
    await deleteData(otherUser, user.datasetId);
    await deleteData(otherUser, otherUser.datasetId);
    await otherUser.client.delete('/account').send({ password: PASSWORD }).expect(204);

    await expectRecordIsUnchanged();
  });
});
