import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

export type SwipeAction = {
  label: string;
  icon: IconComponent;
  color: ColorName;
  onTrigger(): void;
};

type Props = { leftAction?: SwipeAction; rightAction?: SwipeAction; children: ReactNode };

function ActionPanel({ label, icon, color }: SwipeAction) {
  const backgroundColor = useTheme().colors[color];
  return (
    <HStack aria-hidden gap="xs" justify="center" style={[useStyles().panel, { backgroundColor }]}>
      <Icon icon={icon} color="onAccent" size={18} />
      <Text variant="rowTitle" color="onAccent">
        {label}
      </Text>
    </HStack>
  );
}

/** Triggers an action when the row is released with more than half of its panel revealed. */
export function SwipeRow({ leftAction, rightAction, children }: Props) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(direction: SwipeDirection) {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leftAction : rightAction)?.onTrigger();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={leftAction !== undefined || rightAction !== undefined}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leftAction && (() => <ActionPanel {...leftAction} />)}
      renderRightActions={rightAction && (() => <ActionPanel {...rightAction} />)}
      onSwipeableWillOpen={handleOpen}
    >
      <View style={styles.content}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { minWidth: 104, paddingHorizontal: SPACING.md },
  content: { backgroundColor: colors.card },
}));
