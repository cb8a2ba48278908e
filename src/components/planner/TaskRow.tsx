import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { TaskListItem } from '@/database/repositories/taskRepository';
import { isTaskOverdue, PRIORITY_OPTIONS } from '@/domain/planner/task';
import type { LocalDateTime } from '@/domain/time/localTime';
import type { Selection } from '@/hooks/useSelection';

import { PRIORITY_COLORS, TaskCheckbox } from './TaskCheckbox';
import { TaskDetails } from './TaskDetails';
import { useTaskActions } from './useTaskActions';
import { Icon } from '../ui/Icon';
import { SelectableRow } from '../ui/SelectableRow';
import type { SwipeAction } from '../ui/SwipeRow';

type Props = {
  task: TaskListItem;
  now: LocalDateTime;
  /** False under a header that names the date. */
  showsDate?: boolean;
  selection?: Selection;
};

export function TaskRow({ task, now, showsDate = true, selection }: Props) {
  const { openTask, toggleTask, requestDeleteTask } = useTaskActions();
  const toggleAction: SwipeAction = {
    ...(task.status === 'open'
      ? { label: 'Done', icon: Check, color: 'green' }
      : { label: 'Reopen', icon: Undo2, color: 'accent' }),
    onTrigger: () => toggleTask(task),
  };
  const priorityLabel = `${PRIORITY_OPTIONS[task.priority].label} priority`;

  return (
    <SelectableRow
      recordId={task.id}
      selection={selection}
      leftAction={toggleAction}
      rightAction={{
        label: 'Delete',
        icon: Trash2,
        color: 'red',
        onTrigger: () => requestDeleteTask(task),
      }}
      title={task.title}
      titleColor={task.status === 'open' ? 'text' : 'textSecondary'}
      isStruckThrough={task.status !== 'open'}
      subtitle={
        <TaskDetails task={task} showsDate={showsDate} isOverdue={isTaskOverdue(task, now)} />
      }
      leadingControl={<TaskCheckbox task={task} onPress={toggleAction.onTrigger} />}
      trailing={
        task.priority > 0 && <Icon icon={Flag} size={16} color={PRIORITY_COLORS[task.priority]} />
      }
      accessibilityHint={task.priority > 0 ? priorityLabel : undefined}
      onPress={() => openTask(task)}
    />
  );
}
