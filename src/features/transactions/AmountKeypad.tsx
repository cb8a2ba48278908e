import Delete from 'lucide-react-native/icons/delete';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { appendKeypadKey } from '@/domain/money/keypadInput';
import { getDecimalSeparator } from '@/domain/money/parseAmount';
import { useFormatters } from '@/hooks/useFormatters';
import { useAdapters } from '@/hooks/useServices';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const MIN_REGULAR_WINDOW_HEIGHT = 800;

/** On a short screen the amount and the keys shrink, so that the fields between them stay visible. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}

type Props = { text: string; currency: string; onChange(text: string): void };

export function AmountKeypad({ text, currency, onChange }: Props) {
  const styles = useStyles();
  const { locale } = useFormatters();
  const { haptics } = useAdapters();
  const isCompact = useIsCompactHeight();
  const gap = isCompact ? 'xs' : 'sm';
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function changeText(nextText: string) {
    haptics.playSelection();
    onChange(nextText);
  }

  function renderKey(key: string, label = key) {
    return (
      <Touchable
        key={key}
        aria-label={label}
        onPress={() => changeText(appendKeypadKey(text, key, currency, locale))}
        style={keyStyle}
      >
        <Text variant="title" weight="medium">
          {key}
        </Text>
      </Touchable>
    );
  }

  return (
    <VStack
      role="group"
      aria-label="Keypad"
      gap={gap}
      style={[styles.keypad, isCompact && styles.compactKeypad]}
    >
      {DIGIT_ROWS.map((digits) => (
        <HStack key={digits} gap={gap}>
          {[...digits].map((digit) => renderKey(digit))}
        </HStack>
      ))}
      <HStack gap={gap}>
        {renderKey(getDecimalSeparator(locale), 'Decimal separator')}
        {renderKey('0')}
        <Touchable
          aria-label="Delete last digit"
          onPress={() => changeText(text.slice(0, -1))}
          onLongPress={() => changeText('')}
          style={keyStyle}
        >
          <Icon icon={Delete} color="text" size={22} />
        </Touchable>
      </HStack>
    </VStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keypad: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  compactKeypad: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  key: {
    flex: 1,
    height: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  compactKey: { height: SIZES.touchTarget, borderRadius: RADIUS.control },
}));
