import { extractCategory, findCategory, listExpenseCategories } from '../slots/category.js';
import { definePattern } from '../text/pattern.js';
import type { QueryIntent } from './queryIntent.js';

const TOPIC = definePattern(
  '(budget|budgets) (?! meeting|review|report|call)',
  'overspent|overspending|overbudget',
);
const BARE_TOPIC = definePattern(
  '^ WORD{0,2} (budget|budgets) (status|left|remaining|progress|check)? (for WORD{1,2})? $',
);
const ALLOWANCE = definePattern('(can i still?|left to) spend');
const REMAINDER = definePattern('(left|remaining) (for|in|on)');

export const budgetQuery: QueryIntent = {
  isRequested(message, context, isInquiry) {
    if (!isInquiry) return message.has(BARE_TOPIC);
    if (message.has(TOPIC) || message.has(ALLOWANCE)) return true;
    const remainder = message.find(REMAINDER);
    return (
      remainder !== undefined &&
      findCategory(message.slice(remainder.end), listExpenseCategories(context)) !== undefined
    );
  },

  createAnswer(message, context) {
    const { categoryId = null } = extractCategory(message, listExpenseCategories(context));
    const category = context.categories.find(({ id }) => id === categoryId);
    return {
      reply: category ? `Here’s your budget for ${category.name}.` : 'Here are all your budgets.',
      query: { type: 'budget', categoryId },
    };
  },
};
