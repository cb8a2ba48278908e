import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/domain/time/formatTime';
import { getDayOfMonth, type LocalDate } from '@/domain/time/localTime';
import { createStyles, RADIUS, SIZES, SPACING, type ColorName } from '@/theme';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  date: LocalDate;
  isSelected: boolean;
  isToday: boolean;
  isMuted?: boolean;
  onPress(): void;
  /** Shown below the number. */
  children?: ReactNode;
};

function getNumberColor({ isSelected, isToday, isMuted }: Props): ColorName {
  if (isSelected) return 'onAccent';
  if (isToday) return 'accent';
  return isMuted ? 'textSecondary' : 'text';
}

/** One of seven equal columns in a row of dates. */
export function DayButton(props: Props) {
  const { date, isSelected, isToday, isMuted, onPress, children } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'dddd D MMMM YYYY')}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="rowTitle"
          weight={isMuted ? 'regular' : 'semibold'}
          color={getNumberColor(props)}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  button: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: getTint('accent') },
  selected: { backgroundColor: colors.accent },
}));
