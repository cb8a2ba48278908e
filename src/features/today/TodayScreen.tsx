import { useNavigation } from '@react-navigation/native';

import { getMoodIcon } from '@/components/planner/moods';
import { useActiveTimer } from '@/components/planner/useActiveTimer';
import { RowGroup } from '@/components/ui/Card';
import { Fab } from '@/components/ui/Fab';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isDiaryEntryBlank, type DiaryEntryFields } from '@/domain/planner/diaryEntry';
import { getExcerpt } from '@/domain/text';
import { formatDate } from '@/domain/time/formatTime';
import { getDatePart, getTimePart, type LocalTime } from '@/domain/time/localTime';
import { useLocalNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS } from '@/hooks/useFinance';
import { getTodayOverview } from '@/services/planner/todayOverview';

import { GettingStarted } from './GettingStarted';
import { ProgressRings } from './ProgressRings';
import { useQuickAdd } from './quickAdd/useQuickAdd';
import { RunningTimerBar } from './RunningTimerBar';
import { ShortcutTiles } from './ShortcutTiles';
import { TodayLists } from './TodayLists';

const PLANNER_TOPICS = [
  'task',
  'project',
  'habit',
  'habit_check',
  'reminder',
  'diary_entry',
] as const;

function getGreeting(time: LocalTime): string {
  if (time < '04:00' || time >= '18:00') return 'Good evening';
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}

function DiaryButton({ entry }: { entry: DiaryEntryFields }) {
  const { navigate } = useNavigation();
  return (
    <RowGroup>
      <Row
        title={isDiaryEntryBlank(entry) ? 'Write today’s diary entry' : 'Today’s diary entry'}
        subtitle={getExcerpt(entry.text) || 'How is your day going?'}
        leading={<IconTile icon={getMoodIcon(entry.mood)} color="pink" />}
        hasChevron
        onPress={() => navigate('Diary')}
      />
    </RowGroup>
  );
}

export function TodayScreen() {
  const now = useLocalNow();
  const openQuickAdd = useQuickAdd();
  const timer = useActiveTimer().data;
  const query = useDatabaseQuery({
    key: ['todayOverview', now],
    topics: [...PLANNER_TOPICS, ...BUDGET_TOPICS, 'settings'],
    keepsPreviousData: true,
    read: (db) => getTodayOverview(db, now),
  });

  return (
    <VStack isFlexible>
      <ScrollContent>
        <VStack>
          <Text variant="caption" color="textSecondary">
            {formatDate(getDatePart(now), 'dddd, D MMMM')}
          </Text>
          <Text role="heading" variant="title">
            {getGreeting(getTimePart(now))}
          </Text>
        </VStack>
        <QueryView query={query} isInline>
          {(overview) => (
            <>
              {Object.values(overview.hasRecords).includes(true) && (
                <ProgressRings overview={overview} />
              )}
              <ShortcutTiles />
              {timer && <RunningTimerBar timer={timer} />}
              <TodayLists overview={overview} now={now} />
              <GettingStarted hasRecords={overview.hasRecords} />
              <DiaryButton entry={overview.diary} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      <Fab label="Quick add" onPress={openQuickAdd} />
    </VStack>
  );
}
