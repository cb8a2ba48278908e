import { addDays, addMinutes, formatTime, getToday } from '../localTime.js';
import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import type { Message } from '../text/message.js';
import { definePattern } from '../text/pattern.js';
import { extractDate } from './date.js';
import { DURATION, extractDuration } from './duration.js';
import { extractRecurrence } from './recurrence.js';
import { extractTime } from './time.js';
import { extractUnparsedDate, extractUnparsedSchedule } from './unparsedSchedule.js';

const MAX_DELAY_SEC = 366 * 24 * 60 * 60;
/** "Make it 7" after 18:00 means 19:00. */
const MAX_CORRECTION_HOURS = 3;
const LENGTH_UNITS = ['day', 'week', 'month', 'year'] as const;

const DELAY = definePattern(`in? ${DURATION} from now`, `(in|after) about? ${DURATION} time?`);
const UNTIL = definePattern('until|till|til|through|ending');
const REPEAT_COUNT = definePattern('for? (?! 0) (?<count> INTEGER) times (?! a|per|each)');
const REPEAT_LENGTH = definePattern(
  `for (the next)? (?<count> INTEGER|a|(?<= next)) (?<unit> ${LENGTH_UNITS.map((unit) => `${unit}|${unit}s`).join('|')})`,
);
const LONE_MERIDIEM = definePattern('^ (am|pm) $');
const ALL_DAY = definePattern('all day|no time|any time|anytime');
const NO_REPEAT = definePattern('(just|only) once|no repeat|do not repeat|1 off');

function extractRepeatEnd(message: Message, context: AgentContext): Slots {
  const until = message.find(UNTIL);
  if (until) {
    const tail = message.slice(until.end);
    const repeatUntil = extractDate(tail, context, 'future');
    const lastIndex = tail.words.findLastIndex((word, index) => word !== message.words[index]);
    const isAdjacent = tail.words[until.end] !== message.words[until.end];
    if (!repeatUntil || !isAdjacent) return {};
    message.mask({ start: until.start, end: lastIndex + 1 });
    return { repeatUntil };
  }
  const length = message.consume(REPEAT_LENGTH)?.groups;
  const unit = LENGTH_UNITS.find((candidate) => length?.unit?.startsWith(candidate));
  if (unit) return { repeatLength: { count: Number(length?.count) || 1, unit } };
  return { repeatCount: Number(message.consume(REPEAT_COUNT)?.groups.count) || undefined };
}

function extractDelay(message: Message, { now }: AgentContext): Slots | undefined {
  const delaySec = extractDuration(message.clone(), DELAY);
  if (delaySec === undefined || delaySec > MAX_DELAY_SEC) return undefined;
  message.consume(DELAY);
  const [date, time] = addMinutes(now, Math.ceil(delaySec / 60)).split('T');
  return { date, time };
}

/** Reads a lone "am" or "pm" as a correction of `time`. */
function extractMeridiemChange(message: Message, time: string): string | undefined {
  const meridiem = message.consume(LONE_MERIDIEM)?.phrase;
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return meridiem && formatTime((hour % 12) + (meridiem === 'pm' ? 12 : 0), minute);
}

/** Chooses between the readings of an hour that has no am or pm. */
function selectTime(times: string[], schedule: Slots, context: AgentContext): string | undefined {
  const { time: previousTime, date = getToday(context), recurrence } = schedule;
  const getDistance = (time: string) =>
    previousTime ? Math.abs(parseInt(time) - parseInt(previousTime)) : Infinity;
  const nearbyTime = times.find((time) => getDistance(time) <= MAX_CORRECTION_HOURS);
  const likeliestTime = nearbyTime ?? times[0];
  const isPast = (time = '') => !recurrence && `${date}T${time}` <= context.now;
  return isPast(likeliestTime)
    ? (times.find((time) => !isPast(time)) ?? likeliestTime)
    : likeliestTime;
}

/** Extracts a future schedule. `previous` holds the slots that a follow-up message amends. */
export function extractSchedule(message: Message, context: AgentContext, previous?: Slots): Slots {
  const correctedTime = previous?.time && extractMeridiemChange(message, previous.time);
  if (correctedTime) return { time: correctedTime };
  const recurrence = previous && message.consume(NO_REPEAT) ? null : extractRecurrence(message);
  const activeRecurrence = recurrence ?? previous?.recurrence;
  const delay = extractDelay(message, context);
  const { times, dayOffset } = extractTime(message, previous !== undefined);
  const repeatEnd = activeRecurrence ? extractRepeatEnd(message, context) : {};
  const impliedDate = dayOffset === undefined ? delay?.date : addDays(getToday(context), dayOffset);
  const date = impliedDate ?? extractDate(message, context, 'future');
  const schedule = {
    time: previous?.time,
    date: date ?? previous?.date,
    recurrence: activeRecurrence,
  };
  const unparsedSchedule = extractUnparsedSchedule(message, Boolean(activeRecurrence));
  // Until the whole schedule is known, it is unknown whether a reading has already passed.
  const clockTime = unparsedSchedule ? times[0] : selectTime(times, schedule, context);
  const time = message.consume(ALL_DAY) ? null : (delay?.time ?? clockTime);
  return {
    recurrence,
    ...repeatEnd,
    date,
    time,
    unparsedSchedule,
  };
}

/** Extracts when something happened. */
export function extractPastMoment(message: Message, context: AgentContext): Slots {
  const { times, dayOffset } = extractTime(message, false);
  const today = getToday(context);
  const date =
    extractDate(message, context, 'past') ??
    (dayOffset === undefined ? undefined : addDays(today, dayOffset));
  return { date, time: times[0], unparsedSchedule: extractUnparsedDate(message) };
}

export function hasSchedule({ date, time, recurrence }: Slots): boolean {
  return Boolean(date ?? time ?? recurrence);
}
