import { useCallback, useSyncExternalStore } from 'react';

import {
  MS_PER_MINUTE,
  toLocalDate,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/time/localTime';
import { subscribeToClockTicks } from '@/services/clockTicks';

import { useAdapters } from './useServices';

/** Re-renders when `select` returns a new value, checked on resume and at each `tickMs` boundary. */
function useClockValue<Value>(select: (now: Date) => Value, tickMs: number): Value {
  const { clock, appLifecycle } = useAdapters();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        subscribeToClockTicks(clock, tickMs, onChange),
        appLifecycle.subscribe(onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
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
