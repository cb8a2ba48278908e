import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { isReminderDone } from '@/domain/planner/reminder';
import { getRepeatLabel } from '@/domain/recurrence/describeRecurrence';
import { getDatePart } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReminderListItem } from '@/services/planner/reminderQueries';

import { useReminderActions } from './useReminderActions';
import { Checkbox } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { SelectableRow } from '../ui/SelectableRow';

export function ReminderRow({ reminder, occurrenceAt, alertAt, state }: ReminderListItem) {
  const { formatDateTime } = useFormatters();
  const actions = useReminderActions();
  const isDone = isReminderDone(reminder, occurrenceAt);
  const isSnoozed = alertAt !== occurrenceAt;
  const canSnooze = !isDone && (state !== 'upcoming' || isSnoozed);
  const subtitle = [
    formatDateTime(alertAt),
    isSnoozed && 'Snoozed',
    reminder.repeatRule && getRepeatLabel(reminder.repeatRule, getDatePart(reminder.fireAt)),
  ];

  return (
    <SelectableRow
      recordId={reminder.id}
      rightAction={{
        label: 'Delete',
        icon: Trash2,
        color: 'red',
        onTrigger: () => actions.requestDeleteReminder(reminder, getDatePart(occurrenceAt)),
      }}
      title={reminder.title}
      titleColor={isDone ? 'textSecondary' : 'text'}
      isStruckThrough={isDone}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      leadingControl={
        <Checkbox
          label={`Complete ${reminder.title}`}
          isChecked={isDone}
          outlineColor="amberBar"
          checkedColor="green"
          onPress={() => actions.toggleReminder(reminder, occurrenceAt)}
        />
      }
      trailingControl={
        canSnooze ? (
          <IconButton
            icon={AlarmClockPlus}
            size={20}
            color="amber"
            label={`Snooze ${reminder.title}`}
            onPress={() => actions.requestSnooze(reminder)}
          />
        ) : undefined
      }
      onPress={() => actions.openReminder(reminder, occurrenceAt)}
    />
  );
}
