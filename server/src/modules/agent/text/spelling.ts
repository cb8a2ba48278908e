import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';

const MIN_TRANSPOSITION_LENGTH = 4;
const MIN_EDIT_LENGTH = 6;

/** Maps each space-separated variant to its key. */
export function indexVariants(variantsByKey: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(variantsByKey).flatMap(([key, variants]) =>
      variants.split(' ').map((variant) => [variant, key] as const),
    ),
  );
}

/** Contractions are listed without their apostrophe. */
const EXPANSIONS = indexVariants({
  'what is': 'whats wats',
  'what have': 'whatve',
  'when is': 'whens',
  'where is': 'wheres',
  'how is': 'hows',
  'who is': 'whos',
  'that is': 'thats',
  'it is': 'its',
  'i am': 'im',
  'i have': 'ive',
  'i would': 'id',
  'do not': 'dont',
  'does not': 'doesnt',
  'did not': 'didnt',
  'have not': 'havent hasnt',
  'is not': 'isnt arent aint',
  'was not': 'wasnt werent',
  'can not': 'cant cannot couldnt',
  'will not': 'wont wouldnt',
  'should not': 'shouldnt mustnt',
  'want to': 'wanna',
  'have to': 'gotta',
  'going to': 'gonna',
  'give me': 'gimme',
  'never mind': 'nevermind nvm',

  tomorrow: 'tmrw tmr tmw tomoz tomo tommorow',
  today: 'tdy',
  tonight: 'tonite',
  yesterday: 'yday yest',
  please: 'pls plz',
  thanks: 'thx',
  you: 'u',
  what: 'wat wht',
  next: 'nxt',
  from: 'frm',

  account: 'acct accnt acc',
  appointment: 'appt',
  meeting: 'mtg',
  paid: 'payed',

  habit: 'habbit',
  week: 'wk',
  weeks: 'wks',
  month: 'mo mth',
  year: 'yr',
  balance: 'bal',
  calendar: 'calander',
});

/** Words that decide an intent or a date, and so are worth correcting. */
const KEYWORDS = `tomorrow yesterday today tonight monday tuesday wednesday thursday friday saturday
  january february september october november december weekday weekend minutes month every
  remind reminder calendar schedule appointment meetings transfer transaction expense received
  spent spend bought budget balance account project diary journal habit streak timer stopwatch
  finished completed reschedule automation priority create task euros dollars`.split(/\s+/);

/** Real words that are one edit away from a keyword. */
const KEYWORD_NEIGHBORS = new Set(
  'dairy brought fought sought rewind remand remainder stream steak protect crate cremate expanse collars deceived budge fished competed mondays minuses'.split(
    ' ',
  ),
);

const IRREGULAR_VERBS = indexVariants({
  pay: 'paid',
  buy: 'bought',
  send: 'sent',
  write: 'wrote written',
  take: 'took taken',
  run: 'ran',
  drink: 'drank drunk',
  swim: 'swam',
  eat: 'ate',
  sleep: 'slept',
  make: 'made',
  feed: 'fed',
  meet: 'met',
  ride: 'rode',
  sell: 'sold',
  practice: 'practise practised',
});

function isTransposition(left: string, right: string): boolean {
  const index = left.split('').findIndex((letter, letterIndex) => letter !== right[letterIndex]);
  return (
    left[index] === right[index + 1] &&
    left[index + 1] === right[index] &&
    left.slice(index + 2) === right.slice(index + 2)
  );
}

function omitsInnerVowel(typed: string, expected: string): boolean {
  return [...expected.matchAll(/\B[aeiou]\B/g)].some(
    ({ index }) => expected.slice(0, index) + expected.slice(index + 1) === typed,
  );
}

/** Short words allow only a transposition or a missing vowel, as other edits give real words. */
export function isTypo(typed: string, expected: string): boolean {
  if (typed[0] !== expected[0] || Math.abs(typed.length - expected.length) > 1) return false;
  const length = Math.max(typed.length, expected.length);
  if (length < MIN_TRANSPOSITION_LENGTH || /\d/.test(typed)) return false;
  return (
    isTransposition(typed, expected) ||
    omitsInnerVowel(typed, expected) ||
    (length >= MIN_EDIT_LENGTH && distance(typed, expected) === 1)
  );
}

export function expandWord(word: string): string[] {
  return EXPANSIONS.get(word)?.split(' ') ?? [word];
}

export function getStem(word: string): string {
  return stemmer(IRREGULAR_VERBS.get(word) ?? word);
}

export function correctKeyword(word: string): string {
  if (KEYWORD_NEIGHBORS.has(word) || KEYWORDS.includes(word)) return word;
  const keyword = KEYWORDS.find((candidate) => isTypo(word, candidate));
  const isInflection = keyword !== undefined && getStem(keyword) === getStem(word);
  return keyword === undefined || isInflection ? word : keyword;
}
