import { EditorLoader } from '@/components/forms/EditorLoader';
import type { ScreenProps } from '@/navigation/types';

import { TaskForm } from './TaskForm';

export function TaskEditScreen({ route }: ScreenProps<'TaskEdit'>) {
  const { taskId, ...params } = route.params;
  return (
    <EditorLoader title="Task" type="task" id={taskId}>
      {(task) => <TaskForm task={task} {...params} />}
    </EditorLoader>
  );
}
