import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getAllDaySchedule } from '@/domain/planner/task';
import type { LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

import { AgendaCell } from './AgendaCell';
import { listAgendaEntries, type AgendaEntry } from './agendaEntries';
import { useAgendaDays } from './useAgendaDays';
import { countHiddenTypes } from '../items/itemAppearance';
import { useItemActions } from '../items/useItemActions';

const FOOTER_HEIGHT_RATIO = 0.75;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 100 };

type AgendaQuery = ReturnType<typeof useAgendaDays>;

function loadNextPage({ hasNextPage, isFetching, fetchNextPage }: AgendaQuery): void {
  if (hasNextPage && !isFetching) void fetchNextPage();
}

function EmptyAgenda({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const isFiltered = countHiddenTypes(useSettings().calendarFilters) > 0;
  const addTask = () => navigation.navigate('TaskEdit', { initialValues: getAllDaySchedule(date) });
  return (
    <ScrollContent>
      <EmptyState
        icon={CalendarDays}
        color="indigo"
        title={isFiltered ? 'Nothing to show' : 'Nothing planned yet'}
        hint={
          isFiltered
            ? 'Your filters may be hiding some items.'
            : 'Your plans line up here, day by day.'
        }
        action={{ label: 'Add task', onPress: addTask }}
      />
    </ScrollContent>
  );
}

type Props = { anchorDate: LocalDate; onScrollToDate?(date: LocalDate): void };

/** Opens on `anchorDate` and loads further in both directions. */
export const AgendaList = memo(function AgendaList({ anchorDate, onScrollToDate }: Props) {
  const today = useToday();
  const actions = useItemActions();
  const windowHeight = useWindowDimensions().height;
  const earlierQuery = useAgendaDays(anchorDate, -1);
  const laterQuery = useAgendaDays(anchorDate, 1);

  function renderList(entries: AgendaEntry[]) {
    if (!entries.some(({ type }) => type === 'item')) return <EmptyAgenda date={anchorDate} />;
    return (
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={({ item, target }) => (
          <AgendaCell
            entry={item}
            today={today}
            actions={actions}
            isSticky={target === 'StickyHeader'}
          />
        )}
        initialScrollIndex={entries.findIndex(({ date }) => date === anchorDate)}
        stickyHeaderIndices={entries.flatMap(({ type }, index) => (type === 'header' ? index : []))}
        onStartReached={() => loadNextPage(earlierQuery)}
        onStartReachedThreshold={1}
        onEndReached={() => loadNextPage(laterQuery)}
        onEndReachedThreshold={1}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [first] }) =>
          first && onScrollToDate?.(first.item.date)
        }
        showsVerticalScrollIndicator={false}
        ListFooterComponent={
          // Its height lets the last day scroll to the top.
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={{ height: windowHeight * FOOTER_HEIGHT_RATIO, paddingTop: SPACING.xl }}
          >
            {laterQuery.hasNextPage ? '' : 'Nothing planned after this'}
          </Text>
        }
      />
    );
  }

  return (
    <QueryView query={earlierQuery}>
      {(earlier) => (
        <QueryView query={laterQuery}>
          {(later) => renderList(listAgendaEntries(anchorDate, earlier.pages, later.pages))}
        </QueryView>
      )}
    </QueryView>
  );
});
