import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Habit } from '@/domain/planner/habit';
import type { HabitDay } from '@/domain/planner/habitSchedule';
import { quoteTitle } from '@/domain/text';
import { formatDate } from '@/domain/time/formatTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useServices';
import { checkInHabit, setHabitDayCount } from '@/services/planner/habits';
import { useShowSheet } from '@/stores/sheetStore';

import { Stepper } from '../forms/Stepper';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';

type DayCountSheetProps = { habit: Habit; day: HabitDay; onClose(count?: number): void };

function DayCountSheet({ habit, day, onClose }: DayCountSheetProps) {
  const [count, setCount] = useState(day.count);
  return (
    <Sheet
      title={habit.name}
      message={formatDate(day.date, 'dddd D MMMM')}
      footer={
        <>
          <Button
            label={day.isDone ? 'Clear' : 'All done'}
            variant="secondary"
            onPress={() => onClose(day.isDone ? 0 : day.target)}
          />
          <Button label="Save" isFlexible onPress={() => onClose(count)} />
        </>
      }
    >
      <RowGroup>
        <Row
          title="Check-ins"
          subtitle={`The target is ${day.target}`}
          trailingControl={
            <Stepper label="check-ins" value={count} min={0} max={day.target} onChange={setCount} />
          }
        />
      </RowGroup>
    </Sheet>
  );
}

export function useHabitActions() {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const showSheet = useShowSheet();
  const { haptics } = useAdapters();

  /** Toggles a once-a-day habit, and asks for the count of any other. */
  async function editHabitDay(habit: Habit, day: HabitDay): Promise<void> {
    const count =
      day.target === 1
        ? Number(!day.isDone)
        : await showSheet<number>((close) => (
            <DayCountSheet habit={habit} day={day} onClose={close} />
          ));
    if (count === undefined) return;
    haptics.playSelection();
    await runCommand((tx) => setHabitDayCount(tx, habit.id, { date: day.date, count }), {
      undoMessage: `${formatDate(day.date, 'ddd D MMM')} ${count === 0 ? 'cleared' : 'checked in'}`,
    });
  }

  return {
    editHabitDay,

    openHabit: (habitId: string) => navigation.navigate('HabitDetail', { habitId }),

    /** Adds one check-in. On a day that is done already, it edits the day instead. */
    async checkIn(habit: Habit, day: HabitDay): Promise<void> {
      if (day.isDone) return editHabitDay(habit, day);
      const nextCount = day.count + 1;
      const isCompleting = nextCount >= day.target;
      if (isCompleting) haptics.playSuccess();
      else haptics.playImpact();
      const progress = isCompleting ? 'done' : `${nextCount} of ${day.target}`;
      await runCommand((tx) => checkInHabit(tx, habit.id, day.date), {
        undoMessage: `${quoteTitle(habit.name)} ${progress}`,
      });
    },
  };
}
