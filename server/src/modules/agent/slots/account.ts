import { MAX_SUGGESTION_COUNT, type Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords, MASK } from '../text/pattern.js';
import { listMentions, type Mention } from './recordName.js';

/** `ids` is empty when the user named an account that they do not have. */
export type AccountMention = { ids: string[]; role?: 'source' | 'destination' };

export const ACCOUNT_TYPE_PATTERNS: Record<NonNullable<Slots['accountType']>, RegExp> = {
  savings: definePattern('savings|saving'),
  investment: definePattern('investment|investments|brokerage|portfolio'),
  card: definePattern('(credit|debit)? card|visa|mastercard|amex'),
  cash: definePattern('cash|wallet'),
  bank: definePattern('bank|checking|chequing|current (?= account)'),
};
const CARD_BRANDS = new Set(['visa', 'mastercard', 'amex']);

const SOURCE = defineWords('from, out of, with, using, via, by, between');
const DESTINATION = defineWords('to, into, in to, onto, in, towards, off');
const LEAD_IN = definePattern(
  `((?<source> ${SOURCE})|(?<destination> ${DESTINATION})|on) (my|the|our)? $`,
  '(my|our) $',
);
const OTHER_MEANING = definePattern(
  '(birthday|christmas|greeting|sim|sd|memory) card',
  '(bank|visa|card) (fee|fees|charge|holiday|application)',
);
/** Precedes "card" in "from my Acme card", which must not select the user's only card. */
const UNKNOWN_QUALIFIER = definePattern(
  '(from|using|via|(with|on|to) my) my? (?! my|the|our|a|credit|debit|main|usual) WORD (?= MASK) $',
);
const ACCOUNT_NOUN = definePattern('^ (account|card)');

/** Finds words such as "card" that name an account by its type. */
function listTypeMentions(message: Message, { accounts }: AgentContext): Mention[] {
  return Object.entries(ACCOUNT_TYPE_PATTERNS).flatMap(([type, pattern]) => {
    const match = message.find(pattern);
    if (!match) return [];
    // A brand that is in no account's name may be a card that the user has not added.
    const matchingAccounts = CARD_BRANDS.has(match.phrase)
      ? []
      : accounts.filter((account) => account.type === type);
    return {
      ...match,
      ids: matchingAccounts.slice(0, MAX_SUGGESTION_COUNT).map(({ id }) => id),
      isFullName: true,
    };
  });
}

function consumeMention(message: Message, { start, end, ids, isFullName }: Mention) {
  const isUnconsumed = (index: number) => message.words[index] !== MASK;
  const isGenericNoun = !isFullName && message.words[start] === 'account';
  if (!isUnconsumed(start) || isGenericNoun) return [];
  const qualifier =
    message.words[start] === 'card' && isUnconsumed(start - 1)
      ? message.slice(0, start).find(UNKNOWN_QUALIFIER)
      : undefined;
  if (qualifier) {
    message.mask({ start: qualifier.start, end });
    return { start, ids: [], role: undefined };
  }
  const leadIn = isUnconsumed(start - 1) ? message.slice(0, start).find(LEAD_IN) : undefined;
  const hasNoun = isUnconsumed(end) && message.slice(end).has(ACCOUNT_NOUN);
  const isLast = message.slice(end).getRemainingText() === '' && leadIn?.phrase !== 'on';
  const isTypeWord = message.slice(start, end).findKey(ACCOUNT_TYPE_PATTERNS) !== undefined;
  const hasLeadIn = leadIn !== undefined && leadIn.phrase !== 'on';
  // Otherwise "travel insurance" would select an account named "Travel card".
  if (!(isFullName || hasLeadIn || hasNoun || isTypeWord || isLast)) return [];
  message.mask({ start: leadIn?.start ?? start, end: hasNoun ? end + 1 : end });
  const role = (['source', 'destination'] as const).find((name) => leadIn?.groups[name]);
  return { start, ids, role };
}

/** Consumes each account's name with its preposition, and returns them in message order. */
export function extractAccounts(message: Message, context: AgentContext): AccountMention[] {
  const candidates = message.clone();
  candidates.consumeAll(OTHER_MEANING);
  const byName = listMentions(candidates, context.accounts).flatMap((mention) =>
    consumeMention(message, mention),
  );
  const byType = listTypeMentions(candidates, context).flatMap((mention) =>
    consumeMention(message, mention),
  );
  return [...byName, ...byType].sort((left, right) => left.start - right.start);
}
