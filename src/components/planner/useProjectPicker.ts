import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Folder from 'lucide-react-native/icons/folder';

import { useRecords } from '@/hooks/useRecords';

import { useOptionPicker, type PickerOption } from '../sheets/useOptionPicker';

/** The returned function resolves to a project id, to null for `noneLabel`, or to undefined. */
export function useProjectPicker() {
  const pickOption = useOptionPicker();
  const { data: projects = [] } = useRecords('project');

  return (selectedId: string | null, noneLabel: string | null = 'No project') => {
    const projectOptions = projects
      .filter(({ id, status }) => status === 'active' || status === 'paused' || id === selectedId)
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({ id, name, color }) => ({ value: id, label: name, icon: Folder, color }));
    const noneOptions: PickerOption<string | null>[] =
      noneLabel === null
        ? []
        : [{ value: null, label: noneLabel, icon: CircleDashed, color: 'textSecondary' }];
    return pickOption({
      title: 'Project',
      message: projectOptions.length === 0 ? 'Add projects in the Projects tab.' : undefined,
      emptyHint: 'There are no active projects.',
      options: [...noneOptions, ...projectOptions],
      selectedValue: selectedId,
    });
  };
}
