import { DATE_UNIT, EVERY, MONTH, TIME_UNIT, UNAMBIGUOUS_WEEKDAY } from '../text/calendarWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

const UNIT = `(${DATE_UNIT}|${TIME_UNIT})`;
const QUANTITY = '(NUMBER|a few|a couple of?|several|half an|an|a|the)';
const OCCASION =
  defineWords(`work, school, class, lunch, dinner, breakfast, payday, christmas, easter,
  thanksgiving, halloween, ramadan, sunrise, sunset, dawn, dusk`);
/** Up to three words, stopping where the subject of a request starts. */
const TAIL = '((?! to|about|that|add|remind) WORD){0,3}';

const DATE_SOURCES = [
  `on? the? (INTEGER|ORDINAL) of? ${MONTH} YEAR?`,
  `on? ${MONTH} (INTEGER|ORDINAL) YEAR?`,
  'on NUMERIC_DATE',
  '(and the?|on? the) ORDINAL (?= MASK|$|to)',
  'at? (CLOCK (am|pm)?|NUMBER (am|pm))',
  `${QUANTITY} ${UNIT} ago`,
  `(and|or)? on? (tomorrow|yesterday|${UNAMBIGUOUS_WEEKDAY})`,
];
const UNPARSED_DATE = definePattern(
  ...DATE_SOURCES,
  '(?<! for) last (week|month|year)',
  'the other day',
);
const UNPARSED_SCHEDULE = definePattern(
  ...DATE_SOURCES,
  `${EVERY} WORD ${TAIL}`,
  '(?<= MASK) (and|or) at? INTEGER (?= MASK|$|to)',
  `(once|twice|NUMBER times|a few times) (a|an|per) ${UNIT}`,
  `${QUANTITY} ${UNIT} (before|after|early|earlier|prior|ahead|in advance)`,
  `in (${QUANTITY} ${UNIT}|a while|a bit)`,
  `(in|by|during|next|early|mid|late) the? (${MONTH}|spring|summer|autumn|fall|winter)`,
  `(after|before|by) ${OCCASION}`,
  `(on|at) (payday|christmas|easter|sunrise|sunset|dawn|dusk|INTEGER $)`,
  '(sometime|later)? this (week|month)',
  'hourly|bimonthly|sometime|later $',
);
const UNPARSED_REPEAT_LIMIT = definePattern(
  `(until|till|starting|except|excluding|unless|but not|apart from) ${TAIL}`,
  `for (the next)? ${QUANTITY} ${DATE_UNIT}`,
);

function extractPhrase(message: Message, pattern: RegExp): string | undefined {
  const match = message.consume(pattern);
  return match && message.getTypedText(match);
}

/** Returns a phrase that looks like a past date but that no extractor consumed. */
export function extractUnparsedDate(message: Message): string | undefined {
  return extractPhrase(message, UNPARSED_DATE);
}

/** Returns a phrase that looks like part of a schedule but that no extractor consumed. */
export function extractUnparsedSchedule(
  message: Message,
  isRepeating: boolean,
): string | undefined {
  const repeatLimit = isRepeating ? extractPhrase(message, UNPARSED_REPEAT_LIMIT) : undefined;
  return repeatLimit ?? extractPhrase(message, UNPARSED_SCHEDULE);
}
