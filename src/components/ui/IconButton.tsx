import { createStyles, RADIUS, SIZES, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconComponent;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  /** Gives it the background and height of a secondary Button. */
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  isFilled,
  isDisabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    width: SIZES.fab,
    height: SIZES.button,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
  },
}));
