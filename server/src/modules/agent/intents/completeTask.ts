import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { extractRecord, listTaskNames } from '../slots/recordName.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { startsWithPastTense } from '../text/pastTense.js';
import { isQuestion, type Intent } from './intent.js';
import { resolveTaskId } from './questions.js';
import { TASK_LIST } from './taskWords.js';

const DONE = defineWords('done, complete, completed, finished, sorted, handled');
const CROSS_VERB = defineWords('cross, tick, check, scratch, strike, mark');
const FINISH_VERB = defineWords(
  'finished, finished with, completed, done with, wrapped up, took care of, dealt with',
);

const REQUEST = definePattern(
  `^ (mark|set) ... ${DONE} $`,
  `(^|so|and) ${CROSS_VERB} ... off`,
  `^ (complete|finish|close) (the|a|my)? task`,
);
const REPORT = definePattern(
  `^ (i|we)? (have|am)? (just|finally|already|all)* (${FINISH_VERB}|complete (?! ... (by|on|at|tomorrow|next)))`,
);
const STATUS = definePattern(`${DONE} now? $`, `^ i? have? (did|done)`);
const REQUEST_WORDS = definePattern(
  `(off of?|on|from) (my|the)? ${TASK_LIST}`,
  `(^ (?= ${CROSS_VERB} ... off)|so|and) ${CROSS_VERB}`,
  `^ (mark|set|close)`,
  `${FINISH_VERB}|${DONE}|off|task|finally|already|all|now|today|yesterday|earlier|this morning`,
);

function extractTask(message: Message, context: AgentContext) {
  message.consumeAll(REQUEST_WORDS);
  return extractRecord(message, listTaskNames(context));
}

function extractDetails(message: Message, context: AgentContext): Slots {
  const { id, candidateIds } = extractTask(message, context);
  return { taskId: id, candidateIds };
}

export const completeTaskIntent: Intent<'complete_task'> = {
  type: 'complete_task',
  isRequested: (message) => message.has(REQUEST),

  isImplied(message, context) {
    if (message.has(REPORT)) return true;
    return (
      (message.has(STATUS) || startsWithPastTense(message)) &&
      extractTask(message, context).isConfident
    );
  },

  parseRequest: extractDetails,
  parseFollowUp: extractDetails,

  resolveSlots(slots, context) {
    const taskId = resolveTaskId(slots, context, 'Which task did you finish?');
    return isQuestion(taskId) ? taskId : { taskId };
  },
};
