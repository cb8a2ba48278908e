import { useState } from 'react';

import { formatDuration } from '@/domain/time/formatTime';
import { MINUTES_PER_DAY } from '@/domain/time/localTime';
import { useShowSheet } from '@/stores/sheetStore';

import { Sheet } from './Sheet';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { HStack, VStack } from '../ui/Stack';

const PRESET_DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180];

type DurationPickerOptions = { title: string; durationMin: number };

function DurationSheet({
  title,
  durationMin,
  onSelect,
}: DurationPickerOptions & { onSelect(durationMin: number): void }) {
  const [hourText, setHourText] = useState(String(Math.floor(durationMin / 60)));
  const [minuteText, setMinuteText] = useState(String(durationMin % 60));
  const [error, setError] = useState<string>();

  function submitDuration() {
    const totalMin = Number(hourText) * 60 + Number(minuteText);
    const isValid = Number.isInteger(totalMin) && totalMin >= 1 && totalMin <= MINUTES_PER_DAY;
    if (isValid) onSelect(totalMin);
    else setError('Enter a length from 1 minute to 24 hours');
  }

  const inputProps = { inputMode: 'numeric', selectTextOnFocus: true } as const;
  return (
    <Sheet title={title} footer={<Button label="Set length" isFlexible onPress={submitDuration} />}>
      <HStack gap="sm" isWrapping style={{ rowGap: 0 }}>
        {PRESET_DURATIONS_MIN.map((presetMin) => (
          <Chip
            key={presetMin}
            role="radio"
            label={formatDuration(presetMin)}
            isSelected={presetMin === durationMin}
            onPress={() => onSelect(presetMin)}
          />
        ))}
      </HStack>
      <HStack gap="md">
        <VStack isFlexible>
          <TextField label="Hours" value={hourText} onChangeText={setHourText} {...inputProps} />
        </VStack>
        <VStack isFlexible>
          <TextField
            label="Minutes"
            value={minuteText}
            onChangeText={setMinuteText}
            {...inputProps}
          />
        </VStack>
      </HStack>
      <FieldError message={error} />
    </Sheet>
  );
}

export function useDurationPicker() {
  const showSheet = useShowSheet();
  return (options: DurationPickerOptions) =>
    showSheet<number>((close) => <DurationSheet {...options} onSelect={close} />);
}
