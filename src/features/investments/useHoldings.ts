import { listValuedHoldings } from '@/database/repositories/holdingRepository';
import type { Holding } from '@/domain/finance/holding';
import { useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ACCOUNT_TOPICS } from '@/hooks/useFinance';
import { deleteHolding } from '@/services/finance/holdings';

export function useHoldings() {
  return useDatabaseQuery({
    key: ['valuedHoldings'],
    topics: ACCOUNT_TOPICS,
    read: listValuedHoldings,
  });
}

export function useDeleteHolding() {
  const runCommand = useRunCommand();
  return ({ id }: Holding) =>
    runCommand((tx) => deleteHolding(tx, id), { undoMessage: 'Holding deleted' });
}
