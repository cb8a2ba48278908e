import type { Amount } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { DATE_UNIT, MONTH, TIME_UNIT } from '../text/calendarWords.js';
import type { Message, Span } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { readCurrency } from './currency.js';
import { parseDecimal } from './decimal.js';
import { listMentions } from './recordName.js';

type Candidate = Span & { amount: Amount; score: number };

const MEASURE = defineWords(
  'am, pm, oclock, times, x, percent, km, miles, kg, litres, liters, pages, steps, people',
);
const NON_AMOUNT = definePattern(
  `NUMBER (${MEASURE}|${TIME_UNIT}|days|weeks|months|years)`,
  `1 ${DATE_UNIT}`,
  '(at|every|half past|quarter past|quarter to|at half) INTEGER',
  '(?<! came|put|paid) (in|since|during) YEAR',
  `(between|and|until|since) INTEGER ${MONTH}`,
);
const DAY_AND_MONTH = definePattern(`(?<day> INTEGER|ORDINAL) of? ${MONTH} YEAR?`);
const MONTH_AND_DAY = definePattern(`${MONTH} (?<day> INTEGER|ORDINAL) YEAR?`);
const DATED_PREPOSITION = definePattern(`on the? INTEGER of? ${MONTH}`);
const TRAILING_DATE_CUE = definePattern(`(at|${MONTH}) $`);
const PRICE_CUE = new Set(
  'spent spend paid for cost costs was of to total received earned'.split(' '),
);
const CENT_WORDS = new Set(['cent', 'cents', 'p', 'pence']);
const MAX_DAY_OF_MONTH = 31;
/** A plural noun after a number, or a single digit, suggests a quantity, as in "2 coffees 7". */
const SCORES = { currency: 10, fraction: 4, priceCue: 2, pluralNoun: -1, singleDigit: -3 };

/** Returns a copy of `message` without the numbers of a name, a date, a time or a measure. */
function maskNonAmounts(message: Message, { accounts }: AgentContext): Message {
  const remainder = message.clone();
  const numberedAccounts = accounts.filter(({ name }) => /\b\d/.test(name));
  for (const mention of listMentions(message, numberedAccounts)) {
    if (mention.isFullName) remainder.mask(mention);
  }
  remainder.consumeAll(NON_AMOUNT);
  const patterns = remainder.has(DATED_PREPOSITION)
    ? [DAY_AND_MONTH]
    : [MONTH_AND_DAY, DAY_AND_MONTH];
  for (const pattern of patterns) {
    const match = remainder.find(pattern);
    if (match && parseInt(match.groups.day ?? '') <= MAX_DAY_OF_MONTH) remainder.mask(match);
  }
  return remainder;
}

/** Reads "12.50", "twelve fifty", "1 200" and "2.5k". */
function readNumber(message: Message, start: number, locale: string) {
  const { words } = message;
  let numeral = words[start] ?? '';
  let end = start + 1;
  const isGroupStart = /^\d{1,3}$/.test(numeral) && !message.slice(0, start).has(TRAILING_DATE_CUE);
  while (
    isGroupStart &&
    /^\d{3}([.,]\d\d?)?$/.test(words[end] ?? '') &&
    /^\s$/.test(message.getSeparatorBefore(end))
  ) {
    numeral += words[end++];
  }
  const isSpokenPrice =
    /^\d\d? [1-9]\d$/.test(`${numeral} ${words[end]}`) &&
    !/\d/.test(message.getTypedText({ start, end: end + 1 }));
  if (isSpokenPrice) return { decimal: `${numeral}.${words[end]}`, end: end + 1 };
  const decimal = parseDecimal(numeral, locale);
  if (decimal === undefined) return undefined;
  if (words[end] !== 'k') return { decimal, end };
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return { decimal: integerDigits + fractionDigits.padEnd(3, '0').slice(0, 3), end: end + 1 };
}

/** Reads the "and 50 cents" of "12 euros and 50 cents", and the "50" that ends "12 euros 50". */
function readCents(words: string[], start: number) {
  const index = words[start] === 'and' ? start + 1 : start;
  const digits = words[index] ?? '';
  if (!/^\d\d?$/.test(digits)) return undefined;
  if (CENT_WORDS.has(words[index + 1] ?? ''))
    return { digits: digits.padStart(2, '0'), end: index + 2 };
  const isLast = [undefined, 'on', 'for', 'from'].includes(words[index + 1]);
  return index === start && digits.length === 2 && isLast ? { digits, end: index + 1 } : undefined;
}

function readSign(message: Message, index: number): Amount['sign'] {
  const separator = message.getSeparatorBefore(index);
  if (separator.endsWith('+')) return '+';
  const isMinusSign = (index === 0 ? /[-−]$/ : /\s[-−]$/).test(separator);
  return isMinusSign || message.words[index - 1] === 'minus' ? '-' : undefined;
}

function readCandidate(
  message: Message,
  index: number,
  context: AgentContext,
): Candidate | undefined {
  const number = readNumber(message, index, context.locale);
  if (!number) return undefined;
  const { words } = message;
  const { decimal, end } = number;
  const sign = readSign(message, index);
  if (CENT_WORDS.has(words[end] ?? '') && /^\d\d?$/.test(decimal)) {
    return {
      start: index,
      end: end + 1,
      amount: { decimal: `0.${decimal.padStart(2, '0')}` },
      score: SCORES.currency,
    };
  }
  const currency = readCurrency(message, end, context);
  if (currency) {
    const cents = decimal.includes('.') ? undefined : readCents(words, end + 1);
    const amount = { decimal: cents ? `${decimal}.${cents.digits}` : decimal, sign, currency };
    return { start: index, end: cents?.end ?? end + 1, amount, score: SCORES.currency };
  }
  const leadingCurrency = readCurrency(message, index - 1, context);
  if (leadingCurrency && !/^\d/.test(words[index - 2] ?? '')) {
    return {
      start: index - 1,
      end,
      amount: { decimal, sign, currency: leadingCurrency },
      score: SCORES.currency,
    };
  }
  if (message.getTypedText({ start: index, end }).toLowerCase() === 'one') return undefined;
  const score =
    (decimal.includes('.') ? SCORES.fraction : 0) +
    (PRICE_CUE.has(words[index - 1] ?? '') ? SCORES.priceCue : 0) +
    (words[end]?.endsWith('s') ? SCORES.pluralNoun : 0) +
    (decimal.length === 1 ? SCORES.singleDigit : 0);
  return { start: index, end, amount: { decimal, sign }, score };
}

/** Returns the numbers that could be money, the likeliest first. */
export function listAmounts(message: Message, context: AgentContext): Candidate[] {
  const remainder = maskNonAmounts(message, context);
  const candidates: Candidate[] = [];
  message.words.forEach((word, index) => {
    if (!/^[\d.]/.test(word) || index < (candidates.at(-1)?.end ?? 0)) return;
    const candidate = readCandidate(message, index, context);
    if (candidate && (candidate.amount.currency || remainder.words[index] === word))
      candidates.push(candidate);
  });
  return candidates.sort((left, right) => right.score - left.score);
}

/** True for "lunch 12 and coffee 4", but not for "paid 12 for lunch and 2 coffees". */
function isPriceList({ words }: Message, left: Span, right: Span): boolean {
  const gap = words.slice(Math.min(left.end, right.end), Math.max(left.start, right.start));
  return gap[0] === 'and';
}

/** Returns undefined when two numbers are equally likely, so that the intent asks. */
export function extractAmount(message: Message, context: AgentContext): Amount | undefined {
  const [best, runnerUp] = listAmounts(message, context);
  if (!best || best.score === runnerUp?.score || (runnerUp && isPriceList(message, best, runnerUp)))
    return undefined;
  message.mask(best);
  return best.amount;
}
