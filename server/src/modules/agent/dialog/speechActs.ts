import { CALENDAR, TASK_LIST } from '../intents/taskWords.js';
import { DURATION } from '../slots/duration.js';
import { DESIRE, OBLIGATION } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

const OPENER =
  defineWords(`please, kindly, hey, hi, hello, yo, ok, okay, oh, um, ugh, argh, yay, phew, btw, fyi, alright, so, well, and, also, now, then, just, tessera,
  lets, go ahead and, help me, be sure to, make sure to, make sure you, if you could, do me a favor and, is it possible to, would it be possible to, is there a way to, what is the WORD? (way|process) to, quickly`);
const COURTESY = definePattern(
  `^ (${OPENER}|(can|could|would|will) you|i (want|need|would like) you to) (?= WORD)`,
  '^ how? (can|could|may|(?<= how) do) (i|we) (?= add|set|create|start|make|log|move|transfer|send|wire|initiate|push|reschedule|postpone|do ... instead|(get|have) a (?! look|list|rundown|summary))',
  '(?<= WORD) (please|thanks|thank you|for me|cheers) $',
);

const QUESTION_WORD = defineWords('what, which, where, who, why, how, whether, anything, any');
const AUXILIARY = defineWords(
  'is, are, am, was, were, does, did, has, will, should, would, could, can, may',
);
const DISPLAY_VERB = defineWords(
  'show, list, display, view, pull up, bring up, look, find, search, describe, inform, recite, iterate, confirm, verify, recall, run down, take a look, have a look, go back over, sum up, total up, add up, walk me through, provide, speak',
);
const READ_VERB = defineWords(
  'read, check, see, hear, open, repeat, review, get, give, go over, go through, run through',
);
const DATA_NOUN = `(${CALENDAR}|${TASK_LIST}|list|events|meetings|appointments|balance|balances|account|accounts|budget|budgets|transaction|transactions|reminder|spending|streak|details|statement)`;
const STANDING_CONDITION = `(whenever|(every|each|any) time|(when|if) (i ${defineWords('spend, miss, skip, complete, finish, get, receive')}|(a|an|any) (expense|transaction|task)))`;
const INQUIRY = definePattern(
  `^ (?! how about) (at|on|in|about|for)? ${QUESTION_WORD} (?! time (i|a))`,
  `^ when (${AUXILIARY}|do)`,
  `^ (?! did (?! i|we|you)|may (?! i)|(can|could) ... be (added|put|set|moved|transferred)) ${AUXILIARY}`,
  `^ (do|have) (i|we|you|my ${TASK_LIST})`,
  '^ i (forgot|forget|(can|do) not (remember|recall|know)) (what|when|if|how)',
  '^ give me (an overview|a summary|a rundown|the (total|amount))',
  '^ check (on|if|whether|when)',
  `^ ${DESIRE}? (${DISPLAY_VERB}|know|wonder|find out)`,
  `^ ${DESIRE}? ${READ_VERB} (?! ... off|a|an|new|(me|up) a WORD? (budget|reminder)) ... ${DATA_NOUN}`,
  `^ (tell|let me (know|see|hear|check)|i wonder) (?! me (to|every|later)|to|me? when ${DURATION}|me? ${STANDING_CONDITION})`,
  `^ (remind me|${DESIRE} be reminded) (of|about)? (what|how|who|where|when i last|(my|the) (things|date|${CALENDAR}|${TASK_LIST}))`,
);
/** Weaker than INQUIRY, because a note or a reminder may quote a question. */
const EMBEDDED_INQUIRY = definePattern(
  'what|how (much|many)|do i have|did i|is there|know if|(tell|show) me|when is|where is',
);

const NEGATION = definePattern(
  '(not|never) (?! (let me|want to)? forget|urgent|important|(want to|let me) spend (more than|over))',
  'no (need|longer)',
  '^ no (?= timer|reminder|task|transfer|budget|more (?! than))',
  'forgot to|almost|nearly (?! NUMBER)',
);
/** After one of these words, a negation belongs to the user's own text or to a condition. */
const CONTENT_MARKER = definePattern(
  defineWords(
    'remind, reminder, remember, forget, note, notes, jot, write, idea, diary, journal, task, todo, timer, habit, project, when, whenever, if, called, named',
  ),
);

const UNSUPPORTED_VERB =
  defineWords(`delete, remove, erase, clear, wipe, cancel, undo, reverse, revert, discard, get rid of, disregard, scrap, trash, unschedule, stop, pause, end (?! of),
  disable, turn off, switch off, dismiss, silence, mute, reset, rename, edit, archive, merge, freeze, uncheck, unmark, reopen, export, skip`);
const UNSUPPORTED = definePattern(
  `^ (${DESIRE}|${OBLIGATION}|can i)? ${UNSUPPORTED_VERB}`,
  `^ (take|get|drop) ... (off|from|out) of? (my|the) WORD? (${CALENDAR}|${TASK_LIST})`,
  '^ (change|update|move|close) (my|the|that) WORD{0,2} (reminder|habit|transaction|expense|note|account|automation|alarm)',
);
const REMOVAL = definePattern(
  '(^ (?! add|put|mark|move|finished|completed) WORD|and|so|please) (delete|remove|erase|cancel|clear)',
  '(?<! ^|i|have|just) (deleted|removed|erased|cleared|cancelled|canceled)',
);

export function stripCourtesy(message: Message): void {
  message.consumeAll(COURTESY);
}

/** Whether the message asks for information, in which case it never becomes a proposal. */
export function isInquiry(message: Message): boolean {
  return message.has(INQUIRY);
}

export function containsInquiry(message: Message): boolean {
  return message.has(EMBEDDED_INQUIRY);
}

/** Returns the part of the message that precedes the user's own text. */
function sliceCommand(message: Message): Message {
  return message.slice(0, message.find(CONTENT_MARKER)?.end);
}

export function isNegated(message: Message): boolean {
  return sliceCommand(message).has(NEGATION);
}

export function isUnsupported(message: Message): boolean {
  return message.has(UNSUPPORTED) || sliceCommand(message).has(REMOVAL);
}
