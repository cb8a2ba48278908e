import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, useTheme, type ColorName } from '@/theme';

import { GRID_FONT_SCALE } from './itemAppearance';
import { wrapWords } from './wrapWords';

const MAX_LABEL_LENGTH = 8;

type Props = { label: string; color: ColorName; height: number; isStruckThrough?: boolean };

/** The first words of `label`, in the width of a day's column. */
export function CompactChip({ label, color, height, isStruckThrough }: Props) {
  const backgroundColor = useTheme().getTint(color);
  return (
    <View style={[styles.chip, { height, backgroundColor }]}>
      <Text
        variant="micro"
        color={color}
        align="center"
        numberOfLines={1}
        isStruckThrough={isStruckThrough}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
      >
        {wrapWords(label, MAX_LABEL_LENGTH)[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: RADIUS.small / 2,
  },
});
