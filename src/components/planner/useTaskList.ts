import {
  listClosedTasks,
  listOpenTasks,
  type TaskFilter,
  type TaskSort,
} from '@/database/repositories/taskRepository';
import type { LocalDateTime } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

export function useTaskList(filter: TaskFilter, sort: TaskSort, now: LocalDateTime) {
  const { limit, loadNextPage } = usePageLimit(JSON.stringify([filter, sort]));
  const query = useDatabaseQuery({
    key: ['taskList', filter, sort, now, limit],
    topics: ['task', 'project'],
    keepsPreviousData: true,
    async read(db) {
      const openTasks = await listOpenTasks(db, { filter, sort, now, limit });
      const closedTasks = await listClosedTasks(db, {
        filter,
        now,
        limit: limit - openTasks.length,
      });
      return { openTasks, closedTasks };
    },
  });
  return { query, loadNextPage };
}
