import { calculateHoldingValues, type ValuedHolding } from '@/domain/finance/portfolio';

import { listAccounts } from './accountRepository';
import { getRecord, listRecords, RecordNotFoundError } from '../readRecords';
import type { DatabaseHandle } from '../types';

export async function listValuedHoldings(db: DatabaseHandle): Promise<ValuedHolding[]> {
  return calculateHoldingValues(await listAccounts(db), await listRecords(db, 'holding'));
}

export async function getValuedHolding(db: DatabaseHandle, id: string): Promise<ValuedHolding> {
  const [holding] = calculateHoldingValues(await listAccounts(db), [
    await getRecord(db, 'holding', id),
  ]);
  if (!holding) throw new RecordNotFoundError();
  return holding;
}
