import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import {
  combineDateTime,
  getTimePart,
  toDeviceDate,
  toLocalDateTime,
  type LocalTime,
} from '@/domain/time/localTime';

import type { TimeControlProps, TimePicker } from '../types';
import { localization } from './localization';

// The picker takes a Date. No zone has a DST transition on this one, so every time exists.
const PICKER_DATE = '2020-01-15';

function toPickerDate(time: LocalTime): Date {
  return toDeviceDate(combineDateTime(PICKER_DATE, time));
}

function fromPickerDate(date: Date): LocalTime {
  return getTimePart(toLocalDateTime(date));
}

function SpinnerTimeControl({ value, onChange, colorScheme }: TimeControlProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant={colorScheme}
      value={toPickerDate(value)}
      onValueChange={(_, date) => onChange(fromPickerDate(date))}
    />
  );
}

function pickTimeInDialog(initialTime: LocalTime): Promise<LocalTime | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: localization.getPreferences().uses24HourClock,
      value: toPickerDate(initialTime),
      onValueChange: (_, date) => resolve(fromPickerDate(date)),
      onDismiss: () => resolve(undefined),
    });
  });
}

export function createTimePicker(): TimePicker {
  return Platform.OS === 'android'
    ? { type: 'dialog', pickTime: pickTimeInDialog }
    : { type: 'control', Control: SpinnerTimeControl };
}
