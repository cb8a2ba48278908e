import { z } from 'zod';

import { parseAmount } from './parseAmount';

type AmountFieldInput = { text: string; currency: string; locale: string; field?: string };

/** For a form schema's transform: returns minor units, or adds the parse error to `field`. */
export function parseAmountField(
  context: z.RefinementCtx,
  { text, currency, locale, field }: AmountFieldInput,
): number {
  const parsed = parseAmount(text, currency, locale);
  if ('amountMinor' in parsed) return parsed.amountMinor;
  context.addIssue({ code: 'custom', message: parsed.error, path: field ? [field] : [] });
  return z.NEVER;
}

/** A schema that reads one field's text as minor units. */
export function createAmountTextSchema(currency: string, locale: string) {
  return z
    .string()
    .transform((text, context) => parseAmountField(context, { text, currency, locale }));
}
