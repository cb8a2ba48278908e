import type { Slots } from '../schemas/draftSchema.js';
import { MONTH } from '../text/calendarWords.js';
import { Message } from '../text/message.js';
import { definePattern } from '../text/pattern.js';
import { extractTime } from './time.js';

const MAX_RANGE_SEC = 12 * 60 * 60;

const TIME = '(CLOCK|INTEGER) (am|pm)?';
const EXPLICIT_TIME = '(CLOCK|INTEGER) (am|pm)|CLOCK';
const WORDED_RANGES = [
  definePattern(
    `(from|between) (?<first> ${TIME}) (to|until|till|and) (?<last> ${TIME}) (?! ${MONTH})`,
  ),
  definePattern(`at? (?<! ${MONTH}) (?<first> ${TIME}) (to|until|till) (?<last> ${EXPLICIT_TIME})`),
];
const HYPHENATED_RANGE = definePattern(
  `(at|from)? (?<! ${MONTH}) (?<first> ${TIME}) (?<last> ${EXPLICIT_TIME})`,
);

function listTimes(phrase = ''): string[] {
  return extractTime(Message.parse(phrase), true).times;
}

function countSeconds(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`) / 1000;
}

/** Reads "from 2 to 4" and "9-10:30am" as a start time and a duration. */
export function extractTimeRange(message: Message): Slots | undefined {
  const hyphenated = message.find(HYPHENATED_RANGE);
  const hasHyphen = hyphenated && /[-–]/.test(message.getTypedText(hyphenated));
  const match = hasHyphen
    ? hyphenated
    : WORDED_RANGES.map((pattern) => message.find(pattern)).find(Boolean);
  if (!match) return undefined;
  const range = listTimes(match.groups.first)
    .flatMap((time) =>
      listTimes(match.groups.last).map((endTime) => ({
        time,
        durationSec: countSeconds(endTime) - countSeconds(time),
      })),
    )
    .find(({ durationSec }) => durationSec > 0 && durationSec <= MAX_RANGE_SEC);
  if (range) message.mask(match);
  return range;
}
