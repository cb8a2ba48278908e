import moment from 'moment';

import { listIndexes } from '../collections';

/** `YYYY-MM-DD`. */
export type LocalDate = string;
/** `HH:mm`. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm`: wall-clock time with no zone. Sorts after its own LocalDate. */
export type LocalDateTime = string;
/** An ISO 8601 UTC timestamp with milliseconds. */
export type Instant = string;
/** `to` is exclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };
/** 0 is Sunday and 1 is Monday. */
export type WeekStart = 0 | 1;

export const EPOCH: Instant = '1970-01-01T00:00:00.000Z';
export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Encodes wall-clock fields as UTC, so arithmetic on the result is unaffected by DST. */
export function encodeAsUtc(value: LocalDate | LocalDateTime): Date {
  return new Date(value.length === DATE_LENGTH ? `${value}T00:00:00Z` : `${value}:00Z`);
}

export function decodeFromUtc(date: Date): LocalDateTime {
  return date.toISOString().slice(0, DATE_TIME_LENGTH);
}

/** Returns the wall-clock time of `instant` in the device's current zone. */
export function toLocalDateTime(instant: Date | Instant): LocalDateTime {
  const date = new Date(instant);
  return decodeFromUtc(new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE));
}

export function toLocalDate(instant: Date | Instant): LocalDate {
  return getDatePart(toLocalDateTime(instant));
}

/** A time that DST skips resolves to one hour later, and a repeated time to its first instant. */
export function toDeviceDate(value: LocalDate | LocalDateTime): Date {
  const fields = encodeAsUtc(value);
  return new Date(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
  );
}

export function toInstant(value: LocalDate | LocalDateTime): Instant {
  return toDeviceDate(value).toISOString();
}

export function getDatePart(value: LocalDate | LocalDateTime): LocalDate {
  return value.slice(0, DATE_LENGTH);
}

export function getTimePart(value: LocalDateTime): LocalTime {
  return value.slice(DATE_LENGTH + 1);
}

export function combineDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Wraps at midnight: minute 1440 is 00:00. */
export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  return getTimePart(decodeFromUtc(new Date(minuteOfDay * MS_PER_MINUTE)));
}

export function addMinutes(value: LocalDateTime, minuteCount: number): LocalDateTime {
  return decodeFromUtc(new Date(encodeAsUtc(value).getTime() + minuteCount * MS_PER_MINUTE));
}

/** Returns the first whole hour after `value`. */
export function getNextHour(value: LocalDateTime): LocalDateTime {
  return addMinutes(value, 60 - (toMinuteOfDay(getTimePart(value)) % 60));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDatePart(addMinutes(date, dayCount * MINUTES_PER_DAY));
}

/** Clamps to the month's last day. Add from a fixed anchor: repeated addition drifts. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(encodeAsUtc(date)).add(monthCount, 'months').format('YYYY-MM-DD');
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (encodeAsUtc(to).getTime() - encodeAsUtc(from).getTime()) / MS_PER_DAY;
}

/** Counts calendar month boundaries and ignores the day of the month. */
export function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  return (getYear(to) - getYear(from)) * 12 + getMonth(to) - getMonth(from);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** January is 1. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

/** Sunday is 0 for every week start. */
export function getWeekday(date: LocalDate): number {
  return encodeAsUtc(date).getUTCDay();
}

export function listWeekdays(weekStart: number): number[] {
  return listIndexes(7).map((index) => (index + weekStart) % 7);
}

export function getDayRange(date: LocalDate): DateRange {
  return { from: date, to: addDays(date, 1) };
}

export function getWeekRange(date: LocalDate, weekStart: number): DateRange {
  const from = addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
  return { from, to: addDays(from, 7) };
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getMonthRange(date: LocalDate): DateRange {
  const from = getMonthStart(date);
  return { from, to: addMonths(from, 1) };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: LocalDate, weekStart: WeekStart): DateRange {
  const month = getMonthRange(date);
  return {
    from: getWeekRange(month.from, weekStart).from,
    to: getWeekRange(addDays(month.to, -1), weekStart).to,
  };
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return listIndexes(Math.max(0, countDaysBetween(from, to))).map((index) => addDays(from, index));
}

export function isInRange(value: LocalDate | LocalDateTime, { from, to }: DateRange): boolean {
  return value >= from && value < to;
}
