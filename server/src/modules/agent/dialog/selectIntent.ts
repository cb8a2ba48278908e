import { appendDiaryEntryIntent } from '../intents/appendDiaryEntry.js';
import { checkInHabitIntent } from '../intents/checkInHabit.js';
import { completeTaskIntent } from '../intents/completeTask.js';
import { createAccountIntent } from '../intents/createAccount.js';
import { createAutomationIntent } from '../intents/createAutomation.js';
import { createBudgetIntent } from '../intents/createBudget.js';
import { createHabitIntent } from '../intents/createHabit.js';
import { createNoteIntent } from '../intents/createNote.js';
import { createProjectIntent } from '../intents/createProject.js';
import { createReminderIntent, hasReminderLabel } from '../intents/createReminder.js';
import { createTaskIntent, hasTaskLabel } from '../intents/createTask.js';
import { createTransactionIntent } from '../intents/createTransaction.js';
import type { Intent } from '../intents/intent.js';
import { rescheduleTaskIntent } from '../intents/rescheduleTask.js';
import { hasTimerLabel, startTimerIntent } from '../intents/startTimer.js';
import { isServiceRequest } from '../intents/serviceRequests.js';
import { agendaQuery } from '../queries/agenda.js';
import { balanceQuery } from '../queries/balance.js';
import { budgetQuery } from '../queries/budget.js';
import type { QueryIntent } from '../queries/queryIntent.js';
import { spendingQuery } from '../queries/spending.js';
import { streakQuery } from '../queries/streak.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import type { ProposalType } from '../schemas/proposalSchemas.js';
import type { Message } from '../text/message.js';

/** In order of precedence. Intents that wrap free text come first, as it may resemble any other. */
export const INTENTS: { [Type in ProposalType]: Intent<Type> } = {
  append_diary_entry: appendDiaryEntryIntent,
  create_note: createNoteIntent,
  create_project: createProjectIntent,
  create_habit: createHabitIntent,
  create_automation: createAutomationIntent,
  create_reminder: createReminderIntent,
  create_budget: createBudgetIntent,
  create_account: createAccountIntent,
  start_timer: startTimerIntent,
  check_in_habit: checkInHabitIntent,
  complete_task: completeTaskIntent,
  create_transaction: createTransactionIntent,
  reschedule_task: rescheduleTaskIntent,
  create_task: createTaskIntent,
};

export type AnyIntent = (typeof INTENTS)[ProposalType];

/** In order of precedence. */
const QUERIES = [streakQuery, budgetQuery, spendingQuery, balanceQuery, agendaQuery];

export function findRequestedIntent(
  message: Message,
  context: AgentContext,
): AnyIntent | undefined {
  if (hasTaskLabel(message)) return createTaskIntent;
  if (hasTimerLabel(message)) return startTimerIntent;
  const intents = hasReminderLabel(message)
    ? [createAutomationIntent, createReminderIntent]
    : Object.values(INTENTS);
  return intents.find((intent) => intent.isRequested(message.clone(), context));
}

export function findImpliedIntent(message: Message, context: AgentContext): AnyIntent | undefined {
  if (isServiceRequest(message)) return undefined;
  return Object.values(INTENTS).find((intent) => intent.isImplied?.(message.clone(), context));
}

export function findQuery(
  message: Message,
  context: AgentContext,
  isInquiry: boolean,
): QueryIntent | undefined {
  const requestedQuery = QUERIES.find((query) =>
    query.isRequested(message.clone(), context, isInquiry),
  );
  if (requestedQuery || !isInquiry) return requestedQuery;
  return QUERIES.find((query) => query.isImplied?.(message.clone(), context));
}
