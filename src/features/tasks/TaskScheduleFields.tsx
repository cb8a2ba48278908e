import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { ClearableRow } from '@/components/forms/ClearableRow';
import { FieldError } from '@/components/forms/FieldError';
import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import { RepeatRow } from '@/components/planner/RepeatRow';
import { useTaskSchedulePickers } from '@/components/planner/useTaskSchedulePickers';
import { useDurationPicker } from '@/components/sheets/useDurationPicker';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { ALL_DAY_REMINDER_TIME, getAllDaySchedule, type TaskFields } from '@/domain/planner/task';
import { formatCount } from '@/domain/text';
import { formatDuration } from '@/domain/time/formatTime';
import { MINUTES_PER_DAY } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';

const DAY_OFFSETS_MIN = [1, 2, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);
const TIMED_OFFSETS_MIN = [null, 0, 5, 15, 30, 60, ...DAY_OFFSETS_MIN];
const ALL_DAY_OFFSETS_MIN = [null, 0, ...DAY_OFFSETS_MIN];

function describeReminderOffset(offsetMin: number | null, hasTime: boolean): string {
  if (offsetMin === null) return 'None';
  if (offsetMin === 0) return hasTime ? 'At the time' : 'On the day';
  const dayCount = offsetMin / MINUTES_PER_DAY;
  const length = Number.isInteger(dayCount)
    ? formatCount(dayCount, 'day')
    : formatDuration(offsetMin);
  return `${length} before`;
}

type Props = { form: ValidatedForm<TaskFields>; storedRepeatRule: string | null };

export function TaskScheduleFields({ form, storedRepeatRule }: Props) {
  const { formatDay, formatTime, formatTimeRange } = useFormatters();
  const pickDuration = useDurationPicker();
  const pickOption = useOptionPicker();
  const schedule = useTaskSchedulePickers(form, storedRepeatRule);
  const { dueAt, isAllDay, durationMin, repeatRule, reminderOffsetMin, status } = form.values;
  const hasTime = dueAt !== null && !isAllDay;

  async function changeDuration() {
    const selectedMin = await pickDuration({ title: 'Duration', durationMin });
    if (selectedMin) form.setValues({ durationMin: selectedMin });
  }

  async function changeReminder() {
    const offsetMin = await pickOption({
      title: 'Remind me',
      message: hasTime ? undefined : `At ${formatTime(ALL_DAY_REMINDER_TIME)}, as it has no time.`,
      options: (hasTime ? TIMED_OFFSETS_MIN : ALL_DAY_OFFSETS_MIN).map((value) => ({
        value,
        label: describeReminderOffset(value, hasTime),
      })),
      selectedValue: reminderOffsetMin,
    });
    if (offsetMin === undefined) return;
    form.setValues({ reminderOffsetMin: offsetMin });
    if (offsetMin !== null && dueAt === null) form.setValues(getAllDaySchedule(schedule.startDate));
  }

  return (
    <Section title="When">
      <RowGroup>
        <Row
          icon={Calendar}
          title="Date"
          value={dueAt === null ? 'None' : formatDay(schedule.startDate)}
          hasChevron
          onPress={schedule.changeDate}
        />
        <ClearableRow
          icon={Clock}
          title="Time"
          value={hasTime ? formatTimeRange(dueAt, durationMin) : null}
          emptyLabel={dueAt === null ? 'None' : 'All day'}
          onPress={schedule.changeTime}
          onClear={schedule.clearTime}
        />
        {hasTime && (
          <Row
            icon={Hourglass}
            title="Duration"
            value={formatDuration(durationMin)}
            hasChevron
            onPress={changeDuration}
          />
        )}
        {status === 'open' && (
          <RepeatRow
            repeatRule={repeatRule}
            startDate={schedule.startDate}
            onChange={schedule.setRepeatRule}
          />
        )}
        <Row
          icon={Bell}
          title="Remind me"
          value={describeReminderOffset(reminderOffsetMin, hasTime)}
          hasChevron
          onPress={changeReminder}
        />
      </RowGroup>
      <FieldError message={form.getError('dueAt') ?? form.getError('repeatRule')} />
    </Section>
  );
}
