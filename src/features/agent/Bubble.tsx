import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles, RADIUS, SPACING } from '@/theme';

const MAX_WIDTH = '88%';

export function UserBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.user]}>
      <Text color="onAccent" weight="medium" selectable>
        {text}
      </Text>
    </View>
  );
}

export function AgentBubble({
  isWide = false,
  children,
}: {
  isWide?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return <View style={[styles.bubble, styles.agent, isWide && styles.wide]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: MAX_WIDTH,
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.card,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.accent,
  },
  agent: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: colors.card,
  },
  wide: { width: MAX_WIDTH },
}));
