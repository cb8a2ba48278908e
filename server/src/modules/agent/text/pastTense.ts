import type { Message } from './message.js';
import { definePattern } from './pattern.js';

const IRREGULAR_FORMS = new Set(
  'did done went got had paid bought sent wrote took ran drank swam ate slept made fed met rode sold read hit'.split(
    ' ',
  ),
);
const FIRST_VERB = definePattern(
  '^ (today|yesterday)? (i|we)? have? (just|finally|already|also)* (?<verb> WORD)',
);

export function startsWithPastTense(message: Message): boolean {
  const verb = message.find(FIRST_VERB)?.groups.verb ?? '';
  return IRREGULAR_FORMS.has(verb) || /[^e]ed$/.test(verb);
}
