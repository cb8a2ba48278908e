import { ALL_WEEKDAYS, getToday } from '../localTime.js';
import type { Slots } from '../schemas/draftSchema.js';
import { extractRecurrence, extractWeekdays } from '../slots/recurrence.js';
import { extractTime } from '../slots/time.js';
import { extractTitle } from '../slots/title.js';
import { extractUnparsedSchedule } from '../slots/unparsedSchedule.js';
import { CREATE_VERB, DESIRE } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { resolveTitle } from './questions.js';

const MAX_TARGET_PER_DAY = 99;

const BUILD_VERB = `(${CREATE_VERB}|${defineWords('build, form, track, start tracking, get into, get in, develop, pick up')})`;
const LABEL = definePattern(
  `^ ${DESIRE}? ${BUILD_VERB}? (a|the|another)? new? (daily|weekly|MASK)* habit (?! streak|streaks)`,
  '(and? make (it|this|that)|as|into) a new? (daily|MASK)? habit',
  'to my? habits',
  '(?<= (make|add|create|start|track|new) ...) a? (daily|MASK)? habit',
);
const LEAD_IN = definePattern(
  `^ ${DESIRE}? (add|track|start tracking|start|turn|create|new|make (?! my|the|bed))?`,
);
const ASPIRATION = definePattern(
  `^ (i? (want|would like) to (?! know|hear|see|be)|track|start tracking)`,
);
const TIMES = '(once|twice|(?<count> INTEGER) (times|x))';
const DAILY_TARGET = definePattern(`${TIMES} ((a|per) day|(?= daily|every|each|on)|$)`);
const WEEKLY_TARGET = definePattern(`(${TIMES}|INTEGER days) (a|per|each|every)? week`);
const REMINDER_WORDS = definePattern('and? remind me|with a? reminder');
const PER_DAY = definePattern('(a|per) day', '(starting|from) (today|now)');

function extractDetails(message: Message, isFollowUp: boolean): Slots {
  const hasWeeklyTarget = message.consume(WEEKLY_TARGET) !== undefined;
  const target = message.consume(DAILY_TARGET);
  message.consumeAll(PER_DAY);
  message.consume(REMINDER_WORDS);
  let recurrence = extractRecurrence(message);
  const weekdays = recurrence ? undefined : extractWeekdays(message);
  if (weekdays ?? hasWeeklyTarget) recurrence ??= { frequency: 'weekly', interval: 1, weekdays };
  return {
    recurrence,
    targetPerDay:
      target && Number(target.groups.count ?? (target.phrase.startsWith('twice') ? 2 : 1)),
    time: extractTime(message, isFollowUp).times[0],
    unparsedSchedule: extractUnparsedSchedule(message, true),
  };
}

export const createHabitIntent: Intent<'create_habit'> = {
  type: 'create_habit',

  isRequested: (message) => message.has(LABEL),

  isImplied(message) {
    if (!message.has(ASPIRATION)) return false;
    const isDaily = message.has(PER_DAY);
    const { recurrence } = extractDetails(message, false);
    return isDaily || recurrence?.frequency === 'daily' || recurrence?.frequency === 'weekly';
  },

  parseRequest(message) {
    const details = extractDetails(message, false);
    if (message.consume(LABEL)?.start !== 0) message.consume(LEAD_IN);
    return { ...details, title: extractTitle(message) };
  },

  parseFollowUp: (message) => extractDetails(message, true),

  resolveSlots(slots, context) {
    const name = resolveTitle(slots, 'What’s the habit?');
    if (isQuestion(name)) return name;
    const { frequency = 'daily', interval = 1, weekdays: namedDays } = slots.recurrence ?? {};
    const weekdays = frequency === 'daily' ? ALL_WEEKDAYS : namedDays;
    if (!weekdays || interval > 1 || frequency === 'monthly') {
      return {
        slot: 'recurrence',
        reply: 'A habit repeats on the same days each week. Which days?',
        suggestions: ['Every day', 'Weekdays', 'Mon, Wed and Fri', 'Weekends'],
      };
    }
    const { targetPerDay = 1 } = slots;
    if (targetPerDay < 1 || targetPerDay > MAX_TARGET_PER_DAY) {
      return {
        slot: 'targetPerDay',
        reply: `How many times a day, from 1 to ${MAX_TARGET_PER_DAY}?`,
        suggestions: ['Once a day', 'Twice a day'],
      };
    }
    return {
      name,
      weekdays,
      targetPerDay,
      reminderTime: slots.time ?? null,
      startDate: getToday(context),
    };
  },
};
