import type { Slots } from '../../schemas/draftSchema.js';
import { MAX_TITLE_LENGTH } from '../../schemas/fieldSchemas.js';
import type { AgentContext } from '../../schemas/messageSchemas.js';
import { extractAccounts } from '../../slots/account.js';
import { extractAmount } from '../../slots/amount.js';
import { extractCategory } from '../../slots/category.js';
import { resolveMinorUnits } from '../../slots/decimal.js';
import { extractProject } from '../../slots/project.js';
import { extractRecord, getUniqueId, listTerms } from '../../slots/recordName.js';
import { extractTitle } from '../../slots/title.js';
import { Message } from '../../text/message.js';
import { definePattern, defineWords } from '../../text/pattern.js';
import { isQuestion } from '../intent.js';

type Condition = NonNullable<Slots['conditions']>[number];
/** Null stands for a condition that was stated but not understood. */
type ConditionParser = (message: Message, context: AgentContext) => (Condition | null)[];

export const WHENEVER = defineWords(
  'when, whenever, if, every time, each time, any time, anytime, as soon as, after, once',
);

const SPENDING = defineWords('spend, spent, spending, pay, buy, expense, purchase, payment');
const EARNING = defineWords('get paid, am paid, receive, earn, income, comes in, arrives, lands');
export const EVENT_PATTERNS = {
  habit_missed: definePattern('miss|missed|skip|skipped|forget to?|break|do not'),
  task_completed: definePattern('complete|completed|finish|finished|done|tick off'),
  transaction_created: definePattern(`${SPENDING}|${EARNING}|transaction`),
};
const TYPE_PATTERNS = { income: definePattern(EARNING), expense: definePattern(SPENDING) };
const OPERATOR_PATTERNS = {
  at_least: definePattern('at least|or more'),
  at_most: definePattern('at most|or less|up to'),
  greater_than: definePattern(
    'over|above|exceeds|exceeding|(more|greater|bigger|larger|higher) than',
  ),
  less_than: definePattern('under|below|(less|smaller|lower) than'),
};
const PAYDAY = definePattern('(get|am) paid');
const SUBJECT = definePattern('^ i (have|am)?');
const FILLER = definePattern(
  WHENEVER,
  defineWords(
    'any, anything, something, money, new, ever, goes, there, task, tasks, habit, habits, day, log, add, added, logged, created, make, single, 1 go',
  ),
);

function listIdConditions(field: Condition['field'], id: string | null | undefined) {
  if (id === undefined) return [];
  return [id === null ? null : { field, operator: 'is' as const, value: id }];
}

const parseTransactionConditions: ConditionParser = (message, context) => {
  const type = message.findKey(TYPE_PATTERNS);
  const categoryText = message.has(PAYDAY) ? Message.parse('salary') : message;
  const amount = extractAmount(message, context);
  const operator = message.findKey(OPERATOR_PATTERNS);
  if (amount && operator) message.consume(OPERATOR_PATTERNS[operator]);
  message.consumeAll(EVENT_PATTERNS.transaction_created);
  const [mention] = extractAccounts(message, context);
  const accountId = mention && getUniqueId(mention.ids);
  const conditions: (Condition | null)[] = [
    ...listIdConditions('type', type),
    ...listIdConditions('accountId', accountId),
    ...listIdConditions('categoryId', extractCategory(categoryText, context.categories).categoryId),
  ];
  if (!amount) return conditions;
  const currency =
    amount.currency ??
    context.accounts.find(({ id }) => id === accountId)?.currency ??
    context.defaultCurrency;
  const value = resolveMinorUnits(amount, currency);
  return [
    ...conditions,
    isQuestion(value)
      ? null
      : { field: 'amountMinor', operator: operator ?? 'at_least', value, currency },
  ];
};

const parseTaskConditions: ConditionParser = (message, context) => {
  message.consumeAll(EVENT_PATTERNS.task_completed);
  const conditions = listIdConditions('projectId', extractProject(message, context).projectId);
  message.consumeAll(FILLER);
  message.consume(SUBJECT);
  const title = listTerms(message).length > 0 ? extractTitle(message) : undefined;
  if (!title) return conditions;
  return [
    ...conditions,
    title.length > MAX_TITLE_LENGTH ? null : { field: 'title', operator: 'contains', value: title },
  ];
};

const parseHabitConditions: ConditionParser = (message, { habits }) => {
  message.consumeAll(EVENT_PATTERNS.habit_missed);
  message.consumeAll(FILLER);
  return listIdConditions('habitId', extractRecord(message, habits).id);
};

const CONDITION_PARSERS = {
  transaction_created: parseTransactionConditions,
  task_completed: parseTaskConditions,
  habit_missed: parseHabitConditions,
};

/** Reads a clause such as "when I spend over 100 on food". */
export function parseEvent(message: Message, context: AgentContext): Slots {
  const eventType = message.findKey(EVENT_PATTERNS);
  if (!eventType) return {};
  const clause = message.getRemainingText();
  const conditions = CONDITION_PARSERS[eventType](message, context);
  message.consumeAll(FILLER);
  // Dropping a condition would make the automation run more often than the user asked.
  const isUnderstood = !conditions.includes(null) && listTerms(message).length === 0;
  return {
    eventType,
    conditions: conditions.filter((condition) => condition !== null),
    unparsedCondition: isUnderstood ? null : clause,
  };
}
