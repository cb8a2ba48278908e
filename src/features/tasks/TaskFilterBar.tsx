import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import { useProjectPicker } from '@/components/planner/useProjectPicker';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { Chip } from '@/components/ui/Chip';
import { ChipRadioGroup } from '@/components/ui/ChipRadioGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Toolbar } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import type { TaskFilter, TaskSort } from '@/database/repositories/taskRepository';
import { useRecord } from '@/hooks/useRecords';
import { SPACING } from '@/theme';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'today', label: 'Today' },
  { value: 'overdue', label: 'Overdue' },
] as const;
const SORT_OPTIONS = [
  { value: 'dueDate', label: 'Due date' },
  { value: 'priority', label: 'Priority' },
] as const;

type Props = {
  filter: TaskFilter;
  sort: TaskSort;
  onChangeFilter(filter: TaskFilter): void;
  onChangeSort(sort: TaskSort): void;
};

export function TaskFilterBar({ filter, sort, onChangeFilter, onChangeSort }: Props) {
  const pickOption = useOptionPicker();
  const pickProject = useProjectPicker();
  const projectId = filter.type === 'project' ? filter.projectId : null;
  const project = useRecord('project', projectId).data;

  async function changeProject() {
    const selectedId = await pickProject(projectId, 'All projects');
    if (selectedId === undefined) return;
    onChangeFilter(selectedId ? { type: 'project', projectId: selectedId } : { type: 'all' });
  }

  async function changeSort() {
    const selected = await pickOption({
      title: 'Sort by',
      options: SORT_OPTIONS,
      selectedValue: sort,
    });
    if (selected) onChangeSort(selected);
  }

  return (
    <Toolbar>
      <VStack isFlexible>
        <ChipRadioGroup
          options={FILTER_OPTIONS}
          value={filter.type}
          onChange={(type) => onChangeFilter({ type })}
        >
          <Chip
            label={project?.name ?? 'Project'}
            isSelected={projectId !== null}
            hasChevron
            onPress={changeProject}
          />
        </ChipRadioGroup>
      </VStack>
      {/* The margin aligns the icon with the header's Search. */}
      <VStack style={{ marginRight: -SPACING.md }}>
        <IconButton icon={ArrowDownUp} size={20} label="Sort tasks" onPress={changeSort} />
      </VStack>
    </Toolbar>
  );
}
