import Plus from 'lucide-react-native/icons/plus';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

type Props = { itemName: string; itemCount: number; maxCount: number; onPress(): void };

export function AddItemButton({ itemName, itemCount, maxCount, onPress }: Props) {
  const styles = useStyles();
  if (itemCount >= maxCount) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        An automation can have up to {maxCount} {itemName}s.
      </Text>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon icon={Plus} color="accent" size={18} />
      <Text variant="rowTitle" color="accent">{`Add ${itemName}`}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
  },
}));
