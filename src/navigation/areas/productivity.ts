import type { HabitInput } from '@/domain/planner/habit';
import type { NoteInput } from '@/domain/planner/note';
import type { ProjectInput } from '@/domain/planner/project';
import type { ReminderInput } from '@/domain/planner/reminder';
import type { TaskInput } from '@/domain/planner/task';
import type { TimerStartInput } from '@/domain/planner/timerSession';
import type { LocalDate } from '@/domain/time/localTime';
import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { CalendarTitle } from '@/features/calendar/CalendarTitle';
import { TaskEditScreen } from '@/features/tasks/TaskEditScreen';
import { TasksScreen } from '@/features/tasks/TasksScreen';

import type { ScreenDefinitions, TopTabDefinition } from '../types';

export type ProductivityTabs = Record<
  'Today' | 'Calendar' | 'Tasks' | 'Projects' | 'Habits',
  undefined
>;

export type ProductivityRoutes = {
  TaskEdit: { taskId?: string; occurrenceDate?: LocalDate; initialValues?: Partial<TaskInput> };
  ProjectDetail: { projectId: string };
  ProjectEdit: { projectId?: string; initialValues?: Partial<ProjectInput> };
  HabitDetail: { habitId: string };
  HabitEdit: { habitId?: string; initialValues?: Partial<HabitInput> };
  Reminders: undefined;
  ReminderEdit: {
    reminderId?: string;
    occurrenceDate?: LocalDate;
    initialValues?: Partial<ReminderInput>;
  };
  Notes: undefined;
  NoteEdit: { noteId?: string; initialValues?: NoteInput };
  Timers: { initialValues?: Partial<TimerStartInput> } | undefined;
  TimeLogEdit: { timerSessionId?: string };
  /** `appendedText` is added to the end of that date's entry. */
  Diary: { date?: LocalDate; appendedText?: string } | undefined;
  Search: undefined;
};

export const PRODUCTIVITY_TABS: TopTabDefinition<keyof ProductivityTabs>[] = [
  {
    name: 'Calendar',
    label: 'Calendar',
    path: 'calendar',
    component: CalendarScreen,
    HeaderTitle: CalendarTitle,
  },
  { name: 'Tasks', label: 'Tasks', path: 'tasks', component: TasksScreen },
];

export const PRODUCTIVITY_SCREENS: ScreenDefinitions<ProductivityRoutes> = {
  TaskEdit: { component: TaskEditScreen, isForm: true },
};
