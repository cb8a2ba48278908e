import type { DatabaseHandle } from '@/database/types';
import type { CalendarItem, CalendarItemType } from '@/domain/calendar/calendarItem';
import type { DateRange, LocalDateTime } from '@/domain/time/localTime';

/** Returns at least the items of one type that cover a date of `range`. */
export type ItemSource<Type extends CalendarItemType> = (
  db: DatabaseHandle,
  range: DateRange,
  now: LocalDateTime,
) => Promise<CalendarItem<Type>[]>;
