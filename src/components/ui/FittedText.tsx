import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPOGRAPHY } from '@/theme';

import { MAX_FONT_SCALE, Text, type TextProps } from './Text';

// The advance of a bold tabular figure in Inter, as a fraction of the font size.
const FIGURE_WIDTH_EM = 0.62;

/** One line of figures that shrinks to the available width instead of being truncated. */
export function FittedText({
  variant = 'body',
  children,
  style,
  ...props
}: TextProps & { children: string }) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fittingSize = width / (children.length * FIGURE_WIDTH_EM * fontScale);
  const fontSize = Math.min(TYPOGRAPHY[variant].fontSize, fittingSize);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text variant={variant} isTabular numberOfLines={1} style={[style, { fontSize }]} {...props}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
