import type { Action, ScheduleTrigger } from './automation';
import type { AutomationDefinition } from './automationInput';
import { getCurrencyExponent } from '../money/currencies';

const LARGE_EXPENSE_UNITS = 50;

export type AutomationTemplate = Omit<AutomationDefinition, 'enabled'> & {
  group: 'Money' | 'Planning';
  hint: string;
};

type TransactionAction = Extract<Action, { type: 'create_transaction' }>;

export const DEFAULT_SCHEDULE: ScheduleTrigger = {
  type: 'schedule',
  frequency: 'monthly',
  dayOfMonth: 1,
  weekdays: [1],
  time: '09:00',
};

/** The starting values of each action type. The user supplies those that are zero or empty. */
export const BLANK_ACTIONS: { [Type in Action['type']]: Extract<Action, { type: Type }> } = {
  create_transaction: {
    type: 'create_transaction',
    transactionType: 'expense',
    amountMinor: 0,
    accountId: '',
    toAccountId: null,
    categoryId: null,
    note: '',
  },
  send_notification: { type: 'send_notification', title: '', body: '' },
  create_task: { type: 'create_task', title: '', priority: 0, projectId: null, dueInDays: 0 },
  create_note: { type: 'create_note', title: '', body: '' },
};

function createTransactionAction(
  transactionType: TransactionAction['transactionType'],
  note: string,
): Action {
  return { ...BLANK_ACTIONS.create_transaction, transactionType, note };
}

export function listAutomationTemplates(currency: string): AutomationTemplate[] {
  const thresholdMinor = LARGE_EXPENSE_UNITS * 10 ** getCurrencyExponent(currency);
  return [
    {
      group: 'Money',
      name: 'Monthly salary',
      hint: 'Record your pay on payday',
      trigger: DEFAULT_SCHEDULE,
      conditions: [],
      actions: [createTransactionAction('income', 'Salary for {month}')],
    },
    {
      group: 'Money',
      name: 'Rent',
      hint: 'Record the rent each month',
      trigger: DEFAULT_SCHEDULE,
      conditions: [],
      actions: [createTransactionAction('expense', 'Rent for {month}')],
    },
    {
      group: 'Money',
      name: 'Weekly saving',
      hint: 'Record a transfer to savings every Monday',
      trigger: { ...DEFAULT_SCHEDULE, frequency: 'weekly' },
      conditions: [],
      actions: [createTransactionAction('transfer', 'Weekly saving')],
    },
    {
      group: 'Money',
      name: 'Large expense alert',
      hint: 'Get a notification after a big spend',
      trigger: { type: 'transaction_created' },
      conditions: [
        { field: 'type', operator: 'is', value: 'expense' },
        { field: 'amountMinor', operator: 'greater_than', value: thresholdMinor, currency },
      ],
      actions: [
        {
          type: 'send_notification',
          title: 'You spent {amount}',
          body: '{category}, from {account}',
        },
      ],
    },
    {
      group: 'Planning',
      name: 'Weekly review',
      hint: 'Add a task to look back every Friday',
      trigger: { ...DEFAULT_SCHEDULE, frequency: 'weekly', weekdays: [5] },
      conditions: [],
      actions: [{ ...BLANK_ACTIONS.create_task, title: 'Review the week' }],
    },
    {
      group: 'Planning',
      name: 'Missed habit follow-up',
      hint: 'Add a task to get back on track',
      trigger: { type: 'habit_missed' },
      conditions: [],
      actions: [{ ...BLANK_ACTIONS.create_task, title: 'Get back to {habit}' }],
    },
  ];
}
