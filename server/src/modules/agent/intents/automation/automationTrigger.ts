import { recurrenceSchema, type Slots } from '../../schemas/draftSchema.js';
import type { ProposalFields } from '../../schemas/proposalSchemas.js';
import { extractMonthDay, extractRecurrence, extractWeekdays } from '../../slots/recurrence.js';
import { extractTime } from '../../slots/time.js';
import { extractUnparsedSchedule } from '../../slots/unparsedSchedule.js';
import type { Message } from '../../text/message.js';
import type { Question } from '../intent.js';

export type Trigger = ProposalFields<'create_automation'>['trigger'];

const DEFAULT_TIME = '09:00';
const SCHEDULE_SUGGESTIONS = ['Every day', 'Every Monday', 'Every month on the 1st'];
const EVENT_SUGGESTIONS = [
  'When I spend over 100',
  'When I complete a task',
  'When I miss a habit',
];

/** An automation has no start or end date, so either is left as `unparsedSchedule`. */
export function extractTriggerSchedule(message: Message): Slots {
  const recurrence = extractRecurrence(message);
  return {
    recurrence,
    time: extractTime(message, false).times[0],
    unparsedSchedule: extractUnparsedSchedule(message, true),
  };
}

/** Reads "Friday" or "the 15th" as the day of the schedule in `slots`. */
export function extractTriggerDay(message: Message, { recurrence }: Slots): Slots['recurrence'] {
  if (!recurrence || extractRecurrence(message.clone())) return undefined;
  const weekdays = recurrence.frequency === 'weekly' ? extractWeekdays(message) : undefined;
  const monthDay = recurrence.frequency === 'monthly' ? extractMonthDay(message) : undefined;
  return (weekdays ?? monthDay)
    ? recurrenceSchema.safeParse({
        frequency: recurrence.frequency,
        interval: 1,
        weekdays,
        monthDay,
      }).data
    : undefined;
}

export function resolveTrigger({
  eventType,
  unparsedCondition,
  recurrence,
  time,
}: Slots): Trigger | Question {
  if (unparsedCondition) {
    return {
      slot: 'eventType',
      reply: `I didn’t understand all of “${unparsedCondition}”. When should it run?`,
      suggestions: EVENT_SUGGESTIONS,
    };
  }
  if (!recurrence) {
    return eventType
      ? { type: eventType }
      : {
          slot: 'eventType',
          reply: 'When should it run?',
          suggestions: [...SCHEDULE_SUGGESTIONS, ...EVENT_SUGGESTIONS],
        };
  }
  const { frequency, interval, weekdays, monthDay, weekdayPosition } = recurrence;
  if (frequency === 'yearly' || interval > 1 || weekdayPosition) {
    return {
      slot: 'recurrence',
      reply: 'An automation runs daily, weekly or on a day of the month. Which should it be?',
      suggestions: SCHEDULE_SUGGESTIONS,
    };
  }
  if (frequency === 'weekly' && !weekdays)
    return {
      slot: 'recurrence',
      reply: 'On which day of the week?',
      suggestions: ['Monday', 'Friday', 'Sunday'],
    };
  if (frequency === 'monthly' && !monthDay)
    return {
      slot: 'recurrence',
      reply: 'On which day of the month?',
      suggestions: ['The 1st', 'The 15th', 'The last day'],
    };
  return {
    type: 'schedule',
    frequency,
    weekdays: weekdays ?? [1],
    dayOfMonth: monthDay ?? 1,
    time: time ?? DEFAULT_TIME,
  };
}
