import { getPeriodStart, getToday } from '../localTime.js';
import { extractAccounts } from '../slots/account.js';
import { extractCategory, findCategory, listExpenseCategories } from '../slots/category.js';
import { createRange, createTrailingRange, extractDateRange } from '../slots/dateRange.js';
import { getUniqueId } from '../slots/recordName.js';
import { definePattern, defineWords } from '../text/pattern.js';
import type { QueryIntent } from './queryIntent.js';

const RECENT_DAY_COUNT = 30;

const TOPIC = definePattern(
  defineWords(
    'spending, spendings, expenses, expenditure, expenditures, transactions, purchases, outgoings, transaction history',
  ),
  '(last|latest|recent) (transaction|purchase|charge|payment|expense)',
  'spent a lot',
  'spend (this|last|today|so far)|(total|amount|money) (spent|spend)',
);
const INQUIRY = definePattern(
  defineWords(
    'spend, spent, expense, transaction, last purchase, purchased, charges, charged, payments',
  ),
  '(did|have) i (pay|paid|buy|bought|blow|blown|drop|dropped)',
  '(cost|costing|run|ran) (me|us)',
  'money ... (go|gone|going|went)',
);
const CATEGORY_INQUIRY = definePattern('how much (on|for|went)');
const OTHER_TOPIC = definePattern(
  defineWords(
    'fraud, fraudulent, declined, dispute, will i, enough money, limit, transaction fee, transaction fees, free time, foreign, international, much time, how long',
  ),
);
const OUTFLOW = definePattern(
  `i (have|been)* ${defineWords('paid, bought, buying, paying, wasted, shelled out, forked out')}`,
  'went out of|debits|statement|(card|account|recent) activity',
);
const PAST_COST = definePattern(
  'how much (did|have) i',
  '(did|was|has|have) ... (cost|bill|money)',
  'my ... (total|tab|costs)',
);
const RECENT = definePattern('recent|recently|lately|latest|last');
const SUBJECT = definePattern('(on|at) (my|the)? (?! my|the|average|everything|all) WORD');

export const spendingQuery: QueryIntent = {
  isRequested(message, context, isInquiry) {
    if (message.has(OTHER_TOPIC)) return false;
    if (message.has(TOPIC) || (isInquiry && message.has(INQUIRY))) return true;
    return (
      message.has(CATEGORY_INQUIRY) &&
      findCategory(message, listExpenseCategories(context)) !== undefined
    );
  },

  isImplied(message, context) {
    if (message.has(OTHER_TOPIC)) return false;
    return (
      message.has(OUTFLOW) ||
      (message.has(PAST_COST) &&
        findCategory(message, listExpenseCategories(context)) !== undefined)
    );
  },

  createAnswer(message, context) {
    const today = getToday(context);
    const range =
      extractDateRange(message, context, 'past') ??
      (message.has(RECENT)
        ? createTrailingRange(today, RECENT_DAY_COUNT, 'day')
        : createRange(getPeriodStart(today, 'month', context.weekStart), 1, 'month'));
    const mentions = extractAccounts(message, context);
    const accountId = getUniqueId(mentions.flatMap(({ ids }) => ids));
    const { categoryId = null } = extractCategory(message, listExpenseCategories(context));
    const category = context.categories.find(({ id }) => id === categoryId);
    const sentences = [
      category ? `Here’s what you spent on ${category.name}.` : 'Here’s what you spent.',
    ];
    if (!category && message.has(SUBJECT))
      sentences.push('I found no category by that name, so this covers all of them.');
    if (!accountId && mentions.length > 0)
      sentences.push('I couldn’t tell which account you meant, so this covers all of them.');
    return {
      reply: sentences.join(' '),
      query: { type: 'spending', range, categoryId, accountId },
    };
  },
};
