import { getUniqueId, listMentions } from '../slots/recordName.js';
import { definePattern } from '../text/pattern.js';
import type { QueryIntent } from './queryIntent.js';

const TOPIC = definePattern('streak|streaks');
const INQUIRY = definePattern(
  'habit|habits',
  'days (in a row|straight|running)',
  'consecutive days',
);
const PROGRESS_INQUIRY = definePattern(
  'how (long|many days|often) have i',
  'how (am i doing|consistent)',
  'how is my ... going',
  '^ (did|have) i',
);

export const streakQuery: QueryIntent = {
  isRequested(message, { habits }, isInquiry) {
    if (message.has(TOPIC)) return true;
    return (
      isInquiry &&
      (message.has(INQUIRY) ||
        (message.has(PROGRESS_INQUIRY) && listMentions(message, habits).length > 0))
    );
  },

  createAnswer(message, { habits }) {
    message.consumeAll(INQUIRY);
    const habitId = getUniqueId([
      ...new Set(listMentions(message, habits).flatMap(({ ids }) => ids)),
    ]);
    const habit = habits.find(({ id }) => id === habitId);
    return {
      reply: habit ? `Here’s your streak for ${habit.name}.` : 'Here are all your streaks.',
      query: { type: 'streak', habitId },
    };
  },
};
