import { getToday } from '../localTime.js';
import { MAX_SUGGESTION_COUNT, type Slots } from '../schemas/draftSchema.js';
import { MAX_TITLE_LENGTH } from '../schemas/fieldSchemas.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { listTaskNames, type NamedRecord } from '../slots/recordName.js';
import { formatRepeatRule, getEndDate, getStartDate } from '../slots/repeatRule.js';
import type { Question } from './intent.js';

/** Suggests the candidates of an ambiguous name, or otherwise the first records. */
export function listSuggestions(records: NamedRecord[], { candidateIds }: Slots): string[] {
  const candidates = records.filter(({ id }) => candidateIds?.includes(id));
  const names = (candidates.length > 0 ? candidates : records).map(({ name }) => name);
  return [...new Set(names)].slice(0, MAX_SUGGESTION_COUNT);
}

export function resolveTitle({ title }: Slots, reply: string): string | Question {
  if (title === undefined) return { slot: 'title', reply };
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return {
    slot: 'title',
    reply: `That’s over ${MAX_TITLE_LENGTH} characters. What’s a shorter way to put it?`,
  };
}

export function resolveTaskId(
  slots: Slots,
  context: AgentContext,
  reply: string,
): string | Question {
  const tasks = listTaskNames(context);
  const task = tasks.find(({ id }) => id === slots.taskId);
  if (task) return task.id;
  if (tasks.length === 0)
    return { slot: 'taskId', reply: 'You have no open tasks.', suggestions: ['Add a task'] };
  return { slot: 'taskId', reply, suggestions: listSuggestions(tasks, slots) };
}

export function resolveSeries(
  slots: Slots,
  context: AgentContext,
): { startDate: string; repeatRule: string | null } | Question {
  const startDate = getStartDate(slots, context);
  if (slots.recurrence && (getEndDate(slots, startDate) ?? startDate) < startDate) {
    return {
      slot: 'repeatUntil',
      reply: 'That would end before it starts. Until when should it repeat?',
      suggestions: ['Until the end of next year'],
    };
  }
  return { startDate, repeatRule: formatRepeatRule(slots, startDate, context.weekStart) };
}

export function resolvePastDate(slots: Slots, context: AgentContext): string | Question {
  const today = getToday(context);
  const { date = today } = slots;
  if (date <= today) return date;
  return {
    slot: 'date',
    reply: 'That day is still to come. Which day is it for?',
    suggestions: ['Today', 'Yesterday'],
  };
}
