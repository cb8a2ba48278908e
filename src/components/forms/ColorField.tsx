import { View } from 'react-native';

import type { PaletteName } from '@/domain/palette';
import { createStyles, RADIUS, SIZES, SPACING, useTheme } from '@/theme';

import { HStack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

type Props<Name> = {
  label: string;
  names: readonly Name[];
  value: Name;
  onChange(name: Name): void;
};

/** One line of swatches that share the available width. */
export function ColorField<Name extends PaletteName>({
  label,
  names,
  value,
  onChange,
}: Props<Name>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <HStack role="radiogroup" aria-label={label}>
      {names.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={styles.target}
        >
          <View style={[styles.ring, name === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: colors[name] }]} />
          </View>
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: SPACING.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 22, height: 22, borderRadius: RADIUS.full },
}));
