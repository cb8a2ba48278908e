import { findActiveTimer, sumLoggedSec } from '@/database/repositories/timerRepository';
import { createTestContext } from '@dev/testing/testContext';

import { startTimer, stopTimer, toggleTimerPause } from './timers';

async function createContextWithTimer(input = { mode: 'stopwatch' }) {
  const context = await createTestContext();
  const timer = await context.execute(startTimer, input);
  const advanceMinutes = (minuteCount) => context.adapters.clock.advanceTime(minuteCount * 60_000);
  return { ...context, timer, advanceMinutes };
}

describe('stopTimer', () => {
  it('logs at most a countdown’s duration', async () => {
    const { execute, db, timer, advanceMinutes } = await createContextWithTimer({
      mode: 'countdown',
      durationSec: 1500,
    });
    advanceMinutes(300);

    await execute(stopTimer, timer.id);

    expect(await sumLoggedSec(db, {})).toBe(1500);
  });

  it('excludes a pause from the logged time', async () => {
    const { execute, db, timer, advanceMinutes } = await createContextWithTimer();
    advanceMinutes(10);
    await execute(toggleTimerPause, timer.id);
    advanceMinutes(30);
    await execute(toggleTimerPause, timer.id);
    advanceMinutes(5);

    await execute(stopTimer, timer.id);

    expect(await sumLoggedSec(db, {})).toBe(15 * 60);
  });

  it('ends a paused timer at its pause', async () => {
    const { execute, db, timer, advanceMinutes } = await createContextWithTimer();
    advanceMinutes(10);
    await execute(toggleTimerPause, timer.id);
    advanceMinutes(30);

    await execute(stopTimer, timer.id);

    expect(await sumLoggedSec(db, {})).toBe(10 * 60);
  });
});

describe('startTimer', () => {
  it('stops and logs the timer that is running', async () => {
    const { execute, db, advanceMinutes } = await createContextWithTimer();
    advanceMinutes(10);

    const secondTimer = await execute(startTimer, { mode: 'stopwatch' });

    expect(await findActiveTimer(db)).toMatchObject({ id: secondTimer.id });
    expect(await sumLoggedSec(db, {})).toBe(10 * 60);
  });
});
