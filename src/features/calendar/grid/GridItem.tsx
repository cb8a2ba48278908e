import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { getMinuteSpan } from '@/domain/calendar/calendarItem';
import type { ItemBlock } from '@/domain/calendar/dayLayout';
import { MINUTES_PER_DAY, type LocalDate } from '@/domain/time/localTime';
import { SPACING } from '@/theme';

import { BlockSurface } from './BlockSurface';
import { BlockText, CompactBlockText } from './BlockText';
import { ResizeHandle } from './ResizeHandle';
import { useDragSourceStyle } from '../drag/dragState';
import { getItemColor } from '../items/itemAppearance';
import { ItemMarker } from '../items/ItemMarker';
import type { ItemActions } from '../items/useItemActions';

type Props = {
  block: ItemBlock;
  date: LocalDate;
  hourHeight: number;
  isCompact: boolean;
  actions: ItemActions;
};

export function GridItem({ block, date, hourHeight, isCompact, actions }: Props) {
  const { item } = block;
  const opacity = useDragSourceStyle(item)?.opacity;
  const { startMin, endMin } = getMinuteSpan(item, date);
  const textHeight = ((block.endMin - block.startMin) * hourHeight) / 60 - SPACING.sm;
  const ItemText = isCompact ? CompactBlockText : BlockText;
  const isResizable = item.type === 'task' && !item.isDone && endMin <= MINUTES_PER_DAY;

  return (
    <BlockSurface frame={block} color={getItemColor(item)} opacity={opacity}>
      <Touchable
        {...actions.getPressProps(item, date)}
        style={[styles.body, isCompact && styles.compactBody]}
      >
        <ItemText item={item} height={textHeight} width={block.width} />
      </Touchable>
      {!isCompact && <ItemMarker item={item} actions={actions} style={styles.marker} />}
      {isResizable && (
        <ResizeHandle item={item} startMin={startMin} onPress={() => actions.openItem(item)} />
      )}
    </BlockSurface>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.xxs },
  compactBody: { paddingLeft: SPACING.xxs, paddingRight: 0 },
  marker: { position: 'absolute', width: 30, height: 26 },
});
