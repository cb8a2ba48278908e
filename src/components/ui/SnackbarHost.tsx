import { useEffect } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSheetOpen, useSheetStore } from '@/stores/sheetStore';
import { useSnackbarStore } from '@/stores/snackbarStore';
import { createStyles, DURATION_MS, RADIUS, SIZES, SPACING } from '@/theme';

import { Text } from './Text';
import { TextButton } from './TextButton';

const SNACKBAR_DURATION_MS = 5000;
const TOP_MARGIN = SPACING.sm;

/** Shows the snackbar at the bottom of the screen, or at the top while a sheet is open. */
export function SnackbarHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { snackbar, fabPosition, hideSnackbar } = useSnackbarStore((state) => state);
  const isSheetOpen = useIsSheetOpen();
  const reserveTopHeight = useSheetStore((state) => state.reserveTopHeight);

  useEffect(() => {
    if (snackbar === null) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeout = setTimeout(hideSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snackbar, hideSnackbar]);

  if (snackbar === null) return null;
  const { message, action } = snackbar;
  // Without a "+", the offset clears the tab bar or a screen's footer.
  const bottomPosition =
    fabPosition && keyboardHeight === 0
      ? { bottom: fabPosition.bottom, right: SPACING.lg + SIZES.fab + SPACING.md }
      : { bottom: Math.max(insets.bottom, keyboardHeight) + SIZES.tabBar + SPACING.lg };

  function reserveHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    reserveTopHeight(layout.height + 2 * TOP_MARGIN);
  }

  return (
    <Animated.View
      key={isSheetOpen ? 'top' : 'bottom'}
      role="status"
      entering={FadeIn.duration(DURATION_MS.short)}
      onLayout={isSheetOpen ? reserveHeight : undefined}
      style={[styles.snackbar, isSheetOpen ? { top: insets.top + TOP_MARGIN } : bottomPosition]}
    >
      <Text variant="tab" weight="regular" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          variant="rowTitle"
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: SIZES.fab,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floating,
    boxShadow: shadow,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
