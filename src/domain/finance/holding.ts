import { z } from 'zod';

import { instantSchema, optionalTitleSchema, type RecordMetadata } from '../records/fieldSchemas';

export const holdingFieldsSchema = z.object({
  accountId: z.string('Choose an account').min(1, 'Choose an account'),
  symbol: optionalTitleSchema.min(1, 'Enter a symbol'),
  quantity: z.string().regex(/^\d+(\.\d+)?$/, 'Enter a quantity'),
  costBasisMinor: z.int('Enter an amount').min(0, 'The cost can’t be negative'),
  currentPriceMinor: z.int('Enter an amount').min(0, 'The price can’t be negative'),
  priceUpdatedAt: instantSchema,
});

export type HoldingFields = z.output<typeof holdingFieldsSchema>;
/** The use cases set `priceUpdatedAt`. */
export type HoldingInput = Omit<HoldingFields, 'priceUpdatedAt'>;
export type Holding = RecordMetadata & HoldingFields;

/** Multiplies in exact decimal arithmetic and rounds once, half up. */
export function calculateMarketValue({
  quantity,
  currentPriceMinor,
}: Pick<Holding, 'quantity' | 'currentPriceMinor'>): number {
  const [integerDigits = '', fractionDigits = ''] = quantity.split('.');
  const scale = BigInt(`1${'0'.repeat(fractionDigits.length)}`);
  const scaledValue = BigInt(integerDigits + fractionDigits) * BigInt(currentPriceMinor);
  return Number((scaledValue + scale / 2n) / scale);
}
