import type { Token } from './tokenize.js';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);

const CARDINAL_VALUES = new Map([
  ...UNITS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const ORDINAL_VALUES = new Map([
  ...ORDINALS.map((word, index) => [word, index + 1] as const),
  ['thirtieth', 30],
]);
const SCALES = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['grand', 1000],
  ['million', 1_000_000],
]);

const NUMBER_WORDS = new Set([
  ...CARDINAL_VALUES.keys(),
  ...ORDINAL_VALUES.keys(),
  ...SCALES.keys(),
]);

/** Reads the longest cardinal at `start`. `end` equals `start` when there is none. */
function readCardinal(tokens: Token[], start: number): { value: number; end: number } {
  let total = 0;
  let group = 0;
  // The bound ends the number before "thirty" in "six thirty".
  let maxAddend = 99;
  let end = start;
  for (; end < tokens.length; end += 1) {
    const word = tokens[end]?.word ?? '';
    const nextWord = tokens[end + 1]?.word ?? '';
    const isMultiplier = end === start && SCALES.has(nextWord) && /^(a|\d+(\.\d)?)$/.test(word);
    const addend = CARDINAL_VALUES.get(word);
    const scale = SCALES.get(word);
    if (isMultiplier) {
      group = word === 'a' ? 1 : Number(word);
    } else if (addend !== undefined && addend <= maxAddend) {
      group += addend;
      maxAddend = addend >= 20 ? 9 : -1;
    } else if (scale !== undefined && group > 0) {
      group = Math.round(group * scale);
      if (scale > 100) [total, group] = [total + group, 0];
      maxAddend = 99;
    } else if (!(
      word === 'and' &&
      end > start &&
      maxAddend === 99 &&
      CARDINAL_VALUES.has(nextWord)
    )) {
      break;
    }
  }
  return { value: total + group, end };
}

function readNumber(tokens: Token[], start: number): { word: string; end: number } | undefined {
  const { value, end } = readCardinal(tokens, start);
  const nextWord = tokens[end]?.word ?? '';
  const ordinal = ORDINAL_VALUES.get(nextWord);
  const isTimeUnit =
    nextWord === 'second' && /^(timer|countdown)$/.test(tokens[end + 1]?.word ?? '');
  if (ordinal !== undefined && !isTimeUnit && [0, 20, 30].includes(value)) {
    return { word: formatOrdinal(value + ordinal), end: end + 1 };
  }
  return end > start ? { word: String(value), end } : undefined;
}

function formatOrdinal(value: number): string {
  const suffix = value > 10 && value < 20 ? undefined : ['th', 'st', 'nd', 'rd'][value % 10];
  return `${value}${suffix ?? 'th'}`;
}

/** Replaces "two hundred" with the token "200", and "twenty first" with "21st". */
export function mergeNumberWords(tokens: Token[]): Token[] {
  // Every record name is tokenized on each request, and few contain a number word.
  if (!tokens.some(({ word }) => NUMBER_WORDS.has(word))) return tokens;
  let nextIndex = 0;
  return tokens.flatMap((token, index) => {
    if (index < nextIndex) return [];
    const number = readNumber(tokens, index);
    if (!number) return token;
    nextIndex = number.end;
    return { ...token, word: number.word, endOffset: (tokens[nextIndex - 1] ?? token).endOffset };
  });
}
