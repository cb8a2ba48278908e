import { useCallback, useSyncExternalStore } from 'react';

import {
  MS_PER_MINUTE,
  toLocalDate,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/time/localTime';

import { useAdapters } from './useServices';

/** Re-renders when `select` returns a new value, checked on resume and at each `tickMs` boundary. */
function useClockValue<Value>(select: (now: Date) => Value, tickMs: number): Value {
  const { clock, appLifecycle } = useAdapters();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function scheduleTick() {
        timeout = setTimeout(
          () => {
            onChange();
            scheduleTick();
          },
          tickMs - (clock.getNow().getTime() % tickMs),
        );
      }
      scheduleTick();
      const unsubscribe = appLifecycle.subscribe(onChange);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [appLifecycle, clock, tickMs],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getNow()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate, MS_PER_MINUTE);
}

export function useLocalNow(): LocalDateTime {
  return useClockValue(toLocalDateTime, MS_PER_MINUTE);
}

/** The current time, updated every second. */
export function useCurrentSecond(): Date {
  const epochSec = useClockValue((now) => Math.floor(now.getTime() / 1000), 1000);
  return new Date(epochSec * 1000);
}
