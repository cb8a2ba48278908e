import type { ProposalFields } from '@/api/agentApi';
import { resolveTaskSchedule } from '@/domain/agent/resolveTaskSchedule';
import { PRIORITY_OPTIONS, type Task } from '@/domain/planner/task';
import { describeRepeatRule, describeWeekdays } from '@/domain/recurrence/describeRecurrence';
import { formatDuration, formatTimerClock } from '@/domain/time/formatTime';
import { getDatePart, type LocalDateTime } from '@/domain/time/localTime';

import {
  DELETED_LABEL,
  type ProposalContext,
  type ProposalDescription,
} from './proposalDescription';

function formatSchedule(
  { dueAt, isAllDay }: Pick<Task, 'dueAt' | 'isAllDay'>,
  { formatDay, formatDateTime }: ProposalContext,
): string {
  if (dueAt === null) return 'No date';
  return isAllDay ? formatDay(getDatePart(dueAt)) : formatDateTime(dueAt);
}

function formatRepeat(repeatRule: string | null, startAt: LocalDateTime | null): string | null {
  return repeatRule && startAt && describeRepeatRule(repeatRule, getDatePart(startAt));
}

export function describeTask(
  fields: ProposalFields<'create_task'>,
  context: ProposalContext,
): ProposalDescription {
  const { durationMin, priority, projectId } = fields;
  return {
    recordType: 'task',
    title: 'New task',
    rows: {
      Title: fields.title,
      Due: formatSchedule(fields, context),
      Duration: durationMin === undefined ? null : formatDuration(durationMin),
      Repeat: formatRepeat(fields.repeatRule, fields.dueAt),
      Priority: priority === 0 ? null : PRIORITY_OPTIONS[priority].label,
      Project: projectId && (context.findName(projectId) ?? DELETED_LABEL),
    },
  };
}

export function describeReschedule(
  fields: ProposalFields<'reschedule_task'>,
  context: ProposalContext,
): ProposalDescription {
  const { task, today } = context;
  return {
    recordType: 'task',
    title: 'Move task',
    rows: {
      Task: task?.title ?? DELETED_LABEL,
      To: task && formatSchedule(resolveTaskSchedule(task, fields, today), context),
      'Applies to': task?.repeatRule ? 'This time only' : null,
    },
  };
}

export function describeReminder(
  { title, fireAt, repeatRule }: ProposalFields<'create_reminder'>,
  { formatDateTime }: ProposalContext,
): ProposalDescription {
  return {
    recordType: 'reminder',
    title: 'New reminder',
    rows: { Title: title, When: formatDateTime(fireAt), Repeat: formatRepeat(repeatRule, fireAt) },
  };
}

export function describeHabit(
  { name, weekdays, targetPerDay, reminderTime }: ProposalFields<'create_habit'>,
  { formatTime }: ProposalContext,
): ProposalDescription {
  const days = weekdays.length === 7 ? 'day' : describeWeekdays(weekdays);
  return {
    recordType: 'habit',
    title: 'New habit',
    rows: {
      Name: name,
      Days: days === 'weekdays' ? 'Every weekday' : `Every ${days}`,
      Target: targetPerDay === 1 ? 'Once a day' : `${targetPerDay} times a day`,
      Reminder: reminderTime && formatTime(reminderTime),
    },
  };
}

export function describeTimer(
  { mode, durationSec, taskId }: ProposalFields<'start_timer'>,
  { task }: ProposalContext,
): ProposalDescription {
  return {
    recordType: 'timer_session',
    title: 'Start timer',
    figure: durationSec === null ? undefined : formatTimerClock(durationSec),
    rows: {
      Type: mode === 'countdown' ? 'Countdown' : 'Stopwatch',
      Task: taskId && (task?.title ?? DELETED_LABEL),
    },
  };
}
