import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import type { Habit } from '@/domain/planner/habit';
import type { HabitDay } from '@/domain/planner/habitSchedule';
import { SIZES } from '@/theme';

import { useHabitActions } from './useHabitActions';
import { FittedText } from '../ui/FittedText';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/Progress';
import { Touchable } from '../ui/Touchable';

function CheckInState({ count, target, isDone }: HabitDay) {
  if (isDone) return <Icon icon={Check} color="green" />;
  if (count === 0) return <Icon icon={Plus} color="text" />;
  return <FittedText variant="badge" align="center">{`${count}/${target}`}</FittedText>;
}

export function HabitCheckInButton({ habit, day }: { habit: Habit; day: HabitDay }) {
  const { checkIn } = useHabitActions();
  return (
    <Touchable
      aria-label={day.isDone ? `${habit.name} is done, edit` : `Check in ${habit.name}`}
      accessibilityHint={`${day.count} of ${day.target}`}
      onPress={() => checkIn(habit, day)}
    >
      <View aria-hidden>
        <ProgressRing
          label={habit.name}
          fraction={day.count / day.target}
          color="green"
          size={SIZES.touchTarget}
          thickness={4}
        >
          <CheckInState {...day} />
        </ProgressRing>
      </View>
    </Touchable>
  );
}
