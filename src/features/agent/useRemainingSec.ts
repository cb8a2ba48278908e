import { useCallback, useSyncExternalStore } from 'react';

import { calculateRemainingSec } from '@/domain/agent/proposalState';
import type { Instant } from '@/domain/time/localTime';
import { useAdapters } from '@/hooks/useServices';
import { subscribeToClockTicks } from '@/services/clockTicks';

/** Unlike useCurrentSecond, it stops re-rendering its caller once the message has expired. */
export function useRemainingSec(createdAt: Instant): number {
  const { clock } = useAdapters();
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToClockTicks(clock, 1000, onTick),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => calculateRemainingSec(createdAt, clock.getNow()));
}
