import type { AgentContext } from '../schemas/messageSchemas.js';
import type { Query } from '../schemas/querySchemas.js';
import type { Message } from '../text/message.js';

/** Each method receives its own copy of the message, and may consume from it. */
export type QueryIntent = {
  /** `isInquiry` is false for a statement or a bare phrase, such as "cash balance". */
  isRequested(message: Message, context: AgentContext, isInquiry: boolean): boolean;
  /** Whether a question only touches the topic. Tried when no query is requested. */
  isImplied?(message: Message, context: AgentContext): boolean;
  createAnswer(message: Message, context: AgentContext): { reply: string; query: Query };
};
