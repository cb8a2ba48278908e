import { isQuestion, type Question } from '../intents/intent.js';
import type { Draft } from '../schemas/draftSchema.js';
import type { AgentContext, AgentResponse } from '../schemas/messageSchemas.js';
import type { Proposal } from '../schemas/proposalSchemas.js';
import { INTENTS } from './selectIntent.js';

const PROPOSAL_LIFETIME_MS = 10 * 60_000;

export type Turn = {
  context: AgentContext;
  receivedAt: Date;
  /** The echoed draft, when the message continued it. */
  previousDraft?: Draft;
};

function askAboutSchedule(phrase: string): Question {
  return {
    slot: 'unparsedSchedule',
    reply: `I couldn’t turn “${phrase}” into a date, time or repeat that fits here. How else would you put it?`,
    suggestions: ['Leave that out'],
  };
}

/** Returns the next question about `draft`, or its proposal when nothing is missing. */
export function resolveDraft(
  { intent, slots }: Draft,
  { context, receivedAt, previousDraft }: Turn,
): AgentResponse {
  const result = slots.unparsedSchedule
    ? askAboutSchedule(slots.unparsedSchedule)
    : INTENTS[intent].resolveSlots(slots, context);
  if (isQuestion(result)) {
    const { slot, reply, suggestions } = result;
    const reopensProposal = previousDraft !== undefined && previousDraft.pendingSlot === undefined;
    return {
      reply,
      suggestions,
      draft: { intent, slots, pendingSlot: slot },
      ...(reopensProposal && { isCancellation: true }),
    };
  }
  const expiresAt = new Date(receivedAt.getTime() + PROPOSAL_LIFETIME_MS).toISOString();
  // The type of INTENTS ties each key to its fields, which TypeScript loses for a union of keys.
  const proposal = { type: intent, fields: result, expiresAt } as Proposal;
  return { proposal, draft: { intent, slots }, isCorrection: previousDraft !== undefined };
}
