import { z } from 'zod';

import { instantSchema, referenceSchema, type RecordMetadata } from '../records/fieldSchemas';

const MAX_COUNTDOWN_SEC = 24 * 60 * 60;

export const timerStartSchema = z
  .object({
    mode: z.enum(['countdown', 'stopwatch']),
    durationSec: z
      .int()
      .min(1, 'Choose a length above zero')
      .max(MAX_COUNTDOWN_SEC, 'A countdown lasts at most 24 hours')
      .nullable()
      .default(null),
    taskId: referenceSchema,
  })
  .refine((timer) => timer.mode === 'stopwatch' || timer.durationSec !== null, {
    path: ['durationSec'],
    error: 'Choose a length',
  });

export const timerSessionFieldsSchema = timerStartSchema.safeExtend({
  startedAt: instantSchema,
  endedAt: instantSchema.nullable().default(null),
  pausedAt: instantSchema.nullable().default(null),
  pausedSec: z.int().min(0).default(0),
});

export type TimerStartInput = z.input<typeof timerStartSchema>;
export type TimerSessionFields = z.output<typeof timerSessionFieldsSchema>;
export type TimerSession = RecordMetadata & TimerSessionFields;

/** Excludes pauses. A countdown counts at most its `durationSec`. */
export function calculateElapsedSec(session: TimerSessionFields, now: Date): number {
  const endMs = new Date(session.endedAt ?? session.pausedAt ?? now).getTime();
  const elapsedSec = Math.floor((endMs - Date.parse(session.startedAt)) / 1000) - session.pausedSec;
  return Math.max(0, Math.min(elapsedSec, session.durationSec ?? Infinity));
}

/** Returns when a countdown reaches zero if it is not paused again, and null for a stopwatch. */
export function getCountdownEnd({
  startedAt,
  durationSec,
  pausedSec,
}: TimerSessionFields): Date | null {
  if (durationSec === null) return null;
  return new Date(Date.parse(startedAt) + (durationSec + pausedSec) * 1000);
}
