import type { Slots } from '../../schemas/draftSchema.js';
import type { AgentContext } from '../../schemas/messageSchemas.js';
import type { ProposalFields } from '../../schemas/proposalSchemas.js';
import { listAmounts } from '../../slots/amount.js';
import { extractTitle } from '../../slots/title.js';
import type { Message } from '../../text/message.js';
import { definePattern } from '../../text/pattern.js';
import { isQuestion, type Question } from '../intent.js';
import { resolveTitle } from '../questions.js';
import { parseTransaction, type TimingExtractor } from '../transaction/parseTransaction.js';
import { resolveTransaction } from '../transaction/resolveTransaction.js';
import { TRANSACTION_NOUN } from '../transaction/transactionWords.js';

export type Action = ProposalFields<'create_automation'>['actions'][number];

export const NOTIFY =
  '((notify|alert|warn|tell|ping|remind|nudge|message) me|let me know|(send|give|show) me? (a|an) (notification|alert|reminder|message|nudge|warning))';
export const RECORD_ACTION_PATTERNS = {
  create_task: definePattern('(create|add|make) me? a? new? (task|todo)'),
  create_note: definePattern('(create|add|make|write|start) me? a? new? note'),
};
const ACTION_PATTERNS = { ...RECORD_ACTION_PATTERNS, send_notification: definePattern(NOTIFY) };
const TRANSACTION = definePattern(`${TRANSACTION_NOUN}|transfer|move|save`);

/** The app replaces each placeholder when the automation runs. */
const DEFAULT_NOTIFICATIONS = {
  transaction_created: 'New transaction: {amount}',
  task_completed: 'You completed {task}',
  habit_missed: 'You missed {habit}',
};
const TITLE_QUESTIONS = {
  send_notification: 'What should the notification say?',
  create_task: 'What should the task be called?',
  create_note: 'What should the note be called?',
};

export function parseAction(
  message: Message,
  context: AgentContext,
  extractTiming: TimingExtractor,
): Slots {
  const actionType = message.findKey(ACTION_PATTERNS);
  if (!actionType && (message.has(TRANSACTION) || listAmounts(message, context).length > 0)) {
    return {
      ...parseTransaction(message, context, extractTiming),
      actionType: 'create_transaction',
    };
  }
  const timing = extractTiming(message, context);
  if (!actionType) return timing;
  message.consume(ACTION_PATTERNS[actionType]);
  return { ...timing, actionType, title: extractTitle(message) };
}

export function resolveAction(slots: Slots, context: AgentContext): Action | Question {
  const { actionType: type, eventType } = slots;
  if (!type)
    return {
      slot: 'actionType',
      reply: 'What should happen then?',
      suggestions: ['Notify me', 'Create a task', 'Create a note', 'Add an expense'],
    };
  if (type === 'create_transaction') {
    const details = resolveTransaction(slots, context);
    return isQuestion(details) ? details : { ...details, type, transactionType: details.type };
  }
  const defaultTitle =
    type === 'send_notification' && eventType ? DEFAULT_NOTIFICATIONS[eventType] : undefined;
  const title = resolveTitle({ title: slots.title ?? defaultTitle }, TITLE_QUESTIONS[type]);
  if (isQuestion(title)) return title;
  return type === 'create_task'
    ? { type, title, priority: 0, projectId: null, dueInDays: 0 }
    : { type, title, body: '' };
}
