import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { extractDate } from '../slots/date.js';
import { extractTitle } from '../slots/title.js';
import { extractUnparsedSchedule } from '../slots/unparsedSchedule.js';
import { CREATE_PREFIX, DESIRE } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { resolveTitle } from './questions.js';

const START = `${DESIRE}? ${defineWords('create, start, i am starting, begin, set up, add, make, kick off, open')}`;
const LABEL = definePattern(`^ (${CREATE_PREFIX}|${START} a? new?) project`, 'as a new? project');
const TRAILING_LABEL = definePattern(
  `^ (${START} (a|an) new?|new) ((?! task|todo|note|reminder|to|for|in|about) WORD){1,4} project`,
);
const LEAD_IN = definePattern(`^ (${START} (a|an)? new?|new)`);
const PROJECT_NOUN = definePattern('project');
const PROJECT_EVENT = definePattern('project (meeting|review|call|kickoff|sync|task)');
const DEADLINE = definePattern(
  `(with a?)? ${defineWords('deadline, target date, target, due date, to finish, finish, done, ending')} (of|is)? (?= MASK)`,
);

function extractDeadline(message: Message, context: AgentContext): Slots {
  const date = extractDate(message, context, 'future');
  const unparsedSchedule = extractUnparsedSchedule(message, false);
  message.consume(DEADLINE);
  return { date, unparsedSchedule };
}

export const createProjectIntent: Intent<'create_project'> = {
  type: 'create_project',

  isRequested: (message) =>
    (message.has(LABEL) || message.has(TRAILING_LABEL)) && !message.has(PROJECT_EVENT),

  parseRequest(message, context) {
    const deadline = extractDeadline(message, context);
    const label = message.consume(LABEL) ?? message.consume(PROJECT_NOUN);
    if (label?.start !== 0) message.consume(LEAD_IN);
    return { ...deadline, title: extractTitle(message) };
  },

  parseFollowUp: extractDeadline,

  resolveSlots(slots) {
    const name = resolveTitle(slots, 'What’s the project called?');
    return isQuestion(name) ? name : { name, targetDate: slots.date ?? null };
  },
};
