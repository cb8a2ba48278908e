import type { Draft } from '../schemas/draftSchema.js';
import { MAX_MESSAGE_LENGTH } from '../schemas/fieldSchemas.js';
import type { AgentResponse } from '../schemas/messageSchemas.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

const EXAMPLES = [
  'Add lunch 12 to cash',
  'Remind me to call Mum at 6 tomorrow',
  'What’s on tomorrow?',
  'How much did I spend this month?',
];

const CANCEL_WORD =
  defineWords(`cancel, never mind, forget, forget about, stop, abort, discard, scrap, scratch, drop, delete, undo, leave, skip,
  no, nope, nah, not now, nothing, do not, do not do, do not add, do not save, do not bother, i changed my mind`);
const DRAFT_NOUN = defineWords(
  '1, request, proposal, expense, transaction, transfer, task, reminder, note, habit, budget, timer',
);
const CANCELLATION = definePattern(
  `^ (actually|wait|sorry|oops)? (${CANCEL_WORD} (it|that|this|(that|this|the) ${DRAFT_NOUN})?){1,3} $`,
);
const APPROVAL = definePattern(
  `^ ${defineWords('yes, yeah, yep, ok, okay, sure, confirm, correct, do it, go ahead, save it, looks good, sounds good')}{1,3} $`,
);
const THANKS = definePattern(
  `^ ${defineWords('thanks, thank you, cheers, great, perfect, cool, nice')}{1,2} (a lot|so much|very much)? $`,
);
const HELP = definePattern(
  '^ (help me?|hi|hello|hey|good (morning|afternoon|evening)) there? $',
  'what (can|do) (you|i) (do|say|ask|help)',
  'how does this work',
);

export const NEGATION_REPLY = { reply: 'Okay, I won’t add or change anything.' };
export const UNSUPPORTED_REPLY =
  'I can’t delete, stop or edit things, but you can on their own screens.';
export const NOT_UNDERSTOOD_REPLY = 'I didn’t understand that.';

/** Answers "cancel", "yes", "thanks" and "help". */
export function answerSmallTalk(
  message: Message,
  draft: Draft | undefined,
): AgentResponse | undefined {
  if (message.has(CANCELLATION)) {
    return draft
      ? { reply: 'Okay, cancelled. Nothing was saved.', isCancellation: true }
      : {
          reply:
            'There’s nothing waiting to cancel. You can delete a saved item on its own screen.',
        };
  }
  if (draft && !draft.pendingSlot && (message.has(APPROVAL) || message.has(THANKS)))
    return { reply: 'Tap Confirm on the card to save it.', draft };
  if (draft?.pendingSlot === 'body') return undefined;
  if (message.has(THANKS)) return { reply: 'You’re welcome.' };
  if (!message.has(HELP)) return undefined;
  return {
    reply:
      'I can add expenses, tasks, reminders, habits, notes, budgets and automations, and answer questions about your money and plans. Nothing is saved until you confirm.',
    suggestions: EXAMPLES,
  };
}

/** The suggestions repeat the text, because a reply without a draft leaves no state. */
export function offerToSave(reason: string, { source }: Message): AgentResponse {
  const suggestions = [`Save as a task: ${source}`, `Save as a note: ${source}`];
  if (suggestions.some(({ length }) => length > MAX_MESSAGE_LENGTH)) {
    return { reply: `${reason} To save it, start with “Task:” or “Note:”.` };
  }
  return { reply: `${reason} Shall I save it as a task or a note?`, suggestions };
}
