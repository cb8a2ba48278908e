import {
  continueDraft,
  isCorrection,
  skipPendingSlot,
  stripObjection,
} from './dialog/continueDraft.js';
import {
  answerSmallTalk,
  NEGATION_REPLY,
  NOT_UNDERSTOOD_REPLY,
  offerToSave,
  UNSUPPORTED_REPLY,
} from './dialog/replies.js';
import { resolveDraft, type Turn } from './dialog/resolveDraft.js';
import {
  findImpliedIntent,
  findQuery,
  findRequestedIntent,
  type AnyIntent,
} from './dialog/selectIntent.js';
import {
  containsInquiry,
  isInquiry,
  isNegated,
  isUnsupported,
  stripCourtesy,
} from './dialog/speechActs.js';
import { draftSchema } from './schemas/draftSchema.js';
import type { AgentRequest, AgentResponse } from './schemas/messageSchemas.js';
import { Message } from './text/message.js';

function answerNewRequest(message: Message, turn: Turn): AgentResponse | undefined {
  const { context } = turn;
  const startDraft = (intent?: AnyIntent) =>
    intent &&
    resolveDraft(
      { intent: intent.type, slots: intent.parseRequest(message.clone(), context) },
      turn,
    );
  const answerQuery = (isAsked: boolean) =>
    findQuery(message, context, isAsked)?.createAnswer(message.clone(), context);

  if (isInquiry(message)) return answerQuery(true);
  if (isNegated(message)) return NEGATION_REPLY;
  if (isUnsupported(message)) return offerToSave(UNSUPPORTED_REPLY, message);
  const response = startDraft(findRequestedIntent(message, context));
  if (response) return response;
  if (containsInquiry(message)) return answerQuery(true);
  return (
    answerQuery(message.source.endsWith('?')) ?? startDraft(findImpliedIntent(message, context))
  );
}

/** A pure function. `receivedAt` sets only `expiresAt`; every other date comes from `context.now`. */
export function answerMessage({ text, context }: AgentRequest, receivedAt: Date): AgentResponse {
  const message = Message.parse(text);
  stripCourtesy(message);
  const draft = context.draft && draftSchema.safeParse(context.draft).data;
  const followUpTurn = { context, receivedAt, previousDraft: draft };

  const remainingSlots = draft && skipPendingSlot(message, draft);
  const smallTalk = remainingSlots ? undefined : answerSmallTalk(message, draft);
  if (smallTalk) return smallTalk;
  const slots = remainingSlots ?? (draft && continueDraft(message, context, draft));
  if (draft && slots) return resolveDraft({ intent: draft.intent, slots }, followUpTurn);

  const correctsDraft = isCorrection(message);
  stripObjection(message);
  const response = answerNewRequest(
    message,
    correctsDraft ? followUpTurn : { context, receivedAt },
  );
  if (response) return response;

  if (draft?.pendingSlot) {
    const question = resolveDraft(draft, followUpTurn);
    return 'reply' in question
      ? { ...question, reply: `I didn’t catch that. ${question.reply}` }
      : question;
  }
  if (draft && correctsDraft)
    return {
      reply: 'I didn’t catch what to change. Tell me the new value, or tap Edit on the card.',
      draft,
    };
  return offerToSave(NOT_UNDERSTOOD_REPLY, message);
}
