import { View } from 'react-native';

import { getTimePart, toMinuteOfDay } from '@/domain/time/localTime';
import { useLocalNow } from '@/hooks/useClock';
import { createStyles, RADIUS } from '@/theme';

import { toDayPercentage } from './gridGeometry';

const DOT_SIZE = 8;

export function NowLine() {
  const styles = useStyles();
  const top = toDayPercentage(toMinuteOfDay(getTimePart(useLocalNow())));
  return (
    <View testID="now-line" style={[styles.line, { top }]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    justifyContent: 'center',
    backgroundColor: colors.red,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.red,
  },
}));
