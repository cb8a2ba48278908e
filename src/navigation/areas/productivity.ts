import type { HabitInput } from '@/domain/planner/habit';
import type { NoteInput } from '@/domain/planner/note';
import type { ProjectInput } from '@/domain/planner/project';
import type { ReminderInput } from '@/domain/planner/reminder';
import type { TaskInput } from '@/domain/planner/task';
import type { TimerStartInput } from '@/domain/planner/timerSession';
import type { LocalDate } from '@/domain/time/localTime';
import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { CalendarTitle } from '@/features/calendar/CalendarTitle';
import { DiaryScreen } from '@/features/diary/DiaryScreen';
import { HabitDetailScreen } from '@/features/habits/HabitDetailScreen';
import { HabitEditScreen } from '@/features/habits/HabitEditScreen';
import { HabitsScreen } from '@/features/habits/HabitsScreen';
import { NoteEditScreen } from '@/features/notes/NoteEditScreen';
import { NotesScreen } from '@/features/notes/NotesScreen';
import { ProjectDetailScreen } from '@/features/projects/ProjectDetailScreen';
import { ProjectEditScreen } from '@/features/projects/ProjectEditScreen';
import { ProjectsScreen } from '@/features/projects/ProjectsScreen';
import { ReminderEditScreen } from '@/features/reminders/ReminderEditScreen';
import { RemindersScreen } from '@/features/reminders/RemindersScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { TaskEditScreen } from '@/features/tasks/TaskEditScreen';
import { TasksScreen } from '@/features/tasks/TasksScreen';
import { TimeLogEditScreen } from '@/features/timers/TimeLogEditScreen';
import { TimersScreen } from '@/features/timers/TimersScreen';
import { TodayScreen } from '@/features/today/TodayScreen';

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
  { name: 'Today', label: 'Today', path: 'today', component: TodayScreen },
  {
    name: 'Calendar',
    label: 'Calendar',
    path: 'calendar',
    component: CalendarScreen,
    HeaderTitle: CalendarTitle,
  },
  { name: 'Tasks', label: 'Tasks', path: 'tasks', component: TasksScreen },
  { name: 'Projects', label: 'Projects', path: 'projects', component: ProjectsScreen },
  { name: 'Habits', label: 'Habits', path: 'habits', component: HabitsScreen },
];

export const PRODUCTIVITY_SCREENS: ScreenDefinitions<ProductivityRoutes> = {
  TaskEdit: { component: TaskEditScreen, isForm: true },
  ProjectDetail: { component: ProjectDetailScreen, path: 'projects/:projectId' },
  ProjectEdit: { component: ProjectEditScreen, isForm: true },
  HabitDetail: { component: HabitDetailScreen, path: 'habits/:habitId' },
  HabitEdit: { component: HabitEditScreen, isForm: true },
  Reminders: { component: RemindersScreen, path: 'reminders' },
  ReminderEdit: { component: ReminderEditScreen, isForm: true },
  Notes: { component: NotesScreen, path: 'notes' },
  NoteEdit: { component: NoteEditScreen },
  Timers: { component: TimersScreen, path: 'timers' },
  TimeLogEdit: { component: TimeLogEditScreen, isForm: true },
  Diary: { component: DiaryScreen, path: 'diary' },
  Search: { component: SearchScreen, path: 'search' },
};
