import { useNavigation } from '@react-navigation/native';

import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { getDatePart } from '@/domain/time/localTime';

export function useOpenCalendarItem() {
  const { navigate } = useNavigation();
  return (item: CalendarItem): void => {
    const date = getDatePart(item.startAt);
    switch (item.type) {
      case 'task':
        return navigate('TaskEdit', { taskId: item.record.id, occurrenceDate: date });
      case 'reminder':
        return navigate('ReminderEdit', { reminderId: item.record.id, occurrenceDate: date });
      case 'habit':
        return navigate('HabitDetail', { habitId: item.habit.id });
      case 'diary':
        return navigate('Diary', { date });
      case 'timeLog':
        return navigate('TimeLogEdit', { timerSessionId: item.timerSessionId });
      case 'project':
        return navigate('ProjectDetail', { projectId: item.projectId });
      case 'transaction':
        return 'automationId' in item.source
          ? navigate('AutomationEdit', item.source)
          : navigate('TransactionEdit', item.source);
    }
  };
}
