import type { Draft, Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import type { ProposalFields, ProposalType } from '../schemas/proposalSchemas.js';
import type { Message } from '../text/message.js';

export type Question = { slot: keyof Slots; reply: string; suggestions?: string[] };

/** Each method receives its own copy of the message, and may consume from it. */
export type Intent<Type extends ProposalType> = {
  type: Type;
  /** Whether the message names the action, as in "add a task to call Sam". */
  isRequested(message: Message, context: AgentContext): boolean;
  /** Whether it only implies the action, as in "call Sam tomorrow". Tried when nothing else fits. */
  isImplied?(message: Message, context: AgentContext): boolean;
  parseRequest(message: Message, context: AgentContext): Slots;
  /** Consumes the values of an answer or a correction, and leaves any free text. */
  parseFollowUp?(message: Message, context: AgentContext, draft: Draft): Slots;
  resolveSlots(slots: Slots, context: AgentContext): Question | ProposalFields<Type>;
};

export function isQuestion(value: unknown): value is Question {
  return typeof value === 'object' && value !== null && 'slot' in value;
}
