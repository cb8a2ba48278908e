import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { ACCOUNT_TYPE_PATTERNS } from '../slots/account.js';
import { extractAmount } from '../slots/amount.js';
import { extractCurrency } from '../slots/currency.js';
import { resolveMinorUnits } from '../slots/decimal.js';
import { extractTitle } from '../slots/title.js';
import { DESIRE, NAME_INTRODUCER } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { isQuestion, type Intent } from './intent.js';
import { resolveTitle } from './questions.js';

const OPEN_VERB = defineWords(
  'create, add, open, i opened, i just opened, set up, setup, make, start, track',
);
const LEAD_IN_SOURCE = `^ (${DESIRE}? ${OPEN_VERB} (a|an|my|another)? new?|new)`;
const NAME_WORD = '((?! NUMBER|to|from|on|in|into|with|by|for|of) WORD)';

const REQUEST = definePattern(
  `${LEAD_IN_SOURCE} ${NAME_WORD}{0,3} (account|wallet|(credit|debit) card|card (?= ${NAME_INTRODUCER})) (?! fee|payment|bill)`,
);
const LEAD_IN = definePattern(LEAD_IN_SOURCE);
const NAME_LEAD_IN = definePattern(`^ ... ${NAME_INTRODUCER}`);
const TYPE_WORD = '(savings|cash|bank|checking|current|investment|brokerage|credit? card)';
const TRAILING_TYPE = definePattern(`type? ${TYPE_WORD} $`);
const TYPE_BEFORE_NAME = definePattern(`^ (${TYPE_WORD}? account|credit card) (?= WORD)`);
const ACCOUNT_NOUN = definePattern('account');
const DEBT = definePattern('(and|that)? i? (owe|owing|owed|debt|overdrawn|minus)');
const BALANCE_WORDS = definePattern(
  '(with|and)? (a|an)? (opening|starting|initial|current)? balance (of|is)?',
  '(starting|that|it)? (with|at|has|holding|in|currency) (?= MASK)',
  '(in|on) (it|there)',
);

function extractBalance(message: Message, context: AgentContext): Slots {
  const amount = extractAmount(message, context);
  const isDebt = amount !== undefined && message.consume(DEBT) !== undefined;
  const currency = amount?.currency ?? extractCurrency(message, context);
  message.consumeAll(BALANCE_WORDS);
  return { amount: isDebt ? { ...amount, sign: '-' } : amount, currency };
}

export const createAccountIntent: Intent<'create_account'> = {
  type: 'create_account',

  isRequested: (message) => message.has(REQUEST),

  parseRequest(message, context) {
    const balance = extractBalance(message, context);
    const accountType =
      message.slice(0, message.find(NAME_LEAD_IN)?.end).findKey(ACCOUNT_TYPE_PATTERNS) ??
      message.findKey(ACCOUNT_TYPE_PATTERNS);
    const trailingType = message.find(TRAILING_TYPE);
    if (trailingType && /[,(]/.test(message.getSeparatorBefore(trailingType.start)))
      message.mask(trailingType);
    if (!message.consume(NAME_LEAD_IN)) {
      message.consume(LEAD_IN);
      if (!message.consume(TYPE_BEFORE_NAME)) message.consume(ACCOUNT_NOUN);
    }
    return { ...balance, accountType, title: extractTitle(message) };
  },

  parseFollowUp(message, context, { slots, pendingSlot }) {
    const accountType = message.findKey(ACCOUNT_TYPE_PATTERNS);
    if (pendingSlot === 'title') return { accountType: slots.accountType ?? accountType };
    if (accountType) message.consume(ACCOUNT_TYPE_PATTERNS[accountType]);
    message.consume(ACCOUNT_NOUN);
    return { ...extractBalance(message, context), accountType };
  },

  resolveSlots(slots, { defaultCurrency }) {
    const name = resolveTitle(slots, 'What’s the account called?');
    if (isQuestion(name)) return name;
    const { accountType, amount = { decimal: '0' }, currency = defaultCurrency } = slots;
    if (!accountType)
      return {
        slot: 'accountType',
        reply: 'What kind of account is it?',
        suggestions: ['Bank', 'Cash', 'Card', 'Savings', 'Investment'],
      };
    const magnitude = resolveMinorUnits(amount, currency);
    if (isQuestion(magnitude)) return magnitude;
    return {
      name,
      type: accountType,
      currency,
      openingBalanceMinor: amount.sign === '-' ? -magnitude : magnitude,
    };
  },
};
