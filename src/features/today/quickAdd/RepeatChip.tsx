import Repeat from 'lucide-react-native/icons/repeat';

import { useRepeatPicker } from '@/components/planner/useRepeatPicker';
import { Chip } from '@/components/ui/Chip';
import { getRepeatLabel } from '@/domain/recurrence/describeRecurrence';
import type { LocalDate } from '@/domain/time/localTime';

type Props = {
  repeatRule: string | null;
  startDate: LocalDate;
  onChange(rule: string | null): void;
};

export function RepeatChip({ repeatRule, startDate, onChange }: Props) {
  const pickRepeat = useRepeatPicker();
  return (
    <Chip
      icon={Repeat}
      label={repeatRule ? getRepeatLabel(repeatRule, startDate) : 'Repeat'}
      isSelected={repeatRule !== null}
      onPress={async () => {
        const selectedRule = await pickRepeat(repeatRule, startDate);
        if (selectedRule !== undefined) onChange(selectedRule);
      }}
    />
  );
}
