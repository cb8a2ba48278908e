import { extractAccounts } from '../slots/account.js';
import { getUniqueId } from '../slots/recordName.js';
import { definePattern, defineWords } from '../text/pattern.js';
import type { QueryIntent } from './queryIntent.js';

const MONEY = defineWords('money, cash, funds');
const ACCOUNT = defineWords('account, accounts, bank, savings, checking, wallet');

const TOPIC = definePattern(
  'balance|balances|net worth',
  `(total|amount|${MONEY}) (of|in) my? WORD{0,2} ${ACCOUNT}`,
  `${ACCOUNT} total`,
);
const INQUIRY = definePattern(
  `(how (much|many)|enough|any|what) WORD{0,2} ${MONEY} ... (have|got|left|available|in)`,
  `(have|got) (any|enough) ${MONEY}`,
  `(how much|enough|amount|total|status|value|what is (left|in)|what (do? i have|have i got) in|${MONEY} in) ... ${ACCOUNT}`,
  `(what is|what are|show me?|check|list|see) my (current|total|bank)* (savings|accounts|${MONEY}) $`,
  'how much (do i have|have i got|have i saved|do i owe|am i worth) (left|in? total|altogether)? $',
  'can i afford|am i (broke|overdrawn)|how (rich|broke) am i',
);
const ACCOUNT_INQUIRY = definePattern(
  '(how much|what) (is|do i have|have i got|do i owe)? (there|left)? (in|on)',
);
const OWN_MONEY = definePattern(
  `(my|i) ... (${ACCOUNT}|${MONEY}|finances|saved $|overdraft)`,
  'i have enough (for|to)',
  `how much (${MONEY} is|is left)`,
  'how many (dollars|euros|pounds) do i have',
);
const ACCOUNT_SERVICE = definePattern(
  defineWords(
    'why, how do, how can, pin, number, password, frozen, freeze, block, blocked, locked, hold, checks, deposit, travel, traveling, twitter, facebook, email',
  ),
);
const ALL_ACCOUNTS = definePattern('accounts');
const OTHER_TOPIC = definePattern(
  defineWords(
    'points, rewards, reward, miles, vacation (days|time|balance), pto, interest, rate, tax, taxes, much time, limit, fee, fees, minimum, application, routing, apr',
  ),
);

export const balanceQuery: QueryIntent = {
  isRequested(message, context, isInquiry) {
    if (message.has(OTHER_TOPIC)) return false;
    if (message.has(TOPIC)) return true;
    return (
      isInquiry &&
      (message.has(INQUIRY) ||
        (message.has(ACCOUNT_INQUIRY) && extractAccounts(message, context).length > 0))
    );
  },

  isImplied: (message) =>
    message.has(OWN_MONEY) && !message.has(OTHER_TOPIC) && !message.has(ACCOUNT_SERVICE),

  createAnswer(message, context) {
    const mentions = message.has(ALL_ACCOUNTS) ? [] : extractAccounts(message, context);
    const accountId = getUniqueId([...new Set(mentions.flatMap(({ ids }) => ids))]);
    const account = context.accounts.find(({ id }) => id === accountId);
    return {
      reply: account
        ? `Here’s the balance of ${account.name}.`
        : 'Here are the balances of all your accounts.',
      query: { type: 'balance', accountId },
    };
  },
};
