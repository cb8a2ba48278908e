import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useTimerProgress } from '@/components/planner/useActiveTimer';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { HStack } from '@/components/ui/Stack';
import { getCountdownEnd, type TimerSession } from '@/domain/planner/timerSession';
import { getTimePart, toLocalDateTime } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import {
  deleteTimerSession,
  toggleTimerPause,
  updateTimerSession,
} from '@/services/planner/timers';

import { TimerDial } from './TimerDial';

export function ActiveTimerPanel({ timer }: { timer: TimerSession }) {
  const runCommand = useRunCommand();
  const { formatTime } = useFormatters();
  const { elapsedSec, isFinished, clockLabel, stopAndSave } = useTimerProgress(timer);
  const isPaused = timer.pausedAt !== null;

  function getCaption(): string {
    if (isFinished) return 'Time’s up';
    if (isPaused) return 'Paused';
    const endAt = getCountdownEnd(timer);
    const time = formatTime(getTimePart(toLocalDateTime(endAt ?? timer.startedAt)));
    return endAt ? `Ends at ${time}` : `Since ${time}`;
  }

  return (
    <>
      <TimerDial
        clockLabel={clockLabel}
        caption={getCaption()}
        fraction={timer.durationSec ? 1 - elapsedSec / timer.durationSec : (elapsedSec % 60) / 60}
        taskId={timer.taskId}
        onChangeTask={(taskId) => runCommand((tx) => updateTimerSession(tx, timer.id, { taskId }))}
      />
      <HStack gap="sm">
        <IconButton
          icon={Trash2}
          color="red"
          label="Discard timer"
          isFilled
          onPress={() =>
            runCommand((tx) => deleteTimerSession(tx, timer.id), { undoMessage: 'Timer discarded' })
          }
        />
        <Button label="Stop and save" icon={Square} isFlexible onPress={stopAndSave} />
        {!isFinished && (
          <IconButton
            icon={isPaused ? Play : Pause}
            color="text"
            label={isPaused ? 'Resume' : 'Pause'}
            isFilled
            onPress={() => runCommand((tx) => toggleTimerPause(tx, timer.id))}
          />
        )}
      </HStack>
    </>
  );
}
