import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';

import { useActiveTimer } from '@/components/planner/useActiveTimer';
import { BadgeButton } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { sumLoggedSec } from '@/database/repositories/timerRepository';
import { formatLoggedTime } from '@/domain/time/formatTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { startTimer } from '@/services/planner/timers';

export function TaskTimerRow({ taskId }: { taskId: string }) {
  const { navigate } = useNavigation();
  const runCommand = useRunCommand();
  const activeTimer = useActiveTimer().data;
  const isRunning = activeTimer?.taskId === taskId;
  const { data: loggedSec = 0 } = useDatabaseQuery({
    key: ['taskLoggedSec', taskId],
    topics: ['timer_session'],
    read: (db) => sumLoggedSec(db, { taskId }),
  });

  async function openTimer() {
    if (!isRunning) {
      await runCommand((tx) => startTimer(tx, { mode: 'stopwatch', taskId }), {
        undoMessage: activeTimer ? 'Your earlier timer was stopped and saved' : undefined,
      });
    }
    navigate('Timers');
  }

  return (
    <Row
      icon={Timer}
      title={loggedSec > 0 ? `${formatLoggedTime(loggedSec)} logged` : 'No time logged'}
      trailingControl={
        <BadgeButton
          icon={isRunning ? Timer : Play}
          color="orange"
          label={isRunning ? 'Running' : 'Start timer'}
          onPress={openTimer}
        />
      }
    />
  );
}
