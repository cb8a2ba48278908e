import { describeRecurrence } from '@/domain/recurrence/describeRecurrence';
import {
  createRecurrence,
  WORKING_WEEKDAYS,
  type Recurrence,
} from '@/domain/recurrence/recurrence';
import { formatRepeatRule, parseRepeatRule } from '@/domain/recurrence/repeatRule';
import type { LocalDate } from '@/domain/time/localTime';
import { useSettings } from '@/hooks/useSettings';
import { useShowSheet } from '@/stores/sheetStore';

import { CustomRepeatSheet } from './CustomRepeatSheet';
import { useOptionPicker, type PickerOption } from '../sheets/useOptionPicker';

const CUSTOM_VALUE = 'custom';

function listPresetOptions(startDate: LocalDate): PickerOption<string | null>[] {
  const presets: Record<string, Recurrence> = {
    Daily: createRecurrence('daily', startDate),
    Weekdays: { ...createRecurrence('weekly', startDate), weekdays: WORKING_WEEKDAYS },
    Weekly: createRecurrence('weekly', startDate),
    Monthly: createRecurrence('monthly', startDate),
    Yearly: createRecurrence('yearly', startDate),
  };
  const presetOptions = Object.entries(presets).map(([label, recurrence]) => ({
    value: formatRepeatRule(recurrence),
    label,
    description: describeRecurrence(recurrence),
  }));
  return [{ value: null, label: 'Never' }, ...presetOptions];
}

/** The returned function resolves to an RRULE, to null for "Never", or to undefined. */
export function useRepeatPicker() {
  const pickOption = useOptionPicker();
  const showSheet = useShowSheet();
  const { weekStart } = useSettings();

  return async (repeatRule: string | null, startDate: LocalDate) => {
    const presetOptions = listPresetOptions(startDate);
    const isPreset = presetOptions.some(({ value }) => value === repeatRule);
    const recurrence = repeatRule
      ? parseRepeatRule(repeatRule, startDate)
      : { ...createRecurrence('weekly', startDate), weekStart };
    const description = isPreset ? undefined : describeRecurrence(recurrence);

    const selectedValue = await pickOption({
      title: 'Repeat',
      options: [...presetOptions, { value: CUSTOM_VALUE, label: 'Custom…', description }],
      selectedValue: isPreset ? repeatRule : CUSTOM_VALUE,
    });
    if (selectedValue !== CUSTOM_VALUE) return selectedValue;
    return showSheet<string>((close) => (
      <CustomRepeatSheet initialRecurrence={recurrence} startDate={startDate} onClose={close} />
    ));
  };
}
