import type { Unsubscribe } from '@/domain/emitter';
import type { Clock } from '@/platform/types';

/** Calls `listener` whenever the clock reaches a multiple of `tickMs`. */
export function subscribeToClockTicks(
  clock: Clock,
  tickMs: number,
  listener: () => void,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    timeout = setTimeout(handleTick, tickMs - (clock.getNow().getTime() % tickMs));
  }

  function handleTick() {
    scheduleTick();
    listener();
  }

  scheduleTick();
  return () => clearTimeout(timeout);
}
