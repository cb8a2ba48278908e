import { getRecord } from '@/database/readRecords';
import { findActiveTimer } from '@/database/repositories/timerRepository';
import type { WriteTransaction } from '@/database/types';
import { deleteRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import { parseInput } from '@/domain/errors';
import {
  calculateElapsedSec,
  timerStartSchema,
  type TimerSession,
  type TimerSessionFields,
  type TimerStartInput,
} from '@/domain/planner/timerSession';

export function updateTimerSession(
  tx: WriteTransaction,
  id: string,
  changes: Partial<TimerSessionFields>,
): Promise<TimerSession> {
  return updateRecord(tx, 'timer_session', id, changes);
}

/** Ends the session where its counted time ends: at the pause, or at a countdown's zero. */
export async function stopTimer(
  tx: WriteTransaction,
  id: string,
  stoppedAt = tx.now,
): Promise<TimerSession> {
  const session = await getRecord(tx.db, 'timer_session', id);
  const spanSec = calculateElapsedSec(session, new Date(stoppedAt)) + session.pausedSec;
  const endedAt = new Date(Date.parse(session.startedAt) + spanSec * 1000).toISOString();
  return updateTimerSession(tx, id, { endedAt, pausedAt: null });
}

/** One timer runs at a time, so an active one is stopped and logged first. */
export async function startTimer(
  tx: WriteTransaction,
  input: TimerStartInput,
): Promise<TimerSession> {
  const { mode, durationSec, taskId } = parseInput(timerStartSchema, input);
  const activeTimer = await findActiveTimer(tx.db);
  if (activeTimer) await stopTimer(tx, activeTimer.id);
  return insertRecord(tx, 'timer_session', {
    mode,
    durationSec: mode === 'countdown' ? durationSec : null,
    taskId,
    startedAt: tx.now,
  });
}

export async function toggleTimerPause(tx: WriteTransaction, id: string): Promise<TimerSession> {
  const { pausedAt, pausedSec } = await getRecord(tx.db, 'timer_session', id);
  if (pausedAt === null) return updateTimerSession(tx, id, { pausedAt: tx.now });
  const pauseSec = Math.max(0, Math.floor((Date.parse(tx.now) - Date.parse(pausedAt)) / 1000));
  return updateTimerSession(tx, id, { pausedAt: null, pausedSec: pausedSec + pauseSec });
}

export function createTimeLog(
  tx: WriteTransaction,
  fields: TimerSessionFields,
): Promise<TimerSession> {
  return insertRecord(tx, 'timer_session', fields);
}

export function deleteTimerSession(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRecord(tx, 'timer_session', id);
}
