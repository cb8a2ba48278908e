import { StyleSheet } from 'react-native';

import { SIZES, type ColorName, type TextVariant } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  color?: ColorName;
  variant?: TextVariant;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accent',
  variant = 'label',
}: Props) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
