import moment from 'moment';

import { listIndexes } from '../collections';
import type { Action, Condition, Trigger, TriggerType } from './automation';
import { findConditionField, OPERATORS, type FieldType } from './conditions';
import type { Account } from '../finance/account';
import type { AmountFormatter } from '../money/formatAmount';
import { PRIORITY_OPTIONS } from '../planner/task';
import { describeWeekdays } from '../recurrence/describeRecurrence';
import { LAST_DAY_OF_MONTH } from '../recurrence/recurrence';
import { quoteTitle } from '../text';
import { getWeekdayName } from '../time/formatTime';
import { listWeekdays, type LocalTime } from '../time/localTime';

export type DescriptionContext = {
  accounts: readonly Account[];
  /** Returns the name of a live account, category, project or habit. */
  findName(recordId: string): string | undefined;
  formatAmount: AmountFormatter;
  formatTime(time: LocalTime): string;
};

export const TRIGGER_LABELS: Record<TriggerType, string> = {
  schedule: 'On a schedule',
  transaction_created: 'A transaction is added',
  task_completed: 'A task is completed',
  habit_missed: 'A habit is missed',
};

export const TRANSACTION_TYPE_CHOICES = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfer' },
] as const;

type Choice = { value: Condition['value']; label: string };

/** The field types whose values are a fixed list. */
export const CHOICES_BY_FIELD_TYPE: Partial<Record<FieldType, readonly Choice[]>> = {
  transactionType: TRANSACTION_TYPE_CHOICES,
  priority: PRIORITY_OPTIONS,
  weekday: listWeekdays(1).map((value) => ({ value, label: getWeekdayName(value) })),
  month: moment.months().map((label, index) => ({ value: index + 1, label })),
  dayOfMonth: listIndexes(LAST_DAY_OF_MONTH).map((index) => ({
    value: index + 1,
    label: String(index + 1),
  })),
};

export function describeTrigger(trigger: Trigger, { formatTime }: DescriptionContext): string {
  if (trigger.type !== 'schedule') return TRIGGER_LABELS[trigger.type];
  const monthDay =
    trigger.dayOfMonth === LAST_DAY_OF_MONTH ? 'Last day' : `Day ${trigger.dayOfMonth}`;
  const patterns = {
    daily: 'Every day',
    weekly: `Every ${describeWeekdays(trigger.weekdays).replace('weekdays', 'weekday')}`,
    monthly: `${monthDay} of each month`,
  };
  return `${patterns[trigger.frequency]} at ${formatTime(trigger.time)}`;
}

export function getConditionLabels(
  triggerType: TriggerType,
  condition: Condition,
  context: DescriptionContext,
) {
  const { value, currency } = condition;
  const field = findConditionField(triggerType, condition);

  function getValueLabel(): string {
    if (currency !== undefined) return context.formatAmount(Number(value), currency);
    if (!field || field.type === 'text') return quoteTitle(String(value));
    const choice = CHOICES_BY_FIELD_TYPE[field.type]?.find((option) => option.value === value);
    return choice?.label ?? context.findName(String(value)) ?? 'a deleted one';
  }

  return {
    field: field?.label ?? condition.field,
    operator: OPERATORS[condition.operator]?.label ?? condition.operator,
    value: getValueLabel(),
  };
}

const VERBS = {
  present: { add: 'Add', pay: 'Pay', move: 'Move', notify: 'Notify me:' },
  past: { add: 'Added', pay: 'Paid', move: 'Moved', notify: 'Notified you:' },
};

/** The present tense describes an automation, and the past tense one of its runs. */
export function describeAction(
  action: Action,
  { accounts, formatAmount }: Pick<DescriptionContext, 'accounts' | 'formatAmount'>,
  tense: keyof typeof VERBS,
): string {
  const verbs = VERBS[tense];
  if (action.type === 'send_notification') return `${verbs.notify} ${quoteTitle(action.title)}`;
  if (action.type === 'create_task') return `${verbs.add} the task ${quoteTitle(action.title)}`;
  if (action.type === 'create_note') return `${verbs.add} the note ${quoteTitle(action.title)}`;

  const findAccount = (accountId: string | null) => accounts.find(({ id }) => id === accountId);
  const getName = (accountId: string | null) => findAccount(accountId)?.name ?? 'a deleted account';
  const currency = findAccount(action.accountId)?.currency;
  const amount = currency ? formatAmount(action.amountMinor, currency) : 'money';
  const sentences = {
    expense: `${verbs.pay} ${amount} from ${getName(action.accountId)}`,
    income: `${verbs.add} ${amount} to ${getName(action.accountId)}`,
    transfer: `${verbs.move} ${amount} from ${getName(action.accountId)} to ${getName(action.toAccountId)}`,
  };
  return sentences[action.transactionType];
}

/** Returns the two sentences of an automation's card. */
export function describeAutomation(
  {
    trigger,
    conditions,
    actions,
  }: { trigger: Trigger; conditions: Condition[]; actions: Action[] },
  context: DescriptionContext,
): { whenText: string; thenText: string } {
  const clauses = conditions.map((condition) => {
    const { field, operator, value } = getConditionLabels(trigger.type, condition, context);
    return `${field.toLowerCase()} ${operator} ${value}`;
  });
  const conditionText = clauses.length > 0 ? `, if ${clauses.join(' and ')}` : '';
  return {
    whenText: describeTrigger(trigger, context) + conditionText,
    thenText: actions.map((action) => describeAction(action, context, 'present')).join('\n'),
  };
}
