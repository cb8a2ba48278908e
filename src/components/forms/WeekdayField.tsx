import { toggleItem } from '@/domain/collections';
import { getWeekdayInitial, getWeekdayName } from '@/domain/time/formatTime';
import { listWeekdays } from '@/domain/time/localTime';
import { useSettings } from '@/hooks/useSettings';
import { createStyles, RADIUS, SIZES } from '@/theme';

import { FieldError } from './FieldError';
import { HStack, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { weekdays: readonly number[]; onChange(weekdays: number[]): void; error?: string };

export function WeekdayField({ weekdays, onChange, error }: Props) {
  const styles = useStyles();
  const { weekStart } = useSettings();
  return (
    <VStack gap="xs">
      <HStack gap="xs">
        {listWeekdays(weekStart).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={getWeekdayName(weekday)}
              aria-checked={isSelected}
              onPress={() => onChange(toggleItem(weekdays, weekday).sort())}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text variant="rowTitle" color={isSelected ? 'onAccent' : 'textSecondary'}>
                {getWeekdayInitial(weekday)}
              </Text>
            </Touchable>
          );
        })}
      </HStack>
      <FieldError message={error} />
    </VStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
