import moment from 'moment';

import {
  countDaysBetween,
  encodeAsUtc,
  getYear,
  toMinuteOfDay,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './localTime';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `pattern` is a moment format string. */
export function formatDate(date: LocalDate, pattern: string): string {
  return moment.utc(encodeAsUtc(date)).format(pattern);
}

/** Like formatDate, with the year appended when it differs from the year of `today`. */
export function formatDateWithYear(date: LocalDate, today: LocalDate, pattern: string): string {
  return formatDate(date, getYear(date) === getYear(today) ? pattern : `${pattern} YYYY`);
}

/** Returns "Yesterday", "Today" or "Tomorrow", and any other date in `pattern`. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  pattern = 'ddd D MMM',
): string {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  return relativeName ?? formatDateWithYear(date, today, pattern);
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Math.floor(toMinuteOfDay(time) / 60);
  return `${hour % 12 || 12}:${time.slice(3)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** Like formatDuration, with seconds for less than a minute. */
export function formatLoggedTime(durationSec: number): string {
  if (durationSec > 0 && durationSec < 60) return `${durationSec} s`;
  return formatDuration(Math.round(durationSec / 60));
}

/** Returns "18:42", or "1:05:00" from one hour. */
export function formatTimerClock(durationSec: number): string {
  const hourCount = Math.floor(durationSec / 3600);
  const minutesAndSeconds = moment.utc(durationSec * 1000).format('mm:ss');
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "just now" or "3 days ago". */
export function formatAge(instant: Instant, now: Date): string {
  const isRecent = moment(now).diff(instant, 'minutes') < 1;
  return isRecent ? 'just now' : moment(instant).from(now);
}

export function getWeekdayName(weekday: number): string {
  return moment.weekdays(weekday);
}

export function getShortWeekdayName(weekday: number): string {
  return moment.weekdaysShort(weekday);
}

export function getWeekdayInitial(weekday: number): string {
  return getWeekdayName(weekday).charAt(0);
}
