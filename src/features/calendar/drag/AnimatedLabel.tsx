import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

import { FONT_FAMILIES, TYPOGRAPHY, useTheme, type ColorName } from '@/theme';

import { GRID_FONT_SCALE } from '../items/itemAppearance';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type Props = {
  text: DerivedValue<string>;
  variant?: 'footnote' | 'micro';
  color: ColorName;
  align?: 'center';
  testID?: string;
};

/** Text that changes without a React render, which only a TextInput's `text` prop allows. */
export function AnimatedLabel({ text, variant = 'footnote', color, align, testID }: Props) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      testID={testID}
      readOnly
      animatedProps={animatedProps}
      maxFontSizeMultiplier={GRID_FONT_SCALE}
      style={[TYPOGRAPHY[variant], styles.label, { color: colors[color], textAlign: align }]}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    width: '100%',
    padding: 0,
    fontVariant: ['tabular-nums'],
  },
});
