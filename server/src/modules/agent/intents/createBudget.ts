import { getPeriodStart, getToday } from '../localTime.js';
import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { extractAmount, listAmounts } from '../slots/amount.js';
import { extractCategory, findCategory, listExpenseCategories } from '../slots/category.js';
import { resolvePositiveMinorUnits } from '../slots/decimal.js';
import { CREATE_VERB, DESIRE } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { listSuggestions } from './questions.js';

const PER = defineWords('a, per, each, every, this, for the');
const PERIOD_PATTERNS = {
  weekly: definePattern(`weekly|${PER}? week`),
  monthly: definePattern(`monthly|${PER}? month`),
  yearly: definePattern(`yearly|annual|annually|${PER}? (year|annum)`),
};
const UNITS_BY_PERIOD = { weekly: 'week', monthly: 'month', yearly: 'year' };

const BUDGET = definePattern('budget (?! meeting|review|report|call)');
const REQUEST = definePattern(
  `^ (${DESIRE}? ${CREATE_VERB}|${DESIRE} a|new) WORD{0,4} budget ($|for|of|on)`,
  `^ ${DESIRE} budget`,
);
const PAST_SPENDING = definePattern('spent|paid|bought');
const LEADING_LIMIT = definePattern('^ (limit|cap|keep)', 'spending (limit|cap)');
const LIMIT = definePattern(
  defineWords('limit, cap, max, maximum, at most, no more than, allow, allocate'),
  '(keep|spend|stay) ... (under|below|less than)',
  'not (want to|let me) spend',
);

function extractDetails(message: Message, context: AgentContext): Slots {
  const amount = extractAmount(message, context);
  const period = message.findKey(PERIOD_PATTERNS);
  if (period) message.consume(PERIOD_PATTERNS[period]);
  message.consume(BUDGET);
  return { amount, period, ...extractCategory(message, listExpenseCategories(context)) };
}

export const createBudgetIntent: Intent<'create_budget'> = {
  type: 'create_budget',

  isRequested(message, context) {
    if (message.has(REQUEST)) return true;
    if (
      !(message.has(BUDGET) || message.has(LIMIT)) ||
      message.has(PAST_SPENDING) ||
      listAmounts(message, context).length === 0
    )
      return false;
    if (message.has(BUDGET)) return true;
    const isRecurring =
      message.findKey(PERIOD_PATTERNS) !== undefined || message.has(LEADING_LIMIT);
    return isRecurring && findCategory(message, listExpenseCategories(context)) !== undefined;
  },

  parseRequest: extractDetails,
  parseFollowUp: extractDetails,

  resolveSlots(slots, context) {
    const categories = listExpenseCategories(context);
    const category = categories.find(({ id }) => id === slots.categoryId);
    if (!category)
      return {
        slot: 'categoryId',
        reply: 'Which category is the budget for?',
        suggestions: listSuggestions(categories, slots),
      };
    const { amount, period } = slots;
    if (!amount)
      return { slot: 'amount', reply: `How much do you want to budget for ${category.name}?` };
    const currency = amount.currency ?? context.defaultCurrency;
    const amountMinor = resolvePositiveMinorUnits(amount, currency);
    if (isQuestion(amountMinor)) return amountMinor;
    if (!period)
      return {
        slot: 'period',
        reply: 'Is that per week, month or year?',
        suggestions: ['Monthly', 'Weekly', 'Yearly'],
      };
    const startDate = getPeriodStart(getToday(context), UNITS_BY_PERIOD[period], context.weekStart);
    return { categoryId: category.id, amountMinor, currency, period, startDate };
  },
};
