import type { ReminderFields } from '@/domain/planner/reminder';
import { shiftRepeatRule } from '@/domain/recurrence/seriesEdits';
import { combineDateTime, getDatePart, getTimePart } from '@/domain/time/localTime';

import type { ValidatedForm } from '../forms/useValidatedForm';
import { useDatePicker } from '../sheets/useDatePicker';
import { useTimePicker } from '../sheets/useTimePicker';

/** The date and time actions of a reminder form. `storedRepeatRule` is as in useTaskSchedulePickers. */
export function useReminderSchedulePickers(
  { values: { fireAt, repeatRule }, setValues }: ValidatedForm<ReminderFields>,
  storedRepeatRule: string | null = null,
) {
  const pickDate = useDatePicker();
  const pickTime = useTimePicker();
  const date = getDatePart(fireAt);
  const time = getTimePart(fireAt);

  return {
    date,
    time,

    async changeDate() {
      const selectedDate = await pickDate({ title: 'Date', value: date });
      if (!selectedDate) return;
      setValues({ fireAt: combineDateTime(selectedDate, time) });
      if (repeatRule !== null && repeatRule !== storedRepeatRule) {
        setValues({ repeatRule: shiftRepeatRule(repeatRule, date, selectedDate) });
      }
    },

    async changeTime() {
      const selectedTime = await pickTime(time);
      if (selectedTime) setValues({ fireAt: combineDateTime(date, selectedTime) });
    },
  };
}
