import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { listIndexes } from '@/domain/collections';
import { fromMinuteOfDay } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/theme';

import { toDayPercentage } from './gridGeometry';
import { GRID_FONT_SCALE } from '../items/itemAppearance';

const LABEL_HEIGHT = 18;

export const HourLines = memo(function HourLines({ gutterWidth }: { gutterWidth: number }) {
  const styles = useStyles();
  const { formatTime, uses24HourClock } = useFormatters();
  return listIndexes(25).map((hour) => {
    const time = formatTime(fromMinuteOfDay(hour * 60));
    return (
      <View key={hour} aria-hidden style={[styles.hour, { top: toDayPercentage(hour * 60) }]}>
        <Text
          testID={`hour-${hour}`}
          variant="footnote"
          color="textSecondary"
          align="center"
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={{ width: gutterWidth }}
        >
          {uses24HourClock ? time : time.replace(':00', '')}
        </Text>
        <View style={styles.line} />
      </View>
    );
  });
});

const useStyles = createStyles(({ colors }) => ({
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
