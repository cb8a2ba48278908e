import { formatTime } from '../localTime.js';
import { DATE_UNIT, DAY_PART, MONTH, TIME_UNIT, WEEKDAY } from '../text/calendarWords.js';
import type { Groups, Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

/** `times` lists the readings of the phrase, the likeliest first: "at 6" is 18:00 or 06:00. */
type TimeReading = { times: string[]; dayOffset?: number };

const NAMED_TIMES: Record<string, string> = {
  morning: '09:00',
  noon: '12:00',
  midday: '12:00',
  lunchtime: '12:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '20:00',
  tonight: '20:00',
  bedtime: '22:00',
  midnight: '00:00',
};
const FIRST_MORNING_HOUR = 7;

const PREPOSITION = '((at|by|for|from|around|before) (about|around)?)';
const HOUR = '(?<hour> CLOCK|NUMBER) (?<minute> INTEGER)?';
const NOT_A_QUANTITY = `(?! ${TIME_UNIT}|${DATE_UNIT}|${MONTH} (?! INTEGER|ORDINAL)|times|percent)`;
const CLOCK_PATTERNS = [
  `${PREPOSITION}? a? (?<fraction> half past|quarter past|quarter to|(?<= at) half) (?<hour> INTEGER) (?<meridiem> am|pm)?`,
  `${PREPOSITION} ${HOUR} (?<meridiem> am|pm|oclock)`,
  `${PREPOSITION}? (?<hour> CLOCK|NUMBER) (?<meridiem> am|pm|oclock)`,
  `${PREPOSITION}? (?<hour> CLOCK)`,
  `(at|by|around) (about|around)? ${HOUR} ${NOT_A_QUANTITY}`,
  `(?<hour> INTEGER) (?= in the ${DAY_PART}|tonight)`,
  `(?<= today|tomorrow|tonight|${WEEKDAY}) (?<hour> INTEGER) $`,
].map((source) => definePattern(source));
const BARE_HOUR = definePattern(`^ to? ${HOUR} (?= $|today|tomorrow|on)`);

const NAMED_TIME = definePattern(
  `${PREPOSITION}? (?<name> noon|midday|midnight|lunchtime|bedtime)`,
);
const DAY_PART_PATTERNS = [
  `${PREPOSITION}? (?<name> tonight)`,
  `${PREPOSITION}? (?<modifier> this|last) (?<name> ${DAY_PART})`,
  `(in the|at|^ (?= ${DAY_PART} $)|(?<= MASK|tomorrow|yesterday|${WEEKDAY})) (?<name> ${DAY_PART}|mornings|afternoons|evenings|nights)`,
].map((source) => definePattern(source));
const ACTIVITIES_BY_MERIDIEM = {
  am: definePattern('wake|get up|breakfast'),
  pm: definePattern(defineWords('dinner, supper, drinks, party, movie, cinema, concert, bed, pub')),
};

function listClockTimes(groups: Groups, impliedMeridiem: string | undefined): string[] {
  const { hour: numeral = '', fraction = '' } = groups;
  const [, hourDigits = '', minuteDigits] = /^(\d\d?)[:.]?(\d\d)?$/.exec(numeral) ?? [];
  const hour = parseInt(hourDigits);
  const fractionMinutes = fraction.startsWith('half')
    ? 30
    : { 'quarter past': 15, 'quarter to': -15 }[fraction];
  const minute = fractionMinutes ?? Number(minuteDigits ?? groups.minute ?? 0);
  if (!(hour <= 23 && minute <= 59)) return [];
  const formatHour = (value: number) =>
    minute < 0 ? formatTime((value + 23) % 24, minute + 60) : formatTime(value, minute);

  const [am, pm] = [formatHour(hour % 12), formatHour((hour % 12) + 12)];
  if (hour > 12 || hour === 0) return [formatHour(hour)];
  if (groups.meridiem === 'am' || groups.meridiem === 'pm') return [{ am, pm }[groups.meridiem]];
  if (hourDigits.startsWith('0')) return [am];
  if (impliedMeridiem) return [impliedMeridiem === 'am' ? am : pm];
  return hour >= FIRST_MORNING_HOUR && hour < 12 ? [am, pm] : [pm, am];
}

function extractDayPart(message: Message): Groups {
  const pattern = DAY_PART_PATTERNS.find((candidate) => message.has(candidate));
  return (pattern && message.consume(pattern)?.groups) ?? {};
}

/** `allowsBareHour` reads "7" as a time, which suits an answer but not a new request. */
export function extractTime(message: Message, allowsBareHour: boolean): TimeReading {
  const { name = '', modifier } = extractDayPart(message);
  const dayPartTime = NAMED_TIMES[name.replace(/s$/, '')];
  const dayOffset = name === 'tonight' ? 0 : { this: 0, last: -1 }[modifier ?? ''];
  const activityMeridiem = message.findKey(ACTIVITIES_BY_MERIDIEM);
  const dayPartMeridiem = name.startsWith('morning') ? 'am' : 'pm';

  for (const pattern of allowsBareHour ? [...CLOCK_PATTERNS, BARE_HOUR] : CLOCK_PATTERNS) {
    const match = message.find(pattern);
    if (!match) continue;
    const times = listClockTimes(match.groups, dayPartTime ? dayPartMeridiem : activityMeridiem);
    if (times.length === 0) break;
    message.mask(match);
    return { times, dayOffset };
  }
  const namedTime = message.consume(NAMED_TIME)?.groups.name;
  const time = NAMED_TIMES[namedTime ?? ''] ?? dayPartTime;
  const isComingMidnight = namedTime === 'midnight' && dayOffset === 0;
  return { times: time ? [time] : [], dayOffset: isComingMidnight ? 1 : dayOffset };
}
