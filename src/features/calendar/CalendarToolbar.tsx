import Inbox from 'lucide-react-native/icons/inbox';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack, VStack } from '@/components/ui/Stack';
import { useLocalNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSettings } from '@/hooks/useSettings';
import { listTrayItems } from '@/services/calendar/trayItems';
import { useShowSheet } from '@/stores/sheetStore';
import { SPACING } from '@/theme';

import { useCalendarStore, useCalendarView } from './calendarStore';
import { FilterSheet } from './FilterSheet';
import { countHiddenTypes } from './items/itemAppearance';

const MAX_SHOWN_COUNT = 99;

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
] as const;

function TrayButton() {
  const now = useLocalNow();
  const isTrayOpen = useCalendarStore((state) => state.isTrayOpen);
  const toggleTray = useCalendarStore((state) => state.toggleTray);
  const { data: taskCount = 0 } = useDatabaseQuery({
    key: ['trayItemCount', now],
    topics: ['task'],
    read: async (db) => (await listTrayItems(db, now, MAX_SHOWN_COUNT + 1)).length,
    keepsPreviousData: true,
  });
  const countLabel = taskCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(taskCount);
  return (
    <Chip
      icon={Inbox}
      label={countLabel}
      accessibilityLabel={`${isTrayOpen ? 'Hide' : 'Show'} ${countLabel} ${taskCount === 1 ? 'task' : 'tasks'} to plan`}
      isSelected={isTrayOpen}
      onPress={toggleTray}
    />
  );
}

export function CalendarToolbar() {
  const showSheet = useShowSheet();
  const view = useCalendarView();
  const selectView = useCalendarStore((state) => state.selectView);
  const hiddenCount = countHiddenTypes(useSettings().calendarFilters);
  return (
    <HStack style={styles.toolbar}>
      <VStack isFlexible style={styles.views}>
        <SegmentedControl
          label="Calendar view"
          options={VIEW_OPTIONS}
          value={view}
          onChange={selectView}
        />
      </VStack>
      <TrayButton />
      <IconButton
        icon={SlidersHorizontal}
        size={20}
        color={hiddenCount > 0 ? 'accent' : undefined}
        label={hiddenCount > 0 ? `Filter calendar, ${hiddenCount} hidden` : 'Filter calendar'}
        onPress={() => showSheet(() => <FilterSheet />)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  views: { marginRight: SPACING.sm },
});
