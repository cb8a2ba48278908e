import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';

import { OptionPickerRow } from '@/components/forms/OptionPickerRow';
import { ProjectRow } from '@/components/planner/ProjectRow';
import { RowGroup } from '@/components/ui/Card';
import { PRIORITY_OPTIONS } from '@/domain/planner/task';

import type { ActionFieldsProps } from './actionFieldsProps';

const DUE_OPTIONS = [
  { value: 0, label: 'That day' },
  { value: 1, label: 'The next day' },
  { value: 3, label: '3 days later' },
  { value: 7, label: 'A week later' },
  { value: 30, label: '30 days later' },
  { value: null, label: 'No date' },
];

export function TaskActionOptions({
  action,
  onChange,
}: Pick<ActionFieldsProps<'create_task'>, 'action' | 'onChange'>) {
  return (
    <RowGroup>
      <OptionPickerRow
        icon={Calendar}
        title="Due"
        options={DUE_OPTIONS}
        value={action.dueInDays}
        onChange={(dueInDays) => onChange({ ...action, dueInDays })}
      />
      <OptionPickerRow
        icon={Flag}
        title="Priority"
        options={PRIORITY_OPTIONS}
        value={action.priority}
        onChange={(priority) => onChange({ ...action, priority })}
      />
      <ProjectRow
        projectId={action.projectId}
        onChange={(projectId) => onChange({ ...action, projectId })}
      />
    </RowGroup>
  );
}
