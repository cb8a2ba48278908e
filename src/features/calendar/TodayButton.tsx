import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useSnackbarStore } from '@/stores/snackbarStore';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

type Props = { isTodayEarlier: boolean; onPress(): void };

export function TodayButton({ isTodayEarlier, onPress }: Props) {
  const styles = useStyles();
  const isSnackbarShown = useSnackbarStore((state) => state.snackbar !== null);
  const offset = isSnackbarShown ? SIZES.fab + SPACING.md : (SIZES.fab - SIZES.touchTarget) / 2;
  const bottom = useBottomInset() + SPACING.lg + offset;
  return (
    <Touchable aria-label="Go to today" onPress={onPress} style={[styles.button, { bottom }]}>
      {isTodayEarlier && <Icon icon={ChevronLeft} color="accent" size={16} />}
      <Text variant="label" style={styles.label}>
        Today
      </Text>
      {!isTodayEarlier && <Icon icon={ChevronRight} color="accent" size={16} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.floating,
    boxShadow: shadow,
  },
  label: { paddingHorizontal: SPACING.xs },
}));
