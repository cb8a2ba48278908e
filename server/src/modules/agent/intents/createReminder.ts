import { extractSchedule, hasSchedule } from '../slots/schedule.js';
import { extractTitle } from '../slots/title.js';
import { CREATE_VERB, DESIRE, OBLIGATION } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { resolveSeries, resolveTitle } from './questions.js';

const WHEN_SUGGESTIONS = ['In 1 hour', 'Tomorrow at 9 am', 'Tomorrow at 6 pm'];

const ALERT_VERB = defineWords('notify, alert, ping, nudge, warn, buzz, wake, prompt');
const ALERT_NOUN = defineWords('notification, alert, alarm, heads up, notice');
const QUALIFIER = defineWords(
  'a, an, the, another, me, up, new, quick, daily, weekly, monthly, yearly, recurring, repeating, calendar, event, meeting, MASK',
);
const SET = `((${DESIRE}|${OBLIGATION})? (${CREATE_VERB}|send|give|get|have|place)|${DESIRE}|how about|new)`;

const REQUEST_SOURCES = [
  '(remember to)? remind (me|us|myself)',
  'remind (?= to|about|at|in|MASK)|^ remind',
  `${DESIRE}? (be|get) (reminded|notified|alerted)`,
  `${SET} ${QUALIFIER}* (reminder|(?<! the) reminders) ${ALERT_NOUN}? (?! list)`,
  `^ ${QUALIFIER}* reminder (?! list)`,
  `^ (${DESIRE}|${OBLIGATION}) remember`,
  '^ remember to (?! add|put)',
  '(i? (do|must|can|should) not|never) (let me|want to)? forget',
  'as? a new? reminder (?! list|email)',
  'i? need reminding',
];
const ALERT_SOURCES = [
  `${ALERT_VERB} me up?`,
  `${SET} ${QUALIFIER}* ${ALERT_NOUN}`,
  '^ let me know (?= to)',
  '^ tell me (?= to|every|later|MASK)',
];
const REQUEST = definePattern(...REQUEST_SOURCES);
const LABEL = definePattern(`^ (remind me|${SET}? ${QUALIFIER}* reminder)`);
const ALERT_REQUEST = definePattern(...ALERT_SOURCES);
const ANY_REQUEST = definePattern(
  `(and|so)? (can you)? please? (${[...REQUEST_SOURCES, ...ALERT_SOURCES].join('|')})`,
);
/** Alerts about the outside world, which the app cannot observe. */
const EXTERNAL_TOPIC = definePattern(
  defineWords(
    'news, weather, stock, stocks, price, traffic, bank, travel, traveling, travelling, email, emails, replies, posts, card, me (when|if) (the|my|there|someone)',
  ),
);
const DEFAULT_TITLES = { 'Wake up': definePattern('wake me'), Alarm: definePattern('alarm') };
const REPEATED_REQUEST = definePattern('^ to (remind me|set a reminder)');
const LEADING_OBLIGATION = definePattern(`^ that? (${OBLIGATION}|i have (?= a|an))`);

export function hasReminderLabel(message: Message): boolean {
  return message.has(LABEL);
}

export const createReminderIntent: Intent<'create_reminder'> = {
  type: 'create_reminder',

  isRequested: (message) =>
    message.has(REQUEST) || (message.has(ALERT_REQUEST) && !message.has(EXTERNAL_TOPIC)),

  parseRequest(message, context) {
    const schedule = extractSchedule(message, context);
    const defaultTitle = message.findKey(DEFAULT_TITLES);
    message.consume(ANY_REQUEST);
    message.consume(REPEATED_REQUEST);
    message.consume(LEADING_OBLIGATION);
    return { ...schedule, title: extractTitle(message) ?? defaultTitle };
  },

  parseFollowUp: (message, context, { slots }) => extractSchedule(message, context, slots),

  resolveSlots(slots, context) {
    const title = resolveTitle(slots, 'What should I remind you about?');
    if (isQuestion(title)) return title;
    if (!hasSchedule(slots))
      return { slot: 'time', reply: 'When should I remind you?', suggestions: WHEN_SUGGESTIONS };
    if (!slots.time)
      return { slot: 'time', reply: 'At what time?', suggestions: ['9 am', 'Noon', '6 pm'] };
    const series = resolveSeries(slots, context);
    if (isQuestion(series)) return series;
    const fireAt = `${series.startDate}T${slots.time}`;
    if (fireAt <= context.now && !slots.recurrence) {
      return {
        slot: 'time',
        reply: 'That time has passed. When should I remind you?',
        suggestions: WHEN_SUGGESTIONS,
      };
    }
    return { title, fireAt, repeatRule: series.repeatRule };
  },
};
