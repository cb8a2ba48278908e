import { MAX_TITLE_LENGTH } from '../schemas/fieldSchemas.js';
import { extractRecurrence } from '../slots/recurrence.js';
import { capitalizeText } from '../slots/title.js';
import { EVERY } from '../text/calendarWords.js';
import { CREATE_PREFIX } from '../text/commonWords.js';
import type { Message, Span } from '../text/message.js';
import { definePattern } from '../text/pattern.js';
import {
  NOTIFY,
  parseAction,
  RECORD_ACTION_PATTERNS,
  resolveAction,
  type Action,
} from './automation/automationAction.js';
import {
  extractTriggerDay,
  extractTriggerSchedule,
  resolveTrigger,
  type Trigger,
} from './automation/automationTrigger.js';
import { EVENT_PATTERNS, parseEvent, WHENEVER } from './automation/parseEvent.js';
import { createBudgetIntent } from './createBudget.js';
import { createReminderIntent } from './createReminder.js';
import { createTransactionIntent } from './createTransaction.js';
import { isQuestion, type Intent } from './intent.js';
import { parseTransactionFollowUp } from './transaction/parseTransaction.js';

const EVENT_NAMES = {
  transaction_created: 'After a transaction',
  task_completed: 'After a completed task',
  habit_missed: 'After a missed habit',
};

const LABEL = definePattern(
  `^ ${CREATE_PREFIX} (automation|rule) (that|to|which)?`,
  '^ (automate|automatically)',
);
const EVENT_START = definePattern(
  `${WHENEVER} (i|a|an|any|my|the|there|money|salary|income|spending)`,
);
const ACTION_START = definePattern(
  `then? (${NOTIFY}|(?<! i|a|an|to) (create|add|make|write|move|transfer|put|save|log))`,
);
const DUE_DATE_CLAUSE = definePattern('(is|are) due? $');
const THEN = definePattern('^ then');
const ANY_REPEAT = definePattern(`${EVERY} WORD`);
const LEADING_SCHEDULE = definePattern(`^ (${EVERY}|on)`);
const SCHEDULED_NOTIFICATION = definePattern('send me? a notification');

/** Finds the "when ..." clause of a message that also has an action, before or after that clause. */
function findEventClause(message: Message): Span | undefined {
  const clause = message.find(EVENT_START);
  if (!clause) return undefined;
  // "When my payment is due" refers to a date, which is not an event in the app.
  if (message.slice(clause.start).has(DUE_DATE_CLAUSE)) return undefined;
  const hasLeadingAction = message.slice(0, clause.start).has(ACTION_START);
  const end = hasLeadingAction
    ? message.words.length
    : message.slice(clause.start).find(ACTION_START)?.start;
  return end !== undefined && message.slice(clause.start, end).findKey(EVENT_PATTERNS)
    ? { start: clause.start, end }
    : undefined;
}

function createName(trigger: Trigger, action: Action): string {
  if (trigger.type !== 'schedule') return EVENT_NAMES[trigger.type];
  if (action.type !== 'create_transaction') return action.title;
  const hasUsableNote = action.note !== '' && action.note.length <= MAX_TITLE_LENGTH;
  return hasUsableNote
    ? action.note
    : capitalizeText(`${trigger.frequency} ${action.transactionType}`);
}

export const createAutomationIntent: Intent<'create_automation'> = {
  type: 'create_automation',

  isRequested(message, context) {
    if (message.has(LABEL) || findEventClause(message)) return true;
    if (!message.has(ANY_REPEAT) && !extractRecurrence(message.clone())) return false;
    if (
      message.has(LEADING_SCHEDULE) &&
      (message.findKey(RECORD_ACTION_PATTERNS) ?? message.has(SCHEDULED_NOTIFICATION))
    )
      return true;
    if (
      [createReminderIntent, createBudgetIntent].some((intent) =>
        intent.isRequested(message.clone(), context),
      )
    )
      return false;
    return (
      createTransactionIntent.isRequested(message.clone(), context) ||
      createTransactionIntent.isImplied?.(message, context) === true
    );
  },

  parseRequest(message, context) {
    message.consume(LABEL);
    const clause = findEventClause(message);
    if (!clause) return parseAction(message, context, extractTriggerSchedule);
    const event = parseEvent(message.slice(clause.start, clause.end), context);
    message.mask(clause);
    message.consume(THEN);
    return { ...parseAction(message, context, () => ({})), ...event };
  },

  parseFollowUp(message, context, draft) {
    const { slots, pendingSlot } = draft;
    if (pendingSlot === 'title') return {};
    if (pendingSlot === 'actionType') return parseAction(message, context, extractTriggerSchedule);
    if (message.has(EVENT_START)) return { ...parseEvent(message, context), recurrence: null };
    const isAboutTransaction =
      slots.actionType === 'create_transaction' && pendingSlot !== 'recurrence';
    const transaction = isAboutTransaction ? parseTransactionFollowUp(message, context, draft) : {};
    const amendedRecurrence = extractTriggerDay(message, slots);
    const schedule = extractTriggerSchedule(message);
    const recurrence = amendedRecurrence ?? schedule.recurrence;
    return {
      ...transaction,
      ...schedule,
      recurrence,
      unparsedCondition: recurrence ? null : undefined,
    };
  },

  resolveSlots(slots, context) {
    const trigger = resolveTrigger(slots);
    if (isQuestion(trigger)) return trigger;
    const action = resolveAction(slots, context);
    if (isQuestion(action)) return action;
    const conditions = trigger.type === 'schedule' ? [] : (slots.conditions ?? []);
    return { name: createName(trigger, action), trigger, conditions, actions: [action] };
  },
};
