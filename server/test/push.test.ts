import { beforeEach, describe, expect, it } from 'vitest';

import { buildChange, buildEdit, toInstant } from './support/changes.js';
import { startTestServer } from './support/testServer.js';

let user;
beforeEach(async () => {
  user = await (await startTestServer()).registerUser();
});

async function pushInOrder(...changes) {
  let response;
  for (const change of changes) response = await user.pushChanges(change).expect(200);
  return response.body.results[0];
}

async function expectStored({ bodies, conflictBodies = [] }) {
  const conflicts = await user.listRecords('conflict');
  expect((await user.listRecords()).map(({ body }) => body)).toEqual(bodies);
  expect(conflicts.map(({ supersededRecord }) => supersededRecord.body)).toEqual(conflictBodies);
}

describe('POST /sync/push', () => {
  const original = buildChange();
  const earlierEdit = buildEdit(original, '10:00', { body: 'Earlier' });
  const laterEdit = buildEdit(original, '11:00', { body: 'Later' });

  it('inserts a new record with its own updatedAt', async () => {
    const result = await pushInOrder(original);

    expect(result).toEqual({ id: original.record.id, status: 'applied' });
    expect(await user.listRecords()).toEqual([{ ...original.record, userId: user.userId }]);
  });

  it('replaces the version that an edit is based on', async () => {
    await pushInOrder(original, laterEdit);

    await expectStored({ bodies: ['Later'] });
  });

  it('replaces an older version with the same changeId', async () => {
    await pushInOrder(original, earlierEdit, { ...laterEdit, changeId: earlierEdit.changeId });

    await expectStored({ bodies: ['Later'] });
  });

  it('saves an older concurrent stored version as a conflict', async () => {
    const result = await pushInOrder(original, earlierEdit, laterEdit);

    expect(result.status).toBe('applied');
    await expectStored({ bodies: ['Later'], conflictBodies: ['Earlier'] });
  });

  it('saves an older incoming version as a conflict and returns the current record', async () => {
    const result = await pushInOrder(original, laterEdit, earlierEdit);

    expect(result).toMatchObject({ status: 'superseded', currentRecord: laterEdit.record });
    await expectStored({ bodies: ['Later'], conflictBodies: ['Earlier'] });
  });

  it('keeps the stored version when updatedAt is equal', async () => {
    await pushInOrder(laterEdit, buildEdit(original, '11:00', { body: 'Simultaneous' }));

    await expectStored({ bodies: ['Later'], conflictBodies: ['Simultaneous'] });
  });

  it('reports a retry as applied and writes nothing', async () => {
    await pushInOrder(original);
    const { cursor } = (await user.pullPage()).body;

    const result = await pushInOrder(original);

    expect(result.status).toBe('applied');
    expect((await user.pullPage({ since: cursor })).body.records).toEqual([]);
  });

  it('does not revive a dismissed conflict when the superseded push is retried', async () => {
    await pushInOrder(laterEdit, earlierEdit);
    const [record] = await user.listRecords('conflict');
    const deletedAt = toInstant('12:00');

    await pushInOrder(buildEdit({ type: 'conflict', record }, '12:00', { deletedAt }), earlierEdit);

    expect(await user.listRecords('conflict')).toMatchObject([{ deletedAt }]);
  });

  it('accepts the dismissal of a conflict that holds a record of the maximum size', async () => {
    await pushInOrder(
      laterEdit,
      buildEdit(original, '10:00', { body: 'x'.repeat(256 * 1024 - 200) }),
    );
    const [record] = await user.listRecords('conflict');

    const dismissal = buildEdit({ type: 'conflict', record }, '12:00', {
      deletedAt: toInstant('12:00'),
    });

    expect((await pushInOrder(dismissal)).status).toBe('applied');
  });

  it.each([
    ['a generated record', 'note', { updatedAt: new Date(0).toISOString() }],
    ['a tombstone', 'note', { deletedAt: toInstant('09:00') }],
    ['a version that differs only in timestamps', 'note', { body: 'Later' }],
    ['settings', 'settings', {}],
  ])('saves no conflict for %s', async (_name, type, fields) => {
    const superseded = buildChange({ id: original.record.id, ...fields }, type);

    const result = await pushInOrder({ ...laterEdit, type }, superseded);

    expect(result.status).toBe('superseded');
    expect(await user.listRecords('conflict')).toEqual([]);
  });

  it('resolves a repeated id within one batch in order', async () => {
    await user.pushChanges(original, laterEdit, earlierEdit, earlierEdit).expect(200);

    await expectStored({ bodies: ['Later'], conflictBodies: ['Earlier'] });
  });

  it('preserves NUL, unpaired surrogates, line feeds and SQL in a field', async () => {
    const body = `\u0000 \ud83d \n \\ "'); drop table records; -- 🙂`;

    await pushInOrder(buildChange({ body }));

    await expectStored({ bodies: [body] });
  });

  it.each([
    ['record.id', buildChange({ id: 'not-a-uuid' })],
    ['record.id', buildChange({ id: 'ABCDEF00-0000-4000-8000-000000000000' })],
    ['record.updatedAt', buildChange({ updatedAt: '2027-02-30T09:00:00Z' })],
    ['record: size', buildChange({ body: 'é'.repeat(128 * 1024) })],
    ['record: depth', buildChange({ body: JSON.parse('['.repeat(100) + ']'.repeat(100)) })],
    ['type', buildChange({}, 'Not"SnakeCase')],
    ['type: must be note', { ...laterEdit, type: 'task' }],
    ['changeId', { ...buildChange(), changeId: 'line\nfeed' }],
    ['change', null],
  ])('rejects an invalid change (%s) and applies the rest', async (expectedMessage, change) => {
    const { body } = await user
      .pushChanges(original, change, buildChange({ body: 'Last' }))
      .expect(200);

    expect(body.results.map(({ status }) => status)).toEqual(['applied', 'rejected', 'applied']);
    expect(body.results[1].error.message).toContain(expectedMessage);
    await expectStored({ bodies: ['First', 'Last'] });
  });

  it('returns 400 for more than 500 changes', async () => {
    await user.pushChanges(...Array.from({ length: 501 }, () => buildChange())).expect(400);
  });

  it('returns 413 for more than 2 MB', async () => {
    await user.pushChanges(buildChange({ body: 'x'.repeat(2 * 1024 * 1024) })).expect(413);
  });
});
