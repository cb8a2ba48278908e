import { getAllDaySchedule, type TaskFields } from '@/domain/planner/task';
import { shiftRepeatRule } from '@/domain/recurrence/seriesEdits';
import { combineDateTime, getDatePart, getNextHour, getTimePart } from '@/domain/time/localTime';
import { useLocalNow } from '@/hooks/useClock';

import type { ValidatedForm } from '../forms/useValidatedForm';
import { useDatePicker } from '../sheets/useDatePicker';
import { useTimePicker } from '../sheets/useTimePicker';

/**
 * The date, time and repeat actions of a task form. A rule chosen in the form follows the date;
 * `storedRepeatRule` does not, because the scope chosen on saving decides how it moves.
 */
export function useTaskSchedulePickers(
  { values, setValues }: ValidatedForm<TaskFields>,
  storedRepeatRule: string | null = null,
) {
  const now = useLocalNow();
  const pickDate = useDatePicker();
  const pickTime = useTimePicker();
  const { dueAt, isAllDay, repeatRule } = values;
  const startDate = getDatePart(dueAt ?? now);

  function clearDate() {
    setValues({ dueAt: null, isAllDay: false, repeatRule: null, reminderOffsetMin: null });
  }

  return {
    startDate,
    clearDate,
    clearTime: () => setValues(getAllDaySchedule(startDate)),

    async changeDate() {
      const value = dueAt && startDate;
      const date = await pickDate({ title: 'Due date', value, clearLabel: 'No date' });
      if (date === undefined) return;
      if (date === null) return clearDate();
      if (dueAt === null) return setValues(getAllDaySchedule(date));
      setValues({ dueAt: combineDateTime(date, getTimePart(dueAt)) });
      if (repeatRule !== null && repeatRule !== storedRepeatRule) {
        setValues({ repeatRule: shiftRepeatRule(repeatRule, startDate, date) });
      }
    },

    async changeTime() {
      const time = await pickTime(getTimePart(dueAt && !isAllDay ? dueAt : getNextHour(now)));
      if (time) setValues({ dueAt: combineDateTime(startDate, time), isAllDay: false });
    },

    setRepeatRule(rule: string | null) {
      setValues({ repeatRule: rule, ...(rule && !dueAt && getAllDaySchedule(startDate)) });
    },
  };
}
