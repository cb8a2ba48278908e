import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { DURATION, extractDuration } from '../slots/duration.js';
import { extractPriority } from '../slots/priority.js';
import { extractProject } from '../slots/project.js';
import { extractRecord, listTerms } from '../slots/recordName.js';
import { extractSchedule, hasSchedule } from '../slots/schedule.js';
import { extractTimeRange } from '../slots/timeRange.js';
import { extractTitle } from '../slots/title.js';
import {
  CREATE_PREFIX,
  DESIRE,
  DETERMINER,
  NAME_INTRODUCER,
  OBLIGATION,
} from '../text/commonWords.js';
import { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { listSuggestions, resolveSeries, resolveTitle } from './questions.js';
import { isServiceRequest } from './serviceRequests.js';
import { ACTION_VERB, CALENDAR, EVENT_NOUN, TASK_LIST, TASK_NOUN } from './taskWords.js';

const MAX_DURATION_MIN = 24 * 60;
const MAX_TERSE_TERM_COUNT = 4;
const MAX_IMPLIED_TERM_COUNT = 6;

const ADD_VERB =
  defineWords(`add, append, tack, log, reserve, put, put down, put in, place, include, insert, enter, throw, stick, pop, mark, mark down, note,
  note down, jot down, write, write down, save, set, set up, create, make, schedule, book, pencil in, block, block off, block out`);
const PLAN_VERB = defineWords(
  'schedule, pencil in, block off, block out, arrange, organize, organise, plan',
);
const INTENTION = `(${DESIRE}|${OBLIGATION}|remember to)`;
const LIST = `(${TASK_LIST}|${CALENDAR})`;
const DESTINATION_SOURCE = `(to|on|onto|in|into) (${DETERMINER} WORD{0,2}?)? ${LIST}`;

const LIST_UPDATE = `update ${DETERMINER} ${LIST} with`;

const TASK_LABEL = definePattern(
  `^ ${CREATE_PREFIX} (MASK|urgent|WORD priority|recurring|repeating|daily|weekly|monthly)* ${TASK_NOUN} item? (?! list)`,
);
const DESTINATION = definePattern(
  `((needs|has) to|should)? (be|go)? (added|put)? ${DESTINATION_SOURCE}`,
  LIST_UPDATE,
  `as a ${TASK_NOUN}`,
);
const REQUEST = definePattern(
  `(^ ${INTENTION}? ${ADD_VERB}|add|put|place|note|added|needs to (be|go)|should (be|go)) ... ${DESTINATION_SOURCE}`,
  `${LIST} ... (add|added|put|create|make|set|schedule)`,
  `${ADD_VERB} a new? calendar|(^|to) calendar (a|invite)`,
  `(mark|update|block|set) ${DETERMINER}? calendar`,
  LIST_UPDATE,
  `^ ${DESIRE} (?! to|${DETERMINER}|all|everything|what|details|information) WORD{1,4} (on|onto) my ${LIST}`,
  `as a ${TASK_NOUN}`,
);
const UNNAMED_LIST = definePattern('(my|the) list $');
const EVENT_REQUEST = definePattern(
  `^ ${INTENTION}? (${ADD_VERB}|${PLAN_VERB}|new|invite|repeat) ... (${EVENT_NOUN}|events|meetings|appointments)`,
  `^ ${INTENTION}? (schedule|pencil me? in|block off|block out) (?! for|today|tomorrow|this|next) WORD`,
  `(add|create|set|set up|schedule) (a|an|this|the) new? (event|meeting|appointment)`,
);
const LEAD_IN = definePattern(
  `^ ${INTENTION}? (add|put (?! out)|create|schedule|set up|pencil in|block (off|out)?|new|(i|we) have got? (?= a|an|my|the))`,
  `^ ${INTENTION}`,
);
const LEADING_ADD_VERB = definePattern(`^ ${INTENTION}? ${ADD_VERB}`, `^ (${DESIRE}|can|could)`);
const TASK_DURATION = definePattern(
  `(for|lasting|takes) ${DURATION}`,
  `^ ${DURATION} $`,
  `(?<= am|pm|CLOCK) ${DURATION} $`,
);
const GENERIC_NOUN = definePattern(
  `^ ${DETERMINER}? new? calendar? (event|item|entry) (?= $|MASK|for|to|that|${NAME_INTRODUCER})`,
);
const ACTIVITY = definePattern(`^ (${OBLIGATION}|${ACTION_VERB}|add|put|plan|block)`, EVENT_NOUN);
const CHORE = definePattern(
  `^ ${OBLIGATION} (buy|call|email|pay|finish|clean|wash|fix|renew|return|pick up|submit|write)`,
  '^ (buy|pick up|drop off|renew|fix|repair|submit|mow|paint)',
);

/** "Can you call Sam today" asks the agent to do it. */
const DELEGATION = definePattern('(can|could|would|will) you|you to');

function extractDetails(message: Message, context: AgentContext, previous?: Slots): Slots {
  const priority = extractPriority(message);
  const timeRange = extractTimeRange(message);
  const durationSec = extractDuration(message, TASK_DURATION);
  return {
    priority,
    durationSec,
    ...extractSchedule(message, context, previous),
    ...timeRange,
    ...extractProject(message, context),
  };
}

export function hasTaskLabel(message: Message): boolean {
  return message.has(TASK_LABEL);
}

export const createTaskIntent: Intent<'create_task'> = {
  type: 'create_task',

  isRequested: (message) =>
    hasTaskLabel(message) ||
    (message.has(REQUEST) && !(message.has(UNNAMED_LIST) && isServiceRequest(message))) ||
    (message.has(EVENT_REQUEST) && !isServiceRequest(message)),

  isImplied(message, context) {
    if (Message.parse(message.source).has(DELEGATION)) return false;
    const details = extractDetails(message, context);
    if (details.date !== undefined && `${details.date}T23:59` < context.now) return false;
    const termCount = listTerms(message).length;
    if (termCount > MAX_IMPLIED_TERM_COUNT) return false;
    const isTerseEntry =
      Boolean(details.recurrence ?? (details.date && details.time)) &&
      termCount > 0 &&
      termCount <= MAX_TERSE_TERM_COUNT;
    const hasDetails = hasSchedule(details) || Boolean(details.projectId ?? details.priority);
    return isTerseEntry || message.has(hasDetails ? ACTIVITY : CHORE);
  },

  parseRequest(message, context) {
    const hasDestination = message.consume(DESTINATION) !== undefined;
    const details = extractDetails(message, context);
    if (!message.consume(TASK_LABEL)) message.consume(hasDestination ? LEADING_ADD_VERB : LEAD_IN);
    message.consume(GENERIC_NOUN);
    return { ...details, title: extractTitle(message) };
  },

  parseFollowUp(message, context, { slots, pendingSlot }) {
    if (pendingSlot === 'projectId')
      return { projectId: extractRecord(message, context.projects).id };
    return extractDetails(message, context, slots);
  },

  resolveSlots(slots, context) {
    const title = resolveTitle(slots, 'What’s the task?');
    if (isQuestion(title)) return title;
    if (slots.projectId === null) {
      return {
        slot: 'projectId',
        reply: 'Which project is it for?',
        suggestions: [...listSuggestions(context.projects, slots), 'No project'],
      };
    }
    const durationMin =
      slots.durationSec === undefined ? undefined : Math.ceil(slots.durationSec / 60);
    if (durationMin !== undefined && (durationMin < 1 || durationMin > MAX_DURATION_MIN)) {
      return {
        slot: 'durationSec',
        reply: 'A task lasts from a minute to 24 hours. How long is it?',
        suggestions: ['30 minutes', '1 hour'],
      };
    }
    const series = resolveSeries(slots, context);
    if (isQuestion(series)) return series;
    return {
      title,
      dueAt: hasSchedule(slots) ? `${series.startDate}T${slots.time ?? '00:00'}` : null,
      isAllDay: hasSchedule(slots) && !slots.time,
      durationMin,
      priority: slots.priority ?? 0,
      projectId: context.projects.find(({ id }) => id === slots.projectId)?.id ?? null,
      repeatRule: series.repeatRule,
    };
  },
};
