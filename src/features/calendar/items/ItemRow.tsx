import CirclePlus from 'lucide-react-native/icons/circle-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';

import { TaskCheckbox } from '@/components/planner/TaskCheckbox';
import { BadgeButton } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { isItemMovable } from '@/domain/calendar/itemSchedule';
import { getTimePart, type LocalDate } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { SIZES, SPACING } from '@/theme';

import { isItemStruckThrough } from './itemAppearance';
import { ItemMarker } from './ItemMarker';
import {
  formatItemAmount,
  formatItemDetails,
  formatItemTime,
  getItemRepeatLabel,
} from './itemText';
import type { ItemActions } from './useItemActions';
import { useDragSourceStyle } from '../drag/dragState';

/** A longer amount, or any amount in a compact window, renders below the title to keep its width. */
const MAX_TRAILING_AMOUNT_LENGTH = 10;

type Props = { item: CalendarItem; date: LocalDate; actions: ItemActions };

function renderTrailingControl(item: CalendarItem, actions: ItemActions, isCompact: boolean) {
  if (isItemMovable(item)) {
    return (
      <IconButton
        icon={EllipsisVertical}
        size={16}
        label={`Actions for ${item.title}`}
        onPress={() => actions.showItemMenu(item)}
      />
    );
  }
  if (item.type !== 'habit' || item.isDone || !actions.canToggleItem(item)) return undefined;
  const label = `Check in ${item.title}`;
  const buttonProps = { color: 'green', onPress: () => actions.toggleItem(item) } as const;
  if (isCompact) return <IconButton icon={CirclePlus} label={label} {...buttonProps} />;
  return <BadgeButton label="Check in" accessibilityLabel={label} {...buttonProps} />;
}

export function ItemRow({ item, date, actions }: Props) {
  const formatters = useFormatters();
  const isCompact = useIsCompactWindow();
  const dragSourceStyle = useDragSourceStyle(item);
  const isContinued = item.startAt < date;
  const startTime = formatters.formatTime(isContinued ? '00:00' : getTimePart(item.startAt));
  const details = isContinued ? formatItemTime(item, formatters) : formatItemDetails(item);
  const amount = item.type === 'transaction' && formatItemAmount(item, formatters, 'always');
  const isAmountBelowTitle =
    amount !== false && (isCompact || amount.length > MAX_TRAILING_AMOUNT_LENGTH);
  const amountText = amount !== false && (
    <Text variant="tab" weight="semibold" isTabular>
      {amount}
    </Text>
  );
  const timeStyle = [styles.time, !formatters.uses24HourClock && styles.twelveHourTime];

  return (
    <Row
      {...actions.getPressProps(item, date)}
      style={dragSourceStyle}
      title={item.title}
      titleColor={item.isDone ? 'textSecondary' : 'text'}
      isStruckThrough={isItemStruckThrough(item)}
      subtitle={
        <>
          {isAmountBelowTitle && amountText}
          {details !== '' && (
            <HStack gap="xs">
              {getItemRepeatLabel(item) !== null && <Icon icon={Repeat} size={12} />}
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.details}
              >
                {details}
              </Text>
            </HStack>
          )}
        </>
      }
      leadingControl={
        <HStack>
          <Text variant="caption" weight="medium" color="textSecondary" isTabular style={timeStyle}>
            {item.isAllDay ? 'All day' : startTime}
          </Text>
          {item.type === 'task' ? (
            <TaskCheckbox task={item.record} onPress={() => actions.toggleItem(item)} />
          ) : (
            <ItemMarker item={item} actions={actions} size={22} style={styles.marker} />
          )}
        </HStack>
      }
      trailing={!isAmountBelowTitle && amountText}
      trailingControl={renderTrailingControl(item, actions, isCompact)}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 44, marginLeft: SPACING.md },
  twelveHourTime: { minWidth: 62 },
  marker: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  details: { flexShrink: 1 },
});
