import { extractDate } from '../slots/date.js';
import { capitalizeText, readTextAfter, stripQuotes } from '../slots/title.js';
import { EVERY, MONTH, UNAMBIGUOUS_WEEKDAY } from '../text/calendarWords.js';
import { CREATE_PREFIX, DESIRE } from '../text/commonWords.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { resolvePastDate } from './questions.js';

const WRITE_VERB = defineWords(
  'add, append, put, save, write, write down, log, record, note, jot, jot down',
);
const DAY = `(today|yesterday|last? ${UNAMBIGUOUS_WEEKDAY}|${MONTH} (INTEGER|ORDINAL)|(INTEGER|ORDINAL) ${MONTH})`;
const DIARY = `(my|the)? ${DAY}? (diary|journal) entry? ((for|on) ${DAY})?`;
const DESTINATION = `(to|in|into|for) ${DIARY}`;

const LABEL = definePattern(
  `^ (${DESIRE}? ${WRITE_VERB}? (this|something|an entry)? ${DESTINATION}|(dear|${CREATE_PREFIX}) ${DIARY}) (write|add)? (that|saying)?`,
);
const LABEL_WITH_DAY = definePattern(`^ ... (diary|journal) entry? ${DAY}`);
const TRAILING_LABEL = definePattern(`${DESTINATION} ${DAY}? $`);
const LEADING_VERB = definePattern(`^ ${WRITE_VERB} that?`);
/** "Journal" is also an activity, as in "journal every evening". */
const ACTIVITY = definePattern(
  `^ ${CREATE_PREFIX} (diary|journal) (${EVERY}|daily|at|habit|streak|done|tomorrow)`,
);

export const appendDiaryEntryIntent: Intent<'append_diary_entry'> = {
  type: 'append_diary_entry',

  isRequested(message) {
    const label = message.find(LABEL);
    if (label) return message.getSeparatorBefore(label.end).includes(':') || !message.has(ACTIVITY);
    return message.has(LEADING_VERB) && message.has(TRAILING_LABEL);
  },

  parseRequest(message, context) {
    // The day in "diary yesterday: ..." is part of the label, unlike in "diary: yesterday was ...".
    const datedLabel = message.find(LABEL_WITH_DAY);
    const pattern =
      datedLabel && message.getSeparatorBefore(datedLabel.end).includes(':')
        ? LABEL_WITH_DAY
        : LABEL;
    const label = message.find(pattern) ?? message.find(TRAILING_LABEL);
    const date = label && extractDate(message.slice(label.start, label.end), context, 'past');
    if (message.has(pattern)) return { date, body: readTextAfter(message, pattern) };
    message.consume(TRAILING_LABEL);
    message.consume(LEADING_VERB);
    return { date, body: stripQuotes(message.getRemainingText()) || undefined };
  },

  parseFollowUp: (message, context) => ({ date: extractDate(message, context, 'past') }),

  resolveSlots(slots, context) {
    if (!slots.body) return { slot: 'body', reply: 'What should I add to your diary?' };
    const date = resolvePastDate(slots, context);
    return isQuestion(date) ? date : { date, text: capitalizeText(slots.body) };
  },
};
