import { useRecords } from '@/hooks/useRecords';

import { getHabitIcon } from './habitIcons';
import { useOptionPicker } from '../sheets/useOptionPicker';

export function useHabitPicker() {
  const pickOption = useOptionPicker();
  const { data: habits = [] } = useRecords('habit');
  return (selectedId: string | null) =>
    pickOption({
      title: 'Choose a habit',
      emptyHint: 'Add a habit in the Habits tab first.',
      options: habits
        .filter(({ archived }) => !archived)
        .map(({ id, name, icon }) => ({
          value: id,
          label: name,
          icon: getHabitIcon(icon),
          color: 'green' as const,
        })),
      selectedValue: selectedId ?? undefined,
    });
}
