import { TIME_UNIT } from '../text/calendarWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

const SECONDS_BY_INITIAL: Record<string, number> = { h: 3600, m: 60, s: 1 };
const QUANTITIES: Record<string, number> = {
  a: 1,
  an: 1,
  half: 0.5,
  'half a': 0.5,
  'half an': 0.5,
  'a half': 0.5,
  'quarter of an': 0.25,
  'a quarter of an': 0.25,
  'a couple of': 2,
  'a couple': 2,
};
const QUANTITY = `(NUMBER|${defineWords(Object.keys(QUANTITIES).join(','))})`;
const HALF = '(and a half)';
const BARE_MINUTES = `((?<= h|hour) INTEGER (?! ${TIME_UNIT}|am|pm))`;

/** Matches "90 min", "an hour and a half" and "1h 30". */
export const DURATION = `(${QUANTITY} ${HALF}? ${TIME_UNIT} (and? NUMBER ${TIME_UNIT}){0,2} (${HALF}|${BARE_MINUTES})?)`;

const COMPONENT = definePattern(
  `(?<quantity> ${QUANTITY}) (?<leadingHalf> ${HALF})? (?<unit> ${TIME_UNIT})? (?<trailingHalf> ${HALF})?`,
);
const ANY_DURATION = definePattern(`(for|of|in)? ${DURATION}`);

/** Consumes the match of `pattern`, which must contain DURATION, and returns it in seconds. */
export function extractDuration(message: Message, pattern = ANY_DURATION): number | undefined {
  const match = message.find(pattern);
  if (!match) return undefined;
  const phrase = message.slice(match.start, match.end);
  message.mask(match);
  let durationSec = 0;
  for (let part = phrase.consume(COMPONENT); part; part = phrase.consume(COMPONENT)) {
    const { quantity = '', unit = 'minutes', leadingHalf, trailingHalf } = part.groups;
    const count = QUANTITIES[quantity] ?? Number(quantity.replace(',', '.'));
    durationSec +=
      (count + ((leadingHalf ?? trailingHalf) ? 0.5 : 0)) *
      (SECONDS_BY_INITIAL[unit.charAt(0)] ?? 0);
  }
  return Number.isFinite(durationSec) ? Math.round(durationSec) : undefined;
}
