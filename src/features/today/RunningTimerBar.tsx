import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';

import { useTimerProgress } from '@/components/planner/useActiveTimer';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { TimerListItem } from '@/database/repositories/timerRepository';
import { createStyles, RADIUS } from '@/theme';

export function RunningTimerBar({ timer }: { timer: TimerListItem }) {
  const { navigate } = useNavigation();
  const { clockLabel, isFinished, stopAndSave } = useTimerProgress(timer);
  return (
    <Row
      title={timer.taskTitle ?? 'Focus'}
      leading={<Icon icon={timer.pausedAt ? Pause : Timer} color="orange" />}
      trailing={
        <Text variant="rowTitle" color="orange" isTabular>
          {isFinished ? 'Time’s up' : clockLabel}
        </Text>
      }
      trailingControl={
        <IconButton icon={CircleStop} color="orange" label="Stop timer" onPress={stopAndSave} />
      }
      onPress={() => navigate('Timers')}
      style={useStyles().bar}
    />
  );
}

const useStyles = createStyles(({ getTint }) => ({
  bar: { borderRadius: RADIUS.card, backgroundColor: getTint('orange') },
}));
