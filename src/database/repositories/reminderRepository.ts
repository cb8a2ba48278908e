import { and, asc, desc, gt, gte, isNull, lt } from 'drizzle-orm';

import type { Reminder } from '@/domain/planner/reminder';
import type { SeriesType } from '@/domain/planner/seriesRecord';
import type { RecordOf } from '@/domain/records/recordTypes';
import type { LocalDate, LocalDateTime } from '@/domain/time/localTime';

import { selectRecords } from '../readRecords';
import { isLive, RECORD_TABLES } from '../recordTables';
import { reminders } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';

const IS_ONE_OFF = and(isLive(reminders), isNull(reminders.repeatRule));

/** Returns the reminders that do not repeat, from the start of `date` on, soonest first. */
export function listOneOffRemindersFrom(db: DatabaseHandle, date: LocalDate): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .where(and(IS_ONE_OFF, gte(reminders.fireAt, date)))
    .orderBy(asc(reminders.fireAt));
}

export function listOneOffRemindersBefore(
  db: DatabaseHandle,
  date: LocalDate,
  limit: number,
): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .where(and(IS_ONE_OFF, lt(reminders.fireAt, date)))
    .orderBy(desc(reminders.fireAt))
    .limit(limit);
}

export function listSnoozedRecords<Type extends SeriesType>(
  db: DatabaseHandle,
  type: Type,
  now: LocalDateTime,
): Promise<RecordOf<Type>[]> {
  const table = RECORD_TABLES[type as SeriesType];
  return selectRecords(db, type, () => and(isLive(table), gt(table.snoozedUntil, now)));
}
