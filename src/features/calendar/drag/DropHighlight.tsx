import type { LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { createStyles, RADIUS } from '@/theme';

/** Outlines the cell that would receive the drop. A null `frame` hides it. */
export function DropHighlight({ frame }: { frame: DerivedValue<LayoutRectangle | null> }) {
  const styles = useStyles();
  const frameStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0, width = 0, height = 0 } = frame.get() ?? {};
    const opacity = frame.get() === null ? 0 : 1;
    return { opacity, width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.highlight, frameStyle]} />;
}

const useStyles = createStyles(({ colors, getTint }) => ({
  highlight: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADIUS.small,
    borderColor: colors.accent,
    backgroundColor: getTint('accent'),
  },
}));
