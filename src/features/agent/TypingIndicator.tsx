import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { HStack } from '@/components/ui/Stack';
import { listIndexes } from '@/domain/collections';
import { createStyles, DURATION_MS, RADIUS, SPACING, TYPOGRAPHY } from '@/theme';

import { AgentBubble } from './Bubble';

const DOT_COUNT = 3;
const MIN_OPACITY = 0.3;

function Dot({ index }: { index: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: DOT_COUNT * DURATION_MS.short });
    opacity.set(withDelay(index * DURATION_MS.short, withRepeat(fade, -1, true)));
  }, [index, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator() {
  const styles = useStyles();
  return (
    <AgentBubble>
      <HStack
        accessible
        role="progressbar"
        aria-label="Tessera is typing"
        gap="xs"
        style={styles.dots}
      >
        {listIndexes(DOT_COUNT).map((index) => (
          <Dot key={index} index={index} />
        ))}
      </HStack>
    </AgentBubble>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { height: TYPOGRAPHY.body.lineHeight },
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textSecondary,
  },
}));
