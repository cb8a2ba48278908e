import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Square from 'lucide-react-native/icons/square';
import Wallet from 'lucide-react-native/icons/wallet';

import { getHabitIcon } from '@/components/planner/habitIcons';
import { getMoodIcon } from '@/components/planner/moods';
import { RECORD_ICONS } from '@/components/records/recordIcons';
import type { IconComponent } from '@/components/ui/Icon';
import type {
  CalendarFilters,
  CalendarItem,
  CalendarItemType,
} from '@/domain/calendar/calendarItem';
import type { ColorName } from '@/theme';

/** The largest font scale that fits the fixed rows of a grid. */
export const GRID_FONT_SCALE = 1.2;

type ItemAppearance = { filterLabel: string; icon: IconComponent; color: ColorName };

export const ITEM_APPEARANCES: Record<CalendarItemType, ItemAppearance> = {
  task: { ...RECORD_ICONS.task, filterLabel: 'Tasks' },
  reminder: { ...RECORD_ICONS.reminder, filterLabel: 'Reminders' },
  habit: { ...RECORD_ICONS.habit, filterLabel: 'Habits' },
  diary: { ...RECORD_ICONS.diary_entry, filterLabel: 'Diary' },
  timeLog: { ...RECORD_ICONS.timer_session, filterLabel: 'Time logs' },
  project: { ...RECORD_ICONS.project, icon: Flag, filterLabel: 'Project dates' },
  transaction: { ...RECORD_ICONS.transaction, icon: Wallet, filterLabel: 'Scheduled transactions' },
};

export const ITEM_TYPES = Object.keys(ITEM_APPEARANCES) as CalendarItemType[];

export function countHiddenTypes(filters: CalendarFilters): number {
  return ITEM_TYPES.filter((type) => !filters[type]).length;
}

export function getItemColor({ type }: Pick<CalendarItem, 'type'>): ColorName {
  return ITEM_APPEARANCES[type].color;
}

/** The icon of the item's type, varied by its state. */
export function getItemIcon(item: CalendarItem): IconComponent {
  if (item.type === 'task' && !item.isDone) return Square;
  if (item.type === 'reminder' && item.isDone) return BellOff;
  if (item.type === 'habit') return item.isDone ? CircleCheck : getHabitIcon(item.habit.icon);
  return item.type === 'diary' ? getMoodIcon(item.mood) : ITEM_APPEARANCES[item.type].icon;
}

/** A done habit shows a check mark instead. */
export function isItemStruckThrough({ type, isDone }: CalendarItem): boolean {
  return isDone && type !== 'habit';
}
