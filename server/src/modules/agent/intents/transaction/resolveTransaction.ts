import type { Slots } from '../../schemas/draftSchema.js';
import type { AgentContext } from '../../schemas/messageSchemas.js';
import type { ProposalFields } from '../../schemas/proposalSchemas.js';
import { resolvePositiveMinorUnits } from '../../slots/decimal.js';
import { isQuestion, type Question } from '../intent.js';
import { listSuggestions } from '../questions.js';

type Account = AgentContext['accounts'][number];
type TransactionDetails = Omit<ProposalFields<'create_transaction'>, 'occurredAt'>;

const NEW_ACCOUNT_SUGGESTIONS = ['Create a cash account', 'Create a bank account'];
const ACCOUNT_QUESTIONS = {
  expense: 'Which account did you pay from?',
  income: 'Which account did it go into?',
  transfer: 'Which account should it come from?',
};

function resolveAccount(slots: Slots, { accounts }: AgentContext): Account | Question {
  const { accountId, toAccountId, amount, transactionType = 'expense' } = slots;
  const namedAccount = accounts.find(({ id }) => id === accountId);
  if (namedAccount) return namedAccount;
  if (accounts.length === 0) {
    return {
      slot: 'accountId',
      reply: 'You don’t have an account yet. Create one first, then tell me again.',
      suggestions: NEW_ACCOUNT_SUGGESTIONS,
    };
  }
  const sources = accounts.filter(({ id }) => transactionType !== 'transfer' || id !== toAccountId);
  const options = sources.filter(({ currency }) => currency === (amount?.currency ?? currency));
  if (accountId === undefined && options.length === 1 && options[0]) return options[0];
  return {
    slot: 'accountId',
    reply: ACCOUNT_QUESTIONS[transactionType],
    suggestions: listSuggestions(options.length > 0 ? options : sources, slots),
  };
}

function resolveDestinationId(
  slots: Slots,
  source: Account,
  { accounts }: AgentContext,
): string | Question {
  const options = accounts.filter(
    ({ id, currency }) => id !== source.id && currency === source.currency,
  );
  const destination = options.find(({ id }) => id === slots.toAccountId);
  if (destination) return destination.id;
  const rule = `A transfer from ${source.name} needs another account in ${source.currency}.`;
  if (options.length === 0)
    return {
      slot: 'toAccountId',
      reply: rule,
      suggestions: [`Create an account in ${source.currency}`],
    };
  const question = 'Which account should it go to?';
  return {
    slot: 'toAccountId',
    reply: slots.toAccountId ? `${rule} ${question}` : question,
    suggestions: listSuggestions(options, slots),
  };
}

export function resolveTransaction(
  slots: Slots,
  context: AgentContext,
): TransactionDetails | Question {
  const { amount, transactionType: type } = slots;
  if (!amount)
    return {
      slot: 'amount',
      reply: type === 'transfer' ? 'How much should I move?' : 'How much was it?',
    };
  if (!type)
    return {
      slot: 'transactionType',
      reply: 'Is that an expense, income or a transfer?',
      suggestions: ['Expense', 'Income', 'Transfer'],
    };
  const account = resolveAccount(slots, context);
  if (isQuestion(account)) return account;
  if (amount.currency && amount.currency !== account.currency) {
    return {
      slot: 'amount',
      reply: `${account.name} is in ${account.currency}, and I can’t convert ${amount.currency}. How much is it in ${account.currency}?`,
      suggestions: listSuggestions(
        context.accounts.filter(({ currency }) => currency === amount.currency),
        {},
      ),
    };
  }
  const amountMinor = resolvePositiveMinorUnits(amount, account.currency);
  if (isQuestion(amountMinor)) return amountMinor;
  const toAccountId = type === 'transfer' ? resolveDestinationId(slots, account, context) : null;
  if (isQuestion(toAccountId)) return toAccountId;
  const category = context.categories.find(
    ({ id, kind }) => id === slots.categoryId && (kind === type || type === 'income'),
  );
  return {
    type,
    amountMinor,
    accountId: account.id,
    toAccountId,
    categoryId: category?.id ?? null,
    note: slots.title ?? '',
  };
}
