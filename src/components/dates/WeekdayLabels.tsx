import { StyleSheet } from 'react-native';

import { getWeekdayInitial } from '@/domain/time/formatTime';
import { listWeekdays } from '@/domain/time/localTime';
import { useSettings } from '@/hooks/useSettings';

import { HStack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function WeekdayLabels() {
  const { weekStart } = useSettings();
  return (
    <HStack aria-hidden>
      {listWeekdays(weekStart).map((weekday) => (
        <Text key={weekday} variant="footnote" color="textSecondary" style={styles.label}>
          {getWeekdayInitial(weekday)}
        </Text>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, textAlign: 'center' } });
