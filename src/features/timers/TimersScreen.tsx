import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { useActiveTimer } from '@/components/planner/useActiveTimer';
import { RowGroup } from '@/components/ui/Card';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import {
  listTimeLogs,
  sumLoggedSec,
  type TimerListItem,
} from '@/database/repositories/timerRepository';
import { calculateElapsedSec } from '@/domain/planner/timerSession';
import { formatLoggedTime } from '@/domain/time/formatTime';
import { getWeekRange, toLocalDateTime } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { useAdapters } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/types';

import { ActiveTimerPanel } from './ActiveTimerPanel';
import { TimerSetup, type TimerDraft } from './TimerSetup';

const DEFAULT_COUNTDOWN_SEC = 25 * 60;

function TimeLogRow({ log }: { log: TimerListItem }) {
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormatters();
  const { clock } = useAdapters();
  return (
    <Row
      title={log.taskTitle ?? 'Focus'}
      subtitle={formatDateTime(toLocalDateTime(log.startedAt))}
      leading={<IconTile icon={Timer} color="orange" />}
      trailing={
        <Text variant="rowTitle" isTabular>
          {formatLoggedTime(calculateElapsedSec(log, clock.getNow()))}
        </Text>
      }
      onPress={() => navigate('TimeLogEdit', { timerSessionId: log.id })}
    />
  );
}

export function TimersScreen({ route }: ScreenProps<'Timers'>) {
  const { mode = 'countdown', durationSec, taskId = null } = route.params?.initialValues ?? {};
  const { navigate } = useNavigation();
  const [draft, setDraft] = useState<TimerDraft>({
    mode,
    durationSec: durationSec ?? DEFAULT_COUNTDOWN_SEC,
    taskId,
  });
  const timerQuery = useActiveTimer();
  const week = getWeekRange(useToday(), useSettings().weekStart);
  const { limit, loadNextPage } = usePageLimit();
  const logQuery = useDatabaseQuery({
    key: ['timeLogs', week, limit],
    topics: ['timer_session', 'task'],
    keepsPreviousData: true,
    read: async (db) => ({
      logs: await listTimeLogs(db, { limit }),
      weekSec: await sumLoggedSec(db, { range: week }),
    }),
  });
  const { logs = [], weekSec = 0 } = logQuery.data ?? {};
  const header = { title: 'Time logged', detail: `${formatLoggedTime(weekSec)} this week` };
  const addTimeLog = () => navigate('TimeLogEdit', {});

  return (
    <StackScreen
      title="Timers"
      headerActions={<IconButton icon={Plus} label="Log time" onPress={addTimeLog} />}
    >
      <QueryView query={timerQuery}>
        {(timer) => (
          <GroupedList
            header={
              timer ? (
                <ActiveTimerPanel timer={timer} />
              ) : (
                <TimerSetup draft={draft} onChange={setDraft} />
              )
            }
            sections={logs.length > 0 ? [{ key: 'logs', header, items: logs }] : []}
            getKey={({ id }) => id}
            renderItem={(log) => <TimeLogRow log={log} />}
            onEndReached={() => loadNextPage(logs.length)}
            empty={
              <Section title={header.title}>
                <QueryView query={logQuery} isInline>
                  {() => (
                    <RowGroup>
                      <Row
                        title="No time logged yet"
                        subtitle="Stop a timer, or add time yourself."
                        leading={<IconTile icon={Plus} color="orange" />}
                        onPress={addTimeLog}
                      />
                    </RowGroup>
                  )}
                </QueryView>
              </Section>
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
