import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import { WeekdayField } from '@/components/forms/WeekdayField';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { useTimePicker } from '@/components/sheets/useTimePicker';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScheduleTrigger } from '@/domain/automations/automation';
import { listIndexes } from '@/domain/collections';
import { FREQUENCY_NAMES } from '@/domain/recurrence/describeRecurrence';
import { LAST_DAY_OF_MONTH } from '@/domain/recurrence/recurrence';
import { useFormatters } from '@/hooks/useFormatters';

const FREQUENCY_OPTIONS = (['daily', 'weekly', 'monthly'] as const).map((value) => ({
  value,
  label: FREQUENCY_NAMES[value].adverb,
}));

function getDayLabel(day: number): string {
  return day === LAST_DAY_OF_MONTH ? 'Last day' : `Day ${day}`;
}

const DAY_OPTIONS = listIndexes(LAST_DAY_OF_MONTH)
  .map((index) => index + 1)
  .map((day) => ({
    value: day,
    label: getDayLabel(day),
    description: day > 28 ? `Day ${day}, or the last day of a shorter month` : undefined,
  }));

type Props = {
  trigger: ScheduleTrigger;
  weekdayError?: string;
  onChange(trigger: ScheduleTrigger): void;
};

export function ScheduleFields({ trigger, weekdayError, onChange }: Props) {
  const pickOption = useOptionPicker();
  const pickTime = useTimePicker();
  const { formatTime } = useFormatters();

  async function changeDay() {
    const dayOfMonth = await pickOption({
      title: 'Day of the month',
      options: DAY_OPTIONS,
      selectedValue: trigger.dayOfMonth,
    });
    if (dayOfMonth) onChange({ ...trigger, dayOfMonth });
  }

  async function changeTime() {
    const time = await pickTime(trigger.time);
    if (time) onChange({ ...trigger, time });
  }

  return (
    <>
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={trigger.frequency}
        // An empty weekday list would stay invalid while its field is hidden.
        onChange={(frequency) =>
          onChange({
            ...trigger,
            frequency,
            weekdays: trigger.weekdays.length > 0 ? trigger.weekdays : [1],
          })
        }
      />
      {trigger.frequency === 'weekly' && (
        <WeekdayField
          weekdays={trigger.weekdays}
          onChange={(weekdays) => onChange({ ...trigger, weekdays })}
          error={weekdayError}
        />
      )}
      <RowGroup>
        {trigger.frequency === 'monthly' && (
          <Row
            icon={Calendar}
            title="Each month"
            value={getDayLabel(trigger.dayOfMonth)}
            hasChevron
            onPress={changeDay}
          />
        )}
        <Row
          icon={Clock}
          title="Time"
          value={formatTime(trigger.time)}
          hasChevron
          onPress={changeTime}
        />
      </RowGroup>
    </>
  );
}
