import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type MarkProps = {
  isChecked: boolean;
  outlineColor?: ColorName;
  checkedColor?: ColorName;
  checkedIcon?: IconComponent;
  /** For multi-select, where a square would read as a task's own checkbox. */
  isRound?: boolean;
};

/** The box alone, for a row that has the checkbox role itself. */
export function CheckboxMark({
  isChecked,
  outlineColor = 'outline',
  checkedColor = 'accent',
  checkedIcon = Check,
  isRound = false,
}: MarkProps) {
  const { colors } = useTheme();
  const color = colors[isChecked ? checkedColor : outlineColor];
  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        { borderColor: color },
        isChecked && { backgroundColor: color },
      ]}
    >
      {isChecked && <Icon icon={checkedIcon} color="onAccent" size={14} strokeWidth={3} />}
    </View>
  );
}

/** The circle alone, for a row that has the radio role itself. */
export function RadioMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const borderColor = isChecked ? colors.accent : colors.outline;
  return (
    <View style={[styles.box, styles.round, { borderColor }, isChecked && styles.checkedRadio]} />
  );
}

export function Checkbox({
  label,
  onPress,
  ...mark
}: MarkProps & { label: string; onPress(): void }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={mark.isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <CheckboxMark {...mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
  round: { borderRadius: RADIUS.full },
  checkedRadio: { borderWidth: 7 },
});
