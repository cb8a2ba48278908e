import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useWindowDimensions } from 'react-native';

import { useDatePicker } from '@/components/sheets/useDatePicker';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/domain/time/formatTime';
import { SIZES } from '@/theme';

import { useCalendarView, useDateSelection } from './calendarStore';

const MIN_WIDTH_FOR_FULL_MONTH = 360;

export function CalendarTitle() {
  const pickDate = useDatePicker();
  const view = useCalendarView();
  const { selectedDate, pageIndex, getPageDate, jumpToDate } = useDateSelection(view);
  const title = formatDate(selectedDate, 'MMMM YYYY');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_MONTH;
  const pageName = view === 'agenda' ? 'month' : view;

  async function chooseDate() {
    const date = await pickDate({ title: 'Go to date', value: selectedDate });
    if (date) jumpToDate(date);
  }

  return (
    <Touchable
      aria-label={`${title}, go to date`}
      onPress={chooseDate}
      accessibilityActions={[
        { name: 'next', label: `Next ${pageName}` },
        { name: 'previous', label: `Previous ${pageName}` },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        jumpToDate(getPageDate(pageIndex + (nativeEvent.actionName === 'next' ? 1 : -1)))
      }
    >
      <HStack gap="sm" style={{ minHeight: SIZES.touchTarget }}>
        <Text variant="heading" numberOfLines={1}>
          {isNarrow ? formatDate(selectedDate, 'MMM YYYY') : title}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </HStack>
    </Touchable>
  );
}
