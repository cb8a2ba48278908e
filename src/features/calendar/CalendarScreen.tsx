import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { WeekStrip } from '@/components/dates/WeekStrip';
import { useTaskActions } from '@/components/planner/useTaskActions';
import { BadgeButton } from '@/components/ui/Badge';
import { Fab } from '@/components/ui/Fab';
import { QueryView } from '@/components/ui/QueryView';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  listTaskOccurrences,
  type TaskOccurrence,
} from '@/database/repositories/calendarRepository';
import { groupBy, listIndexes } from '@/domain/collections';
import { getAllDaySchedule } from '@/domain/planner/task';
import {
  fromMinuteOfDay,
  getDatePart,
  getTimePart,
  getWeekRange,
  toMinuteOfDay,
} from '@/domain/time/localTime';
import { useListBottomPadding } from '@/hooks/useBottomInset';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { createStyles, RADIUS, SPACING } from '@/theme';

import { useSelectedDate } from './calendarStore';

const GUTTER_WIDTH = 60;

/** The grid has one point of height per minute. */
function DayView({ occurrences }: { occurrences: TaskOccurrence[] }) {
  const styles = useStyles();
  const paddingBottom = useListBottomPadding();
  const { formatTime } = useFormatters();
  const { openTask } = useTaskActions();
  const byIsAllDay = groupBy(occurrences, ({ task }) => task.isAllDay);
  return (
    <>
      <HStack isWrapping>
        {byIsAllDay.get(true)?.map(({ task, startAt }) => (
          <BadgeButton
            key={task.id}
            label={task.title}
            color="indigo"
            onPress={() => openTask(task, getDatePart(startAt))}
          />
        ))}
      </HStack>
      <ScrollView contentOffset={{ x: 0, y: 8 * 60 }} contentContainerStyle={{ paddingBottom }}>
        {listIndexes(24).map((hour) => (
          <Text key={hour} variant="footnote" color="textSecondary" style={styles.hour}>
            {formatTime(fromMinuteOfDay(hour * 60))}
          </Text>
        ))}
        {byIsAllDay.get(false)?.map(({ task, startAt }) => (
          <Touchable
            key={task.id}
            onPress={() => openTask(task, getDatePart(startAt))}
            style={[
              styles.block,
              { top: toMinuteOfDay(getTimePart(startAt)), height: task.durationMin },
            ]}
          >
            <Text variant="label">{task.title}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

export function CalendarScreen() {
  const navigation = useNavigation();
  const [selectedDate, selectDate] = useSelectedDate();
  const range = getWeekRange(selectedDate, useSettings().weekStart);
  const query = useDatabaseQuery({
    key: ['taskOccurrences', range],
    topics: ['task'],
    read: async (db) =>
      groupBy(await listTaskOccurrences(db, range), ({ startAt }) => getDatePart(startAt)),
  });
  const initialValues = getAllDaySchedule(selectedDate);

  return (
    <VStack gap="sm" isFlexible style={{ paddingTop: SPACING.md }}>
      <WeekStrip
        selectedDate={selectedDate}
        onSelect={selectDate}
        getDotColors={(date) => (query.data?.has(date) ? ['indigo'] : [])}
      />
      <QueryView query={query}>
        {(occurrencesByDate) => <DayView occurrences={occurrencesByDate.get(selectedDate) ?? []} />}
      </QueryView>
      <Fab label="New task" onPress={() => navigation.navigate('TaskEdit', { initialValues })} />
    </VStack>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  hour: { height: 60, padding: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
  block: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: getTint('indigo'),
  },
}));
