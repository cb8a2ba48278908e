import type { RecordOf, RecordType } from './recordTypes';
import { formatDate } from '../time/formatTime';
import { getDatePart, toLocalDate } from '../time/localTime';

const DATE_PATTERN = 'D MMMM YYYY';

export const RECORD_TYPE_NAMES: Record<RecordType, { singular: string; plural: string }> = {
  task: { singular: 'Task', plural: 'Tasks' },
  project: { singular: 'Project', plural: 'Projects' },
  habit: { singular: 'Habit', plural: 'Habits' },
  habit_check: { singular: 'Check-in', plural: 'Check-ins' },
  reminder: { singular: 'Reminder', plural: 'Reminders' },
  note: { singular: 'Note', plural: 'Notes' },
  timer_session: { singular: 'Time log', plural: 'Time logs' },
  diary_entry: { singular: 'Diary entry', plural: 'Diary entries' },
  account: { singular: 'Account', plural: 'Accounts' },
  category: { singular: 'Category', plural: 'Categories' },
  transaction: { singular: 'Transaction', plural: 'Transactions' },
  holding: { singular: 'Holding', plural: 'Holdings' },
  budget: { singular: 'Budget', plural: 'Budgets' },
  automation: { singular: 'Automation', plural: 'Automations' },
  automation_run: { singular: 'Automation run', plural: 'Automation runs' },
  settings: { singular: 'Settings', plural: 'Settings' },
  conflict: { singular: 'Sync conflict', plural: 'Sync conflicts' },
};

function getFirstLine(text: string): string {
  return text.trim().split('\n', 1)[0] ?? '';
}

const TITLE_GETTERS: { [Type in RecordType]?: (record: RecordOf<Type>) => string } = {
  task: ({ title }) => title,
  project: ({ name }) => name,
  habit: ({ name }) => name,
  habit_check: ({ date }) => `Check-in on ${formatDate(date, DATE_PATTERN)}`,
  reminder: ({ title }) => title,
  note: ({ title, body }) => title || getFirstLine(body),
  timer_session: ({ startedAt }) => `Time on ${formatDate(toLocalDate(startedAt), DATE_PATTERN)}`,
  diary_entry: ({ date }) => formatDate(date, DATE_PATTERN),
  account: ({ name }) => name,
  category: ({ name }) => name,
  transaction: ({ note, occurredAt }) =>
    getFirstLine(note) || `Transaction on ${formatDate(getDatePart(occurredAt), DATE_PATTERN)}`,
  holding: ({ symbol }) => symbol,
  automation: ({ name }) => name,
};

/** Returns the text by which a user recognizes a record, or else the name of its type. */
export function getRecordTitle<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
): string {
  const getTitle: ((record: RecordOf<Type>) => string) | undefined = TITLE_GETTERS[type];
  return getTitle?.(record) || RECORD_TYPE_NAMES[type].singular;
}
