import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { extractRecord, listTaskNames } from '../slots/recordName.js';
import { extractSchedule, hasSchedule } from '../slots/schedule.js';
import { DATE_UNIT, TIME_UNIT } from '../text/calendarWords.js';
import { DESIRE, OBLIGATION } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { resolveTaskId } from './questions.js';
import { EVENT_NOUN } from './taskWords.js';

const POSTPONE_VERB = defineWords('reschedule, postpone, defer, put off, push back, bring forward');
const MOVE_VERB = defineWords(
  'move, moved, push, pushed, shift, bump, change, switch, delay, snooze',
);
const LEAD_IN = `^ (${DESIRE}|${OBLIGATION})?`;

const REQUEST = definePattern(`${LEAD_IN} ${POSTPONE_VERB}`);
const POSSIBLE_REQUEST = definePattern(
  `${LEAD_IN} ${MOVE_VERB}`,
  '(is|was|got|has been|has)? (moved|pushed|postponed|rescheduled) (?= to)',
  'is now|^ do (?= ... instead)',
);
const TASK_TOPIC = definePattern(`task|${EVENT_NOUN}`, '^ (move|push)');
const OLD_SCHEDULE = definePattern('from WORD{1,3}? (?= to)');
const NEW_SCHEDULE = definePattern('(to|until|till|for) (?! ... (to|until|till))');
/** The context has no due dates, so an offset from the current one cannot be resolved. */
const RELATIVE_SHIFT = definePattern(
  `(by|back|forward) by? (NUMBER|a|an) (${DATE_UNIT}|${TIME_UNIT})`,
);
const FILLER = definePattern(
  'task|back|forward|over|instead|until|till|due? date|deadline|the time',
);

function extractDetails(message: Message, context: AgentContext, previous: Slots = {}): Slots {
  message.consume(RELATIVE_SHIFT);
  const { date, time, recurrence, unparsedSchedule } = extractSchedule(message, context, previous);
  message.consumeAll(FILLER);
  const { id, candidateIds } = extractRecord(message, listTaskNames(context));
  // A proposal cannot change how a task repeats, so the intent asks for one date.
  const schedule = recurrence ? {} : { date, time };
  return { ...schedule, unparsedSchedule, taskId: id, candidateIds };
}

function parseRequest(message: Message, context: AgentContext): Slots {
  if (!message.consume(REQUEST)) message.consume(POSSIBLE_REQUEST);
  message.consume(OLD_SCHEDULE);
  // In "move tomorrow's review to Friday", only the part after "to" is the new schedule.
  const separator = message.find(NEW_SCHEDULE);
  const target =
    separator && extractDetails(message.slice(separator.end), { ...context, openTasks: [] });
  if (!target || !hasSchedule(target)) return extractDetails(message, context);
  const subject = message.slice(0, separator.start);
  // The name is tried first, because one such as "Weekly review" contains a schedule word.
  const { id } = extractRecord(subject.clone(), listTaskNames(context));
  if (id) return { ...target, taskId: id };
  const { taskId, candidateIds } = extractDetails(subject, context);
  return { ...target, taskId, candidateIds };
}

export const rescheduleTaskIntent: Intent<'reschedule_task'> = {
  type: 'reschedule_task',

  isRequested(message, context) {
    if (message.has(REQUEST)) return true;
    if (!message.has(POSSIBLE_REQUEST)) return false;
    const hasTaskTopic = message.has(TASK_TOPIC);
    const slots = parseRequest(message, context);
    return (
      slots.taskId !== undefined ||
      (hasSchedule(slots) && (hasTaskTopic || slots.candidateIds !== undefined))
    );
  },

  parseRequest,
  parseFollowUp: (message, context, { slots }) => extractDetails(message, context, slots),

  resolveSlots(slots, context) {
    const taskId = resolveTaskId(slots, context, 'Which task should I move?');
    if (isQuestion(taskId)) return taskId;
    const { date = null, time = null } = slots;
    if (date ?? time) return { taskId, date, time };
    return {
      slot: 'date',
      reply: 'Which day or time should I move it to?',
      suggestions: ['Today', 'Tomorrow', 'Next Monday'],
    };
  },
};
