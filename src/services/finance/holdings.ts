import { getRecord } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { deleteRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import { DomainError } from '@/domain/errors';
import type { DomainEvent } from '@/domain/events';
import {
  calculateMarketValue,
  type Holding,
  type HoldingFields,
  type HoldingInput,
} from '@/domain/finance/holding';
import { getCurrencyExponent } from '@/domain/money/currencies';
import { MAX_INTEGER_DIGITS } from '@/domain/money/parseAmount';

import { validateAccount } from './accounts';
import { createTransaction } from './transactions';

export type PriceUpdate = Pick<Holding, 'id' | 'currentPriceMinor'>;

function validateMarketValue(holding: Holding, currency: string): void {
  if (calculateMarketValue(holding) >= 10 ** (MAX_INTEGER_DIGITS + getCurrencyExponent(currency))) {
    throw new DomainError(
      `The value of ${holding.symbol} would have more than ${MAX_INTEGER_DIGITS} digits`,
    );
  }
}

/** With `paymentAccountId`, also records the cost as a linked expense, unless the cost is zero. */
export async function createHolding(
  tx: WriteTransaction,
  input: HoldingInput,
  paymentAccountId: string | null = null,
): Promise<{ holding: Holding; events: DomainEvent[] }> {
  const { currency } = await validateAccount(tx.db, 'accountId', input.accountId);
  const holding = await insertRecord(tx, 'holding', { ...input, priceUpdatedAt: tx.now });
  validateMarketValue(holding, currency);
  if (paymentAccountId === null || holding.costBasisMinor === 0) return { holding, events: [] };

  const paymentAccount = await validateAccount(tx.db, 'paymentAccountId', paymentAccountId);
  if (paymentAccount.currency !== currency) {
    throw new DomainError(`Choose an account in ${currency}`, 'paymentAccountId');
  }
  const { events } = await createTransaction(tx, {
    type: 'expense',
    amountMinor: holding.costBasisMinor,
    accountId: paymentAccountId,
    holdingId: holding.id,
    note: `Bought ${holding.symbol}`,
    occurredAt: tx.localNow,
  });
  return { holding, events };
}

/** A changed price is dated now. */
export async function updateHolding(
  tx: WriteTransaction,
  id: string,
  changes: Partial<HoldingFields>,
): Promise<Holding> {
  const stored = await getRecord(tx.db, 'holding', id);
  const { accountId, currentPriceMinor } = { ...stored, ...changes };
  const { currency } = await validateAccount(tx.db, 'accountId', accountId, stored.accountId);
  const priceUpdatedAt =
    currentPriceMinor === stored.currentPriceMinor ? stored.priceUpdatedAt : tx.now;
  const holding = await updateRecord(tx, 'holding', id, { priceUpdatedAt, ...changes });
  validateMarketValue(holding, currency);
  return holding;
}

/** Dates every price in `updates` now, also one that is confirmed unchanged. */
export async function updatePrices(
  tx: WriteTransaction,
  updates: readonly PriceUpdate[],
): Promise<void> {
  for (const { id, currentPriceMinor } of updates) {
    await updateHolding(tx, id, { currentPriceMinor, priceUpdatedAt: tx.now });
  }
}

/** Linked transactions keep their `holdingId`, so a past purchase does not become spending. */
export async function deleteHolding(tx: WriteTransaction, id: string): Promise<void> {
  await deleteRecord(tx, 'holding', id);
}
