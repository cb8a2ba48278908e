import { z } from 'zod';

import { calculateElapsedSec, type TimerSessionFields } from './timerSession';
import { localDateSchema, localTimeSchema, referenceSchema } from '../records/fieldSchemas';
import {
  combineDateTime,
  getDatePart,
  getTimePart,
  toDeviceDate,
  toLocalDateTime,
} from '../time/localTime';

const DEFAULT_LOGGED_SEC = 30 * 60;

/** An ended TimerSession as the user edits it. */
export const timeLogSchema = z.object({
  date: localDateSchema,
  time: localTimeSchema,
  loggedSec: z.int().min(0),
  taskId: referenceSchema,
});

export type TimeLogValues = z.output<typeof timeLogSchema>;

/** Without a `session`, returns half an hour that ends at `now`. */
export function toTimeLogValues(session: TimerSessionFields | null, now: Date): TimeLogValues {
  const loggedSec = session ? calculateElapsedSec(session, now) : DEFAULT_LOGGED_SEC;
  const startAt = toLocalDateTime(session?.startedAt ?? new Date(now.getTime() - loggedSec * 1000));
  return {
    date: getDatePart(startAt),
    time: getTimePart(startAt),
    loggedSec,
    taskId: session?.taskId ?? null,
  };
}

/** The result is a stopwatch with no pause, so a countdown's length no longer limits it. */
export function fromTimeLogValues({
  date,
  time,
  loggedSec,
  taskId,
}: TimeLogValues): TimerSessionFields {
  const start = toDeviceDate(combineDateTime(date, time));
  return {
    mode: 'stopwatch',
    durationSec: null,
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + loggedSec * 1000).toISOString(),
    pausedAt: null,
    pausedSec: 0,
    taskId,
  };
}
