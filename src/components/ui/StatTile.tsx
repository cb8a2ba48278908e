import { View } from 'react-native';

import { createStyles, RADIUS, SPACING } from '@/theme';

import { FittedText } from './FittedText';
import { Text } from './Text';

/** One figure with its caption. Tiles share the width of their row equally. */
export function StatTile({ value, label }: { value: string; label: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={useStyles().tile}>
      <FittedText variant="subtitle" align="center">
        {value}
      </FittedText>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
