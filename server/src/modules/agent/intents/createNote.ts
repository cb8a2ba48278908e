import { capitalizeText, readTextAfter, stripQuotes } from '../slots/title.js';
import { CREATE_PREFIX, NAME_INTRODUCER } from '../text/commonWords.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { resolveTitle } from './questions.js';
import { CALENDAR, TASK_LIST } from './taskWords.js';

const WRITE_VERB = defineWords('add, put, save, write, write down, jot, jot down, keep, store');
const NOTES = '((to|in|into) (my|the|a)? (notes|note|notebook)|as a note)';
const CONNECTOR = defineWords('that, saying, that says, about, of, to self, to myself, for me');

const LABEL_SOURCE = `^ (${CREATE_PREFIX} note down?|(jot|write|take) (this|that|it)? down|jot|${WRITE_VERB} (this|that|it)? ${NOTES})`;
const LABEL = definePattern(
  `${LABEL_SOURCE} ${CONNECTOR}?`,
  '^ (remember|keep in mind) that',
  '^ (?= idea) (?! idea $)',
);
const TITLED_LABEL = definePattern(`${LABEL_SOURCE} ${NAME_INTRODUCER}`);
const TRAILING_LABEL = definePattern(`${NOTES} $`);
const LEADING_VERB = definePattern(`^ ${WRITE_VERB}`);
const OTHER_DESTINATION = definePattern(`(to|on|in) (my|the) (${TASK_LIST}|${CALENDAR})`);
const TITLE_SEPARATOR = /:\s|\n|,?\s(?:saying|that says|with the text)\s/i;

export const createNoteIntent: Intent<'create_note'> = {
  type: 'create_note',

  isRequested: (message) =>
    (message.has(LABEL) && (message.source.includes(':') || !message.has(OTHER_DESTINATION))) ||
    message.has(TRAILING_LABEL),

  parseRequest(message) {
    const titledText = readTextAfter(message, TITLED_LABEL);
    if (titledText) {
      const separator = TITLE_SEPARATOR.exec(titledText);
      const title = capitalizeText(stripQuotes(titledText.slice(0, separator?.index)));
      const body = separator ? titledText.slice(separator.index + separator[0].length).trim() : '';
      return { title: title || undefined, body: body || undefined };
    }
    if (message.has(LABEL)) return { body: readTextAfter(message, LABEL) };
    message.consume(TRAILING_LABEL);
    message.consume(LEADING_VERB);
    return { body: stripQuotes(message.getRemainingText()) || undefined };
  },

  resolveSlots(slots) {
    const { body = '' } = slots;
    if (slots.title === undefined) {
      return body ? { title: '', body } : { slot: 'body', reply: 'What should the note say?' };
    }
    const title = resolveTitle(slots, 'What’s the title?');
    return isQuestion(title) ? title : { title, body };
  },
};
