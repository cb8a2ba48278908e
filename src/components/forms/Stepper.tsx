import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { HStack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = {
  /** Completes the button labels, as in "Increase times a day". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
};

export function Stepper({ label, value, min, max, onChange }: Props) {
  return (
    <HStack>
      <IconButton
        icon={Minus}
        color="accent"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" align="center" aria-live="polite" isTabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        color="accent"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ value: { minWidth: SPACING.xxl } });
