// Wall-clock values are computed as if they were UTC, so the server's time zone has no effect.

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const DAYS_BY_UNIT: Record<string, number> = { day: 1, week: 7, fortnight: 14 };
const MONTHS_BY_UNIT: Record<string, number> = { month: 1, quarter: 3, year: 12 };

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function getToday({ now }: { now: string }): string {
  return now.slice(0, 10);
}

export function getTimePart(dateTime: string): string {
  return dateTime.slice(11);
}

export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function splitDate(date: string): { year: number; month: number; day: number } {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return { year, month, day };
}

/** A `month` or `day` outside its range carries over. */
export function createDate(year: number, month: number, day: number): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function formatTime(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

export function addMinutes(dateTime: string, minuteCount: number): string {
  return new Date(Date.parse(`${dateTime}Z`) + minuteCount * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 16);
}

export function addDays(date: string, dayCount: number): string {
  return addMinutes(`${date}T00:00`, dayCount * MINUTES_PER_DAY).slice(0, 10);
}

export function countDaysInMonth(date: string): number {
  const { year, month } = splitDate(date);
  return splitDate(createDate(year, month + 1, 0)).day;
}

/** `unit` is a word of DATE_UNIT. The day clamps to the end of a shorter month. */
export function addUnits(date: string, count: number, unit: string): string {
  const singularUnit = unit.replace(/s$/, '');
  const monthsPerUnit = MONTHS_BY_UNIT[singularUnit];
  if (!monthsPerUnit) return addDays(date, count * (DAYS_BY_UNIT[singularUnit] ?? 1));
  const { year, month, day } = splitDate(date);
  const monthStart = createDate(year, month + count * monthsPerUnit, 1);
  return addDays(monthStart, Math.min(day, countDaysInMonth(monthStart)) - 1);
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function getNextWeekday(date: string, weekday: number): string {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getPeriodStart(date: string, unit: string, weekStart: number): string {
  const monthsPerUnit = MONTHS_BY_UNIT[unit];
  if (!monthsPerUnit) return unit === 'day' ? date : getNextWeekday(addDays(date, -6), weekStart);
  const { year, month } = splitDate(date);
  return createDate(year, month - ((month - 1) % monthsPerUnit), 1);
}

/** Bounds every date that arithmetic starts from, so that each result has a four-digit year. */
export function isSupportedDate(date: string): boolean {
  return date >= '2000' && date < '3000';
}
