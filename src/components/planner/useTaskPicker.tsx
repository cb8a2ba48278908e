import { useState } from 'react';

import { searchOpenTasks } from '@/database/repositories/taskRepository';
import { getDatePart } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useShowSheet } from '@/stores/sheetStore';

import { SearchField } from '../forms/SearchField';
import { Sheet } from '../sheets/Sheet';
import { OptionRow } from '../sheets/useOptionPicker';
import { RowGroup } from '../ui/Card';
import { NoResults } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';

const MAX_OPTION_COUNT = 30;

type Props = { selectedId: string | null; onSelect(taskId: string): void };

function TaskPickerSheet({ selectedId, onSelect }: Props) {
  const { formatDay } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const query = useDatabaseQuery({
    key: ['taskOptions', searchText],
    topics: ['task', 'project'],
    keepsPreviousData: true,
    read: (db) => searchOpenTasks(db, searchText, MAX_OPTION_COUNT),
  });
  return (
    <Sheet
      title="Choose a task"
      toolbar={<SearchField label="Find a task" value={searchText} onChange={setSearchText} />}
    >
      <QueryView query={query} isInline>
        {(tasks) =>
          tasks.length === 0 ? (
            <NoResults hint="Only open tasks can be linked." />
          ) : (
            <RowGroup>
              {tasks.map(({ id, title, dueAt, projectName }) => (
                <OptionRow
                  key={id}
                  label={title}
                  description={[dueAt && formatDay(getDatePart(dueAt)), projectName]
                    .filter(Boolean)
                    .join(' · ')}
                  isSelected={id === selectedId}
                  onPress={() => onSelect(id)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}

export function useTaskPicker() {
  const showSheet = useShowSheet();
  return (selectedId: string | null) =>
    showSheet<string>((close) => <TaskPickerSheet selectedId={selectedId} onSelect={close} />);
}
