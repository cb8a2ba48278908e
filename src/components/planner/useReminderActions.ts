import { useNavigation } from '@react-navigation/native';

import { isReminderDone, type Reminder } from '@/domain/planner/reminder';
import { quoteTitle } from '@/domain/text';
import {
  addDays,
  addMinutes,
  combineDateTime,
  getDatePart,
  toLocalDateTime,
  type LocalDateTime,
} from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useAdapters } from '@/hooks/useServices';
import { completeReminder, reopenReminder, snoozeAlert } from '@/services/planner/reminders';

import { useDeleteOccurrence } from './useDeleteOccurrence';
import { useOptionPicker } from '../sheets/useOptionPicker';

function listSnoozeTimes(now: LocalDateTime) {
  return [
    { label: '10 minutes', value: addMinutes(now, 10) },
    { label: '1 hour', value: addMinutes(now, 60) },
    { label: '3 hours', value: addMinutes(now, 180) },
    { label: 'Tomorrow morning', value: combineDateTime(addDays(getDatePart(now), 1), '09:00') },
  ];
}

/** The async actions resolve to true on success. */
export function useReminderActions() {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const pickOption = useOptionPicker();
  const { formatDateTime } = useFormatters();
  const { haptics, clock } = useAdapters();

  return {
    requestDeleteReminder: useDeleteOccurrence('reminder'),

    openReminder({ id }: Reminder, occurrenceAt: LocalDateTime): void {
      navigation.navigate('ReminderEdit', {
        reminderId: id,
        occurrenceDate: getDatePart(occurrenceAt),
      });
    },

    async toggleReminder(reminder: Reminder, occurrenceAt: LocalDateTime): Promise<boolean> {
      const isDone = isReminderDone(reminder, occurrenceAt);
      if (!isDone) haptics.playSuccess();
      const changeStatus = isDone ? reopenReminder : completeReminder;
      const outcome = await runCommand((tx) => changeStatus(tx, reminder.id, occurrenceAt), {
        undoMessage: `${quoteTitle(reminder.title)} ${isDone ? 'reopened' : 'done'}`,
      });
      return outcome !== undefined;
    },

    async requestSnooze({ id }: Reminder): Promise<boolean> {
      const options = listSnoozeTimes(toLocalDateTime(clock.getNow())).map((option) => ({
        ...option,
        description: formatDateTime(option.value),
      }));
      const snoozedUntil = await pickOption({ title: 'Snooze', options });
      if (snoozedUntil === undefined) return false;
      const outcome = await runCommand(
        (tx) => snoozeAlert(tx, { type: 'reminder', id }, snoozedUntil),
        {
          undoMessage: `Snoozed: ${formatDateTime(snoozedUntil)}`,
        },
      );
      return outcome !== undefined;
    },
  };
}
