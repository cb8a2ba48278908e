import type { AgentRequest, AgentResponse } from './schemas/messageSchemas.js';

export function answerMessage(_request: AgentRequest, _receivedAt: Date): AgentResponse {
  return { reply: 'I didn’t understand that.' };
}
