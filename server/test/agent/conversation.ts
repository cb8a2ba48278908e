import { SAMPLE_CONTEXT } from '../../dev/agentContext.js';
import { answerMessage } from '../../src/modules/agent/answerMessage.js';
import { agentResponseSchema } from '../../src/modules/agent/schemas/messageSchemas.js';

const RECEIVED_AT = new Date('2027-03-10T09:00:00Z');

/** Sends each text with the previous draft, on Wednesday 10 March 2027, and returns the last response. */
export function sendMessages(texts, contextOverrides = {}) {
  let response;
  for (const text of [texts].flat()) {
    const context = { ...SAMPLE_CONTEXT, draft: response?.draft, ...contextOverrides };
    const json = JSON.stringify(answerMessage({ text, context }, RECEIVED_AT));
    response = agentResponseSchema.parse(JSON.parse(json));
  }
  return response;
}

export function buildAccount(name, overrides = {}) {
  return { id: name, name, type: 'bank', currency: 'EUR', ...overrides };
}
