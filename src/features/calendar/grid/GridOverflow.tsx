import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { areSpansOverlapping, getDrawnSpan, type OverflowBlock } from '@/domain/calendar/dayLayout';
import { addMinutes, type LocalDate } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme';

import { BlockSurface } from './BlockSurface';
import { useItemListSheet } from '../items/useItemListSheet';

type Props = { block: OverflowBlock; date: LocalDate; minDurationMin: number; isCompact: boolean };

/** The "+N" of collapsed items. It lists them with the visible items of the same hours. */
export function GridOverflow({ block, date, minDurationMin, isCompact }: Props) {
  const showItemList = useItemListSheet();
  const { formatTimeRange } = useFormatters();
  const title = formatTimeRange(addMinutes(date, block.startMin), block.endMin - block.startMin);
  const isListed = (item: CalendarItem) =>
    !item.isAllDay && areSpansOverlapping(block, getDrawnSpan(item, date, minDurationMin));
  return (
    <BlockSurface frame={block} color="textSecondary">
      <Touchable
        aria-label={`${block.hiddenCount} more, ${title}`}
        onPress={() => showItemList({ title, date, isListed })}
        style={styles.button}
      >
        <Text
          variant={isCompact ? 'micro' : 'badge'}
          align="center"
          allowFontScaling={false}
          style={styles.label}
        >
          {`+${block.hiddenCount}`}
        </Text>
      </Touchable>
    </BlockSurface>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingTop: SPACING.xs },
  // Wider than the block, so that two digits do not wrap.
  label: { marginHorizontal: -SPACING.sm, letterSpacing: -0.6 },
});
