import { describe, expect, it } from 'vitest';

import { SAMPLE_CONTEXT } from '../../dev/agentContext.js';
import { dumpDatabase, startTestServer } from '../support/testServer.js';

async function startAgentServer(environment = {}) {
  const server = await startTestServer(environment);
  const { client } = await server.registerUser();
  const postMessage = (text, overrides = {}) =>
    client.post('/agent/message').send({ text, context: { ...SAMPLE_CONTEXT, ...overrides } });
  return { ...server, postMessage };
}

describe('POST /agent/message', () => {
  it('continues an echoed draft', async () => {
    const { postMessage } = await startAgentServer();
    const { draft } = (await postMessage('add lunch 12 euros').expect(200)).body;

    const { body } = await postMessage('Cash', { draft }).expect(200);

    expect(body.proposal.fields).toMatchObject({ amountMinor: 1200, accountId: 'Cash' });
  });

  it('requires an access token', async () => {
    const { postJson } = await startTestServer();
    await postJson('/agent/message', { text: 'help', context: SAMPLE_CONTEXT }).expect(401);
  });

  it('limits the messages of a user', async () => {
    const { postMessage } = await startAgentServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await postMessage('help').expect(200);
    await postMessage('help').expect(429);
  });

  it.each([
    ['text', 'a'.repeat(501), {}],
    ['now', 'help', { now: '2027-02-30T10:00' }],
    ['locale', 'help', { locale: 'not a locale' }],
    ['draft', 'help', { draft: { intent: 'unknown' } }],
  ])('returns 400 for an invalid %s', async (field, text, overrides) => {
    const { postMessage } = await startAgentServer();
    const { body } = await postMessage(text, overrides).expect(400);
    expect(body.error.message).toContain(field);
  });

  it.each([
    null,
    { amount: { decimal: 'NaN' } },
    { date: '9999-12-31' },
    { recurrence: { weekdays: [] } },
  ])('ignores a draft with the slots %j', async (slots) => {
    const { postMessage } = await startAgentServer();
    const { body } = await postMessage('make it 7', {
      draft: { intent: 'create_task', slots },
    }).expect(200);
    expect(body).not.toHaveProperty('draft');
  });

  it('neither logs nor stores the text', async () => {
    const { postMessage, logLines, database } = await startAgentServer();

    await postMessage('note: xylophone').expect(200);

    await expect.poll(() => logLines.join()).toContain('/agent/message');
    expect(logLines.join() + (await dumpDatabase(database))).not.toMatch(/xylophone/i);
  });
});
