import { defineWords } from './pattern.js';

export const DETERMINER = defineWords('a, an, the, my, our, this, that, some, another');
export const DESIRE = `(i? (would like|would love|want|need) to?)`;
export const OBLIGATION = `((i|we)? (really|also|still)? ${defineWords('need to, have to, have got to, got to, must, should, ought to')})`;
export const CREATE_VERB =
  defineWords(`add, create, make, set, set up, setup, start, begin, open, put, save, log,
  record, enter, write, take, schedule, give me`);

/** What precedes the noun in "I want to add a new ...". Every part is optional. */
export const CREATE_PREFIX = `${DESIRE}? (${CREATE_VERB} (me|this|it)? as?)? (a|an|another)? (new|quick)?`;
export const NAME_INTRODUCER = defineWords('called, named, titled, entitled, call it, name it');

const STOP_WORDS = new Set(
  `a an the my our your this that these some i me we it is am are was were be been have has had do
  did to of for on in at by with from into and or as so just please thing stuff`.split(/\s+/),
);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
