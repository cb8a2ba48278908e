import type { Project } from '@/domain/planner/project';
import { formatCount } from '@/domain/text';
import { formatDateWithYear } from '@/domain/time/formatTime';
import { countDaysBetween, type LocalDate } from '@/domain/time/localTime';
import type { ColorName } from '@/theme';

const DUE_SOON_DAY_COUNT = 7;

export const PROJECT_STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'paused', label: 'Paused' },
  { value: 'done', label: 'Done' },
  { value: 'archived', label: 'Archived' },
] as const;

export function describeTargetDate(
  { targetDate, status }: Project,
  today: LocalDate,
): { label: string; color: ColorName } {
  if (targetDate === null) return { label: 'No target date', color: 'textSecondary' };
  const dayCount = countDaysBetween(today, targetDate);
  if (status !== 'active' || dayCount > DUE_SOON_DAY_COUNT) {
    return {
      label: `Due ${formatDateWithYear(targetDate, today, 'D MMMM')}`,
      color: 'textSecondary',
    };
  }
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} overdue`, color: 'red' };
  return {
    label: `Due ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}`,
    color: 'amber',
  };
}
