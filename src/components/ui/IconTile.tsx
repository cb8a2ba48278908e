import { View } from 'react-native';

import { SIZES, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';

type Props = { icon: IconComponent; color?: ColorName; size?: number };

export function IconTile({ icon, color = 'accent', size = SIZES.iconTile }: Props) {
  const theme = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.getTint(color),
      }}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}
