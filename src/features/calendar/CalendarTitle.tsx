import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { useDatePicker } from '@/components/sheets/useDatePicker';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/domain/time/formatTime';
import { SIZES } from '@/theme';

import { useSelectedDate } from './calendarStore';

export function CalendarTitle() {
  const pickDate = useDatePicker();
  const [selectedDate, selectDate] = useSelectedDate();
  const title = formatDate(selectedDate, 'MMMM YYYY');

  async function jumpToDate() {
    const date = await pickDate({ title: 'Go to date', value: selectedDate });
    if (date) selectDate(date);
  }

  return (
    <Touchable aria-label={`${title}, go to date`} onPress={jumpToDate}>
      <HStack gap="sm" style={{ minHeight: SIZES.touchTarget }}>
        <Text variant="heading">{title}</Text>
        <Icon icon={ChevronDown} size={16} />
      </HStack>
    </Touchable>
  );
}
