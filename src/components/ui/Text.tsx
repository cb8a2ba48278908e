import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

export const MAX_FONT_SCALE = 1.6;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses figures of equal width, for amounts and times. */
  isTabular?: boolean;
  isStruckThrough?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  isStruckThrough = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        isStruckThrough && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...props}
    />
  );
}
