import Play from 'lucide-react-native/icons/play';

import { useDurationPicker } from '@/components/sheets/useDurationPicker';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRadioGroup } from '@/components/ui/ChipRadioGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack } from '@/components/ui/Stack';
import type { TimerSession } from '@/domain/planner/timerSession';
import { formatDuration, formatTimerClock } from '@/domain/time/formatTime';
import { useRunCommand } from '@/hooks/useCommand';
import { startTimer } from '@/services/planner/timers';

import { TimerDial } from './TimerDial';

const MODE_OPTIONS = [
  { value: 'countdown', label: 'Countdown' },
  { value: 'stopwatch', label: 'Stopwatch' },
] as const;
const PRESET_OPTIONS = [5, 25, 50].map((durationMin) => ({
  value: durationMin * 60,
  label: formatDuration(durationMin),
}));

export type TimerDraft = Pick<TimerSession, 'mode' | 'taskId'> & { durationSec: number };

export function TimerSetup({
  draft,
  onChange,
}: {
  draft: TimerDraft;
  onChange(draft: TimerDraft): void;
}) {
  const runCommand = useRunCommand();
  const pickDuration = useDurationPicker();
  const isCountdown = draft.mode === 'countdown';

  async function pickCustomLength() {
    const durationMin = await pickDuration({
      title: 'Countdown length',
      durationMin: Math.ceil(draft.durationSec / 60),
    });
    if (durationMin) onChange({ ...draft, durationSec: durationMin * 60 });
  }

  return (
    <>
      <SegmentedControl
        label="Timer type"
        options={MODE_OPTIONS}
        value={draft.mode}
        onChange={(mode) => onChange({ ...draft, mode })}
      />
      <TimerDial
        clockLabel={formatTimerClock(isCountdown ? draft.durationSec : 0)}
        caption="Ready when you are"
        fraction={Number(isCountdown)}
        taskId={draft.taskId}
        onChangeTask={(taskId) => onChange({ ...draft, taskId })}
      />
      {isCountdown && (
        <HStack justify="center">
          <ChipRadioGroup
            options={PRESET_OPTIONS}
            value={draft.durationSec}
            onChange={(durationSec) => onChange({ ...draft, durationSec })}
          >
            <Chip
              label="Custom"
              isSelected={!PRESET_OPTIONS.some(({ value }) => value === draft.durationSec)}
              onPress={pickCustomLength}
            />
          </ChipRadioGroup>
        </HStack>
      )}
      <Button label="Start" icon={Play} onPress={() => runCommand((tx) => startTimer(tx, draft))} />
    </>
  );
}
