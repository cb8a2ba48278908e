import { View } from 'react-native';

import { createStyles, RADIUS, SIZES, SPACING, type ColorName } from '@/theme';

import { Icon, type IconComponent } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

type Props = {
  /** Keyed by the name that the record stores. */
  icons: Record<string, IconComponent>;
  value: string;
  color: ColorName;
  onChange(name: string): void;
};

export function IconField({ icons, value, color, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Icon" style={styles.grid}>
      {Object.entries(icons).map(([name, icon]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name.replaceAll('-', ' ')}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={styles.cell}
        >
          {name === value ? <IconTile icon={icon} color={color} size={40} /> : <Icon icon={icon} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  cell: { width: '16.66%', height: SIZES.header, alignItems: 'center', justifyContent: 'center' },
}));
