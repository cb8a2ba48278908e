import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useContext } from 'react';

import { useHabitActions } from '@/components/planner/useHabitActions';
import { useOpenCalendarItem } from '@/components/planner/useOpenCalendarItem';
import { useReminderActions } from '@/components/planner/useReminderActions';
import { useTaskActions } from '@/components/planner/useTaskActions';
import { useActionMenu, type MenuAction } from '@/components/sheets/useActionMenu';
import type { TouchableProps } from '@/components/ui/Touchable';
import { getMinuteSpan, type CalendarItem } from '@/domain/calendar/calendarItem';
import { isItemMovable, type MovableItem } from '@/domain/calendar/itemSchedule';
import { getDatePart, type LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

import { describeItem } from './itemText';
import { useItemEdits } from './useItemEdits';
import { DragSurfaceContext } from '../drag/dragState';

const LONG_PRESS_DELAY_MS = 300;

type PressProps = Omit<TouchableProps, 'children' | 'onPress'> & { onPress(): void };

/** Call it once per list or page. `onNavigate` runs before an item's screen opens. */
export function useItemActions(onNavigate?: () => void) {
  const openCalendarItem = useOpenCalendarItem();
  const today = useToday();
  const formatters = useFormatters();
  const dragSurface = useContext(DragSurfaceContext);
  const showMenu = useActionMenu();
  const { toggleTask } = useTaskActions();
  const { toggleReminder } = useReminderActions();
  const { checkIn } = useHabitActions();
  const { requestMove, requestDelete } = useItemEdits();

  function openItem(item: CalendarItem): void {
    onNavigate?.();
    openCalendarItem(item);
  }

  function toggleItem(item: CalendarItem): void {
    if (item.type === 'task') void toggleTask(item.record, getDatePart(item.startAt));
    if (item.type === 'reminder') void toggleReminder(item.record, item.startAt);
    if (item.type === 'habit') void checkIn(item.habit, item.day);
  }

  function canToggleItem(item: CalendarItem): boolean {
    return item.type === 'habit' ? item.day.date <= today : 'record' in item;
  }

  function listMenuActions(item: MovableItem): MenuAction[] {
    return [
      { label: 'Move to…', icon: CalendarClock, onPress: () => requestMove(item) },
      { label: 'Mark as done', icon: Check, onPress: () => toggleItem(item) },
      { label: 'Edit', icon: Pencil, onPress: () => openItem(item) },
      { label: 'Delete', icon: Trash2, isDestructive: true, onPress: () => requestDelete(item) },
    ];
  }

  const showItemMenu = (item: MovableItem) => showMenu(item.title, listMenuActions(item));

  /** A long press starts a drag inside a DragSurface, and shows the menu elsewhere. */
  function getLongPressProps(item: CalendarItem, shownDate?: LocalDate) {
    if (!isItemMovable(item)) return {};
    return {
      delayLongPress: LONG_PRESS_DELAY_MS,
      onLongPress() {
        if (dragSurface === null) return void showItemMenu(item);
        const startMin = shownDate ? getMinuteSpan(item, shownDate).startMin : null;
        dragSurface.startDrag({ item, mode: 'move', startMin });
      },
    };
  }

  /** `shownDate` is the date under which `item` is drawn. The tray and the all-day row omit it. */
  function getPressProps(item: CalendarItem, shownDate?: LocalDate): PressProps {
    const menuActions = isItemMovable(item) ? listMenuActions(item) : [];
    return {
      'aria-label': describeItem(item, formatters),
      onPress: () => openItem(item),
      ...getLongPressProps(item, shownDate),
      accessibilityActions: menuActions.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        menuActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    };
  }

  return { openItem, toggleItem, canToggleItem, showItemMenu, getLongPressProps, getPressProps };
}

export type ItemActions = ReturnType<typeof useItemActions>;
