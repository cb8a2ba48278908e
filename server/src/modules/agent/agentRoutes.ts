import { defineRoute } from '../../http/defineRoute.js';
import { defineUserRateLimit } from '../../middleware/rateLimit.js';
import { answerMessage } from './answerMessage.js';
import { agentRequestSchema, agentResponseSchema } from './schemas/messageSchemas.js';

const MAX_BODY_BYTES = 1024 * 1024;

export const agentRoutes = [
  defineRoute({
    method: 'post',
    path: '/agent/message',
    operationId: 'sendAgentMessage',
    summary: 'Turn a message into a question, a proposal or a query',
    access: 'user',
    rateLimits: [defineUserRateLimit('agent')],
    body: agentRequestSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: {
      status: 200,
      description: 'The answer. The server stores and logs no part of the message.',
      schema: agentResponseSchema,
    },
    handle: async (_context, { body }) => answerMessage(body, new Date()),
  }),
];
