import { beforeEach, describe, expect, it } from 'vitest';

import { pullResponseSchema } from '../src/modules/sync/syncSchemas.js';
import { buildChange } from './support/changes.js';
import { advanceClock, startTestServer } from './support/testServer.js';

let user;
beforeEach(async () => {
  user = await (await startTestServer()).registerUser();
});

async function pullPage(query) {
  return pullResponseSchema.parse((await user.pullPage(query).expect(200)).body);
}

function listIds(entries) {
  return entries.map(({ record }) => record.id);
}

function buildChanges(count, fields) {
  return Array.from({ length: count }, () => buildChange(fields));
}

describe('GET /sync/pull', () => {
  it('pages in commit order', async () => {
    const changes = buildChanges(4);
    await user.pushChanges(...changes);

    const first = await pullPage({ limit: 2 });
    const second = await pullPage({ limit: 2, since: first.cursor });

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect(listIds([...first.records, ...second.records])).toEqual(listIds(changes));
  });

  it('returns the same cursor when nothing has changed', async () => {
    await user.pushChanges(buildChange());
    const { cursor } = await pullPage();

    expect(await pullPage({ since: cursor })).toMatchObject({
      cursor,
      records: [],
      hasMore: false,
    });
  });

  it('ends a page before it exceeds 2 MB', async () => {
    for (const change of buildChanges(10, { body: 'x'.repeat(250_000) }))
      await user.pushChanges(change);

    const first = await pullPage();
    const second = await pullPage({ since: first.cursor });

    expect([first.records.length, first.hasMore, second.records.length]).toEqual([8, true, 2]);
  });

  it('returns a record that is pushed after the server clock moved back', async () => {
    await user.pushChanges(buildChange());
    const { cursor } = await pullPage();
    advanceClock(-5);
    const change = buildChange();
    await user.pushChanges(change);

    expect(listIds((await pullPage({ since: cursor })).records)).toEqual(listIds([change]));
  });

  it('misses no record while pushes commit concurrently', async () => {
    const batches = Array.from({ length: 30 }, (_, index) => buildChanges(1 + (index % 5) * 10));
    let isPushing = true;
    const pushes = Promise.all(
      batches.map((batch) => user.pushChanges(...batch).expect(200)),
    ).finally(() => (isPushing = false));

    const pulledIds = [];
    let page;
    let isLastPull = false;
    while (!isLastPull) {
      isLastPull = !isPushing;
      page = await pullPage({ since: page?.cursor });
      pulledIds.push(...listIds(page.records));
    }

    await pushes;
    expect(pulledIds.sort()).toEqual(listIds(batches.flat()).sort());
  });

  it.each([
    ['since', 'yesterday'],
    ['datasetId', "' or 1=1"],
    ['limit', '0'],
    ['limit', '1001'],
  ])('returns 400 that names %s for %s', async (name, value) => {
    const { body } = await user.pullPage({ [name]: value }).expect(400);

    expect(body.error.message).toContain(name);
  });
});
