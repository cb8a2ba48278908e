import type { Draft, Slots } from '../../schemas/draftSchema.js';
import type { AgentContext } from '../../schemas/messageSchemas.js';
import { extractAccounts, type AccountMention } from '../../slots/account.js';
import { extractAmount } from '../../slots/amount.js';
import { findCategory, listExpenseCategories } from '../../slots/category.js';
import { getUniqueId, listTerms } from '../../slots/recordName.js';
import { extractTitle } from '../../slots/title.js';
import { DESIRE, OBLIGATION } from '../../text/commonWords.js';
import { Message } from '../../text/message.js';
import { definePattern, defineWords } from '../../text/pattern.js';
import {
  EARN_VERB,
  EXPENSE_CUE,
  INCOME_CUE,
  INCOME_TOPIC,
  LOG_VERB,
  MOVE_VERB,
  SAVE_VERB,
  SPEND_VERB,
  TRANSACTION_NOUN,
  TRANSFER_CUE,
  TRANSFER_VERB,
  WITHDRAW_VERB,
} from './transactionWords.js';

type TransactionType = Slots['transactionType'];
export type TimingExtractor = (message: Message, context: AgentContext) => Slots;

const TYPE_CUES = { income: INCOME_CUE, expense: EXPENSE_CUE, transfer: TRANSFER_CUE };
const WITHDRAWAL = definePattern(WITHDRAW_VERB);
const MOVEMENT = definePattern(`${SAVE_VERB}|put|move|moved|sent|stash`);
const PAYDAY = definePattern('(got|get|been|was) paid');
const REFUND = definePattern('refund|refunded|reimbursed|reimbursement|back|returned');
const UNKNOWN_ACCOUNT = definePattern(
  '(to|from|into|with|on|using|via|in) (my|the)? WORD{1,2} account',
  '(?<= MASK) (into|using|via) my? WORD{1,2} $',
  '(?<= (add|log) WORD* MASK+) (to|from) my? WORD{1,2} $',
);
const POSSIBLE_ACCOUNT = definePattern('(to|from|into|with|using|via|on my) WORD{1,3} $');
const VERB = `(${WITHDRAW_VERB}|${SAVE_VERB}|${EARN_VERB}|${LOG_VERB}|${SPEND_VERB}|${MOVE_VERB}|${TRANSFER_VERB})`;
const FILLER =
  defineWords(`i, we, me, us, have, had, just, also, got, made, make, grabbed, picked up, spend, pay, new, a, an, some, the, my, it, was, were, is,
  about, around, roughly, like, only, another, for, on, of, at, as, in, and, which, that, money, funds, total, over, off, landed, arrived, back, earlier, automatically`);
const NOTE_FILLER = `(?! sold) (${VERB}|${FILLER}|${TRANSACTION_NOUN}|${DESIRE}|${OBLIGATION})`;
const NOTE_EDGE = definePattern(
  `^ ${NOTE_FILLER}`,
  `(?! deposit|charge|back) ${NOTE_FILLER} $`,
  '(for|was|cost|costs|sent|gave|paid) (me|us)? (?= MASK)',
);

function inferType(
  message: Message,
  accounts: AccountMention[],
  { amount }: Slots,
): TransactionType {
  if (accounts.length > 1 && accounts.some(({ role }) => role)) return 'transfer';
  const statedType = message.findKey(TYPE_CUES);
  if (statedType) return statedType;
  if (amount?.sign) return amount.sign === '+' ? 'income' : 'expense';
  if (message.has(INCOME_TOPIC)) return 'income';
  const isBareMovement =
    accounts.length > 0 && message.has(MOVEMENT) && extractNote(message.clone()) === undefined;
  return isBareMovement ? 'transfer' : undefined;
}

function assignAccounts(
  accounts: AccountMention[],
  type: TransactionType,
  prefersDestination: boolean,
): Slots {
  const getId = (mention?: AccountMention) => mention && getUniqueId(mention.ids);
  const candidateIds = accounts.find(({ ids }) => ids.length > 1)?.ids;
  if (type !== 'transfer')
    return { accountId: getId(accounts.find(({ role }) => role) ?? accounts.at(-1)), candidateIds };
  const unassigned = accounts.filter(({ role }) => !role);
  const isDestinationOnly = prefersDestination && accounts.length === 1;
  const source =
    accounts.find(({ role }) => role === 'source') ??
    (isDestinationOnly ? undefined : unassigned.shift());
  const destination = accounts.find(({ role }) => role === 'destination') ?? unassigned.shift();
  return { accountId: getId(source), toAccountId: getId(destination), candidateIds };
}

function extractNote(message: Message): string | undefined {
  message.consumeAll(NOTE_EDGE);
  return listTerms(message).length > 0 ? extractTitle(message) : undefined;
}

/** An income may have an expense category only when it is a refund. */
function listCategories(message: Message, context: AgentContext, type: TransactionType) {
  if (type === 'transfer') return [];
  if (type === 'expense' || message.has(REFUND)) return listExpenseCategories(context);
  return context.categories.filter(({ kind }) => type === undefined || kind === type);
}

export function parseTransaction(
  message: Message,
  context: AgentContext,
  extractTiming: TimingExtractor,
): Slots {
  const amount = extractAmount(message, context);
  const timing = extractTiming(message, context);
  const accounts = extractAccounts(message, context);
  const statedType = inferType(message, accounts, { amount });
  const isWithdrawal = message.has(WITHDRAWAL);
  const slots = assignAccounts(accounts, statedType, message.has(MOVEMENT) || isWithdrawal);
  if (isWithdrawal && slots.toAccountId === undefined) {
    slots.toAccountId = getUniqueId(
      context.accounts.filter(({ type }) => type === 'cash').map(({ id }) => id),
    );
  }
  if (accounts.length === 0 && (message.consume(UNKNOWN_ACCOUNT) ?? message.find(POSSIBLE_ACCOUNT)))
    slots.accountId = null;

  const categories = listCategories(message, context, statedType);
  const category =
    findCategory(message, categories) ??
    (message.has(PAYDAY) ? findCategory(Message.parse('salary'), categories) : undefined);
  if (category?.isLabel) message.mask(category);
  const categoryId = category && getUniqueId(category.ids);
  const categoryKind = context.categories.find(({ id }) => id === categoryId)?.kind;
  const title = extractNote(message);
  // "Add 50 to savings" could be any of the three types, so it has no default.
  const isAmbiguous = title === undefined && accounts[0]?.role === 'destination';
  const transactionType = statedType ?? categoryKind ?? (isAmbiguous ? undefined : 'expense');
  return { ...timing, ...slots, amount, transactionType, categoryId, title };
}

export function parseTransactionFollowUp(
  message: Message,
  context: AgentContext,
  { slots, pendingSlot }: Draft,
): Slots {
  const amount = extractAmount(message, context);
  const accounts = extractAccounts(message, context);
  const statedType = message.findKey(TYPE_CUES);
  if (statedType) message.consume(TYPE_CUES[statedType]);
  const transactionType = statedType ?? slots.transactionType;
  const changes = {
    amount,
    transactionType: statedType,
    ...assignAccounts(accounts, transactionType, pendingSlot === 'toAccountId'),
  };
  if (pendingSlot === 'transactionType' && statedType === 'transfer') {
    return {
      ...changes,
      accountId: changes.accountId ?? null,
      toAccountId: changes.toAccountId ?? slots.accountId,
    };
  }
  const category = findCategory(message, listCategories(message, context, transactionType));
  if (!category) return changes;
  const title = category.isFullName
    ? undefined
    : extractTitle(message.slice(category.start, category.end));
  message.mask(category);
  return { ...changes, categoryId: getUniqueId(category.ids), title };
}
