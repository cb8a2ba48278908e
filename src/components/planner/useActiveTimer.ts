import { findActiveTimer } from '@/database/repositories/timerRepository';
import { calculateElapsedSec, type TimerSession } from '@/domain/planner/timerSession';
import { formatLoggedTime, formatTimerClock } from '@/domain/time/formatTime';
import { useCurrentSecond } from '@/hooks/useClock';
import { useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { stopTimer } from '@/services/planner/timers';

export function useActiveTimer() {
  return useDatabaseQuery({
    key: ['activeTimer'],
    topics: ['timer_session', 'task'],
    read: findActiveTimer,
  });
}

/** The live state of `timer`. The calling component renders once a second. */
export function useTimerProgress(timer: TimerSession) {
  const runCommand = useRunCommand();
  const elapsedSec = calculateElapsedSec(timer, useCurrentSecond());
  const remainingSec = timer.durationSec === null ? null : timer.durationSec - elapsedSec;
  return {
    elapsedSec,
    isFinished: remainingSec === 0,
    clockLabel: formatTimerClock(remainingSec ?? elapsedSec),
    stopAndSave: () =>
      runCommand((tx) => stopTimer(tx, timer.id), {
        undoMessage: `${formatLoggedTime(elapsedSec)} logged`,
      }),
  };
}
