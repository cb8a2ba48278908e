import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarItem } from '@/domain/calendar/calendarItem';

import { getItemColor, getItemIcon } from './itemAppearance';
import type { ItemActions } from './useItemActions';

type Props = {
  item: CalendarItem;
  actions: ItemActions;
  size?: number;
  style: StyleProp<ViewStyle>;
};

/** The item's icon, which is also its checkbox when the item can be completed. */
export function ItemMarker({ item, actions, size = 14, style }: Props) {
  const icon = <Icon icon={getItemIcon(item)} color={getItemColor(item)} size={size} />;
  if (!actions.canToggleItem(item)) {
    return <View style={[styles.marker, styles.decorative, style]}>{icon}</View>;
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={`${item.type === 'habit' ? 'Check in' : 'Complete'} ${item.title}`}
      aria-checked={item.isDone}
      onPress={() => actions.toggleItem(item)}
      style={[styles.marker, style]}
    >
      {icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center' },
  decorative: { pointerEvents: 'none' },
});
