import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space on its parent's main axis. */
  isFlexible?: boolean;
};

export function VStack({ gap, align, justify, isFlexible = false, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    ...(isFlexible && { flex: 1, minWidth: 0 }),
  };
  return <View style={[layout, style]} {...props} />;
}

export function HStack({
  align = 'center',
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <VStack align={align} style={[layout, style]} {...props} />;
}
