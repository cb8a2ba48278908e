import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { z } from 'zod';

import {
  describeMonthlyDay,
  describeRecurrence,
  FREQUENCY_NAMES,
} from '@/domain/recurrence/describeRecurrence';
import { listNextOccurrences } from '@/domain/recurrence/occurrences';
import {
  listMonthlyPatterns,
  recurrenceSchema,
  type Frequency,
  type Recurrence,
} from '@/domain/recurrence/recurrence';
import { formatRepeatRule } from '@/domain/recurrence/repeatRule';
import { addMonths, combineDateTime, getDatePart, type LocalDate } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';

import { TextField } from '../forms/TextField';
import { useValidatedForm } from '../forms/useValidatedForm';
import { WeekdayField } from '../forms/WeekdayField';
import { Sheet } from '../sheets/Sheet';
import { useDatePicker } from '../sheets/useDatePicker';
import { OptionRow } from '../sheets/useOptionPicker';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

const PREVIEW_DATE_COUNT = 3;
const FREQUENCY_OPTIONS = Object.entries(FREQUENCY_NAMES).map(([value, { adverb }]) => ({
  value: value as Frequency,
  label: adverb,
}));
const END_OPTIONS = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After a number' },
] as const;

type RepeatFormValues = Omit<Recurrence, 'interval' | 'count' | 'until'> & {
  interval: string;
  endType: (typeof END_OPTIONS)[number]['value'];
  count: string;
  until: LocalDate;
};

const repeatFormSchema = z
  .custom<RepeatFormValues>()
  .transform(
    (values) =>
      ({
        ...values,
        interval: Number(values.interval),
        count: values.endType === 'count' ? Number(values.count) : null,
        until: values.endType === 'until' ? values.until : null,
      }) as Recurrence,
  )
  .pipe(recurrenceSchema);

function RepeatPreview({
  recurrence,
  startDate,
}: {
  recurrence: Recurrence;
  startDate: LocalDate;
}) {
  const { formatDay } = useFormatters();
  const series = {
    startAt: combineDateTime(startDate, '00:00'),
    repeatRule: formatRepeatRule(recurrence),
  };
  const dateLabels = listNextOccurrences(series, startDate, PREVIEW_DATE_COUNT).map((occurrence) =>
    formatDay(getDatePart(occurrence)),
  );
  if (dateLabels.length === 0) return <Banner title="This repeat ends before its first date" />;
  return (
    <Banner
      icon={Repeat}
      color="accent"
      title={describeRecurrence(recurrence)}
      message={`Next: ${dateLabels.join(', ')}`}
    />
  );
}

type Props = {
  initialRecurrence: Recurrence;
  startDate: LocalDate;
  onClose(repeatRule?: string): void;
};

export function CustomRepeatSheet({ initialRecurrence, startDate, onClose }: Props) {
  const { formatDay } = useFormatters();
  const pickDate = useDatePicker();
  const { interval, count, until } = initialRecurrence;
  const { values, setValues, getError, submit } = useValidatedForm<RepeatFormValues, Recurrence>({
    schema: repeatFormSchema,
    defaultValues: {
      ...initialRecurrence,
      interval: String(interval),
      endType: count ? 'count' : until ? 'until' : 'never',
      count: String(count ?? 10),
      until: until ?? addMonths(startDate, 3),
    },
    onSubmit: async (recurrence) => onClose(formatRepeatRule(recurrence)),
  });
  const validRecurrence = repeatFormSchema.safeParse(values).data;
  const { unit } = FREQUENCY_NAMES[values.frequency];

  async function pickEndDate() {
    const date = await pickDate({ title: 'Last date', value: values.until });
    if (date) setValues({ until: date });
  }

  return (
    <Sheet
      title="Custom repeat"
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Set repeat" isFlexible onPress={submit} />
        </>
      }
    >
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={values.frequency}
        onChange={(frequency) => setValues({ frequency, ...listMonthlyPatterns(startDate)[0] })}
      />
      <TextField
        label={`Every how many ${unit}s`}
        inputMode="numeric"
        selectTextOnFocus
        value={values.interval}
        onChangeText={(text) => setValues({ interval: text })}
        error={getError('interval')}
      />
      {values.frequency === 'weekly' && (
        <WeekdayField
          weekdays={values.weekdays}
          onChange={(weekdays) => setValues({ weekdays })}
          error={getError('weekdays')}
        />
      )}
      {values.frequency === 'monthly' && (
        <RowGroup>
          {listMonthlyPatterns(startDate).map((pattern) => (
            <OptionRow
              key={describeMonthlyDay(pattern)}
              label={`On ${describeMonthlyDay(pattern)}`}
              isSelected={describeMonthlyDay(pattern) === describeMonthlyDay(values)}
              onPress={() => setValues(pattern)}
            />
          ))}
        </RowGroup>
      )}
      <Section title="Ends">
        <SegmentedControl
          label="Ends"
          options={END_OPTIONS}
          value={values.endType}
          onChange={(endType) => setValues({ endType })}
        />
      </Section>
      {values.endType === 'until' && (
        <RowGroup>
          <Row
            icon={CalendarOff}
            title="Last date"
            value={formatDay(values.until)}
            hasChevron
            onPress={pickEndDate}
          />
        </RowGroup>
      )}
      {values.endType === 'count' && (
        <TextField
          label="Number of times"
          inputMode="numeric"
          selectTextOnFocus
          value={values.count}
          onChangeText={(text) => setValues({ count: text })}
          error={getError('count')}
        />
      )}
      {validRecurrence && <RepeatPreview recurrence={validRecurrence} startDate={startDate} />}
    </Sheet>
  );
}
