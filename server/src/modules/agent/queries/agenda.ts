import { ACTION_VERB, CALENDAR, EVENT_NOUN, TASK_LIST } from '../intents/taskWords.js';
import { isServiceRequest } from '../intents/serviceRequests.js';
import { getToday } from '../localTime.js';
import { createRange, extractDateRange } from '../slots/dateRange.js';
import { listMentions, listTaskNames, listTerms } from '../slots/recordName.js';
import { definePattern, defineWords } from '../text/pattern.js';
import type { QueryIntent } from './queryIntent.js';

const UPCOMING_DAY_COUNT = 7;

const ENTRIES = defineWords(
  'meetings, appointments, events, engagements, commitments, plans, schedules, deadlines',
);
const PLANNED = defineWords(
  'scheduled, planned, booked, due, overdue, lined up, coming up, upcoming',
);

const TOPIC = definePattern(`${CALENDAR}|${TASK_LIST}|${ENTRIES}`);
const OWN_LIST = definePattern(
  `my WORD? ${CALENDAR}|${TASK_LIST}`,
  '(my|i) ... (reminder|meeting|meetings|appointment|appointments)',
);
const LEADING_ACTION = definePattern(`^ ${ACTION_VERB}`);
const INQUIRY = definePattern(
  `meeting|appointment|event|reminder|task|todo|meet|forget|remember|remind|reminded|${PLANNED}`,
  `(when|what time|what day|what date|where) ... (my|i) ... ${EVENT_NOUN}`,
  `(do i have|have i got|am i having) ... (${EVENT_NOUN}|anything|something)`,
  '(i (have|need|got|am supposed)|left|things|what|anything|there) to (do|get done)',
  `(^|me) (when|what time|what day|what date|is) ... (party|birthday|anniversary|wedding|interview|exam|class|practice)`,
  'am i (free|busy|available|doing|working|supposed)|i have (going on|pending)',
  '(when|what time) (do|am) i',
  '(my|the) (day|week|weekend|morning|afternoon|evening) (look|looking|like|ahead)',
  '^ what is? (next|on|left|on my plate) $',
  '(show|about|is) me? my (day|week|weekend|month)',
);
/** Words that ask about a date without naming a subject, as in "anything going on tomorrow?". */
const OPEN_INQUIRY_WORDS = definePattern(
  defineWords(`what, how, does, anything, something, everything, else, there, up, got, going, happening, doing, look, looks, looking,
  like, show, tell, about, free, busy, important, interesting, plan, will, give, know, overview, things, items, activities, jobs, books, docket, after, before, between, NUMBER, pm`),
);
const OWN_DAY = definePattern('(do|will) i (have|need|work)', 'have i got');
const OTHER_TOPIC = definePattern(
  defineWords(
    'weather, news, train, trains, bus, flight, near, nearby, local, area, town, movie, movies, oil, tires, vacation, pto, holiday, email, emails, alarm, alarms, reservation, card, minimum, around me, close by, uber',
  ),
);
const EVENT = definePattern(`${EVENT_NOUN}|(get|getting) together`);
const OWN_PLAN = definePattern(
  '(am|did|must) i (?! going to)|i have (?! had)|for me|in store|(set|slated|down|pencilled|penciled) (in|for|MASK)',
);
const OUTSTANDING_WORK = definePattern(
  'needs (doing|to be done)|i (forget|forgetting|be doing)|chore|errand|obligations',
);
const REQUEST_TO_KNOW = definePattern('know');
const ADVICE = definePattern('(should|can|could) i (?! be doing)|recipe|wear');
const WHEN = definePattern('when|what (day|date|time)');
const UPCOMING = definePattern('when|next|upcoming|coming|what (day|date|time)');

export const agendaQuery: QueryIntent = {
  isRequested(message, context, isInquiry) {
    if (message.has(OWN_LIST) && isInquiry) return true;
    if (message.has(OTHER_TOPIC)) return false;
    if (message.has(TOPIC)) return isInquiry || !message.has(LEADING_ACTION);
    if (!isInquiry) return false;
    if (message.has(INQUIRY)) return true;
    if (
      message.has(WHEN) &&
      listMentions(message, listTaskNames(context)).some(({ isFullName }) => isFullName)
    )
      return true;
    if (!extractDateRange(message, context, 'future')) return false;
    if (message.has(OWN_DAY)) return true;
    message.consumeAll(OPEN_INQUIRY_WORDS);
    return listTerms(message).length === 0;
  },

  isImplied(message, context) {
    message.consume(REQUEST_TO_KNOW);
    if (message.has(OTHER_TOPIC) || message.has(ADVICE) || isServiceRequest(message)) return false;
    if (message.has(OUTSTANDING_WORK) || (message.has(WHEN) && message.has(EVENT))) return true;
    return (
      extractDateRange(message, context, 'future') !== undefined &&
      (message.has(OWN_PLAN) || message.has(EVENT))
    );
  },

  createAnswer(message, context) {
    const statedRange = extractDateRange(message, context, 'future');
    const dayCount = message.has(UPCOMING) ? UPCOMING_DAY_COUNT : 1;
    const range = statedRange ?? createRange(getToday(context), dayCount, 'day');
    return { reply: 'Here’s what you have planned.', query: { type: 'agenda', range } };
  },
};
