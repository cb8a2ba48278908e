import { MOOD_LABELS } from '@/components/planner/moods';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { getRepeatLabel } from '@/domain/recurrence/describeRecurrence';
import { formatDate, formatDuration } from '@/domain/time/formatTime';
import { getDatePart, getTimePart } from '@/domain/time/localTime';
import type { Formatters } from '@/hooks/useFormatters';

type TextPart = string | false | null;

export function joinDetails(parts: readonly TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getItemRepeatLabel(item: CalendarItem): string | null {
  const repeatRule = 'record' in item ? item.record.repeatRule : null;
  return repeatRule && getRepeatLabel(repeatRule, getDatePart(item.startAt));
}

function listItemDetails(item: CalendarItem): TextPart[] {
  switch (item.type) {
    case 'task':
      return [
        getItemRepeatLabel(item),
        item.projectName ?? (!item.isAllDay && formatDuration(item.durationMin)),
      ];
    case 'reminder':
      return [getItemRepeatLabel(item), 'Reminder'];
    case 'habit':
      return [
        item.day.target > 1 && `${item.day.count} of ${item.day.target}`,
        item.streak > 0 ? `${item.streak}-day streak` : 'Habit',
      ];
    case 'diary':
      return [item.mood !== null && `Mood: ${MOOD_LABELS[item.mood]}`];
    case 'timeLog':
      return [`${formatDuration(item.elapsedMin)} logged`];
    case 'project':
      return ['Project target date'];
    case 'transaction':
      return [item.isConditional ? 'If its conditions hold' : 'Scheduled', item.accountName];
  }
}

export function formatItemDetails(item: CalendarItem): string {
  return joinDetails(listItemDetails(item));
}

export function formatItemTime(
  { startAt, isAllDay, durationMin }: CalendarItem,
  formatters: Formatters,
): string {
  if (isAllDay) return 'All day';
  return durationMin > 0
    ? formatters.formatTimeRange(startAt, durationMin)
    : formatters.formatTime(getTimePart(startAt));
}

export function formatItemAmount(
  { transactionType, amountMinor, currency }: CalendarItem<'transaction'>,
  { formatAmount }: Formatters,
  fraction: 'always' | 'auto' = 'auto',
): string {
  const signedMinor = transactionType === 'expense' ? -amountMinor : amountMinor;
  return formatAmount(signedMinor, currency, {
    showsPlusSign: transactionType === 'income',
    fraction,
  });
}

/** Returns the title, preceded by the amount of a transaction. */
export function formatItemLabel(item: CalendarItem, formatters: Formatters): string {
  return item.type === 'transaction'
    ? `${formatItemAmount(item, formatters)} ${item.title}`
    : item.title;
}

/** Returns the accessible name, which carries what color and position show. */
export function describeItem(item: CalendarItem, formatters: Formatters): string {
  const parts = [
    item.title,
    formatDate(getDatePart(item.startAt), 'ddd D MMM'),
    formatItemTime(item, formatters),
    item.type === 'transaction' && formatItemAmount(item, formatters),
    ...listItemDetails(item),
    item.isDone && 'done',
  ];
  return parts.filter(Boolean).join(', ');
}
