import { useState, type ComponentType } from 'react';

import type { LocalTime } from '@/domain/time/localTime';
import { useAdapters } from '@/hooks/useServices';
import type { TimeControlProps } from '@/platform/types';
import { useShowSheet } from '@/stores/sheetStore';
import { useTheme } from '@/theme';

import { Sheet } from './Sheet';
import { Button } from '../ui/Button';
import { VStack } from '../ui/Stack';

type TimeSheetProps = {
  Control: ComponentType<TimeControlProps>;
  initialTime: LocalTime;
  onClose(time?: LocalTime): void;
};

function TimeSheet({ Control, initialTime, onClose }: TimeSheetProps) {
  const { colorScheme } = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet
      title="Choose a time"
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Set time" isFlexible onPress={() => onClose(time)} />
        </>
      }
    >
      <VStack align="center">
        <Control value={time} onChange={setTime} colorScheme={colorScheme} />
      </VStack>
    </Sheet>
  );
}

/** Opens the system's time picker. It resolves to undefined when dismissed. */
export function useTimePicker() {
  const { timePicker } = useAdapters();
  const showSheet = useShowSheet();
  return (initialTime: LocalTime): Promise<LocalTime | undefined> =>
    timePicker.type === 'dialog'
      ? timePicker.pickTime(initialTime)
      : showSheet<LocalTime>((close) => (
          <TimeSheet Control={timePicker.Control} initialTime={initialTime} onClose={close} />
        ));
}
