import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { extractDuration } from '../slots/duration.js';
import { extractRecord, listTerms } from '../slots/recordName.js';
import { extractPastMoment } from '../slots/schedule.js';
import { EVERY } from '../text/calendarWords.js';
import type { Message } from '../text/message.js';
import { startsWithPastTense } from '../text/pastTense.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { listSuggestions, resolvePastDate } from './questions.js';

const MAX_EXTRA_TERM_COUNT = 2;

const CHECK_IN = defineWords('check in, checkin, check me in, checked in, checking in');
const MARK_VERB = defineWords(
  'mark, log, tick, check, record, track, did, done, finished, completed, complete',
);
const REQUEST = definePattern(
  `^ ${CHECK_IN} $`,
  `^ i? (${CHECK_IN}|${MARK_VERB}) (?! ... (as a|new)) ... habit`,
);
const MARKING = definePattern(
  `^ i? have? just? (${CHECK_IN}|${MARK_VERB})`,
  `(done|${CHECK_IN}) (for? (today|yesterday))? $`,
);
const REQUEST_WORDS = definePattern(
  CHECK_IN,
  MARK_VERB,
  'off|habit|went|got|hit|already|finally|session|daily|another|again',
  '(NUMBER|a) (km|k|miles|pages|steps|glass|glasses|chapter|chapters)',
);
/** "Read" is spelled alike in the past tense and the imperative. */
const IMPERATIVE_READ = definePattern('^ read');
const NOT_A_CHECK_IN = definePattern(
  `${EVERY}|tomorrow|next|skipped|missed|stopped|failed|wanted|planned|hated`,
);

function extractDetails(message: Message, context: AgentContext): Slots {
  const { date, unparsedSchedule } = extractPastMoment(message, context);
  extractDuration(message);
  message.consumeAll(REQUEST_WORDS);
  const { id, candidateIds } = extractRecord(message, context.habits);
  return { date, unparsedSchedule, habitId: id, candidateIds };
}

function mentionsHabit(
  message: Message,
  context: AgentContext,
  maxExtraTermCount: number,
): boolean {
  if (message.has(NOT_A_CHECK_IN)) return false;
  return (
    extractDetails(message, context).habitId !== undefined &&
    listTerms(message).length <= maxExtraTermCount
  );
}

export const checkInHabitIntent: Intent<'check_in_habit'> = {
  type: 'check_in_habit',
  isRequested: (message, context) =>
    message.has(REQUEST) || (message.has(MARKING) && mentionsHabit(message, context, 0)),
  isImplied: (message, context) =>
    (message.has(MARKING) || startsWithPastTense(message)) &&
    mentionsHabit(message, context, message.has(IMPERATIVE_READ) ? 0 : MAX_EXTRA_TERM_COUNT),
  parseRequest: extractDetails,
  parseFollowUp: extractDetails,

  resolveSlots(slots, context) {
    const { habits } = context;
    if (habits.length === 0)
      return { slot: 'habitId', reply: 'You have no habits yet.', suggestions: ['Add a habit'] };
    const habit = habits.find(({ id }) => id === slots.habitId);
    if (!habit)
      return {
        slot: 'habitId',
        reply: 'Which habit did you do?',
        suggestions: listSuggestions(habits, slots),
      };
    const date = resolvePastDate(slots, context);
    return isQuestion(date) ? date : { habitId: habit.id, date };
  },
};
