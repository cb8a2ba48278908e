import { createMutex } from '@/domain/mutex';

import { logError } from './logError';

/** Returns a trigger for `operation`. Any number of calls during one run cause one further run. */
export function coalesceCalls(operationName: string, operation: () => Promise<void>): () => void {
  const runExclusive = createMutex();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    runExclusive(() => {
      isQueued = false;
      return operation();
    }).catch((error) => logError(operationName, error));
  };
}
