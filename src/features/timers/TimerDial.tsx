import Link from 'lucide-react-native/icons/link';
import { useWindowDimensions } from 'react-native';

import { useTaskPicker } from '@/components/planner/useTaskPicker';
import { Chip } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { ProgressRing } from '@/components/ui/Progress';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecords';
import { SPACING } from '@/theme';

const MAX_DIAL_SIZE = 248;
const MAX_WINDOW_HEIGHT_FRACTION = 0.32;

type Props = {
  clockLabel: string;
  caption: string;
  fraction: number;
  taskId: string | null;
  onChangeTask(taskId: string | null): void;
};

/** The ring with the time, above the chip that links a task. */
export function TimerDial({ clockLabel, caption, fraction, taskId, onChangeTask }: Props) {
  const pickTask = useTaskPicker();
  const task = useRecord('task', taskId).data;
  const windowHeight = useWindowDimensions().height;
  // A fractional size would clip the ring's edge.
  const size = Math.min(MAX_DIAL_SIZE, Math.floor(windowHeight * MAX_WINDOW_HEIGHT_FRACTION));

  async function linkTask() {
    const selectedId = await pickTask(taskId);
    if (selectedId) onChangeTask(selectedId);
  }

  return (
    <VStack gap="md" align="center" style={{ paddingTop: SPACING.md }}>
      <ProgressRing
        label={`${clockLabel}, ${caption}`}
        fraction={fraction}
        color="orange"
        size={size}
        thickness={12}
      >
        <FittedText variant="hero" align="center">
          {clockLabel}
        </FittedText>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </ProgressRing>
      <Chip
        icon={Link}
        label={task?.title ?? 'Link a task'}
        onPress={linkTask}
        onClear={task ? () => onChangeTask(null) : undefined}
      />
    </VStack>
  );
}
