import { View } from 'react-native';

import { BadgeButton } from '@/components/ui/Badge';
import { GroupedCell } from '@/components/ui/GroupedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatDate } from '@/domain/time/formatTime';
import { countDaysBetween, type LocalDate } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, SIZES, SPACING } from '@/theme';

import type { AgendaEntry } from './agendaEntries';
import { EmptyDayRow } from '../items/EmptyDayRow';
import { getItemColor, getItemIcon } from '../items/itemAppearance';
import { ItemRow } from '../items/ItemRow';
import { describeItem } from '../items/itemText';
import type { ItemActions } from '../items/useItemActions';

type Props = {
  entry: AgendaEntry;
  today: LocalDate;
  actions: ItemActions;
  /** The copy of a header that sticks to the top. */ isSticky: boolean;
};

export function AgendaCell({ entry, today, actions, isSticky }: Props) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { date } = entry;

  if (entry.type !== 'header') {
    return (
      <View style={styles.row}>
        {entry.type === 'item' ? (
          <GroupedCell isFirst={entry.isFirst} isLast={entry.isLast}>
            <ItemRow item={entry.item} date={date} actions={actions} />
          </GroupedCell>
        ) : (
          <GroupedCell isFirst isLast>
            <EmptyDayRow date={date} />
          </GroupedCell>
        )}
      </View>
    );
  }

  const { diaryItem } = entry;
  const dayName = formatters.formatDay(date);
  const isRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;
  return (
    <HStack style={styles.header}>
      <VStack isFlexible aria-hidden={isSticky}>
        <SectionHeader
          title={isRelativeName ? `${dayName} · ${formatDate(date, 'ddd D')}` : dayName}
          titleColor={date === today ? 'accent' : undefined}
        />
      </VStack>
      {diaryItem && (
        <BadgeButton
          label={diaryItem.title}
          accessibilityLabel={describeItem(diaryItem, formatters)}
          icon={getItemIcon(diaryItem)}
          color={getItemColor(diaryItem)}
          onPress={() => actions.openItem(diaryItem)}
        />
      )}
    </HStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg },
  header: {
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.background,
  },
}));
