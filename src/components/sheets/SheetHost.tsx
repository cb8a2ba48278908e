import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useSheetStore, type SheetEntry } from '@/stores/sheetStore';
import { useHideSnackbarOnMount } from '@/stores/snackbarStore';
import { createStyles, DURATION_MS, RADIUS, SPACING } from '@/theme';

const BACKDROP_OPACITY = 0.6;
const HANDLE_HEIGHT = 28;
const ANIMATION_CONFIG = { duration: DURATION_MS.long };

export const IsInsideSheetContext = createContext(false);

function Backdrop({ animatedIndex, onPress }: BottomSheetBackdropProps & { onPress(): void }) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, opacityStyle]}>
      <Pressable role="button" aria-label="Dismiss" onPress={onPress} style={styles.dismissArea} />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function PresentedSheet({ entry, isTop }: { entry: SheetEntry; isTop: boolean }) {
  const { key, content, isClosing, dismiss } = entry;
  const sheetRef = useRef<BottomSheet>(null);
  const removeSheet = useSheetStore((state) => state.removeSheet);
  const reservedTopHeight = useSheetStore((state) => state.reservedTopHeight);
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => state.height);
  useBackHandler(isTop, dismiss);
  useHideSnackbarOnMount();

  useEffect(() => {
    if (!isClosing) return undefined;
    sheetRef.current?.close();
    const timeout = setTimeout(() => removeSheet(key), DURATION_MS.long);
    return () => clearTimeout(timeout);
  }, [isClosing, key, removeSheet]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} onPress={dismiss} />,
    [dismiss],
  );
  const topMargin = insets.top + Math.max(SPACING.xl, reservedTopHeight);
  const contentStyle = {
    maxHeight: windowHeight - topMargin - keyboardHeight - HANDLE_HEIGHT,
    paddingBottom: (keyboardHeight > 0 ? 0 : insets.bottom) + SPACING.md,
  };

  return (
    <View
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, { pointerEvents: isClosing ? 'none' : 'auto' }]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose
        // Over-drag pads the sheet below the window, and focusing a field can scroll that into view.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={dismiss}
      >
        <BottomSheetView>
          <View onAccessibilityEscape={dismiss} style={contentStyle}>
            <IsInsideSheetContext value>{content}</IsInsideSheetContext>
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

/** Renders the open sheets, the latest on top. It is mounted once, above the navigator. */
export function SheetHost() {
  const sheets = useSheetStore((state) => state.sheets);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);
  return sheets.map((entry) => (
    <PresentedSheet key={entry.key} entry={entry} isTop={entry === topSheet} />
  ));
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: SPACING.sm + SPACING.xxs },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
}));
