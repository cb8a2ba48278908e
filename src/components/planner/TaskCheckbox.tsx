import X from 'lucide-react-native/icons/x';

import type { Priority, TaskFields } from '@/domain/planner/task';
import type { ColorName } from '@/theme';

import { Checkbox } from '../ui/Checkbox';

export const PRIORITY_COLORS: Record<Priority, ColorName> = {
  0: 'outline',
  1: 'blue',
  2: 'amberBar',
  3: 'red',
};

type Props = { task: Pick<TaskFields, 'title' | 'status' | 'priority'>; onPress(): void };

export function TaskCheckbox({ task: { title, status, priority }, onPress }: Props) {
  return (
    <Checkbox
      label={`Complete ${title}`}
      isChecked={status !== 'open'}
      outlineColor={PRIORITY_COLORS[priority]}
      checkedColor={status === 'cancelled' ? 'outline' : 'green'}
      checkedIcon={status === 'cancelled' ? X : undefined}
      onPress={onPress}
    />
  );
}
