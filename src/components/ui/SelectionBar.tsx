import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';

type Props = { selectedCount: number; onCancel(): void; children: ReactNode };

/** Takes the place of "+" during multi-select. Its children are the bulk actions. */
export function SelectionBar({ selectedCount, onCancel, children }: Props) {
  const styles = useStyles();
  return (
    <HStack role="toolbar" style={[styles.bar, { bottom: useBottomInset() + SPACING.lg }]}>
      <IconButton icon={X} label="Cancel selection" onPress={onCancel} />
      <Text variant="rowTitle" numberOfLines={2} aria-live="polite" style={styles.count}>
        {selectedCount.toLocaleString()} selected
      </Text>
      {children}
    </HStack>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: SIZES.fab,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floating,
    boxShadow: shadow,
  },
  count: { flex: 1 },
}));
