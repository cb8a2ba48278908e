import { ACTION_VERB } from '../intents/taskWords.js';
import type { Draft, Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { listExpenseCategories } from '../slots/category.js';
import { listTaskNames, listTerms, type NamedRecord } from '../slots/recordName.js';
import { capitalizeText, extractTitle, readTextAfter } from '../slots/title.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';
import { findImpliedIntent, findQuery, findRequestedIntent, INTENTS } from './selectIntent.js';
import { isInquiry } from './speechActs.js';

const OBJECTION = defineWords(
  'no (?! time|repeat|priority), nope, actually, sorry, oops, wait, hmm, wrong, rather, i meant, i mean, i said, yes but',
);
const FIELD = defineWords(
  'amount, date, day, time, account, category, type, period, length, price',
);
const CHANGE = `(${defineWords('make, change, set, move, put, switch, do, file')} (it|that|the ${FIELD}) to?|(it|that|the ${FIELD})? should be|(it|that) (was|is)|change to|use|(how|what) about)`;

const CORRECTION = definePattern(`^ (${OBJECTION}|${CHANGE})`, '(instead|actually|sorry) $');
const LEADING_OBJECTION = definePattern(
  `^ (?! no (need|more|longer|timer|reminder|task|transfer|budget)) ${OBJECTION} (?= WORD)`,
);
const OTHER_ACTIVITY = definePattern(
  `^ ${OBJECTION}+ to? (?! change|update|do) (?= ${ACTION_VERB})`,
);
const NEW_COMMAND = definePattern(
  '^ (add|create|new|set|start|log|remind|note|diary|budget|i? spent)',
);
const REJECTED_VALUE = definePattern(
  '(?<! do|did|have) (not|instead of|rather than) (at|on|from|to|in)? (my|the)? WORD (am|pm|euros|dollars|minutes)?',
);
const RENAME = definePattern(
  `^ (${OBJECTION})* ((call|name|title) it|rename (it|that)? to?|(change|set) the (title|name|note|text) to|the? (title|name|note) should be)`,
);
const SKIP = definePattern('^ ((leave|skip|ignore|drop) (it|that)? (out|part)?|none|no project) $');
const SKIPPABLE_SLOTS: (keyof Slots)[] = ['unparsedSchedule', 'projectId'];

export function isCorrection(message: Message): boolean {
  return message.has(CORRECTION);
}

export function stripObjection(message: Message): void {
  message.consumeAll(LEADING_OBJECTION);
}

/** A tapped suggestion is a record's exact name, which may contain a date or a number. */
function matchExactName(
  { source }: Message,
  context: AgentContext,
  { pendingSlot, slots }: Draft,
): Slots | undefined {
  const recordsBySlot: Partial<Record<keyof Slots, NamedRecord[]>> = {
    accountId: context.accounts,
    toAccountId: context.accounts.filter(({ id }) => id !== slots.accountId),
    categoryId: listExpenseCategories(context),
    projectId: context.projects,
    habitId: context.habits,
    taskId: listTaskNames(context),
  };
  if (!pendingSlot) return undefined;
  const record = recordsBySlot[pendingSlot]?.find(
    ({ name }) => name.toLowerCase() === source.toLowerCase(),
  );
  return record && { [pendingSlot]: record.id };
}

function omitUndefined(slots: Slots): Slots {
  return Object.fromEntries(Object.entries(slots).filter(([, value]) => value !== undefined));
}

function parseTitleAnswer(
  message: Message,
  context: AgentContext,
  draft: Draft,
): Slots | undefined {
  const isQuestion = isInquiry(message) && findQuery(message, context, true) !== undefined;
  if (isQuestion || (message.has(NEW_COMMAND) && findRequestedIntent(message, context)))
    return undefined;
  return {
    ...INTENTS[draft.intent].parseFollowUp?.(message, context, draft),
    title: extractTitle(message),
  };
}

/** Returns undefined unless the message consists only of values for the slots of `draft`. */
function parseValues(message: Message, context: AgentContext, draft: Draft): Slots | undefined {
  const remainder = message.clone();
  remainder.consumeAll(CORRECTION);
  remainder.consume(REJECTED_VALUE);
  remainder.consumeAll(CORRECTION);
  const changes = omitUndefined(
    INTENTS[draft.intent].parseFollowUp?.(remainder, context, draft) ?? {},
  );
  if (Object.keys(changes).length === 0 || listTerms(remainder).length > 0) return undefined;
  if (isCorrection(message)) return changes;
  // "Groceries 40" holds only values, but it is a second expense and not a correction.
  const isAnswer = draft.pendingSlot !== undefined && draft.pendingSlot in changes;
  const hasSubject = Boolean(
    changes.categoryId ?? changes.taskId ?? changes.habitId ?? changes.transactionType,
  );
  const isNewRequest =
    !isAnswer &&
    hasSubject &&
    (findRequestedIntent(message, context) ?? findImpliedIntent(message, context));
  return isNewRequest ? undefined : changes;
}

function parseChanges(message: Message, context: AgentContext, draft: Draft): Slots | undefined {
  if (draft.pendingSlot === 'body') return { body: message.source };
  const title = readTextAfter(message, RENAME);
  if (title) return { title: capitalizeText(title) };
  if (draft.pendingSlot === 'title') return parseTitleAnswer(message.clone(), context, draft);
  const values = matchExactName(message, context, draft) ?? parseValues(message, context, draft);
  if (values || !['create_task', 'create_reminder'].includes(draft.intent)) return values;
  const activity = message.clone();
  return activity.consume(OTHER_ACTIVITY) && parseTitleAnswer(activity, context, draft);
}

/** Applies "leave that out". Returns undefined for any other message, or for a required slot. */
export function skipPendingSlot(
  message: Message,
  { slots, pendingSlot }: Draft,
): Slots | undefined {
  const isSkipped = pendingSlot && SKIPPABLE_SLOTS.includes(pendingSlot) && message.has(SKIP);
  return isSkipped ? { ...slots, [pendingSlot]: undefined } : undefined;
}

/** Applies an answer or a correction. Returns undefined when the message is neither. */
export function continueDraft(
  message: Message,
  context: AgentContext,
  draft: Draft,
): Slots | undefined {
  const { pendingSlot } = draft;
  const changes = parseChanges(message, context, draft);
  if (!changes) return undefined;
  const slots = { ...draft.slots, unparsedSchedule: undefined, ...omitUndefined(changes) };
  // "Make it 15" keeps the currency, unless the agent has just asked for the amount again.
  if (changes.amount && pendingSlot !== 'amount') {
    slots.amount = {
      ...changes.amount,
      currency: changes.amount.currency ?? draft.slots.amount?.currency,
    };
  }
  return slots;
}
