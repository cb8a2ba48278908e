import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { TaskRow } from '@/components/planner/TaskRow';
import { useMoveOverdueAction } from '@/components/planner/useMoveOverdueAction';
import { useTaskList } from '@/components/planner/useTaskList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { QueryView } from '@/components/ui/QueryView';
import { VStack } from '@/components/ui/Stack';
import type { DeviceValue } from '@/database/deviceValues';
import type { TaskFilter, TaskListItem, TaskSort } from '@/database/repositories/taskRepository';
import { useLocalNow } from '@/hooks/useClock';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useSelection } from '@/hooks/useSelection';

import { TaskFilterBar } from './TaskFilterBar';
import { groupOpenTasks, isDateInGroupTitle, OVERDUE_GROUP } from './taskGroups';
import { TaskSelectionBar } from './TaskSelectionBar';

const TASK_SORT: DeviceValue<TaskSort> = { key: 'taskSort', defaultValue: 'dueDate' };

const EMPTY_TEXTS: Record<TaskFilter['type'], { title: string; hint: string }> = {
  all: { title: 'No tasks yet', hint: 'Add what’s on your mind, big or small.' },
  today: { title: 'Nothing due today', hint: 'Enjoy the space, or plan something.' },
  overdue: { title: 'Nothing overdue', hint: 'You’re all caught up.' },
  project: { title: 'No tasks in this project', hint: 'Add the first step.' },
};
const ALL_DONE_TEXT = { title: 'All done', hint: 'Nothing here is still open.' };

export function TasksScreen() {
  const navigation = useNavigation();
  const now = useLocalNow();
  const selection = useSelection();
  const [filter, setFilter] = useState<TaskFilter>({ type: 'all' });
  const [sort = TASK_SORT.defaultValue, setSort] = useDeviceValue(TASK_SORT);
  const [showsClosed, setShowsClosed] = useState(false);
  const { query, loadNextPage } = useTaskList(filter, sort, now);
  const { openTasks = [], closedTasks = [] } = query.data ?? {};
  const visibleTasks = showsClosed ? [...openTasks, ...closedTasks] : openTasks;
  const projectId = filter.type === 'project' ? filter.projectId : null;
  const moveOverdueAction = useMoveOverdueAction(projectId);

  const addTask = () => navigation.navigate('TaskEdit', { initialValues: { projectId } });

  const sections = groupOpenTasks(openTasks, sort, now).map(
    ([title, items]): ListSection<TaskListItem> => ({
      key: title,
      items,
      header:
        title === OVERDUE_GROUP
          ? { title, titleColor: 'red', action: moveOverdueAction }
          : { title, detail: title === 'Today' ? `${items.length} open` : undefined },
    }),
  );
  if (closedTasks.length > 0) {
    const label = showsClosed ? 'Hide' : 'Show';
    const action = {
      label,
      accessibilityLabel: `${label} completed`,
      onPress: () => setShowsClosed(!showsClosed),
    };
    const items = showsClosed ? closedTasks : [];
    sections.push({ key: 'closed', items, header: { title: 'Completed', action } });
  }

  const emptyState = (
    <EmptyState
      icon={ListChecks}
      color="indigo"
      {...(closedTasks.length > 0 ? ALL_DONE_TEXT : EMPTY_TEXTS[filter.type])}
      action={{ label: 'Add task', onPress: addTask }}
    />
  );

  return (
    <VStack isFlexible>
      <TaskFilterBar
        filter={filter}
        sort={sort}
        onChangeFilter={setFilter}
        onChangeSort={setSort}
      />
      <QueryView query={query}>
        {() => (
          <GroupedList
            sections={sections}
            getKey={(task) => task.id}
            renderItem={(task) => (
              <TaskRow
                task={task}
                now={now}
                showsDate={!isDateInGroupTitle(task, sort, now)}
                selection={selection}
              />
            )}
            header={openTasks.length === 0 && closedTasks.length > 0 ? emptyState : undefined}
            empty={emptyState}
            onEndReached={() => loadNextPage(visibleTasks.length)}
          />
        )}
      </QueryView>
      {selection.isSelecting ? (
        <TaskSelectionBar
          selectedTasks={visibleTasks.filter(({ id }) => selection.selectedIds.includes(id))}
          onFinish={selection.clearSelection}
        />
      ) : (
        <Fab label="New task" onPress={addTask} />
      )}
    </VStack>
  );
}
