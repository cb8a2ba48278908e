import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { SIZES, useTheme, type ColorName } from '@/theme';

export type IconComponent = LucideIcon;

type Props = { icon: IconComponent; color?: ColorName; size?: number; strokeWidth?: number };

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = SIZES.icon,
  strokeWidth = 2,
}: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
