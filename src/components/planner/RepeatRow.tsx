import Repeat from 'lucide-react-native/icons/repeat';

import { describeRepeatRule } from '@/domain/recurrence/describeRecurrence';
import type { LocalDate } from '@/domain/time/localTime';

import { useRepeatPicker } from './useRepeatPicker';
import { Row } from '../ui/Row';

type Props = {
  repeatRule: string | null;
  startDate: LocalDate;
  onChange(repeatRule: string | null): void;
};

export function RepeatRow({ repeatRule, startDate, onChange }: Props) {
  const pickRepeat = useRepeatPicker();

  async function changeRepeat() {
    const selectedRule = await pickRepeat(repeatRule, startDate);
    if (selectedRule !== undefined) onChange(selectedRule);
  }

  const value = repeatRule ? describeRepeatRule(repeatRule, startDate) : 'Never';
  return <Row icon={Repeat} title="Repeat" value={value} hasChevron onPress={changeRepeat} />;
}
