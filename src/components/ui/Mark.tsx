import { View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';

const BRAND_COLORS = ['indigo', 'cyan', 'pink', 'amberBar'] as const;
const ICON_TILE_INDEX = 1;
const ROUND_TILE_INDEX = 3;

type Props = {
  size?: number;
  /** Mutes the tiles and shows this icon in one of them, as empty states do. */
  icon?: IconComponent;
  color?: ColorName;
};

/** The Tessera mark: four tiles, one for each part of the app. */
export function Mark({ size = 112, icon, color }: Props) {
  const { colors, colorScheme } = useTheme();
  const gap = Math.round(size / 20);
  const tileSize = Math.floor((size - gap) / 2);
  const mutedColor = colorScheme === 'dark' ? colors.card : colors.border;
  return (
    <View aria-hidden style={{ width: size, flexDirection: 'row', flexWrap: 'wrap', gap }}>
      {BRAND_COLORS.map((brandColor, index) =>
        icon && index === ICON_TILE_INDEX ? (
          <IconTile key={brandColor} icon={icon} color={color} size={tileSize} />
        ) : (
          <View
            key={brandColor}
            style={{
              width: tileSize,
              height: tileSize,
              borderRadius: tileSize / (!icon && index === ROUND_TILE_INDEX ? 2 : 3),
              backgroundColor: icon ? mutedColor : colors[brandColor],
            }}
          />
        ),
      )}
    </View>
  );
}
