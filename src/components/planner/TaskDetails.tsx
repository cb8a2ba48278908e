import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';

import type { TaskListItem } from '@/database/repositories/taskRepository';
import { getRepeatLabel } from '@/domain/recurrence/describeRecurrence';
import { getDatePart, getTimePart } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';

import { Icon } from '../ui/Icon';
import { HStack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { task: TaskListItem; showsDate: boolean; isOverdue: boolean };

/** The line below a task's title: due time, reminder, repeat and project. */
export function TaskDetails({ task, showsDate, isOverdue }: Props) {
  const { formatDay, formatTime } = useFormatters();
  const { dueAt, repeatRule } = task;
  const dueLabel = [
    dueAt && showsDate && formatDay(getDatePart(dueAt)),
    dueAt && !task.isAllDay && formatTime(getTimePart(dueAt)),
  ]
    .filter(Boolean)
    .join(', ');
  const contextLabel = [
    dueAt && repeatRule && getRepeatLabel(repeatRule, getDatePart(dueAt)),
    task.status === 'cancelled' && 'Cancelled',
    task.projectName,
  ]
    .filter(Boolean)
    .join(' · ');
  if (dueLabel === '' && contextLabel === '') return null;

  return (
    <HStack gap="xs">
      {dueLabel !== '' && (
        <Text variant="caption" color={isOverdue ? 'red' : 'textSecondary'} style={styles.due}>
          {dueLabel}
        </Text>
      )}
      {task.reminderOffsetMin !== null && <Icon icon={Bell} size={12} />}
      {dueLabel !== '' && contextLabel !== '' && (
        <Text variant="caption" color="textSecondary">
          ·
        </Text>
      )}
      {repeatRule !== null && <Icon icon={Repeat} size={12} />}
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.context}>
        {contextLabel}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ due: { flexShrink: 0 }, context: { flexShrink: 1 } });
