import { getTimePart, getToday } from '../localTime.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { extractAccounts } from '../slots/account.js';
import { listAmounts } from '../slots/amount.js';
import { findCategory } from '../slots/category.js';
import { listTerms } from '../slots/recordName.js';
import { extractRecurrence } from '../slots/recurrence.js';
import { extractPastMoment } from '../slots/schedule.js';
import { CREATE_PREFIX, DESIRE, OBLIGATION } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { ACTION_VERB } from './taskWords.js';
import { parseTransaction, parseTransactionFollowUp } from './transaction/parseTransaction.js';
import { resolveTransaction } from './transaction/resolveTransaction.js';
import {
  EARN_VERB,
  LOG_VERB,
  MOVE_VERB,
  SAVE_VERB,
  SPEND_VERB,
  TRANSACTION_NOUN,
  TRANSFER_VERB,
  WITHDRAW_VERB,
} from './transaction/transactionWords.js';

const MAX_TERSE_TERM_COUNT = 5;

const MONEY = defineWords('money, funds, cash');
const REQUEST_WITHOUT_AMOUNT = definePattern(
  `^ ${CREATE_PREFIX} (${TRANSACTION_NOUN}|transfer) ($|for|of|from|to|NUMBER)`,
  `(${TRANSFER_VERB}|${MOVE_VERB}) (some|my|the|of|over)* ${MONEY}`,
  `(${MONEY}|dollars|euros|pounds) (to be)? (moved|transfer|transferred|sent)`,
  `(${TRANSFER_VERB}|${MONEY}) ... (from|between) ... (account|accounts|savings|checking|bank|cash)`,
  `^ (${DESIRE}|${OBLIGATION})? transfer ($|to|dollars)`,
  '(do|make|start|with) a (bank|money)? transfer',
  `^ (${DESIRE}|${OBLIGATION})? (move|transfer) ... (to|into) my? (savings|checking)`,
  'NUMBER WORD? be? (moved|sent) (to|from|into)',
  `^ ${LOG_VERB} my? (salary|wages|paycheck|bonus) $`,
  `^ (i|we)? have? just? (got paid|spent (some? money)? on)`,
);
const PURCHASE_WITHOUT_AMOUNT = definePattern('^ (i|we)? just? (bought|paid)');
const MONEY_VERB = definePattern(
  `${SPEND_VERB}|${EARN_VERB}|${TRANSFER_VERB}|${WITHDRAW_VERB}|${TRANSACTION_NOUN}|refund`,
  '^ i? spend',
  '^ i? (got|made) NUMBER WORD? (from|for|back)',
);
const ENTRY_VERB = definePattern(
  `^ (${DESIRE}|${OBLIGATION}|i)? (${LOG_VERB} (?! buy|get|order|pick up|call)|${MOVE_VERB} (?= WORD? NUMBER)|${SAVE_VERB})`,
);
const PAYMENT = definePattern('^ (pay|buy)');
const OTHER_REQUEST = definePattern(
  `^ (${DESIRE}|${OBLIGATION}|give|start|set|turn|play|let|(?! (book|phone|water) (NUMBER|bill)) ${ACTION_VERB})`,
);
const OTHER_TOPIC = definePattern(
  defineWords(
    'convert, exchange, conversion, might, maybe, thinking, owe, owes, limit, points, rollover, direct deposit, checks, worth in, (in|to|into) (dollars|euros|pounds|yen|pesos), someone, twice $, last transaction, reward, rewards, table for, top 10, 401, plus, divided, equals, percent, fraud, fraudulent, declined, list, calendar, playlist',
  ),
);

/** Returns what supports reading the message's number as money, or undefined without a number. */
function findEvidence(message: Message, context: AgentContext) {
  const [candidate] = listAmounts(message, context);
  if (!candidate || message.has(OTHER_TOPIC)) return undefined;
  message.mask(candidate);
  const { currency, sign } = candidate.amount;
  const isQuantity =
    /^\d$/.test(candidate.amount.decimal) && message.words[candidate.end]?.endsWith('s');
  extractRecurrence(message);
  const { date = '' } = extractPastMoment(message, context);
  const hasAccount = extractAccounts(message, context).length > 0;
  const hasMoneyFormat =
    currency !== undefined || sign !== undefined || /\d[.,]\d\d\b/.test(message.source);
  // "Dinner tomorrow 7" is a plan, so a category counts only for today or earlier.
  const isMoney =
    hasAccount ||
    hasMoneyFormat ||
    (!isQuantity &&
      date <= getToday(context) &&
      findCategory(message, context.categories) !== undefined);
  return { isMoney, hasAccount, termCount: listTerms(message).length };
}

/** True for "add lunch to cash", which lacks only the amount. */
function mentionsCategoryAndAccount(message: Message, context: AgentContext): boolean {
  const hasAccount = extractAccounts(message, context).some(({ role }) => role);
  if (!hasAccount || !findCategory(message, context.categories)) return false;
  return (
    (extractPastMoment(message, context).date ?? '') <= getToday(context) &&
    !message.has(OTHER_TOPIC)
  );
}

export const createTransactionIntent: Intent<'create_transaction'> = {
  type: 'create_transaction',

  isRequested(message, context) {
    if (message.has(REQUEST_WITHOUT_AMOUNT)) return !message.has(OTHER_TOPIC);
    if (message.has(MONEY_VERB))
      return listAmounts(message, context).length > 0 && !message.has(OTHER_TOPIC);
    if (!message.has(ENTRY_VERB)) return false;
    return findEvidence(message, context)?.isMoney ?? mentionsCategoryAndAccount(message, context);
  },

  isImplied(message, context) {
    if (message.has(PURCHASE_WITHOUT_AMOUNT))
      return listTerms(message).length <= MAX_TERSE_TERM_COUNT;
    const isOtherRequest = message.has(OTHER_REQUEST);
    const isPayment = message.has(PAYMENT);
    const evidence = findEvidence(message, context);
    if (!evidence?.isMoney || evidence.termCount > MAX_TERSE_TERM_COUNT) return false;
    return !isOtherRequest || (isPayment && evidence.hasAccount);
  },

  parseRequest: (message, context) => parseTransaction(message, context, extractPastMoment),

  parseFollowUp: (message, context, draft) => ({
    ...parseTransactionFollowUp(message, context, draft),
    ...extractPastMoment(message, context),
  }),

  resolveSlots(slots, context) {
    const details = resolveTransaction(slots, context);
    if (isQuestion(details)) return details;
    return {
      ...details,
      occurredAt: `${slots.date ?? getToday(context)}T${slots.time ?? getTimePart(context.now)}`,
    };
  },
};
